import { strToU8, zipSync, type Zippable } from 'fflate';

import { MAX_MEDIA_FILE_COUNT, readMediaArchive } from './media-archive';

const CONTENT = strToU8('content');
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';

function createArchive(entries: Zippable): Uint8Array {
  return zipSync(entries, { level: 0 });
}

function readArchive(bytes: Uint8Array, mediaPaths = new Set<string>()) {
  return readMediaArchive('media.zip', bytes, mediaPaths);
}

function setCentralHeaderField(bytes: Uint8Array, fieldOffset: number, value: number): Uint8Array {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(value, buffer.indexOf(CENTRAL_HEADER_SIGNATURE) + fieldOffset);
  return new Uint8Array(buffer);
}

it('returns the files and skips directory entries', () => {
  const bytes = createArchive({ audio: { 'rain.mp3': CONTENT } });
  expect(readArchive(bytes)).toEqual([['audio/rain.mp3', CONTENT]]);
});

it.each(['../a.mp3', 'audio/../../a.mp3', '/a.mp3', '..\\a.mp3', 'C:/a.mp3', '%2e%2e/a', 'a\0'])(
  'refuses the entry name %j',
  (name) => {
    expect(() => readArchive(createArchive({ [name]: CONTENT }))).toThrow('not a relative path');
  },
);

it('refuses a compressed entry', () => {
  const bytes = createArchive({ 'a.mp3': [new Uint8Array(1_000_000), { level: 9 }] });
  expect(() => readArchive(bytes)).toThrow('is compressed');
});

it('refuses an empty entry', () => {
  expect(() => readArchive(createArchive({ 'a.mp3': new Uint8Array() }))).toThrow('is empty');
});

it('refuses an entry that an earlier archive has', () => {
  const bytes = createArchive({ 'a.mp3': CONTENT });
  expect(() => readArchive(bytes, new Set(['a.mp3']))).toThrow('is a duplicate');
});

it('refuses entries that overlap, whose total size exceeds the archive', () => {
  const sizeFieldOffset = 20;
  const archive = createArchive({ 'a.mp3': CONTENT, 'b.mp3': new Uint8Array(10_000) });
  const bytes = setCentralHeaderField(archive, sizeFieldOffset, 10_000);
  expect(() => readArchive(bytes)).toThrow('entries overlap');
});

it('refuses an entry that starts outside the archive', () => {
  const offsetFieldOffset = 42;
  const bytes = setCentralHeaderField(createArchive({ 'a.mp3': CONTENT }), offsetFieldOffset, 1e6);
  expect(() => readArchive(bytes)).toThrow('Invalid archive media.zip');
});

it('refuses more than the maximum number of files', () => {
  const paths = new Set(Array.from({ length: MAX_MEDIA_FILE_COUNT }, (_, index) => `${index}.mp3`));
  expect(() => readArchive(createArchive({ 'a.mp3': CONTENT }), paths)).toThrow('more than 10000');
});
