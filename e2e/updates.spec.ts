import { readFileSync } from 'node:fs';
import path from 'node:path';
import { measureLine, nearestOnLine, pointAlong } from '@shunlu/engine/geo/line';
import { newRoadsOf } from '@shunlu/engine/graph/newRoads';
import { decodePolyline } from '@shunlu/engine/routing/polyline';
import { buildMaps } from '@shunlu/mapmaker/build/buildMaps';
import { openMaps } from '@shunlu/mapmaker/packages/open';
import { scratchDir } from '../dev/maps/scratch';
import { expect, test } from './support/fixtures';

const SAMPLES = process.env.SHUNLU_SAMPLES;

async function mapOf(date: string, only: string[], previous?: string): Promise<string> {
  const name = `north-roads-${date}.osm.pbf`;
  const sourcesDir = scratchDir({
    [`osm/${name}`]: readFileSync(path.join(SAMPLES, 'two-dates', name)),
  });
  const outDir = scratchDir();
  await buildMaps({ sourcesDir, outDir, only, previous, mapVersion: date });
  return outDir;
}

test.describe('two weeks of real roads', () => {
  test.use({ maps: 'none' });
  test.skip(!SAMPLES, 'SHUNLU_SAMPLES is not set');

  test('an update announces a new road, shows it, and routes over it', async ({
    app,
    page,
    mapServer,
  }) => {
    const earlier = await mapOf('2021-12-03', ['roads', 'hierarchy']);
    const later = await mapOf('2021-12-17', ['roads', 'hierarchy', 'tiles'], earlier);
    const road = newRoadsOf(openMaps(later)[0]).find(({ name }) => name === '仁化路');
    const [line] = road.polylines
      .map((polyline) => measureLine(decodePolyline(polyline)))
      .sort((a, b) => b.lengthM - a.lengthM);
    const [start, middle, end] = [0, 0.5, 1].map((share) => pointAlong(line, share * line.lengthM));

    /** How near the route from one end of the new road to the other comes to its middle. */
    async function metresMissed(): Promise<number> {
      const place = { ...end, id: 'end', name: '另一頭', address: '', category: 'coordinates' };
      await page.evaluate((to) => window.shunluDev.previewRoute(to), place);
      await expect(app.button('Start')).toBeEnabled();
      const polyline = await page.evaluate(
        () => window.shunluDev.store.getState().trip.journey.plan.routes[0].polyline
      );
      await app.button('Back').click();
      return nearestOnLine(measureLine(decodePolyline(polyline)), middle).distanceM;
    }

    await mapServer.publish(earlier);
    await app.open({ position: start, driving: 'parked' });
    expect(await metresMissed()).toBeGreaterThan(30);

    await mapServer.publish(later);
    await app.tab('Settings');
    await app.button(/^Map data.*2021-12-03/).click();
    await app.button('Check for update').click();
    await expect(app.text(/newly opened roads? (is|are) now on your map/)).toBeVisible();
    await app.button('See new roads').click();
    await expect(app.text(/^Version 2021-12-17/)).toBeVisible();

    await app
      .button(new RegExp(`^${road.name}`))
      .first()
      .click();
    await expect(app.text('On the map since 2021.12.17')).toBeVisible();
    await expect(page.locator('[data-map=idle]').filter({ visible: true })).toHaveCount(1, {
      timeout: 60_000,
    });
    await app.button('Navigate').click();
    await expect(app.button('Start')).toBeEnabled();
    expect(await metresMissed()).toBeLessThan(2);
  });
});

test('a first download outlives a login page and a reload, and then needs no server', async ({
  app,
  page,
  mapServer,
}) => {
  const ranges: string[] = [];
  let loggedIn = false;
  await page.route('**/packages/*.shunlu', (route) => {
    const { range } = route.request().headers();
    if (range.startsWith('bytes=0-')) return route.continue();
    if (!loggedIn && ranges.length >= 3) {
      return route.fulfill({ contentType: 'text/html', body: '<h1>Sign in</h1>' });
    }
    ranges.push(range);
    return route.continue();
  });
  await app.launch();
  for (const name of ['Get started', 'Continue', 'Download map']) await app.button(name).click();
  await expect(app.text(/Sign in to the Wi-Fi/)).toBeVisible();

  loggedIn = true;
  await page.reload();
  await app.button('Open the map').click();
  expect(new Set(ranges).size).toBe(ranges.length);

  await expect(page.getByRole('tablist')).toBeVisible();
  await mapServer.stop();
  await page.reload();
  await app.openPlace('湯泉溫泉公園');
  await expect(app.button('Navigate')).toBeVisible();
});

test('a damaged map offers a new download, and saved places stay', async ({ app, page }) => {
  await app.open();
  await app.openPlace('湯泉溫泉公園');
  for (const name of ['Save to list', 'Save']) await app.button(name).click();
  await page.evaluate(async () => {
    const maps = await (await navigator.storage.getDirectory()).getDirectoryHandle('maps');
    const section = (await Array.fromAsync(maps.keys())).find((name) => name.endsWith('.section'));
    await maps.removeEntry(section, { recursive: true });
  });
  await page.reload();

  await expect(app.text('The Taiwan map is damaged')).toBeVisible();
  await app.button('Download again').click();
  await expect(app.text(/^Installed/)).toBeVisible();
  await app.button('Back').click();
  await app.tab('My List');
  await expect(app.text('湯泉溫泉公園')).toBeVisible();
});
