import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createMemoryStorage } from '@/dev/storage/memoryStorage';
import { enterValue, queryResult } from '@/test/converter';
import {
  performAccessibilityAction,
  pressButton,
  pressTab,
  restartApp,
  waitForWrites,
} from '@/test/interactions';
import { advanceTimersBy, renderApp } from '@/test/renderApp';
import { SAVED_CONVERSIONS_KEY, STORAGE_V1 } from '@/test/storedData';

const CORRUPT_VALUE = '{"records":"[{';
const queryReadFault = () => screen.queryByText("Can't read your saved data");
const queryWriteFault = () => screen.queryByText("Your changes aren't saved");

describe('with a corrupt key', () => {
  let storage;

  beforeEach(async () => {
    storage = createMemoryStorage({ ...STORAGE_V1, [SAVED_CONVERSIONS_KEY]: CORRUPT_VALUE });
    await renderApp({ storage });
  });

  test('converting works below the banner', () => {
    enterValue('10');

    expect(queryReadFault()).toBeVisible();
    expect(queryResult()).toHaveTextContent('18 °F');
  });

  test('"Try again" reports the failure and leaves the value intact', async () => {
    await pressButton('Try again');
    await waitForWrites();

    expect(screen.getByText("Still can't read your saved data")).toBeOnTheScreen();
    expect(storage.values.get(SAVED_CONVERSIONS_KEY)).toBe(CORRUPT_VALUE);
  });

  test('"Start fresh" keeps the raw value under a backup key', async () => {
    await pressButton('Start fresh');

    expect(queryReadFault()).toBeNull();
    expect(storage.values.get('arcmile:backup:savedConversions:2027-01-09T09:41:07.000Z')).toBe(
      CORRUPT_VALUE,
    );
  });

  test('"Start fresh" keeps the readable keys', async () => {
    await pressButton('Start fresh');
    await waitForWrites();

    expect(storage.values.get('arcmile:favoriteUnits')).toBe(STORAGE_V1['arcmile:favoriteUnits']);
  });

  test('"Start fresh" erases nothing when the backup fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await pressButton('Start fresh');

    expect(screen.getByText("Couldn't make a backup, so nothing was erased")).toBeOnTheScreen();
    expect(storage.values.get(SAVED_CONVERSIONS_KEY)).toBe(CORRUPT_VALUE);
  });

  test('only the visible tab is announced', async () => {
    await pressTab('Saved');

    await advanceTimersBy(500);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      [expect.stringContaining("Can't read your saved data")],
      ['Save a conversion to reuse it'],
    ]);
  });

  test('Save does not claim that the conversion is stored', async () => {
    await pressButton('Save');

    expect(screen.getByText('Kept only until you close Arcmile')).toBeOnTheScreen();
  });
});

test('"Try again" merges stored records with those saved during the fault', async () => {
  const storage = createMemoryStorage(STORAGE_V1);
  const getItem = jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));
  await renderApp({ storage });
  enterValue('1');
  await pressButton('Save');
  getItem.mockRestore();

  await pressButton('Try again');
  await restartApp({ storage });
  await pressTab('Saved');

  expect(screen.getByText('US gallon to Litre')).toBeVisible();
  expect(screen.getByText('Morning run')).toBeVisible();
});

test('Undo restores a conversion that was deleted before "Start fresh"', async () => {
  const storage = createMemoryStorage({ ...STORAGE_V1, 'arcmile:favoriteUnits': CORRUPT_VALUE });
  await renderApp({ storage, initialTab: 'Saved' });
  await performAccessibilityAction('Oven', 'delete');
  await pressButton('Start fresh');

  await pressButton('Undo');

  expect(screen.getByText('Oven')).toBeVisible();
});

describe('after a failed write', () => {
  let setItem;

  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { storage } = await renderApp();
    setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
    enterValue('1');
    await waitForWrites();
  });

  test('the banner tells the user', () => {
    expect(queryWriteFault()).toBeVisible();
  });

  test('a successful "Try again" removes the banner', async () => {
    setItem.mockRestore();

    await pressButton('Try again');

    expect(queryWriteFault()).toBeNull();
  });
});
