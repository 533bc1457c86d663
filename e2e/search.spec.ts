import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.open());

test('acceptance check 12: a point outside the coverage is refused', async ({ app }) => {
  await app.search('24.48, 118.09');
  await expect(app.text('Outside map coverage')).toBeVisible();

  await app.search('23.566, 119.566');
  await expect(app.text('The Penghu map is not installed')).toBeVisible();
  await expect(app.button('Download map')).toBeVisible();
});

test('offline, search and the guide work and live traffic is greyed out', async ({ app, page }) => {
  await app.tab('Search');
  await app.button('Freeway traffic').click();
  await expect(app.text('Jammed')).toBeVisible();
  await app.button('Back').click();

  await page.evaluate(() => window.shunluDev.set({ online: false }));
  await expect(app.button('Freeway traffic')).toBeDisabled();
  await app.search('ㄏㄨㄔㄓ');
  await expect(app.button(/^海灣車站.*km.*Station/)).toBeVisible();

  await app.button('Hot spring').click();
  await app.button(/^湯泉溫泉公園/).click();
  await expect(page.getByRole('heading', { name: '湯泉溫泉公園' })).toBeVisible();
  await expect(app.text(/免費的泡腳池/)).toBeVisible();
});
