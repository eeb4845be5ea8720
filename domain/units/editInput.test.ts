import { findSelectedFraction, replaceFraction, toggleSign } from './editInput';

test.each([
  ['', '-'],
  ['-', ''],
  ['1,5', '-1,5'],
  ['−40', '40'],
  [' +5', '-5'],
  ['1e-9', '-1e-9'],
])('toggleSign turns %j into %j', (inputText, expected) => {
  expect(toggleSign(inputText)).toBe(expected);
});

test.each([
  ['', '⅓'],
  ['.', '⅓'],
  ['0.5', '⅓'],
  ['1.5', '1⅓'],
  ['2,', '2⅓'],
  ['1½', '1⅓'],
  ['7/2', '3⅓'],
  ['1 1/', '1⅓'],
  ['-1.5', '-1⅓'],
  ['1 234,5', '1234⅓'],
])('replaceFraction with ⅓ turns %j into %j', (inputText, expected) => {
  expect(replaceFraction(inputText, '⅓')).toBe(expected);
});

test.each(['12abc', '1/0', '1,234,', '1e300'])('replaceFraction leaves %j unchanged', (text) => {
  expect(replaceFraction(text, '⅓')).toBe(text);
});

test.each([
  ['1⅓', '⅓'],
  ['2.75', '¾'],
  ['4/6', '⅔'],
  ['0.33', null],
  ['⅛', null],
  ['2', null],
  ['abc½', null],
])('the selected fraction of %j is %p', (inputText, expected) => {
  expect(findSelectedFraction(inputText)).toBe(expected);
});
