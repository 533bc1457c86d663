import type { AverageZone } from '@shunlu/engine/alerts/cameras';
import { distanceM, turnDeg } from '@shunlu/engine/geo/point';
import { isMainLine } from '@shunlu/engine/graph/arcs';
import type { RoadGraph } from '@shunlu/engine/graph/types';
import type { BuildLog } from '../build/part';
import { findKilometrePost } from './kilometrePosts';
import { readPlace } from './place';
import type { CameraRecord } from './record';
import { spotsFor, tieCamera, type Spot, type Tie } from './tie';
import { traceZone } from './zones';

/** Two rows of one list this close, for the same traffic, are one camera. */
const TWIN_M = 40;
/** Different sources place one camera further apart. */
const OTHER_SOURCE_TWIN_M = 120;
/** With no road at all within this, the position is wrong; nearer, the road may just be new. */
const WILDERNESS_M = 500;

export interface PlacedCamera extends CameraRecord {
  limitKmh: number;
  ties: Tie[];
}

/** Leaves out the carriageways that a camera already kept is watching. Nothing if that is all. */
function withoutTwins(graph: RoadGraph, camera: PlacedCamera, kept: PlacedCamera[]) {
  const twins = kept.filter(
    (other) =>
      distanceM(camera, other) <= (other.file === camera.file ? TWIN_M : OTHER_SOURCE_TWIN_M)
  );
  // The national list gives a zone as one point, marked both ways.
  if (camera.isAverage && !camera.zoneEnd && twins.some(({ zoneEnd }) => zoneEnd)) return undefined;
  if (camera.ties.length === 0) {
    const heading = camera.facings[0]?.headingDeg;
    return twins.some(({ facings }) => facings[0]?.headingDeg === heading) ? undefined : camera;
  }
  const watched = twins.flatMap(({ ties }) => ties);
  const ties = camera.ties.filter(
    (tie) =>
      !watched.some(
        ({ arc, headingDeg }) =>
          Math.abs(turnDeg(headingDeg, tie.headingDeg)) < 45 &&
          isMainLine(graph, arc) === isMainLine(graph, tie.arc)
      )
  );
  return ties.length > 0 ? { ...camera, ties } : undefined;
}

/** Some freeway rows have degrees, minutes and seconds typed as decimals. Their text is right. */
function atItsPost(graph: RoadGraph, record: CameraRecord): CameraRecord {
  const post = findKilometrePost(graph, record.place);
  return post && spotsFor(graph, record).length === 0 ? { ...record, ...post } : record;
}

function faultOfUntied(graph: RoadGraph, record: CameraRecord): string | undefined {
  if (readPlace(record.place).freeway) return `${record.place} is far from any freeway`;
  if (!record.limitKmh) return 'the camera has neither a limit nor a road';
  const stranded = graph.edgesNear(record, WILDERNESS_M).length === 0;
  return stranded ? `no road of this map is within ${WILDERNESS_M} m` : undefined;
}

/** Ties each record to its road. Of records for the same camera, a zone's wins, then the first. */
export function placeCameras(
  graph: RoadGraph,
  records: CameraRecord[],
  log: Pick<BuildLog, 'reject'>
) {
  const cameras: PlacedCamera[] = [];
  const zones: AverageZone[] = [];
  const keep = (record: CameraRecord, ties: Tie[]) => {
    const limitKmh = record.limitKmh ?? ties[0].limitKmh;
    const camera = withoutTwins(graph, { ...record, limitKmh, ties }, cameras);
    if (camera) cameras.push(camera);
  };

  const single = records.filter((record) => {
    if (!record.zoneEnd) return true;
    const traced = traceZone(graph, record, record.zoneEnd);
    if (!traced) {
      log.reject(record.file, record.line, 'no road joins the ends of the zone');
      return true;
    }
    const tieAt = (spot: Spot) => [{ ...spot, limitKmh: traced.zone.limitKmh, informsRoad: false }];
    zones.push(traced.zone);
    keep(record, tieAt(traced.entry));
    keep({ ...record, ...record.zoneEnd }, tieAt(traced.exit));
    return false;
  });

  for (const listed of single) {
    const record = atItsPost(graph, listed);
    const ties = tieCamera(graph, record);
    const fault = ties.length === 0 ? faultOfUntied(graph, record) : undefined;
    if (fault) log.reject(record.file, record.line, fault);
    else keep(record, ties);
  }
  return { cameras, zones };
}
