import { NodeFlag } from '@shunlu/engine/graph/types';
import type { Tags } from '../../osm/feature';
import { parseConditional, parseHours, whenTrue, type Conditional } from './conditions';
import { ALWAYS, NEVER, type Week } from './week';

type Access = 'open' | 'endsOnly' | 'closed';

export const DIRECTIONS = ['forward', 'backward'] as const;
export type Direction = (typeof DIRECTIONS)[number];

function byValue<T extends string>(groups: Record<T, string>): Map<string | undefined, T> {
  const entries = Object.entries(groups) as [T, string][];
  return new Map(entries.flatMap(([to, values]) => values.split(' ').map((v) => [v, to] as const)));
}

/** From the most general to the most exact, which wins. */
const ACCESS_KEYS = ['access', 'vehicle', 'motor_vehicle', 'motorcar'];

const ACCESS = byValue<Access>({
  open: 'yes permissive designated official public',
  endsOnly: 'private permit destination customers delivery residents employees discouraged',
  closed: 'no agricultural forestry emergency military psv bus taxi hgv motorcycle moped',
});

/** A way that is "designated" for one of these, and doesn't mention cars, is not for cars. */
const TWO_WHEELERS = ['motorcycle', 'moped', 'mofa'];
const OTHER_USERS = [...TWO_WHEELERS, 'bus', 'psv', 'bicycle'];

/** Many ways say only in their name who may use them. The first match counts. */
const ACCESS_BY_NAME: [RegExp, Access][] = [
  [/[汽氣]、?機車|汽車|小型車|禁[行止]機|機車禁/, 'open'],
  [/機慢?車(?!行|廠|庫|店)|(慢車|公車|客車|貨櫃車|自行車|行人)專用/, 'closed'],
  [/廢棄|緊急[連聯]絡道|避難坡道/, 'closed'],
];

/** The least that lets an ordinary car through, in metres. */
const CAR_NEEDS = { maxwidth: 1.8, maxheight: 1.7 };

const BARRIERS = byValue({
  open: 'no entrance toll_booth border_control cattle_grid height_restrictor sally_port arch kerb',
  endsOnly: 'gate lift_gate swing_gate sliding_gate hampshire_gate sliding_beam checkpoint yes',
});

const ONE_WAYS = byValue({
  forward: 'yes true 1',
  backward: '-1 reverse',
  both: 'no false 0 alternating',
  // Its direction changes. Only a timetable in `oneway:conditional` makes it usable.
  neither: 'reversible',
});

const isTooTight = (tags: Tags) =>
  Object.entries(CAR_NEEDS).some(([key, least]) => {
    const metres = /^[\d.]+(?= ?m?$)/.exec(tags[key] ?? '');
    return metres !== null && +metres[0] > 0 && +metres[0] < least;
  });

/** What a way that doesn't mention cars says of them by other means. */
function impliedAccess(tags: Tags): Access | undefined {
  if (ACCESS.has(tags.motorcar)) return undefined;
  const isDesignated = tags.access === 'designated' || tags.vehicle === 'designated';
  const isForOthers =
    TWO_WHEELERS.some((key) => tags[key] === 'designated') ||
    (isDesignated && OTHER_USERS.some((key) => ACCESS.get(tags[key]) === 'open'));
  return isForOthers ? 'closed' : ACCESS_BY_NAME.find(([name]) => name.test(tags.name ?? ''))?.[1];
}

const keysFor = (direction: Direction) =>
  ACCESS_KEYS.flatMap((stem) => [stem, `${stem}:${direction}`]).map((key) => [
    key,
    `${key}:conditional`,
  ]);
const DIRECTED_KEYS = { forward: keysFor('forward'), backward: keysFor('backward') };

function taggedAccess(tags: Tags, direction: Direction, dataDate: string) {
  let usual: Access | undefined;
  let conditionals: Conditional[] = [];
  for (const [key, timedKey] of DIRECTED_KEYS[direction]) {
    if (ACCESS.has(tags[key])) [usual, conditionals] = [ACCESS.get(tags[key]), []];
    conditionals.push(...parseConditional(tags[timedKey], dataDate));
  }
  return { usual, conditionals: conditionals.filter(({ value }) => ACCESS.has(value)) };
}

function whenWithTheFlow(tags: Tags, direction: Direction, dataDate: string): Week {
  const keys = ['oneway:motorcar', 'oneway:motor_vehicle', 'oneway:vehicle', 'oneway'];
  const isImplied =
    tags.highway === 'motorway' || /^(roundabout|circular)$/.test(tags.junction ?? '');
  const usual = keys.map((key) => tags[key]).find((value) => ONE_WAYS.has(value));
  const allows = (value: string) => [direction, 'both'].includes(ONE_WAYS.get(value) ?? '');
  const conditionals = keys
    .toReversed()
    .flatMap((key) => parseConditional(tags[`${key}:conditional`], dataDate))
    .filter(({ value }) => ONE_WAYS.has(value));
  return whenTrue(allows(usual ?? (isImplied ? 'yes' : 'no')), conditionals, allows);
}

/** When a car may drive a way in one direction, and whether only at the ends of its trip. */
export function wayAccess(tags: Tags, direction: Direction, dataDate: string) {
  if (impliedAccess(tags) === 'closed' || isTooTight(tags)) return { open: NEVER, endsOnly: false };
  const { usual = 'open', conditionals } = taggedAccess(tags, direction, dataDate);
  const when = (test: (access?: Access) => boolean) =>
    whenTrue(test(usual), conditionals, (value) => test(ACCESS.get(value)));
  const flow = whenWithTheFlow(tags, direction, dataDate);
  // A road that is public at some hours is shut at the others, even to those with business there.
  const isPublic = usual === 'endsOnly' ? NEVER : when((access) => access === 'open');
  const open = flow & (isPublic || when((access) => access !== 'closed'));
  return { open, endsOnly: open !== NEVER && isPublic === NEVER };
}

/** The `NodeFlag` for a barrier. One of a kind that the table doesn't name stops cars. */
export function barrierFlag(tags: Tags, isOnMainRoad: boolean): number {
  if (!tags.barrier) return 0;
  const kind = tags.locked === 'yes' ? undefined : BARRIERS.get(tags.barrier);
  // `access=yes` on a bollard speaks of those who fit past it.
  const keys = kind ? ACCESS_KEYS : ACCESS_KEYS.slice(1);
  const tagged = keys.map((key) => ACCESS.get(tags[key])).findLast(Boolean);
  // A gate across a main road is for floods and landslides, and stands open.
  const access = tagged ?? (kind && isOnMainRoad ? 'open' : kind) ?? 'closed';
  if (access === 'closed' || isTooTight(tags)) return NodeFlag.blocked;
  return access === 'endsOnly' ? NodeFlag.gate : 0;
}

export const isTimedBarrier = (tags: Tags) =>
  Boolean(tags.barrier) &&
  Object.keys(tags).some((key) => /^opening_hours$|:conditional$/.test(key));

/** When a barrier is not shut, for the cars that its `barrierFlag` lets by. */
export function barrierHours(tags: Tags, dataDate: string): Week {
  const { conditionals } = taggedAccess(tags, 'forward', dataDate);
  const allowed = whenTrue(true, conditionals, (value) => ACCESS.get(value) !== 'closed');
  return allowed & (parseHours(tags.opening_hours ?? '') || ALWAYS);
}
