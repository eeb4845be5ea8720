import { fireEventAsync, screen } from '@testing-library/react-native';

import { pressButton, pressTwice } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

test.each([
  ['the version', /^Version \d+\.\d+\.\d+$/],
  ['the lack of affiliation', /not affiliated with or endorsed by any government agency/],
  ['the rounding rule', /10 significant digits/],
  ['the Earth radius', /6,371,008\.8 m/],
  ['what leaves the device', /What leaves your phone/],
])('states %s', async (_name, expectedText) => {
  await renderApp();

  await pressButton('About Sources');

  expect(screen.getByText(expectedText)).toBeVisible();
});

test.each([
  [/^NIST SP 811/, 'https://www.nist.gov/pml/special-publication-811'],
  [/^SI Brochure/, 'https://www.bipm.org/en/publications/si-brochure'],
])('the %s link opens %s', async (name, expectedUrl) => {
  const { systemService } = await renderApp();
  await pressButton('About Sources');

  await fireEventAsync.press(screen.getByRole('link', { name }));

  expect(systemService.openWebPage).toHaveBeenCalledWith(expectedUrl);
});

test('a double tap on Back goes back once', async () => {
  await renderApp({ initialTab: 'Saved' });
  await pressButton('About Sources');

  await pressTwice(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByRole('tab', { name: 'Saved' })).toBeSelected();
});
