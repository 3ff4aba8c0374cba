// Bundles `analyse` into build/analyse.js, unless that is up to date.
const fs = require('node:fs');
const path = require('node:path');

const {lastChange} = require('./last-change');

const INPUTS = [
  'package-lock.json',
  'scripts/build-cli.js',
  'src/cli',
  'src/core',
];
const root = path.join(__dirname, '..');
const bundle = path.join(root, 'build/analyse.js');

const builtAt = lastChange(bundle);
if (INPUTS.some(input => lastChange(path.join(root, input)) > builtAt)) {
  require('./ensure-installed');
  const started = new Date();
  // Written aside first: another run may be loading the bundle.
  const draft = `${bundle}.${process.pid}`;
  require('esbuild').buildSync({
    entryPoints: [path.join(root, 'src/cli/main.ts')],
    outfile: draft,
    bundle: true,
    minify: true,
    platform: 'node',
    target: 'node20',
    logLevel: 'error',
  });
  fs.utimesSync(draft, started, started);
  fs.renameSync(draft, bundle);
}

module.exports = {bundle};
