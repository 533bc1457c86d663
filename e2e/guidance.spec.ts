import { carriageway } from '../dev/demo/freeway';
import { toLatLon } from '../dev/demo/plane';
import { expect, test } from './support/fixtures';
import { driverOf } from './trip.support';

const DESTINATION = { name: '湯泉溫泉公園', ...toLatLon([3450, -240]) };
const RED = 'rgb(217, 45, 32)';

/** Starts a trip on the demo's viaduct or freeway, heading east from `x`. */
async function setOff(page, app, x, speedKmh) {
  const driver = driverOf(page, app);
  const position = { ...toLatLon(carriageway(1, x)), headingDeg: 90 };
  await app.open({ timeScale: 0, position, speedKmh, driving: 'roam' });
  await driver.run(5);
  await driver.previewPoint(DESTINATION);
  await driver.start();
  return driver;
}

test('acceptance check 6: 90 km/h toward a 70 camera gives the icon and tone at about 375 m, a red speed and a second tone', async ({
  page,
  app,
}) => {
  const driver = await setOff(page, app, -3000, 90);
  const icon = page.getByRole('img', { name: /^Speed camera 70/ });
  await expect(icon).toBeHidden();
  expect(await driver.tones()).toEqual([]);

  const { camera } = await driver.driveUntil((view) => view.camera);
  // Fixes come 25 m apart.
  expect(camera.distanceM).toBeGreaterThanOrEqual(350);
  expect(camera.distanceM).toBeLessThanOrEqual(375);
  await expect(icon).toContainText(/3[5-8]0 m/);
  await expect(page.getByTestId('speed-gauge')).toHaveCSS('background-color', RED);
  await expect(page.getByRole('img', { name: 'Speed 90 km/h, over the limit' })).toBeVisible();

  await driver.run(8);
  await expect(icon).toContainText(/1[5-8]0 m/);
  await driver.run(10);
  await expect(icon).toBeHidden();
  expect(await driver.tones()).toEqual(['camera', 'overLimit']);
});

test('acceptance check 7: with no fix in a tunnel the indicator shows and the position advances, until the exit fix', async ({
  page,
  app,
}) => {
  const driver = await setOff(page, app, -400, 80);
  const indicator = app.text('Tunnel · estimated');
  const portal = await driver.driveUntil(({ state }) => state === 'simulatingTunnel');
  await driver.set({ signal: 'off' });
  const deep = await driver.run(18);
  await expect(indicator).toBeVisible();
  expect(deep.progress.travelledM - portal.progress.travelledM).toBeCloseTo(400, -2);

  await driver.set({ signal: 'auto' });
  const { car } = await driver.driveUntil(({ state }) => state === 'guiding');
  expect(car.lon).toBeCloseTo(await page.evaluate(() => window.shunluDev.car().lon), 3);
  await expect(indicator).toBeHidden();
});

test('acceptance check 8: 60 m off the route for 6 s gives the reroute toast and a new route', async ({
  page,
  app,
}) => {
  const driver = driverOf(page, app);
  await app.open({ timeScale: 0, speedKmh: 30 });
  await driver.run(2);
  await driver.previewPoint(DESTINATION);
  await driver.start();
  const before = await driver.route();
  await driver.run(10);

  await driver.set({ sideOffsetM: 60 });
  await driver.run(4);
  expect((await driver.route()).id).toBe(before.id);
  await driver.run(2);
  await expect(app.text('Off route. Rerouting…')).toBeVisible();
  const after = await driver.route();
  expect(after.polyline).not.toBe(before.polyline);
  await expect(page.getByTestId('next-turn')).toContainText(after.steps[1].roadName);
});

test('acceptance check 9: with the live feed unreachable, the preview loads with its note', async ({
  page,
  app,
}) => {
  const driver = driverOf(page, app);
  await app.open();
  await driver.previewPoint(DESTINATION);
  await expect(app.text('With live traffic')).toBeVisible();
  await app.button('Back').click();

  await page.route('**/cameras/status', (route) => route.abort());
  await driver.previewPoint(DESTINATION);
  await expect(app.text('Live traffic unavailable')).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Recommended/ })).toHaveText(
    /km · ETA 12:\d\d · 1 toll$/
  );
  await expect(app.button('Start')).toBeEnabled();
});
