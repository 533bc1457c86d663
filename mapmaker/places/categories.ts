import { GUIDE_CATEGORIES, type PlaceCategory } from '@shunlu/engine/search/types';
import type { Tags } from '../osm/feature';

export interface Kind {
  category: PlaceCategory;
  /** From 0 to 100, before anything known of the place itself. */
  importance: number;
}

export const RAILWAY_IMPORTANCE = 46;

/** Category, importance and tags. The first row that fits wins, and `*` is any other value. */
// prettier-ignore
const BY_TAG: [PlaceCategory, number, Record<string, string>][] = [
  ['airport', 50, { aeroway: 'aerodrome terminal' }],
  ['metro', 42, { station: 'subway light_rail monorail' }],
  ['station', RAILWAY_IMPORTANCE, { railway: 'station halt', building: 'train_station' }],
  ['station', 40, { aerialway: 'station' }],
  ['busStation', 28, { amenity: 'bus_station' }],
  ['port', 36, { amenity: 'ferry_terminal', leisure: 'marina', landuse: 'harbour port', harbour: 'yes' }],
  ['restArea', 44, { highway: 'services rest_area' }],
  ['town', 50, { place: 'city town' }],
  ['town', 34, { place: 'suburb island' }],
  ['town', 22, { place: 'village quarter' }],
  ['town', 12, { place: 'hamlet neighbourhood locality isolated_dwelling islet' }],
  ['fuel', 14, { amenity: 'fuel' }],
  ['charging', 12, { amenity: 'charging_station' }],
  ['parking', 10, { amenity: 'parking parking_entrance' }],
  ['toilets', 2, { amenity: 'toilets' }],
  ['hospital', 38, { amenity: 'hospital', healthcare: 'hospital' }],
  ['university', 42, { amenity: 'university college' }],
  ['mall', 36, { shop: 'mall department_store' }],
  ['entertainment', 40, { tourism: 'theme_park zoo aquarium', leisure: 'water_park' }],
  ['museum', 28, { tourism: 'museum gallery', amenity: 'arts_centre planetarium exhibition_centre' }],
  ['worship', 12, { amenity: 'place_of_worship monastery', building: 'temple church shrine mosque' }],
  ['market', 22, { amenity: 'marketplace' }],
  ['hotSpring', 22, { natural: 'hot_spring', amenity: 'public_bath spa' }],
  ['hotel', 18, { tourism: 'hotel motel', leisure: 'resort', building: 'hotel' }],
  ['hotel', 12, { tourism: 'hostel guest_house chalet apartment alpine_hut', amenity: 'love_hotel' }],
  ['camping', 16, { tourism: 'camp_site caravan_site' }],
  ['school', 22, { amenity: 'school' }],
  ['school', 10, { amenity: 'kindergarten childcare driving_school language_school music_school prep_school' }],
  ['government', 26, { amenity: 'townhall courthouse embassy prison', office: 'government diplomatic' }],
  ['government', 12, { amenity: 'library community_centre fire_station social_facility public_building' }],
  ['police', 16, { amenity: 'police' }],
  ['post', 14, { amenity: 'post_office' }],
  ['bank', 10, { amenity: 'bank atm bureau_de_change' }],
  ['pharmacy', 10, { amenity: 'pharmacy', healthcare: 'pharmacy', shop: 'chemist' }],
  ['clinic', 10, { amenity: 'clinic doctors dentist veterinary nursing_home', healthcare: '*' }],
  ['restaurant', 10, { amenity: 'restaurant fast_food food_court bar pub biergarten' }],
  ['cafe', 10, { amenity: 'cafe ice_cream', shop: 'coffee' }],
  ['convenience', 10, { shop: 'convenience' }],
  ['supermarket', 14, { shop: 'supermarket wholesale' }],
  ['carService', 10, { shop: 'car car_repair car_parts tyres', amenity: 'car_wash car_rental vehicle_inspection' }],
  ['entertainment', 22, { amenity: 'cinema theatre conference_centre events_venue' }],
  ['entertainment', 10, { amenity: 'nightclub karaoke_box internet_cafe', leisure: 'amusement_arcade bowling_alley escape_game' }],
  ['shop', 10, { shop: '*' }],
  ['sports', 24, { leisure: 'stadium golf_course' }],
  ['sports', 12, { leisure: 'sports_centre sports_hall fitness_centre swimming_pool ice_rink', amenity: 'swimming_pool' }],
  ['beach', 28, { natural: 'beach', leisure: 'beach_resort' }],
  ['nature', 56, { boundary: 'national_park' }],
  ['heritage', 18, { historic: '*' }],
  ['park', 14, { leisure: 'park garden dog_park', landuse: 'recreation_ground', place: 'square' }],
  ['nature', 18, { tourism: 'viewpoint', waterway: 'waterfall dam', leisure: 'nature_reserve', natural: 'cape bay cave_entrance wetland', highway: 'trailhead' }],
  ['attraction', 24, { tourism: 'attraction', information: 'office visitor_centre' }],
  ['nature', 8, { natural: 'peak volcano saddle spring water', tourism: 'picnic_site' }],
  ['office', 8, { office: '*', craft: '*', man_made: 'works', amenity: 'studio coworking_space research_institute' }],
  ['attraction', 16, { man_made: 'lighthouse observatory' }],
  ['building', 6, { amenity: 'grave_yard crematorium funeral_hall recycling animal_shelter', landuse: 'cemetery' }],
];

/** Things that are worth finding only if their names are their own, unlike 行政大樓 or 籃球場. */
// prettier-ignore
const MINOR: typeof BY_TAG = [
  ['sports', 4, { leisure: 'pitch track' }],
  ['park', 4, { leisure: 'playground' }],
  ['attraction', 4, { tourism: 'artwork' }],
];

/** What a name's ending says, for an object whose tags say only that it is a building or an area. */
// prettier-ignore
const BY_NAME: [PlaceCategory, number, RegExp][] = [
  ['parking', 10, /停車[場塔]$/],
  ['fuel', 14, /加油站$/],
  ['airport', 50, /^(?!.*(模型|[海空陸]軍|直[升昇]|舊|遙控|輕航|農)).{2,}(機場|航空站|航廈)$/],
  ['metro', 40, /^捷運.+站$|.捷運站$/],
  ['busStation', 28, /.(轉運站|客運.*站|公車站)$/],
  ['station', RAILWAY_IMPORTANCE, /^(高鐵|[台臺]鐵).{2,3}站$|.高鐵站$|.[^洗候纜停機汽單行租]車站$|^..(火?車站)?[前後]站$/],
  ['restArea', 44, /^(?!海巡|飛航)..(服務區|休息站)/],
  ['port', 28, /.(漁港|碼頭|商港)$/],
  ['clinic', 10, /(動物|寵物|獸)醫院$|.(診所|衛生所)$/],
  ['hospital', 34, /..醫院$/],
  ['university', 30, /^(?!.*社區).{2,}大學$/],
  ['school', 18, /..(國小|國中|高中|國民小學|國民中學|高級中學)$/],
  ['school', 10, /..(幼兒園|幼稚園)$/],
  ['government', 40, /^..[縣市]政府$|^(總統府|[行立司考監][政法試察]院)$/],
  ['government', 20, /..(公所|戶政事務所|地政事務所|監理[所站]|法院|議會)$/],
  ['police', 16, /..(派出所|分駐所|警察局)$/],
  ['post', 14, /..郵局$/],
  ['attraction', 24, /..(遊客|旅客|旅遊)(服務)?中心$/],
  ['museum', 26, /..(博物[館院]|美術館|紀念館|文物館|文化館|故事館|藝術館|展示館|教育館|文學館|文化中心|藝術中心)$/],
  ['market', 22, /..(夜市|市場|商圈|老街)$/],
  ['hotel', 14, /..(飯店|酒店|旅館|旅店|民宿|商旅)$/],
  ['hotSpring', 22, /.[溫冷]泉(區|公園)?$/],
  ['beach', 26, /(海水浴場|沙灘|海灘)$/],
  ['farm', 16, /..(農場|牧場|農園|茶園|果園|休閒農業區|觀光工廠)$/],
  ['entertainment', 26, /..(樂園|動物園|水族館|影城)$/],
  ['nature', 26, /.(國家公園|森林遊樂區|風景區|風景特定區|保護區|步道|古道|瀑布|[濕溼]地|水庫)$/],
  ['park', 14, /..公園$/],
  ['heritage', 14, /..(古厝|故居|古宅|書院|遺址|[砲炮]台|家廟|宗祠)$/],
  ['worship', 10, /.[^皇迷故王龍白](宮|寺|廟|教會|天主堂)$/],
  ['sports', 12, /..(體育[館場]|運動中心|棒球場|游泳池)$/],
  ['government', 6, /..(活動中心|圖書館)$/],
  ['office', 6, /..(公司|工廠|工業|科技|企業|農會|電子|廠)$/],
];

const SIGHTS = new Set<PlaceCategory>(GUIDE_CATEGORIES);
const BUS_STOP_IMPORTANCE = 3;
const VAGUE_CATEGORY = /attraction|government|parking|hospital/;
const PLAIN_BUILDING: Kind = { category: 'building', importance: 4 };

/** A named object with one of these keys, and none of the values above, is street furniture or a line. */
const OTHER_THINGS =
  'amenity shop highway railway public_transport waterway natural barrier power emergency route boundary place aerialway aeroway man_made entrance indoor traffic_sign'.split(
    ' '
  );

const GONE_OR_UNBUILT = /^(disused|abandoned|demolished|removed|was|proposed|construction)\b/;

function indexRows(rows: typeof BY_TAG) {
  const ranks = new Map<string, number>();
  rows.forEach(([, , tags], rank) => {
    for (const [key, values] of Object.entries(tags)) {
      for (const value of values.split(' ')) ranks.set(`${key}=${value}`, rank);
    }
  });
  const keys = [...new Set(rows.flatMap(([, , tags]) => Object.keys(tags)))];
  return (tags: Tags): Kind | undefined => {
    const rankOf = (key: string) => ranks.get(`${key}=${tags[key]}`) ?? ranks.get(`${key}=*`) ?? [];
    const row = rows[Math.min(...keys.filter((key) => tags[key]).flatMap(rankOf))];
    return row && { category: row[0], importance: row[1] };
  };
}

const [majorKindOf, minorKindOf] = [indexRows(BY_TAG), indexRows(MINOR)];

export function kindByName(name: string): Kind | undefined {
  const row = BY_NAME.find(([, , ending]) => ending.test(name));
  return row && { category: row[0], importance: row[1] };
}

function isOfNoUse(tags: Tags, name: string): boolean {
  return (
    tags.shop === 'vacant' ||
    tags.disused === 'yes' ||
    tags.motorcar === 'no' ||
    /^(river|stream|canal|ditch|drain|wastewater)$/.test(tags.water ?? '') ||
    /(?<!汽)(機車|自行車|腳踏車|單車)(地下)?停車|gogoro.*(電池|換電)|gostation|手機充電|已[停歇]業/i.test(
      name
    )
  );
}

/** What kind of destination an object is, if a driver would go there at all. */
export function kindOf(tags: Tags, name: string): (Kind & { isMinor: boolean }) | undefined {
  if (isOfNoUse(tags, name)) return undefined;
  const major = majorKindOf(tags);
  if (major?.category === 'station' && /yes/.test(`${tags.subway}${tags.light_rail}`)) {
    return { category: 'metro', importance: 42, isMinor: false };
  }
  // Many a mere stop is mapped as a bus station, under the name of whatever it stands beside.
  if (major?.category === 'busStation' && !/站|客運|轉運|station|terminal/i.test(name)) {
    return { ...major, importance: BUS_STOP_IMPORTANCE, isMinor: false };
  }
  // These tags cover both a district office and a city hall, or a car park and a service area.
  const isVague = tags.amenity === 'food_court' || VAGUE_CATEGORY.test(major?.category ?? '');
  if (major && isVague) {
    const named = kindByName(name);
    if (named && major.category === 'attraction' && SIGHTS.has(named.category)) {
      return { ...named, importance: Math.max(named.importance, major.importance), isMinor: false };
    }
    const isBetter = named && (named.importance > major.importance || named.category === 'clinic');
    return { ...(isBetter ? named : major), isMinor: false };
  }
  if (major) return { ...major, isMinor: major.category === 'nature' && !!tags.water };

  if (Object.keys(tags).some((key) => GONE_OR_UNBUILT.test(key))) return undefined;
  const minor = minorKindOf(tags);
  if (!minor && OTHER_THINGS.some((key) => tags[key])) return undefined;
  const named = minor ?? kindByName(name);
  if (tags.tourism === 'information' && named?.category !== 'attraction') return undefined;
  return { ...(named ?? PLAIN_BUILDING), isMinor: true };
}

/** What a driver looks for even where the map gives it no name. */
export const PLAIN_NAMES: Record<string, string | undefined> = {
  fuel: '加油站',
  charging_station: '充電站',
  parking: '停車場',
  toilets: '公共廁所',
};
