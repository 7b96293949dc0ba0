declare module '*.svg' {
  const asset: import('react-native').ImageRequireSource;
  export default asset;
}
