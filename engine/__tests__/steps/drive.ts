import { drawMap, type DrawOptions, type DrawnMap } from '../../../dev/maps/drawMap';
import { nearestOnLine } from '../../geo/line';
import { lengthOfM } from '../../graph/arcs';
import { graphOf } from '../../graph/roadGraph';
import type { RoadGraph } from '../../graph/types';
import { stepsFor } from '../../maneuvers/steps';
import type { RoutePath } from '../../routing/types';
import type { Language } from '../../text/language';

type Tags = Record<string, string>;

export const road = (highway: string, name?: string, more: Tags = {}): Tags => ({
  highway,
  ...(name && { name }),
  ...more,
});
export const oneWay = (highway: string, name?: string, more: Tags = {}) =>
  road(highway, name, { oneway: 'yes', ...more });
export const freeway = (ref: string, more: Tags = {}) =>
  oneWay('motorway', '高速公路', { ref, ...more });
export const ramp = (more: Tags = {}) => oneWay('motorway_link', undefined, more);
export const VIADUCT = { bridge: 'viaduct', layer: '1' };

/** The path through a drawing's nodes, each named in turn. */
function pathThrough({ map, at }: DrawnMap, marks: string): RoutePath {
  const graph = graphOf(map);
  const on = (arc: number, mark: string) => nearestOnLine(graph.line(arc), at(mark));
  const arcs: number[] = [];
  for (let i = 1; i < marks.length; i++) {
    const arc = graph.arcHead.findIndex((_, candidate) => {
      const [from, to] = [on(candidate, marks[i - 1]), on(candidate, marks[i])];
      return (
        from.distanceM + to.distanceM < 3 &&
        from.offsetM < to.offsetM &&
        graph.isDrivable(candidate)
      );
    });
    if (arc < 0) throw new Error(`no car can drive from ${marks[i - 1]} to ${marks[i]}`);
    if (arc !== arcs.at(-1)) arcs.push(arc);
  }
  return pathOver(graph, arcs);
}

export function pathOver(graph: RoadGraph, arcs: number[]): RoutePath {
  let goneM = 0;
  const arcEndM = arcs.map((arc) => (goneM += lengthOfM(graph, arc)));
  return {
    arcs,
    startOffsetM: 0,
    endOffsetM: lengthOfM(graph, arcs.at(-1)!),
    arcEndM,
    arcEndS: arcEndM,
  };
}

/** Builds a drawing, and drives it along whichever nodes a test names. */
export async function draw(ascii: string, options: DrawOptions) {
  const drawn = await drawMap(ascii, { parts: ['roads', 'junctions'], ...options });
  const drive = (marks: string, language: Language = 'zh', destination = marks.at(-1)!) => {
    const path = pathThrough(drawn, marks);
    return { path, steps: stepsFor(drawn.map, path, drawn.at(destination), language) };
  };
  /** The steps between setting off and arriving. */
  const turns = (marks: string, language?: Language) => drive(marks, language).steps.slice(1, -1);
  const says = (marks: string, language?: Language) =>
    turns(marks, language).map((step) => step.instruction);
  return { ...drawn, drive, turns, says };
}
