// For a global install from a git URL, npm links its temporary clone into the
// global folder by mistake, unpacks through the link, and then deletes the clone.
const fs = require('node:fs');
const path = require('node:path');

const {name} = require('../package.json');

const cache = process.env.npm_config_cache;
const prefix = process.env.npm_config_global_prefix;
const installed = path.join(prefix, 'lib/node_modules', name);

// A link to a checkout, as `npm link` makes, is left alone.
if (
  fs.existsSync(installed) &&
  fs.realpathSync(installed).startsWith(fs.realpathSync(cache) + path.sep)
) {
  fs.unlinkSync(installed);
  fs.mkdirSync(installed);
}
