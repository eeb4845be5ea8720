import { screen } from '@testing-library/react-native';

import { createMemoryStorage } from '@/dev/storage/memoryStorage';
import { enterValue } from '@/test/converter';
import { pressButton, pressOption, waitForWrites } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { decodeStoredValue, SAVED_CONVERSIONS_KEY, STORAGE_V1 } from '@/test/storedData';

test.each(['', 'abc', '-1'])('is disabled for the input %j', async (text) => {
  await renderApp();

  enterValue(text);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('confirms with a toast', async () => {
  await renderApp();
  enterValue('5');

  await pressButton('Save');

  expect(screen.getByText('Conversion saved')).toBeOnTheScreen();
});

test.each([
  ['5.0', 'Saved'],
  ['5,0', 'Saved'],
  ['10/2', 'Saved'],
  ['50', 'Save'],
])('after saving 5, the input %j shows %j', async (text, expectedLabel) => {
  await renderApp();
  enterValue('5');
  await pressButton('Save');

  enterValue(text);

  expect(screen.getByRole('button', { name: expectedLabel })).toBeVisible();
});

test('a difference is not a duplicate of the same reading', async () => {
  await renderApp();
  await pressOption('Temperature');
  enterValue('10');
  await pressButton('Save');

  await pressOption('Difference');

  expect(screen.getByRole('button', { name: 'Save' })).toBeVisible();
});

test('a duplicate moves to the top with its label and a new timestamp', async () => {
  const [run, oven, drive] = decodeStoredValue(STORAGE_V1[SAVED_CONVERSIONS_KEY]).records;
  const storage = createMemoryStorage(STORAGE_V1);
  await renderApp({ initialTab: 'Saved', storage });
  await pressButton(/^Backup drive/);
  enterValue('2,00');

  await pressButton('Saved');
  await waitForWrites();

  expect(decodeStoredValue(storage.values.get(SAVED_CONVERSIONS_KEY)).records).toEqual([
    { ...drive, updatedAt: '2027-01-09T09:41:07.000Z' },
    run,
    oven,
  ]);
});
