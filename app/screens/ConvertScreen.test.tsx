import { screen } from '@testing-library/react-native';

import {
  chooseUnit,
  chooseUnitPair,
  enterValue,
  getValueField,
  queryResult,
} from '@/test/converter';
import { pressButton, pressOption, restartApp } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

describe('conversion', () => {
  test('a fresh install converts 1 US gallon to 3.785411784 L', async () => {
    await renderApp();

    enterValue('1');

    expect(queryResult()).toHaveTextContent('3.785411784 L');
  });

  test('converts 1 UK gallon to 4.54609 L', async () => {
    await renderApp();
    await chooseUnit('from', 'UK gallon');

    enterValue('1');

    expect(queryResult()).toHaveTextContent('4.54609 L');
  });

  test('rejects a reading of -300 °C', async () => {
    await renderApp();
    await chooseUnitPair('Temperature', 'Celsius', 'Kelvin');

    enterValue('-300');

    expect(screen.getByRole('alert')).toHaveTextContent('Below absolute zero');
    expect(queryResult()).toBeNull();
  });

  test('converts a difference of 10 °C to 18 °F', async () => {
    await renderApp();
    await chooseUnitPair('Temperature', 'Celsius', 'Fahrenheit');
    await pressOption('Difference');

    enterValue('10');

    expect(queryResult()).toHaveTextContent('18 °F');
  });

  test('converts 1 KiB to 1.024 kB', async () => {
    await renderApp();
    await chooseUnitPair('Data', 'Kibibyte', 'Kilobyte');

    enterValue('1');

    expect(queryResult()).toHaveTextContent('1.024 kB');
  });

  test('swap reverses the units and keeps the input', async () => {
    await renderApp();
    await chooseUnitPair('Data', 'Kibibyte', 'Kilobyte');
    enterValue('1');

    await pressButton('Swap units');

    expect(screen.getByRole('button', { name: 'Convert from Kilobyte' })).toBeVisible();
    expect(getValueField()).toHaveDisplayValue('1');
    expect(queryResult()).toHaveTextContent('0.9765625 KiB');
  });

  test('swap plays a haptic', async () => {
    const { systemService } = await renderApp();

    await pressButton('Swap units');

    expect(systemService.playLightHaptic).toHaveBeenCalledTimes(1);
  });
});

describe('categories', () => {
  test('changing category keeps the input', async () => {
    await renderApp();
    enterValue('2,5');

    await pressOption('Weight');

    expect(getValueField()).toHaveDisplayValue('2,5');
  });

  test('a category remembers its last pair', async () => {
    await renderApp();
    await chooseUnit('from', 'UK pint');

    await pressOption('Weight');
    await pressOption('Volume');

    expect(screen.getByRole('button', { name: 'Convert from UK pint' })).toBeVisible();
  });

  test('a restart restores units, input and temperature mode', async () => {
    const { storage } = await renderApp();
    await chooseUnitPair('Temperature', 'Celsius', 'Rankine');
    await pressOption('Difference');
    enterValue('-500');

    await restartApp({ storage });

    expect(queryResult()).toHaveTextContent('-900 °R');
  });
});
