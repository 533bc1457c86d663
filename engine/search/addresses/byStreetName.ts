import type { Atlas } from '../../format/regionMap';
import { distanceM, type LatLon } from '../../geo/point';
import { districtAt } from '../areas';
import { allWords } from '../names/matchers';
import { patternsOf, soundAlikePattern } from '../names/patterns';
import { Shortlist } from '../names/shortlist';
import { placesOf } from '../places';
import { MAX_RESULTS, type Hit } from '../ranking';
import { Doubt, splitLane } from './candidates';
import { isVillage } from './describe';
import { doorsOnStreet, type FoundDoor } from './doorOnStreet';
import { DOOR_SCORE, findDoors, isExact } from './doors';
import { streetsAround } from './nearby';
import type { AddressReading, TypedAddress } from './parse';
import { addressKey, withSignedNumerals } from './spelling';
import { streetsOf, toPoint, type Streets } from './streets';

/** The doors of a hamlet lie within this of the point that marks it. */
const HAMLET_M = 700;

/** Some county files give only the village, so a hamlet's door is the one of that number nearest it. */
function doorsOfHamlet(streets: Streets, hamlet: LatLon, lane: string, typed: TypedAddress) {
  const metres = ({ door }: FoundDoor) => distanceM(hamlet, toPoint(door));
  const reading = { path: '' };
  return streetsAround(streets, hamlet, HAMLET_M)
    .filter((street) => isVillage(streets.name(street)))
    .flatMap((street) =>
      doorsOnStreet({ streets, street, lane, doubt: Doubt.none, reading }, typed)
    )
    .filter((found) => isExact(found) && metres(found) < HAMLET_M)
    .sort((a, b) => a.doubt - b.doubt || metres(a) - metres(b))
    .slice(0, 1);
}

/**
 * For a street that is not in the address index as typed: one given by its initials, in pinyin or
 * with a character that only sounds right, or a hamlet that only the map knows. A hamlet itself
 * stands in for a door that is not known there.
 */
export function findDoorsByStreetName(atlas: Atlas, typed: TypedAddress, near?: LatLon) {
  const regions = atlas.map(placesOf);
  const respelled: AddressReading[] = [];
  const inHamlets: FoundDoor[] = [];
  const hamlets: Hit[] = [];

  for (const { area, village, path } of typed.readings) {
    const [street, lane] = splitLane(path);
    const [, stem, section = ''] = /^(.*?)(.段)?$/.exec(street) ?? [];
    const word = withSignedNumerals(stem);
    // Without its 號, 台北101 is far likelier a name than a misspelt street.
    if (word.length < 2 || (typed.isUnfinished && !/[a-zㄅ-ㄩ路街道]$/.test(word))) continue;
    const list = new Shortlist(regions, MAX_RESULTS);
    const matcher = allWords([[...patternsOf(word), soundAlikePattern(regions[0], word)]]);
    list.gather(matcher, { origin: near, area, categories: ['road', 'town'], trust: 1 });

    for (const { places, entry, score } of list.ranked.filter(({ isWhole }) => isWhole)) {
      if (places.category(entry) === 'town' && !typed.isUnfinished) {
        const streets = streetsOf(atlas[regions.indexOf(places)]);
        inHamlets.push(...doorsOfHamlet(streets, places.point(entry), lane, typed));
        // Below any name, since 大坑7號步道 is no address.
        hamlets.push({
          score: score - DOOR_SCORE,
          describe: () => ({ ...places.describe(entry), approximate: true }),
        });
      } else if (places.category(entry) === 'road') {
        const { code } = districtAt(places.districts, places.district[entry]);
        const key = addressKey(places.names(entry)[0].replace(/.段$/, '') + section) + lane;
        if (respelled.some((known) => known.path === key && known.area?.codes.has(code))) continue;
        const within = { codes: new Set([code]), level: 'district', isFormal: false } as const;
        respelled.push({ area: within, village, path: key });
      }
    }
  }
  const onRoads = findDoors(atlas, { ...typed, readings: respelled }, near);
  return { doors: [...inHamlets, ...onRoads], hamlets };
}
