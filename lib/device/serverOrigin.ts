import Constants from 'expo-constants';

const SERVER_PORT = 3000;

/** In development, the server is taken to run on the computer that serves the bundle. */
export function defaultServerOrigin(): string {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${SERVER_PORT}`;
}
