import { expect, test } from './support/fixtures';

test('the Map tab shows the car, offers to recentre after a pan, and opens a pressed point', async ({
  app,
  page,
}) => {
  const drawn = () => expect(page.locator('[data-map=idle]')).toBeVisible({ timeout: 60_000 });
  const carLeft = async () => Math.round((await page.getByLabel('Your position').boundingBox()).x);
  await app.open();
  await expect(page.getByLabel('Your position')).toBeInViewport();
  await expect(app.text('© OpenStreetMap contributors')).toBeInViewport();
  await drawn();
  const centred = await carLeft();
  await expect(app.button('Recentre')).toBeHidden();

  await page.mouse.move(100, 300);
  // Sent together, since a pause on a busy machine would make this a long press.
  await Promise.all([page.mouse.down(), page.mouse.move(120, 300)]);
  await page.mouse.move(180, 300);
  await page.mouse.up();
  await expect.poll(carLeft).toBeGreaterThan(centred + 30);

  await app.button('Recentre').click();
  await expect.poll(carLeft).toBe(centred);
  await expect(app.button('Recentre')).toBeHidden();

  await page.mouse.move(100, 300);
  await page.mouse.down();
  await expect(app.button('Navigate here')).toBeVisible();
  await expect(page.getByLabel('Chosen place')).toBeVisible();
});
