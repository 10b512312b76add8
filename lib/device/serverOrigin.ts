import { TurboModuleRegistry, type TurboModule } from 'react-native';
import { hostOf } from '@/lib/links';

const SERVER_PORT = 3000;

interface SourceCode extends TurboModule {
  getConstants: () => { scriptURL: string | null };
}

/**
 * In development, the server is taken to run on the computer that serves the bundle. Expo's
 * `hostUri` would name it too, but is set only in Expo Go and with expo-dev-client.
 */
export function defaultServerOrigin(): string {
  const bundle = TurboModuleRegistry.get<SourceCode>('SourceCode')?.getConstants().scriptURL;
  return `http://${hostOf(bundle ?? '') || 'localhost'}:${SERVER_PORT}`;
}
