import { seedClips } from '../dashcam.support';
import { test } from '../support/gallery';

test('dashcam', async ({ app, page, say, shoot }) => {
  const pretend = (payload) =>
    page.evaluate((action) => window.shunluDev.store.dispatch(action), {
      type: 'dashcam/statusChanged',
      payload,
    });

  await app.open();
  await app.tab(say('Dashcam', '行車記錄'));
  await pretend({ capable: false });
  await shoot('dashcam-unavailable');
  await pretend({ capable: true, access: 'denied' });
  await shoot('dashcam-denied');
  await pretend({ access: 'undetermined' });
  await shoot('dashcam-empty');

  await app.button(say('Start', '開始錄影')).click();
  await shoot('dashcam-heat-warning');
  await seedClips(page, { locks: [false, true, false], sizeBytes: 112e6 });
  await app.button(say('I understand', '我知道了')).click();
  await app.text(/^0:\d\d$/).waitFor();
  await shoot('dashcam-recording');

  await page.evaluate(() => window.shunluDev.set({ hot: true }));
  await pretend({ lowPower: true });
  await shoot('dashcam-hot');
  await app
    .button(say(/^Today 12/, /^今天 12/))
    .first()
    .click();
  await shoot('dashcam-clip');
  await app.button(say(/^Delete/, /^刪除/)).click();
  await shoot('dashcam-delete');
});
