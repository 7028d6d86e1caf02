// The libraries' own mocks of their native halves.
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
require('@shopify/flash-list/jestSetup');

jest.mock('react-native/Libraries/Modal/Modal', () => ({ default: require('./mock-modal.tsx').Modal }));

// React Native's mock resolves `false`. A phone with default settings resolves the timeout that it was given.
require('react-native').AccessibilityInfo.getRecommendedTimeoutMillis.mockImplementation(
  async (timeoutMs) => timeoutMs,
);
