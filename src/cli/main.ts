import {parseArgs} from 'node:util';

import {analyseFile} from './analyseFile';

const USAGE = `Usage: crowd-capacity analyse [--points-as-exits] [--fixes] FILE…
       npm run -s analyse -- [--points-as-exits] [--fixes] FILE…

Prints one line of JSON for each project file, GeoJSON, KML or KMZ, in order:
its analysis in the active scenario, or {"error": "reason"}.

  --points-as-exits  Make each plain point an exit of the zones that reach it
  --fixes            Work out each finding's fixes, by running them. Slower
  -h, --help         Show this text

Exit status: 0 if every file was read, whatever its verdict; 1 if any was
refused; 2 for a mistake in the command.`;

async function main(): Promise<void> {
  const {values, positionals: paths} = parseArgs({
    allowPositionals: true,
    options: {
      'points-as-exits': {type: 'boolean'},
      fixes: {type: 'boolean'},
      help: {type: 'boolean', short: 'h'},
    },
  });
  if (values.help) return console.log(USAGE);
  if (paths.length === 0) throw new Error('Name at least one file.');

  for (const path of paths) {
    const result = await analyseFile(path, {
      pointsAsExits: values['points-as-exits'],
      runsFixes: values.fixes,
    });
    if ('error' in result) process.exitCode = 1;
    console.log(JSON.stringify(result));
  }
}

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

main().catch((error: Error) => {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exitCode = 2;
});
