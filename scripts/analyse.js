const {bundle} = require('./build-cli');

// npm runs scripts from the project's root, but paths were typed somewhere else.
process.chdir(process.env.INIT_CWD ?? '.');
require(bundle);
