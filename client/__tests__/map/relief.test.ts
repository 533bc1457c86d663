import { distanceM } from '@shunlu/engine/geo/point';
import { Relief } from '@/modules/map/motion/relief';
import { START } from './support';

const bowl = (slope) => (point) => 400 + slope * distanceM(START, point);

test.each([
  [0.02, 60, false],
  [0.25, 52, false],
  [0.6, 40, true],
  [1.5, 22, true],
])('on a slope of %d the camera tilts %d°', (slope, tiltDeg, isMountainous) => {
  const relief = new Relief();
  relief.note(START, bowl(slope), 0);
  expect(relief).toMatchObject({ tiltDeg, isMountainous });
});

test('the camera rises at once in a gorge, and sinks only when the ground stays gentle', () => {
  const relief = new Relief();
  expect(relief.note(START, bowl(1.5), 1000)).toBe(true);
  expect(relief.note(START, bowl(0), 9000)).toBe(false);
  expect(relief.note(START, bowl(0), 11_000)).toBe(true);
});

test('a plateau is flat, though the ground behind the camera has not loaded', () => {
  const relief = new Relief();
  relief.note(START, ({ lat }) => (lat < START.lat ? 0 : 450), 0);
  expect(relief.tiltDeg).toBe(60);
});
