import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { SNIFFED_BYTES, encodingOf } from './encoding';

/** The header lies within this many rows of a file's start, below any titles. */
const HEADER_ROWS = 50;
const SEPARATORS = [',', '\t', ';', '|'];

export interface TableShape<F extends string> {
  /** Each field's headings, as the publishers spell them. Case, width and punctuation are ignored. */
  headings: Record<F, readonly string[]>;
  /** The fields that a file may lack. They read as empty. */
  optional?: readonly NoInfer<F>[];
}

function plain(heading: string): string {
  return heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function findHeader<F extends string>(file: string, head: string, shape: TableShape<F>) {
  const fields = Object.keys(shape.headings) as F[];
  const required = fields.filter((field) => !shape.optional?.includes(field));
  // Cells are trimmed, so \n also ends the lines of a Windows file, and of one that mixes both.
  const newline = head.includes('\n') ? '\n' : '\r';
  let fewestMissing = required;
  for (const delimiter of SEPARATORS) {
    const dialect = { delimiter, newline } as const;
    const rows = Papa.parse<string[]>(head, { ...dialect, preview: HEADER_ROWS }).data;
    for (const [rowIndex, row] of rows.entries()) {
      const cells = row.map(plain);
      const columnOf = (field: F) =>
        shape.headings[field].map((name) => cells.indexOf(plain(name))).find((at) => at >= 0) ?? -1;
      const missing = required.filter((field) => columnOf(field) < 0);
      if (missing.length === 0) return { dialect, rowIndex, fields, columns: fields.map(columnOf) };
      if (missing.length < fewestMissing.length) fewestMissing = missing;
    }
  }
  const names = fewestMissing.map((field) => shape.headings[field][0]).join(', ');
  throw new Error(`${file}: found no header row with the columns ${names}`);
}

/**
 * Streams the rows under a CSV file's header, with their line numbers. Cells are trimmed, and blank
 * rows are skipped. A second header row comes as a row like any other.
 */
export async function readTable<F extends string>(
  file: string,
  shape: TableShape<F>,
  onRow: (row: Record<F, string>, line: number) => void
): Promise<void> {
  const head = await buffer(createReadStream(file, { end: SNIFFED_BYTES }));
  const encoding = encodingOf(head);
  const { dialect, rowIndex, fields, columns } = findHeader(
    file,
    iconv.decode(head, encoding),
    shape
  );

  let rowsSeen = 0;
  let nextLine = 1;
  let hasQuotes = false;
  const blankRow = Object.fromEntries(fields.map((field) => [field, ''])) as Record<F, string>;
  const take = (cells: string[], badlyQuoted: boolean) => {
    const line = nextLine++;
    // Reading on would swallow the rows below into one cell.
    if (badlyQuoted)
      throw new Error(`${file}: line ${line} has a quotation mark that is not closed`);
    // Only a quoted cell can hold a line end.
    for (const cell of hasQuotes ? cells : [])
      if (cell.includes('\n')) nextLine += cell.split('\n').length - 1;
    if (rowsSeen++ <= rowIndex || cells.every((cell) => !cell.trim())) return;
    const row = { ...blankRow };
    for (let i = 0; i < fields.length; i++) row[fields[i]] = cells[columns[i]]?.trim() ?? '';
    onRow(row, line);
  };

  await new Promise((complete, error) => {
    const text = createReadStream(file).on('error', error).pipe(iconv.decodeStream(encoding));
    text.on('data', (piece: string) => (hasQuotes ||= piece.includes('"')));
    Papa.parse<string[]>(text, {
      ...dialect,
      chunk: ({ data, errors }) =>
        data.forEach((cells, row) => take(cells, row === errors[0]?.row)),
      complete,
      error,
    });
  });
}
