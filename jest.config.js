const { readdirSync } = require('node:fs');

const phoneMocks = readdirSync(`${__dirname}/tests/phone/mocks`).map((name) => `<rootDir>/tests/phone/mocks/${name}`);

// Otherwise each project lists all of node_modules at every start.
const roots = ['src', 'server', 'tests'].map((folder) => `<rootDir>/${folder}`);

const onNode = {
  roots,
  testEnvironment: 'node',
  testPathIgnorePatterns: ['\\.services\\.test\\.ts$'],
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
    {
      displayName: 'phone',
      roots,
      preset: '@react-native/jest-preset',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/tests/phone/**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup', ...phoneMocks],
      transform: { '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js') },
      transformIgnorePatterns: [
        'node_modules/(?!@?(react-native|react-navigation|expo|reduxjs|immer|react-redux|react-error-boundary|uuid|p-limit|yocto-queue))',
      ],
    },
    { ...onNode, displayName: 'browser', testMatch: ['<rootDir>/tests/browser/**/*.test.ts'] },
    {
      ...onNode,
      displayName: 'services',
      testMatch: ['<rootDir>/(src|server|tests)/**/*.services.test.ts'],
      testPathIgnorePatterns: [],
    },
  ],
};
