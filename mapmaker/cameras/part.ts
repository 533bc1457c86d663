import { CAMERAS_LAYOUT, CAMERAS_SECTION, type AverageZone } from '@shunlu/engine/alerts/cameras';
import { packColumns } from '@shunlu/engine/format/columns';
import { regionAt } from '@shunlu/engine/geo/coverage';
import { UNITS_PER_DEGREE, turnDeg, type Bounds, type LatLon } from '@shunlu/engine/geo/point';
import { graphOf } from '@shunlu/engine/graph/roadGraph';
import type { RoadGraph } from '@shunlu/engine/graph/types';
import type { PartFactory } from '../build/part';
import { readCameraLists } from './lists';
import { collectOsmCameras } from './osmCameras';
import { placeCameras, type PlacedCamera } from './placeCameras';
import { stretchLimits } from './stretches';

/** About a kilometre. */
const MARGIN_DEG = 0.01;

const units = (degrees: number) => Math.round(degrees * UNITS_PER_DEGREE);

function isWithin([west, south, east, north]: Bounds, { lat, lon }: LatLon): boolean {
  return Math.max(west - lon, lon - east, south - lat, lat - north) <= MARGIN_DEG;
}

function soleHeadingDeg({ ties, facings }: PlacedCamera): number {
  const [first, ...others] = (ties.length > 0 ? ties : facings).map(({ headingDeg }) => headingDeg);
  const oneWay =
    first !== undefined && others.every((other) => Math.abs(turnDeg(first, other)) < 90);
  return oneWay ? Math.round(first) % 360 : -1;
}

function packCameras(graph: RoadGraph, placed: PlacedCamera[], zones: AverageZone[]): Uint8Array {
  const cameras = placed.toSorted(
    (a, b) => units(a.lat) - units(b.lat) || units(a.lon) - units(b.lon)
  );
  const ties = cameras.flatMap((camera) => camera.ties);
  const stretches = stretchLimits(
    graph,
    ties.filter(({ informsRoad }) => informsRoad),
    zones
  );
  return packColumns(CAMERAS_LAYOUT, {
    lat: cameras.map(({ lat }) => units(lat)),
    lon: cameras.map(({ lon }) => units(lon)),
    headingDeg: cameras.map(soleHeadingDeg),
    limitKmh: cameras.map(({ limitKmh }) => limitKmh),
    isAverage: cameras.map(({ isAverage }) => Number(isAverage)),
    watchCount: cameras.map((camera) => camera.ties.length),
    watchArc: ties.map(({ arc }) => arc),
    watchOffsetM: ties.map(({ offsetM }) => offsetM),
    watchLimitKmh: ties.map(({ limitKmh }) => limitKmh),
    zoneLimitKmh: zones.map(({ limitKmh }) => limitKmh),
    zoneStartOffsetM: zones.map(({ startOffsetM }) => startOffsetM),
    zoneEndOffsetM: zones.map(({ endOffsetM }) => endOffsetM),
    zoneArcCount: zones.map(({ arcs }) => arcs.length),
    zoneArc: zones.flatMap(({ arcs }) => arcs),
    stretchArc: stretches.map(({ arc }) => arc),
    stretchLimitKmh: stretches.map(({ limitKmh }) => limitKmh),
  });
}

export const camerasPart: PartFactory = async (context) => {
  const listed = await readCameraLists(context);
  const mapped = collectOsmCameras();
  return {
    collect: mapped.collect,
    make({ region, map }) {
      const graph = graphOf(map);
      const records = [...listed, ...mapped.records()].filter(
        (record) => regionAt(record) === region
      );
      // A build of one city would otherwise report every other camera in the country.
      const inside = records.filter((record) => isWithin(map.header.bounds, record));
      const outside = records.length - inside.length;
      if (outside > 0)
        context.log.reject(
          'cameras',
          undefined,
          `${outside} cameras lie beyond the roads of ${region}`
        );
      const { cameras, zones } = placeCameras(graph, inside, context.log);
      return {
        sections: { [CAMERAS_SECTION]: packCameras(graph, cameras, zones) },
        counts: { speedCameras: cameras.length },
      };
    },
  };
};
