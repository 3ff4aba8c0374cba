// npm runs this after an install in a checkout, and before it packs the project.
const {execSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

// Only set for packing, which an install from a git URL does too.
const isPacking = Boolean(process.env.npm_package_resolved);
const commands = isPacking
  ? [
      'node scripts/ensure-installed.js',
      'node scripts/build-web.js --if-changed',
      'node scripts/build-cli.js',
    ]
  : ['patch-package --error-on-fail'];

for (const command of commands) {
  // Standard output is for the name of the package, which scripts read.
  execSync(command, {stdio: ['ignore', process.stderr, process.stderr]});
}

// For a global install from git, npm links its temporary clone into the global
// folder by mistake, unpacks through the link, and then deletes the clone.
if (process.env.npm_config_global && process.env._PACOTE_NO_PREPARE_) {
  const target = path.join(
    process.env.npm_config_global_prefix,
    'lib/node_modules/crowd-capacity',
  );
  if (
    fs.lstatSync(target, {throwIfNoEntry: false})?.isSymbolicLink() &&
    fs.realpathSync(target) === process.cwd()
  ) {
    fs.unlinkSync(target);
    fs.mkdirSync(target);
  }
}
