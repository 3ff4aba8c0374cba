// Node's modules, as far as the benchmarks and the command line use them.
/* global host */

export function readFileSync(path, encoding) {
  const bytes = host.files[path];
  if (bytes === undefined) throw new Error(`Hermes was not given ${path}`);
  return encoding
    ? decodeURIComponent(escape(bytes))
    : Uint8Array.from(bytes, byte => byte.charCodeAt(0));
}

export const createReadStream = path => readFileSync(path);
export const buffer = async bytes => bytes;
export const basename = path => path.split(/[/\\]/).pop();
export const cpus = () => host.cpus;
