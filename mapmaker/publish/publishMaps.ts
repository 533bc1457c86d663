import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { manifestSchema, type Manifest } from '@shunlu/engine/updates/manifest';
import type { AxiosInstance } from 'axios';
import { openMaps, packagePath } from '../packages/open';
import { operatorClient, type OperatorAccess } from './operatorClient';

export interface PublishOptions extends OperatorAccess {
  mapsDir: string;
  progress?(message: string): void;
}

async function checksumOf(file: string): Promise<string> {
  const digest = createHash('sha256');
  for await (const piece of createReadStream(file)) digest.update(piece);
  return digest.digest('hex');
}

async function upload(server: AxiosInstance, url: string, file: string, size: number) {
  const body = createReadStream(file);
  try {
    await server.put(url, body, {
      headers: { 'Content-Type': 'application/octet-stream', 'Content-Length': size },
      // An upload takes as long as the line needs; the server ends one that stalls.
      timeout: 0,
    });
  } catch (cause) {
    throw new Error(`${file}: not accepted by ${(cause as Error).message}`, { cause });
  } finally {
    body.destroy();
  }
}

/** Uploads the packages that the server lacks, then has it switch to all of them in one step. */
export async function publishMaps({
  mapsDir,
  progress,
  ...access
}: PublishOptions): Promise<Manifest> {
  const server = operatorClient(access);
  const packages: string[] = [];
  for (const { header } of openMaps(mapsDir)) {
    const file = packagePath(mapsDir, header.region);
    const sha256 = await checksumOf(file);
    const url = `/uploads/${sha256}`;
    if ((await server.get<{ stored?: boolean }>(url)).data.stored) {
      progress?.(`${header.region}: already on the server`);
    } else {
      const { size } = await stat(file);
      progress?.(`${header.region}: uploading ${(size / 1e6).toFixed(1)} MB`);
      await upload(server, url, file, size);
    }
    packages.push(sha256);
  }
  const answer = manifestSchema.safeParse((await server.put('/manifest', { packages })).data);
  if (!answer.success) throw new Error(`${access.serverUrl}: not a Shunlu server`);
  return answer.data;
}
