import type {PaperSize} from './paper';

export type PickedFile = {
  name: string;
  /** Known before reading, so that a huge file is never loaded. */
  size: number;
  read: () => Promise<Uint8Array>;
};

export type OutgoingFile = {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
};

export type Files = {
  /** Null when the user cancels. */
  pick: () => Promise<PickedFile | null>;
  /** The share sheet on a phone, a download in the browser. */
  share: (file: OutgoingFile) => Promise<void>;
  /**
   * A PDF in the share sheet on a phone, the print dialogue in the browser.
   * The paper is A4 unless given.
   */
  print: (name: string, html: string, paper?: PaperSize) => Promise<void>;
};
