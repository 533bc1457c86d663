import { hash, timingSafeEqual } from 'node:crypto';
import { sha256Schema } from '@shunlu/engine/format/header';
import { REGIONS } from '@shunlu/engine/geo/coverage';
import {
  MAX_STATUS_RECORDS,
  cameraStatusSchema,
  type CameraStatus,
} from '@shunlu/engine/traffic/cameraStatus';
import type { FastifyPluginAsync, FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { JsonDocument } from './document';
import { Refusal, accepted } from './refusal';
import { tooLarge, type Shelf } from './shelf';

/** Room for the most records that a feed may hold, at about 300 bytes each. */
const MAX_STATUS_BYTES = 16_000_000;

const uploadParams = z.object({ sha256: sha256Schema });
const releaseSchema = z.object({ packages: z.array(sha256Schema).min(1).max(REGIONS.length) });

interface OperatorOptions {
  shelf: Shelf;
  status: JsonDocument<CameraStatus[]>;
  token?: string;
  maxPackageBytes: number;
}

function carriesToken({ headers }: FastifyRequest, token: string): boolean {
  const given = /^Bearer +(.+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
  return timingSafeEqual(hash('sha256', given, 'buffer'), hash('sha256', token, 'buffer'));
}

/** Stops at the first bad record, so that a huge wrong list costs no more than a small one. */
function acceptedFeed(body: unknown): CameraStatus[] {
  if (!Array.isArray(body)) throw new Refusal(400, 'body: expected a list of CameraStatus');
  if (body.length > MAX_STATUS_RECORDS) {
    throw new Refusal(413, `a feed may hold at most ${MAX_STATUS_RECORDS} records`);
  }
  return body.map((record, index) => accepted(cameraStatusSchema, record, `body.${index}`));
}

/** Every route that changes anything. The token is checked before any of a body is read. */
export const operatorRoutes: FastifyPluginAsync<OperatorOptions> = async (
  app,
  { shelf, status, token, maxPackageBytes }
) => {
  const inTurn = pLimit(1);

  app.addHook('onRequest', async (request, reply) => {
    if (!token) {
      throw new Refusal(403, 'publishing is off: the server has no SHUNLU_OPERATOR_TOKEN');
    }
    if (!carriesToken(request, token)) {
      reply.header('www-authenticate', 'Bearer');
      throw new Refusal(401, 'wrong operator token');
    }
    reply.header('cache-control', 'no-store');
  });

  app.put('/cameras/status', { bodyLimit: MAX_STATUS_BYTES }, async ({ body }) => {
    const records = acceptedFeed(body);
    await inTurn(() => status.replace(records));
    return { records: records.length };
  });

  app.put('/manifest', ({ body }) => {
    const { packages } = accepted(releaseSchema, body, 'body');
    return inTurn(() => shelf.release(packages));
  });

  app.get('/uploads/:sha256', async ({ params }) => ({
    stored: shelf.has(accepted(uploadParams, params, 'path').sha256),
  }));

  await app.register(async (uploads) => {
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('application/octet-stream', async () => {});
    uploads.put('/uploads/:sha256', async ({ params, headers, raw }, reply) => {
      const { sha256 } = accepted(uploadParams, params, 'path');
      if (Number(headers['content-length']) > maxPackageBytes) throw tooLarge(maxPackageBytes);
      await shelf.upload(sha256, raw, maxPackageBytes).finally(() => raw.resume());
      return reply.code(201).send({ stored: true });
    });
  });
};
