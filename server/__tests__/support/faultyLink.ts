import { request, type IncomingMessage, type ServerResponse } from 'node:http';
import { listenOnLoopback } from '../../../dev/packages/loopback';

const LOGIN_PAGE = '<!doctype html><html><body>請先登入 Free Wi-Fi</body></html>';

/** Bytes and requests are counted over all answers since the faults were set. */
export interface LinkFaults {
  /** The connection drops at this byte. With `staysDown`, so does every one after it. */
  cutAtByte?: number;
  staysDown?: boolean;
  flipAtByte?: number;
  ignoreRangeFrom?: number;
  loginPageFrom?: number;
  /** Awaited before a request is passed on. */
  beforeRequest?(count: number): Promise<unknown> | undefined;
}

/** A proxy between the app and the real server that misbehaves as mobile networks do. */
export async function faultyLink(serverUrl: string) {
  let traffic = {
    faults: {} as LinkFaults,
    requests: [] as IncomingMessage[],
    bytes: 0,
    struck: false,
  };

  async function relay(asked: IncomingMessage, reply: ServerResponse) {
    const now = traffic;
    const { cutAtByte = -1, flipAtByte = -1, staysDown, beforeRequest } = now.faults;
    const { ignoreRangeFrom = Infinity, loginPageFrom = Infinity } = now.faults;
    const count = now.requests.push(asked) - 1;
    const strike = () => (now.struck = true);
    await beforeRequest?.(count);

    if (staysDown && now.struck) return void reply.destroy();
    if (count >= loginPageFrom && strike()) {
      return void reply.writeHead(200, { 'content-type': 'text/html' }).end(LOGIN_PAGE);
    }
    const { range, ...others } = asked.headers;
    const headers = range && count >= ignoreRangeFrom && strike() ? others : asked.headers;

    request(serverUrl + asked.url, { headers }, (answer) => {
      reply.writeHead(answer.statusCode!, answer.headers);
      let cut = false;
      answer.on('end', () => cut || reply.end());
      answer.on('data', (piece: Buffer) => {
        if (cut) return;
        const start = now.bytes;
        const holds = (byte: number) => byte >= start && byte < start + piece.length && strike();
        if (holds(flipAtByte)) piece[flipAtByte - start] ^= 0x10;
        cut = holds(cutAtByte);
        now.bytes += cut ? cutAtByte - start + 1 : piece.length;
        if (cut) reply.write(piece.subarray(0, cutAtByte - start), () => reply.destroy());
        else reply.write(piece);
      });
    })
      .on('error', () => reply.destroy())
      .end();
  }

  return {
    ...(await listenOnLoopback(relay)),
    /** Starts counting afresh, and gives the counts, which go on growing. */
    set: (faults: LinkFaults = {}) => (traffic = { faults, requests: [], bytes: 0, struck: false }),
  };
}

export type FaultyLink = Awaited<ReturnType<typeof faultyLink>>;
