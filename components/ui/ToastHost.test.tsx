import { screen } from '@testing-library/react-native';

import { enterValue } from '@/test/converter';
import { openKeyboard } from '@/test/deviceEvents';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

beforeEach(async () => {
  await renderApp();
  enterValue('1');
  await pressButton('Copy result');
});

test('a toast appears above the tab bar', () => {
  expect(screen.getByTestId('toast-host')).toHaveStyle({ bottom: 76 });
});

test('a toast moves to the top while the keyboard is open', async () => {
  await openKeyboard();

  expect(screen.getByTestId('toast-host')).toHaveStyle({ top: 0 });
});
