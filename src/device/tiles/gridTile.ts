import {File, Paths} from 'expo-file-system';

/** A 256 px PNG of the grey grid. Native tile layers can only read files. */
const GRID_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAQAAAAEAAgMAAAAhHED1AAAACVBMVEXMzNbs7PDf3+b7UnaLAAAAb0lEQVR42u3YsQkAIBADQJdwCfdxNJdwSmurRx7hi0uX5iBtWsumzzvrsQMAAAAAAAAAAAAAAAAoD4ydS4EJAAAAAAAAAAAAAAAAAD4D/gMAAAAAAAAAAAAAAAAAEeA/AAAAAAAAAAAAAAAAABD0Ayzj6Dz8OKQxAAAAAElFTkSuQmCC';

/** Null when the file cannot be written; the map then shows its own ground. */
export function gridTileUri(): string | null {
  try {
    const file = new File(Paths.cache, 'grid-tile.png');
    if (!file.exists) file.write(GRID_PNG, {encoding: 'base64'});
    return file.uri;
  } catch {
    return null;
  }
}
