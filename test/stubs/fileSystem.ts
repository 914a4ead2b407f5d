const CACHE_URI = 'file:///app%20data/cache';

/** Stands in for expo-file-system. `files` maps each URI to its content. */
export function createFileSystemStub() {
  const files = new Map();
  const directoryUris = new Set([CACHE_URI]);

  function joinUri(segments) {
    return segments.map((segment) => segment.uri ?? segment).join('/');
  }

  function createFile(uri, content) {
    if (stub.isDiskFull) throw new Error('No space left on device');
    if (files.has(uri)) throw new Error(`${uri} already exists`);
    if (!directoryUris.has(uri.slice(0, uri.lastIndexOf('/')))) {
      throw new Error(`The parent directory of ${uri} does not exist`);
    }
    files.set(uri, content);
  }

  class Entry {
    constructor(...segments) {
      this.uri = joinUri(segments);
    }

    listUris() {
      return [...files.keys(), ...directoryUris].filter((uri) =>
        `${uri}/`.startsWith(`${this.uri}/`),
      );
    }

    get exists() {
      return this.listUris().length > 0;
    }

    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of this.listUris()) {
        files.delete(uri);
        directoryUris.delete(uri);
      }
    }
  }

  class Directory extends Entry {
    create({ idempotent }) {
      if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
      directoryUris.add(this.uri);
    }
  }

  class File extends Entry {
    get size() {
      return files.get(this.uri).length;
    }

    create() {
      createFile(this.uri, '');
    }

    open() {
      return { readBytes: (length) => files.get(this.uri).slice(0, length), close: () => {} };
    }

    write(content) {
      files.set(this.uri, content);
    }

    async copy(destination) {
      createFile(destination.uri, files.get(this.uri));
    }

    async move(destination) {
      await this.copy(destination);
      this.delete();
      this.uri = destination.uri;
    }
  }

  const stub = {
    Directory,
    File,
    Paths: { cache: new Directory(CACHE_URI) },
    files,
    isDiskFull: false,
  };
  return stub;
}
