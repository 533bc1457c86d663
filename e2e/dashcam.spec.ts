import { clipNames, seedClips, watchRecorders } from './dashcam.support';
import { expect, test } from './support/fixtures';
import { driverOf } from './trip.support';

test('clips of a guided drive play, lock, and are there after a reload', async ({ app, page }) => {
  const driver = driverOf(page, app);
  await watchRecorders(page);
  await app.open({ timeScale: 0 });
  await driver.run(2);
  await driver.previewRouteTo('順路塔');
  await driver.start();

  await app.button('Start recording').click();
  await app.button('I understand').click();
  await expect(app.button('Recording. Lock this clip')).toBeVisible();
  await driver.run(10);
  await page.setViewportSize({ width: 844, height: 390 });
  await page.waitForTimeout(3000);
  await page.evaluate(() => window.endClip());
  await driver.driveUntil(({ state }) => state === 'arrived');
  await app.button('Done').click();

  await app.tab('Dashcam');
  await app.button(/^Today 12:00/).click();
  await page.waitForFunction(() => document.querySelector('video[src]')?.currentTime > 0.5);
  await app.button('Lock').click();

  // The second clip is still being recorded, so this is also a kill.
  await page.reload();
  await app.tab('Dashcam');
  await expect(app.button(/^Today .* 0:\d\d · /)).toHaveCount(2);
  await expect(app.button('Unlock Today 12:00')).toBeAttached();
});

test('acceptance check 10: at the cap the oldest clip goes, and with all locked it stops', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tab('Settings');
  await app.button('Decrease Storage cap').click({ clickCount: 7 });
  await expect(app.text('500 MB')).toBeVisible();
  await seedClips(page, { locks: [false, false, false, false], sizeBytes: 125_100_000 });

  await app.tab('Dashcam');
  await app.button('Start').click();
  await app.button('I understand').click();
  await expect(app.text(/^0:\d\d$/)).toBeVisible();
  expect((await clipNames(page)).sort()).toEqual(['old-1.webm', 'old-2.webm', 'old-3.webm']);

  await app.button('Stop').click();
  for (let unlocked = 4; unlocked > 0; unlocked--) {
    await expect(app.button(/^Lock /)).toHaveCount(unlocked);
    await app
      .button(/^Lock /)
      .first()
      .click();
  }
  await app.button('Start').click();
  await expect(app.text(/^Recording stopped: locked clips fill/).first()).toBeVisible();
  await expect(app.button('Start')).toBeVisible();
  expect(await clipNames(page)).toHaveLength(4);
});
