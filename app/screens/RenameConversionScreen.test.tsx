import { fireEventAsync, screen } from '@testing-library/react-native';

import { createMemoryStorage } from '@/dev/storage/memoryStorage';
import {
  enterText,
  performAccessibilityAction,
  pressButton,
  pressTwice,
} from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { STORAGE_V1 } from '@/test/storedData';

beforeEach(async () => {
  await renderApp({ initialTab: 'Saved', storage: createMemoryStorage(STORAGE_V1) });
});

test('the accessibility action opens the dialog with the current label', async () => {
  await performAccessibilityAction('Oven', 'rename');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Oven');
});

describe('after a long press', () => {
  beforeEach(() => fireEventAsync(screen.getByText('Oven'), 'longPress'));

  test('Rename applies the trimmed label', async () => {
    enterText('Name', '  Sunday roast ');

    await pressButton('Rename');

    expect(screen.getByText('Sunday roast', { normalizer: (text) => text })).toBeVisible();
  });

  test('Cancel keeps the label', async () => {
    enterText('Name', 'Sunday roast');

    await pressButton('Cancel');

    expect(screen.getByText('Oven')).toBeVisible();
  });

  test.each(['Rename', 'Cancel'])('a double tap on %s closes only the dialog', async (name) => {
    await pressTwice(screen.getByRole('button', { name }));

    expect(screen.getByRole('tab', { name: 'Saved' })).toBeSelected();
  });

  test('the counter ignores outer spaces and counts an emoji once', () => {
    enterText('Name', ' Pie 🥧 ');

    expect(screen.getByText('5/40')).toBeVisible();
  });

  test.each([
    ['blank', '   '],
    ['41 characters long', 'a'.repeat(41)],
  ])('a label that is %s cannot be applied', (_name, label) => {
    enterText('Name', label);

    expect(screen.getByRole('button', { name: 'Rename' })).toBeDisabled();
  });
});
