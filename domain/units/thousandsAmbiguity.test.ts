import { findThousandsAmbiguity } from './thousandsAmbiguity';

test.each([
  ['1,000', '1', '1000'],
  ['1,234', '1.234', '1234'],
  ['20.000', '20', '20000'],
  [' −1,500 ', '-1.5', '-1500'],
])('%j can mean %s or %s', (inputText, decimalText, thousandsText) => {
  expect(findThousandsAmbiguity(inputText)).toEqual({ decimalText, thousandsText });
});

test.each(['', '0,500', '1.234', '1,23', '1234,567', '1,000.0'])('%j is unambiguous', (text) => {
  expect(findThousandsAmbiguity(text)).toBeNull();
});
