import { fireEvent, screen } from '@testing-library/react-native';

import { enterValue, getValueField, queryResult } from '@/test/converter';
import { pressButton, pressOption } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

beforeEach(async () => {
  await renderApp();
});

test('the field opens the decimal pad with a Done key', () => {
  expect(getValueField().props).toMatchObject({
    keyboardType: 'decimal-pad',
    returnKeyType: 'done',
  });
});

test.each(['', '-', '5/', '1e-'])('unfinished input %j shows no result and no error', (text) => {
  enterValue(text);

  expect(queryResult()).toBeNull();
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['12abc', 'Enter a number'],
  ['-1', "Can't be negative"],
  ['1e301', 'Use up to 64 characters and an exponent within ±300'],
])('%j shows %j and stays in the field', (text, expectedMessage) => {
  enterValue(text);

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(getValueField()).toHaveDisplayValue(text);
});

test('input that is wider than the field is repeated in full below it', () => {
  const text = '1234567890'.repeat(6);

  enterValue(text);

  expect(screen.getByText(`${text} US gal`)).toBeVisible();
});

test('"1,000" says that it was read as 1', () => {
  enterValue('1,000');

  expect(screen.getByText('Read as 1')).toBeVisible();
});

test('"Use 1000" replaces the ambiguous input', async () => {
  enterValue('1,000');

  await pressButton('Use 1000');

  expect(queryResult()).toHaveTextContent('3785.411784 L');
});

test('a pasted value with a symbol also sets the source unit', () => {
  enterValue('2 UK gal');

  expect(getValueField()).toHaveDisplayValue('2');
  expect(queryResult()).toHaveTextContent('9.09218 L');
});

test('a typed symbol stays in the field', () => {
  enterValue('2');

  enterValue('2L');

  expect(getValueField()).toHaveDisplayValue('2L');
});

test('the clear button empties the field', async () => {
  enterValue('12');

  await pressButton('Clear value');

  expect(getValueField()).toHaveDisplayValue('');
});

test.each(['Length', 'Temperature', 'Pressure', 'Energy'])(
  '± negates the input in %s',
  async (categoryName) => {
    await pressOption(categoryName);
    enterValue('40');

    await pressButton('Change sign');

    expect(getValueField()).toHaveDisplayValue('-40');
  },
);

test('Volume has no ± button for a positive value', () => {
  enterValue('40');

  expect(screen.queryByRole('button', { name: 'Change sign' })).toBeNull();
});

test('± corrects a negative value in Volume', async () => {
  enterValue('-40');

  await pressButton('Change sign');

  expect(getValueField()).toHaveDisplayValue('40');
});

test('a fraction chip replaces the fractional part', async () => {
  await pressOption('Cooking');
  enterValue('1.5');

  await pressOption('⅓');

  expect(getValueField()).toHaveDisplayValue('1⅓');
  expect(screen.getByRole('radio', { name: '⅓' })).toBeChecked();
});

describe('extra keys', () => {
  test('are hidden after the field loses focus', () => {
    fireEvent(getValueField(), 'focus');
    fireEvent(getValueField(), 'blur');

    expect(screen.queryByRole('button', { name: 'Fraction slash' })).toBeNull();
  });

  test.each([
    ['Fraction slash', '5/'],
    ['Exponent', '5e'],
    ['Negative exponent', '5e-'],
  ])('%s turns "5" into %j', async (keyName, expectedText) => {
    fireEvent(getValueField(), 'focus');
    enterValue('5');

    await pressButton(keyName);

    expect(getValueField()).toHaveDisplayValue(expectedText);
  });

  test('insert at the cursor', async () => {
    fireEvent(getValueField(), 'focus');
    enterValue('516');
    fireEvent(getValueField(), 'selectionChange', {
      nativeEvent: { selection: { start: 1, end: 1 } },
    });

    await pressButton('Fraction slash');

    expect(getValueField()).toHaveDisplayValue('5/16');
  });

  test('append when the text changed after the last selection event', async () => {
    fireEvent(getValueField(), 'focus');
    fireEvent(getValueField(), 'selectionChange', {
      nativeEvent: { selection: { start: 0, end: 0 } },
    });
    enterValue('5');

    await pressButton('Fraction slash');

    expect(getValueField()).toHaveDisplayValue('5/');
  });
});
