import { Directory, File, Paths } from 'expo-file-system';

import type { FilePath, FileStore } from '@/services/platform';

let rootUris: { documents: string; cache: string } | undefined;

export function getFileUri(path: FilePath): string {
  // Cached because each read of a root creates a native object, and this runs for every card.
  rootUris ??= { documents: Paths.document.uri, cache: Paths.cache.uri };
  const [root, ...segments] = path.split('/');
  const rootUri = root === 'documents' ? rootUris.documents : rootUris.cache;
  return [rootUri.replace(/\/$/, ''), ...segments.map(encodeURIComponent)].join('/');
}

function createParentDirectory(entry: File | Directory): void {
  entry.parentDirectory.create({ intermediates: true, idempotent: true });
}

/** Returns the file at `path`, which need not exist, after creating its parent directories. */
export function prepareFile(path: FilePath): File {
  const file = new File(getFileUri(path));
  createParentDirectory(file);
  return file;
}

export async function moveFile(sourceUri: string, destination: FilePath): Promise<void> {
  await new File(sourceUri).move(prepareFile(destination), { overwrite: true });
}

export const fileStore: FileStore = {
  getUri: getFileUri,

  async writeFile(path, content) {
    // Bytes, so that no native string conversion can drop a leading byte order mark.
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    prepareFile(path).write(bytes);
  },

  async listDirectory(path) {
    const directory = new Directory(getFileUri(path));
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async moveDirectory(source, destination) {
    const destinationDirectory = new Directory(getFileUri(destination));
    // `move` would nest the source inside an existing directory, even with `overwrite`.
    if (destinationDirectory.exists) {
      throw new Error(`Cannot move ${source}: destination ${destination} exists`);
    }
    createParentDirectory(destinationDirectory);
    await new Directory(getFileUri(source)).move(destinationDirectory);
  },

  async deletePath(path) {
    const uri = getFileUri(path);
    // `exists` is false for an entry of the other kind, and `delete` throws on a missing one.
    [new Directory(uri), new File(uri)].find((entry) => entry.exists)?.delete();
  },
};
