import { measureLine, pointAlong, type Line, type PointOnLine } from '@shunlu/engine/geo/line';
import { UNITS_PER_DEGREE } from '@shunlu/engine/geo/point';
import { classOf, flagsOf } from '@shunlu/engine/graph/arcs';
import { RoadClass, RoadFlag, type Road, type RoadGraph } from '@shunlu/engine/graph/types';
import { isParallel } from '../draft';

const SAMPLE_M = 10;
/** A road that moved less than this was redrawn. One that kept its name may have moved further. */
const REDRAWN_M = { anyRoad: 20, sameName: 50 };

/** A part of an edge where the earlier map had no road. */
export interface Stretch {
  edge: number;
  road: Road;
  line: Line;
}

/** A number that an edge keeps from build to build for as long as its ends and length stay. */
function fingerprint(graph: RoadGraph, edge: number): number {
  const a = graph.nodePoint(graph.arcHead[edge * 2]);
  const b = graph.nodePoint(graph.arcHead[edge * 2 + 1]);
  const low = (degrees: number) => Math.round(degrees * UNITS_PER_DEGREE) % 2 ** 18;
  return (low(a.lat + b.lat) * 2 ** 18 + low(a.lon + b.lon)) * 2 ** 16 + graph.edgeLengthDm[edge];
}

function fingerprints(graph: RoadGraph): Set<number> {
  return new Set(Array.from(graph.edgeLengthDm, (_, edge) => fingerprint(graph, edge)));
}

function isWorthListing(graph: RoadGraph, arc: number): boolean {
  if (flagsOf(graph, arc) & (RoadFlag.endsOnly | RoadFlag.premises)) return false;
  const roadClass = classOf(graph, arc);
  if (roadClass === RoadClass.track) return false;
  return roadClass <= RoadClass.residential || graph.road(arc).name !== undefined;
}

function part(line: Line, fromM: number, toM: number): Line {
  const within = line.points.filter((_, i) => line.offsetsM[i] > fromM && line.offsetsM[i] < toM);
  return measureLine([pointAlong(line, fromM), ...within, pointAlong(line, toM)]);
}

/** Compares two maps by where their roads lie, whatever their ids and however they are split. */
export function findNewStretches(graph: RoadGraph, earlier: RoadGraph): Stretch[] {
  const [now, before] = [fingerprints(graph), fingerprints(earlier)];

  const wasThere = (road: Road, point: PointOnLine) =>
    earlier
      .edgesNear(point, REDRAWN_M.sameName)
      .some(({ edge, distanceM, headingDeg, offsetM }) => {
        if (!isParallel(headingDeg, point.headingDeg)) return false;
        const old = earlier.road(edge * 2);
        // A new viaduct runs right over an old road. A bridge that was only tagged late is no news.
        const isOtherRoad = old.roadClass !== road.roadClass || now.has(fingerprint(earlier, edge));
        if (isOtherRoad && Math.sign(old.level) !== Math.sign(road.level)) return false;
        const isAbreast = offsetM > 0 && offsetM < earlier.line(edge * 2).lengthM;
        const isSameName = road.name !== undefined && old.name?.zh === road.name.zh;
        return distanceM <= REDRAWN_M.anyRoad || (isSameName && isAbreast);
      });

  const stretches: Stretch[] = [];
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    if (before.has(fingerprint(graph, edge)) || !isWorthListing(graph, edge * 2)) continue;
    const [road, line] = [graph.road(edge * 2), graph.line(edge * 2)];
    const samples = Math.ceil(line.lengthM / SAMPLE_M);
    const stepM = line.lengthM / samples;
    for (let i = 0, start = 0; i <= samples; i++) {
      if (i < samples && !wasThere(road, pointAlong(line, (i + 0.5) * stepM))) continue;
      if (i > start) stretches.push({ edge, road, line: part(line, start * stepM, i * stepM) });
      start = i + 1;
    }
  }
  return stretches;
}
