import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { packJson } from '@shunlu/engine/format/json';
import { UpdateError } from '@shunlu/engine/updates/failure';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { checkForUpdate, installMaps } from '@/modules/packages/actions';
import { selectAtlas } from '@/modules/packages/atlas';
import { startPackages } from '@/modules/packages/start';
import { mapFolder } from '@/services/maps/mapFolder';
import { sha256 } from '@/services/maps/sha256';
import { filler, fillerPackage, type FillerPackage } from '../../../dev/packages/filler';
import { disk } from '../support/diskFileSystem';
import { NOON, openStore } from '../support/harness';

jest.mock('expo-file-system', () => jest.requireActual('../support/diskFileSystem'));
jest.mock('expo-crypto', () => jest.requireActual('../support/nodeCrypto'));
jest.mock('@/modules/native/shunluDevice', () => ({
  shunluDevice: { excludeFromBackup: jest.fn(), nextTurn: () => new Promise(setImmediate) },
}));

export const road = (name: string, openedOn: string) => ({
  ...{ name, openedOn, lengthM: 4200, lat: 25, lon: 121.5 },
  ...{ kind: 'road', polylines: [] },
});

export const edition = (version: string, { bytes = 50_000, roads = [], ...options } = {}) =>
  fillerPackage(version, { graph: filler(version, bytes), newRoads: packJson(roads) }, options);

const freshWorld = () => ({
  now: NOON,
  connection: { online: true, metered: false },
  published: [] as FillerPackage[],
  manifestRequests: 0,
  bytesSent: 0,
  /** Ranges from this offset on are never answered. */
  stallAt: Infinity,
  screenHeldOn: false,
  listeners: [] as ((connection: unknown) => void)[],
});

/** The clock, the network and the server around the app. */
export const world = freshWorld();

beforeEach(() => {
  Object.assign(world, freshWorld());
  disk.mount(mkdtempSync(path.join(tmpdir(), 'shunlu-phone-')));
});
afterEach(async () => {
  // The tidying that follows a switch must end on this disk, not on the next test's.
  await act(() => new Promise((resume) => setTimeout(resume, 20)));
  rmSync(disk.root, { recursive: true });
});

export function connect(change: Partial<typeof world.connection> = {}): void {
  Object.assign(world.connection, change);
  world.listeners.forEach((listener) => listener(world.connection));
}

function mapServer(stop?: AbortSignal) {
  function reach() {
    if (stop?.aborted) throw new Error('canceled');
    if (!world.connection.online) throw new UpdateError({ reason: 'unreachable' });
  }
  return {
    async manifest() {
      reach();
      world.manifestRequests++;
      return { version: 'any', regions: world.published.map(({ listing }) => listing) };
    },
    async range(url: string, offset: number, length: number) {
      reach();
      if (offset >= world.stallAt)
        await new Promise((_, fail) => stop?.addEventListener('abort', fail));
      world.bytesSent += length;
      const { bytes } = world.published.find(({ listing }) => listing.url === url)!;
      return bytes.subarray(offset, offset + length);
    },
  };
}

export const until = (check: () => void) => waitFor(check, { interval: 5, timeout: 20_000 });

export async function press(name: string | RegExp): Promise<void> {
  await until(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

export const see = (text: string | RegExp) =>
  until(() => expect(screen.getByText(text)).toBeOnTheScreen());

/** Starts the app's map work on whatever earlier starts left on the disk and in storage. */
export async function launch(overrides = {}) {
  world.listeners = [];
  const app = await openStore({
    clock: { now: () => world.now },
    network: {
      current: async () => world.connection,
      watch: (listener) => world.listeners.push(listener),
    },
    tripHost: { watchForeground: (listener) => listener(true) },
    holdScreenOn: (on: boolean) => (world.screenHeldOn = on),
    mapStorage: { folder: mapFolder, sha256 },
    mapServer,
    ...overrides,
  });
  await startPackages(app.store, app.services);
  const version = () => selectAtlas(app.store.getState())[0]?.header.mapVersion;
  return {
    ...app,
    dispatch: app.store.dispatch,
    version,
    task: () => app.store.getState().packages.tasks.taiwan,
    reaches: (wanted?: string) => until(() => expect(version()).toBe(wanted)),
    relaunch() {
      disk.mount(disk.root);
      return launch(overrides);
    },
  };
}

export async function launchWith(...packages: FillerPackage[]) {
  world.published = packages;
  const app = await launch();
  await app.dispatch(checkForUpdate());
  app.dispatch(installMaps(...packages.map(({ listing }) => listing.region)));
  await until(() => expect(selectAtlas(app.store.getState())).toHaveLength(packages.length));
  Object.assign(world, { manifestRequests: 0, bytesSent: 0 });
  return app;
}
