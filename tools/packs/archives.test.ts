import { unzipSync } from 'fflate';

import { createArchives, MAX_ARCHIVE_BYTES } from './archives';

const mediaFiles = new Map(
  ['c', 'a', 'b'].map((name) => [`audio/${name}.mp3`, new Uint8Array(1_500_000)]),
);

test('splits the files over archives that stay within the limit', () => {
  const archives = createArchives(mediaFiles);
  expect(archives.map((archive) => Object.keys(unzipSync(archive)))).toEqual([
    ['audio/a.mp3', 'audio/b.mp3'],
    ['audio/c.mp3'],
  ]);
});

test('counts the zip headers toward the limit', () => {
  const halfSize = new Uint8Array(MAX_ARCHIVE_BYTES / 2 - 50);
  expect(createArchives(new Map(['a', 'b'].map((name) => [name, halfSize])))).toHaveLength(2);
});

test('stores the files uncompressed', () => {
  expect(createArchives(mediaFiles)[0].length).toBeGreaterThan(3_000_000);
});

test('writes a constant modification time', () => {
  const timeAndDate = createArchives(mediaFiles)[0].subarray(10, 14);
  expect(Buffer.from(timeAndDate).toString('hex')).toBe('00602128');
});

test('rejects a file that fits no archive', () => {
  const oversizedFiles = new Map([['audio/long.mp3', new Uint8Array(MAX_ARCHIVE_BYTES)]]);
  expect(() => createArchives(oversizedFiles)).toThrow('audio/long.mp3 has 4000000 bytes');
});
