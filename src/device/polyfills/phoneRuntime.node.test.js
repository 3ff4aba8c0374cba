// Jest and browsers have globals that a phone lacks, so a library that needs
// one would pass every other test. Here the core gets only what a phone has.
import {buildSync} from 'esbuild';
import path from 'node:path';
import vm from 'node:vm';

import es from '../../../messages/es.json';
import {fixtureText} from '../../core/testing/cases';
import {roundTrips} from './testing/roundTrips';

jest.mock('.', () => ({}));

const STRIP_TO_HERMES = `
  const kept = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!kept.includes(name)) delete Intl[name];
  }
  delete Intl.NumberFormat.prototype.formatToParts;
  for (const name of ['toSorted', 'toReversed', 'toSpliced', 'with']) {
    delete Array.prototype[name];
  }
  for (const name of ['WebAssembly', 'SharedArrayBuffer', 'FinalizationRegistry']) {
    delete globalThis[name];
  }
  globalThis.window = globalThis.self = globalThis.global = globalThis;
  globalThis.process = {env: {}};
  globalThis.TextEncoder = class {
    encode = text => Uint8Array.from(utf8(text));
  };`;

const bundle = (entry, globalName) =>
  buildSync({
    entryPoints: [entry],
    globalName,
    bundle: true,
    write: false,
    external: ['expo-crypto'],
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'module', 'main'],
    logLevel: 'error',
  }).outputFiles[0].text;

function startPhone() {
  const phone = vm.createContext({
    setTimeout,
    setImmediate,
    utf8: text => Buffer.from(text),
    require: () => ({getRandomValues: bytes => crypto.getRandomValues(bytes)}),
  });
  const decoder = require.resolve('expo/src/winter/TextDecoder.ts');
  for (const code of [
    STRIP_TO_HERMES,
    `${bundle(decoder, 'expo')}; var {TextDecoder} = expo;`,
    bundle(path.join(__dirname, 'testing/roundTrips.js'), 'app'),
  ]) {
    vm.runInContext(code, phone);
  }
  return phone.app;
}

test.each([
  ['project-v1.json', 'en-GB', {}],
  ['cases/evacuation/shared-exit.json', 'es-MX', es],
])(
  '%s is analysed, exported and imported in %s on a phone as it is in Node',
  async (name, locale, messages) => {
    const input = [fixtureText(name), locale, messages];
    expect(JSON.parse(await startPhone().roundTrips(...input))).toEqual(
      JSON.parse(await roundTrips(...input)),
    );
  },
);
