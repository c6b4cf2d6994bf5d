// Metro cannot resolve the worker URLs inside @evolu/sqlite-wasm, so esbuild bundles the SQL worker
// into the directory of static files that Expo serves and exports.
const path = require('node:path');
const { buildSync } = require('esbuild');

buildSync({
    entryPoints: [path.join(__dirname, 'sql_worker/index.js')],
    outfile: path.join(__dirname, '.expo/public/sql_worker.js'),
    bundle: true,
    format: 'esm',
    loader: { '.wasm': 'file' },
    assetNames: '[name]',
    banner: { js: '/* eslint-disable */' },
});
