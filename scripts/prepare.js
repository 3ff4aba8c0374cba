// npm runs this after an install in a checkout, and before it packs the project.
const {execSync} = require('node:child_process');

// Only set for packing, which an install from a git URL does too.
const isPacking = Boolean(process.env.npm_package_resolved);
const commands = isPacking
  ? ['node scripts/build-web.js --if-changed', 'node scripts/build-cli.js']
  : ['patch-package --error-on-fail'];

for (const command of commands) {
  // Standard output is for the name of the package, which scripts read.
  execSync(command, {stdio: ['ignore', process.stderr, process.stderr]});
}
