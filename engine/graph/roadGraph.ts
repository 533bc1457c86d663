import { LRUCache } from 'lru-cache';
import { PackageError, memorySource, type ByteSource } from '../format/bytes';
import { openColumns } from '../format/columns';
import { readJson } from '../format/json';
import { perMap, type RegionMap } from '../format/regionMap';
import { runToEnd, type Job } from '../work/job';
import { FACTS_LAYOUT, labelSchema, rulesSchema, type Label } from './layout';
import { openNetwork } from './network';
import type { Road, RoadClass, RoadGraph } from './types';

/** A long route meets a few hundred different roads. */
const CACHED_ROADS = 2048;

/** Reads the four sections into memory, one in each slice. */
export function* loadGraph(section: (name: string) => ByteSource): Job<RoadGraph> {
  const loaded: ByteSource[] = [];
  for (const name of ['roadGraph', 'roadShapes', 'roadFacts']) {
    loaded.push(memorySource(section(name).read(0, section(name).size)));
    yield;
  }
  const network = openNetwork(loaded[0], loaded[1]);
  const { firstArc, nodeArcs, arcHead } = network;
  const facts = openColumns(FACTS_LAYOUT, loaded[2]);
  const edgeType = facts.edgeType.read();
  const typeClass = facts.typeClass.read();
  const typeFlags = facts.typeFlags.read();
  const typeLevel = facts.typeLevel.read();
  const typeLimitKmh = facts.typeLimitKmh.read();
  const edgeLabelLow = facts.edgeLabelLow.read();
  const edgeLabelHigh = facts.edgeLabelHigh.read();
  const labelRecords = facts.labelRecords.read();
  const recordStarts = facts.recordStarts.read();
  const recordBytes = facts.recordBytes.read();
  const { interchanges, ...rules } = readJson(
    rulesSchema(network.edgeCount * 2),
    section('roadRules')
  );
  const interchangeByNode = new Map(interchanges);
  const records = new LRUCache<number, Label>({
    max: CACHED_ROADS,
    memoMethod(index) {
      const bytes = recordBytes.subarray(recordStarts[index], recordStarts[index + 1]);
      return readJson(labelSchema, memorySource(bytes));
    },
  });
  const roads = new LRUCache<number, Road>({ max: CACHED_ROADS });

  function road(arc: number): Road {
    const type = edgeType[arc >> 1];
    const label = (edgeLabelHigh[arc >> 1] << 16) | edgeLabelLow[arc >> 1];
    const key = (label * typeClass.length + type) * 2 + (arc & 1);
    const cached = roads.get(key);
    if (cached) return cached;
    if (!(type < typeClass.length && label * 2 < labelRecords.length)) {
      throw new PackageError('damaged', 'the map has no such road');
    }
    const [zh, en, refs = [], ...directions] = records.memo(labelRecords[label * 2]);
    const [laneZh, laneEn] = records.memo(labelRecords[label * 2 + 1]);
    const made: Road = {
      name: zh || laneZh ? { zh: zh + laneZh, en: en + laneEn } : undefined,
      refs,
      roadClass: typeClass[type] as RoadClass,
      flags: typeFlags[type],
      level: typeLevel[type],
      limitKmh: typeLimitKmh[type * 2 + (arc & 1)],
      laneCount: 0,
      destinations: [],
      destinationRefs: [],
      ...directions[arc & 1],
    };
    roads.set(key, made);
    return made;
  }

  const isDrivable = (arc: number) => (typeFlags[edgeType[arc >> 1]] & (1 << (arc & 1))) !== 0;

  function arcsAfter(arc: number): number[] {
    const node = arcHead[arc];
    const end = Math.min(firstArc[node + 1], nodeArcs.length);
    const arcs: number[] = [];
    for (let i = firstArc[node]; i < end; i++) {
      const next = nodeArcs[i];
      if (next !== (arc ^ 1) && isDrivable(next)) arcs.push(next);
    }
    return arcs;
  }

  return {
    ...network,
    ...rules,
    nodeFlags: facts.nodeFlags.read(),
    edgeType,
    typeClass,
    typeFlags,
    typeLevel,
    typeLimitKmh,
    isDrivable,
    arcsAfter,
    road,
    interchangeAt: (node) => interchangeByNode.get(node),
  };
}

const slotOf = perMap((): { graph?: RoadGraph } => ({}));

/** Opens a map's graph in slices, so that `graphOf` has nothing left to do. */
export function* openGraph(map: RegionMap): Job<RoadGraph> {
  const slot = slotOf(map);
  const graph = slot.graph ?? (yield* loadGraph((name) => map.section(name)));
  // Another caller may have finished first, between two slices.
  return (slot.graph ??= graph);
}

export function graphOf(map: RegionMap): RoadGraph {
  return slotOf(map).graph ?? runToEnd(openGraph(map));
}
