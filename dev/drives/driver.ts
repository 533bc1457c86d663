import { lastAtMost, pointAlong } from '@shunlu/engine/geo/line';
import { bearingDeg, turnDeg, type LatLon } from '@shunlu/engine/geo/point';
import { classOf, isTunnel, mappedLimitKmh } from '@shunlu/engine/graph/arcs';
import { RoadClass, type RoadGraph } from '@shunlu/engine/graph/types';
import type { Chance } from './chance';

/** Arcs that follow one another. By default it runs from the first one's start to the last one's end. */
export interface DrivenPath {
  arcs: readonly number[];
  startOffsetM?: number;
  endOffsetM?: number;
}

/** Where the car really is. */
export interface Truth extends LatLon {
  t: number;
  arc: number;
  /** From the path's start. */
  atM: number;
  speedMs: number;
  headingDeg: number;
  inTunnel: boolean;
}

/** A Tuesday, at ten in the morning in Taiwan. */
export const DRIVE_START = Date.UTC(2027, 0, 5, 2);

const ACCELERATION_MS2 = 1.6;
const BRAKING_MS2 = 2;
const CORNERING_MS2 = 2.5;
/** A car rounds off the map's corners over about this distance each way. */
const ROUNDING_M = 6;
const BEND_SAMPLE_M = 20;
/** The chance of a red light where a street meets a through road. */
const RED_LIGHT_CHANCE = 0.15;
const JAM_CHANCE_PER_S = 1 / 1500;

export function measurePath(graph: RoadGraph, { arcs, startOffsetM = 0, endOffsetM }: DrivenPath) {
  const startsM = [-startOffsetM];
  for (const arc of arcs) startsM.push(startsM[startsM.length - 1] + graph.line(arc).lengthM);
  const endM = startsM.pop()!;
  const lengthM = endOffsetM === undefined ? endM : startsM[arcs.length - 1] + endOffsetM;
  const placeAt = (atM: number) => {
    const index = Math.max(0, lastAtMost(startsM, atM));
    return { arc: arcs[index], ...pointAlong(graph.line(arcs[index]), atM - startsM[index]) };
  };
  const truthAt = (atM: number, speedMs: number, t: number): Truth => {
    const { arc, lat, lon } = placeAt(atM);
    const headingDeg = bearingDeg(placeAt(atM - ROUNDING_M), placeAt(atM + ROUNDING_M));
    return {
      t,
      arc,
      atM,
      lat,
      lon,
      speedMs,
      headingDeg,
      inTunnel: isTunnel(graph, arc),
    };
  };
  return { startsM, lengthM, placeAt, truthAt };
}

/** One truth a second, at one speed from end to end. */
export function cruise(
  graph: RoadGraph,
  path: DrivenPath,
  speedKmh: number,
  startAt = DRIVE_START
): Truth[] {
  const { lengthM, truthAt } = measurePath(graph, path);
  const speedMs = speedKmh / 3.6;
  return Array.from({ length: Math.floor(lengthM / speedMs) + 1 }, (_, second) =>
    truthAt(second * speedMs, speedMs, startAt + second * 1000)
  );
}

function redLights(graph: RoadGraph, arcs: readonly number[], startsM: number[], chance: Chance) {
  return arcs.slice(0, -1).flatMap((arc, index) => {
    const crossed = graph.arcsAfter(arc).filter((next) => next !== arcs[index + 1]);
    const hasLights =
      classOf(graph, arc) > RoadClass.trunk &&
      !isTunnel(graph, arc) &&
      crossed.some((other) => classOf(graph, other) <= RoadClass.tertiary);
    const stops = hasLights && chance.happens(RED_LIGHT_CHANCE);
    return stops
      ? [{ atM: startsM[index + 1] - chance.between(8, 30), waitS: chance.between(5, 50) }]
      : [];
  });
}

/**
 * One truth a second, as a person drives: at 70% to 115% of the limit, slowing for bends, waiting
 * at lights, now and then in a jam, and stopping at the end.
 */
export function drivePath(
  graph: RoadGraph,
  path: DrivenPath,
  chance: Chance,
  startAt = DRIVE_START
): Truth[] {
  const { startsM, lengthM, placeAt, truthAt } = measurePath(graph, path);
  const samples = Array.from({ length: Math.ceil(lengthM / BEND_SAMPLE_M) }, (_, i) =>
    placeAt(i * BEND_SAMPLE_M)
  );
  const bendSpeeds = samples.map(() => Infinity);
  for (let i = samples.length - 2; i > 0; i--) {
    const turned = turnDeg(
      bearingDeg(samples[i - 1], samples[i]),
      bearingDeg(samples[i], samples[i + 1])
    );
    const radiusM = BEND_SAMPLE_M / Math.abs((turned * Math.PI) / 180);
    const brakingSquare = bendSpeeds[i + 1] ** 2 + 2 * BRAKING_MS2 * BEND_SAMPLE_M;
    bendSpeeds[i] = Math.sqrt(Math.min(CORNERING_MS2 * radiusM, brakingSquare));
  }
  const stops = [...redLights(graph, path.arcs, startsM, chance), { atM: lengthM, waitS: 3 }];

  const truths: Truth[] = [];
  let [atM, speedMs, jamS] = [0, 0, 0];
  let haste = chance.between(0.7, 1.15);
  while (stops.length > 0) {
    const truth = truthAt(atM, speedMs, startAt + truths.length * 1000);
    truths.push(truth);
    if (chance.happens(1 / 60)) haste = chance.between(0.7, 1.15);
    jamS = chance.happens(JAM_CHANCE_PER_S) ? chance.between(40, 160) : jamS - 1;

    const toStopM = stops[0].atM - atM;
    if (toStopM < 1 && speedMs === 0 && stops[0].waitS-- <= 0) stops.shift();
    const wantedMs = (mappedLimitKmh(graph, truth.arc) / 3.6) * haste * (jamS > 0 ? 0.3 : 1);
    const nextMs = Math.min(
      speedMs + ACCELERATION_MS2,
      Math.max(wantedMs, speedMs - BRAKING_MS2),
      bendSpeeds[Math.round((atM + speedMs) / BEND_SAMPLE_M)] ?? Infinity,
      toStopM < 1 ? 0 : Math.sqrt(2 * BRAKING_MS2 * Math.max(0, toStopM - speedMs))
    );
    atM = Math.min(lengthM, atM + (speedMs + nextMs) / 2);
    speedMs = nextMs;
  }
  return truths;
}
