import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createMemoryStorage } from '@/dev/storage/memoryStorage';
import { enterValue, queryResult } from '@/test/converter';
import { dragElement } from '@/test/gestures';
import {
  performAccessibilityAction,
  pressButton,
  pressOption,
  pressTab,
  restartApp,
  waitForWrites,
} from '@/test/interactions';
import { advanceTimersBy, renderApp } from '@/test/renderApp';
import { SAVED_CONVERSIONS_KEY, STORAGE_V1 } from '@/test/storedData';

const renderFixtureList = () =>
  renderApp({ initialTab: 'Saved', storage: createMemoryStorage(STORAGE_V1) });

async function swipeRow(label, gesture = { dx: -200 }) {
  await dragElement(screen.getByText(label), gesture);
  await advanceTimersBy(300);
}

test('a saved conversion is listed after a restart, until it is swiped away', async () => {
  const { storage } = await renderApp();
  await pressOption('Length');
  enterValue('5');
  await pressButton('Save');

  await restartApp({ storage, initialTab: 'Saved' });
  await swipeRow('5 km → 3.106855961 mi');

  expect(screen.getByText('Save a conversion to reuse it')).toBeVisible();
});

test('the empty state leads to Convert', async () => {
  await renderApp({ initialTab: 'Saved' });

  await pressButton('Go to Convert');

  expect(screen.getByRole('tab', { name: 'Convert' })).toBeSelected();
});

test('tapping a temperature difference restores its units, value and mode', async () => {
  await renderApp();
  await pressOption('Temperature');
  await pressOption('Difference');
  enterValue('10');
  await pressButton('Save');
  await pressOption('Reading');
  await pressOption('Data');
  enterValue('3');
  await pressTab('Saved');

  await pressButton(/Difference: 10 °C → 18 °F/);

  expect(queryResult()).toHaveTextContent('18 °F');
});

describe('deleting', () => {
  test.each([
    ['a short drag', { dx: -80 }],
    ['a rightward drag', { dx: 200 }],
    ['a diagonal scroll', { dx: -200, dy: -150 }],
  ])('%s keeps the row', async (_name, gesture) => {
    await renderFixtureList();

    await swipeRow('Oven', gesture);

    expect(screen.getByText('Oven')).toBeVisible();
  });

  test('a short fling deletes the row', async () => {
    await renderFixtureList();

    await swipeRow('Oven', { dx: -80, durationMs: 50 });

    expect(screen.queryByText('Oven')).toBeNull();
  });

  test('the accessibility action deletes the row', async () => {
    await renderFixtureList();

    await performAccessibilityAction('Oven', 'delete');

    expect(screen.getByText('Deleted “Oven”')).toBeOnTheScreen();
  });

  test('the list scrolls again after a deletion interrupts the next swipe', async () => {
    await renderFixtureList();
    await dragElement(screen.getByText('Morning run'), { dx: -200 });

    await swipeRow('Oven', { dx: -80, isReleased: false });

    expect(screen.UNSAFE_getByType(ScrollView).props.scrollEnabled).toBe(true);
  });

  test('undoing several quick deletions restores the same records in the same order', async () => {
    const { storage } = await renderFixtureList();
    await swipeRow('Oven');
    await swipeRow('Morning run');
    await swipeRow('Backup drive');

    await pressButton('Undo');
    await pressButton('Undo');
    await pressButton('Undo');
    await waitForWrites();

    expect(await storage.getItem(SAVED_CONVERSIONS_KEY)).toBe(STORAGE_V1[SAVED_CONVERSIONS_KEY]);
  });

  test('Undo returns after another toast has covered it', async () => {
    await renderFixtureList();
    await swipeRow('Oven');
    await pressTab('Convert');
    await pressButton('Copy result');

    await advanceTimersBy(2_500);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('Undo expires after 8 s', async () => {
    await renderFixtureList();
    await swipeRow('Oven');

    await advanceTimersBy(8_000);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
