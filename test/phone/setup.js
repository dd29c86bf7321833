// Stands in for the native modules, none of which run in Node. Navigation, sheets and lists are the real ones.
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

// Every sheet says this, since views have no native handle here.
const { warn } = console;
console.warn = (message, ...rest) => /scrollable node handle/.test(message) || warn(message, ...rest);

// The tab navigator ends each change of tab on a timer of its own, which may fire between a test's steps.
const { error } = console;
console.error = (message, ...rest) =>
  (/not wrapped in act/.test(message) && rest[0] === 'BottomTabView') || error(message, ...rest);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('@react-native-ml-kit/text-recognition', () => ({
  recognize: jest.fn(async () => ({ text: '', blocks: [] })),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
  digest: async (_, bytes) => Uint8Array.from(require('node:crypto').hash('sha256', bytes, 'buffer')).buffer,
}));
jest.mock('expo-pdf-text-extract', () => ({
  getPageCount: jest.fn(async () => 1),
  extractTextFromPage: jest.fn(async () => ''),
}));
jest.mock('react-native-pdf-page-image', () => ({
  generate: jest.fn(async (_, page) => ({ uri: `file:///page-${page}.png` })),
  close: async () => {},
}));
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ decimalSeparator: '.' }]) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `middlewatch://${path.replace(/^\//, '')}`,
  getInitialURL: jest.fn(async () => null),
}));

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn(async () => ({ canceled: true })) }));

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///camera.heic' }] })),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///library.heic' }] })),
  getPendingResultAsync: jest.fn(async () => null),
}));

jest.mock('expo-image-manipulator', () => {
  const { File, Paths } = require('expo-file-system');
  const picture = {
    width: 3024,
    height: 4032,
    release() {},
    async saveAsync({ format }) {
      const file = new File(
        Paths.cache,
        `${require('node:crypto').randomUUID()}.${format === 'jpeg' ? 'jpg' : format}`,
      );
      file.write(format === 'webp' ? 'RIFF....WEBP' : 'a small photo');
      return { uri: file.uri };
    },
  };
  const context = { resize: () => context, rotate: jest.fn(() => context), renderAsync: async () => picture };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' } };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 17, longitude: -61, accuracy: 8 } })),
}));
