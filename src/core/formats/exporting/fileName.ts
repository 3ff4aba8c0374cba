import {clipText} from '../../text/clipText';

/** Keeps a name within the 255 bytes of most file systems, in any script. */
const MAX_PART_LENGTH = 40;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

function safePart(text: string): string {
  const words = text.normalize('NFC').replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
  return clipText(words.replace(/^-/, ''), MAX_PART_LENGTH).replace(/-$/, '');
}

/** Letters, digits and hyphens only: `../a/b` becomes `a-b`. */
export function safeFileName(
  projectName: string,
  suffix: string,
  extension: string,
): string {
  const name = safePart(projectName);
  const stem = name && !WINDOWS_DEVICE.test(name) ? name : `plan-${name}`;
  return `${[stem, suffix].map(safePart).filter(Boolean).join('-')}.${extension}`;
}
