// Builds and starts the app with the Android SDK or Xcode: run-phone.js android|ios [options].
const fs = require('node:fs');
const path = require('node:path');

const {expo, root} = require('./expo');

const [platform, ...options] = process.argv.slice(2);

// Prebuild copies Expo into `dependencies`, where it would bloat the installed command.
const manifest = path.join(root, 'package.json');
const original = fs.readFileSync(manifest);
try {
  expo(['prebuild', '--platform', platform, '--no-install']);
} finally {
  fs.writeFileSync(manifest, original);
}
expo([`run:${platform}`, ...options]);
