import { normalizeNumericText } from './normalizeNumericText';

test.each([
  ['٤٨٫٨٥، ٢٫٢٩', '48.85, 2.29'],
  ['۰۹ ०९ ০৯ ๐๙ ၀၉ ０９', '09 09 09 09 09 09'],
  ['−1 –2 —3 ‑4', '-1 -2 -3 -4'],
  ['\ufeff\u202a1\u200f2\u202c', '12'],
  [' 1\t\n2\u00a03\u3000', '1 2 3'],
  ['1⁄2', '1/2'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeNumericText(text)).toBe(expected);
});

test.each(['10²', '1½', '48º51′30″N'])('leaves %j unchanged', (text) => {
  expect(normalizeNumericText(text)).toBe(text);
});
