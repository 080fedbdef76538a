module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Leaves the unused Paper components out of release bundles.
    production: { plugins: ['react-native-paper/babel'] },
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
