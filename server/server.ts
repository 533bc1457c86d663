import path from 'node:path';
import cors from '@fastify/cors';
import { statusFeedSchema } from '@shunlu/engine/traffic/cameraStatus';
import Fastify, { LogController } from 'fastify';
import { openDocument } from './document';
import { filesFrom } from './files';
import { operatorRoutes } from './operatorRoutes';
import { PACKAGES_PATH, openShelf } from './shelf';

/** Several times a package built from the full public sources. */
export const DEFAULT_MAX_PACKAGE_MB = 2000;

/** Time for the largest upload over an office line. */
const REQUEST_TIMEOUT_MS = 3_600_000;
/** A connection that carries nothing for this long has lost its phone. */
const IDLE_TIMEOUT_MS = 120_000;
/** How long a shutdown waits for answers under way. A download that is cut resumes. */
const SHUTDOWN_GRACE_MS = 3000;

export interface ServerOptions {
  /** The data folder, made if it is absent. One server runs on it at a time. */
  dir: string;
  /** Any free port by default. */
  port?: number;
  host?: string;
  /** Without one, publishing is off. */
  token?: string;
  maxPackageMB?: number;
  /** Gets one line of JSON for each event. Silent without one. */
  log?: { write(line: string): void };
}

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

export async function startServer({
  dir,
  port = 0,
  host = '127.0.0.1',
  token,
  maxPackageMB = DEFAULT_MAX_PACKAGE_MB,
  log,
}: ServerOptions): Promise<RunningServer> {
  const shelf = await openShelf(path.resolve(dir));
  const status = await openDocument(path.resolve(dir, 'status.json'), statusFeedSchema, []);

  const app = Fastify({
    logger: log && { stream: log },
    logController: new LogController({ disableRequestLogging: true }),
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: IDLE_TIMEOUT_MS,
  });

  // The log holds changes and failures. It never holds a driver's address.
  app.addHook('onError', async ({ log, method, url }, _reply, error) => {
    const { statusCode = 500, message } = error;
    if (statusCode >= 500) log.error({ method, url, statusCode, err: error }, message);
    else log.warn({ method, url, statusCode }, message);
  });
  app.addHook('onResponse', ({ log, method, url }, { statusCode, elapsedTime }, done) => {
    if (method === 'PUT' && statusCode < 400) {
      log.info({ method, url, statusCode, ms: Math.round(elapsedTime) }, 'accepted');
    }
    done();
  });

  await app.register(cors, {
    methods: ['GET', 'HEAD'],
    exposedHeaders: ['Content-Range', 'ETag'],
  });
  await app.register(operatorRoutes, { shelf, status, token, maxPackageBytes: maxPackageMB * 1e6 });

  app.get('/manifest', shelf.manifest.send);
  app.get(`${PACKAGES_PATH}*`, filesFrom(shelf.packagesDir, { immutable: true, maxAge: '365d' }));
  app.get('/cameras/status', status.send);
  app.get('/health', (_request, reply) =>
    reply.header('cache-control', 'no-store').send({
      status: 'ok',
      mapVersion: shelf.manifest.value.version,
      statusRecords: status.value.length,
    })
  );

  return {
    url: await app.listen({ port, host }),
    async close() {
      const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await app.close();
      clearTimeout(deadline);
      app.log.info('Server stopped');
    },
  };
}
