import { expect, test } from './support/fixtures';

const DAY_TEXT = 'rgb(17, 24, 28)';
const NIGHT_TEXT = 'rgb(236, 237, 238)';

test('acceptance check 11: the night theme follows sunset', async ({ app, page }) => {
  await app.open({ clock: '2027-01-07T17:05:00+08:00' });
  await app.tab('Settings');
  const title = page.getByRole('heading', { name: 'Settings' });
  await expect(title).toHaveCSS('color', DAY_TEXT);

  await page.evaluate(() => window.shunluDev.setClock('2027-01-07T17:25:00+08:00'));
  await expect(title).toHaveCSS('color', NIGHT_TEXT);

  await page.getByRole('radio', { name: 'Day', exact: true }).click();
  await expect(title).toHaveCSS('color', DAY_TEXT);
});
