const fs = require('node:fs');
const path = require('node:path');

/** When a file, or anything in a folder but its tests, last changed. 0 if missing. */
function lastChange(file) {
  const stats = fs.statSync(file, {throwIfNoEntry: false});
  if (!stats || /\.test\.\w+$/.test(file)) return 0;
  if (!stats.isDirectory()) return stats.mtimeMs;
  const names = fs.readdirSync(file);
  return Math.max(0, ...names.map(name => lastChange(path.join(file, name))));
}

module.exports = {lastChange};
