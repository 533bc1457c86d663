import { packColumns } from '@shunlu/engine/format/columns';
import { packStrings } from '@shunlu/engine/format/strings';
import { between } from '@shunlu/engine/geo/point';
import { FACTS_LAYOUT, type Label } from '@shunlu/engine/graph/layout';
import type { Draft } from './draft';
import { assumedLimitKmh } from './tags/limits';
import type { Profile } from './tags/profile';

/** Numbers keys in the order in which they first come. */
function numberOf<K>(numbers: Map<K, number>, key: K): number {
  if (!numbers.has(key)) numbers.set(key, numbers.size);
  return numbers.get(key) as number;
}

const rowsOf = (numbers: Map<string, number>) =>
  [...numbers.keys()].map((key) => key.split(',').map(Number));

/** Most names are a lane's, which repeats its road's, so each is kept in two halves. */
function recordsOf({ name, refs, signs }: Profile): string[] {
  const [, zh, laneZh] = /^(\D*)(.*)$/s.exec(name?.zh ?? '') as string[];
  const [, en, laneEn = ''] = /^(.*?)( ?(?:Lane|Alley) \d.*)?$/s.exec(name?.en ?? '') as string[];
  const road: Label = [zh, en, refs, signs[0], signs[1]];
  while (['[]', '{}'].includes(JSON.stringify(road.at(-1)))) road.pop();
  return [JSON.stringify(road), JSON.stringify([laneZh, laneEn])];
}

export function packFacts(draft: Draft): Uint8Array {
  const types = new Map<string, number>();
  const labels = new Map<string, number>();
  const records = new Map<string, number>();
  const labelOfProfile = new Map<Profile, number>();
  const addLabel = (profile: Profile) => {
    const halves = recordsOf(profile).map((record) => numberOf(records, record));
    return numberOf(labels, halves.join());
  };
  const edgeType: number[] = [];
  const edgeLabel: number[] = [];
  draft.edges.forEach(({ way: { profile }, tail, head }, edge) => {
    const flags = draft.flags[edge];
    const middle = between(draft.nodePoint(tail), draft.nodePoint(head), 0.5);
    const { roadClass, refs, level, postedKmh } = profile;
    const assumedKmh = assumedLimitKmh({ roadClass, flags, refs }, middle);
    const limits = postedKmh.map((posted) => posted ?? assumedKmh);
    edgeType.push(numberOf(types, [roadClass, flags, level, ...limits].join()));
    const label = labelOfProfile.get(profile) ?? addLabel(profile);
    labelOfProfile.set(profile, label);
    edgeLabel.push(label);
  });

  const rows = rowsOf(types);
  const { starts, bytes } = packStrings([...records.keys()]);
  return packColumns(FACTS_LAYOUT, {
    nodeFlags: draft.nodeFlags,
    edgeType,
    typeClass: rows.map(([roadClass]) => roadClass),
    typeFlags: rows.map(([, flags]) => flags),
    typeLevel: rows.map(([, , level]) => level),
    typeLimitKmh: rows.flatMap(([, , , ...limits]) => limits),
    edgeLabelLow: edgeLabel.map((label) => label & 0xffff),
    edgeLabelHigh: edgeLabel.map((label) => label >> 16),
    labelRecords: rowsOf(labels).flat(),
    recordStarts: starts,
    recordBytes: bytes,
  });
}
