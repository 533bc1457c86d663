import { createRouter } from '@shunlu/engine/routing/router';
import { previewRoute, startTrip } from '@/modules/guidance/actions';
import { runInSlices } from '@/modules/guidance/host/runInSlices';
import { selectLiveFeed } from '@/modules/guidance/liveFeed';
import { selectChosenRoute } from '@/modules/guidance/slice';
import { kindChosen, tripEnded } from '@/modules/guidance/state/journey';
import { toLatLon } from '../../../dev/demo/plane';
import { fixedFeed } from '../../../dev/standIns/fixedFeed';
import { NOON } from '../support/harness';
import { HOT_SPRING, freewayStatus } from './support/demoMap';
import { openDrive } from './support/simulatedDrive';

describe('a long job', () => {
  let nowMs;
  function* fiveMsSteps(count) {
    for (let i = 0; i < count; i++) {
      nowMs += 5;
      yield;
    }
    return 'done';
  }
  beforeEach(() => {
    nowMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  });
  afterEach(() => jest.restoreAllMocks());

  test('never holds the thread for 50 ms', async () => {
    const turns = [];
    expect(await runInSlices(fiveMsSteps(200), async () => void turns.push(nowMs))).toBe('done');
    const slicesMs = [...turns.slice(1), nowMs].map((end, i) => end - turns[i]);
    expect(Math.max(...slicesMs)).toBeLessThan(50);
  });

  test('does no more work once it is stopped', async () => {
    const stop = new AbortController();
    const nextTurn = async () => void (nowMs > 0 && stop.abort());
    expect(await runInSlices(fiveMsSteps(200), nextTurn, stop.signal)).toBeUndefined();
    expect(nowMs).toBeLessThan(50);
  });
});

test('a new request cancels the old one, and closing cancels both', async () => {
  const drive = await openDrive();
  const planned = new Set();
  drive.store.subscribe(() => planned.add(drive.journey().plan?.routes[0].destPlaceRef));
  drive.dispatch(previewRoute(HOT_SPRING));
  await drive.preview({ ...HOT_SPRING, id: 'station', ...toLatLon([-3000, 800]) });
  drive.dispatch(previewRoute(HOT_SPRING));
  drive.dispatch(tripEnded());
  await drive.run(2);
  expect([...planned]).toEqual([undefined, 'station']);
  expect(drive.store.getState().recents.places.map(({ id }) => id)).toEqual(['spring', 'station']);
});

test('routes do not wait for the feed, and take it in when it comes, keeping the choice', async () => {
  let answer;
  const traffic = { cameraStatus: () => new Promise((resolve) => (answer = resolve)) };
  const drive = await openDrive({ services: { traffic } });
  await drive.preview();
  const before = drive.journey().plan;
  expect(before.live).toBe(false);
  drive.dispatch(kindChosen('avoidTolls'));

  answer([freewayStatus('slow', NOON)]);
  await drive.run(2);
  const { live, routes } = drive.journey().plan;
  expect(live).toBe(true);
  expect(routes[0].congestion).toMatchObject([{ level: 'slow' }]);
  expect(routes[0].durationS).toBeGreaterThan(before.routes[0].durationS);
  expect(selectChosenRoute(drive.store.getState()).tolls).toBe(0);
});

test.each([
  ['down', new Error('Network Error')],
  ['stale', [freewayStatus('jam', NOON - 11 * 60_000)]],
  ['a Wi-Fi login page', '<html>'],
  ['malformed', [freewayStatus('jam', NOON), { cameraId: 7 }]],
  ['empty', []],
])('a feed that is %s is unavailable, and costs stay static', async (_, answer) => {
  const drive = await openDrive({ services: { traffic: fixedFeed(answer) } });
  await drive.preview();
  expect(selectLiveFeed(drive.store.getState())).toMatchObject({
    status: 'unavailable',
    records: [],
  });
  expect(drive.journey().plan.routes[0].congestion).toEqual([]);
});

test('a preview follows a car that drives on', async () => {
  const drive = await openDrive();
  await drive.preview();
  const [start] = drive.journey().plan.routes[0].steps;
  drive.set({ driving: 'roam', speedKmh: 36 });
  await drive.run(20);
  expect(drive.journey().plan.routes[0].steps[0].lat).toBeGreaterThan(start.lat + 0.001);
});

test('while guiding, the feed is read every two minutes and moves the ETA', async () => {
  let level = 'free';
  const cameraStatus = jest.fn(async () => [freewayStatus(level, drive.now())]);
  const drive = await openDrive({ driving: 'parked', services: { traffic: { cameraStatus } } });
  await drive.start();
  const { route, view } = drive.journey();

  level = 'slow';
  await drive.run(110);
  expect(cameraStatus).toHaveBeenCalledTimes(1);
  const { progress } = await drive.run(15);
  expect(cameraStatus).toHaveBeenCalledTimes(2);
  expect(drive.journey().route.id).toBe(route.id);
  expect(progress.remainingS).toBeGreaterThan(view.progress.remainingS + 30);
});

test('a faster route is announced, and the one left behind is remembered', async () => {
  const reviews = [];
  const routerFor = (atlas) => ({
    ...createRouter(atlas),
    *review(route, _travelledM, _request, abandoned) {
      reviews.push(abandoned.map(({ id }) => id));
      return { route: other, savedS: route === other ? 0 : 420 };
    },
  });
  const traffic = { cameraStatus: async () => [freewayStatus('free', drive.now())] };
  const drive = await openDrive({ driving: 'parked', services: { routerFor, traffic } });
  await drive.preview();
  const [first, other] = drive.journey().plan.routes;
  drive.dispatch(startTrip());

  await drive.run(250);
  expect(drive.journey().route).toBe(other);
  expect(drive.toast()).toBe('Switched to a faster route, saving 7 min');
  expect(drive.spoken().filter((text) => /faster/i.test(text))).toHaveLength(1);
  expect(reviews).toEqual([[], [first.id]]);
});
