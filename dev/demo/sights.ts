import { oval, rectangle, type XY } from './plane';
import { named, type Sketch, type Tags } from './sketch';
import { GROUNDS } from './town';

interface Sight {
  name: string;
  english: string;
  at: XY;
  tags: Tags;
  /** Width and depth, for one that is an area. */
  size?: XY;
  /** Its class in the Tourism Administration's list, and its description. */
  guide?: [attractionClass: number, description: string];
}

// prettier-ignore
export const SIGHTS: Sight[] = [
  { name: '湯泉溫泉公園', english: 'Tangquan Hot Spring Park', at: [3450, -240], size: [180, 100], tags: { leisure: 'park' },
    guide: [10, '沿著溪谷闢建的溫泉公園，有免費的泡腳池、檜木湯屋與竹林步道。傍晚點燈後最是熱鬧。'] },
  { name: '順路塔', english: 'Shunlu Tower', at: GROUNDS.tower, size: [64, 64], tags: { building: 'tower', height: '236', tourism: 'attraction' },
    guide: [12, '全島最高的建築，頂樓觀景台可以同時望見海灣的夕陽與雲頂山的雲海。'] },
  { name: '海灣天后宮', english: 'Haiwan Mazu Temple', at: GROUNDS.temple, size: [70, 90], tags: { building: 'temple', height: '21', amenity: 'place_of_worship' },
    guide: [4, '漁民信仰的中心，屋脊的剪黏與正殿的木雕都值得細看。廟埕入夜後是小吃聚集的地方。'] },
  { name: '海灣美術館', english: 'Haiwan Museum of Art', at: GROUNDS.museum, size: [120, 80], tags: { building: 'museum', height: '28', tourism: 'museum' },
    guide: [25, '由舊倉庫改建的美術館，常設展以海洋與島嶼為題，中庭不定期舉辦市集。'] },
  { name: '中央公園', english: 'Central Park', at: GROUNDS.park, size: [176, 176], tags: { leisure: 'park' },
    guide: [19, '市中心的一整個街廓都是草地與老榕樹，清晨有人打太極，假日是孩子放風箏的地方。'] },
  { name: '港邊夜市', english: 'Harbour Night Market', at: [-4030, -420], tags: { amenity: 'marketplace' },
    guide: [6, '上百個攤位沿著碼頭排開，現烤小卷與花生捲冰淇淋是招牌。'] },
  { name: '西岬燈塔', english: 'West Cape Lighthouse', at: [-4060, 640], size: [14, 14], tags: { building: 'yes', height: '32', man_made: 'lighthouse' },
    guide: [3, '百年歷史的白色磚造燈塔，至今仍每晚為進港的漁船引路。'] },
  { name: '雲頂觀景台', english: 'Yunding Lookout', at: [800, -640], tags: { tourism: 'viewpoint' },
    guide: [11, '雲頂公路的最高點。秋冬清晨常有雲海，天氣好時看得到島的東西兩岸。'] },
  { name: '月眉湖步道', english: 'Yuemei Lake Trail', at: [3300, -1010], tags: { tourism: 'attraction' },
    guide: [11, '環湖一圈約兩公里，路面平緩，四月有螢火蟲，冬天有成排轉紅的落羽松。'] },
  { name: '山腳茶園', english: 'Shanjiao Tea Farm', at: [-860, 850], size: [240, 260], tags: { landuse: 'farmland' },
    guide: [9, '可以親手採茶、揉茶的休閒農場，茶席就設在看得見海的梯田上。'] },
  { name: '海灣車站', english: 'Haiwan Station', at: [-3000, 862], size: [150, 70], tags: { building: 'train_station', height: '30', railway: 'station' } },
  { name: '海灣綜合醫院', english: 'Haiwan General Hospital', at: GROUNDS.hospital, size: [130, 70], tags: { building: 'hospital', height: '58', amenity: 'hospital' } },
  { name: '海灣國民小學', english: 'Haiwan Elementary School', at: GROUNDS.school, size: [170, 170], tags: { amenity: 'school' } },
  { name: '湯泉大飯店', english: 'Tangquan Grand Hotel', at: [3070, -80], size: [70, 110], tags: { building: 'hotel', height: '62', tourism: 'hotel' } },
];

export function drawSights(sketch: Sketch): void {
  for (const { name, english, at, size, tags } of SIGHTS) {
    const all = { ...tags, ...named(name, english) };
    if (size) sketch.way(rectangle(at, ...size), all);
    else sketch.node(at, all);
  }
  // The tower narrows in stages.
  [30, 110, 170, 205, 236].forEach((height, stage) => {
    const radius = 31 - stage * 7;
    sketch.way(oval(GROUNDS.tower, radius, radius, 0, 8), {
      'building:part': 'yes',
      height: String(height),
    });
  });
}
