import { PackageError } from '@shunlu/engine/format/bytes';
import { startTrip } from '@/modules/guidance/actions';
import { selectRemembered, selectStage } from '@/modules/guidance/slice';
import { kindChosen, tripEnded } from '@/modules/guidance/state/journey';
import { settingsChanged } from '@/modules/settings/slice';
import { fixedRouter } from '../../../dev/standIns/fixedRouter';
import { NOON } from '../support/harness';
import { demoMap, eastbound } from './support/demoMap';
import { openDrive } from './support/simulatedDrive';

const arrived = ({ state }) => state === 'arrived';
const stageOf = (drive) => selectStage(drive.store.getState());
const unfinishedOf = (drive) => selectRemembered(drive.store.getState()).unfinished;

test('a reroute keeps avoiding tolls, and the trip’s distance counts both routes', async () => {
  const drive = await openDrive();
  await drive.preview();
  drive.dispatch(kindChosen('avoidTolls'));
  drive.dispatch(startTrip());
  const first = drive.journey().route;
  await drive.run(10);
  drive.leaveRoute();
  await drive.runUntil(() => drive.journey().route !== first, 300);

  expect(drive.toast()).toBe('Off route. Rerouting…');
  expect(drive.journey().route).toMatchObject({ kind: 'avoidTolls', tolls: 0 });
  expect(drive.journey().session.earlierM).toBeGreaterThan(50);
});

test('a muted trip says nothing, and its cameras still sound', async () => {
  const drive = await openDrive();
  drive.dispatch(settingsChanged({ voiceOn: false }));
  await drive.start();
  await drive.runUntil(arrived, 1200);
  expect(stageOf(drive)).toBe('arrival');
  expect(drive.spoken()).toEqual([]);
  expect(drive.tones()).toEqual(['camera', 'camera']);
});

test('cameras alert with no route, unless their alert is off', async () => {
  const drive = await openDrive({ position: eastbound(-2900), driving: 'roam', speedKmh: 90 });
  await drive.run(30);
  expect(drive.tones()).toEqual(['camera', 'overLimit']);

  drive.dispatch(settingsChanged({ cameraAlertOn: false }));
  await drive.run(200);
  expect(drive.tones()).toHaveLength(2);
});

test('the arrival’s summary goes once the car has driven on', async () => {
  const drive = await openDrive({ position: eastbound(2200) });
  await drive.start();
  await drive.runUntil(arrived, 600);
  await drive.run(60);
  expect(stageOf(drive)).toBe('arrival');
  drive.setPosition(eastbound(3500));
  expect(stageOf(drive)).toBe('idle');
});

describe('after a kill', () => {
  test('a trip under way is remembered, for half a day', async () => {
    await (await openDrive()).start();
    expect(unfinishedOf(await openDrive()).destination.name).toBe('湯泉溫泉公園');
    expect(unfinishedOf(await openDrive({ clock: NOON + 13 * 3_600_000 }))).toBeNull();
  });

  test('a trip that was ended is not', async () => {
    const drive = await openDrive();
    await drive.start();
    drive.dispatch(tripEnded());
    expect(unfinishedOf(await openDrive())).toBeNull();
  });
});

describe('on a damaged map', () => {
  const map = {
    ...demoMap,
    section() {
      throw new PackageError('damaged', 'the map data is damaged');
    },
  };

  test('the position still shows, a preview fails by name, and a repair is offered', async () => {
    const drive = await openDrive({ map });
    await drive.preview();
    expect(drive.view().car).toMatchObject({ lat: drive.car().lat, roadName: '' });
    expect(drive.journey().failure).toEqual({ error: 'engine-failed' });
    expect(drive.store.getState().packages.damaged).toEqual({ taiwan: 'found' });
  });

  test('a trip that the engine cannot follow stops with a message', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const sound = await openDrive();
    await sound.preview();
    const broken = { ...sound.journey().plan.routes[0], steps: [] };
    const drive = await openDrive({ services: { routerFor: () => fixedRouter([broken]) } });
    await drive.start();
    expect(stageOf(drive)).toBe('idle');
    expect(drive.toast()).toMatch(/^Guidance stopped/);
    expect(warn).toHaveBeenCalledTimes(1);
    expect((await drive.run(2)).car.roadName).toBe('港邊街');
  });
});
