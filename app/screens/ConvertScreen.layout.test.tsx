import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { enterValue, queryResult } from '@/test/converter';
import { closeKeyboard, openKeyboard, setWindowSize } from '@/test/deviceEvents';
import { pressOption } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

const queryHeader = () => screen.queryByRole('heading', { name: 'Arcmile' });
const queryChip = (name) => screen.queryByRole('radio', { name });
const queryTab = () => screen.queryByRole('tab', { name: 'Convert' });

test.each([
  ['header', queryHeader],
  ['category chips', () => queryChip('Volume')],
  ['tab bar', queryTab],
])('a keystroke does not re-render the %s', async (_name, queryElement) => {
  await renderApp();
  const propsBeforeKeystroke = queryElement().props;

  enterValue('1');

  expect(queryElement().props).toBe(propsBeforeKeystroke);
});

test('the selected chip scrolls to the center of the row', async () => {
  await renderApp();
  fireEvent(screen.getByLabelText('Category'), 'layout', {
    nativeEvent: { layout: { width: 390 } },
  });
  fireEvent(queryChip('Volume'), 'layout', { nativeEvent: { layout: { x: 300, width: 100 } } });
  fireEvent(queryChip('Energy'), 'layout', { nativeEvent: { layout: { x: 1000, width: 100 } } });

  await pressOption('Energy');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ x: 855, animated: true });
});

test.each([
  [1, /Exact.*3\.785411784 L.*1 US gal =/],
  [2, /3\.785411784 L.*Exact.*1 US gal =/],
])(
  'at font scale %d the tag and the result are in the order %s',
  async (fontScale, expectedOrder) => {
    setWindowSize({ width: 360, height: 640, fontScale });
    await renderApp();

    enterValue('1');

    expect(screen.root).toHaveTextContent(expectedOrder);
  },
);

describe('with the keyboard open', () => {
  test('the tab bar hides', async () => {
    await renderApp();

    await openKeyboard();

    expect(queryTab()).toBeNull();
  });

  test('a 390 × 844 screen keeps the chips', async () => {
    await renderApp();

    await openKeyboard();

    expect(queryChip('Volume')).toBeVisible();
  });

  test('a 360 × 640 screen drops the header and chips to keep the result visible', async () => {
    setWindowSize({ width: 360, height: 640 });
    await renderApp();
    enterValue('1');

    await openKeyboard();

    expect(queryHeader()).toBeNull();
    expect(queryChip('Volume')).toBeNull();
    expect(queryResult()).toBeVisible();
  });

  test('closing it restores the header and the tab bar', async () => {
    setWindowSize({ width: 360, height: 640 });
    await renderApp();
    await openKeyboard();

    await closeKeyboard();

    expect(queryHeader()).toBeVisible();
    expect(queryTab()).toBeVisible();
  });
});
