const {execFileSync} = require('node:child_process');

const executablePath =
  process.env.CHROMIUM ??
  execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim();

exports.launchOptions = {
  executablePath,
  // Behind the stand-ins: no host but loopback can even be looked up.
  args: [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    '--no-proxy-server',
  ],
};

exports.phone = {
  viewport: {width: 390, height: 844},
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'UTC',
};
