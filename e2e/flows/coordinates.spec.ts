import { expect, test } from '../fixtures';
import { getField, pressButton, pressOption, readClipboard } from '../interactions';
import { openCoordinatesOffline, pastePoint, writeClipboard } from '../pointInput';

test.beforeEach(({ page }) => openCoordinatesOffline(page));

test('typed decimal degrees appear as DMS and UTM', async ({ page }) => {
  await getField(page, 'Latitude').pressSequentially('48.8584');
  await getField(page, 'Longitude').pressSequentially('2.2945');
  await expect(page.getByText('48°51′30.24″N 2°17′40.20″E')).toBeVisible();

  await pressButton(page, /^Copy UTM/);

  await expect.poll(() => readClipboard(page)).toBe('31 N 448252.00 5411954.91');
});

test('a link pasted into a field fills both fields', async ({ page }) => {
  await writeClipboard(page, 'geo:48.8584,2.2945?z=15');

  await getField(page, 'Latitude').press('ControlOrMeta+v');

  await expect(getField(page, 'Latitude')).toHaveValue('48.8584');
  await expect(getField(page, 'Longitude')).toHaveValue('2.2945');
});

for (const [format, fieldCount] of Object.entries({ DD: 2, DMS: 6, UTM: 3 })) {
  test(`no ${format} field clips its value on a 360-point screen`, async ({ page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await pastePoint(page, '-48.884444, -179.123456');
    await page.getByText('southern hemisphere').waitFor();

    await pressOption(page, format);

    const overflowWidths = await page
      .getByRole('textbox')
      .evaluateAll((inputs) => inputs.map((input) => input.scrollWidth - input.clientWidth));
    expect(overflowWidths).toEqual(Array(fieldCount).fill(0));
  });
}
