import { drawMap } from '../../dev/maps/drawMap';
import { test } from '../support/gallery';

const dispatch = (page, action: string, payload?: unknown) =>
  page.evaluate((it) => window.shunluDev.store.dispatch(it), {
    type: `packages/${action}`,
    payload,
  });

/** Leaves every request for a section unanswered, so that a download stands still. */
const holdDownloads = (page) =>
  page.route('**/packages/*.shunlu', (route) => {
    if (route.request().headers().range.startsWith('bytes=0-')) void route.continue();
  });

async function showProgress(page) {
  await page.waitForFunction(
    () => window.shunluDev.store.getState().packages.tasks.taiwan?.progress
  );
  await dispatch(page, 'downloadAdvanced', {
    region: 'taiwan',
    progress: { doneBytes: 96e6, totalBytes: 155e6 },
  });
}

test('first run', async ({ app, page, say, shoot }) => {
  await app.launch({ access: 'denied', online: false });
  await app.button(say('Get started', '開始使用')).waitFor();
  await shoot('welcome');
  await app.button(say('Get started', '開始使用')).click();
  await shoot('welcome-location');
  await app.button(say('Continue', '繼續')).click();
  await shoot('welcome-location-refused');
  await app.button(say('Continue without location', '先不使用位置')).click();
  await shoot('welcome-offline');
  await page.evaluate(() => window.shunluDev.set({ online: true }));
  await app.button(say('Download map', '下載地圖')).waitFor();
  await shoot('welcome-offer');

  await holdDownloads(page);
  await app.button(say('Download map', '下載地圖')).click();
  await showProgress(page);
  await shoot('welcome-downloading');
  await app.button(say('Pause', '暫停')).click();
  await page.unrouteAll();
  await app.button(say('Resume', '繼續下載')).click();
  await app.button(say('Open the map', '開啟地圖')).waitFor({ timeout: 90_000 });
  await shoot('welcome-ready');
});

test.describe('map data', () => {
  test.use({ maps: 'none' });

  const TOWN = `
      E---F
     /     \\
    A---B---C---D
        |       |
        G-------H`;
  const street = (name: string, tags = {}) => ({ highway: 'primary', name, ...tags });
  const OLD = { ABCD: street('中山路'), BG: street('民生路'), DH: street('民權路') };
  const NEW = { AEFC: street('海灣外環道'), GH: street('海灣大橋', { bridge: 'yes' }) };
  const drawing = { gridM: 150, parts: ['roads', 'tiles'] };

  test('updates', async ({ app, page, mapServer, say, shoot }) => {
    const before = await drawMap(TOWN, { ...drawing, ways: OLD, date: '2026-12-21' });
    const after = await drawMap(TOWN, {
      ...drawing,
      ways: { ...OLD, ...NEW },
      date: '2027-01-04',
      previous: before.dir,
    });
    const check = () => app.button(say('Check for update', '檢查更新（免費）')).click();

    await app.launch();
    for (const name of say(
      ['Get started', 'Continue', 'Continue without a map'],
      ['開始使用', '繼續', '稍後再下載']
    )) {
      await app.button(name).click();
    }
    await app.tab(say('Settings', '設定'));
    await app.button(say(/^Map data/, /^地圖資料/)).click();
    await shoot('map-data-empty');

    await mapServer.publish(before.dir);
    await app.button(say('Try again', '再試一次')).click();
    await app.button(say('Download Taiwan', '下載臺灣本島')).click();
    await app.button(say('Remove Taiwan', '移除臺灣本島')).click();
    await shoot('map-data-remove');
    await app.button(say('Cancel', '取消')).click();

    await mapServer.publish(after.dir);
    await check();
    await app.button(say('See new roads', '查看新道路')).waitFor();
    await shoot('map-data-announcement');
    await app.button(say('See new roads', '查看新道路')).click();
    await shoot('map-data');
    await app.button(/^海灣外環道/).click();
    await shoot('new-road');
    await app.button(say('Back', '返回')).click();

    await mapServer.publish(before.dir);
    await holdDownloads(page);
    await check();
    await showProgress(page);
    const offer = {
      editionId: '',
      version: '2027-01-04-5d20c1',
      dataDate: '2027-01-04',
      sizeBytes: 2.4e6,
    };
    for (const region of ['penghu', 'kinmen', 'matsu'])
      await dispatch(page, 'downloadFinished', { region, offer });
    const failure = { reason: 'no-space', neededBytes: 23e6, freeBytes: 4e6 };
    await dispatch(page, 'downloadFailed', { region: 'penghu', failure });
    await shoot('map-data-updating');

    await dispatch(page, 'downloadHeld', { region: 'taiwan', state: 'asking' });
    await shoot('map-data-mobile-data');
    await dispatch(page, 'damageFound', 'kinmen');
    await shoot('map-data-damaged');
  });
});
