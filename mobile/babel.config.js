module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // A phone runs each worklet from a second copy, kept as text. A browser has no use for that copy.
  plugins: api.caller((caller) => caller?.platform === 'web')
    ? [['react-native-worklets/plugin', { omitNativeOnlyData: true, substituteWebPlatformChecks: true }]]
    : [],
  // Jest runs CommonJS, which has no import().
  env: { test: { plugins: ['dynamic-import-node'] } },
});
