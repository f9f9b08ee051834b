import { openAuthSessionAsync } from 'expo-web-browser';
import { SIGN_IN_RETURN_URL } from '../../../core/appLinks';
import { useSignInStore } from '../../stores/signInStore';
import { installDeviceServices } from '../deviceServices';
import { redeemCode } from './redeemCode';
import { handleSignInLink, startSignIn } from './signInFlow';

// The browser suite covers the backend's side. These tests cover links, which only a phone has.
jest.mock('./redeemCode', () => ({ redeemCode: jest.fn(async () => null) }));
jest.mock('../api/firebaseClients', () => ({
  getFirebaseClients: () => ({ functionsUrl: 'https://functions.example' }),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: () => 'soldbell://signed-in' }));

const request = { kind: 'newAccount', marketplaceId: 'ATVPDKIKX0DER' } as const;
const secureValues = new Map<string, string>();
const openBrowser = jest.mocked(openAuthSessionAsync);

function getReturnLink(): string {
  const state = new URL(openBrowser.mock.lastCall[0]).searchParams.get('state');
  return `${SIGN_IN_RETURN_URL}?code=code1&state=${state}`;
}

function expectOneRedemption(): void {
  expect(jest.mocked(redeemCode).mock.calls).toEqual([
    [request, { code: 'code1', codeVerifier: expect.stringMatching(/^\w{43,128}$/) }],
  ]);
  expect(useSignInStore.getState()).toMatchObject({ phase: 'idle', outcome: null });
}

beforeEach(() => {
  jest.clearAllMocks();
  secureValues.clear();
  openBrowser.mockResolvedValue({ type: 'dismiss' });
  installDeviceServices({
    clock: { getNowMs: () => 0 },
    secureStorage: {
      getItem: async (key) => secureValues.get(key) ?? null,
      setItem: async (key, value) => void secureValues.set(key, value),
      removeItem: async (key) => void secureValues.delete(key),
    },
  });
});

test('a sign-in finishes when its link arrives after an app switch dismissed the session', async () => {
  await startSignIn(request);

  await handleSignInLink(getReturnLink());

  expectOneRedemption();
});

test('a link that reaches both the browser session and the app is redeemed once', async () => {
  let linkHandling;
  openBrowser.mockImplementation(async () => {
    linkHandling = handleSignInLink(getReturnLink());
    return { type: 'success', url: getReturnLink() };
  });

  await startSignIn(request);
  await linkHandling;

  expectOneRedemption();
});

test('a link with a foreign state is ignored, and leaves the sign-in open', async () => {
  await startSignIn(request);

  await handleSignInLink(`${SIGN_IN_RETURN_URL}?code=foreign&state=foreign`);
  await handleSignInLink(getReturnLink());

  expectOneRedemption();
});

test('a private retry asks for an ephemeral browser session', async () => {
  await startSignIn(request, { isPrivate: true });

  expect(openBrowser.mock.lastCall[2]).toMatchObject({ preferEphemeralSession: true });
});
