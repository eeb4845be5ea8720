import { screen } from '@testing-library/react-native';

import { IconTile } from '@/components/ui/IconTile';
import { openUnitPicker } from '@/test/converter';
import { openKeyboard, setWindowSize } from '@/test/deviceEvents';
import { enterText, pressButton, pressOption, pressTwice, restartApp } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

async function openLengthPicker() {
  const services = await renderApp();
  await pressOption('Length');
  await openUnitPicker('from');
  return services;
}

test('a starred unit appears under Favorites when the picker reopens', async () => {
  await openLengthPicker();
  enterText('Search units', 'mile');

  await pressButton('Star Statute mile');
  await pressButton('Close');
  await openUnitPicker('from');

  expect(screen.getByRole('heading', { name: 'Favorites' })).toBeVisible();
  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Statute mile');
});

test('starring a unit moves no row', async () => {
  await openLengthPicker();
  const getRowLabels = () =>
    screen.getAllByRole('radio').map((row) => row.props.accessibilityLabel);
  const expectedLabels = getRowLabels();

  await pressButton('Star Furlong');

  expect(screen.getByRole('button', { name: 'Unstar Furlong' })).toBeVisible();
  expect(getRowLabels()).toEqual(expectedLabels);
});

test('favorites survive a restart', async () => {
  const { storage } = await openLengthPicker();
  await pressButton('Star Furlong');

  await restartApp({ storage });
  await openUnitPicker('from');

  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Furlong');
});

test('choosing a unit sets it and closes the picker', async () => {
  await openLengthPicker();

  await pressOption('Furlong');

  expect(screen.getByRole('button', { name: 'Convert from Furlong' })).toBeVisible();
  expect(screen.queryByLabelText('Search units')).toBeNull();
});

test('choosing the unit of the other side swaps the pair', async () => {
  await openLengthPicker();

  await pressOption('Statute mile');

  expect(screen.getByRole('button', { name: 'Convert to Kilometre' })).toBeVisible();
});

test('a double tap swaps the pair only once', async () => {
  await openLengthPicker();

  await pressTwice(screen.getByRole('radio', { name: 'Statute mile' }));

  expect(screen.getByRole('button', { name: 'Convert to Kilometre' })).toBeVisible();
});

test('a row shows its size in the base unit', async () => {
  await openLengthPicker();

  expect(screen.getByText('mi · 1609.344 m')).toBeVisible();
});

test('"Show all units" clears a search without a match', async () => {
  await openLengthPicker();
  enterText('Search units', 'zzz');
  expect(screen.getByText('No units match')).toBeVisible();

  await pressButton('Show all units');

  expect(screen.getAllByRole('radio')).toHaveLength(25);
});

test('the link to a match in another category selects that unit', async () => {
  await openLengthPicker();
  enterText('Search units', 'gram');

  await pressButton('Gram is in Weight');

  expect(screen.getByRole('radio', { name: 'Weight' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Convert from Gram' })).toBeVisible();
});

test.each([
  { width: 390, height: 844, iconCount: 1 },
  { width: 360, height: 640, iconCount: 0 },
])(
  'above the keyboard at $width × $height, "No units match" has $iconCount icons',
  async ({ iconCount, ...size }) => {
    setWindowSize(size);
    await openLengthPicker();
    await openKeyboard();

    enterText('Search units', 'gram');

    expect(screen.UNSAFE_queryAllByType(IconTile)).toHaveLength(iconCount);
  },
);
