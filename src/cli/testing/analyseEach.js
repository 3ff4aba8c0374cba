// The command, without the argument parser that only Node has.
import {analyseFile} from '../analyseFile';

(async () => {
  for (const path of process.argv.slice(2)) {
    console.log(JSON.stringify(await analyseFile(path)));
  }
})();
