import type { CarriagewayScene } from '../scene/types';
import { drawRouteArrow } from './arrows';
import { drawBackdrop } from './backdrop';
import type { Framing, Spot } from './canvas';
import { drawLamps } from './props';
import { SPLIT, START, layRoadways, type Roadway, type Roadways } from './roadways';
import { drawAmongScenery } from './scenery';
import { stageFor, type PictureOptions, type Stage } from './stage';
import { drawBarrier, drawNose, drawSupports, type Barrier, type Span } from './structures';
import { drawTollGantry } from './tollGantry';
import { LANE_M, clamp, stations } from './track';
import { drawPortal, drawTrench, drawTrenchLips, drawVault } from './tunnels';

const NEAR_M = 19;
const DECK_HEIGHT_M = 7;
const GANTRY_AT = 29;
const MEDIAN_M = 2.4;

/** A fork, a ramp or a toll gantry, without its signs. */
export function drawCarriageway(scene: CarriagewayScene, options: PictureOptions): Stage {
  const takenAt = scene.branches.findIndex(({ taken }) => taken);
  const level = layRoadways(scene, 0).list;
  const { halfM, lanes } = level[takenAt];
  const middles = Array.from({ length: lanes }, (_, lane) => (lane + 0.5) * LANE_M - halfM);
  const lane = scene.kind === 'toll' ? 0 : middles[takenAt === 0 ? (lanes - 1) >> 1 : lanes >> 1];
  const framing = framingOf(scene, level, level[takenAt].track.at(START, lane).x);
  const stage = stageFor(scene, options, framing, scene.deck === 'elevated' ? -DECK_HEIGHT_M : 0);

  // A ramp stays below the eye, so that its surface and the arrow on it can be seen.
  const roadways = layRoadways(scene, Math.min(6.5, stage.canvas.eye.y * 0.8));
  const { list, nose } = roadways;
  if (scene.deck === 'tunnel') {
    drawVault(stage, list);
    drawRoads(stage, scene, roadways);
  } else {
    drawBackdrop(stage);
    const corridors = list.map(({ track, end, rise }, index) => {
      // Nothing is built over an underpass.
      const span = spanOf(scene, list, index, SPLIT, rise < 0 ? track.end : end);
      const left = index === 0 ? (oncomingOf(scene, list)?.left ?? span.left) : span.left;
      const vergeM = scene.highway ? 2.5 : 0;
      return { ...span, left: left - vergeM, right: span.right + vergeM, clearTo: nose + 70 };
    });
    drawAmongScenery(stage, corridors, () => drawRoads(stage, scene, roadways));
  }

  const { track, end } = list[takenAt];
  const tip = scene.kind === 'toll' ? GANTRY_AT + 8 : Math.min(nose + 17, end - 26);
  drawRouteArrow(
    stage,
    stations(START + 3, tip, 2).map((s) => track.at(s, lane))
  );
  if (scene.kind === 'toll') drawTollGantry(stage, spanOf(scene, list, 0, GANTRY_AT, end), middles);
  return stage;
}

/** The eye is over the route's lane, so that the arrow runs straight up until it parts. */
function framingOf(scene: CarriagewayScene, list: Roadway[], eyeX: number): Framing {
  const widthM = list.reduce((sum, { halfM }) => sum + 2 * halfM, 0);
  if (scene.kind === 'toll') {
    const acrossM = widthM * 0.8 + 4.5;
    return { nearM: NEAR_M, acrossM, eyeX: 0.3, horizon: 0.68 };
  }
  if (scene.deck === 'tunnel') return { nearM: NEAR_M, acrossM: widthM + 3, eyeX: eyeX / 3 };
  const acrossM = Math.max(18, widthM + 9);
  const ahead = list.map(({ track }) => track.at(SPLIT + 30));
  const bearing = ahead.reduce((sum, { x, z }) => sum + (x - eyeX) / z, 0) / ahead.length;
  return {
    nearM: NEAR_M,
    acrossM,
    eyeX,
    pan: clamp((eyeX * 0.3 - bearing * NEAR_M) / acrossM, -0.2, 0.2),
  };
}

function spanOf(
  scene: CarriagewayScene,
  list: Roadway[],
  index: number,
  from: number,
  to: number
): Span {
  const { track, halfM } = list[index];
  const shoulder = (isOuter: boolean, wideM: number) =>
    !isOuter ? 1 : scene.highway ? wideM : 0.6;
  const left = -halfM - shoulder(index === 0, 0.9);
  return { track, from, to, left, right: halfM + shoulder(index === list.length - 1, 1.8) };
}

/** The other direction's lanes, which keep to the leftmost branch if that is the road itself. */
function oncomingOf(
  scene: CarriagewayScene,
  list: Roadway[]
): (Span & { lanes: number }) | undefined {
  const [{ main, rise, lanes, end, tunnelAtM }] = list;
  if (scene.oncoming === 'none' || scene.deck === 'tunnel') return undefined;
  if (!main || list[1]?.main || rise !== 0 || tunnelAtM !== undefined) return undefined;
  const own = spanOf(scene, list, 0, START, end);
  const right = own.left - (scene.oncoming === 'divided' ? MEDIAN_M : -0.4);
  return { ...own, left: right - lanes * LANE_M - 1.2, right, lanes };
}

function barrierOf(scene: CarriagewayScene, isMedian: boolean): Barrier {
  if (scene.deck !== 'ground') return scene.deck === 'tunnel' ? 'wall' : 'parapet';
  return !scene.highway ? 'kerb' : isMedian ? 'parapet' : 'guardrail';
}

function drawRoads(stage: Stage, scene: CarriagewayScene, roadways: Roadways): void {
  const { list, gore, nose } = roadways;
  const { canvas } = stage;
  const oncoming = oncomingOf(scene, list);
  const far = list.map(({ end }, index) => spanOf(scene, list, index, nose, end));
  const near = list.map((_, index) => spanOf(scene, list, index, START, nose + 0.3));
  const isSunken = ({ rise }: Roadway) => rise < 0 && scene.deck === 'ground';
  const drawEdge = (span: Span, index: number, side: 'left' | 'right') => {
    const isMedian = index === 0 && side === 'left';
    if (isMedian && oncoming && scene.oncoming === 'beside') return;
    // Between two bores only the point of the wall shows.
    if (scene.deck === 'tunnel' && index !== (side === 'left' ? 0 : list.length - 1)) return;
    const leavesGround = list[index].rise !== 0 && (span.from >= nose || scene.highway);
    drawBarrier(stage, span, span[side], leavesGround ? 'parapet' : barrierOf(scene, isMedian));
  };

  list.forEach((roadway, index) => {
    if (roadway.tunnelAtM !== undefined && !isSunken(roadway)) drawPortal(stage, far[index], true);
  });
  if (oncoming) drawOncoming(stage, scene, oncoming);
  // Lower roads first, since a higher one may hide them.
  for (const index of [...list.keys()].sort((a, b) => list[a].rise - list[b].rise)) {
    const [roadway, span] = [list[index], far[index]];
    drawSupports(stage, { ...span, from: scene.deck === 'elevated' ? START : nose });
    if (isSunken(roadway)) drawTrench(stage, span);
    if (isSunken(roadway)) drawPortal(stage, span, false);
    canvas.faces(span.track.flat(nose, span.to, span.left, span.right), stage.asphalt);
    drawMarkings(stage, roadway, nose, span.to, [nose, nose], index === 0);
    if (isSunken(roadway)) drawTrenchLips(stage, span);
    else for (const side of ['left', 'right'] as const) drawEdge(span, index, side);
  }

  const last = list.length - 1;
  const surfaces = near.flatMap(({ track, to, left, right }, index) =>
    track.flat(START, to, left - (index > 0 ? 0.6 : 0), right + (index < last ? 0.6 : 0))
  );
  canvas.faces(surfaces, stage.asphalt);
  list.forEach((roadway, index) => {
    const edgesFrom: [number, number] = [index > 0 ? gore : START, index < last ? gore : START];
    drawMarkings(stage, roadway, START, nose + 0.4, edgesFrom, index === 0);
    if (index > 0) drawGore(stage, list[index - 1], roadway, roadways, scene.deck === 'tunnel');
  });
  drawEdge(near[0], 0, 'left');
  drawEdge(near[last], last, 'right');
  if (scene.deck !== 'tunnel' && !isSunken(list[last])) {
    drawLamps(stage, list[last].track, 40, list[last].end, far[last].right + 0.4);
  }
}

function drawMarkings(
  { canvas, palette }: Stage,
  { track, halfM, lanes }: Roadway,
  from: number,
  to: number,
  edgesFrom: [left: number, right: number],
  isLeftmost: boolean
): void {
  const dividers = Array.from({ length: lanes - 1 }, (_, i) => (i + 1) * LANE_M - halfM);
  const worn = [-halfM, ...dividers].flatMap((edge) =>
    track.line(from, Math.min(to - 0.4, 110), edge + LANE_M / 2, 1.9)
  );
  canvas.faces(worn, palette.shadow, 0.05);
  canvas.faces(
    [...dividers.flatMap((x) => track.dashes(from, to, x)), ...track.line(edgesFrom[1], to, halfM)],
    palette.paint
  );
  canvas.faces(track.line(edgesFrom[0], to, -halfM), isLeftmost ? palette.yellow : palette.paint);
}

/** The short dashes before two branches part, and the chevrons between them. */
function drawGore(
  stage: Stage,
  left: Roadway,
  right: Roadway,
  { dashes, gore, nose }: Roadways,
  inTunnel: boolean
): void {
  const edges = (s: number) => [left.track.at(s, left.halfM), right.track.at(s, -right.halfM)];
  const middle = (s: number): Spot => {
    const [a, b] = edges(s);
    return { x: (a.x + b.x) / 2, y: 0, z: (a.z + b.z) / 2 };
  };

  const chevrons = left.track.every(gore + (nose - gore) * 0.35, nose - 0.6, 2.6).map((s) => {
    const [[a, b], [c, d]] = [edges(s), edges(s + 1)];
    return [middle(s - 1.8), a, c, middle(s - 0.8), d, b];
  });
  const [{ track }, across] = left.main ? [left, left.halfM] : [right, -right.halfM];
  stage.canvas.faces(
    [...chevrons, ...track.dashes(dashes, gore, across, 2.4, 0.36)],
    stage.palette.paint
  );
  drawNose(stage, middle(nose), inTunnel);
}

function drawOncoming(stage: Stage, scene: CarriagewayScene, span: Span & { lanes: number }): void {
  const { canvas, palette } = stage;
  const { track, from, to, left, right, lanes } = span;
  const dividers = Array.from({ length: lanes - 1 }, (_, i) => left + 0.6 + (i + 1) * LANE_M);
  drawSupports(stage, span);
  canvas.faces(track.flat(from, to, left, right), stage.asphalt);
  canvas.faces(
    [...track.line(from, to, left + 0.6), ...dividers.flatMap((x) => track.dashes(from, to, x))],
    palette.paint
  );
  canvas.faces(track.line(from, to, right - 0.6), palette.yellow);
  drawBarrier(stage, span, left, barrierOf(scene, false));
  if (scene.oncoming !== 'divided') return;
  drawBarrier(stage, span, right + 0.35, barrierOf(scene, true));
  if (scene.deck !== 'ground') return;
  canvas.faces(track.wall(from, to, right + MEDIAN_M - 0.6, 0, 1.25), palette.leaf);
  canvas.faces(track.flat(from, to, right + 0.6, right + MEDIAN_M - 0.6, 1.25), palette.leafLit);
}
