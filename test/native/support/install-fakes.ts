// expo-file-system needs no fake here: jest-expo loads the in-memory one that the package ships.

jest.mock('expo-camera', () => jest.requireActual('../fakes/expo-camera'));
jest.mock('expo-image-manipulator', () => jest.requireActual('../fakes/expo-image-manipulator'));
jest.mock('expo-image-picker', () => jest.requireActual('../fakes/expo-image-picker'));
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  default: jest.requireActual('../fakes/rct-networking').RCTNetworking,
}));

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.mock('expo-file-system/legacy', () => {
  const { Directory } = jest.requireActual<typeof import('expo-file-system')>('expo-file-system');
  return {
    readDirectoryAsync: async (uri: string) => new Directory(uri).list().map(({ name }) => name),
  };
});

// These libraries ship their own Jest mocks.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
