import { test } from '../support/gallery';

const REAL = !!process.env.SHUNLU_SOURCES;
const QUERIES = REAL
  ? {
      initials: 'ㄊㄅㄔㄓ',
      part: '台北市信義區松仁路',
      missing: '台北市信義區松仁路999號',
      sight: '龍山寺',
    }
  : { initials: 'ㄏㄨ', part: '民生路', missing: '三民路999號', sight: '海灣天后宮' };

const SAVED = [
  ['家', 'home', '臺北市大安區和平東路二段96巷8號', '', 25.0247, 121.5418],
  ['公司', 'work', '臺北市內湖區瑞光路358號', '地下二樓停車', 25.0777, 121.573],
  ['寧夏夜市', 'food', '臺北市大同區寧夏路', '', 25.0558, 121.5153],
  ['礁溪溫泉公園', 'scenic', '宜蘭縣礁溪鄉公園路16號', '', 24.8314, 121.7757],
].map(([name, category, address, note, lat, lon]) => {
  const time = '2027-01-07T04:00:00.000Z';
  return { id: name, name, category, address, note, lat, lon, createdAt: time, updatedAt: time };
});

test.beforeEach(({ app }) => app.open());

test('search', async ({ app, page, say, shoot }) => {
  await app.search('');
  await shoot('search-start');
  for (const [state, query] of Object.entries({
    results: QUERIES.initials,
    address: QUERIES.part,
    none: '鱻鱻鱻',
    outside: '35.68, 139.76',
  })) {
    await app.search(query);
    await shoot(`search-${state}`);
  }

  await app.search('');
  await app.button(say('Freeway traffic', '國道路況')).click();
  await shoot('freeway-status');
  await app.button(say('Back', '返回')).click();

  await page.evaluate((places) => {
    window.shunluDev.set({ online: false });
    for (const place of places)
      window.shunluDev.store.dispatch({
        type: 'recents/destinationChosen',
        payload: { ...place, category: 'address' },
      });
  }, SAVED);
  await shoot('search-recent-offline');
  await app.button(say('Attractions guide', '景點指南')).click();
  await shoot('attractions');
});

test('place detail', async ({ app, page, say, shoot }) => {
  await app.openPlace(QUERIES.missing, `.*${say('Nearest number', '鄰近門牌')}`);
  await shoot('place-approximate');
  await app.button(say('Back', '返回')).click();

  await app.openPlace(QUERIES.sight, `.+${say('(Temple|Heritage)', '(廟宇|古蹟)')}`);
  await shoot('place-attraction');
  await app.button(say('Call', '撥號')).click();
  await shoot('place-call');
  await app.button(say('Cancel', '取消')).click();

  await app.button(say('Save to list', '儲存')).click();
  await shoot('place-save');
  await page.getByRole('textbox').first().fill('');
  await app.button(say('Back', '返回')).click();
  await shoot('place-discard');
});

test('my list', async ({ app, page, say, shoot }) => {
  async function importBackup(formatVersion) {
    const chooser = page.waitForEvent('filechooser');
    await app.button(say('Import backup', '匯入備份')).click();
    const buffer = Buffer.from(JSON.stringify({ formatVersion, places: SAVED }));
    await (await chooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  }

  await app.tab(say('My List', '我的清單'));
  await shoot('list-empty');
  await app.button(say('Backup', '備份')).click();
  await shoot('list-backup');
  await importBackup(9);
  await shoot('list-import-refused');
  await app.button(say('OK', '好')).click();
  await app.button(say('Backup', '備份')).click();
  await importBackup(1);
  await shoot('list-import-confirm');
  await app.button(say('Replace', '取代')).click();
  await shoot('list');
});

test('settings', async ({ app, page, say, shoot }) => {
  await app.tab(say('Settings', '設定'));
  await shoot('settings');
  await app.button(say(/^About/, /^關於/)).click();
  await shoot('about');
  await page
    .getByRole('heading')
    .last()
    .evaluate((heading) => heading.scrollIntoView());
  await shoot('about-credits');
});
