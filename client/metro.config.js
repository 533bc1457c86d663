const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// A web view can't start a worker from a file, so the map starts MapLibre's from this text.
writeFileSync(
  path.join(__dirname, 'modules/map/view/worker.generated.json'),
  JSON.stringify(readFileSync(require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'), 'utf8'))
);

module.exports = getDefaultConfig(__dirname);
