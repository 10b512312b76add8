export { Fragment as SheetHost } from 'react';
export { ScrollView as SheetScrollView, TextInput as SheetTextInput } from 'react-native';
