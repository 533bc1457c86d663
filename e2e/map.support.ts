import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Page } from '@playwright/test';
import type { Atlas } from '@shunlu/engine/format/regionMap';
import type { LatLon } from '@shunlu/engine/geo/point';
import type { Pose, Scene, ViewCommands, ViewRequests } from '../client/modules/map/bridge';
import { atlasScene, readArchive } from '../client/modules/map/scene';
import { ViewLink } from '../client/modules/map/viewLink';
import { en } from '../client/locales/map';
import { scratchDir } from '../dev/maps/scratch';

export { inkAt } from '../client/modules/map/style/inks';
export { atlasScene };

/** What a phone's web view gives its page, and a count of the frames in which WebGL drew. */
const webViewScript = (names: string[]) => `
  window.ReactNativeWebView = {
    postMessage: (text) => void window.postToApp(text),
    injectedObjectJson: () => JSON.stringify({
      EXPO_DOM_HOST_OS: 'android',
      initialProps: { names: ${JSON.stringify(names)}, props: {} },
    }),
  };
  window.drawnFrames = new Set();
  const { drawElements } = WebGL2RenderingContext.prototype;
  WebGL2RenderingContext.prototype.drawElements = function (...values) {
    window.drawnFrames.add(document.timeline.currentTime);
    if (!window.skipDrawing) drawElements.apply(this, values);
  };`;

/** Puts an export's files into one folder, which is how its page expects them, and gives the page. */
function installExport(exportDir: string): string {
  const read = (file: string) => readFileSync(path.join(exportDir, file));
  const assets: { path: string; ext: string }[] = JSON.parse(read('metadata.json').toString())
    .fileMetadata.android.assets;
  const files = Object.fromEntries(
    assets.map((asset) => [`${path.parse(asset.path).name}.${asset.ext}`, read(asset.path)])
  );
  const html = Object.keys(files).find((name) => name.endsWith('.html'))!;
  return pathToFileURL(path.join(scratchDir(files), html)).href;
}

/**
 * Loads the map's page from an Expo export, as a phone does, and stands in for Expo's native side.
 * The app's own link drives it, and only text crosses.
 */
export async function openExportedMap(
  page: Page,
  exportDir: string,
  atlas: Atlas,
  first: Partial<Scene>
) {
  let scene: Scene = {
    ...atlasScene(atlas),
    saved: [],
    routes: [],
    selectedRouteId: null,
    highlights: [],
    pin: null,
    aim: { mode: 'follow' },
    padding: { top: 0, right: 0, bottom: 0, left: 0 },
    creditBottom: 0,
    threeD: false,
    night: false,
    hot: false,
    visible: true,
    language: 'en',
    textScale: 1,
    words: en,
    ...first,
  };
  const link = new ViewLink(scene);
  const traffic = { messages: 0, bytes: 0, reads: 0 };
  const heard: { left?: Pose; pressed?: LatLon; routeId?: string } = {};
  const show = (changed: Partial<Scene>) => link.show((scene = { ...scene, ...changed }));

  function count(text: string) {
    traffic.messages++;
    traffic.bytes += Buffer.byteLength(text);
  }

  let delivered: Promise<unknown> = Promise.resolve();
  function inject(script: string) {
    count(script);
    // As on a phone, a script for a page that has gone is lost.
    delivered = page.evaluate(script).catch(() => {});
  }

  const command =
    (name: keyof ViewCommands) =>
    (...values: unknown[]) =>
      inject(`window._domRefProxy.${name}(${values.map((value) => JSON.stringify(value)).join()})`);

  const requests: ViewRequests = {
    async readArchive(...range) {
      traffic.reads++;
      return readArchive(atlas, ...range);
    },
    onUnreadable() {
      throw new Error('the view could not read a tile');
    },
    onStarted: () =>
      link.connect({
        open: command('open'),
        change: command('change'),
        moveCar: command('moveCar'),
      }),
    onMovedByUser: () => show({ aim: { mode: 'free' } }),
    onLeftAt: (pose) => link.leftAt((heard.left = pose)),
    onLongPress: (point) => void (heard.pressed = point),
    onRoutePress: (routeId) => void (heard.routeId = routeId),
  };

  await page.exposeFunction('postToApp', async (text: string) => {
    count(text);
    const { type, data } = JSON.parse(text);
    if (type !== '$$native_action') return;
    const { uid, actionId, args } = data;
    const result = await Reflect.apply(requests[actionId as keyof ViewRequests], undefined, args);
    const detail = { type: '$$native_action_result', data: { uid, actionId, result } };
    inject(`window.dispatchEvent(new CustomEvent('$$dom_event', ${JSON.stringify({ detail })}))`);
  });
  await page.addInitScript(webViewScript(Object.keys(requests)));

  await page.goto(installExport(exportDir));

  return {
    link,
    traffic,
    heard,
    show,
    scene: () => scene,
    frames: () => page.evaluate<number>('window.drawnFrames.size'),
    /** Software drawing is so slow that it would hide the map's own limit on its frame rate. */
    skipDrawing: (skip = true) => page.evaluate(`window.skipDrawing = ${skip}`),
    async idle() {
      await delivered;
      await page.waitForSelector('[data-map=idle]', { timeout: 120_000 });
    },
  };
}
