module.exports = (api) => {
  // A browser runs worklets in place, so it needs no second copy of each as text.
  const onWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    plugins: onWeb ? [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] : [],
  };
};
