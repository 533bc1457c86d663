import type { LatLon } from '@shunlu/engine/geo/point';
import { writeHouseNumber } from '@shunlu/engine/search/addresses/houseNumber';
import { fold } from '@shunlu/engine/search/text/fold';
import type { PlaceCategory } from '@shunlu/engine/search/types';
import type { DistrictTable } from '../addresses/districtTable';
import { taggedDoors } from '../addresses/osmDoors';
import type { OsmFeature, Tags } from '../osm/feature';
import { withoutPhoneNumbers } from '../text/phoneNumbers';
import { PLAIN_NAMES, kindOf } from './categories';
import { centreOf, largestPolygon, spanM } from './centre';
import { cleanName, type Draft } from './draft';

const OTHER_NAME_KEYS =
  'name:zh name:zh-Hant alt_name alt_name:zh alt_name:en short_name short_name:en official_name old_name loc_name'.split(
    ' '
  );

/** How far apart two objects of one name are still one place. Two branches can be 60 m apart. */
// prettier-ignore
const EXTENT_M: Partial<Record<PlaceCategory, number>> = {
  airport: 3000, interchange: 3000, nature: 3000, town: 800, university: 700, restArea: 700,
  beach: 700, port: 500, station: 500, metro: 500, attraction: 400, hospital: 300, school: 300,
  park: 300, farm: 300, entertainment: 300, museum: 200, market: 200, heritage: 200, mall: 150,
  government: 150, building: 150, office: 150, sports: 150, hotel: 100, worship: 100,
};
const SHOP_EXTENT_M = 45;

export const extentOf = (category: PlaceCategory) => EXTENT_M[category] ?? SHOP_EXTENT_M;

/** A minor name that is in this many districts describes a thing rather than naming it. */
const COMMON_NAME_DISTRICTS = 5;
/** Block letters, house numbers and milestones. */
const MERE_LABEL = /^[a-z甲乙丙丁]?[\d.之-]*[a-z]?[棟區號館樓座]?$|\d號$/i;

const MERE_WORD =
  /^(建築?物?|房[屋子]|[住民]宅|住家|民[家房]|大[樓廈]|公寓|社區|倉庫|工廠|廠房|空地|鐵皮屋|廢墟|building|house|home)$/i;

function tagBonus(feature: OsmFeature, sizeM: number): number {
  const { tags } = feature;
  const isWrittenUp = (tags.wikidata || tags.wikipedia) && !tags.brand && !tags.place;
  const heightM = parseFloat(tags.height ?? '') || 0;
  const size = Math.max(0, Math.min(12, 4 * Math.log2(sizeM / 200)));
  return Math.round(
    (isWrittenUp ? 8 : 0) + size + (heightM > 100 ? Math.min(heightM / 10, 30) : 0)
  );
}

function namesOf(tags: Tags) {
  const plain = tags.access === 'private' ? undefined : PLAIN_NAMES[tags.amenity ?? ''];
  const tidy = (text?: string) => cleanName(text && withoutPhoneNumbers(text));
  const [own, ...alternatives] = (tags.name ?? tags['name:zh'] ?? tags.brand ?? '').split(';');
  const [name, branch] = [tidy(own) || plain || '', tidy(tags.branch)];
  const others = [tags.brand, tags['brand:en'], ...OTHER_NAME_KEYS.map((key) => tags[key])];
  return {
    name: name && branch && !name.includes(branch) ? cleanName(`${name} ${branch}`) : name,
    nameEn: tidy(tags['name:en']) || undefined,
    otherNames: [name, ...alternatives, ...others.flatMap((other) => other?.split(';') ?? [])].map(
      tidy
    ),
  };
}

/** Gathers the destinations among OpenStreetMap's objects. */
export function osmPlaces(districts: DistrictTable) {
  const drafts: (Draft & { isMinor: boolean; sizeM: number })[] = [];
  /** Every name, bus stops and bicycle docks too, since they tell what is well known nearby. */
  const mentions: (LatLon & { name: string })[] = [];

  function collect(feature: OsmFeature): void {
    const { tags } = feature;
    if (!(tags.name ?? tags['name:zh'] ?? tags.brand ?? PLAIN_NAMES[tags.amenity ?? ''])) return;
    if (feature.type === 'way' && tags.highway && !/services|rest_area/.test(tags.highway)) {
      if (!tags.tourism && !tags.amenity) return;
    }
    const names = namesOf(tags);
    if (feature.type === 'node' && tags.name) {
      mentions.push({ name: names.name, lat: feature.lat, lon: feature.lon });
    }
    const kind = fold(names.name) && kindOf(tags, names.name);
    const point = kind && centreOf(feature);
    const district = point ? districts.at(point) : undefined;
    if (!kind || !point || district === undefined || !districts.mayHold(district, point)) return;

    const polygon = largestPolygon(feature);
    const sizeM = polygon ? spanM(polygon) : 0;
    const [door] = taggedDoors(tags);
    drafts.push({
      ...point,
      ...names,
      ...kind,
      importance: kind.importance + tagBonus(feature, sizeM),
      district,
      street: door && cleanName(withoutPhoneNumbers(door.path + writeHouseNumber(door.house))),
      sizeM,
      extentM: Math.max(extentOf(kind.category), sizeM / 2),
    });
  }

  /** All but those whose names only say what they are. */
  function named() {
    const spread = new Map<string, Set<number>>();
    for (const { name, district, isMinor } of drafts) {
      if (isMinor) spread.set(name, (spread.get(name) ?? new Set<number>()).add(district));
    }
    const isCommon = (name: string) => (spread.get(name)?.size ?? 0) >= COMMON_NAME_DISTRICTS;
    return drafts.filter(
      ({ name, isMinor, category }) =>
        !isMinor ||
        /fuel|parking/.test(category) ||
        !(isCommon(name) || MERE_LABEL.test(name) || MERE_WORD.test(name))
    );
  }

  return { collect, named, mentions };
}
