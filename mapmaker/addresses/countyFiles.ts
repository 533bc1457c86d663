import path from 'node:path';
import { splitHouseNumber } from '@shunlu/engine/search/addresses/houseNumber';
import { addressKey } from '@shunlu/engine/search/addresses/spelling';
import { toSpot } from '@shunlu/engine/search/addresses/streets';
import type { BuildContext } from '../build/part';
import { fetchedDate } from '../fetch/ledger';
import { sourceFiles } from '../sources/folder';
import { fromGrid } from '../sources/projection';
import { readTable } from '../sources/table';
import { once } from '../text/interned';
import type { DistrictTable } from './districtTable';
import { compact, parseNeighbourhood, type Register } from './register';

// prettier-ignore
export const COUNTY_TABLE = {
  headings: {
    district: ['鄉鎮市區代碼', '鄉鎮市代碼', 'areacode', 'towncode'],
    village: ['村里', 'village'],
    neighbourhood: ['鄰', 'neighbor'],
    street: ['街路段', '街或路段', 'street、road、section'],
    hamlet: ['地區', 'area'],
    lane: ['巷', 'lane'],
    alley: ['弄', 'alley'],
    number: ['號', '號樓', 'number'],
    x: ['橫座標', '橫坐標', 'TWD97橫坐標', 'TWD97橫座標', 'x_3826', 'x_3825'],
    y: ['縱座標', '縱坐標', 'TWD97縱坐標', 'TWD97縱座標', 'y_3826', 'y_3825'],
  },
  optional: ['village', 'neighbourhood', 'hamlet'],
} as const;

export type CountyRow = Record<keyof typeof COUNTY_TABLE.headings, string>;

/** Hsinchu's files have these letters in place of the words. */
const CODED_WORDS: Record<string, string> = { 'C-': '村里', 'G-': '巷', 'H-': '弄', 'I-': '號' };

const decoded = (cell: string) => compact(cell.replace(/[CGHI]-/g, (code) => CODED_WORDS[code]));

/** A bare number means that many of whatever its column counts. */
const counted = (cell: string, unit: string) => decoded(cell).replace(/^\d+(之\d+)?$/, `$&${unit}`);

/** A figure without what a spreadsheet adds to it: 6,400,100.0 is 6400100. */
function plainFigure(cell: string): string {
  const figure = cell.normalize('NFKC').replace(/\.0$/, '');
  return /^\d{1,3}(,\d{3})+\b/.test(figure) ? figure.replaceAll(',', '') : figure;
}

const metresOf = (cell: string) => Number(cell) || Number(plainFigure(cell));

function parseNumber(cell: string) {
  const written = counted(cell, '號');
  const split = splitHouseNumber(written) ?? splitHouseNumber(addressKey(written));
  // A lane or a hamlet may stand before the number, but stray markup would become a lane's name.
  return split && /[<>*[\]\p{Cc}]/u.test(split.before) ? undefined : split;
}

const FLOOR = /號[一二三四五六七八九十]+樓.*/;

function isSameSite(a: CountyRow, b: CountyRow): boolean {
  return (
    a.x === b.x && a.y === b.y && a.street === b.street && a.lane === b.lane && a.alley === b.alley
  );
}

/** Returns a function that registers one row, or says why it can't. */
function rowReader(register: Register, districts: DistrictTable) {
  const districtOf = once((cell) => districts.byCode(plainFigure(cell)));
  const numberOf = once(parseNumber);
  const laneOf = once((cell) => counted(cell, '巷'));
  const alleyOf = once((cell) => counted(cell, '弄'));
  // Some files cut a four-character name short of its 里.
  const villageOf = once((cell) => decoded(cell).replace(/^.{3}[^里村]$/, '$&里'));
  const neighbourhoodOf = once(parseNeighbourhood);

  let last: { row: CountyRow; number: ReturnType<typeof parseNumber> } | undefined;

  return (row: CountyRow): string | undefined => {
    // Taoyuan puts the 臨 of a temporary number at the end of the street.
    const mark = row.street.endsWith('臨') && !row.lane && !row.hamlet ? '臨' : '';
    const number = numberOf(mark + row.number.replace(FLOOR, '號'));
    // Half of all rows are further flats at the door of the row before.
    if (last && number === last.number && isSameSite(row, last.row)) return undefined;
    const district = districtOf(row.district);
    if (district === undefined) return `no district has the code "${row.district}"`;
    if (!number?.house.number) return `"${row.number}" is not a house number`;
    const grid = districts.rows[district].region === 'taiwan' ? 3826 : 3825;
    const [x, y] = [metresOf(row.x), metresOf(row.y)];
    if (!x || !y || !Number.isFinite(x + y)) return `"${row.x}, ${row.y}" is not a position`;
    const point = fromGrid(grid, x, y);
    if (!districts.countyMayHold(district, point)) return 'its position is outside its county';

    const village = villageOf(row.village);
    const rest = laneOf(row.lane) + alleyOf(row.alley) + number.before;
    const named = mark ? row.street.slice(0, -1) : row.street + row.hamlet;
    const street = named || (/^\D/.test(rest) ? '' : village);
    const way = register.way(district, street + rest);
    if (!way) return 'it has no street, hamlet or village';
    last = { row, number };
    const spot = toSpot(point);
    register.add(way, number.house, {
      y: spot.y,
      x: spot.x,
      village: register.village(district, village),
      neighbourhood: neighbourhoodOf(row.neighbourhood),
      isFromOsm: false,
    });
  };
}

/** Reads the county governments' files in `SOURCES/addresses`, which have one row for each flat. */
export async function readCountyFiles(
  { sourcesDir, log }: BuildContext,
  register: Register,
  districts: DistrictTable
): Promise<void> {
  const files = sourceFiles(sourcesDir, 'addresses', /\.csv$/i);
  for (const file of files) {
    log.progress(`Reading ${path.basename(file)}`);
    const readRow = rowReader(register, districts);
    let hasDoors = false;
    let firstFault: string | undefined;
    await readTable(file, COUNTY_TABLE, (row, line) => {
      const fault = readRow(row);
      hasDoors ||= !fault;
      const isSecondHeader = !hasDoors && /^\D+$/.test(row.district + row.number);
      if (!fault || isSecondHeader) return;
      firstFault ??= `line ${line}: ${fault}`;
      log.reject(file, line, fault);
    });
    if (firstFault && !hasDoors) throw new Error(`${file}: no row is usable; ${firstFault}`);
  }
  if (files.length === 0) return;
  log.credit({
    kind: 'addresses',
    credit: 'The county and city governments of Taiwan',
    licence: 'Open Government Data License 1.0',
    date: files.flatMap((file) => fetchedDate(sourcesDir, file) ?? []).sort()[0],
  });
}
