const {execFileSync} = require('node:child_process');
const path = require('node:path');

const root = path.join(__dirname, '..');

/** Runs Expo's command line without letting it call Expo's servers. */
function expo(args, env = {}) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: root,
    stdio: 'inherit',
    env: {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...env},
  });
}

module.exports = {expo, root};

if (require.main === module) expo(process.argv.slice(2));
