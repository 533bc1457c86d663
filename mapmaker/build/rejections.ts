import path from 'node:path';

/** A file that is wrong throughout would otherwise fill the memory with its millions of rows. */
const MAX_ROWS_PER_FILE = 10_000;

export interface RejectedRows {
  /** Relative to the sources folder. */
  file: string;
  count: number;
  rows: { line?: number; reason: string }[];
}

/** The rows and objects that a build left out, by file. */
export class Rejections {
  private readonly byFile = new Map<string, RejectedRows>();
  private readonly sourcesDir: string;

  constructor(sourcesDir: string) {
    this.sourcesDir = sourcesDir;
  }

  add(file: string, line: number | undefined, reason: string): void {
    const entry = this.byFile.get(file) ?? { file: this.shorten(file), count: 0, rows: [] };
    this.byFile.set(file, entry);
    if (entry.count++ < MAX_ROWS_PER_FILE) entry.rows.push({ line, reason });
  }

  list(): RejectedRows[] {
    return [...this.byFile.values()];
  }

  private shorten(file: string): string {
    const relative = path.relative(this.sourcesDir, file);
    return relative.startsWith('..') ? file : relative;
  }
}
