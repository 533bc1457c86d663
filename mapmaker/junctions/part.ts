import { regionAt } from '@shunlu/engine/geo/coverage';
import { isMainLine, isRamp } from '@shunlu/engine/graph/arcs';
import { graphOf } from '@shunlu/engine/graph/roadGraph';
import type { RoadGraph } from '@shunlu/engine/graph/types';
import { allJunctions } from '@shunlu/engine/junctions/catalogue';
import { packImages } from '@shunlu/engine/junctions/images';
import { armsOf } from '@shunlu/engine/junctions/intersection';
import { JUNCTIONS_SECTION, packJunctions } from '@shunlu/engine/junctions/section';
import type { Approach } from '@shunlu/engine/junctions/types';
import { isConnector } from '@shunlu/engine/maneuvers/arcs';
import type { PartFactory } from '../build/part';
import { loadDistricts } from '../sources/districts';
import { pictureKindOf } from './approaches';
import { courseFinder } from './courses';
import { listImageFiles, placeImages } from './images';
import { surveySettings } from './settings';

export const junctionsPart: PartFactory = ({ sourcesDir, log }) => {
  const imageFiles = listImageFiles(sourcesDir, log);
  const settings = surveySettings();
  return {
    collect: settings.collect,
    async make({ region, map }) {
      const graph = graphOf(map);
      const settingAt = settings.finderFor(graph);
      const approaches: Approach[] = [];
      for (let arc = 0; arc < graph.edgeCount * 2; arc++) {
        const kind = pictureKindOf(graph, arc);
        if (kind)
          approaches.push({ arc, kind, setting: settingAt(graph.nodePoint(graph.arcHead[arc])) });
      }
      const courseOf = courseFinder(graph, loadDistricts(sourcesDir));
      const courses = signedArcs(graph, approaches)
        .map((arc) => [arc, courseOf(arc)] as const)
        .filter(([, { bound, places }]) => bound ?? places.length > 0);

      const files = imageFiles.filter((file) => regionAt(file) === region);
      const junctions = files.length > 0 ? [...allJunctions(graph, approaches)] : [];
      return {
        sections: {
          [JUNCTIONS_SECTION]: packJunctions({
            approaches,
            gantrySettings: graph.gantries.map(settingAt),
            courses: new Map(courses),
          }),
          ...packImages(await placeImages(files, junctions, log)),
        },
        counts: { junctionPictures: approaches.length + graph.gantries.length },
      };
    },
  };
};

/** The arcs that a sign may point along: main lines, and the roads out of ramps and junctions. */
function signedArcs(graph: RoadGraph, approaches: readonly Approach[]): number[] {
  const arcs = new Set(
    approaches.flatMap(({ arc }) => [
      ...graph.arcsAfter(arc),
      ...armsOf(graph, arc).flatMap((arm) => arm.arcs),
    ])
  );
  for (let arc = 0; arc < graph.edgeCount * 2; arc++) {
    if (!graph.isDrivable(arc)) continue;
    if (isConnector(graph, arc)) graph.arcsAfter(arc).forEach((next) => arcs.add(next));
    else if (isMainLine(graph, arc) && !follows(graph, arc)) arcs.add(arc);
  }
  return [...arcs].filter((arc) => graph.isDrivable(arc) && !isRamp(graph, arc));
}

/** Whether nothing but a main line meets an arc's start. */
function follows(graph: RoadGraph, arc: number): boolean {
  return graph.arcsFrom(graph.arcHead[arc ^ 1]).every((other) => isMainLine(graph, other));
}
