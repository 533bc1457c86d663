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

function labelText({ name, refs, signs }: Profile): string {
  const label: Label = [name?.zh ?? '', name?.en ?? '', refs, signs[0], signs[1]];
  while (['[]', '{}'].includes(JSON.stringify(label.at(-1)))) label.pop();
  return JSON.stringify(label);
}

export function packFacts(draft: Draft): Uint8Array {
  const types = new Map<string, number>();
  const labels = new Map<string, number>();
  const labelOfProfile = new Map<Profile, number>();
  const edgeType: number[] = [];
  const edgeLabel: number[] = [];
  draft.edges.forEach(({ way: { profile }, tail, head }, edge) => {
    const flags = draft.flags[edge];
    const middle = between(draft.nodePoint(tail), draft.nodePoint(head), 0.5);
    const { roadClass, refs, level, postedKmh } = profile;
    const assumedKmh = assumedLimitKmh({ roadClass, flags, refs }, middle);
    const limits = postedKmh.map((posted) => posted ?? assumedKmh);
    edgeType.push(numberOf(types, [roadClass, flags, level, ...limits].join()));
    const label = labelOfProfile.get(profile) ?? numberOf(labels, labelText(profile));
    labelOfProfile.set(profile, label);
    edgeLabel.push(label);
  });

  const rows = [...types.keys()].map((key) => key.split(',').map(Number));
  const { starts, bytes } = packStrings([...labels.keys()]);
  return packColumns(FACTS_LAYOUT, {
    nodeFlags: draft.nodeFlags,
    edgeType,
    typeClass: rows.map(([roadClass]) => roadClass),
    typeFlags: rows.map(([, flags]) => flags),
    typeLevel: rows.map(([, , level]) => level),
    typeLimitKmh: rows.flatMap(([, , , ...limits]) => limits),
    edgeLabel,
    labelStarts: starts,
    labelBytes: bytes,
  });
}
