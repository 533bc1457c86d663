import { lastAtMost } from '@shunlu/engine/geo/line';
import { NumberList } from './numberList';

/** Finds the order in which ids were added. A `Map` holds at most 17 million; Taiwan has more. */
export class IdIndex {
  private readonly ids = new NumberList(Float64Array);
  private ascending = true;
  private sorted = new Float64Array(0);
  /** For ids that came out of order: where each of `sorted` was added. */
  private order?: Uint32Array;
  private lastFound = 0;

  add(id: number): void {
    if (id < this.ids.values[this.ids.length - 1]) this.ascending = false;
    this.ids.push(id);
  }

  /** Makes the ids that were added so far findable. */
  seal(): void {
    const ids = this.ids.view();
    this.sorted = ids;
    if (this.ascending) return;
    const order = Uint32Array.from(ids.keys()).sort((a, b) => ids[a] - ids[b] || a - b);
    this.sorted = ids.map((_, i) => ids[order[i]]);
    this.order = order;
  }

  /** -1 for an id that was not added. */
  indexOf(id: number): number {
    // A way's nodes were mostly drawn, and so numbered, one after another.
    const next = this.lastFound + 1;
    const at = this.sorted[next] === id ? next : lastAtMost(this.sorted, id);
    if (at < 0 || this.sorted[at] !== id) return -1;
    this.lastFound = at;
    return this.order ? this.order[at] : at;
  }
}
