import { openColumns } from '../format/columns';
import { perMap, type RegionMap } from '../format/regionMap';
import { lastAtMost } from '../geo/line';
import { UNITS_PER_DEGREE, type LatLon } from '../geo/point';
import { districtAt, districtsOf, fullName, type Area } from './areas';
import { placeId } from './ranking';
import { paged } from './storage/pages';
import { decodeText, type Range } from './storage/texts';
import { damagedIndex } from './storage/varints';
import { PLACE_CATEGORIES, type Place, type PlaceCategory, type SearchResult } from './types';

/** An entry is anything found by name: a place, a road or a town. They are in category order. */
export const PLACES_LAYOUT = {
  categoryStarts: 'u32',
  lat: 'i32',
  lon: 'i32',
  district: 'u16',
  importance: 'u8',
  flags: 'u8',
  /** An entry's name and then its other names, with a line feed after each. */
  nameStarts: 'u32',
  nameUnits: 'u16',
  /** For a run's first entry, the `outlineBit`s of its names. */
  outlines: 'u32',
  /** What follows the district in an entry's address, as a place in a list of texts. */
  street: 'u32',
  streetStarts: 'u32',
  streetUnits: 'u16',
  /** The entries that stand for counties and districts. */
  seats: 'u32',
  /** The entries that are attractions, ascending, and the place of each in `guide` and `photos`. */
  attractions: 'u32',
  guideSlots: 'u32',
  /** Each character that the names use, with its folded form and its readings. */
  characters: 'u16',
  characterFolds: 'u16',
  characterReadings: 'u32',
  /** For each bucket of grams, the first entry of each run that holds one, as varint steps. */
  postingStarts: 'u32',
  postings: 'u8',
} as const;

export const PlaceFlag = {
  attraction: 1,
  /** Its street comes from its own address, not from the road that happens to be nearest. */
  addressed: 2,
  /** Its second name is its English one. */
  english: 4,
  county: 8,
  district: 16,
  /** Its name only says what it is, as 夜市 or 天后宮 does, and ends many fuller names. */
  plainName: 32,
  /** It has the category and all the names of the entry before, whose run it continues. */
  sameNames: 64,
} as const;

export const NAME_END = '\n';

export const placesOf = perMap((map) => {
  const columns = openColumns(PLACES_LAYOUT, paged(map.section('places')));
  const districts = districtsOf(map);
  const ownDistricts = new Map(
    districts.flatMap(({ code, region }, at) => (region === map.header.region ? [[code, at]] : []))
  );
  const categoryStarts = columns.categoryStarts.read();
  const [lat, lon] = [columns.lat.read(), columns.lon.read()];
  const district = columns.district.read();
  const flags = columns.flags.read();
  const [nameStarts, nameUnits] = [columns.nameStarts.read(), columns.nameUnits.read()];
  const streets = columns.street.read();
  const [streetStarts, streetUnits] = [columns.streetStarts.read(), columns.streetUnits.read()];
  const postingStarts = columns.postingStarts.read();
  const lastBucket = postingStarts.length - 2;
  const seats = [...columns.seats.read()];
  if (categoryStarts.some((start) => start > lat.length)) throw damagedIndex();

  const folds = new Uint16Array(0x10000);
  const readings = new Uint32Array(0x10000);
  const [storedFolds, stored] = [columns.characterFolds.read(), columns.characterReadings.read()];
  columns.characters.read().forEach((unit, at) => {
    folds[unit] = storedFolds[at];
    readings[unit] = stored[at];
    readings[storedFolds[at]] ||= stored[at];
  });

  const point = (entry: number): LatLon => ({
    lat: lat[entry] / UNITS_PER_DEGREE,
    lon: lon[entry] / UNITS_PER_DEGREE,
  });
  const category = (entry: number) => PLACE_CATEGORIES[lastAtMost(categoryStarts, entry)];

  function describe(entry: number): Place & Partial<SearchResult> {
    const start = nameStarts[entry];
    const name = decodeText(nameUnits, start, nameUnits.indexOf(NAME_END.charCodeAt(0), start));
    const within = districtAt(districts, district[entry]);
    const area = flags[entry] & PlaceFlag.county ? within.county.zh : fullName(within);
    const streetAt = streets[entry];
    const street = decodeText(streetUnits, streetStarts[streetAt], streetStarts[streetAt + 1]);
    const at = point(entry);
    const place: Place & Partial<SearchResult> = {
      id: placeId(at, name),
      name,
      address: area + street,
      category: category(entry),
      lat: at.lat,
      lon: at.lon,
    };
    if (flags[entry] & PlaceFlag.attraction) place.isAttraction = true;
    if (flags[entry] & PlaceFlag.addressed) place.roadName = street.replace(/臨?[\d之]+號.*/, '');
    if (flags[entry] & (PlaceFlag.county | PlaceFlag.district)) place.completion = area;
    if (place.category === 'road') {
      place.roadName = name;
      place.completion = area + name;
    }
    return place;
  }

  return {
    count: lat.length,
    lat,
    lon,
    importance: columns.importance.read(),
    flags,
    districts,
    district,
    nameStarts,
    nameUnits,
    outlines: columns.outlines.read(),
    attractions: columns.attractions.read(),
    guideSlots: columns.guideSlots.read(),
    folds,
    readings,
    point,
    category,
    describe,

    names: (entry: number) =>
      decodeText(nameUnits, nameStarts[entry], nameStarts[entry + 1] - 1).split(NAME_END),

    ofCategory(wanted: PlaceCategory): Range {
      const at = PLACE_CATEGORIES.indexOf(wanted);
      return [categoryStarts[at], categoryStarts[at + 1]];
    },

    /** 1 for each of the area's districts, or nothing if none of them is in this region. */
    districtFlags({ codes }: Area): Uint8Array | undefined {
      let inArea: Uint8Array | undefined;
      for (const code of codes) {
        const at = ownDistricts.get(code);
        if (at !== undefined) (inArea ??= new Uint8Array(districts.length))[at] = 1;
      }
      return inArea;
    },

    seatsOf: ({ codes, level }: Area) =>
      seats.filter(
        (entry) =>
          flags[entry] & PlaceFlag[level] && codes.has(districtAt(districts, district[entry]).code)
      ),

    postingBytes: (gram: number) =>
      postingStarts[(gram & lastBucket) + 1] - postingStarts[gram & lastBucket],
    postings: (gram: number) =>
      columns.postings.read(
        postingStarts[gram & lastBucket],
        postingStarts[(gram & lastBucket) + 1]
      ),
  };
});

export type Places = ReturnType<typeof placesOf>;

/** Every place and town of a map, without its roads. Importance runs from 0 to 100. */
export function* allPlaces(map: RegionMap): Iterable<Place & { importance: number }> {
  const places = placesOf(map);
  for (let entry = 0; entry < places.count; entry++) {
    if (places.category(entry) === 'road') continue;
    yield { ...places.describe(entry), importance: places.importance[entry] };
  }
}
