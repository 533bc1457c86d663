import { shareMaps } from '../../dev/host/maps';
import { serveWebApp } from '../../dev/host/webApp';

/** Builds the maps and serves the app, once for all journeys, unless the environment names them. */
export default async function prepare() {
  await shareMaps();
  if (process.env.SHUNLU_APP_URL) return;

  const app = await serveWebApp(0, '');
  process.env.SHUNLU_APP_URL = app.url;
  return app.close;
}
