import { splitHouseNumber, type HouseNumber } from '@shunlu/engine/search/addresses/houseNumber';
import { toSpot } from '@shunlu/engine/search/addresses/streets';
import type { OsmFeature, Tags } from '../osm/feature';
import { centreOf } from '../places/centre';
import type { DistrictTable } from './districtTable';
import { compact, parseNeighbourhood, type Register } from './register';

const AREA_AT_START =
  /^[\d-]*([台臺]灣省?)?(..[縣市])?\d*(.{1,3}?[區鄉鎮市](?![區鎮市]))?(.{2,3}?[里村](?=.{3}))?(\d+鄰)?/;

/** What follows the county, district, village and 鄰 in a whole address. */
export function withoutArea(address: string): string {
  return compact(address).replace(AREA_AT_START, '');
}

function parseNumber(written: string) {
  const tidy = compact(written).replace(/^no\.?/i, '');
  return splitHouseNumber(tidy.includes('號') ? tidy : `${tidy}號`);
}

/** The doors that an object's `addr:*` tags give: `8;10` is two. */
export function taggedDoors(tags: Tags): { path: string; house: HouseNumber }[] {
  const numbers = tags['addr:housenumber'];
  const street = (tags['addr:street'] ?? tags['addr:place'])?.replace(/[;/].*/, '');
  if (!street || !numbers) {
    const whole = tags['addr:full'] && splitHouseNumber(withoutArea(tags['addr:full']));
    if (whole && whole.before) return [{ path: whole.before, house: whole.house }];
  }
  const path = street ?? tags['addr:hamlet'];
  if (!path || !numbers) return [];
  if (/^\d{1,5}號?$/.test(numbers)) {
    return [{ path, house: { number: parseInt(numbers), sub: 0, isSubLast: false, mark: '' } }];
  }
  return numbers.split(/[;,，、]/).flatMap((written) => {
    const number = parseNumber(written);
    return number ? { path: path + number.before, house: number.house } : [];
  });
}

export function registerOsmDoors(
  feature: OsmFeature,
  register: Register,
  districts: DistrictTable
) {
  const { tags } = feature;
  if (!tags['addr:housenumber'] && !tags['addr:full']) return;
  const point = centreOf(feature);
  // The borders are simplified, so beside one the tag knows better.
  const district = point && (districts.named(tags['addr:district'], point) ?? districts.at(point));
  if (!point || district === undefined || !districts.mayHold(district, point)) return;

  const hamlet = tags['addr:hamlet'] ?? '';
  const { y, x } = toSpot(point);
  const site = {
    y,
    x,
    village: register.village(district, /^\S{1,5}[里村]$/.test(hamlet) ? hamlet : ''),
    neighbourhood: parseNeighbourhood(tags['addr:neighbourhood']),
    isFromOsm: true,
  };
  for (const { path, house } of taggedDoors(tags)) {
    const way = house.number > 0 && register.way(district, path);
    if (way) register.add(way, house, site);
  }
}
