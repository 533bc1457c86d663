import pLimit from 'p-limit';
import { reasonOf, withRetries, type Patience } from './http';

/** As many as a browser would ask of one host. */
const AT_ONCE = 6;

/** How one source ended, for the report. */
export interface Result {
  state: 'fetched' | 'unchanged' | 'failed';
  detail?: string;
}

export interface Errand extends Patience {
  outDir: string;
  /** May be called very often. */
  progress(message: string): void;
}

/** Fetches a set of small files, each with its own retries. `fetch` says whether it brought one. */
export async function fetchMany<T extends { url: string }>(
  items: T[],
  fetch: (item: T) => Promise<boolean>,
  errand: Errand
): Promise<Result> {
  const limit = pLimit(AT_ONCE);
  const failures: string[] = [];
  let fetched = 0;
  let done = 0;
  async function fetchOne(item: T) {
    try {
      if (await withRetries(item.url, () => fetch(item), errand)) fetched++;
    } catch (error) {
      failures.push(`${item.url}: ${reasonOf(error)}`);
    }
    errand.progress(`${++done} of ${items.length} files`);
  }
  await Promise.all(items.map((item) => limit(fetchOne, item)));

  if (failures.length > 0) {
    const detail = `${fetched} fetched and ${failures.length} failed, such as ${failures[0]}`;
    return { state: 'failed', detail };
  }
  return fetched > 0 ? { state: 'fetched', detail: `${fetched} files` } : { state: 'unchanged' };
}
