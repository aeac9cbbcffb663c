jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => require('./FakeModal'));
// With reduced motion, a test does not wait for sheets and dialogs to animate.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(() => true),
}));

require('react-native-reanimated').setUpTests();

// The preset's window is 750 dp wide with a font scale of 2.
const window = { width: 390, height: 844, scale: 3, fontScale: 1 };
require('react-native').Dimensions.set({ window, screen: window });

// TanStack Query defers its renders to a timer, which would fire outside React's `act`.
require('@tanstack/react-query').notifyManager.setScheduler(queueMicrotask);

// The library's own hook yields to timers before it unmounts, and a list's timer would then render
// outside `act`. This hook is registered first, so it runs first.
afterEach(() => require('@testing-library/react-native/pure').cleanupAsync());

// The default of one second is too short for a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });
