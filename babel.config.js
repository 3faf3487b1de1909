module.exports = (api) => {
  // Metro links the preview's ES modules itself (see dev/preview/metro.config.js).
  const isPreview = api.caller((caller) => caller?.platform === 'web');

  return {
    presets: [['module:@react-native/babel-preset', { disableImportExportTransform: isPreview }]],
    plugins: [
      ['module:react-native-dotenv', { quiet: true }],
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
