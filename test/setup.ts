import { format } from 'node:util';

import { resetDevice } from './deviceEvents';

// FlashList renders nothing until it has measured, and Jest has no layout engine.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 58 }),
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

let consoleMessages: string[] = [];

beforeEach(() => {
  jest.clearAllMocks();
  resetDevice();
  jest.useFakeTimers({ now: new Date('2027-01-09T09:41:07Z') });
  consoleMessages = [];
  // A test that expects a warning replaces the implementation with its own spy.
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...parts) => {
      consoleMessages.push(format(...parts));
    });
  }
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
