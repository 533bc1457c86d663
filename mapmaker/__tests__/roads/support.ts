import { graphOf } from '@shunlu/engine/graph/roadGraph';
import { drawMap, type DrawOptions } from '../../../dev/maps/drawMap';
import type { Tags } from '../../osm/feature';
import { profileOf } from '../../roads/tags/profile';

export const STREET = { highway: 'residential' };
export const RAMP = { highway: 'motorway_link', oneway: 'yes' };
export const freeway = (ref: string, name?: string) => ({
  highway: 'motorway',
  oneway: 'yes',
  ref,
  name,
});

/** A moment in the week of Monday 5 January 2026, by Taiwan's clock. */
export function moment(day: string, time: string): number {
  const date = 5 + ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'].indexOf(day);
  return Date.parse(`2026-01-${String(date).padStart(2, '0')}T${time}+08:00`);
}

export const profile = (tags: Tags) => profileOf({ ...STREET, ...tags }, '2026-01-05');

export async function drawRoads(ascii: string, options: Partial<DrawOptions>) {
  const drawn = await drawMap(ascii, { gridM: 50, ways: {}, parts: ['roads'], ...options });
  const graph = graphOf(drawn.map);
  const road = (ends: string) => graph.road(drawn.arc(ends));
  return {
    ...drawn,
    graph,
    road,
    has: (ends: string, flag: number) => (road(ends).flags & flag) !== 0,
  };
}
