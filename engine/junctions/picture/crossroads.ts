import type { LaneArrow } from '../../graph/types';
import type { IntersectionScene } from '../scene/types';
import { drawRouteArrow, turnArrow } from './arrows';
import { drawBackdrop } from './backdrop';
import { bend, type Point, type Spot } from './canvas';
import { CORNER_M, GUTTER_M, NEAR_M, ZEBRA_M, laneMiddle, layLegs, type Leg } from './legs';
import { drawSignal, drawViaduct } from './overhead';
import { drawLamps } from './props';
import { drawAmongScenery } from './scenery';
import { stageFor, type PictureOptions, type Stage } from './stage';
import { LANE_M, RADIANS, clamp } from './track';

const PAVEMENT_M = 3;

// prettier-ignore
const ARROW_DEG: Record<LaneArrow, number> = {
  uturn: -180, sharpLeft: -135, left: -90, slightLeft: -30,
  straight: 0, slightRight: 30, right: 90, sharpRight: 135,
};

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
