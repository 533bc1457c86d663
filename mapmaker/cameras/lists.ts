import path from 'node:path';
import { regionAt } from '@shunlu/engine/geo/coverage';
import type { LatLon } from '@shunlu/engine/geo/point';
import type { BuildContext } from '../build/part';
import { fetchedDate } from '../fetch/ledger';
import { sourceFiles } from '../sources/folder';
import { readTable } from '../sources/table';
import { parseDirection } from './direction';
import { parseLimit, type CameraRecord } from './record';

/** Fits the National Police Agency's list, the freeway police's, and New Taipei's list of zones. */
const SHAPE = {
  headings: {
    lat: ['Latitude', '緯度', '座標緯度', '坐標緯度', 'start latitude', '起點緯度'],
    lon: ['Longitude', '經度', '座標經度', '坐標經度', 'start longitude', '起點經度'],
    limit: ['limit', '速限'],
    place: ['Address', 'location', '設置地址', '設置地點'],
    direction: ['direct', '拍攝方向'],
    endLat: ['end latitude', '終點緯度'],
    endLon: ['end longitude', '終點經度'],
  },
  optional: ['place', 'direction', 'endLat', 'endLon'],
} as const;

type Row = Record<keyof typeof SHAPE.headings, string>;

/** A cell holds one coordinate for each direction or entry of a zone. Gives the fault if not. */
function parsePoints(latCell: string, lonCell: string): LatLon[] | string {
  const numbers = (cell: string) =>
    cell
      .normalize('NFKC')
      .split(/\s+/)
      .map((word) => Number(word.replace(',', '.') || NaN));
  const [lats, lons] = [numbers(latCell), numbers(lonCell)];
  if (lats.length !== lons.length || ![...lats, ...lons].every(Number.isFinite)) {
    return `"${latCell}, ${lonCell}" is not a position`;
  }
  const points = lats.map((lat, index) => ({ lat, lon: lons[index] }));
  return points.every(regionAt) ? points : `${latCell}, ${lonCell} is outside the map's coverage`;
}

function parseRow(row: Row, file: string, line: number): CameraRecord[] | string {
  const starts = parsePoints(row.lat, row.lon);
  if (typeof starts === 'string') return starts;
  const limitKmh = parseLimit(row.limit);
  if (!limitKmh) return `"${row.limit}" is not a speed limit`;
  const shared = { file, line, limitKmh, place: row.place };

  if (!row.endLat && !row.endLon) {
    const facings = parseDirection(row.direction).map((facing) => ({
      headingDeg: facing.headingDeg,
      limitKmh: parseLimit(String(facing.limitKmh)),
    }));
    const isAverage = /區間(測速|平均)/.test(row.place + row.direction);
    return starts.map((point) => ({ ...shared, ...point, facings, isAverage }));
  }

  const ends = parsePoints(row.endLat, row.endLon);
  if (typeof ends === 'string') return ends;
  if (ends.length !== starts.length) return 'the zone has not as many ends as starts';
  if (starts.length === 1 && row.direction.includes('雙向')) {
    starts.push(ends[0]);
    ends.push(starts[0]);
  }
  return starts.map((start, i) => ({
    ...shared,
    ...start,
    facings: [],
    isAverage: true,
    zoneEnd: ends[i],
  }));
}

/** Every row of the lists in `cameras/`. A later year's file comes first, so that its rows win. */
export async function readCameraLists({
  sourcesDir,
  log,
}: Pick<BuildContext, 'sourcesDir' | 'log'>) {
  const records: CameraRecord[] = [];
  for (const file of sourceFiles(sourcesDir, 'cameras', /\.csv$/i).reverse()) {
    let hasZones = false;
    await readTable(file, SHAPE, (row, line) => {
      const isSecondHeader = SHAPE.headings.lat.some((heading) => heading === row.lat);
      const parsed = isSecondHeader ? [] : parseRow(row, file, line);
      if (typeof parsed === 'string') log.reject(file, line, parsed);
      else records.push(...parsed);
      hasZones ||= row.endLat !== '';
    });
    log.credit({
      kind: 'cameras',
      credit: hasZones ? '新北市政府警察局' : '內政部警政署',
      licence: 'Open Government Data License 1.0',
      date: /\d{4}-\d\d(-\d\d)?/.exec(path.basename(file))?.[0] ?? fetchedDate(sourcesDir, file),
    });
  }
  return records;
}
