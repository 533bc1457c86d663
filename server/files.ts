import { STATUS_CODES } from 'node:http';
import { send, type SendOptions } from '@fastify/send';
import type { RouteHandler } from 'fastify';
import { Refusal } from './refusal';

/** Answers a route that ends in `*` from a folder, with ranges and conditional requests. */
export function filesFrom(
  root: string,
  options?: SendOptions
): RouteHandler<{ Params: { '*': string } }> {
  return async ({ raw, params }, reply) => {
    const { type, statusCode, headers, stream } = await send(raw, encodeURI(params['*']), {
      ...options,
      root,
      index: false,
    });
    if (type === 'file')
      return reply.code(statusCode).type('application/octet-stream').headers(headers).send(stream);
    if (headers['Content-Range']) reply.header('content-range', headers['Content-Range']);
    const code = type === 'error' ? statusCode : 404;
    throw new Refusal(code, String(STATUS_CODES[code]));
  };
}
