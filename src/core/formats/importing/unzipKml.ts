import {defineMessages} from '@formatjs/intl';
import {buf as crc32} from 'crc-32';
import JSZip from 'jszip';

import {PlanProblem} from '../../plan/problem';
import {checkFileSize} from '../fileLimits';
import {decodeText} from './decodeText';

const m = defineMessages({
  damaged: {
    id: 'kmz.damaged',
    defaultMessage: 'The file is a damaged, incomplete or locked KMZ',
  },
  noKml: {
    id: 'kmz.noKml',
    defaultMessage:
      'The archive has no KML file in it. Save the shapes as KMZ, KML or GeoJSON',
  },
});

/** What JSZip's entries have beyond their types. */
type Entry = JSZip.JSZipObject & {
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  _data: {crc32?: number};
};

/** Counts bytes as they unpack, since the size in a header can be wrong. */
function unpack(entry: Entry, bytesBefore: number): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const chunks: Uint8Array[] = [];
    let size = 0;
    const stream = entry.internalStream('uint8array');
    stream.on('data', chunk => {
      try {
        checkFileSize(bytesBefore + (size += chunk.length));
        chunks.push(chunk);
      } catch (problem) {
        stream.pause();
        reject(problem);
      }
    });
    stream.on('error', reject);
    stream.on('end', () => {
      const bytes = new Uint8Array(size);
      let offset = 0;
      for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
      }
      resolve(bytes);
    });
    stream.resume();
  });
}

/** Every KML document in a KMZ, by its path: GDAL, for one, writes one for each layer. */
export async function unzipKml(
  bytes: Uint8Array,
): Promise<Map<string, string>> {
  try {
    const zip = await JSZip.loadAsync(bytes);
    const entries = zip
      .file(/\.kml$/i)
      .filter(entry => !entry.name.startsWith('__MACOSX/'));
    if (entries.length === 0) throw new PlanProblem(m.noKml);

    const texts = new Map<string, string>();
    let unpacked = 0;
    for (const entry of entries) {
      const content = await unpack(entry as Entry, unpacked);
      // JSZip's own check would unpack every entry, of whatever size.
      if (crc32(content) !== ((entry as Entry)._data.crc32 ?? 0))
        throw new PlanProblem(m.damaged);
      unpacked += content.length;
      texts.set(entry.name, decodeText(content));
    }
    return texts;
  } catch (error) {
    throw error instanceof PlanProblem ? error : new PlanProblem(m.damaged);
  }
}
