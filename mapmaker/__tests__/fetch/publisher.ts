import { hash } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { listenOnLoopback } from '../../../dev/packages/loopback';

/** What goes wrong with one request: an error status, or a connection that drops at a byte. */
type Mishap = { status: number } | { cutAt: number };

/** A stand-in for a publisher's file server, on loopback. */
export async function startPublisher() {
  const site = {
    files: {} as Record<string, string | Uint8Array>,
    /** Used up one request at a time. */
    mishaps: {} as Record<string, Mishap[]>,
    ranges: 'honoured' as 'honoured' | 'ignored' | 'unconditional',
    requests: [] as IncomingMessage[],
    bytesSent: 0,
  };
  const server = await listenOnLoopback((request, reply) => {
    site.requests.push(request);
    const { url = '', headers } = request;
    const mishap = site.mishaps[url]?.shift();
    if (mishap && 'status' in mishap) return reply.writeHead(mishap.status).end();
    if (!(url in site.files)) return reply.writeHead(404).end();

    const whole = Buffer.from(site.files[url]);
    const etag = `"${hash('sha256', whole)}"`;
    if (headers['if-none-match'] === etag) return reply.writeHead(304).end();
    const resumes =
      site.ranges === 'honoured' ? headers['if-range'] === etag : site.ranges !== 'ignored';
    const start = resumes ? Number(/\d+/.exec(headers.range ?? '') ?? 0) : 0;
    const body = whole.subarray(start, mishap && start + mishap.cutAt);
    site.bytesSent += body.length;
    reply.writeHead(start ? 206 : 200, {
      etag,
      'last-modified': 'Sun, 03 Jan 2027 21:30:00 GMT',
      'content-length': whole.length - start,
      ...(start > 0 && { 'content-range': `bytes ${start}-${whole.length - 1}/${whole.length}` }),
    });
    return mishap ? reply.write(body, () => request.socket.end()) : reply.end(body);
  });
  return Object.assign(site, server);
}

export type Publisher = Awaited<ReturnType<typeof startPublisher>>;
