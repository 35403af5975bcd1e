const fs = require('node:fs');
const path = require('node:path');

const { createMetroConfig } = require('../config/createMetroConfig');

// The page loads these files by URL, so they must be in the public directory.
for (const file of [
  'maplibre-gl/dist/maplibre-gl.css',
  'maplibre-gl/dist/maplibre-gl-worker.mjs',
  'sql.js/dist/sql-wasm-browser.wasm',
]) {
  fs.cpSync(require.resolve(file), path.join(__dirname, 'public/vendor', path.basename(file)));
}

module.exports = createMetroConfig(__dirname);
