import { turnDeg, type Bounds, type LatLon } from '@shunlu/engine/geo/point';
import type { CameraAim, CarFix, Pose } from '../bridge';
import { AutoZoom } from './autoZoom';
import { blendPoses, pointsApart, poseAround, poseBehind, poseOver, type Stage } from './framing';
import { Glide, type ShownCar } from './glide';
import type { Track } from './track';

export const EASE_MS = 1000;
/** The camera swings round after the car with this time constant. */
const SWING_MS = 350;
const SWUNG_DEG = 0.1;
/** Further than this, a flight would be a blur, so the camera cuts. */
const CUT_POINTS = 2500;
/** A car this far beyond the installed roads, about 10 km, has nothing around it to show. */
const OFF_MAP_DEG = 0.1;
const TAIWAN: Bounds = [120, 21.9, 122, 25.3];

export interface Shot {
  car?: ShownCar;
  /** None while the user has the camera. */
  pose?: Pose;
  /** Whether another frame would differ from this one. */
  moving: boolean;
}

const isNear = ([west, south, east, north]: Bounds, { lat, lon }: LatLon) =>
  Math.max(west - lon, lon - east, south - lat, lat - north) < OFF_MAP_DEG;

/** Decides where the car and the camera are at each moment. It draws nothing. */
export class Director {
  aim: CameraAim = { mode: 'follow' };
  coverage: readonly Bounds[] = [];
  northUp = false;
  private readonly glide = new Glide();
  private readonly autoZoom = new AutoZoom();
  private bearing?: number;
  private lastShotMs = 0;
  private ease?: { from: Pose; startMs: number; carAtStart?: LatLon };

  /** True if the camera has somewhere new to go, and should be eased there. */
  moveCar(fix: CarFix | null, track: Track | undefined, nowMs: number): boolean {
    const hadHeading = this.glide.at(nowMs)?.headingDeg !== undefined;
    const jumped = this.glide.aim(fix, track, nowMs);
    if (jumped) this.bearing = undefined;
    const zoomed = this.autoZoom.note(fix?.speedMs ?? 0, nowMs);
    const hasHeading = this.glide.at(nowMs)?.headingDeg !== undefined;
    return this.aim.mode === 'follow' && (jumped || zoomed || hasHeading !== hadHeading);
  }

  easeFrom(from: Pose, nowMs: number): void {
    const carAtStart = this.aim.mode === 'follow' ? this.glide.at(nowMs) : undefined;
    this.ease = { from, startMs: nowMs, carAtStart };
  }

  /** A view that opens in the user's hands starts where they left it, or else at the car. */
  opening(stage: Stage, left: Pose | null, nowMs: number): Pose {
    const { car, pose } = this.shot(stage, nowMs);
    return pose ?? left ?? this.following(stage, car);
  }

  shot(stage: Stage, nowMs: number): Shot {
    const car = this.glide.at(nowMs);
    const swinging = this.swing(car?.headingDeg, nowMs);
    const moving = swinging || this.glide.isMoving(nowMs);
    const goal = this.goal(stage, car);
    if (!goal || !this.ease) return { car, pose: goal, moving };

    const { from, startMs, carAtStart } = this.ease;
    const share = Math.max((nowMs - startMs) / EASE_MS, 0);
    if (share >= 1 || pointsApart(from, goal) > CUT_POINTS) {
      this.ease = undefined;
      return { car, pose: goal, moving };
    }
    // The starting pose travels with the car, so that a change of zoom doesn't leave it behind.
    const carried = (key: keyof LatLon) =>
      from[key] + (car && carAtStart ? car[key] - carAtStart[key] : 0);
    const start = { ...from, lat: carried('lat'), lon: carried('lon') };
    return { car, pose: blendPoses(start, goal, share * share * (3 - 2 * share)), moving: true };
  }

  private goal(stage: Stage, car?: ShownCar): Pose | undefined {
    const { aim } = this;
    if (aim.mode === 'free') return undefined;
    if (aim.mode === 'fit') return poseOver(stage, aim.bounds);
    if (aim.mode === 'point') return poseAround(stage, aim.point, aim.spanM);
    return this.following(stage, car);
  }

  private following(stage: Stage, car?: ShownCar): Pose {
    const { coverage } = this;
    if (!car || !coverage.some((bounds) => isNear(bounds, car))) {
      return poseOver(stage, coverage[0] ?? TAIWAN);
    }
    return poseBehind(stage, car, this.autoZoom.spanM, this.northUp ? undefined : this.bearing);
  }

  /** Turns toward the car's heading, and says whether there is further to go. */
  private swing(headingDeg: number | undefined, nowMs: number): boolean {
    // After a rest, the time since the last frame says nothing about the swing.
    const elapsedMs = Math.min(Math.max(nowMs - this.lastShotMs, 0), SWING_MS);
    this.lastShotMs = nowMs;
    const lag = headingDeg === undefined ? 0 : turnDeg(this.bearing ?? headingDeg, headingDeg);
    const left = lag * Math.exp(-elapsedMs / SWING_MS);
    const swinging = Math.abs(left) > SWUNG_DEG;
    this.bearing = swinging ? headingDeg! - left : headingDeg;
    return swinging;
  }
}
