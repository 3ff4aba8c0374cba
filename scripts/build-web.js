// Writes the browser build to dist/. With --if-changed, only if it is out of date.
const fs = require('node:fs');
const path = require('node:path');

const {expo, root} = require('./expo');
const {lastChange} = require('./last-change');

const INPUTS = [
  'app.config.ts',
  'assets',
  'index.ts',
  'messages',
  'metro.config.js',
  'package-lock.json',
  'public',
  'src',
];
const page = path.join(root, 'dist/index.html');

const changed = INPUTS.some(
  input => lastChange(path.join(root, input)) > lastChange(page),
);
if (changed || !process.argv.includes('--if-changed')) {
  const started = new Date();
  expo(['export', '--platform', 'web']);
  // A file that was saved during the build is not in it.
  fs.utimesSync(page, started, started);
}
