const { getDefaultConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

// Sentry matches a bundle to its source map by the id that this adds to both.
module.exports = withSentryConfig(getDefaultConfig(__dirname));
