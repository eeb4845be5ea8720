import { screen } from '@testing-library/react-native';

import { ThrowingMapCanvas } from '@/dev/preview/ThrowingMapCanvas';
import { enterValue, getValueField } from '@/test/converter';
import { pressButton, pressTab } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await renderApp({ MapCanvas: ThrowingMapCanvas });
  enterValue('12');
  await pressTab('Map');
});

test('a rendering error shows the recovery screen', () => {
  expect(screen.getByText('Something went wrong')).toBeVisible();
});

test('restarting returns to Convert with the input intact', async () => {
  await pressButton('Restart Arcmile');

  expect(getValueField()).toHaveDisplayValue('12');
});
