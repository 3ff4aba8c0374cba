const {execFileSync} = require('node:child_process');

module.exports = () => {
  execFileSync(process.execPath, ['scripts/build-web.js', '--if-changed'], {
    stdio: 'inherit',
  });
};
