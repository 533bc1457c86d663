import { hash } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { publishMaps } from '@shunlu/mapmaker/publish/publishMaps';
import { DEV_OPERATOR_TOKEN as token } from '../../../dev/host/operatorToken';
import { scratchDir } from '../../../dev/maps/scratch';
import type { FillerPackage } from '../../../dev/packages/filler';
import { startServer, type ServerOptions } from '../../server';

export function mapsDirOf(...packages: FillerPackage[]): string {
  return scratchDir(
    Object.fromEntries(packages.map(({ listing, bytes }) => [`${listing.region}.shunlu`, bytes]))
  );
}

/** The real server on loopback, with the operator's calls to it. */
export async function testServer(options: Partial<ServerOptions> = {}) {
  const dir = options.dir ?? path.join(scratchDir({ 'secret.txt': 'not for drivers' }), 'data');
  const server = await startServer({ dir, token, ...options });
  const access = { serverUrl: server.url, token };
  const get = (url: string, headers = {}) => fetch(server.url + url, { headers });
  const put = (url: string, body: string | Buffer, headers = {}) =>
    fetch(server.url + url, {
      method: 'PUT',
      body,
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': typeof body === 'string' ? 'application/json' : 'application/octet-stream',
        ...headers,
      },
    });
  return {
    ...server,
    dir,
    access,
    get,
    put,
    json: async (url: string) => (await get(url)).json(),
    publish: (...packages: FillerPackage[]) =>
      publishMaps({ mapsDir: mapsDirOf(...packages), ...access }),
    /** Every file in and beside the data folder, with its checksum. */
    files: () =>
      readdirSync(path.dirname(dir), { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => path.join(entry.parentPath, entry.name))
        .map((file) => `${path.relative(dir, file)} ${hash('sha256', readFileSync(file))}`)
        .sort(),
  };
}

export type TestServer = Awaited<ReturnType<typeof testServer>>;

export const STATUS = {
  cameraId: 'N1-045',
  roadName: 'Freeway 1',
  lat: 24.98,
  lon: 121.44,
  avgSpeedKmh: 38,
  level: 'slow',
  updatedAt: '2025-01-05T08:10:00Z',
};
