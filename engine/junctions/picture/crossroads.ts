import type { LaneArrow } from '../../graph/types';
import type { IntersectionScene, Street } from '../scene/types';
import { drawRouteArrow, turnArrow } from './arrows';
import { drawBackdrop } from './backdrop';
import { WIDTH, bend, box, ellipse, rounded, type Point, type Spot } from './canvas';
import { drawLamps } from './props';
import { drawAmongScenery } from './scenery';
import { stageFor, type PictureOptions, type Stage } from './stage';
import { LANE_M, RADIANS, Track, clamp, ease, headingOn, stations } from './track';

const NEAR_M = 21;
/** The length of the approach that shows before the crossing. */
const RUN_UP_M = 11;
const MEDIAN_M = 2.4;
const GUTTER_M = 0.8;
const PAVEMENT_M = 3;
const CORNER_M = 4;
const ZEBRA_M = 3.4;

// prettier-ignore
const ARROW_DEG: Record<LaneArrow, number> = {
  uturn: -180, sharpLeft: -135, left: -90, slightLeft: -30,
  straight: 0, slightRight: 30, right: 90, sharpRight: 135,
};

/** A street laid out from the intersection's middle. Traffic leaves on its right. */
interface Leg extends Street {
  track: Track;
  halfM: number;
  /** Across the street: the middle of its median or centre line. */
  centre: number;
  medianM: number;
  /** Along the street: where it meets its neighbours' kerbs, and where its zebra crossing begins. */
  corners: [left: number, right: number];
  mouth: number;
}

function layLegs(streets: readonly Street[]): Leg[] {
  const sized = streets.map((street) => {
    const medianM = street.divided && street.lanesIn > 0 && street.lanesOut > 0 ? MEDIAN_M : 0;
    const halfM = (Math.max(1, street.lanesIn + street.lanesOut) * LANE_M + medianM) / 2 + GUTTER_M;
    return { ...street, medianM, halfM, centre: ((street.lanesIn - street.lanesOut) * LANE_M) / 2 };
  });
  const cornered = sized.map((street, index) => {
    const reach = (step: number) => {
      const other = sized[(index + step + sized.length) % sized.length];
      const between = ((step * (other.angleDeg - street.angleDeg) + 360) % 360) * RADIANS;
      if (between > 2.7 || between === 0) return 0;
      return clamp((other.halfM + street.halfM * Math.cos(between)) / Math.sin(between), 0, 26);
    };
    const corners: Leg['corners'] = [reach(-1), reach(1)];
    return { ...street, corners, mouth: Math.max(...corners) + CORNER_M * 0.6 };
  });
  const middle = { x: 0, y: 0, z: NEAR_M + RUN_UP_M + ZEBRA_M + cornered[0].mouth };
  return cornered.map((leg, index) => {
    const heading = (s: number) =>
      leg.angleDeg +
      clamp(headingOn(leg.curve, s), -35, 35) * ease(s, leg.mouth + 8, leg.mouth + 60);
    const lengthM = index === 0 ? middle.z - 10 : Math.abs(leg.angleDeg) < 60 ? 420 : 110;
    return { ...leg, track: new Track(middle, stations(0, lengthM, 8), heading) };
  });
}

/** An intersection at street level, without its signs. */
export function drawCrossroads(scene: IntersectionScene, options: PictureOptions): Stage {
  const legs = layLegs(scene.streets);
  const [approach] = legs;
  const exit = legs.find(({ taken }) => taken) ?? approach;
  const course = courseThrough(approach, exit, scene.laneArrows);
  const acrossM = Math.max(22, approach.halfM * 2 + 6);
  const stage = stageFor(scene, options, {
    nearM: NEAR_M,
    acrossM,
    eyeX: course[0].x * 0.8,
    pan: (course[0].x * 0.4) / acrossM - 0.05 * Math.sin(exit.angleDeg * RADIANS),
  });
  drawBackdrop(stage);
  const corridors = legs.map(({ track, halfM, mouth }) => ({
    track,
    from: mouth + 4,
    to: track.end,
    left: -halfM,
    right: halfM,
    clearTo: mouth + 22,
  }));
  drawAmongScenery(stage, corridors, () => {
    if (scene.setting === 'town' || scene.setting === 'city')
      drawSurface(stage, legs, PAVEMENT_M, stage.palette.pavement);
    drawSurface(stage, legs, 0.45, stage.palette.concreteLit);
    drawSurface(stage, legs, 0, stage.asphalt);
    for (const leg of legs) drawMarkings(stage, leg, scene.signals);
    drawLaneArrows(stage, approach, scene.laneArrows ?? []);
    for (const { track, mouth, halfM, angleDeg } of legs) {
      if (Math.abs(angleDeg) < 45) drawLamps(stage, track, mouth + 10, track.end, halfM + 0.6);
    }
  });
  if (scene.viaductDeg !== undefined) drawViaduct(stage, legs, scene.viaductDeg);
  if (scene.signals) drawSignal(stage, legs);
  drawRouteArrow(stage, course);
  return stage;
}

const onGround = ([x, z]: Point): Spot => ({ x, y: 0, z });
const inPlan = ({ x, z }: Spot): Point => [x, z];

/** All the streets, wider by a margin, with the corners between them rounded. */
function drawSurface({ canvas }: Stage, legs: Leg[], marginM: number, paint: string): void {
  const hub = legs.flatMap((leg, index) => {
    const next = legs[(index + 1) % legs.length];
    const kerb = (of: Leg, side: 0 | 1, onM: number) =>
      inPlan(
        of.track.at(
          of.corners[side] * (1 + marginM / of.halfM) + onM,
          (side ? 1 : -1) * (of.halfM + marginM)
        )
      );
    const radiusM = CORNER_M - marginM * 0.7;
    return bend(kerb(leg, 1, radiusM), kerb(leg, 1, 0), kerb(next, 0, radiusM)).map(onGround);
  });
  const streets = legs.flatMap(({ track, halfM, corners }) =>
    track.flat(Math.min(...corners), track.end, -halfM - marginM, halfM + marginM)
  );
  canvas.faces([hub], paint);
  canvas.faces(streets, paint);
}

/** The middle of a lane, counted from the centre line: from 1 leaving, and from -1 arriving. */
function laneMiddle({ centre, medianM }: Leg, lane: number): number {
  return centre + Math.sign(lane) * (medianM / 2 - LANE_M / 2) + lane * LANE_M;
}

function drawMarkings({ canvas, palette }: Stage, leg: Leg, hasZebra: boolean): void {
  const { track, halfM, centre, medianM, mouth, lanesIn, lanesOut } = leg;
  const stop = mouth + ZEBRA_M + 1.2;
  const white = [-1, 1].flatMap((side) =>
    track.line(stop, track.end, side * (halfM - GUTTER_M), 0.15)
  );
  for (let x = -halfM + 0.9; hasZebra && x < halfM - 0.6; x += 1.1)
    white.push(...track.line(mouth, mouth + ZEBRA_M, x, 0.55));
  if (lanesIn > 0)
    white.push(...track.flat(stop, stop + 0.5, GUTTER_M - halfM, centre - medianM / 2));
  for (let lane = 1 - lanesIn; lane < lanesOut; lane++) {
    if (lane !== 0)
      white.push(
        ...track.dashes(stop, 120, laneMiddle(leg, lane) + (Math.sign(lane) * LANE_M) / 2)
      );
  }
  canvas.faces(white, palette.paint);

  if (medianM > 0) {
    canvas.faces(
      [
        ...track.line(stop, track.end, centre, medianM - 0.3),
        track.board(stop, centre - 1.05, centre + 1.05, 0, 0.25),
      ],
      palette.concreteShade
    );
    canvas.faces(
      track.flat(stop, track.end, centre - 1.05, centre + 1.05, 0.25),
      palette.concreteLit
    );
    canvas.faces(
      track.flat(stop + 0.4, track.end, centre - 0.8, centre + 0.8, 0.25),
      palette.grass
    );
  } else if (lanesIn > 0 && lanesOut > 0) {
    canvas.faces(
      [-0.16, 0.16].flatMap((x) => track.line(stop, track.end, centre + x, 0.15)),
      palette.yellow
    );
  }
}

function drawLaneArrows({ canvas, palette }: Stage, approach: Leg, lanes: LaneArrow[][]): void {
  const shapes = lanes.slice(0, approach.lanesIn).flatMap((arrows, index) => {
    const { x, z } = approach.track.at(
      approach.mouth + ZEBRA_M + 5.5,
      laneMiddle(approach, -1 - index)
    );
    return arrows.map((arrow) => {
      const shape = turnArrow(ARROW_DEG[arrow], 0.07);
      // Arrows that share a lane share their tail.
      const tail = arrows.length > 1 ? (shape[0][0] + shape[shape.length - 1][0]) / 2 : 0;
      const lengthM = arrows.length > 1 && arrow !== 'straight' ? 2.6 : 4.6;
      return shape.map(([across, back]) =>
        onGround([x + (across - tail) * 1.6, z - 2.3 + (0.5 - back) * lengthM])
      );
    });
  });
  canvas.faces(shapes, palette.paint);
}

/** Taiwan's signals hang sideways from an arm on the far side of the intersection. */
function drawSignal({ canvas, palette }: Stage, legs: Leg[]): void {
  const [approach] = legs;
  const ahead = legs.find(({ angleDeg }) => Math.abs(angleDeg) < 25);
  const farM = Math.max(...legs.map(({ halfM }) => halfM)) + 1.5;
  const isTee = legs.every(({ angleDeg }) => Math.abs(angleDeg) > 70);
  const foot =
    ahead?.track.at(ahead.mouth + 2, ahead.halfM + 0.8) ??
    (isTee && approach.track.at(-farM, -approach.halfM));
  if (!foot) return;
  const [x, ground] = canvas.project(foot);
  // Larger than life across a wide road, where it would be a speck.
  const scale = Math.max(canvas.scaleAt(foot.z), WIDTH / 58);
  const armM = clamp((ahead ?? approach).halfM * 0.6, 3.6, 5.5);
  const part = (leftM: number, topM: number, widthM: number, heightM: number) =>
    box(x + leftM * scale, ground - topM * scale, widthM * scale, heightM * scale);
  canvas.fill([part(-0.15, 6.9, 0.3, 6.9), part(-armM, 6.4, armM, 0.2)], palette.steel);
  canvas.fill([rounded(part(-armM - 1.4, 6.85, 3.1, 1.1), scale * 0.4)], palette.shadow);
  palette.signalLenses.forEach((color, lens) =>
    canvas.fill(
      [ellipse(x + (lens * 0.95 - armM - 0.8) * scale, ground - 6.3 * scale, 0.37 * scale)],
      color
    )
  );
}

function isInLane({ track, halfM, centre, medianM }: Leg, { x, z }: Spot): boolean {
  const middle = track.at(0);
  const offM = (across: number) => {
    const spot = track.at(Math.hypot(x - middle.x, z - middle.z), across);
    return Math.hypot(x - spot.x, z - spot.z);
  };
  return offM(0) < halfM && offM(centre) > medianM / 2;
}

/** A viaduct over the intersection, just above the eye, with its piers clear of the streets. */
function drawViaduct({ canvas, palette }: Stage, legs: Leg[], angleDeg: number): void {
  const heading = Math.abs(angleDeg) > 90 ? angleDeg - 180 * Math.sign(angleDeg) : angleDeg;
  const middle = legs[0].track.at(0);
  const backM = Math.min(120, (middle.z - 6) / Math.cos(heading * RADIANS));
  const start = new Track(middle, [0, 1], () => heading).at(-backM);
  const track = new Track(start, stations(0, 420, 12), () => heading);
  const soffit = canvas.eye.y + 1.2 + 2.5 * Math.cos(heading * RADIANS) ** 2;
  const clearM = Math.max(...legs.map(({ mouth }) => mouth)) + ZEBRA_M + 4;
  const piers = [-2, -1, 1, 2, 3, 4, 5]
    .map((n) => track.at(backM + Math.sign(n) * (clearM - 26) + n * 26))
    .filter((pier) => pier.z > middle.z - 10 && !legs.some((leg) => isInLane(leg, pier)))
    .sort((a, b) => b.z - a.z);
  canvas.faces(
    [-5, 5].flatMap((x) => track.wall(0, track.end, x, soffit, soffit + 2.2)),
    palette.concreteLit
  );
  canvas.faces(track.flat(0, track.end, -5, 5, soffit), palette.concreteShade);
  canvas.faces(track.flat(0, track.end, -5, 5), palette.shadow, 0.16);
  for (const pier of piers) {
    const upright = new Track(pier, [0, 1], () => 0);
    canvas.faces(
      [upright.board(0, -0.9, 0.9, 0, soffit), upright.board(0, -2.4, 2.4, soffit - 1, soffit)],
      palette.concrete
    );
    canvas.faces([upright.board(0, 0.45, 0.9, 0, soffit - 1)], palette.concreteShade);
  }
}

function courseThrough(approach: Leg, exit: Leg, laneArrows: LaneArrow[][] = []): Spot[] {
  const side = exit.angleDeg > 25 ? 1 : exit.angleDeg < -25 ? -1 : 0;
  const painted = laneArrows.map((arrows) =>
    arrows.some((arrow) => Math.sign(ARROW_DEG[arrow]) === side)
  );
  const tagged = (side > 0 ? painted.lastIndexOf(true) : painted.indexOf(true)) + 1;
  const laneOf = (count: number) =>
    Math.max(1, side > 0 ? count : side < 0 ? 1 : Math.ceil(count / 2));
  const inLane = laneMiddle(
    approach,
    -Math.min(tagged || laneOf(approach.lanesIn), approach.lanesIn)
  );
  const outLane = laneMiddle(exit, laneOf(exit.lanesOut));
  const arriving = (s: number) => inPlan(approach.track.at(s, inLane));
  const leaving = (s: number) => inPlan(exit.track.at(s, outLane));
  const start = arriving(approach.track.end - 6);

  if (exit === approach) {
    const [from, apex] = [arriving(approach.mouth + 2), arriving(approach.mouth - 6)];
    const x = Math.min(leaving(0)[0], from[0] - 7);
    const top: Point = [(from[0] + x) / 2, apex[1]];
    const loop = [...bend(from, apex, top), ...bend(top, [x, apex[1]], [x, from[1]]).slice(1)];
    return [start, ...loop, [x, from[1] - 2] as const].map(onGround);
  }
  // Where the two lanes' lines meet, unless they are nearly in line.
  const meets = side
    ? clamp((start[0] - leaving(0)[0]) / Math.sin(exit.angleDeg * RADIANS), -18, 22)
    : 0;
  const corner: Point = [start[0], Math.max(leaving(meets)[1], NEAR_M + 9)];
  const tip = Math.max(meets + 8, Math.min(exit.mouth + 1, meets + 15));
  return [
    start,
    ...bend([start[0], corner[1] - 8], corner, leaving(meets + 6), 12),
    leaving(tip),
  ].map(onGround);
}
