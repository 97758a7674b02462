// Adds the browser preview to the configuration that phones use.
const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');
const { createPreviewMiddleware } = require('./preview/middleware');

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  return context.resolveRequest(
    {
      ...context,
      preferNativePlatform: false,
      mainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
    },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(phoneConfig, {
  resolver: { platforms: ['android', 'ios', 'web'], resolveRequest },
  server: { enhanceMiddleware: createPreviewMiddleware },
});
