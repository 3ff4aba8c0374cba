// Stands in for expo-file-system. Like it, it never replaces a file unasked.

/** From a file's address to its content. Later entries are newer. */
export const disk = new Map();
export const Paths = {cache: {uri: 'file:///cache/'}};

const folders = new Set();
const joined = parts => parts.map(part => part.uri ?? part).join('');

export class Directory {
  constructor(...parts) {
    this.uri = `${joined(parts)}/`;
  }
  get exists() {
    return folders.has(this.uri) || this.list().length > 0;
  }
  create({idempotent} = {}) {
    if (this.exists && !idempotent) throw new Error('It exists');
    folders.add(this.uri);
  }
  list() {
    const names = [...disk.keys()]
      .filter(uri => uri.startsWith(this.uri))
      .map(uri => uri.slice(this.uri.length).split('/')[0]);
    return [...new Set(names)].map(name =>
      disk.has(this.uri + name)
        ? new File(this, name)
        : new Directory(this, name),
    );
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
  get lastModified() {
    return [...disk.keys()].indexOf(this.uri);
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
