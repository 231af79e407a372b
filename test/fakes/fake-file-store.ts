import type { FilePath, FileStore } from '@/services/platform';

/** An in-memory file system. As on a phone, a directory remains after its last file is deleted. */
export class FakeFileStore implements FileStore {
  /** Change it to simulate the move of the iOS app container. */
  rootUri = 'file:///app/';
  private readonly files = new Map<string, Uint8Array>();
  private readonly directories = new Set<string>();

  getUri(path: FilePath): string {
    return this.rootUri + path;
  }

  async writeFile(path: FilePath, content: Uint8Array | string): Promise<void> {
    if (this.directories.has(path)) throw new Error(`Cannot write ${path}: it is a directory`);
    this.createParentDirectories(path);
    this.files.set(path, new Uint8Array(Buffer.from(content)));
  }

  async listDirectory(path: FilePath): Promise<string[]> {
    const prefix = `${trimTrailingSlash(path)}/`;
    return [...this.directories, ...this.files.keys()]
      .filter((entryPath) => entryPath.startsWith(prefix))
      .map((entryPath) => entryPath.slice(prefix.length))
      .filter((name) => !name.includes('/'))
      .sort();
  }

  async moveDirectory(source: FilePath, destination: FilePath): Promise<void> {
    if (!this.directories.has(source)) throw new Error(`Directory ${source} does not exist`);
    if (this.directories.has(destination) || this.files.has(destination)) {
      throw new Error(`Cannot move ${source}: destination ${destination} exists`);
    }
    this.createParentDirectories(destination);
    for (const path of [...this.directories]) {
      if (isWithin(path, source)) this.directories.add(destination + path.slice(source.length));
    }
    for (const [path, bytes] of [...this.files]) {
      if (isWithin(path, source)) this.files.set(destination + path.slice(source.length), bytes);
    }
    this.removeTree(source);
  }

  async deletePath(path: FilePath): Promise<void> {
    this.removeTree(trimTrailingSlash(path));
  }

  hasFile(path: string): boolean {
    return this.files.has(path);
  }

  hasFileAtUri(uri: string): boolean {
    return uri.startsWith(this.rootUri) && this.hasFile(uri.slice(this.rootUri.length));
  }

  readFile(path: string): Uint8Array {
    const bytes = this.files.get(path);
    if (!bytes) throw new Error(`File ${path} does not exist`);
    return bytes;
  }

  /** Keeps a byte order mark. */
  readTextFile(path: string): string {
    return Buffer.from(this.readFile(path)).toString('utf8');
  }

  /** The sorted paths of the files, not the directories, that start with `prefix`. */
  listAllPaths(prefix = ''): FilePath[] {
    return [...this.files.keys()].filter((path) => path.startsWith(prefix)).sort() as FilePath[];
  }

  private createParentDirectories(path: string): void {
    const segments = path.split('/');
    for (let length = 1; length < segments.length; length += 1) {
      this.directories.add(segments.slice(0, length).join('/'));
    }
  }

  private removeTree(rootPath: string): void {
    for (const entries of [this.files, this.directories]) {
      for (const path of [...entries.keys()]) {
        if (isWithin(path, rootPath)) entries.delete(path);
      }
    }
  }
}

function trimTrailingSlash(path: string): string {
  return path.replace(/\/$/, '');
}

function isWithin(path: string, rootPath: string): boolean {
  return path === rootPath || path.startsWith(`${rootPath}/`);
}
