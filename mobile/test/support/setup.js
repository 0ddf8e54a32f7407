/* global jest, afterEach */
require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-network', () => ({
  useNetworkState: () => ({ isConnected: true }),
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'IN', currencyCode: 'INR', languageTag: 'en-IN' }],
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
// FlashList draws no row until it has measured a layout, and Jest has none.
jest.mock('@shopify/flash-list', () => ({
  FlashList: class extends require('react-native').FlatList {
    scrollToTop() {}
  },
}));
// A phone's XMLHttpRequest is native code, so here axios reaches the test server through Node.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));
jest.mock('@/lib/api-address', () => ({ API_URL: process.env.TEST_API_URL }));

const { act, configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 60_000 });
afterEach(() => act(() => void require('sonner-native').toast.dismiss()));
