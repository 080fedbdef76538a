const onNode = {
  testEnvironment: 'node',
  transform: {
    '\\.tsx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...onNode, displayName: 'unit', testMatch: ['<rootDir>/src/**/*.test.ts'] },
    { ...onNode, displayName: 'server', testMatch: ['<rootDir>/server/**/*.test.ts'] },
    { ...onNode, displayName: 'browser', testMatch: ['<rootDir>/tests/browser/**/*.test.ts'] },
  ],
};
