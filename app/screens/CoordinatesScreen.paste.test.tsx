import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '@/test/interactions';
import { enterPoint, getPointTexts, renderCoordinates } from '@/test/points';

test.each([/^Copy Decimal/, /^Copy Degrees/, /^Copy UTM/])(
  'pastes the text of %s back',
  async (buttonName) => {
    const { systemService, pasteText } = await renderCoordinates();
    enterPoint('-33.8568', '151.2153');
    await pressButton(buttonName);
    enterPoint('', '');

    await pasteText(jest.mocked(systemService.writeClipboardText).mock.lastCall[0]);

    expect(getPointTexts()).toEqual(['-33.8568', '151.2153']);
  },
);

test('a pair pasted into one field fills both', async () => {
  await renderCoordinates();

  enterText('Longitude', '48°51\'30.24"N 2°17\'40.2"E');

  expect(getPointTexts()).toEqual(['48.8584', '2.2945']);
});

test.each([
  ['', /Nothing to paste/],
  ['10,20', /one number or two/],
  ['48N 2S', /two latitudes/],
  ['91, 0', /latitude must be from -90 to 90/],
  ['31C 448252 5411955', /isn't in that latitude band/],
])('refuses "%s" with its cause and keeps the fields', async (text, expectedMessage) => {
  const { pasteText } = await renderCoordinates();
  enterPoint('40', '-74');

  await pasteText(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(getPointTexts()).toEqual(['40', '-74']);
});

test('a refused paste into a field keeps its value, and the next edit removes the error', async () => {
  await renderCoordinates();
  enterPoint('40', '-74');
  enterText('Latitude', '-48S 2E');
  expect(screen.getByRole('alert')).toHaveTextContent(/both a sign and a hemisphere/);
  expect(getPointTexts()).toEqual(['40', '-74']);

  enterText('Latitude', '4');

  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['38.897703, -77.036504', ['38.897703', '-77.036504']],
  ['-51.357215, -77.536552', ['-51.357215', '-77.536552']],
  ['None of these', ['40', '-74']],
])('resolves an ambiguous paste with the choice "%s"', async (buttonName, expectedTexts) => {
  const { pasteText } = await renderCoordinates();
  enterPoint('40', '-74');
  await pasteText('18S 323394 4307396');

  await pressButton(buttonName);

  expect(getPointTexts()).toEqual(expectedTexts);
  expect(screen.queryByText('Which point did you mean?')).toBeNull();
});
