import { toGrid } from '@shunlu/mapmaker/sources/projection';
import { FREEWAY_NAME, GANTRY_X, INTERCHANGES, carriageway } from './freeway';
import { DOORS } from './houses';
import { COUNTY, boundaries, districtAt } from './island';
import { steps, toLatLon, type XY } from './plane';
import { SIGHTS } from './sights';

// The demo's addresses, cameras, attractions and freeway feeds, in the agencies' own formats.

const UPDATED = '2027-01-04T08:00:00+08:00';

const csv = (header: string, rows: (string | number)[][]) =>
  [header, ...rows.map((row) => row.join(','))].join('\n') + '\n';

function addresses(): string {
  return csv(
    '省市縣市代碼,鄉鎮市區代碼,村里,鄰,街路段,地區,巷,弄,號,橫座標,縱座標',
    DOORS.map(({ at, road, lane, number }) => {
      const { x, y } = toGrid(3826, toLatLon(at));
      return [
        COUNTY.code,
        districtAt(at).code,
        '',
        '',
        road,
        '',
        lane,
        '',
        `${number}號`,
        x.toFixed(1),
        y.toFixed(1),
      ];
    })
  );
}

const CAMERAS: [place: string, at: XY, direction: string, limitKmh: number][] = [
  ['順路高架道路', carriageway(1, -2300), '西向東', 70],
  ['順路大道與復興路口', [-2620, 0], '東向西', 50],
  [`${FREEWAY_NAME}雲頂隧道`, carriageway(1, 1200), '西向東', 90],
  [`${FREEWAY_NAME}雲頂隧道`, carriageway(-1, 800), '東向西', 90],
  ['濱海公路', [0, -2450], '東西雙向', 60],
];

function cameras(): string {
  return csv(
    'CityName,RegionName,Address,DeptNm,BranchNm,Longitude,Latitude,direct,limit',
    CAMERAS.map(([place, at, direction, limit]) => {
      const { lat, lon } = toLatLon(at);
      return [COUNTY.name, districtAt(at).name, place, '', '', lon, lat, direction, limit];
    })
  );
}

function gantries(): string {
  return csv(
    '國道別,方向,編號,設定收費區代碼,起點交流道,迄點交流道,收費區設定里程,小型車牌價,緯度,經度',
    [1, -1].map((direction) => {
      const { lat, lon } = toLatLon(carriageway(direction, GANTRY_X));
      const [letter, from, to] = direction > 0 ? ['S', '山腳', '湯泉'] : ['N', '湯泉', '山腳'];
      return [
        '國道九號',
        letter,
        `09F-002.8${letter}`,
        `09F0028${letter}`,
        from,
        to,
        4,
        4.8,
        lat,
        lon,
      ];
    })
  );
}

function attractions(): string {
  const records = SIGHTS.flatMap(({ name, at, guide }, index) => {
    if (!guide) return [];
    const { lat, lon } = toLatLon(at);
    return {
      AttractionID: `Attraction_demo_${index}`,
      AttractionName: name,
      AttractionClasses: [guide[0]],
      Description: guide[1],
      PositionLat: lat,
      PositionLon: lon,
      PostalAddress: { City: COUNTY.name, Town: districtAt(at).name },
      ServiceStatus: 1,
    };
  });
  return JSON.stringify({ UpdateTime: UPDATED, Attractions: records });
}

const STOPS = [{ x: -1600, name: '海灣端' }, ...INTERCHANGES, { x: 3800, name: '東岸端' }];
/** Eastbound, then westbound. */
const SPEEDS_KMH = [48, 92, 88, 85, 24, 80];

const SECTIONS = [STOPS, STOPS.toReversed()]
  .flatMap((stops) => stops.slice(1).map((to, i) => ({ from: stops[i], to })))
  .map(({ from, to }, i) => ({
    from,
    to,
    direction: Math.sign(to.x - from.x),
    speedKmh: SPEEDS_KMH[i],
  }));

const element = (name: string, ...content: (string | number)[]) =>
  `<${name}>${content.join('')}</${name}>`;

function feed(kind: string, fields: (section: (typeof SECTIONS)[number]) => string[]): string {
  const records = SECTIONS.map((section, i) =>
    element(kind, element('SectionID', `900${i}`), ...fields(section))
  );
  return element(`${kind}List`, element('UpdateTime', UPDATED), element(`${kind}s`, ...records));
}

const kilometre = (x: number) => ((x + 3000) / 1000).toFixed(3).replace('.', 'K+');

/** Each file's text, by its path in a sources folder. */
export function agencyFiles(): Record<string, string> {
  return {
    [`addresses/${COUNTY.code}-demo.csv`]: addresses(),
    'attractions/AttractionList.json': attractions(),
    'boundaries/districts.topo.json': JSON.stringify(boundaries()),
    'cameras/cameras.csv': cameras(),
    'freeway/etc-gantries.csv': gantries(),
    'freeway/Section.xml': feed('Section', ({ from, to, direction }) => [
      element('SectionName', `${FREEWAY_NAME}(${from.name}到${to.name})`),
      element('RoadName', FREEWAY_NAME),
      element('RoadDirection', direction > 0 ? 'E' : 'W'),
      element('RoadSection', element('Start', from.name), element('End', to.name)),
      element(
        'SectionMile',
        element('StartKM', kilometre(from.x)),
        element('EndKM', kilometre(to.x))
      ),
    ]),
    'freeway/SectionShape.xml': feed('SectionShape', ({ from, to, direction }) => {
      const points = steps(from.x, to.x, 50).map((x) => toLatLon(carriageway(direction, x)));
      return [
        element(
          'Geometry',
          `LINESTRING(${points.map(({ lat, lon }) => `${lon} ${lat}`).join(',')})`
        ),
      ];
    }),
    'freeway/LiveTraffic.xml': feed('LiveTraffic', ({ speedKmh }) => [
      element('TravelSpeed', speedKmh),
      element('CongestionLevel', Math.max(1, 5 - Math.floor(speedKmh / 20))),
      element('DataCollectTime', UPDATED),
    ]),
  };
}
