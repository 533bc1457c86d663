import { test } from '../support/gallery';
import { driverOf } from '../trip.support';

const DESTINATION = process.env.SHUNLU_SOURCES ? '礁溪溫泉公園' : '湯泉溫泉公園';

test('map tab', async ({ app, page, say, shoot }) => {
  const driver = driverOf(page, app);
  await app.open({ timeScale: 0, driving: 'roam' });
  await driver.run(20);
  await shoot('map');

  await page.mouse.move(120, 330);
  await page.mouse.down();
  await app.button(say('Close', '關閉')).waitFor();
  await page.mouse.up();
  await shoot('map-long-press');
  await app.button(say('Close', '關閉')).click();
  await app.button(say('Recentre', '回到目前位置')).click();

  await driver.set({ access: 'denied' });
  await shoot('map-no-permission');
  await driver.set({ access: 'always' });
  await page.getByRole('radio', { name: say('Split', '分割') }).click();
  await shoot('map-split');
});

test('route preview', async ({ app, page, say, shoot }) => {
  const driver = driverOf(page, app);
  await app.open({ timeScale: 0 });
  await driver.run(2);
  await driver.previewPoint({ lat: 35.68, lon: 139.76 });
  await shoot('preview-outside');
  await app.button(say('Back', '返回')).click();

  await driver.previewRouteTo(DESTINATION);
  await app.text(say('With live traffic', '已納入即時路況')).waitFor();
  await shoot('preview');
  await app.button(say('Back', '返回')).click();

  await driver.set({ online: false, voiceInstalled: false });
  await driver.previewRouteTo(DESTINATION);
  await shoot('preview-offline-no-voice');
  await app.button(say('Start', '開始導航')).click();
  await shoot('preview-background-offer');
});

test('guidance', async ({ app, page, say, shoot }) => {
  const driver = driverOf(page, app);
  await app.open({ timeScale: 0 });
  await driver.run(2);
  await driver.previewRouteTo(DESTINATION);
  await driver.start();
  await driver.driveUntil(({ progress }) => progress.travelledM > 50 && !progress.junction);
  await shoot('guidance');

  await driver.driveUntil(
    ({ progress }) => progress.junction?.kind === 'ramp' && progress.toStepM < 200
  );
  await shoot('guidance-junction');
  await driver.driveUntil(({ progress }) => progress.junction?.kind === 'toll');
  await shoot('guidance-gantry');
  await driver.driveUntil(({ car, progress }) => car.simulated && !progress.junction);
  await shoot('guidance-tunnel');
  await driver.set({ speedKmh: 105, signal: 'on' });
  await driver.driveUntil(({ camera, car }) => camera && car.overLimit);
  await shoot('guidance-camera');

  await page.reload();
  await app.button(say('Resume', '繼續')).waitFor();
  await driver.run(2);
  await shoot('map-resume');
  await app.button(say('Resume', '繼續')).click();
  await driver.driveUntil(
    ({ progress, camera }) => progress?.travelledM > 3000 && !progress.junction && !camera
  );
  const nextView = () => app.button(say(/^Map view/, /^地圖模式/)).click();
  await nextView();
  await nextView();
  await shoot('guidance-split');
  await nextView();

  await driver.driveUntil(({ state }) => state === 'arrived');
  await shoot('arrival');
});

test('average-speed zone', async ({ app, page, say, shoot }) => {
  test.skip(!process.env.SHUNLU_SOURCES, 'the demo map has none');
  const driver = driverOf(page, app);
  await app.open({ timeScale: 0, position: { lat: 24.96, lon: 121.54 } });
  await driver.run(2);
  await driver.previewRouteTo(DESTINATION);
  await page.getByRole('radio', { name: say(/^Avoid tolls/, /^避開收費/) }).click();
  await driver.start();
  await driver.driveUntil(({ averageZone, camera }) => averageZone && !camera);
  await shoot('guidance-average-zone');
});
