const path = require('node:path');

const { withEntitlementsPlist } = require('expo/config-plugins');

const PAGE_COLORS = { light: '#F6F1E7', dark: '#121615' };
const SEAL_COLOR = '#B0301F';

const PERMISSION_REASONS = {
  camera: 'The camera takes the photo of your palm or room for a reading.',
  photoLibrary: 'You can choose a photo of your palm or room for a reading.',
  photoSaving: 'A card or plan that you share can be saved to your photos.',
  location:
    'The compass needs this to find which way a door or room faces. Your location is never stored or sent.',
  // Never shown. expo-location links Core Motion, and App Store Connect rejects it without a reason.
  motion: 'The compass’s software can read motion activity. This app never asks for it or uses it.',
};

/** Reminders are local notifications, but expo-notifications always adds the push entitlement. */
function removePushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

/** The Expo config that the production and development projects share. */
function createAppConfig({ projectRoot, name, scheme, applicationId, plugins = [] }) {
  const resolveAsset = (fileName) =>
    path.relative(projectRoot, path.join(__dirname, '../assets', fileName));

  return {
    name,
    scheme,
    slug: 'feng-shui-fortune',
    version: require('../package.json').version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolveAsset('icon.png'),
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSPhotoLibraryAddUsageDescription: PERMISSION_REASONS.photoSaving },
    },
    android: {
      package: applicationId,
      // The server holds the backup, and the keystore entry would not survive a restore.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolveAsset('adaptive-icon.png'),
        backgroundColor: PAGE_COLORS.light,
      },
      // WRITE_EXTERNAL_STORAGE stays: the crop picker requests it on Android 10 and earlier.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    web: {
      output: 'single',
      lang: 'en-GB',
      description: 'Daily guidance, home planning and good dates from Chinese metaphysics.',
      favicon: resolveAsset('favicon.png'),
    },
    plugins: [
      // Mods run in reverse order, so this must precede expo-notifications.
      removePushEntitlement,
      'expo-router',
      [
        'expo-splash-screen',
        {
          image: resolveAsset('splash-icon.png'),
          imageWidth: 160,
          backgroundColor: PAGE_COLORS.light,
          dark: { backgroundColor: PAGE_COLORS.dark },
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: PERMISSION_REASONS.camera,
          photosPermission: PERMISSION_REASONS.photoLibrary,
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: PERMISSION_REASONS.location,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: PERMISSION_REASONS.motion,
        },
      ],
      // A right-to-left system language would mirror the compass grids, swapping east and west.
      ['expo-localization', { supportsRTL: false }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: SEAL_COLOR }],
      ...plugins,
    ],
  };
}

module.exports = { createAppConfig };
