import { normalizeSearchText } from './normalizeSearchText';

test.each([
  ['Ångström', 'angstrom'],
  ['  São\u00a0 PAULO ', 'sao paulo'],
  ['cmH₂O', 'cmh2o'],
])('folds %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
