import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { chooseUnitPair, enterValue, openUnitPicker, queryResult } from '@/test/converter';
import { pressButton, pressOption } from '@/test/interactions';
import { advanceTimersBy, renderApp } from '@/test/renderApp';

const getRelatedRows = () => screen.getAllByHintText('Copies the value');

describe('result', () => {
  test.each([
    ['1', 'Exact'],
    ['1/13', '≈ Rounded'],
  ])('%s US gal is tagged %j', async (text, expectedTag) => {
    await renderApp();

    enterValue(text);

    expect(screen.getByText(expectedTag)).toBeVisible();
  });

  test('shows the rate', async () => {
    await renderApp();

    expect(screen.getByText('1 US gal = 3.785411784 L')).toBeVisible();
  });

  test('shows feet as feet and inches', async () => {
    await renderApp();
    await chooseUnitPair('Length', 'Centimetre', 'Foot');

    enterValue('167.64');

    expect(screen.getByText('5 ft 6 in')).toBeVisible();
  });

  test('0 mpg shows ∞', async () => {
    await renderApp();
    await pressOption('Fuel economy');

    enterValue('0');

    expect(queryResult()).toHaveTextContent('∞ L/100 km');
  });

  test('groups five or more integer digits with narrow spaces', async () => {
    await renderApp();

    enterValue('10000');

    expect(queryResult()).toHaveTextContent('37\u202f854.11784 L', { normalizer: (text) => text });
  });

  test('is announced once typing pauses', async () => {
    await renderApp();
    enterValue('2');
    enterValue('1');

    await advanceTimersBy(500);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['3.785411784 Litre']]);
  });
});

describe('copy', () => {
  test('writes the ungrouped digits and the symbol', async () => {
    const { systemService } = await renderApp();
    enterValue('10000');

    await pressButton('Copy result');

    expect(systemService.writeClipboardText).toHaveBeenCalledWith('37854.11784 L');
  });

  test('confirms with a haptic and a toast', async () => {
    const { systemService } = await renderApp();
    enterValue('1');

    await pressButton('Copy result');

    expect(systemService.playLightHaptic).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });

  test('reports a clipboard that refuses the text', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { systemService } = await renderApp();
    systemService.writeClipboardText.mockResolvedValue(false);
    enterValue('1');

    await pressButton('Copy result');

    expect(screen.getByText("Couldn't copy")).toBeOnTheScreen();
  });
});

describe('related units', () => {
  test('list every unit of the category', async () => {
    await renderApp();

    expect(getRelatedRows()).toHaveLength(23);
  });

  test('list favorites first', async () => {
    await renderApp();
    enterValue('1');

    await openUnitPicker('to');
    await pressButton('Star UK gallon');
    await pressButton('Close');

    expect(getRelatedRows()[0]).toHaveTextContent(/UK gallon.*0\.8326741846/);
  });

  test('a row copies its value', async () => {
    const { systemService } = await renderApp();
    enterValue('1');

    await pressButton(/^US fluid ounce/);

    expect(systemService.writeClipboardText).toHaveBeenCalledWith('128 US fl oz');
  });
});
