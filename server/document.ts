import { hash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ZodType } from 'zod';
import { accepted } from './refusal';

/** Phones always ask again; a shared cache asks the server once in this many seconds. */
const CACHE_CONTROL = 'public, max-age=0, s-maxage=10';

/** A JSON file that is replaced whole, and served from memory with no work for each request. */
export interface JsonDocument<T> {
  readonly value: T;
  /** One call at a time. */
  replace(value: T): Promise<void>;
  send(request: FastifyRequest, reply: FastifyReply): FastifyReply;
}

async function encode<T>(value: T) {
  const plain = Buffer.from(JSON.stringify(value));
  const etag = `W/"${hash('sha256', plain, 'base64url')}"`;
  return { value, plain, etag, zipped: await promisify(gzip)(plain) };
}

function readStored<T>(file: string, schema: ZodType<T>): T {
  try {
    return accepted(schema, JSON.parse(readFileSync(file, 'utf8')), 'content');
  } catch (cause) {
    throw new Error(`${file}: ${(cause as Error).message}`, { cause });
  }
}

export async function openDocument<T>(
  file: string,
  schema: ZodType<T>,
  empty: T
): Promise<JsonDocument<T>> {
  let held = await encode(existsSync(file) ? readStored(file, schema) : empty);
  return {
    get value() {
      return held.value;
    },
    async replace(value) {
      const next = await encode(value);
      await writeFile(`${file}.next`, next.plain, { flush: true });
      await rename(`${file}.next`, file);
      held = next;
    },
    send({ headers }, reply) {
      reply.headers({ etag: held.etag, 'cache-control': CACHE_CONTROL, vary: 'Accept-Encoding' });
      if (headers['if-none-match']?.includes(held.etag)) return reply.code(304).send();
      reply.type('application/json; charset=utf-8');
      return negotiate(headers['accept-encoding'] ?? '', ['gzip'])
        ? reply.header('content-encoding', 'gzip').send(held.zipped)
        : reply.send(held.plain);
    },
  };
}
