import type { Draft } from './draft';

/** A road that the operator drew up to another, but not onto one of its nodes, leads nowhere. */
export function findUnjoinedEdits(draft: Draft): string[] {
  const isNew = (arc: number) => draft.edges[arc >> 1].way.id < 0;
  return draft.waysWhere(isNew).flatMap(([edge]) => {
    const { tail } = draft.edges[edge];
    const nodes = new Set([tail]);
    for (const node of nodes) {
      if (!draft.arcsFrom(node).every(isNew)) return [];
      for (const arc of draft.arcsFrom(node)) nodes.add(draft.arcHead[arc]);
    }
    const { lat, lon } = draft.nodePoint(tail);
    return `no route can use the new road at ${lat},${lon}: it shares no node with an old one`;
  });
}
