import { Directory, File } from 'expo-file-system';

import { fileStore } from './file-store';

// jest-expo backs expo-file-system with the in-memory module that the library publishes.
function readBytes(path) {
  return [...new File(fileStore.getUri(path)).bytesSync()];
}

afterEach(() => fileStore.deletePath('documents/root'));

it('resolves a path against its root and encodes each segment', () => {
  expect(fileStore.getUri('documents/a/b.mp3')).toBe('file:///mock/document/a/b.mp3');
  expect(fileStore.getUri('cache/Zoë [1] #2.csv')).toBe(
    'file:///mock/cache/Zo%C3%AB%20%5B1%5D%20%232.csv',
  );
});

it('creates parent directories and replaces an existing file', async () => {
  await fileStore.writeFile('documents/root/a/file', new Uint8Array([1, 2, 3]));
  await fileStore.writeFile('documents/root/a/file', new Uint8Array([4]));
  expect(readBytes('documents/root/a/file')).toEqual([4]);
});

it('keeps the byte order mark of a string', async () => {
  await fileStore.writeFile('documents/root/file', '\uFEFFa');
  expect(readBytes('documents/root/file')).toEqual([0xef, 0xbb, 0xbf, 0x61]);
});

it('lists the decoded names of files and directories', async () => {
  await fileStore.writeFile('documents/root/Zoë 1.csv', 'text');
  await fileStore.writeFile('documents/root/child/file', 'text');
  expect((await fileStore.listDirectory('documents/root')).sort()).toEqual(['Zoë 1.csv', 'child']);
});

it('lists a missing directory as empty', async () => {
  expect(await fileStore.listDirectory('documents/root')).toEqual([]);
});

it('creates the parent of the destination, but not the destination, before a move', async () => {
  // The in-memory module nests the source in a missing destination, unlike the native ones.
  const move = jest.spyOn(Directory.prototype, 'move').mockResolvedValueOnce();
  await fileStore.writeFile('documents/root/source/file', 'a');
  await fileStore.moveDirectory('documents/root/source', 'documents/root/packs/R');
  const [[destination]] = move.mock.calls;
  expect(move.mock.contexts[0].name).toBe('source');
  expect([destination.name, destination.exists]).toEqual(['R', false]);
  expect(destination.parentDirectory.exists).toBe(true);
});

it('refuses to move a directory onto an existing one', async () => {
  await fileStore.writeFile('documents/root/source/file', 'a');
  await fileStore.writeFile('documents/root/destination/file', 'b');
  await expect(
    fileStore.moveDirectory('documents/root/source', 'documents/root/destination'),
  ).rejects.toThrow('exists');
});

it('deletes a file, a directory tree and a missing path', async () => {
  for (const name of ['file', 'tree/child/file', 'kept']) {
    await fileStore.writeFile(`documents/root/${name}`, 'text');
  }
  for (const name of ['file', 'tree', 'missing']) {
    await fileStore.deletePath(`documents/root/${name}`);
  }
  expect(await fileStore.listDirectory('documents/root')).toEqual(['kept']);
});
