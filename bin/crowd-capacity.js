#!/usr/bin/env node
const {parseArgs} = require('node:util');

const {version} = require('../package.json');

// A browser keeps storage by address, so the port never changes by itself.
const DEFAULT_PORT = '8417';

const USAGE = `Usage:
  crowd-capacity [--port N]     Serve the app at http://127.0.0.1:N (default ${DEFAULT_PORT})
  crowd-capacity analyse FILE…  Print one line of JSON for each project file, GeoJSON, KML or KMZ
  crowd-capacity --version

The browser keeps a separate set of projects for each port.`;

function refuse(reason) {
  console.error(reason);
  process.exitCode = 2;
}

async function start(port) {
  if (!/^\d+$/.test(port) || Number(port) > 65535) {
    return refuse(`The port must be a number from 0 to 65535, not "${port}".`);
  }
  try {
    const {url} = await require('./serve').serve(Number(port));
    console.log(`Crowd Capacity is at ${url}\nPress Ctrl+C to stop.`);
  } catch (error) {
    refuse(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. The app may be running already, at http://127.0.0.1:${port}. If not, choose another port with --port.`
        : `Could not serve the app: ${error.message}`,
    );
  }
}

function main(args) {
  if (args[0] === 'analyse') {
    process.argv.splice(2, 1);
    return require('../build/analyse.js');
  }
  const options = {
    port: {type: 'string', default: process.env.PORT ?? DEFAULT_PORT},
    help: {type: 'boolean', short: 'h'},
    version: {type: 'boolean', short: 'v'},
  };
  let values;
  try {
    ({values} = parseArgs({args, options}));
  } catch (error) {
    return refuse(`${error.message}\n\n${USAGE}`);
  }
  if (values.help) console.log(USAGE);
  else if (values.version) console.log(version);
  else start(values.port);
}

main(process.argv.slice(2));
