import type { Signs } from '@shunlu/engine/graph/layout';
import type { LaneArrow } from '@shunlu/engine/graph/types';
import type { Name } from '@shunlu/engine/text/language';
import type { Tags } from '../../osm/feature';
import type { Direction } from './access';
import { hasChinese, listOf, refsOf, spokenName } from './names';

/** More than this is a typing mistake. */
const MAX_LANES = 12;

/** A lane with no arrow, or one that merges, goes straight on. */
const ARROWS = new Map<string, LaneArrow>([
  ['reverse', 'uturn'],
  ['sharp_left', 'sharpLeft'],
  ['left', 'left'],
  ['slight_left', 'slightLeft'],
  ['through', 'straight'],
  ['slight_right', 'slightRight'],
  ['right', 'right'],
  ['sharp_right', 'sharpRight'],
]);

/** The most exact first. The first that speaks of a lane decides it. */
const CAR_LANE_KEYS = ['motorcar', 'motor_vehicle', 'vehicle', 'access'];
const RESERVED_LANE_KEYS = ['bus', 'psv', 'motorcycle', 'moped', 'bicycle'];

/** The places on a signpost. English comes from its own tag, or follows each: `楠梓;Nanzih`. */
export function destinationsOf(mixed: string | undefined, english?: string): Name[] {
  const items = listOf(mixed, /[;；|、]/).filter((item) => item !== 'none');
  const chinese = items.filter(hasChinese);
  if (chinese.length === 0) return items.map((item) => spokenName(item));
  const tagged = listOf(english, /[;|]/);
  const translations = tagged.length > 0 ? tagged : items.filter((item) => !hasChinese(item));
  return chinese.map((zh, index) =>
    spokenName(
      zh,
      translations.length === chinese.length ? translations[index] : items[items.indexOf(zh) + 1]
    )
  );
}

function laneCountOf(tags: Tags, direction: Direction, isOneWay: boolean): number | undefined {
  const opposite = tags[direction === 'forward' ? 'lanes:backward' : 'lanes:forward'];
  const total = Number(tags.lanes) - Number(tags['lanes:both_ways'] ?? 0);
  const share = isOneWay || total === 1 ? total : total / 2;
  const count = Number(tags[`lanes:${direction}`] ?? (opposite ? total - Number(opposite) : share));
  return Number.isInteger(count) && count > 0 && count <= MAX_LANES ? count : undefined;
}

function lanesOf(tag: (key: string) => string | undefined): Signs['lanes'] {
  const perLane = (key: string) => tag(`${key}:lanes`)?.split('|');
  const turns = perLane('turn') ?? (tag('lanes') === '1' ? tag('turn')?.split('|') : undefined);
  const count = (turns ?? [...CAR_LANE_KEYS, ...RESERVED_LANE_KEYS].map(perLane).find(Boolean))
    ?.length;
  if (!count || count > MAX_LANES) return undefined;
  // A list of another length counts other lanes, and can't be laid over these.
  const valueAt = (key: string, lane: number) =>
    perLane(key)?.length === count ? perLane(key)?.[lane].trim() : undefined;

  const lanes = Array.from({ length: count }, (_, lane) => {
    const marked = listOf(turns?.[lane]);
    const arrows = [...ARROWS]
      .filter(([value]) => marked.includes(value))
      .map(([, arrow]) => arrow);
    if (turns && arrows.length === 0) arrows.push('straight');
    const access = CAR_LANE_KEYS.map((key) => valueAt(key, lane)).find(Boolean);
    const isReserved = RESERVED_LANE_KEYS.some((key) => valueAt(key, lane) === 'designated');
    return { arrows, forCars: access ? access !== 'no' : !isReserved };
  });
  return turns || lanes.some((lane) => !lane.forCars) ? lanes : undefined;
}

/** The lanes and signposts of a direction that cars may drive. */
export function signsOf(tags: Tags, direction: Direction): Signs {
  const flow = tags.oneway === '-1' ? 'backward' : 'forward';
  const isOneWay = tags.oneway
    ? /^(yes|true|-?1)$/.test(tags.oneway)
    : tags.highway === 'motorway' || tags.junction === 'roundabout';
  // A tag with no direction speaks of the one that the road usually runs in.
  const along = (key: string) =>
    tags[`${key}:${direction}`] ?? (direction === flow ? tags[key] : undefined);
  const destinations = destinationsOf(
    along('destination') ?? along('destination:lanes') ?? along('destination:street'),
    along('destination:lang:en') ?? along('destination:en')
  );
  const refs = refsOf(
    along('destination:ref') ?? along('destination:ref:lanes') ?? along('destination:ref:to')
  );
  const lanes = lanesOf(isOneWay ? along : (key) => tags[`${key}:${direction}`]);
  const isContraflow = isOneWay && direction !== flow;
  return {
    laneCount: lanes?.length ?? (isContraflow ? undefined : laneCountOf(tags, direction, isOneWay)),
    lanes,
    destinations: destinations.length > 0 ? destinations : undefined,
    destinationRefs: refs.length > 0 ? refs : undefined,
  };
}
