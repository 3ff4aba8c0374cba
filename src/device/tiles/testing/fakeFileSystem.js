/** As much of expo-file-system as tiles use, over a map from address to file. */
export const disk = new Map();

export const Paths = {cache: {uri: 'file:///cache/'}};

export class File {
  constructor(folder, name) {
    this.uri = folder.uri + name;
    this.exists = disk.has(this.uri);
    Object.assign(this, disk.get(this.uri));
  }
  write(content) {
    disk.set(this.uri, {size: content.length, lastModified: Date.now()});
  }
  delete() {
    disk.delete(this.uri);
  }
}

export class Directory {
  constructor(folder, name) {
    this.uri = `${folder.uri}${name}/`;
    this.exists = this.list().length > 0;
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
