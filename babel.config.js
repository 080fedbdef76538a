module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves the unused Paper components out of release bundles.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
