const { createMetroConfig } = require('@fsf/mobile/config/metro');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Sentry's defaults add the debug ids that match a bundle to its source map.
module.exports = createMetroConfig(__dirname, (projectRoot) =>
  getSentryExpoConfig(projectRoot, { includeWebReplay: false }),
);
