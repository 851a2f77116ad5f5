import type { IdentityProvider } from '@fsf/mobile/services';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { close as closeSentry, getClient } from '@sentry/react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import mobileAds, { AdsConsent } from 'react-native-google-mobile-ads';

import { startSentry } from '../sentry';
import { createAds } from './ads';
import { appleSignIn } from './apple-sign-in';
import { createGoogleSignIn } from './google-sign-in';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
  GoogleSigninButton: Object.assign(
    (props: object) => require('react').createElement('GoogleSigninButton', props),
    { Size: { Wide: 1 } },
  ),
  statusCodes: { IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: 'AppleAuthenticationButton',
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('react-native-google-mobile-ads', () => {
  const sdk = { setRequestConfiguration: async () => {}, initialize: jest.fn() };
  return {
    __esModule: true,
    default: () => sdk,
    AdsConsent: {
      gatherConsent: jest.fn(),
      getConsentInfo: jest.fn(),
      requestInfoUpdate: jest.fn(),
    },
    AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
    BannerAd: (props: object) =>
      require('react').createElement('BannerAd', { accessibilityLabel: 'Ad', ...props }),
    BannerAdSize: { BANNER: 'BANNER' },
    MaxAdContentRating: { T: 'T' },
  };
});
// The real SDK, without the interval timer that it starts on import and that keeps Jest running.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers();
  const sdk = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  return sdk;
});

const getMock = (libraryFunction: unknown) => libraryFunction as jest.Mock;
const createCodedError = (code: string) => Object.assign(new Error(code), { code });

beforeEach(() => jest.clearAllMocks());

describe('sign-in', () => {
  const googleSignIn = createGoogleSignIn({ webClientId: 'web', iosClientId: 'ios' });

  async function pressButton({ Button }: IdentityProvider, disabled = false) {
    const results: object[] = [];
    render(
      <Button
        disabled={disabled}
        onCredential={(credential) => results.push(credential)}
        onError={(error) => results.push({ error })}
      />,
    );
    await act(async () => fireEvent.press(screen.getByLabelText(/^Sign in with/)));
    return results;
  }

  test('Google yields its ID token', async () => {
    getMock(GoogleSignin.signIn).mockResolvedValue({ type: 'success', data: { idToken: 'jwt' } });

    expect(await pressButton(googleSignIn)).toEqual([{ idToken: 'jwt' }]);
  });

  test('cancelling Google yields nothing', async () => {
    getMock(GoogleSignin.signIn).mockResolvedValue({ type: 'cancelled', data: null });

    expect(await pressButton(googleSignIn)).toEqual([]);
  });

  test('a second press during Google’s flow yields nothing', async () => {
    getMock(GoogleSignin.signIn).mockRejectedValue(createCodedError('ASYNC_OP_IN_PROGRESS'));

    expect(await pressButton(googleSignIn)).toEqual([]);
  });

  test('missing Play services are an error', async () => {
    const error = createCodedError('PLAY_SERVICES_NOT_AVAILABLE');
    getMock(GoogleSignin.hasPlayServices).mockRejectedValueOnce(error);

    expect(await pressButton(googleSignIn)).toEqual([{ error }]);
  });

  test('Apple yields its ID token and code with the nonce that was sent', async () => {
    getMock(signInAsync).mockResolvedValue({ identityToken: 'jwt', authorizationCode: 'code' });

    const results = await pressButton(appleSignIn);

    const [{ nonce }] = getMock(signInAsync).mock.lastCall;
    expect(nonce).toHaveLength(36);
    expect(results).toEqual([{ idToken: 'jwt', authorizationCode: 'code', nonce }]);
  });

  test.each([
    ['ERR_REQUEST_CANCELED', 0],
    ['ERR_REQUEST_FAILED', 1],
  ])('Apple’s %s yields %i errors', async (code, errorCount) => {
    getMock(signInAsync).mockRejectedValue(createCodedError(code));

    expect(await pressButton(appleSignIn)).toHaveLength(errorCount);
  });

  test('Apple’s disabled button starts no flow', async () => {
    await pressButton(appleSignIn, true);

    expect(signInAsync).not.toHaveBeenCalled();
  });
});

describe('ads', () => {
  const onUnavailable = jest.fn();

  async function renderBanner(canRequestAds: boolean, { Banner } = createAds('unit')) {
    getMock(AdsConsent.getConsentInfo).mockResolvedValue({ canRequestAds });
    render(<Banner onUnavailable={onUnavailable} />);
    await act(async () => {});
  }

  test('the SDK stays off while the consent form is open', async () => {
    getMock(AdsConsent.gatherConsent).mockReturnValueOnce(new Promise(() => {}));

    await renderBanner(true);

    expect(mobileAds().initialize).not.toHaveBeenCalled();
    expect(screen.queryByLabelText('Ad')).toBeNull();
  });

  test('the SDK stays off when ads may not be requested', async () => {
    await renderBanner(false);

    expect(mobileAds().initialize).not.toHaveBeenCalled();
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('an earlier consent applies when the consent service fails', async () => {
    getMock(AdsConsent.gatherConsent).mockRejectedValueOnce(new Error('offline'));

    await renderBanner(true);

    expect(screen.getByLabelText('Ad')).toHaveProp('unitId', 'unit');
  });

  test('consent is gathered once per launch', async () => {
    const ads = createAds('unit');

    await renderBanner(true, ads);
    await renderBanner(true, ads);

    expect(AdsConsent.gatherConsent).toHaveBeenCalledTimes(1);
  });

  test('an ad that fails to load is unavailable', async () => {
    await renderBanner(true);

    fireEvent(screen.getByLabelText('Ad'), 'adFailedToLoad', new Error('no fill'));

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['REQUIRED', true],
    ['NOT_REQUIRED', false],
  ])('privacy options with status %s are offered: %s', async (status, expected) => {
    const info = { privacyOptionsRequirementStatus: status };
    getMock(AdsConsent.requestInfoUpdate).mockResolvedValue(info);

    expect(await createAds('unit').hasPrivacyOptions()).toBe(expected);
  });
});

describe('Sentry', () => {
  const MARKER = 'zq7marker';

  beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
  afterEach(() => jest.useRealTimers());

  test.each([
    ['the message', new TypeError(`Invalid name ${MARKER}`)],
    ['a message line that resembles a frame', new Error(`Text:\n    at ${MARKER} (/home:1:2)`)],
    ['the cause', new Error('failed', { cause: new Error(MARKER) })],
    ['a thrown object', { password: MARKER }],
    ['a thrown string', MARKER],
  ])('sends the tags and no text from the console or %s', async (_location, error) => {
    // Without its native module, the real SDK sends envelopes through fetch.
    const fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('{}'));
    jest.replaceProperty(globalThis as { __DEV__?: boolean }, '__DEV__', false);
    jest.spyOn(console, 'log').mockImplementation();
    const monitoring = startSentry('https://key@sentry.invalid/1');

    console.log(MARKER);
    monitoring.captureError(error, { kind: 'chat' });
    await closeSentry();

    const envelopes = fetchMock.mock.calls.map(([, request]) => String(request?.body)).join();
    expect(envelopes).toContain('"kind":"chat"');
    expect(envelopes).not.toContain(MARKER);
  });

  test('turns off every native feature that can hold text, since none passes the allow-list', async () => {
    startSentry('https://key@sentry.invalid/1');
    const options = getClient()?.getOptions();
    await closeSentry();

    expect(options).toMatchObject({ enableNativeCrashHandling: false, maxBreadcrumbs: 0 });
    for (const name of [
      'attachScreenshot',
      'attachViewHierarchy',
      'enableLogs',
      'sendDefaultPii',
    ]) {
      expect(options).not.toHaveProperty(name, true);
    }
  });
});
