import { TAIWAN_OFFSET_MS } from '@shunlu/engine/graph/schedule';
import { z } from 'zod';

/** The day in Taiwan at a moment, as YYYY-MM-DD. */
export function taiwanDate(atMs: number): string {
  return new Date(atMs + TAIWAN_OFFSET_MS).toISOString().slice(0, 10);
}

/** A day written in a file's name or a version, such as 2026-07-01, 2026.07.01 or 20260701. */
export function dateIn(text: string): string | undefined {
  const parts = /(?<!\d)(20\d\d)[-._]?(\d\d)[-._]?(\d\d)(?!\d)/.exec(text);
  return z.iso.date().safeParse(parts?.slice(1).join('-')).data;
}
