import {getDocumentAsync} from 'expo-document-picker';

import {onPaper} from './paper';
import type {Files, PickedFile} from './types';

const PRINT_FRAME_ID = 'print-frame';
/** Safari starts a download some time after the click. */
const DOWNLOAD_GRACE_MS = 60_000;

export const files: Files = {
  async pick(): Promise<PickedFile | null> {
    const {assets} = await getDocumentAsync({type: '*/*', base64: false});
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      read: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  async share({name, mimeType, content}): Promise<void> {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(
      new Blob([content as BlobPart], {type: mimeType}),
    );
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
  },

  async print(name, html, paper = 'A4'): Promise<void> {
    // A frame stays until the next: not every browser waits in `print()`.
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = PRINT_FRAME_ID;
    frame.srcdoc = onPaper(html, paper);
    frame.tabIndex = -1;
    frame.setAttribute('aria-hidden', 'true');
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
    await new Promise(resolve => {
      frame.onload = resolve;
      document.body.append(frame);
    });

    // Browsers name the PDF after the outer page.
    const title = document.title;
    document.title = name.replace(/\.pdf$/, '');
    try {
      frame.contentWindow!.print();
    } finally {
      document.title = title;
    }
  },
};
