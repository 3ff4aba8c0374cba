// What the bare engine lacks, and React Native, Expo or Node would give it.
/* global HermesInternal, host, quit */
import {TextDecoder} from 'expo/src/winter/TextDecoder';

/** Knows no language: figures can be checked on this Hermes, but not their text. */
class PlainFormat {
  format = String;
  select = () => 'other';
  static supportedLocalesOf = locales => [locales].flat();
}

// The phones' newer Hermes has `at`, and the named groups that xmldom declares.
const TypedArray = Object.getPrototypeOf(Int8Array);
for (const {prototype} of [Array, String, TypedArray]) {
  Object.defineProperty(prototype, 'at', {
    value(index) {
      return this[index < 0 ? this.length + index : index];
    },
  });
}
const withoutGroupNames = {
  construct: (Pattern, [source, flags]) =>
    new Pattern(source.replace?.(/\(\?<\w+>/g, '(') ?? source, flags),
};

Object.assign(globalThis, {
  RegExp: new Proxy(RegExp, withoutGroupNames),
  TextDecoder,
  window: globalThis,
  console: {log: print, warn: print, error: print},
  performance: {now: Date.now},
  structuredClone: value => JSON.parse(JSON.stringify(value)),
  crypto: {
    getRandomValues(bytes) {
      bytes.set(bytes.map(() => 256 * Math.random()));
      return bytes;
    },
  },
  Intl: {
    NumberFormat: PlainFormat,
    DateTimeFormat: PlainFormat,
    PluralRules: PlainFormat,
  },
  process: {
    argv: ['hermes', 'program', ...host.args],
    env: {},
    versions: {
      hermes: HermesInternal.getRuntimeProperties()['OSS Release Version'],
    },
    // The clock, in whole milliseconds, is all that Hermes has.
    cpuUsage: () => ({user: 1000 * Date.now(), system: 0}),
    memoryUsage() {
      const stats = HermesInternal.getInstrumentedStats();
      // It keeps no count of what typed arrays hold.
      return {heapUsed: stats.js_allocatedBytes, arrayBuffers: 0};
    },
    exit(status) {
      if (status) throw new Error(`The program stopped with status ${status}`);
      quit();
    },
  },
});
