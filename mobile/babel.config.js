module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Jest runs CommonJS, which has no import().
  env: { test: { plugins: ['dynamic-import-node'] } },
};
