import { regionAt } from '@shunlu/engine/geo/coverage';
import type { Gantry, RoadPosition } from '@shunlu/engine/graph/types';
import type { BuildLog } from '../build/part';
import { readTable } from './table';

export interface ListedGantry {
  gantry: Omit<Gantry, keyof RoadPosition>;
  file: string;
  line: number;
}

const SHAPE = {
  headings: {
    id: ['設定收費區代碼', '編號', '門架編號', '門架代碼', 'ETagGantryID', 'GantryID'],
    lat: ['緯度', '緯度(北緯)', 'PositionLat', 'latitude', 'lat'],
    lon: ['經度', '經度(東經)', 'PositionLon', 'longitude', 'lon'],
    from: ['起點交流道', '起點'],
    to: ['迄點交流道', '迄點', '終點交流道'],
    fare: ['小型車牌價', '小型車'],
  },
  optional: ['from', 'to', 'fare'],
} as const;

/** `01F-018.2S` and `01F0182S` are one gantry: its freeway, deck, kilometre and direction. */
export function gantryId(written: string | undefined): string | undefined {
  const id = written
    ?.normalize('NFKC')
    .toUpperCase()
    .replace(/[-.\s]/g, '');
  return id && /^\d\d[A-Z][\dR]\d{3}[NSEW]$/.test(id) ? id : undefined;
}

/** A spreadsheet may have saved it in full width, or with a decimal comma. */
const numberIn = (cell: string) => Number(cell.normalize('NFKC').replace(',', '.') || NaN);

/** Reads the Freeway Bureau's list of toll gantries and fares. */
export async function readGantryList(file: string, log: Pick<BuildLog, 'reject'>) {
  const listed: ListedGantry[] = [];
  await readTable(file, SHAPE, (row, line) => {
    const id = gantryId(row.id);
    const [lat, lon, fare] = [row.lat, row.lon, row.fare].map(numberIn);
    if (!id) return log.reject(file, line, `"${row.id}" is not a gantry's number`);
    if (!regionAt({ lat, lon })) return log.reject(file, line, `${id} has no position in Taiwan`);
    const [from, to] = [row.from || undefined, row.to || undefined];
    const gantry = { id, lat, lon, from, to, fareTwd: fare >= 0 ? fare : undefined };
    listed.push({ gantry, file, line });
  });
  return listed;
}
