import { mapAt, type Atlas, type RegionMap } from '../format/regionMap';
import { regionAt } from '../geo/coverage';
import { UNITS_PER_DEGREE, type LatLon } from '../geo/point';
import { graphOf } from '../graph/roadGraph';
import { RoadFlag } from '../graph/types';
import { describeDoor } from './addresses/describe';
import { nearestDoor } from './addresses/nearby';
import { streetsOf } from './addresses/streets';
import { districtAt, fullName } from './areas';
import { formatCoordinates } from './coordinates';
import { placesOf } from './places';
import { placeId } from './ranking';
import type { Place, SearchFailure } from './types';

/** A door or a road farther off than this would mislead as the point's address. */
const ADDRESS_REACH_M = 120;

/** A package holds no borders, so the district is that of the nearest named thing. */
function districtNear(map: RegionMap, point: LatLon): string {
  const { count, lat, lon, districts, district } = placesOf(map);
  const [y, x] = [point.lat * UNITS_PER_DEGREE, point.lon * UNITS_PER_DEGREE];
  let nearest = -1;
  let least = Infinity;
  for (let entry = 0; entry < count; entry++) {
    const north = lat[entry] - y;
    const east = lon[entry] - x;
    if (north * north + east * east >= least) continue;
    least = north * north + east * east;
    nearest = entry;
  }
  return nearest < 0 ? '' : fullName(districtAt(districts, district[nearest]));
}

function addressAt(map: RegionMap, point: LatLon): Pick<Place, 'name' | 'address' | 'category'> {
  const located = nearestDoor(streetsOf(map), point, ADDRESS_REACH_M);
  if (located) return describeDoor(located);
  const graph = graphOf(map);
  const road = graph
    .edgesNear(point, ADDRESS_REACH_M)
    .map(({ edge }) => graph.road(edge * 2))
    .find(({ name, flags }) => name && !(flags & RoadFlag.tunnel))?.name?.zh;
  const district = districtNear(map, point);
  return road
    ? { name: road, address: district + road, category: 'road' }
    : { name: formatCoordinates(point), address: district, category: 'coordinates' };
}

/** The point itself, named by the nearest door, or else by the nearest road. */
export function placeAt(atlas: Atlas, point: LatLon): Place | SearchFailure {
  const map = mapAt(atlas, point);
  if (map === 'outside-coverage') return { error: map };
  if (map === 'region-not-installed') return { error: map, region: regionAt(point) };
  const { name, address, category } = addressAt(map, point);
  return { id: placeId(point, name), name, address, category, lat: point.lat, lon: point.lon };
}
