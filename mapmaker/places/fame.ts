import { distanceM, type LatLon } from '@shunlu/engine/geo/point';
import { fold } from '@shunlu/engine/search/text/fold';
import type { Draft } from './draft';
import { chainOf } from './otherNames';

/** A stop, a car park or a shop is named after a landmark only this close to it. */
const NAMESAKE_M = 1500;
/** A guide's text mentions the well-known sights of its own part of the country. */
const WRITTEN_OF_M = 20_000;
/** A name that more places share is a chain's or a common word. */
const MOST_OWNERS = 12;
const LONGEST_NAME = 10;
const MOST_POINTS = 22;

/**
 * The sources rank nothing, but a place that others are named after (九份老街停車場) or that other
 * attractions' descriptions speak of is one that people know.
 */
export function addFame(drafts: Draft[], mentions: (LatLon & { name: string })[]): void {
  const owners = new Map<string, Draft[]>();
  const starts = new Set<string>();
  for (const draft of drafts) {
    const key = fold(draft.name);
    if (key.length < (draft.category === 'town' ? 2 : 3) || draft.importance < 12) continue;
    if (draft.category === 'road' || draft.isWellKnown) continue;
    // 全聯福利中心 is not named after a branch that is mapped as 全聯福利.
    if (draft.category !== 'mall' && chainOf(draft)) continue;
    if (!owners.get(key)?.push(draft)) owners.set(key, [draft]);
    starts.add(key.slice(0, 2));
  }

  const counts = new Map<Draft, number>();
  function count(text: string, from: LatLon, reachM: number): void {
    const named = new Set<Draft>();
    for (let start = 0; start < text.length - 1; start++) {
      if (!starts.has(text.slice(start, start + 2))) continue;
      for (let end = start + 2; end <= Math.min(text.length, start + LONGEST_NAME); end++) {
        const sharing = end - start < text.length ? owners.get(text.slice(start, end)) : undefined;
        if (sharing && sharing.length <= MOST_OWNERS) sharing.forEach((draft) => named.add(draft));
      }
    }
    for (const draft of named) {
      const isNear = distanceM(from, draft) < (draft.category === 'town' ? NAMESAKE_M : reachM);
      if (draft !== from && isNear) counts.set(draft, (counts.get(draft) ?? 0) + 1);
    }
  }
  for (const mention of mentions) count(fold(mention.name), mention, NAMESAKE_M);
  for (const draft of drafts) count(fold(draft.attraction?.description ?? ''), draft, WRITTEN_OF_M);

  for (const [draft, times] of counts) {
    draft.importance += Math.min(MOST_POINTS, Math.round(4 * Math.log2(times + 0.5)));
  }
}
