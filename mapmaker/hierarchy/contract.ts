import FlatQueue from 'flatqueue';
import { METRICS, UNREACHABLE } from '@shunlu/engine/routing/costs';
import { EDGE_SIZE, IN, OUT, type Overlay } from './overlay';
import { shortcutFinder } from './witness';

export const Place = { undecided: 0, contracted: 1, core: 2 } as const;

/** The last nodes are the dearest to contract, and doing so would only make the core denser. */
const SHARE_LEFT_IN_CORE = 1 / 500;

/** Nodes that a search may settle. Giving up early costs a needless shortcut, never a wrong one. */
const RANKING_EFFORT = 40;
const CONTRACTING_EFFORT = 400;
/** Busier nodes are ranked again only when their turn comes. */
const RERANK_DEGREE = 6;

const NO_WAY = METRICS.map(() => UNREACHABLE);

/** Contracts the undecided nodes, least important first, and gives the last few to the core. */
export function contract(overlay: Overlay, places: Uint8Array): void {
  const { first, end } = overlay;
  const findShortcuts = shortcutFinder(overlay);
  const depths = new Uint16Array(places.length);
  const ranks = new Float64Array(places.length);
  const queue = new FlatQueue<number>();
  const forward = new Float64Array(METRICS.length);
  const backward = new Float64Array(METRICS.length);

  function rankOf(node: number): number {
    const degree = overlay.degree(node);
    const needed = findShortcuts(node, 1, degree > 2 ? RANKING_EFFORT : 0);
    let added = 0;
    for (let i = 0; i < degree; i++) {
      for (let j = 0; j < i; j++) added += needed[i * degree + j] | needed[j * degree + i];
    }
    return (8 * added) / Math.max(1, degree) + depths[node];
  }

  function addShortcuts(node: number) {
    const degree = overlay.degree(node);
    const needed = findShortcuts(node, METRICS.length, CONTRACTING_EFFORT);
    for (let i = 0, a = first[node]; i < degree; i++, a += EDGE_SIZE) {
      for (let j = 0, b = first[node]; j < i; j++, b += EDGE_SIZE) {
        const there = needed[i * degree + j];
        const back = needed[j * degree + i];
        if (!there && !back) continue;
        const { cells } = overlay;
        // An edge that costs the same both ways is stored once, so its second direction is free.
        let alike = true;
        for (let metric = 0; metric < METRICS.length; metric++) {
          forward[metric] = cells[a + IN + metric] + cells[b + OUT + metric];
          backward[metric] = cells[b + IN + metric] + cells[a + OUT + metric];
          alike &&= forward[metric] === backward[metric];
        }
        overlay.connect(
          cells[a],
          cells[b],
          there || alike ? forward : NO_WAY,
          back || alike ? backward : NO_WAY
        );
      }
    }
  }

  const enqueue = (node: number, rank: number) => queue.push(node, (ranks[node] = rank));
  places.forEach((place, node) => place === Place.undecided && enqueue(node, rankOf(node)));

  for (let left = Math.ceil(queue.length * (1 - SHARE_LEFT_IN_CORE)); left > 0;) {
    const queuedRank = queue.peekValue()!;
    const node = queue.pop()!;
    if (places[node] !== Place.undecided || queuedRank !== ranks[node]) continue;
    const rank = overlay.degree(node) > RERANK_DEGREE ? rankOf(node) : queuedRank;
    if (rank > (queue.peekValue() ?? Infinity)) {
      enqueue(node, rank);
      continue;
    }
    overlay.detach(node);
    addShortcuts(node);
    places[node] = Place.contracted;
    left--;
    for (let edge = first[node]; edge < end[node]; edge += EDGE_SIZE) {
      const other = overlay.cells[edge];
      depths[other] = Math.max(depths[other], depths[node] + 1);
      if (places[other] === Place.undecided && overlay.degree(other) <= RERANK_DEGREE) {
        enqueue(other, rankOf(other));
      }
    }
  }
  places.forEach((place, node) => place === Place.undecided && (places[node] = Place.core));
}
