import { signInAsync, type AppleAuthenticationCredential } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn, type OneTapSuccessData } from 'react-native-nitro-google-signin';

import { createPhoneAuth } from './createPhoneAuth';

jest.mock('expo-apple-authentication', () => ({ signInAsync: jest.fn() }));
jest.mock('react-native-nitro-google-signin', () => ({
  GOOGLE_SIGN_IN_BUTTON_WIDTH: { wide: 312 },
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => 'nonce',
  digestStringAsync: async (algorithm: string, text: string) => `${algorithm}(${text})`,
}));

const google = jest.mocked(GoogleOneTapSignIn);
const auth = createPhoneAuth({ webClientId: 'web-id', iosClientId: 'ios-id' });
const unconfiguredAuth = createPhoneAuth({ webClientId: undefined, iosClientId: undefined });
const isIos = Platform.OS === 'ios';

it('offers Apple only on iOS', () => {
  expect(auth.providers).toEqual(isIos ? ['apple', 'google'] : ['google']);
});

it('omits Google from an iOS build without its client ID', () => {
  expect(unconfiguredAuth.providers).toEqual(isIos ? ['apple'] : ['google']);
});

describe('Apple', () => {
  it('gives Apple the digest and the server the nonce', async () => {
    const credential = { identityToken: 'token', authorizationCode: 'code' };
    jest.mocked(signInAsync).mockResolvedValue(credential as AppleAuthenticationCredential);

    expect(await auth.requestCredential('apple')).toEqual({ ...credential, nonce: 'nonce' });
    expect(signInAsync).toHaveBeenCalledWith({ requestedScopes: [], nonce: 'SHA-256(nonce)' });
  });

  it('resolves with null when the user cancels', async () => {
    jest
      .mocked(signInAsync)
      .mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

    expect(await auth.requestCredential('apple')).toBeNull();
  });

  it('rejects with any other error', async () => {
    jest.mocked(signInAsync).mockRejectedValue(new Error('Request failed'));

    await expect(auth.requestCredential('apple')).rejects.toThrow('Request failed');
  });
});

describe('Google', () => {
  it('gives Google the digest and the server the nonce', async () => {
    const data = { idToken: 'token' } as OneTapSuccessData;
    google.presentExplicitSignIn.mockResolvedValue({ type: 'success', data });

    expect(await auth.requestCredential('google')).toEqual({
      identityToken: 'token',
      nonce: 'nonce',
    });
    expect(google.configure).toHaveBeenCalledWith({
      webClientId: 'web-id',
      iosClientId: 'ios-id',
      nonce: 'SHA-256(nonce)',
    });
  });

  it('resolves with null when the user cancels', async () => {
    google.presentExplicitSignIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await auth.requestCredential('google')).toBeNull();
  });

  it('returns the credential when clearing Google’s own session fails', async () => {
    const data = { idToken: 'token' } as OneTapSuccessData;
    google.presentExplicitSignIn.mockResolvedValue({ type: 'success', data });
    google.signOut.mockRejectedValueOnce(new Error('SIGN_OUT_FAILED'));

    expect(await auth.requestCredential('google')).toMatchObject({ identityToken: 'token' });
  });

  it('names the missing setting', async () => {
    await expect(unconfiguredAuth.requestCredential('google')).rejects.toThrow(
      'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
    );
  });
});
