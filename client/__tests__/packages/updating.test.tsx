import { connect, edition, launch, launchWith, press, road, see, until, world } from './mapWorld';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PackageError } from '@shunlu/engine/format/bytes';
import { sectionFile } from '@shunlu/engine/updates/chunks';
import { act, screen } from '@testing-library/react-native';
import { MapDataScreen } from '@/app/MapDataScreen';
import { previewOpened, tripEnded, tripStarted } from '@/modules/guidance/state/journey';
import { installMaps, reportMapError } from '@/modules/packages/actions';
import { selectAtlas } from '@/modules/packages/atlas';
import { UpdatePrompts } from '@/modules/packages/UpdatePrompts';
import { disk } from '../support/diskFileSystem';
import { renderWith } from '../support/harness';

const mockOpen = jest.fn();
jest.mock('@/hooks/useScreens', () => ({ useScreens: () => ({ open: mockOpen }) }));

const DAY_MS = 24 * 3_600_000;
const V1 = edition('v1');
const V2 = edition('v2');
const LARGE = edition('large', { bytes: 13_000_000 });

const show = (app) =>
  renderWith(
    app,
    <>
      <MapDataScreen />
      <UpdatePrompts />
    </>
  );

function startDriving({ dispatch }) {
  dispatch(previewOpened({ destination: { id: 'there', lat: 25, lon: 121.5 }, kind: 'fastest' }));
  dispatch(tripStarted({ id: 'trip', startedAt: world.now, route: {} }));
}

function graphFile({ store }): string {
  const [graph] = selectAtlas(store.getState())[0].header.sections;
  return path.join(disk.root, 'maps', sectionFile('taiwan', graph));
}

async function aWeekLater(...published: typeof world.published) {
  world.published = published;
  world.now += 7 * DAY_MS;
  await act(async () => connect());
}

test('each region shows its version, data date, size and state', async () => {
  const app = await launchWith(V1);
  world.published = [V1, edition('v1', { region: 'penghu', bytes: 1_950_000 })];
  show(app);
  await see('Installed · 0.1 MB');
  await see(/Version v1/);
  await see(/Data up to 2027.01.04/);
  await press('Check for update');
  await see('Not downloaded · 2 MB');
  expect(app.store.getState().toast.text).toBe('Your maps are up to date');
  await press('Download Penghu');
  await see('Installed · 2 MB');
});

test('the manifest is checked after a week, and not before, across restarts', async () => {
  let app = await launchWith(V1);
  world.published = [V2];
  world.now += 6.9 * DAY_MS;
  app = await app.relaunch();
  connect();
  expect(world.manifestRequests).toBe(0);

  world.now += 0.2 * DAY_MS;
  app = await app.relaunch();
  await app.reaches('v2');
  expect(app.store.getState().toast.text).toBe('Map updated to v2');
});

test('an update waits for the end of a trip, and the old map stays readable until then', async () => {
  const app = await launchWith(V1);
  startDriving(app);
  show(app);
  await aWeekLater(V2);
  await see('Ready. It switches in when this trip ends');
  const [map] = selectAtlas(app.store.getState());
  expect([...map.section('graph').read(0, 99)]).toEqual([...V1.sections.graph.subarray(0, 99)]);

  act(() => void app.dispatch(tripEnded()));
  await app.reaches('v2');
  await until(() => expect(disk.usedBytes()).toBeLessThanOrEqual(V2.bytes.length));
});

test('an update announces only its own roads, and the list has the newest first', async () => {
  const old = road('舊外環道', '2026-11-01');
  const bridge = road('淡江大橋', '2027-01-04');
  const app = await launchWith(edition('v1', { roads: [old] }));
  const prompts = renderWith(app, <UpdatePrompts />);
  await aWeekLater(edition('v2', { roads: [old, bridge] }));
  await see(/One newly opened road/);
  await see('淡江大橋');
  await press('See new roads');
  expect(prompts.toJSON()).toBeNull();

  show(app);
  await press(/淡江大橋/);
  expect(screen.getAllByText(/km new/).map(({ props }) => props.children)).toEqual([
    '4.2 km new · 2027.01.04',
    '4.2 km new · 2026.11.01',
  ]);
  expect(mockOpen).toHaveBeenLastCalledWith('NewRoad', { road: bridge });
});

describe('on mobile data', () => {
  beforeEach(() => connect({ metered: true }));

  test('a small update needs no question, and a large one goes ahead on a yes', async () => {
    const app = await launchWith(V1);
    show(app);
    await aWeekLater(V2);
    await app.reaches('v2');
    await aWeekLater(LARGE);
    await see(/This download is 13 MB/);
    expect(world.bytesSent).toBeLessThan(100_000);
    await press('Download now');
    await app.reaches('large');
  });

  test('a no waits for Wi-Fi, and leaving the Wi-Fi asks again', async () => {
    const app = await launchWith(V1);
    show(app);
    await aWeekLater(LARGE);
    await press('Wait for Wi-Fi');
    await see(/Waiting for Wi-Fi/);

    world.stallAt = 1_000_000;
    act(() => connect({ metered: false }));
    await see(/Updating · 1 \/ 13 MB/);
    act(() => connect({ metered: true }));
    await see(/This download is 12 MB/);
  });

  test('the question waits while the driver is being guided', async () => {
    const app = await launchWith(V1);
    startDriving(app);
    const prompts = renderWith(app, <UpdatePrompts />);
    await aWeekLater(LARGE);
    await until(() => expect(app.task()?.state).toBe('asking'));
    expect(prompts.toJSON()).toBeNull();
    act(() => void app.dispatch(tripEnded()));
    await see('Download on mobile data?');
  });

  test('a passenger who taps Download is asked at once', async () => {
    world.published = [LARGE];
    const app = await launch();
    startDriving(app);
    show(app);
    await press('Download Taiwan');
    await see('Download on mobile data?');
  });
});

test('a download that the app was killed in goes on by itself at the next start', async () => {
  Object.assign(world, { published: [LARGE], stallAt: 10_000_000 });
  const killed = await launch();
  killed.dispatch(installMaps('taiwan'));
  await until(() => expect(killed.task().progress.doneBytes).toBeGreaterThan(10_000_000));
  expect(world.screenHeldOn).toBe(true);

  Object.assign(world, { stallAt: Infinity, bytesSent: 0 });
  await (await killed.relaunch()).reaches('large');
  expect(world.bytesSent).toBeLessThan(3_000_000);
  expect(world.screenHeldOn).toBe(false);
});

test('a paused update stays paused, and cancelling it gives its space back', async () => {
  const app = await launchWith(V1);
  const usedBefore = disk.usedBytes();
  world.stallAt = 2_000_000;
  show(app);
  await aWeekLater(LARGE);
  await see(/Updating · 2 \/ 13 MB/);
  await press('Pause Taiwan');
  await aWeekLater(LARGE);
  await see('Paused · 2 / 13 MB');

  await press('Cancel for Taiwan');
  await see('Update available · 13 MB');
  await until(() => expect(disk.usedBytes()).toBe(usedBefore));
});

test('a weekly update that finds too little space says how much it needs', async () => {
  const app = await launchWith(V1);
  disk.capacityBytes = disk.usedBytes() + 9_500_000;
  renderWith(app, <UpdatePrompts />);
  await aWeekLater(LARGE);
  await see('Not enough space: 33 MB needed, 9 MB free.');
  expect(app.version()).toBe('v1');
});

test('a newer format asks for an app update and keeps the map', async () => {
  const app = await launchWith(V1);
  renderWith(app, <UpdatePrompts />);
  await aWeekLater(edition('v9', { newerFormat: true }));
  await see(/needs a newer Shunlu/);
  expect([app.version(), app.task()]).toEqual(['v1', undefined]);
});

test('removing a map asks first, and waits for the end of a trip', async () => {
  const app = await launchWith(V1);
  startDriving(app);
  show(app);
  await press('Remove Taiwan');
  await press(/^Remove$/);
  await see('It will be removed when this trip ends');
  expect(app.version()).toBe('v1');
  act(() => void app.dispatch(tripEnded()));
  await see(/Not downloaded/);
  expect(disk.usedBytes()).toBe(0);
});

describe('a damaged map', () => {
  test('that the engine trips over offers a download, which touches nothing else', async () => {
    const app = await launchWith(V1);
    writeFileSync(path.join(disk.root, 'clip.mp4'), 'a locked clip');
    writeFileSync(graphFile(app), Buffer.alloc(50_000));
    const { places, dashcam } = app.store.getState();
    const [damaged] = selectAtlas(app.store.getState());
    show(app);

    expect(app.dispatch(reportMapError(new TypeError('a bug')))).toBe(false);
    expect(app.dispatch(reportMapError(new PackageError('damaged', 'bad')))).toBe(true);
    await press('Download again');
    await see(/Installed/);
    const [mended] = selectAtlas(app.store.getState());
    expect(mended).not.toBe(damaged);
    expect(Buffer.compare(mended.section('graph').read(0, 50_000), V1.sections.graph)).toBe(0);
    expect(app.store.getState().places).toBe(places);
    expect(app.store.getState().dashcam).toBe(dashcam);
    expect(readdirSync(disk.root)).toEqual(['clip.mp4', 'maps']);
  });

  test('that has lost a file is found at the start, and the other regions still open', async () => {
    const before = await launchWith(V1, edition('v1', { region: 'matsu' }));
    rmSync(graphFile(before));
    const app = await before.relaunch();
    expect(selectAtlas(app.store.getState()).map(({ header }) => header.region)).toEqual(['matsu']);
    show(app);
    await see('The Taiwan map is damaged');
    await press('Later');
    await see('Damaged. Download it again');
  });
});
