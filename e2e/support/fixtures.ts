import { test as base, expect } from '@playwright/test';
import { publishMaps } from '@shunlu/mapmaker/publish/publishMaps';
import { startServer } from '@shunlu/server/server';
import { replayFeed } from '../../dev/host/feedReplay';
import { DEV_OPERATOR_TOKEN } from '../../dev/host/operatorToken';
import { scratchDir } from '../../dev/maps/scratch';

export { expect };

export const NOON = '2027-01-07T12:00:00+08:00';

const FIRST_RUN = [
  /^(Get started|開始使用)$/,
  /^(Continue|繼續)$/,
  /^(Download map|下載地圖)/,
  /^(Open the map|開啟地圖)$/,
];

const { env } = process;
const MAP_SETS = {
  demo: () => ({ mapsDir: env.SHUNLU_DEMO_MAPS, sourcesDir: env.SHUNLU_DEMO_SOURCES }),
  real: () => ({ mapsDir: env.SHUNLU_MAPS, sourcesDir: env.SHUNLU_SOURCES }),
  none: () => ({}),
};

export const test = base.extend({
  /** What the server holds at first: `test.use({ maps: 'real' })`, or 'none'. */
  maps: ['demo', { option: true }],

  /** The real server, with the maps published and their freeway feed replayed. */
  mapServer: async ({ maps }, use) => {
    test.skip(maps === 'real' && !env.SHUNLU_SOURCES, 'SHUNLU_SOURCES is not set');
    const { mapsDir, sourcesDir } = MAP_SETS[maps]();
    const server = await startServer({ dir: scratchDir({}), token: DEV_OPERATOR_TOKEN });
    const operator = { serverUrl: server.url, token: DEV_OPERATOR_TOKEN };
    const publish = (dir) => publishMaps({ mapsDir: dir, ...operator });
    if (mapsDir) await publish(mapsDir);
    const stopFeed = sourcesDir && (await replayFeed({ sourcesDir, ...operator }));
    const stop = async () => {
      stopFeed?.();
      await server.close();
    };
    await use({ url: server.url, publish, stop });
    await stop();
  },

  /** The app in a phone-sized page. A test fails if it throws, or calls any host but its own two. */
  app: async ({ page, mapServer }, use) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on('request', (request) => {
      const url = request.url();
      if (
        url.startsWith('http') &&
        ![env.SHUNLU_APP_URL, mapServer.url].includes(new URL(url).origin)
      )
        faults.push(url);
    });

    const button = (name) => page.getByRole('button', { name, exact: true });
    const app = {
      button,
      tab: (name) => page.getByRole('tab', { name, exact: true }).click(),
      text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),

      /** Loads the app at its welcome. `setup` is the simulator's. */
      async launch(setup = {}) {
        await page.addInitScript((settings) => Object.assign(window, settings), {
          shunluServerUrl: mapServer.url,
          shunluDevSetup: { clock: NOON, ...setup },
        });
        await page.goto(`${env.SHUNLU_APP_URL}/?bare`);
      },

      async finishFirstRun() {
        for (const name of FIRST_RUN) await button(name).click({ timeout: 60_000 });
        await expect(page.getByRole('tablist')).toBeVisible();
      },

      /** Loads the app and goes through the first run to the Map tab. */
      async open(setup) {
        await app.launch(setup);
        await app.finishFirstRun();
      },

      async search(query) {
        await app.tab(/^(Search|搜尋)$/);
        await page.getByRole('searchbox').fill(query);
      },

      /** Searches, and opens the first result whose name starts with `name`. */
      async openPlace(query, name = query) {
        await app.search(query);
        await button(new RegExp(`^${name}`))
          .first()
          .click();
      },
    };
    await use(app);
    expect(faults).toEqual([]);
  },
});
