import { screen } from '@testing-library/react-native';

import { pressButton, pressOption, restartApp } from '@/test/interactions';
import { renderMap } from '@/test/map';
import { advanceTimersBy } from '@/test/renderApp';

test.each([
  ['DD', '60.000000, 5.000000'],
  ['DMS', '60°00′00.00″N 5°00′00.00″E'],
  ['UTM', '32 N 276979.93 6658157.20'],
])('shows and copies %s as %s', async (format, expectedText) => {
  const { emitFix, systemService } = await renderMap('no-fix');
  await emitFix({ lat: 60, lon: 5 });

  await pressOption(format);
  await pressButton('Copy coordinates');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(systemService.writeClipboardText).toHaveBeenCalledWith(expectedText);
  expect(systemService.playLightHaptic).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('shows the time of the fix in local time', async () => {
  const { emitFix } = await renderMap('no-fix');

  await emitFix({ timestamp: new Date(2027, 0, 8, 7, 15, 42).getTime() });

  expect(screen.getByText(/7:15:42/)).toBeOnTheScreen();
});

test('restores the format after a restart', async () => {
  const { storage } = await renderMap();
  await pressOption('DMS');

  await restartApp({ initialTab: 'Map', storage });
  await advanceTimersBy(0);

  expect(screen.getByText('48°51′30.24″N 2°17′40.20″E')).toBeOnTheScreen();
});

test('shares the coordinates, accuracy and time', async () => {
  const { systemService } = await renderMap();

  await pressButton('Share');

  expect(systemService.shareText).toHaveBeenCalledWith(
    '48.858400, 2.294500\nAccuracy: ±24 m\nTime of fix: 2027-01-09 09:41:07 UTC',
  );
});

test('outside the UTM range, disables Copy and shares decimal degrees', async () => {
  const { emitFix, systemService } = await renderMap('no-fix');
  await emitFix({ lat: 85, lon: 5 });

  await pressOption('UTM');
  await pressButton('Share');

  expect(screen.getByText('Outside UTM range')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Copy coordinates' })).toBeDisabled();
  expect(systemService.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^85.000000, 5.000000\n/),
  );
});
