const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// The map needs two of MapLibre's files as text. A web view can't start a worker from a file, and
// `expo start --no-dev` serves no imported style sheet.
const textOf = (file) => readFileSync(require.resolve(`maplibre-gl/dist/${file}`), 'utf8');
writeFileSync(
  path.join(__dirname, 'modules/map/view/maplibre.generated.json'),
  JSON.stringify({ worker: textOf('maplibre-gl-worker.mjs'), css: textOf('maplibre-gl.css') })
);

// Expo compiles the map view's absolute path and the server's address into modules, but keys the
// cache, which every checkout on a machine shares, by neither.
module.exports = {
  ...getDefaultConfig(__dirname),
  cacheVersion: `${__dirname} ${process.env.EXPO_PUBLIC_SERVER_URL}`,
};
