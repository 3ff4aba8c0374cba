// Runs a program that was written for Node on Hermes, the phones' engine.
const {spawnSync} = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const {transformSync} = require('@babel/core');
const {buildSync} = require('esbuild');

const BINARIES = {
  darwin: 'osx-bin/hermes',
  linux: 'linux64-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};
const NODE_MODULES = ['fs', 'os', 'path', 'stream/consumers'];

function compile(entry) {
  const [bundle] = buildSync({
    stdin: {
      contents: `import './globals'; import ${JSON.stringify(entry)};`,
      resolveDir: __dirname,
    },
    bundle: true,
    write: false,
    target: 'es2020',
    supported: {'async-await': false, 'async-generator': false},
    mainFields: ['react-native', 'browser', 'module', 'main'],
    alias: Object.fromEntries(
      NODE_MODULES.map(name => [`node:${name}`, require.resolve('./modules')]),
    ),
    logLevel: 'error',
  }).outputFiles;
  // This release of Hermes has neither, and esbuild cannot lower them.
  return transformSync(bundle.text, {
    configFile: false,
    compact: false,
    sourceType: 'script',
    plugins: [
      require.resolve('@babel/plugin-transform-classes'),
      require.resolve('@babel/plugin-transform-block-scoping'),
    ],
  }).code;
}

/**
 * The program finds `args` in `process.argv`, and can read `files` by the paths
 * given here. Other options, and the result, are those of `spawnSync`.
 */
function runOnHermes(entry, {args = [], files = [], ...options}) {
  // Hermes cannot open a file, so what it needs is written into its program.
  const host = {
    args,
    cpus: os.cpus(),
    files: Object.fromEntries(
      files.map(file => [file, fs.readFileSync(file, 'latin1')]),
    ),
  };
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'hermes-'));
  try {
    const program = path.join(folder, 'program.js');
    fs.writeFileSync(
      program,
      `var host = ${JSON.stringify(host)};\n${compile(path.resolve(entry))}`,
    );
    return spawnSync(
      require.resolve(`hermes-engine-cli/${BINARIES[process.platform]}`),
      ['-O', '-w', program],
      options,
    );
  } finally {
    fs.rmSync(folder, {recursive: true});
  }
}

module.exports = {runOnHermes};
