// Stands in for expo-file-system. Like it, it never replaces a file unasked.
export const disk = new Map();
export const Paths = {cache: 'cache'};

const folders = new Set();
const joined = parts => parts.map(part => part.uri ?? part).join('/');

export class Directory {
  constructor(...parts) {
    this.uri = joined(parts);
  }
  create({idempotent} = {}) {
    if (folders.has(this.uri) && !idempotent) throw new Error('It exists');
    folders.add(this.uri);
  }
}

export class File {
  constructor(...parts) {
    this.uri = joined(parts);
  }
  get exists() {
    return disk.has(this.uri);
  }
  get size() {
    return disk.get(this.uri).length;
  }
  async bytes() {
    return disk.get(this.uri);
  }
  create() {
    if (this.exists) throw new Error('It exists');
    this.write('');
  }
  write(content) {
    disk.set(this.uri, content);
  }
  delete() {
    if (!disk.delete(this.uri)) throw new Error('It does not exist');
  }
  async move(target) {
    target.create();
    target.write(disk.get(this.uri));
    this.delete();
  }
}
