/** Adds the web platform to a Metro config. Resolution for Android and iOS stays as it is. */
function withPreviewPlatform(config) {
  const { platforms, resolveRequest } = config.resolver;

  function resolveWithWeb(context, moduleName, platform) {
    if (platform !== 'web') {
      return resolveRequest(context, moduleName, platform);
    }
    return resolveRequest(
      { ...context, preferNativePlatform: false, mainFields: ['browser', 'module', 'main'] },
      moduleName === 'react-native' ? 'react-native-web' : moduleName,
      platform,
    );
  }

  return {
    ...config,
    resolver: {
      ...config.resolver,
      platforms: [...platforms, 'web'],
      resolveRequest: resolveWithWeb,
    },
  };
}

module.exports = { withPreviewPlatform };
