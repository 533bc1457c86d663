import axios, { isAxiosError } from 'axios';
import pRetry from 'p-retry';
import { version } from '../package.json';

/** A publisher that sends nothing for this long has dropped the connection. */
export const STALL_MS = 60_000;
const RETRIES = 3;
const LONGEST_GAP_MS = 10_000;
const UNREACHABLE = /^E(NOTFOUND|AI_AGAIN|CONNREFUSED|CONNABORTED|TIMEDOUT|(NET|HOST)UNREACH)$/;

export const http = axios.create({
  timeout: STALL_MS,
  headers: { 'User-Agent': `shunlu/${version}` },
});

/** A failure that a second try would only repeat. */
export class LastingFailure extends Error {}

export function statusOf(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

export function reasonOf(error: unknown): string {
  const status = statusOf(error) ?? 0;
  const { message, code } = error as NodeJS.ErrnoException;
  if (status >= 300) return `HTTP ${status}`;
  return code === 'ECONNRESET' ? 'the connection dropped' : message || String(code);
}

function mayPass(error: Error): boolean {
  const status = statusOf(error) ?? 0;
  const refused = status >= 400 && status < 500 && status !== 408 && status !== 429;
  return !refused && !(error instanceof LastingFailure);
}

export interface Patience {
  /** The pause before the second try. Later ones grow. */
  retryGapMs: number;
  /** Hosts that answered no try in this run. Their other files, perhaps hundreds, fail at once. */
  silentHosts: Set<string>;
  onRetry?(reason: string): void;
}

export async function withRetries<T>(
  url: string,
  work: () => Promise<T>,
  { retryGapMs, silentHosts, onRetry }: Patience
): Promise<T> {
  const { host } = new URL(url);
  if (silentHosts.has(host)) throw new Error(`${host} can't be reached`);
  try {
    return await pRetry(work, {
      retries: RETRIES,
      minTimeout: retryGapMs,
      maxTimeout: Math.max(retryGapMs, LONGEST_GAP_MS),
      shouldRetry({ error }) {
        if (mayPass(error)) onRetry?.(reasonOf(error));
        return mayPass(error);
      },
    });
  } catch (error) {
    if (isAxiosError(error) && UNREACHABLE.test(error.code ?? '')) silentHosts.add(host);
    throw error;
  }
}
