import {getDocumentAsync} from 'expo-document-picker';
import {Directory, File, Paths} from 'expo-file-system';
import {printToFileAsync} from 'expo-print';
import {shareAsync} from 'expo-sharing';
import {Platform} from 'react-native';

import {onPaper, PAPER_SIZES} from './paper';
import type {Files, PickedFile} from './types';

/** In points. Only iOS reads these margins; Android reads the page's `@page`. */
const MARGINS = {top: 42, right: 42, bottom: 42, left: 42};

/** Kept after sharing, because the receiving app may read it later. */
function outboxFile(name: string): File {
  const outbox = new Directory(Paths.cache, 'exports');
  outbox.create({idempotent: true});
  const file = new File(outbox, name);
  if (file.exists) file.delete();
  return file;
}

function openShareSheet(file: File, mimeType: string): Promise<void> {
  // Given a type, iOS appends a second extension.
  return shareAsync(file.uri, Platform.OS === 'android' ? {mimeType} : {});
}

let isPicking = false;

export const files: Files = {
  async pick(): Promise<PickedFile | null> {
    // Both phones refuse a second picker while one is open.
    if (isPicking) return null;
    isPicking = true;
    // Android greys out good files under any narrower filter.
    const {assets} = await getDocumentAsync({type: '*/*'}).finally(
      () => (isPicking = false),
    );
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return {name: assets[0].name, size: file.size, read: () => file.bytes()};
  },

  async share({name, mimeType, content}): Promise<void> {
    const file = outboxFile(name);
    file.create();
    file.write(content);
    await openShareSheet(file, mimeType);
  },

  async print(name, html, paper = 'A4'): Promise<void> {
    const {uri} = await printToFileAsync({
      html: onPaper(html, paper),
      ...PAPER_SIZES[paper],
      margins: MARGINS,
      // Else Android scales the text by the system's font size.
      textZoom: 100,
    });
    const file = outboxFile(name);
    await new File(uri).move(file);
    await openShareSheet(file, 'application/pdf');
  },
};
