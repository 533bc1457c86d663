import { UpdateError } from '@shunlu/engine/updates/failure';
import type { MapServer } from '@shunlu/engine/updates/types';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';

const MANIFEST_TIMEOUT_MS = 10_000;
/** Time for three chunks at once at 300 kbit/s. */
const RANGE_TIMEOUT_MS = 90_000;

/** The requests name a package and a range, and nothing about the driver. `stop` ends them all. */
export function mapServerOver(http: AxiosInstance, stop?: AbortSignal): MapServer {
  async function get<T>(url: string, config: AxiosRequestConfig, maxBytes = Infinity): Promise<T> {
    if (!http.defaults.baseURL) throw new UpdateError({ reason: 'no-server' });
    const request = new AbortController();
    const abort = () => request.abort();
    if (stop?.aborted) abort();
    stop?.addEventListener('abort', abort);
    let tooLong = false;
    try {
      const answer = await http.get<T>(url, {
        ...config,
        signal: request.signal,
        // A proxy that ignores the range sends the whole package, which a phone can't hold.
        onDownloadProgress({ loaded, total = 0 }) {
          tooLong = Math.max(loaded, total) > maxBytes;
          if (tooLong) abort();
        },
      });
      return answer.data;
    } catch (error) {
      if (stop?.aborted) throw error;
      throw new UpdateError({ reason: tooLong ? 'bad-answer' : 'unreachable' }, error);
    } finally {
      stop?.removeEventListener('abort', abort);
    }
  }

  return {
    manifest: () => get('/manifest', { timeout: MANIFEST_TIMEOUT_MS }),
    async range(url, offset, length) {
      const config: AxiosRequestConfig = {
        headers: { Range: `bytes=${offset}-${offset + length - 1}` },
        responseType: 'arraybuffer',
        timeout: RANGE_TIMEOUT_MS,
      };
      return new Uint8Array(await get<ArrayBuffer>(url, config, length));
    },
  };
}
