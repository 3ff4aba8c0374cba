// Writes the browser build to dist/. With --if-changed, only if it is out of date.
const fs = require('node:fs');
const path = require('node:path');

const {expo, root} = require('./expo');

const INPUTS = [
  'app.config.ts',
  'assets',
  'index.ts',
  'messages',
  'metro.config.js',
  'package-lock.json',
  'src',
];
const page = path.join(root, 'dist/index.html');

function lastChange(file) {
  const stats = fs.statSync(file, {throwIfNoEntry: false});
  if (!stats || /\.test\.\w+$/.test(file)) return 0;
  if (!stats.isDirectory()) return stats.mtimeMs;
  const names = fs.readdirSync(file);
  return Math.max(0, ...names.map(name => lastChange(path.join(file, name))));
}

const changed = INPUTS.some(
  input => lastChange(path.join(root, input)) > lastChange(page),
);
if (changed || !process.argv.includes('--if-changed')) {
  const started = new Date();
  expo(['export', '--platform', 'web']);
  // A file that was saved during the build is not in it.
  fs.utimesSync(page, started, started);
}
