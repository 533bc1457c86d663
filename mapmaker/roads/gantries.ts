import { pointAlong } from '@shunlu/engine/geo/line';
import { distanceM, turnDeg } from '@shunlu/engine/geo/point';
import { RoadClass, RoadFlag, type EdgeHit, type Gantry } from '@shunlu/engine/graph/types';
import type { BuildLog } from '../build/part';
import type { OsmNode } from '../osm/feature';
import { gantryId, type ListedGantry } from '../sources/freewayGantries';
import type { Draft } from './draft';

/** The list gives one point for both carriageways, which part widely at some tunnels. */
const LIST_REACH_M = 200;
/** A listed gantry further than this from any freeway is in a part that the extract lacks. */
const BEYOND_EXTRACT_M = 1000;
/** An unnumbered gantry in OpenStreetMap this close to a listed one is that one. */
const SAME_GANTRY_M = 300;

/** The latitude at which a carriageway ends, followed onwards or (given `arc ^ 1`) backwards. */
function latitudeAtEnd(draft: Draft, start: number): number {
  const seen = new Set([start]);
  let last = start;
  for (const arc of seen) {
    last = arc;
    const onward = draft.arcsFrom(draft.arcHead[arc]);
    const next = onward.find(
      (a) => draft.isFreeway(a) && draft.isDrivable(a) === draft.isDrivable(start)
    );
    if (next !== undefined) seen.add(next);
  }
  return draft.nodePoint(draft.arcHead[last]).lat;
}

const drivenArc = (draft: Draft, edge: number) => edge * 2 + (draft.isDrivable(edge * 2) ? 0 : 1);

/** Finds the carriageway that a gantry's number speaks of. */
function findListed(draft: Draft, { gantry }: ListedGantry): EdgeHit | undefined {
  const { id } = gantry;
  const ref = parseInt(id) + (id[2] === 'A' ? '甲' : '');
  const isOnRamp = id[3] === 'R';
  return draft
    .edgesNear(gantry, LIST_REACH_M, (edge) => {
      if (draft.isUpperDeck(edge * 2) !== id.startsWith('01H')) return false;
      const { roadClass, refs } = draft.profile(edge * 2);
      const isCarriageway = isOnRamp ? roadClass === RoadClass.motorway : draft.isFreeway(edge * 2);
      return isCarriageway && (refs.length === 0 || refs.includes(ref));
    })
    .filter(({ edge }) => {
      // Southbound runs west, east and even north in places, but always ends south of its start.
      const arc = drivenArc(draft, edge);
      const southward = latitudeAtEnd(draft, arc ^ 1) - latitudeAtEnd(draft, arc);
      return id.endsWith('S') ? southward >= 0 : southward <= 0;
    })
    .sort((a, b) => +draft.isFreeway(a.edge * 2) - +draft.isFreeway(b.edge * 2))[0];
}

function positionOn(draft: Draft, arc: number, { offsetM, lat, lon }: EdgeHit) {
  const alongM = arc & 1 ? draft.line(arc).lengthM - offsetM : offsetM;
  return { arc, offsetM: Math.floor(alongM * 10) / 10, lat: +lat.toFixed(6), lon: +lon.toFixed(6) };
}

function mappedGantries(draft: Draft, node: OsmNode): Gantry[] {
  // The free freeways have gantries too, which only time the traffic.
  const [hit] = draft.edgesNear(node, 1, (edge) => {
    const { roadClass, refs } = draft.profile(edge * 2);
    return draft.has(edge * 2, RoadFlag.tolled) || (roadClass === RoadClass.motorway && !refs[0]);
  });
  if (!hit) return [];
  const id = gantryId(node.tags.ref) ?? gantryId(node.tags.name) ?? `n${node.id}`;
  const arcs = [hit.edge * 2, hit.edge * 2 + 1].filter(draft.isDrivable);
  return arcs.map((arc) => ({ id, ...positionOn(draft, arc, hit) }));
}

/** Places the gantries of OpenStreetMap and of the Freeway Bureau's list, each once. */
export function placeGantries(
  draft: Draft,
  nodes: Iterable<OsmNode>,
  list: readonly ListedGantry[],
  log: Pick<BuildLog, 'reject'>
): Gantry[] {
  const gantries = [...nodes]
    .filter(({ tags }) => tags.highway === 'toll_gantry')
    .flatMap((node) => mappedGantries(draft, node));
  const listedById = new Map(list.map((listed) => [listed.gantry.id, listed]));
  const heading = ({ arc, offsetM }: Gantry) => pointAlong(draft.line(arc), offsetM).headingDeg;
  const isUnlistedTwin = (mapped: Gantry, listed: Gantry) =>
    !listedById.has(mapped.id) &&
    distanceM(mapped, listed) < SAME_GANTRY_M &&
    Math.abs(turnDeg(heading(mapped), heading(listed))) < 90;

  for (const [id, listed] of listedById) {
    const { gantry, file, line } = listed;
    const hit = findListed(draft, listed);
    const placed = hit && { ...gantry, ...positionOn(draft, drivenArc(draft, hit.edge), hit) };
    const mapped = gantries.find((other) => other.id === id);
    if (mapped) {
      Object.assign(mapped, gantry, { lat: mapped.lat, lon: mapped.lon });
    } else if (placed) {
      const twin = gantries.find((other) => isUnlistedTwin(other, placed));
      if (twin) Object.assign(twin, placed);
      else gantries.push(placed);
    } else if (
      draft.edgesNear(gantry, BEYOND_EXTRACT_M, (e) => draft.isFreeway(e * 2)).length > 0
    ) {
      log.reject(file, line, `gantry ${id} is not beside its carriageway`);
    }
  }
  for (const { arc } of gantries) draft.flags[arc >> 1] |= RoadFlag.tolled;
  return gantries;
}
