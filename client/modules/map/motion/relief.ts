import { movedBy, type LatLon } from '@shunlu/engine/geo/point';

/** The steeper the ground, the more from above the camera must look to see the road. */
const COUNTRY = [
  { toSlope: 0.15, tiltDeg: 60 },
  { toSlope: 0.4, tiltDeg: 52 },
  { toSlope: 0.75, tiltDeg: 40 },
  { toSlope: Infinity, tiltDeg: 22 },
];

const FEELERS = [0, 45, 90, 135, 180, 225, 270, 315].flatMap((deg) =>
  [150, 400, 900].map((metres) => ({ deg, metres }))
);

/** Gentler ground must last this long, so that the camera doesn't nod at each side valley. */
const SETTLE_MS = 10_000;

/** How hilly it is around the view's centre. */
export class Relief {
  private band = 0;
  private lastAsSteepMs = 0;

  get tiltDeg(): number {
    return COUNTRY[this.band].tiltDeg;
  }

  /** Not the foothills that every city has at its edge. */
  get isMountainous(): boolean {
    return this.band > 1;
  }

  /** True if the tilt has changed. A height of 0 is the sea, or ground that has yet to load. */
  note(centre: LatLon, heightAt: (point: LatLon) => number, nowMs: number): boolean {
    const centreM = heightAt(centre);
    const slopes = FEELERS.map(({ deg, metres }) => {
      const heightM = heightAt(movedBy(centre, deg, metres));
      return heightM && Math.abs(heightM - centreM) / metres;
    });
    const steepest = Math.max(...slopes);
    const found = COUNTRY.findIndex(({ toSlope }) => steepest <= toSlope);
    if (found < this.band && nowMs - this.lastAsSteepMs < SETTLE_MS) return false;
    const before = this.band;
    this.band = found;
    this.lastAsSteepMs = nowMs;
    return found !== before;
  }
}
