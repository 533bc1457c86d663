import {
  bearingDeg,
  between,
  distanceM,
  movedBy,
  turnDeg,
  type LatLon,
} from '@shunlu/engine/geo/point';
import type { CarFix } from '../bridge';
import type { Track } from './track';

export interface ShownCar extends LatLon {
  headingDeg?: number;
  /** Metres along the route, while the car is on it. */
  alongM?: number;
}

/** Fixes come once a second, so each glide heads for where the car will be a second later. */
const LEAD_S = 1;
/** A glide lasts a little longer than the wait between fixes, so that a late one causes no halt. */
const GLIDE_MS = { least: 50, most: 1100, stretch: 1.1 };
/** No car covers this much between fixes, so the map cuts to it instead of flying there. */
const JUMP_M = 250;
const ON_ROUTE_M = 12;
const PARKED = { belowMs: 0.5, withinM: 6 };
/** The car points along this much of the route each way, which rounds its corners. */
const WHEELBASE_M = 7;

function onTrack(track: Track, alongM: number): ShownCar {
  const { lat, lon } = track.at(alongM);
  const headingDeg = bearingDeg(track.at(alongM - WHEELBASE_M), track.at(alongM + WHEELBASE_M));
  return { lat, lon, headingDeg, alongM };
}

function ahead(fix: CarFix, seconds: number, track?: Track): ShownCar {
  const { lat, lon, headingDeg, travelledM } = fix;
  const leadM = fix.speedMs * seconds;
  if (track && travelledM !== undefined && distanceM(track.at(travelledM), fix) < ON_ROUTE_M) {
    return onTrack(track, Math.min(travelledM + leadM, track.line.lengthM));
  }
  return headingDeg === undefined
    ? { lat, lon }
    : { ...movedBy(fix, headingDeg, leadM), headingDeg };
}

/** Turns a fix a second into steady movement, which keeps to the route's line round its corners. */
export class Glide {
  private leg?: { from: ShownCar; to: ShownCar; startMs: number; lastsMs: number; track?: Track };
  private lastFixMs = 0;

  /** True if the car has appeared, vanished or jumped. */
  aim(fix: CarFix | null, track: Track | undefined, nowMs: number): boolean {
    const shown = this.at(nowMs);
    const waitedMs = nowMs - this.lastFixMs;
    this.lastFixMs = nowMs;
    if (!fix || !shown || distanceM(shown, fix) > JUMP_M) {
      const at = fix && ahead(fix, 0, track);
      this.leg = at ? { from: at, to: at, startMs: nowMs, lastsMs: 0, track } : undefined;
      return true;
    }
    if (fix.speedMs < PARKED.belowMs && distanceM(this.leg!.to, fix) < PARKED.withinM) return false;

    const from = track === this.leg?.track ? shown : { ...shown, alongM: undefined };
    const lastsMs = Math.min(Math.max(waitedMs * GLIDE_MS.stretch, GLIDE_MS.least), GLIDE_MS.most);
    this.leg = { from, to: ahead(fix, LEAD_S, track), startMs: nowMs, lastsMs, track };
    return false;
  }

  isMoving(nowMs: number): boolean {
    return this.leg !== undefined && nowMs < this.leg.startMs + this.leg.lastsMs;
  }

  at(nowMs: number): ShownCar | undefined {
    if (!this.leg || !this.isMoving(nowMs)) return this.leg?.to;
    const { from, to, startMs, lastsMs, track } = this.leg;
    const share = Math.max((nowMs - startMs) / lastsMs, 0);
    if (track && from.alongM !== undefined && to.alongM !== undefined) {
      return onTrack(track, from.alongM + (to.alongM - from.alongM) * share);
    }
    const headingDeg =
      from.headingDeg === undefined || to.headingDeg === undefined
        ? to.headingDeg
        : from.headingDeg + turnDeg(from.headingDeg, to.headingDeg) * share;
    return { ...between(from, to, share), headingDeg };
  }
}
