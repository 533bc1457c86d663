import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { filesFrom } from '@shunlu/server/files';
import Fastify from 'fastify';
import { cached } from './cached';
import { runExpo } from './commands';

/** The browser build of the app with its simulator, exported once. */
function webExport(): Promise<string> {
  return cached('web', ['client', 'engine', 'dev', 'package-lock.json'], (dir) =>
    runExpo('dev', ['export', '--platform', 'web', '--output-dir', dir])
  );
}

/** Serves the browser build on loopback, and tells it where the map server is. */
export async function serveWebApp(port: number, serverUrl: string) {
  const root = await webExport();
  const setting = `<script>window.shunluServerUrl ??= ${JSON.stringify(serverUrl)}</script>`;
  const page = (await readFile(path.join(root, 'index.html'), 'utf8')).replace(
    '</head>',
    `${setting}</head>`
  );

  const host = Fastify({ forceCloseConnections: true });
  host.get('/', (_, reply) => reply.type('text/html').send(page));
  host.get('/*', filesFrom(root));
  return { url: await host.listen({ host: '127.0.0.1', port }), close: () => host.close() };
}
