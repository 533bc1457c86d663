import type { LatLon } from '@shunlu/engine/geo/point';
import { toLatLon, type XY } from './plane';

export type Tags = Record<string, string>;

/** Collects OpenStreetMap objects. Ways that pass through the same point share its node. */
export class Sketch {
  private readonly nodesByPoint = new Map<string, LatLon & { id: number; tags: Tags }>();
  readonly ways: { id: number; refs: number[]; tags: Tags }[] = [];

  get nodes() {
    return [...this.nodesByPoint.values()];
  }

  node(at: XY, tags: Tags = {}): number {
    const point = toLatLon(at);
    const key = `${point.lat},${point.lon}`;
    const node = this.nodesByPoint.get(key) ?? {
      id: this.nodesByPoint.size + 1,
      ...point,
      tags: {},
    };
    Object.assign(node.tags, tags);
    this.nodesByPoint.set(key, node);
    return node.id;
  }

  way(points: XY[], tags: Tags): void {
    const refs = points.map((point) => this.node(point)).filter((id, i, ids) => id !== ids[i - 1]);
    this.ways.push({ id: this.ways.length + 1, refs, tags });
  }
}

export const named = (name: string, english: string): Tags => ({ name, 'name:en': english });
