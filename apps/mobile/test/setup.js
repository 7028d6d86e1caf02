// The libraries' own mocks of their native halves.
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
require('@shopify/flash-list/jestSetup');
