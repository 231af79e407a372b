import type { FilePath, FileStore } from '@/services/platform';

/** Both the directory in the origin private file system and the URL path of file-worker.js. */
const ROOT_NAME = 'device-files';

function splitPath(path: FilePath): string[] {
  return [ROOT_NAME, ...path.split('/').filter(Boolean)];
}

/** Each lookup is a round trip to the browser process, and a pack has thousands of files. */
const directoryCache = new Map<string, FileSystemDirectoryHandle>();

async function openDirectory(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
  const cacheKey = names.join('/');
  const cachedDirectory = directoryCache.get(cacheKey);
  if (cachedDirectory) return cachedDirectory;
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name, { create });
  directoryCache.set(cacheKey, directory);
  return directory;
}

async function openParent(path: FilePath, create = false) {
  const names = splitPath(path);
  const name = names.pop() ?? ROOT_NAME;
  return { parent: await openDirectory(names, create), name };
}

function ignoreMissingEntry(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** The DOM types lack `move`. */
type MovableFileHandle = FileSystemFileHandle & {
  move(directory: FileSystemDirectoryHandle): Promise<void>;
};

/** Browsers move only files. */
async function moveEntries(
  source: FileSystemDirectoryHandle,
  destination: FileSystemDirectoryHandle,
): Promise<void> {
  const entries = await Array.fromAsync(source.values());
  await Promise.all(
    entries.map(async (entry) =>
      entry.kind === 'directory'
        ? moveEntries(entry, await destination.getDirectoryHandle(entry.name, { create: true }))
        : (entry as MovableFileHandle).move(destination),
    ),
  );
}

/** Null when the file is missing. */
export function readBlob(path: FilePath): Promise<File | null> {
  return openParent(path)
    .then(({ parent, name }) => parent.getFileHandle(name))
    .then((handle) => handle.getFile())
    .catch(ignoreMissingEntry);
}

export async function writeBlob(path: FilePath, content: Blob | Uint8Array | string) {
  const { parent, name } = await openParent(path, true);
  const writable = await (await parent.getFileHandle(name, { create: true })).createWritable();
  await writable.write(content as FileSystemWriteChunkType);
  await writable.close();
}

export const fileStore: FileStore = {
  getUri: (path) => [location.origin, ...splitPath(path).map(encodeURIComponent)].join('/'),

  writeFile: writeBlob,

  async listDirectory(path) {
    const directory = await openDirectory(splitPath(path)).catch(ignoreMissingEntry);
    return directory ? Array.fromAsync(directory.keys()) : [];
  },

  async moveDirectory(source, destination) {
    if (await openDirectory(splitPath(destination)).catch(ignoreMissingEntry)) {
      throw new Error(`Cannot move ${source}: destination ${destination} exists`);
    }
    const sourceDirectory = await openDirectory(splitPath(source));
    await moveEntries(sourceDirectory, await openDirectory(splitPath(destination), true));
    await fileStore.deletePath(source);
  },

  async deletePath(path) {
    await openParent(path)
      .then(({ parent, name }) => parent.removeEntry(name, { recursive: true }))
      .catch(ignoreMissingEntry)
      .finally(() => directoryCache.clear());
  },
};

/** Resolves once the URIs of `fileStore.getUri` load. */
export async function startFileWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/file-worker.js');
  const { active } = await serviceWorker.ready;
  if (serviceWorker.controller) return;
  // A page is uncontrolled on its first visit and after a hard reload.
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    active?.postMessage('claim');
  });
}

/** Deletes the files, the database and AsyncStorage. Call it before the database is opened. */
export async function deleteAllData(): Promise<void> {
  localStorage.clear();
  const root = await navigator.storage.getDirectory();
  for (const name of await Array.fromAsync(root.keys())) {
    await root.removeEntry(name, { recursive: true });
  }
}
