// Stands in for the Swift and Kotlin under Expo's picker, printer and share
// sheet, so that tests run the libraries' own JavaScript. Like the phone, it
// sees only the options that their source declares.
import fs from 'node:fs';
import path from 'node:path';
import {Platform} from 'react-native';

import {disk} from '../../testing/memoryFileSystem';

function declared(library, record, options) {
  const folder = path.join(__dirname, '../../../../node_modules', library);
  const file =
    Platform.OS === 'ios'
      ? `ios/${record}Options.swift`
      : `android/src/main/java/expo/modules/${record.toLowerCase()}/${record}Options.kt`;
  const source = fs.readFileSync(path.join(folder, file), 'utf8');
  const fields = [...source.matchAll(/@Field\s+va[lr] (\w+)/g)].map(m => m[1]);
  return Object.fromEntries(
    Object.entries(options).filter(([name]) => fields.includes(name)),
  );
}

/** What the phone has been asked. `picker.close(uri)` answers an open picker. */
export const phone = {picker: null, printed: null, shared: null};

export const DocumentPicker = {
  async getDocumentAsync(asked) {
    if (phone.picker) throw new Error('Different document picking in progress');
    const options = declared('expo-document-picker', 'DocumentPicker', asked);
    const uri = await new Promise(close => (phone.picker = {options, close}));
    phone.picker = null;
    return uri
      ? {canceled: false, assets: [{uri, name: path.basename(uri)}]}
      : {canceled: true, assets: null};
  },
};

export const Print = {
  async printToFileAsync(asked) {
    phone.printed = declared('expo-print', 'Print', asked);
    const uri = 'file:///cache/Print/1.pdf';
    disk.set(uri, phone.printed.html);
    return {uri, numberOfPages: 1};
  },
};

export const Sharing = {
  async shareAsync(uri, asked) {
    if (!disk.has(uri)) throw new Error('There is no such file');
    phone.shared = {uri, ...declared('expo-sharing', 'Sharing', asked)};
  },
};
