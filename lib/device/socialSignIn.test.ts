import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { initializeKakaoSDK } from '@react-native-kakao/core';
import { login } from '@react-native-kakao/user';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { obtainProof, revokeOnDevice, worksHere } from './socialSignIn';

jest.mock('@react-native-kakao/core', () => ({ initializeKakaoSDK: jest.fn() }));
jest.mock('@react-native-kakao/user', () => ({ login: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({ signInAsync: jest.fn() }));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: Object.fromEntries(
    ['configure', 'hasPlayServices', 'signOut', 'signIn', 'revokeAccess'].map((n) => [
      n,
      jest.fn(),
    ]),
  ),
}));
jest.mock('@/lib/api/accounts', () => ({ requestNonce: async () => 'issued-1' }));
jest.mock('expo-constants', () => ({
  expoConfig: {
    extra: { signIn: { kakaoAppKey: 'native-key', google: { webClientId: 'web' }, apple: true } },
  },
}));

const withCode = (code) => Object.assign(new Error(code), { code });

test('Apple is for iPhones, and Google there needs an iOS client id', () => {
  const working = (onPhones) =>
    ['kakao', 'apple', 'google'].filter((provider) => worksHere({ provider, onPhones }));
  expect(working(true)).toEqual(Platform.OS === 'ios' ? ['kakao', 'apple'] : ['kakao', 'google']);
  expect(working(false)).toEqual([]);
});

test("Kakao and Apple are given the server's nonce, and Apple's code comes along", async () => {
  login.mockResolvedValue({ idToken: 'k', accessToken: 'not sent' });
  expect(await obtainProof('kakao')).toEqual({ provider: 'kakao', token: 'k' });
  expect(initializeKakaoSDK).toHaveBeenCalledWith('native-key');
  expect(login).toHaveBeenCalledWith({ nonce: 'issued-1' });

  signInAsync.mockResolvedValue({ identityToken: 'a', authorizationCode: 'code' });
  expect(await obtainProof('apple')).toEqual({
    provider: 'apple',
    token: 'a',
    authorizationCode: 'code',
  });
  expect(signInAsync).toHaveBeenCalledWith({ nonce: 'issued-1' });
});

test("Google's token is asked for under the web client id, and its grant is returned on deletion", async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'g' } });
  expect(await obtainProof('google')).toEqual({ provider: 'google', token: 'g' });
  expect(GoogleSignin.configure).toHaveBeenCalledWith({ webClientId: 'web' });
  GoogleSignin.revokeAccess.mockRejectedValue(withCode('SIGN_IN_REQUIRED'));
  await revokeOnDevice('kakao');
  await revokeOnDevice('google');
  expect(GoogleSignin.revokeAccess).toHaveBeenCalledTimes(1);
});

test('backing out is no error, and any other failure is', async () => {
  login
    .mockRejectedValueOnce(withCode('Cancelled'))
    .mockRejectedValueOnce(withCode('Misconfigured'));
  signInAsync.mockRejectedValue(withCode('ERR_REQUEST_CANCELED'));
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
  for (const provider of ['kakao', 'apple', 'google'])
    expect(await obtainProof(provider)).toBeNull();
  await expect(obtainProof('kakao')).rejects.toThrow('Misconfigured');
});
