import {createIntl} from '@formatjs/intl';
import {execSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import en from './en.json';
import es from './es.json';

// The kinds of part in a parsed message that can stand for a value.
const PLAIN = 1;
const NUMBER = 2;
const SELECT = 5;
const PLURAL = 6;

function messagesInSource() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'messages-'));
  const file = path.join(folder, 'en.json');
  try {
    // The script's own command, with another file to write to.
    const {scripts} = require('../package.json');
    const command = scripts['extract-messages'].replace(
      'messages/en.json',
      `"${file}"`,
    );
    execSync(`npx --no ${command}`, {cwd: path.join(__dirname, '..')});
    return JSON.parse(fs.readFileSync(file, 'utf8'));
  } finally {
    fs.rmSync(folder, {recursive: true});
  }
}

function argumentsIn(parts) {
  return parts.flatMap(({type, value, options = {}}) => {
    const kind = {
      [PLAIN]: 'text',
      [NUMBER]: 'number',
      [PLURAL]: 'plural',
      [SELECT]: `one of ${Object.keys(options).sort()}`,
    }[type];
    return [
      ...(kind ? [`${value}: ${kind}`] : []),
      ...Object.values(options).flatMap(option => argumentsIn(option.value)),
    ];
  });
}

/** Each message's arguments, by id. Throws where one does not parse. */
function argumentsOf(messages, locale) {
  const {getMessageFormat} = createIntl({locale}).formatters;
  return Object.fromEntries(
    Object.entries(messages).map(([id, message]) => {
      try {
        const parts = getMessageFormat(message, locale).getAst();
        return [id, [...new Set(argumentsIn(parts))].sort()];
      } catch (cause) {
        throw new Error(`${id} does not parse in ${locale}`, {cause});
      }
    }),
  );
}

test('en.json holds what the source says: run npm run extract-messages', () => {
  expect(en).toEqual(messagesInSource());
});

test('es.json has words for every message, and for no other', () => {
  expect(Object.keys(en).filter(id => !es[id]?.trim())).toEqual([]);
  expect(Object.keys(es).filter(id => !(id in en))).toEqual([]);
});

test('every message parses, and takes the same arguments in both languages', () => {
  expect(argumentsOf(es, 'es')).toEqual(argumentsOf(en, 'en'));
});
