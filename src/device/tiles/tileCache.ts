import {Directory, File, Paths} from 'expo-file-system';

/** The tile policy asks for 7 days or more. An older tile is shown, then renewed. */
export const TILE_MAX_AGE_S = 30 * 24 * 60 * 60;
/** About 5,000 street tiles. */
const MAX_CACHE_BYTES = 100 * 1024 * 1024;
const FOLDERS_PER_SLICE = 5;

const cacheRoot = (): Directory => new Directory(Paths.cache, 'tiles');

/** One folder for each server, as the library files tiles by number alone. */
export function tileCachePath(tileUrl: string): string {
  // A digest, since an address may be too long for a name, or hold a key.
  let digest = 0;
  for (let i = 0; i < tileUrl.length; i++) {
    digest = (digest * 131 + tileUrl.charCodeAt(i)) % 2 ** 45;
  }
  return new Directory(cacheRoot(), digest.toString(36)).uri.replace(/\/$/, '');
}

/** Deletes the oldest tiles until the rest fit. The library never evicts. */
export async function pruneTileCache(
  maxBytes: number = MAX_CACHE_BYTES,
): Promise<void> {
  const root = cacheRoot();
  if (!root.exists) return;
  const tiles: {file: File; size: number; time: number}[] = [];
  const folders = [root];
  // The file calls block, so gestures get a turn between slices.
  for (const [index, folder] of folders.entries()) {
    if (index % FOLDERS_PER_SLICE === 0)
      await new Promise(resolve => setTimeout(resolve));
    for (const entry of folder.list()) {
      if (entry instanceof Directory) folders.push(entry);
      else
        tiles.push({
          file: entry,
          size: entry.size,
          time: entry.lastModified ?? 0,
        });
    }
  }
  let kept = 0;
  for (const {file, size} of tiles.sort((a, b) => b.time - a.time)) {
    kept += size;
    if (kept > maxBytes) file.delete();
  }
}
