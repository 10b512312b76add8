import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheet'));
jest.mock('expo-router', () => jest.requireActual('./router').routerModule);
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));

// Nothing is laid out under Jest, so the list is told that it has a phone's size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(160),
  };
});

notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(async () => {
  // Loaded here rather than above, so that a test file's own mocks apply to what it imports.
  const { queryClient } = jest.requireActual('@/lib/api/queryClient');
  const { queries, mutations } = queryClient.getDefaultOptions();
  // The timers that clear unused queries would keep Jest from exiting.
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity, retry: false },
    mutations: { ...mutations, gcTime: Infinity },
  });
  queryClient.clear();
  const { useItemCopies } = jest.requireActual('@/hooks/stores/itemCopies');
  useItemCopies.setState(useItemCopies.getInitialState());
  await AsyncStorage.clear();
});
