import type { LaneArrow } from '@shunlu/engine/graph/types';
import type { RouteStep } from '@shunlu/engine/maneuvers/types';

/** Drawn in a square of `ARROW_BOX`, going right. A mirror makes it go left. */
export interface ArrowShape {
  shaft: string;
  /** The middle of the head's base, and its heading. */
  head: [x: number, y: number, deg: number];
  /** The roads not taken. */
  ghost?: string;
  /** Finer lines, for a crowded drawing. */
  weight?: number;
  mirrored?: boolean;
}

export const ARROW_BOX = 48;

type Bend = 'straight' | 'slight' | 'turn' | 'sharp' | 'uturn';

const ALONE: Record<Bend, ArrowShape> = {
  straight: { shaft: 'M24 45V16', head: [24, 17, 0] },
  slight: { shaft: 'M16 45V32q0-5 3.5-8.5L28 15', head: [27.5, 15.5, 45] },
  turn: { shaft: 'M10 45V29a12 12 0 0 1 12-12h10', head: [31, 17, 90] },
  sharp: { shaft: 'M11 45V15a6 6 0 0 1 10.2-4.2L33 22.5', head: [32.5, 22, 135] },
  uturn: { shaft: 'M11 45V19a11 11 0 0 1 22 0v10', head: [33, 28, 180] },
};

/** For a lane with several arrows, which share one stem. */
const BRANCHES: Record<Bend, ArrowShape> = {
  straight: { shaft: 'M24 46V12', head: [24, 13, 0] },
  slight: { shaft: 'M24 46V37q0-4 3-7l10-10', head: [36.5, 20.5, 45] },
  turn: { shaft: 'M24 46V37a9 9 0 0 1 9-9h4', head: [36, 28, 90] },
  sharp: { shaft: 'M24 46V28a4 4 0 0 1 7-3l7 7', head: [37.5, 31.5, 135] },
  uturn: { shaft: 'M24 46V34a7 7 0 0 1 14 0v3', head: [38, 36, 180] },
};

const FORK: ArrowShape = {
  shaft: 'M22 45V35q0-6 4-10l8-8',
  head: [33.5, 17.5, 45],
  ghost: 'M22 35q0-6-4-10L5 12',
};
const MIDDLE_FORK: ArrowShape = {
  ...ALONE.straight,
  ghost: 'M24 42q0-6-4-9L5 22M24 42q0-6 4-9l15-11',
};
const PEEL_OFF: ArrowShape = {
  shaft: 'M13 45V39q0-6 4-10l14-14',
  head: [30.5, 15.5, 45],
  ghost: 'M13 40V4',
};
const MERGE: ArrowShape = {
  shaft: 'M13 45v-2q0-5 4-8l7-6q4-3 4-9v-4',
  head: [28, 17, 0],
  ghost: 'M28 20V45',
};

const BEND_DEG: Record<Bend, number> = {
  straight: 0,
  slight: 45,
  turn: 90,
  sharp: 125,
  uturn: 135,
};
const RING = { centre: 24, radius: 8.5, exit: 14.5 };

/** Traffic in Taiwan goes round anticlockwise, so a left exit is not a right one's mirror image. */
function roundabout(exitDeg: number): ArrowShape {
  const { centre, radius, exit } = RING;
  const angle = (exitDeg * Math.PI) / 180;
  const out = (r: number) => [centre + r * Math.sin(angle), centre - r * Math.cos(angle)] as const;
  const longWay = Number(exitDeg < 0);
  return {
    shaft: `M${centre} 47V${centre + radius}A${radius} ${radius} 0 ${longWay} 0 ${out(radius)}L${out(exit + 1)}`,
    head: [...out(exit), exitDeg],
    ghost: `M${centre} ${centre + radius}a${radius} ${radius} 0 1 1 0.01 0`,
    weight: 0.7,
  };
}

function bendOf({ maneuver, side, sharpness }: RouteStep): Bend {
  if (maneuver === 'uturn') return 'uturn';
  return side ? (sharpness ?? 'turn') : 'straight';
}

export function stepShape(step: RouteStep): ArrowShape {
  const { form, side } = step;
  const bend = bendOf(step);
  // Cars keep right, so a U-turn goes left unless it says otherwise.
  const mirrored = side !== 'right';
  if (form === 'roundabout') return roundabout(BEND_DEG[bend] * (mirrored ? -1 : 1));
  if (form === 'merge') return { ...MERGE, mirrored };
  if (form === 'fork' && bend !== 'uturn') return { ...(side ? FORK : MIDDLE_FORK), mirrored };
  const peelsOff = (form === 'exit' || form === 'enter') && bend === 'slight';
  return { ...(peelsOff ? PEEL_OFF : ALONE[bend]), mirrored };
}

const LANE_BENDS: Record<LaneArrow, [Bend, mirrored: boolean]> = {
  uturn: ['uturn', true],
  sharpLeft: ['sharp', true],
  left: ['turn', true],
  slightLeft: ['slight', true],
  straight: ['straight', false],
  slightRight: ['slight', false],
  right: ['turn', false],
  sharpRight: ['sharp', false],
};

export function laneShape(arrow: LaneArrow, sharesLane: boolean): ArrowShape {
  const [bend, mirrored] = LANE_BENDS[arrow];
  return sharesLane ? { ...BRANCHES[bend], weight: 0.8, mirrored } : { ...ALONE[bend], mirrored };
}
