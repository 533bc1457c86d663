import { nearestOnLine } from '@shunlu/engine/geo/line';
import { movedBy } from '@shunlu/engine/geo/point';
import { Glide } from '@/modules/map/motion/glide';
import { START, cornerTrack, fixOn } from './support';

test('the car glides round a corner on the route, evenly and without lag', () => {
  const track = cornerTrack();
  const glide = new Glide();
  const shown = [];
  for (let nowMs = 0; nowMs < 12_000; nowMs += 50) {
    const trueM = 425 + nowMs / 100;
    if (nowMs % 1000 === 0) glide.aim(fixOn(track, trueM, 10), track, nowMs);
    if (nowMs >= 3000) shown.push({ ...glide.at(nowMs), trueM });
  }
  for (const [frame, car] of shown.entries()) {
    expect(nearestOnLine(track.line, car).distanceM).toBeLessThan(0.01);
    expect(Math.abs(car.alongM - car.trueM)).toBeLessThan(1.5);
    if (frame > 0) expect(car.alongM - shown[frame - 1].alongM).toBeCloseTo(0.5, 1);
  }
  expect(shown.at(-1).headingDeg).toBeCloseTo(90, 0);
});

test('a car that has left the route is shown where it is', () => {
  const track = cornerTrack();
  const glide = new Glide();
  glide.aim(fixOn(track, 100, 0), track, 0);
  const aside = movedBy(track.at(100), 90, 60);
  glide.aim({ ...fixOn(track, 100, 0), ...aside }, track, 1000);
  expect(glide.at(3000)).toMatchObject(aside);
});

test('a parked car neither drifts nor spins', () => {
  const glide = new Glide();
  glide.aim({ ...START, headingDeg: 40, speedMs: 0 }, undefined, 0);
  for (let second = 1; second < 20; second++) {
    const headingDeg = second * 97;
    glide.aim(
      { ...movedBy(START, headingDeg, 4), headingDeg, speedMs: 0.2 },
      undefined,
      second * 1000
    );
    expect(glide.isMoving(second * 1000)).toBe(false);
  }
  expect(glide.at(20_000)).toEqual({ ...START, headingDeg: 40 });
});

test('a jump is cut to, and a lost car vanishes', () => {
  const glide = new Glide();
  const far = movedBy(START, 90, 5000);
  glide.aim({ ...START, speedMs: 0 }, undefined, 0);
  expect(glide.aim({ ...far, speedMs: 0 }, undefined, 1000)).toBe(true);
  expect(glide.at(1000)).toEqual(far);
  glide.aim(null, undefined, 2000);
  expect(glide.at(2000)).toBeUndefined();
});

test('a route is cut where its traffic changes', () => {
  const track = cornerTrack([
    { level: 'slow', fromM: 200, toM: 400 },
    { level: 'jam', fromM: 400, toM: 700 },
  ]);
  const alongM = (point) => Math.round(nearestOnLine(track.line, point).offsetM);
  expect(
    track.stretches(300, 1000).map(({ level, points }) => [level, ...points.map(alongM)])
  ).toEqual([
    ['slow', 300, 400],
    ['jam', 400, 500, 700],
    [undefined, 700, 1000],
  ]);
});
