import FlatQueue from 'flatqueue';
import { UNREACHABLE } from '@shunlu/engine/routing/costs';
import { EDGE_SIZE, IN, OUT, type Overlay } from './overlay';

const NOT_WANTED = -1;

/**
 * Makes the test of which shortcuts a node's removal calls for. Its answer has a 1 at
 * `i * degree + j` where, by any of the first `metrics`, no way was found from neighbour i to
 * neighbour j that is as cheap as the one through the node. It holds until the next call.
 */
export function shortcutFinder(overlay: Overlay) {
  const { first, end } = overlay;
  const costs = new Int32Array(first.length).fill(UNREACHABLE);
  const wanted = new Int32Array(first.length).fill(NOT_WANTED);
  const touched = new Int32Array(first.length);
  const queue = new FlatQueue<number>();
  let needed = new Uint8Array(0);

  /** Strikes off each wanted node that it reaches within the cost wanted. */
  function search(
    from: number,
    without: number,
    metric: number,
    count: number,
    most: number,
    effort: number
  ) {
    const { cells } = overlay;
    let touchedCount = 0;
    costs[(touched[touchedCount++] = without)] = 0;
    costs[(touched[touchedCount++] = from)] = 0;
    queue.clear();
    queue.push(from, 0);
    while (count > 0 && effort > 0 && queue.length > 0) {
      const cost = queue.peekValue()!;
      const node = queue.pop()!;
      if (cost > costs[node]) continue;
      effort--;
      for (let edge = first[node], last = end[node]; edge < last; edge += EDGE_SIZE) {
        const next = cells[edge];
        const through = cost + cells[edge + OUT + metric];
        if (through > most || through >= costs[next]) continue;
        if (costs[next] === UNREACHABLE) touched[touchedCount++] = next;
        costs[next] = through;
        queue.push(next, through);
        if (through <= wanted[next]) {
          wanted[next] = NOT_WANTED;
          count--;
        }
      }
    }
    while (touchedCount > 0) costs[touched[--touchedCount]] = UNREACHABLE;
  }

  return (node: number, metrics: number, effort: number): Uint8Array => {
    const { cells } = overlay;
    const degree = overlay.degree(node);
    if (needed.length < degree * degree) needed = new Uint8Array(degree * degree);
    needed.fill(0, 0, degree * degree);
    for (let metric = 0; metric < metrics; metric++) {
      for (let i = 0, from = first[node]; i < degree; i++, from += EDGE_SIZE) {
        let count = 0;
        let most = 0;
        for (let j = 0, to = first[node]; j < degree; j++, to += EDGE_SIZE) {
          const through = cells[from + IN + metric] + cells[to + OUT + metric];
          if (i === j || through >= UNREACHABLE || needed[i * degree + j]) continue;
          wanted[cells[to]] = through;
          most = Math.max(most, through);
          count++;
        }
        if (count === 0) continue;
        search(cells[from], node, metric, count, most, effort);
        for (let j = 0, to = first[node]; j < degree; j++, to += EDGE_SIZE) {
          if (wanted[cells[to]] !== NOT_WANTED) needed[i * degree + j] = 1;
          wanted[cells[to]] = NOT_WANTED;
        }
      }
    }
    return needed;
  };
}
