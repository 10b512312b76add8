import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { initializeKakaoSDK } from '@react-native-kakao/core';
import { signInAsync } from 'expo-apple-authentication';
import { NativeModules, Platform } from 'react-native';
import { obtainProof, revokeOnDevice, worksHere } from './socialSignIn';

jest.mock('@react-native-kakao/core', () => ({
  initializeKakaoSDK: jest.fn(),
  kAssert: jest.fn(),
}));
jest.mock('@mj-studio/js-util', () => ({ is: { notEmptyArray: (list) => list?.length > 0 } }));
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

/**
 * The native half of Kakao's library, as its Kotlin and Swift sources have it: KakaoTalk is tried
 * whenever it is installed, and its failure is final. Each way ends in a token or in an error's code.
 */
function phoneWithKakao({ talk = undefined, account = 'token' }) {
  const tried = [];
  Object.assign(NativeModules.RNCKakaoUser, {
    isKakaoTalkLoginAvailable: async () => talk !== undefined,
    async login(_terms, _prompts, useKakaoAccountLogin, _scopes, nonce) {
      const [way, outcome] = talk && !useKakaoAccountLogin ? ['talk', talk] : ['account', account];
      tried.push(way);
      if (outcome !== 'token') throw withCode(outcome);
      return { idToken: `${way} ${nonce}`, accessToken: 'not sent' };
    },
  });
  return tried;
}
NativeModules.RNCKakaoUser = {};

test('Apple is for iPhones, and Google there needs an iOS client id', () => {
  const working = (onPhones) =>
    ['kakao', 'apple', 'google'].filter((provider) => worksHere({ provider, onPhones }));
  expect(working(true)).toEqual(Platform.OS === 'ios' ? ['kakao', 'apple'] : ['kakao', 'google']);
  expect(working(false)).toEqual([]);
});

test("Kakao and Apple are given the server's nonce, and Apple's code comes along", async () => {
  phoneWithKakao({ talk: 'token' });
  expect(await obtainProof('kakao')).toEqual({ provider: 'kakao', token: 'talk issued-1' });
  expect(initializeKakaoSDK).toHaveBeenCalledWith('native-key');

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

test('a KakaoTalk that is signed out falls back to the account login, and a cancelled one does not', async () => {
  const outcomes = [
    [{ talk: 'Unknown' }, 'account issued-1', ['talk', 'account']],
    [{}, 'account issued-1', ['account']],
    [{ talk: 'Cancelled' }, undefined, ['talk']],
    [{ talk: 'AccessDenied' }, undefined, ['talk']],
    [{ talk: 'Unknown', account: 'Cancelled' }, undefined, ['talk', 'account']],
    [{ account: 'Misconfigured' }, 'failed: Misconfigured', ['account']],
  ];
  for (const [phone, token, ways] of outcomes) {
    const tried = phoneWithKakao(phone);
    const proof = await obtainProof('kakao').catch(({ code }) => ({ token: `failed: ${code}` }));
    expect([proof?.token, tried]).toEqual([token, ways]);
  }
});

test("backing out of Apple's or Google's sheet is no error, and any other failure is", async () => {
  signInAsync.mockRejectedValueOnce(withCode('ERR_REQUEST_CANCELED'));
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
  expect([await obtainProof('apple'), await obtainProof('google')]).toEqual([null, null]);

  signInAsync.mockRejectedValueOnce(withCode('ERR_REQUEST_FAILED'));
  GoogleSignin.hasPlayServices.mockRejectedValueOnce(withCode('PLAY_SERVICES_NOT_AVAILABLE'));
  await expect(obtainProof('apple')).rejects.toThrow('ERR_REQUEST_FAILED');
  await expect(obtainProof('google')).rejects.toThrow('PLAY_SERVICES_NOT_AVAILABLE');
});
