import { PackageError } from '../format/bytes';
import { openColumns, type Layout } from '../format/columns';
import type { RegionMap } from '../format/regionMap';
import type { RoadGraph } from '../graph/types';
import type { Job } from '../work/job';
import {
  BARRIER_COST,
  MEASURES,
  METRICS,
  UNREACHABLE,
  roadCosts,
  type Measure,
  type Metric,
  type RoadCosts,
} from './costs';

export const HIERARCHY_SECTION = 'hierarchy';

// A contraction hierarchy over the graph's nodes. Roads whose costs change (main lines, tolled
// roads, main roads that close at times) are left out of it: each run of one between two junctions is
// a "link" of the uncontracted core.
// A column marked "by measure" or "by metric" holds one equal part for each, in order.
export const HIERARCHY_LAYOUT = {
  edgeSetting: 'u16',
  /** The cost tables, by measure. */
  pace: 'f32',
  bendPace: 'f32',
  endCost: 'i32',

  /** Where each block of nodes has its edges to nodes above them, and each node within its block. */
  blockFirstUp: 'u32',
  firstUp: 'u16',
  /** `node << 2`, with UP and DOWN. A core node has one entry with neither: its place in the core. */
  up: 'u32',
  /** By metric. LONG_COST sends the reader to the two columns below. */
  upCost: 'u16',
  longEntry: 'u32',
  longCost: 'i32',

  /** The arcs that come into core node c are `coreFirstIn[c]` up to `coreFirstIn[c + 1]`. */
  coreFirstIn: 'u32',
  coreTail: 'u32',
  /** By metric. */
  coreCost: 'i32',

  /** The links, in the order of their last arcs: the core arc that each is, and its tolled arcs. */
  linkLastArc: 'u32',
  linkCoreArc: 'u32',
  linkTolls: 'u16',
} as const satisfies Layout;

/** The edge can be driven towards the higher node, or from it. */
export const UP = 1;
export const DOWN = 2;
export const LONG_COST = 0xffff;
export const BLOCK_BITS = 8;

export interface Hierarchy {
  costs: Record<Measure, RoadCosts>;
  /** A node's entries end where the next node's begin. */
  firstUp(node: number): number;
  up: Uint32Array;
  upCost: Record<Metric, Uint16Array>;
  longEntry: Uint32Array;
  longCost: Record<Metric, Int32Array>;
  coreFirstIn: Uint32Array;
  coreTail: Uint32Array;
  coreCost: Record<Metric, Int32Array>;
  linkLastArc: Uint32Array;
  linkCoreArc: Uint32Array;
  linkTolls: Uint16Array;
}

function byKey<K extends string, T>(keys: readonly K[], make: (key: K, index: number) => T) {
  return Object.fromEntries(keys.map((key, index) => [key, make(key, index)])) as Record<K, T>;
}

function split<K extends string, T extends Uint16Array | Int32Array | Float32Array>(
  keys: readonly K[],
  values: T
) {
  const size = values.length / keys.length;
  return byKey(keys, (_, index) => values.subarray(index * size, (index + 1) * size) as T);
}

export function damagedHierarchy(): PackageError {
  return new PackageError('damaged', "the map's routing data is damaged");
}

/** Seconds a metre. Far beyond any real road, yet too little to overflow a cost. */
const MAX_PACE = 50;

/** A negative cost or a wild index would keep a search going for ever. */
function within<T extends ArrayLike<number>>(most: number, values: T): T {
  for (let i = 0; i < values.length; i++) {
    if (!(values[i] >= 0 && values[i] <= most)) throw damagedHierarchy();
  }
  return values;
}

export function* loadHierarchy(map: RegionMap, graph: RoadGraph): Job<Hierarchy> {
  const columns = openColumns(HIERARCHY_LAYOUT, map.section(HIERARCHY_SECTION));
  const fits =
    columns.edgeSetting.length === graph.edgeCount &&
    columns.firstUp.length === graph.nodeCount + 1;
  if (!fits) throw damagedHierarchy();
  const up = columns.up.read();
  yield;
  const upCost = split(METRICS, columns.upCost.read());
  yield;
  const edgeSetting = columns.edgeSetting.read();
  const pace = split(MEASURES, within(MAX_PACE, columns.pace.read()));
  const bendPace = split(MEASURES, within(MAX_PACE, columns.bendPace.read()));
  const endCost = split(MEASURES, within(BARRIER_COST, columns.endCost.read()));
  const blockFirstUp = within(columns.up.length, columns.blockFirstUp.read());
  const firstUp = columns.firstUp.read();
  return {
    costs: byKey(MEASURES, (key) =>
      roadCosts(graph, edgeSetting, {
        pace: pace[key],
        bendPace: bendPace[key],
        endCost: endCost[key],
      })
    ),
    firstUp: (node) => blockFirstUp[node >> BLOCK_BITS] + firstUp[node],
    up,
    upCost,
    longEntry: columns.longEntry.read(),
    longCost: split(METRICS, within(UNREACHABLE, columns.longCost.read())),
    coreFirstIn: within(columns.coreTail.length, columns.coreFirstIn.read()),
    coreTail: columns.coreTail.read(),
    coreCost: split(METRICS, within(UNREACHABLE, columns.coreCost.read())),
    linkLastArc: columns.linkLastArc.read(),
    linkCoreArc: columns.linkCoreArc.read(),
    linkTolls: columns.linkTolls.read(),
  };
}

/** A node's place in the core, or -1. */
export function corePlace({ firstUp, up }: Hierarchy, node: number): number {
  const entry = firstUp(node);
  return entry < firstUp(node + 1) && !(up[entry] & (UP | DOWN)) ? up[entry] >> 2 : -1;
}
