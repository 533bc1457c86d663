import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import iconv from 'iconv-lite';
import { afterAll, expect, it } from 'vitest';
import { readTable } from '../sources/table';

const dir = mkdtempSync(path.join(tmpdir(), 'shunlu-table-'));
afterAll(() => rmSync(dir, { recursive: true }));

const SHAPE = {
  headings: { road: ['街路段', 'street'], number: ['號', 'number'], lane: ['巷'] },
  optional: ['lane'],
};
const CLEAN = '街路段,號\n' + '中山北路二段,二十七號\n'.repeat(5);
const ROWS = Array(5).fill({ road: '中山北路二段', number: '二十七號', lane: '' });

async function read(content) {
  const file = path.join(dir, 'doors.csv');
  writeFileSync(file, content);
  const found = { rows: [], lines: [] };
  await readTable(file, SHAPE, (row, line) => {
    found.rows.push(row);
    found.lines.push(line);
  });
  return found;
}

it.each([
  ['a BOM and Windows line ends', '\ufeff' + CLEAN.replaceAll('\n', '\r\n')],
  ['mixed line ends', CLEAN.replace('\n', '\r\n')],
  ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
  ['every cell quoted', CLEAN.replace(/[^,\n]+/g, '"$&"').replaceAll('\n', '\r\n')],
  ['Big5', iconv.encode(CLEAN, 'big5')],
  ['UTF-16 with tabs', iconv.encode(CLEAN.replaceAll(',', '\t'), 'utf16le', { addBOM: true })],
  ['a title, semicolons and blank rows', `門牌, 一月\n\n${CLEAN.replaceAll(',', ';')};\n\n`],
  ['other heading spellings', CLEAN.replace('街路段', ' 街（路段）')],
  ['another letter case', CLEAN.replace('街路段', 'STREET')],
])('reads the same rows from a file with %s', async (_, content) => {
  expect((await read(content)).rows).toEqual(ROWS);
});

it('reads Big5 under an English header, however little of it there is', async () => {
  const { rows } = await read(iconv.encode('street,number\n中山北路,27\n', 'big5'));
  expect(rows).toEqual([{ road: '中山北路', number: '27', lane: '' }]);
});

it('numbers rows by their line in the file', async () => {
  expect((await read('標題\n街路段,號\n"中山\n北路",1\n\n南京路,2\n')).lines).toEqual([3, 6]);
});

it('names the file and the columns that it lacks', async () => {
  await expect(read(CLEAN.replace(',號', ',樓'))).rejects.toThrow(/doors.csv: .* columns 號$/);
});

it('names the line of a stray quotation mark, and loses no row to it', async () => {
  await expect(read(CLEAN.replace('中山', '"中山'))).rejects.toThrow('line 2 has a quotation mark');
});
