const { readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const { createAppConfig } = require('@fsf/mobile/config/app');
const { withInfoPlist } = require('expo/config-plugins');

const { env } = process;

if (env.EAS_BUILD) {
  const example = parseEnv(readFileSync(path.join(__dirname, '.env.example'), 'utf8'));
  const missingNames = Object.keys(example).filter((name) => !env[name]);
  if (missingNames.length > 0) throw new Error(`Missing settings: ${missingNames.join(', ')}`);
}

/** Expo applies expo-dev-client's plugin whenever any workspace has installed that package. */
function removeLocalNetworkAccess(config) {
  return withInfoPlist(config, (plistConfig) => {
    delete plistConfig.modResults.NSLocalNetworkUsageDescription;
    delete plistConfig.modResults.NSBonjourServices;
    return plistConfig;
  });
}

const plugins = [
  removeLocalNetworkAccess,
  'expo-apple-authentication',
  ['@sentry/react-native/expo', { organization: env.SENTRY_ORG, project: env.SENTRY_PROJECT }],
  [
    'react-native-google-mobile-ads',
    {
      iosAppId: env.ADMOB_IOS_APP_ID,
      androidAppId: env.ADMOB_ANDROID_APP_ID,
      // Nothing may reach Google before the consent flow has run.
      delayAppMeasurementInit: true,
      userTrackingUsageDescription:
        'This lets Google show ads that suit you. Your readings and birth details are never used for ads.',
    },
  ],
  [
    'expo-build-properties',
    {
      android: {
        extraProguardRules: '-keep class com.google.android.gms.internal.consent_sdk.** { *; }',
      },
    },
  ],
];

if (env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID) {
  const iosUrlScheme = env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
  plugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
}

module.exports = {
  ...createAppConfig({
    projectRoot: __dirname,
    name: 'Feng Shui Fortune',
    scheme: 'fengshuifortune',
    applicationId: env.APPLICATION_ID,
    plugins,
  }),
  extra: { eas: { projectId: env.EAS_PROJECT_ID } },
};
