import { fullName } from '../areas';
import { placeId } from '../ranking';
import type { AddressPoint, Place, PlaceCategory, SearchResult } from '../types';
import { LANE_MOUTH, writeHouseNumber } from './houseNumber';
import { NO_NUMBER, type Door } from './streetRecord';
import { toPoint, type Streets } from './streets';

/** A door, or the spot that stands for a lane, with all that leads to it. */
export interface Located {
  streets: Streets;
  street: number;
  lane: string;
  door: Door;
}

export function isVillage(streetName: string): boolean {
  return /^[^路街]+[里村]$/.test(streetName);
}

/** False for a village or a hamlet. */
export function isRoad(streetName: string): boolean {
  return /[路街道段巷弄橋線號]|高架/.test(streetName.slice(1));
}

/** Roundabouts, paths and farm roads such as 農投中38 have no 路 in their names, yet are no hamlets. */
export function categoryOfStreet(name: string): PlaceCategory {
  if (isRoad(name)) return 'road';
  if (name.includes('停車場')) return 'parking';
  if (/(車站|\dF)$/.test(name)) return 'building';
  return /(圓環|徑|堤防?|\d)$/.test(name) ? 'road' : 'town';
}

const PARTS =
  /^(.+?(?:[路街]|大道)(?:[^巷]{1,3}段)?(?=.+巷)|\D+?(?=\d+(?:之\d+)?[巷弄])|.+)(.+?巷)?(.+)?$/;

/** A street, or one of its lanes, with the text that leads on to its doors. */
export function describeStreet(streets: Streets, street: number, lane = '', door?: Door) {
  const name = streets.name(street) + lane;
  const area = fullName(streets.district(street));
  const { lat, lon } = door ? toPoint(door) : streets.point(street);
  const place: Place & Partial<SearchResult> = {
    id: placeId({ lat, lon }, name),
    name,
    address: area,
    category: categoryOfStreet(name),
    lat,
    lon,
    roadName: name,
    completion: area + name,
  };
  return place;
}

export function describeDoor({ streets, street, lane, door }: Located) {
  if (door.number === NO_NUMBER) return describeStreet(streets, street, lane, door);
  const district = streets.district(street);
  const stem = streets.name(street);
  const roadName = stem + lane;
  const number = writeHouseNumber(door);
  const neighbourhood = door.neighbourhood ? `${door.neighbourhood}鄰` : '';
  const name = isVillage(stem) ? stem + neighbourhood + lane + number : roadName + number;
  // A hamlet's name, or a number that the road has twice, needs its village to be an address.
  const needsVillage = !isVillage(stem) && (neighbourhood || !isRoad(stem));
  const village = needsVillage ? streets.village(door.village) + neighbourhood : '';
  const { lat, lon } = toPoint(door);
  const id = placeId({ lat, lon }, name);
  const place: Place & Partial<SearchResult> = {
    id,
    name,
    address: fullName(district) + village + name,
    category: 'address',
    lat,
    lon,
    roadName,
  };
  if (door.mark === LANE_MOUTH) return place;
  const [, road = roadName, ...within] = PARTS.exec(roadName) ?? [];
  place.door = {
    id,
    city: district.county.zh,
    district: district.name.zh,
    road,
    lane: within[0],
    alley: within[1],
    number,
    lat,
    lon,
  } satisfies AddressPoint;
  return place;
}
