require('react-native-reanimated').setUpTests();
require('@shopify/flash-list/jestSetup');

global.WebSocket = require('./fakeWebSocket').FakeWebSocket;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native node handles, which bottom-sheet warns about at every render.
const printWarning = console.warn;
console.warn = (message, ...values) => {
  if (message !== "Couldn't find the scrollable node handle id!") {
    printWarning(message, ...values);
  }
};
