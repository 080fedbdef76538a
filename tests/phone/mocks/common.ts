/** Stand-ins for the native modules. They show how the app uses each module, not what a phone then does. */
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-vector-icons/material-design-icons', () => ({
  __esModule: true,
  default: 'Icon',
  MaterialDesignIcons: 'Icon',
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-image', () => {
  const Image = (props) => jest.requireActual('react').createElement('Image', props);
  return { Image: Object.assign(Image, { prefetch: jest.fn() }) };
});
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
