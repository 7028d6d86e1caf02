// The libraries' own mocks of their native halves.
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
require('@shopify/flash-list/jestSetup');

// React Native's mock resolves `false`. A phone with default settings resolves the timeout that it was given.
require('react-native').AccessibilityInfo.getRecommendedTimeoutMillis.mockImplementation(
  async (timeoutMs) => timeoutMs,
);
