import { createBrowserDevice } from '@fsf/mobile/device/browser';
import { startApp } from '@fsf/mobile/start-app';

import { createBilling } from './billing';
import { createAppleSignIn } from './browser/apple-sign-in';
import { createGoogleSignIn } from './browser/google-sign-in';
import { createLazyMonitoring } from './browser/monitoring';

const operatorName = process.env.EXPO_PUBLIC_OPERATOR_NAME;
const operatorEmail = process.env.EXPO_PUBLIC_OPERATOR_EMAIL;
const appleServicesId = process.env.EXPO_PUBLIC_APPLE_SERVICES_ID;
const googleClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
const revenueCatKey = process.env.EXPO_PUBLIC_REVENUECAT_WEB_KEY;

// The API server also serves the web app.
const apiUrl = location.origin;
const monitoring = createLazyMonitoring(process.env.EXPO_PUBLIC_SENTRY_DSN);

async function connectStore(userId: string) {
  if (!revenueCatKey) throw new Error('EXPO_PUBLIC_REVENUECAT_WEB_KEY was not set for this build');
  const { connectWebStore } = await import('./browser/web-billing');
  return connectWebStore(revenueCatKey, userId);
}

startApp({
  apiUrl,
  operator:
    operatorName && operatorEmail ? { name: operatorName, email: operatorEmail } : undefined,
  monitoring,
  device: createBrowserDevice(),
  billing: { ...createBilling({ apiUrl, monitoring, connectStore }), isLoadedOnDemand: true },
  identityProviders: [
    ...(appleServicesId ? [createAppleSignIn(appleServicesId)] : []),
    ...(googleClientId ? [createGoogleSignIn(googleClientId)] : []),
  ],
});
