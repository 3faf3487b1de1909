const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(phoneConfig, {
  reporter: { update: () => {} },
  // Metro's command line adds the project root by itself, but its API does not.
  watchFolders: [phoneConfig.projectRoot],
  resolver: {
    platforms: ['web'],
    resolveRequest,
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  transformer: {
    assetRegistryPath: 'react-native-web/asset-registry',
    // The default is an absolute path, which gives each checkout its own transform cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
    // react-native-gifted-charts has import cycles that load only with both options.
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
    publicPath: '/__dev/assets',
  },
});
