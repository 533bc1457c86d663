import axios, { isAxiosError } from 'axios';
import pRetry from 'p-retry';
import { version } from '../package.json';

/** A publisher that sends nothing for this long has dropped the connection. */
export const STALL_MS = 60_000;
const RETRIES = 3;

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
  /** The pause before the second try. Each later one is twice the last. */
  retryGapMs: number;
  onRetry?(reason: string): void;
}

export function withRetries<T>(work: () => Promise<T>, { retryGapMs, onRetry }: Patience) {
  return pRetry(work, {
    retries: RETRIES,
    minTimeout: retryGapMs,
    shouldRetry({ error }) {
      if (mayPass(error)) onRetry?.(reasonOf(error));
      return mayPass(error);
    },
  });
}
