const { getDefaultConfig } = require('expo/metro-config');

/** `loadDefaults` lets a project start from a wrapper of Expo's defaults, such as Sentry's. */
function createMetroConfig(projectRoot, loadDefaults = getDefaultConfig) {
  const config = loadDefaults(projectRoot);

  // expo-sqlite runs as WebAssembly in the browser.
  config.resolver.assetExts.push('wasm');

  // Evaluates each module on first use, so that start-up does not pay for unopened screens.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  // Metro inlines EXPO_PUBLIC_* values but omits them from its cache key.
  const publicSettings = Object.entries(process.env).filter(([name]) =>
    name.startsWith('EXPO_PUBLIC_'),
  );
  config.cacheVersion = JSON.stringify(publicSettings.sort());

  return config;
}

module.exports = { createMetroConfig };
