import { distanceM, movedBy, turnDeg } from '@shunlu/engine/geo/point';
import { AutoZoom } from '@/modules/map/motion/autoZoom';
import { Director } from '@/modules/map/motion/director';
import { blendPoses, metresPerPoint, poseAround, poseOver } from '@/modules/map/motion/framing';
import { Pacer } from '@/modules/map/motion/pacer';
import { START } from './support';

const padding = { top: 200, right: 0, bottom: 100, left: 0 };
const PHONE = { width: 390, height: 844, padding, tiltDeg: 0 };
const TAIPEI = [121.4, 24.9, 121.7, 25.2];
const spanOf = (pose, { width, height } = PHONE) =>
  metresPerPoint(pose.zoom, pose.lat) * Math.min(width, height);

function following(speedKmh: number, car = {}) {
  const director = new Director();
  director.coverage = [TAIPEI];
  director.moveCar({ ...START, headingDeg: 350, speedMs: speedKmh / 3.6, ...car }, undefined, 0);
  return director;
}

test.each([
  [0, 250],
  [29, 250],
  [30, 600],
  [70, 600],
  [71, 1200],
  [100, 1200],
  [101, 2000],
])('at %i km/h any screen spans %i m', (speedKmh, spanM) => {
  for (const [width, height] of [
    [320, 568],
    [844, 390],
    [1024, 1366],
  ]) {
    const stage = { ...PHONE, width, height };
    expect(
      Math.abs(spanOf(following(speedKmh).shot(stage, 0).pose, stage) / spanM - 1)
    ).toBeLessThan(0.01);
  }
});

describe('at the edge of a speed band', () => {
  function spansAt(speedsKmh: number[]) {
    const zoom = new AutoZoom();
    return speedsKmh.map((speedKmh, second) => {
      zoom.note(speedKmh / 3.6, second * 1000);
      return zoom.spanM;
    });
  }

  test('a wavering speed keeps the zoom', () => {
    expect(new Set(spansAt(Array(20).fill([68, 71, 73, 72]).flat()))).toEqual(new Set([600]));
  });

  test('a steady speed just over it changes the zoom in the end, and a clear one at once', () => {
    expect(spansAt([68, ...Array(8).fill(72)]).slice(-2)).toEqual([600, 1200]);
    expect(spansAt([68, 77, 20])).toEqual([600, 1200, 250]);
  });
});

test('a change of zoom is eased over one second, with the car kept in its place', () => {
  const director = following(0);
  const before = director.shot(PHONE, 1000).pose;
  expect(director.moveCar({ ...START, headingDeg: 350, speedMs: 14 }, undefined, 1000)).toBe(true);
  director.easeFrom(before, 1000);

  const shots = [1000, 1500, 1900, 2000].map((nowMs) => director.shot(PHONE, nowMs));
  expect(shots.map(({ pose }) => Math.round(spanOf(pose) / 10) * 10)).toEqual([250, 390, 590, 600]);
  for (const { pose, car } of shots) expect(distanceM(pose, car)).toBeLessThan(0.01);
});

test('the camera swings the short way round, and then rests', () => {
  const director = following(10);
  director.shot(PHONE, 1000);
  director.moveCar({ ...movedBy(START, 0, 3), headingDeg: 20, speedMs: 3 }, undefined, 1000);
  const shots = Array.from({ length: 120 }, (_, frame) => director.shot(PHONE, 1000 + frame * 33));
  const turns = shots.slice(1).map(({ pose }, i) => turnDeg(shots[i].pose.bearing, pose.bearing));
  expect(Math.min(...turns)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...turns)).toBeLessThan(1);
  expect(shots.at(-1)).toMatchObject({ pose: { bearing: 20 }, moving: false });
});

test('the car stands low in the uncovered part, or in its middle with north up', () => {
  const director = following(50);
  const tilted = director.shot({ ...PHONE, tiltDeg: 60 }, 0).pose;
  expect(tilted).toMatchObject({ bearing: 350, pitch: 60, focusY: expect.closeTo(635 / 844) });
  director.northUp = true;
  expect(director.shot(PHONE, 0).pose).toMatchObject({ bearing: 0, pitch: 0, focusY: 472 / 844 });
});

test('with the car far from any installed map, the map itself is shown', () => {
  const { pose } = following(0, { lat: 35.68, lon: 139.76 }).shot(PHONE, 0);
  expect(pose).toEqual(poseOver(PHONE, TAIPEI));
  expect(spanOf(pose)).toBeGreaterThan(distanceM({ lat: 25, lon: 121.4 }, { lat: 25, lon: 121.7 }));
});

test('a view that opens in the hands of the user starts where they left it', () => {
  const director = following(0);
  director.aim = { mode: 'free' };
  const left = poseOver(PHONE, TAIPEI);
  expect(director.shot(PHONE, 0).pose).toBeUndefined();
  expect(director.opening(PHONE, left, 0)).toBe(left);
  expect(director.opening(PHONE, null, 0)).toMatchObject(START);
});

test('a dive from a whole route to its start keeps the start on the screen', () => {
  const [from, to] = [poseOver(PHONE, TAIPEI), poseAround(PHONE, { lat: 25.05, lon: 121.4 }, 250)];
  for (const share of [0.1, 0.3, 0.5, 0.7, 0.9]) {
    const pose = blendPoses(from, to, share);
    expect(distanceM(pose, to)).toBeLessThan(spanOf(pose) / 2);
  }
});

test.each([60, 90, 120])(
  'a %i Hz screen draws at the rate set, and nothing while held',
  (hertz) => {
    let due;
    const frames = jest
      .spyOn(globalThis, 'requestAnimationFrame')
      .mockImplementation((run) => ((due = run), 1));
    const drawn = jest.fn(() => pacer.request());
    const pacer = new Pacer(drawn);
    let tick = 0;
    const inOneSecondAt = (rate: number) => {
      drawn.mockClear();
      pacer.setRate(rate);
      for (const end = tick + hertz; tick < end; tick++) {
        const run = due;
        due = undefined;
        run?.((tick * 1000) / hertz);
      }
      return drawn.mock.calls.length;
    };
    pacer.request();
    expect([30, 0, 10].map(inOneSecondAt)).toEqual([30, 0, 10]);
    frames.mockRestore();
  }
);
