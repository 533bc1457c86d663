import { test as base, expect } from '@playwright/test';
import { distanceM, movedBy } from '@shunlu/engine/geo/point';
import { encodePolyline } from '@shunlu/engine/routing/polyline';
import { bundleForNode } from '@shunlu/mapmaker/bundle';
import { openMaps } from '@shunlu/mapmaker/packages/open';
import sharp from 'sharp';
import { DEMO_START } from '../dev/demo/start';

// Playwright takes the app's files for CommonJS and can't import them, so they are bundled first.
await bundleForNode('e2e/map.support.ts', '.cache/map-support');
const { atlasScene, inkAt, openExportedMap } = await import('../.cache/map-support/map.support.js');

// The map as a phone runs it: the Android export's page, from a file, across a text-only bridge.

const EXPORT_DIR = process.env.SHUNLU_EXPORT;
const START = { lat: DEMO_START.lat, lon: DEMO_START.lon };
const PARKED = { ...DEMO_START, speedMs: 0 };

/** The view is 250 points wide, so behind a slow car a point is a metre. */
const VIEW = { width: 250, height: 400 };
const CAR = { x: 125, y: 320 };
const at = (east: number, north: number) => movedBy(movedBy(START, 0, north), 90, east);
const onScreen = (east: number, north: number) => ({ x: CAR.x + east, y: CAR.y - north });

const route = (id: string, east: number, congestion = []) => ({
  id,
  polyline: encodePolyline([at(east, -100), at(east, 200), at(east + 100, 200)]),
  distanceM: 400,
  congestion,
  stepsAtM: [0, 300, 400],
});

const test = base.extend({
  map: async ({ page }, use) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on('console', (line) => line.type() === 'error' && faults.push(line.text()));
    page.on('request', (request) => request.url().startsWith('http') && faults.push(request.url()));
    const atlas = openMaps(process.env.SHUNLU_DEMO_MAPS);
    const map = await openExportedMap(page, EXPORT_DIR, atlas, { pin: at(60, 0) });
    map.link.moveCar(PARKED);
    await map.idle();

    const input = await page.context().newCDPSession(page);
    const touch = (type, touchPoints = []) =>
      input.send('Input.dispatchTouchEvent', { type, touchPoints });
    await use({
      ...map,
      atlas,
      touch,
      /** Each finger is its start and how far it moves: x, y, right, down. */
      async drag(...fingers: number[][]) {
        const after = (step: number) =>
          fingers.map(([x, y, dx, dy], id) => ({
            id,
            x: x + (dx * step) / 6,
            y: y + (dy * step) / 6,
          }));
        // Sent together, since a pause on a busy machine would make this a long press.
        await Promise.all([touch('touchStart', after(0)), touch('touchMove', after(2))]);
        for (const step of [3, 4, 5, 6]) await touch('touchMove', after(step));
        await touch('touchEnd');
        await map.idle();
      },
      async coloursAt(...points) {
        await map.idle();
        const pixels = await sharp(await page.screenshot())
          .removeAlpha()
          .raw()
          .toBuffer();
        return points
          .map(({ x, y }) => (y * VIEW.width + x) * 3)
          .map((start) => `#${pixels.toString('hex', start, start + 3).toUpperCase()}`);
      },
      /** How far right of the car the pin stands, in points. */
      async pinOffset() {
        await map.idle();
        const { x, width } = await page.getByLabel('Chosen place').boundingBox();
        return Math.round(x + width / 2 - CAR.x);
      },
    });
    expect(faults).toEqual([]);
  },
});

test.skip(!EXPORT_DIR, 'SHUNLU_EXPORT is not set');
test.use({ viewport: VIEW, hasTouch: true });

const STREET = onScreen(0, -48);

test('the map draws the installed package, turns to night in place, and takes a new map', async ({
  map,
  page,
}) => {
  await expect(page.getByText('© OpenStreetMap contributors')).toBeInViewport();
  expect(await map.coloursAt(STREET)).toEqual([inkAt('street', false)]);

  // A bookmark is white in its middle only if the icon font has loaded.
  map.show({ saved: [{ ...at(-60, 60), name: '家', category: 'other' }] });
  expect(await map.coloursAt(onScreen(-60, 61), onScreen(-69, 60))).toEqual(['#FFFFFF', '#852C3A']);

  const { reads } = map.traffic;
  map.show({ night: true });
  expect(await map.coloursAt(STREET)).toEqual([inkAt('street', true)]);
  expect(map.traffic.reads).toBe(reads);

  map.show(atlasScene([]));
  expect(await map.coloursAt(STREET)).toEqual([inkAt('water', true)]);
  map.show(atlasScene(map.atlas));
  expect(await map.coloursAt(STREET)).toEqual([inkAt('street', true)]);
});

test('in 3D the ground turns to night too', async ({ map }) => {
  await map.skipDrawing();
  map.show({ threeD: true });
  await map.idle();
  await map.skipDrawing(false);
  map.show({ night: true });
  expect(await map.coloursAt(STREET)).toEqual([inkAt('street', true)]);
});

test('a route fades behind the car, shows its jam and its turn, and another can be tapped', async ({
  map,
  page,
}) => {
  const jam = { level: 'jam', fromM: 360, toM: 400 };
  map.show({
    routes: [route('chosen', 16, [jam]), route('other', -110)],
    selectedRouteId: 'chosen',
  });
  map.link.moveCar({ ...PARKED, travelledM: 50, stepIndex: 1 });
  const [ahead, passed] = [inkAt('route', false), inkAt('passed', false)];
  expect(await map.coloursAt(onScreen(16, -60), onScreen(16, -40))).toEqual([passed, ahead]);

  map.link.moveCar({ ...PARKED, travelledM: 100, stepIndex: 1 });
  const points = [onScreen(16, -40), onScreen(16, 40), onScreen(16, 190), onScreen(100, 200)];
  expect(await map.coloursAt(...points)).toEqual([passed, ahead, '#FFFFFF', inkAt('jam', false)]);

  await page.touchscreen.tap(28, 250);
  await expect.poll(() => map.heard.routeId).toBe('other');
});

test('the view widens with speed, and the compass turns it north up', async ({ map, page }) => {
  await map.skipDrawing();
  expect(await map.pinOffset()).toBe(60);
  map.link.moveCar({ ...PARKED, speedMs: 50 / 3.6 });
  expect(await map.pinOffset()).toBe((60 * 250) / 600);

  map.link.moveCar({ ...PARKED, headingDeg: 180, speedMs: 1 });
  expect(await map.pinOffset()).toBe(-60);
  await page.getByRole('button', { name: /Compass/ }).tap();
  expect(await map.pinOffset()).toBe(60);
});

test('fingers press, pan, pinch, turn and tilt the map, and it then recentres', async ({ map }) => {
  await map.skipDrawing();
  await map.touch('touchStart', [onScreen(-50, 100)]);
  await expect.poll(() => map.heard.pressed).toBeDefined();
  await map.touch('touchEnd');
  expect(distanceM(map.heard.pressed, at(-50, 100))).toBeLessThan(2);
  expect(map.scene().aim.mode).toBe('follow');

  map.link.moveCar({ ...PARKED, speedMs: 5 });
  await map.drag([60, 150, 80, 0]);
  await expect.poll(() => map.heard.left?.lon).toBeLessThan(at(-50, 0).lon);
  expect(map.scene().aim.mode).toBe('free');
  const { zoom } = map.heard.left;

  await map.drag([100, 200, -40, 0], [150, 200, 40, 0]);
  await expect.poll(() => map.heard.left.zoom).toBeGreaterThan(zoom + 0.5);
  await map.drag([60, 200, 30, -60], [190, 200, -30, 60]);
  await expect.poll(() => Math.abs(map.heard.left.bearing)).toBeGreaterThan(20);
  await map.drag([80, 300, 0, -80], [170, 300, 0, -80]);
  await expect.poll(() => map.heard.left.pitch).toBeGreaterThan(20);

  map.show({ aim: { mode: 'follow' } });
  await expect.poll(() => map.pinOffset()).toBe(60);
});

test('the map draws nothing while still or hidden, and at most 30 frames a second, or 10 when hot', async ({
  map,
  page,
}) => {
  await map.skipDrawing();
  let north = 0;
  async function frameRate(speedMs: number) {
    const startMs = performance.now();
    const before = await map.frames();
    for (let fix = 0; fix < 4; fix++) {
      map.link.moveCar({ ...PARKED, ...at(0, (north += speedMs / 4)), speedMs });
      await page.waitForTimeout(250);
    }
    const gaps = Math.max((await map.frames()) - before - 1, 0);
    return (gaps * 1000) / (performance.now() - startMs);
  }

  expect(await frameRate(0)).toBe(0);
  const following = await frameRate(6);
  expect(following).toBeGreaterThan(0);
  expect(following).toBeLessThanOrEqual(30);
  map.show({ hot: true });
  expect(await frameRate(6)).toBeLessThanOrEqual(10);
  map.show({ visible: false, night: true });
  expect(await frameRate(6)).toBe(0);
});

test('the map comes back as it was after a reload, and after losing its graphics context', async ({
  map,
  page,
}) => {
  map.show({ night: true });
  await map.drag([100, 150, -20, 0]);
  await expect.poll(() => map.heard.left).toBeDefined();
  const offset = await map.pinOffset();
  const street = { ...STREET, x: STREET.x + offset - 60 };

  await page.reload();
  expect(await map.pinOffset()).toBe(offset);
  expect(await map.coloursAt(street)).toEqual([inkAt('street', true)]);

  const canvas = await page.locator('canvas').elementHandle();
  await canvas.evaluate((element) => {
    const context = element.getContext('webgl2').getExtension('WEBGL_lose_context');
    element.addEventListener('webglcontextlost', () => setTimeout(() => context.restoreContext()), {
      once: true,
    });
    context.loseContext();
  });
  map.show({ night: false });
  await canvas.waitForElementState('hidden');
  expect(await map.pinOffset()).toBe(offset);
  expect(await map.coloursAt(street)).toEqual([inkAt('street', false)]);
});
