import { expect, test } from './support/fixtures';
import { driverOf } from './trip.support';

test.use({ locale: 'zh-TW' });

/** Installs the map, stops the server, and is guided to a place, taking one wrong turn on the way. */
async function driveOffline({ page, app, mapServer }, { query, tunnel }) {
  const driver = driverOf(page, app);
  const banner = page.getByTestId('next-turn');
  await app.open({ timeScale: 0 });
  await mapServer.stop();
  await driver.run(2);

  await driver.previewRouteTo(query);
  await expect(page.getByRole('radio', { name: /^推薦路線/ })).toContainText(
    /公里 · 12:\d\d 抵達 · 收費 \d+ 處/
  );
  await driver.start();
  await expect(banner).toContainText((await driver.route()).steps[1].roadName);

  await driver.run(15);
  await driver.leaveRoute();
  await page.evaluate(() => {
    const { runUntil, store } = window.shunluDev;
    return runUntil(() => store.getState().toast.text, 600);
  });
  await expect(app.text('已偏離路線，重新規劃中…')).toBeVisible();
  const route = await driver.route();

  await driver.driveUntil(
    ({ progress }) => progress.junction?.kind === 'ramp' && progress.junction.stepIndex
  );
  await expect(page.getByRole('img', { name: /實景圖/ })).toBeVisible();

  const inside = await driver.driveUntil(tunnel.entered);
  await expect(app.text('隧道中・模擬行駛')).toBeVisible();
  const outside = await driver.driveUntil(({ state }) => state === 'guiding');
  expect(outside.progress.travelledM - inside.progress.travelledM).toBeGreaterThan(tunnel.lengthM);
  await expect(banner).toContainText(route.steps[outside.progress.stepIndex].roadName);

  await driver.driveUntil(({ state }) => state === 'arrived');
  await expect(app.text('已抵達目的地')).toBeVisible();
  expect((await driver.route()).id).toBe(route.id);

  const spoken = await driver.spoken();
  expect(spoken.filter((text) => text.includes('重新規劃'))).toHaveLength(1);
  for (const { spokenRoad } of route.steps.slice(1, -1))
    expect(spoken.join()).toContain(spokenRoad?.zh ?? '');
  await app.button('完成').click();
  await expect(page.getByRole('tablist')).toBeVisible();
  return spoken.join();
}

test('a trip across the demo town, with the server stopped', async ({ page, app, mapServer }) => {
  const tunnel = { entered: ({ car }) => car.simulated, lengthM: 1000 };
  expect(await driveOffline({ page, app, mapServer }, { query: '湯泉溫泉公園', tunnel })).toContain(
    '順路大道'
  );
});

test.describe('on real data', () => {
  test.use({ maps: 'real' });

  test('Taipei Main Station to 礁溪 through 雪山隧道, with the server stopped', async ({
    page,
    app,
    mapServer,
  }) => {
    // The tunnel that starts south of 坪林 and is over 12 km long can be no other.
    const tunnel = { entered: ({ car }) => car.simulated && car.lat < 24.94, lengthM: 12_000 };
    expect(await driveOffline({ page, app, mapServer }, { query: '礁溪', tunnel })).toContain(
      '國道五號'
    );
  });
});

test('on the desk, the car follows the route by itself and obeys the panel', async ({
  page,
  app,
}) => {
  await app.open();
  await page.setViewportSize({ width: 1280, height: 720 });
  await page.goto(process.env.SHUNLU_APP_URL);
  const driver = driverOf(page, app);
  const panel = page.getByRole('complementary', { name: 'Drive simulator' });
  await expect(page.locator('body')).toHaveCSS('width', '390px');

  await panel.getByRole('textbox').fill('湯泉大飯店');
  await app.button('Move').click();
  await driver.previewRouteTo('湯泉溫泉公園');
  await driver.start();
  await expect(panel).toContainText('出發');
  await app.button('30×').click();
  await expect(app.text('已抵達目的地')).toBeVisible();
});
