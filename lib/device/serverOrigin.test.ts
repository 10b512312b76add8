import { NativeModules } from 'react-native';
import { defaultServerOrigin } from './serverOrigin';

test.each([
  ['http://192.168.0.7:8081/.expo/entry.bundle?platform=ios', 'http://192.168.0.7:3000'],
  ['http://10.0.2.2:8081/.expo/entry.bundle?platform=android', 'http://10.0.2.2:3000'],
  ['file:///var/containers/app.app/main.jsbundle', 'http://localhost:3000'],
  ['assets://index.android.bundle', 'http://localhost:3000'],
])('a bundle from %s calls %s', (scriptURL, origin) => {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });
  expect(defaultServerOrigin()).toBe(origin);
});
