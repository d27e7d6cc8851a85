import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// React and its libraries report misuse on the console, so any such output fails the test.
let consoleSpies;
beforeEach(() => {
  consoleSpies = [
    jest.spyOn(console, 'error').mockClear(),
    jest.spyOn(console, 'warn').mockClear(),
  ];
});
afterEach(() => {
  expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
