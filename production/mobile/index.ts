import { createPhoneDevice } from '@fsf/mobile/device/phone';
import { startApp } from '@fsf/mobile/start-app';
import { Platform } from 'react-native';

import { createBilling } from './billing';
import { createAds } from './phone/ads';
import { appleSignIn } from './phone/apple-sign-in';
import { createGoogleSignIn } from './phone/google-sign-in';
import { readPhoneSettings } from './phone/settings';
import { connectPhoneStore, disconnectPhoneStore } from './phone/store';
import { startSentry } from './sentry';

const { apiUrl, operator, sentryDsn, google, revenueCatKey, bannerUnitId } = readPhoneSettings();
const monitoring = startSentry(sentryDsn);
const googleSignIn = createGoogleSignIn(google);
const connectStore = (userId: string) => connectPhoneStore(revenueCatKey, userId);

startApp({
  apiUrl,
  operator,
  monitoring,
  device: createPhoneDevice(),
  billing: {
    ...createBilling({ apiUrl, monitoring, connectStore }),
    forgetAccount: disconnectPhoneStore,
  },
  ads: createAds(bannerUnitId),
  identityProviders: Platform.OS === 'ios' ? [appleSignIn, googleSignIn] : [googleSignIn],
});
