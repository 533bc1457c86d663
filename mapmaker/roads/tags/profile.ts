import type { Signs } from '@shunlu/engine/graph/layout';
import { RoadClass, RoadFlag, type Schedule } from '@shunlu/engine/graph/types';
import type { Name } from '@shunlu/engine/text/language';
import type { Tags } from '../../osm/feature';
import { DIRECTIONS, wayAccess } from './access';
import { postedLimitKmh } from './limits';
import { nameOf, refsOf } from './names';
import { signsOf } from './signs';
import { ALWAYS, NEVER, outside, toSchedule } from './week';

/** All that a way's tags tell a driver. Each pair is along the way, then against it. */
export interface Profile {
  roadClass: RoadClass;
  flags: number;
  level: number;
  name?: Name;
  refs: string[];
  postedKmh: (number | undefined)[];
  signs: Signs[];
  closed: (Schedule | undefined)[];
  /** A freeway or a fast road's ramp that has no `oneway` tag. */
  isFlowUnsaid: boolean;
  isTaggedTwoWay: boolean;
}

const CLASS_OF_HIGHWAY = new Map<string | undefined, RoadClass>([
  ['motorway', RoadClass.motorway],
  ['trunk', RoadClass.trunk],
  ['primary', RoadClass.primary],
  ['secondary', RoadClass.secondary],
  ['tertiary', RoadClass.tertiary],
  ['unclassified', RoadClass.unclassified],
  ['residential', RoadClass.residential],
  ['living_street', RoadClass.alley],
  ['service', RoadClass.service],
  // Of unknown kind, so not to be relied on.
  ['road', RoadClass.service],
  ['track', RoadClass.track],
]);

type TagTest = Record<string, RegExp>;

/** Any one of these makes a way no road to drive on. */
const NOT_IN_USE: TagTest = {
  area: /^yes$/,
  // With a class for its value, the tag was left behind when `highway=construction` was changed.
  construction: /^yes$/,
  disused: /^yes$/,
  abandoned: /^yes$/,
  impassable: /^yes$/,
  smoothness: /^impassable$/,
  service: /^(emergency_access|busway|bus)$/,
};

/** Any one test sets its flag. */
const FLAG_TESTS: [flag: number, TagTest][] = [
  [RoadFlag.ramp, { highway: /_link$/ }],
  [RoadFlag.tunnel, { tunnel: /^(?!no$|building_passage$)/ }],
  [RoadFlag.bridge, { bridge: /^(?!no$)/ }],
  [RoadFlag.viaduct, { bridge: /^viaduct$/ }],
  [RoadFlag.roundabout, { junction: /^(roundabout|circular)$/ }],
  // 中橫便道 is open to permit holders alone, whatever a part of it may be tagged.
  [RoadFlag.endsOnly, { service: /^(private|driving_learning)$/, name: /中橫便道|臨37線/ }],
  [
    RoadFlag.premises,
    {
      service: /^(parking|parking_aisle|driveway|drive-through|rest_area|fuel)$/,
      name: /(服務區|休息站|地磅站|停車場|加油站)(?!.*(聯[外絡]|[路街巷]))/,
    },
  ],
  [
    RoadFlag.unpaved,
    {
      surface:
        /^(unpaved|compacted|(fine_)?gravel|pebblestone|rock|ground|dirt|earth|grass|mud|sand)$/,
      tracktype: /^grade[2-5]$/,
      smoothness: /^(very_bad|(very_)?horrible)$/,
    },
  ],
  [RoadFlag.narrow, { narrow: /^yes$/, name: /(步道|自行車道|單車道)$/ }],
];

/** One car fills a road narrower than this, in metres. */
const NARROW_BELOW_M = 3;
const MAX_LEVEL = 5;

const TOLLED_FREEWAYS = ['1', '3', '3甲', '5'];

/** For a stretch of freeway that lacks its number. */
const FREEWAY_NAMES: [RegExp, ref: string][] = [
  [/[台臺]北聯絡線|國道[3三]號?甲/, '3甲'],
  [/中山高速公路|汐止五股高架|五股楊梅高架|國道[1一]號$/, '1'],
  [/福爾摩沙高速公路|國道[3三]號$/, '3'],
  [/蔣渭水高速公路|北宜高速公路|國道[5五]號$/, '5'],
];

function matches(tags: Tags, test: TagTest): boolean {
  for (const key in test) if (tags[key] && test[key].test(tags[key])) return true;
  return false;
}

/** `2027` and `2027-03` count from their first day: mappers leave them on when a road opens. */
function opensAfter({ opening_date: date }: Tags, dataDate: string): boolean {
  const [, year, month = '1', day = '1'] =
    /^(\d{4})(?:[-/.](\d\d?))?(?:[-/.](\d\d?))?/.exec(date ?? '') ?? [];
  return Boolean(year) && `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` > dataDate;
}

function classOf(tags: Tags): RoadClass | undefined {
  const tagged = CLASS_OF_HIGHWAY.get(tags.highway?.replace(/_link$/, ''));
  if (tagged !== RoadClass.service && tagged !== RoadClass.residential) return tagged;
  const isAlley = tags.service ? tags.service === 'alley' : /[巷弄衖]$/.test(tags.name ?? '');
  return isAlley ? RoadClass.alley : tagged;
}

function levelOf(tags: Tags, flags: number): number {
  const layer = Math.max(-MAX_LEVEL, Math.min(MAX_LEVEL, parseInt(tags.layer ?? '') || 0));
  if (flags & RoadFlag.tunnel) return Math.min(layer, -1);
  return flags & RoadFlag.bridge ? Math.max(layer, 1) : layer;
}

/** Reads a way's tags, if it is a road that a car may ever drive on. */
export function profileOf(tags: Tags, dataDate: string): Profile | undefined {
  const roadClass = classOf(tags);
  if (roadClass === undefined || matches(tags, NOT_IN_USE) || opensAfter(tags, dataDate)) return;
  const access = DIRECTIONS.map((direction) => wayAccess(tags, direction, dataDate));
  const isOpen = access.map(({ open }) => open !== NEVER);
  if (!isOpen.includes(true)) return;

  const name = nameOf(tags);
  const isNamed = (pattern: RegExp) => pattern.test(name?.zh ?? '');
  const isMotorway = tags.highway === 'motorway';
  const isFreeway = isMotorway && (Boolean(tags.ref) || !isNamed(/交流道|匝道/));
  const refs = refsOf(tags.ref ?? FREEWAY_NAMES.find(([p]) => isFreeway && isNamed(p))?.[1]);
  const postedKmh = DIRECTIONS.map((direction) => postedLimitKmh(tags, direction));

  let flags = (isOpen[0] ? RoadFlag.forward : 0) | (isOpen[1] ? RoadFlag.backward : 0);
  for (const [flag, test] of FLAG_TESTS) if (matches(tags, test)) flags |= flag;
  const level = levelOf(tags, flags);
  const isTolled = tags.toll
    ? tags.toll !== 'no'
    : isFreeway && refs.some((ref) => TOLLED_FREEWAYS.includes(ref));
  if (isMotorway && !isFreeway) flags |= RoadFlag.ramp;
  if (isTolled) flags |= RoadFlag.tolled;
  if (access.some(({ endsOnly }) => endsOnly)) flags |= RoadFlag.endsOnly;
  if (isOpen.every((open, side) => !open || postedKmh[side])) flags |= RoadFlag.limitPosted;
  if (level > 0 && isNamed(/高架/)) flags |= RoadFlag.viaduct;
  if (!isOpen[1] && isNamed(/圓環$/)) flags |= RoadFlag.roundabout;
  if (parseFloat(tags.maxwidth ?? tags.width ?? tags.est_width ?? '') < NARROW_BELOW_M) {
    flags |= RoadFlag.narrow;
  }

  return {
    roadClass,
    flags,
    level,
    name,
    refs,
    postedKmh,
    isFlowUnsaid:
      !tags.oneway && !tags.junction && /^(motorway|trunk_link)/.test(tags.highway ?? ''),
    isTaggedTwoWay: tags.oneway === 'no',
    signs: DIRECTIONS.map((direction, side) => (isOpen[side] ? signsOf(tags, direction) : {})),
    closed: access.map(({ open }) =>
      open === NEVER || open === ALWAYS ? undefined : toSchedule(outside(open))
    ),
  };
}
