import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PassThrough } from 'node:stream';

import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import sharp from 'sharp';

import { assertMediaPresent, parseManifest, parseStimuli } from '@/domain/pack-validation';

import { CACHE_DIRECTORY, CONTENT_DIRECTORY } from '../content/paths';
import { buildPacks } from './build-packs';
import { computeSha256, hashPath, listFiles } from './files';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'build-packs-'));
const contentDirectory = path.join(rootDirectory, 'content');
const outputDirectory = path.join(rootDirectory, 'packs');
const packDirectory = path.join(outputDirectory, 'R');
const editedPaths = new Set<string>();
let progressOutput = '';
let originalPack: ReturnType<typeof readPack>;

async function buildPack() {
  const [result] = await buildPacks({
    moduleIds: ['R'],
    contentDirectory,
    outputDirectory,
    cacheDirectory: rootDirectory,
    progressStream: new PassThrough().on('data', (chunk) => (progressOutput += chunk)),
  });
  return result;
}

function readPack() {
  const readFile = (name: string) => readFileSync(path.join(packDirectory, name));
  const manifest = parseManifest(JSON.parse(readFile('manifest.json').toString()), 'R');
  const [stimuliData, ...archives] = manifest.files.map((file) => readFile(file.path));
  return {
    manifest,
    stimuli: parseStimuli(JSON.parse(stimuliData.toString()), manifest),
    media: new Map(archives.flatMap((archive) => Object.entries(unzipSync(archive)))),
    checksums: [stimuliData, ...archives].map((data) => computeSha256(data)),
    hash: hashPath(packDirectory),
  };
}

function readSource(relativePath: string) {
  return readFileSync(path.join(CONTENT_DIRECTORY, relativePath), 'utf8');
}

/** Replaces a file of the content copy, or deletes it, until the end of the test. */
function editSource(relativePath: string, data: string | Uint8Array | null) {
  const filePath = path.join(contentDirectory, relativePath);
  editedPaths.add(relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  if (data === null) rmSync(filePath);
  else writeFileSync(filePath, data);
}

beforeAll(async () => {
  for (const name of ['R', 'pictures', 'prompts.csv']) {
    cpSync(path.join(CONTENT_DIRECTORY, name), path.join(contentDirectory, name), {
      recursive: true,
    });
  }
  // Sharing the project's picture cache renders each picture once for this test and the real build.
  const pictureCacheDirectory = path.join(CACHE_DIRECTORY, 'pictures');
  mkdirSync(pictureCacheDirectory, { recursive: true });
  symlinkSync(pictureCacheDirectory, path.join(rootDirectory, 'pictures'), 'junction');
  await buildPack();
  originalPack = readPack();
}, 300_000);

afterEach(() => {
  for (const relativePath of editedPaths) {
    const filePath = path.join(contentDirectory, relativePath);
    rmSync(filePath, { force: true });
    const originalPath = path.join(CONTENT_DIRECTORY, relativePath);
    if (existsSync(originalPath)) cpSync(originalPath, filePath);
  }
  editedPaths.clear();
});

afterAll(() => rmSync(rootDirectory, { recursive: true }));

describe('the built pack', () => {
  test('has every media file and the checksums that its manifest lists', () => {
    const { manifest, stimuli, media, checksums } = originalPack;
    expect(() => assertMediaPresent(manifest, stimuli, new Set(media.keys()))).not.toThrow();
    expect(checksums).toEqual(manifest.files.map((file) => file.sha256));
  });

  test('has 768 px WebP pictures with transparency', async () => {
    const image = originalPack.media.get(originalPack.stimuli[0].imagePath);
    expect(await sharp(image).metadata()).toMatchObject({
      format: 'webp',
      width: 768,
      height: 768,
      hasAlpha: true,
    });
  });

  test('highlights the target letters of every stimulus', () => {
    const mismatches = originalPack.stimuli.filter(
      ({ text, targetStartIndex, targetEndIndex }) =>
        !/^w?[aeiouy]*r+[he]?$/i.test(text.slice(targetStartIndex, targetEndIndex)),
    );
    expect(mismatches).toEqual([]);
  });

  test('has the isolated sound', () => {
    expect(originalPack.stimuli.filter((stimulus) => stimulus.level === 'isolation')).toMatchObject(
      [{ text: 'rrr', audioPath: 'audio/isolation.mp3' }],
    );
  });

  test('was built with a progress bar', () => {
    expect(progressOutput).toMatch(/Building pack R .* (\d+)\/\1 pictures/);
  });
});

describe('rebuilding', () => {
  test('skips an unchanged pack', async () => {
    await buildPack();
    expect((await buildPack()).wasRebuilt).toBe(false);
  });

  test('restores a damaged pack to identical bytes and removes other files', async () => {
    writeFileSync(path.join(packDirectory, originalPack.manifest.files[1].path), 'damaged');
    writeFileSync(path.join(packDirectory, 'media-09-old.zip'), 'old');
    await buildPack();
    expect(hashPath(packDirectory)).toBe(originalPack.hash);
  });

  test('gives identical bytes for a table saved by a spreadsheet', async () => {
    const { data } = Papa.parse<string[]>(readSource('R/initial.csv'));
    const text = Papa.unparse([...data, ['', '', '', '']], { quotes: true, newline: '\r\n' });
    editSource('R/initial.csv', `\uFEFF${text}`);
    expect((await buildPack()).wasRebuilt).toBe(true);
    expect(hashPath(packDirectory)).toBe(originalPack.hash);
  });

  test('keeps each id with its stimulus when rows move', async () => {
    const [header, ...lines] = readSource('R/initial.csv').trim().split('\n');
    editSource('R/initial.csv', [header, ...lines.reverse()].join('\n'));
    await buildPack();
    const [actual, expected] = [readPack(), originalPack].map(({ stimuli }) =>
      stimuli.map(({ id, audioPath }) => `${id} ${audioPath}`),
    );
    expect(actual).not.toEqual(expected);
    expect(actual.sort()).toEqual(expected.sort());
  });

  test('prefers a human recording, which needs no rendered clip', async () => {
    editSource('R/recordings/word/rabbit.mp3', 'recording');
    editSource('R/audio/word/rabbit.mp3', null);
    await buildPack();
    expect(Buffer.from(readPack().media.get('audio/word/rabbit.mp3') ?? []).toString()).toBe(
      'recording',
    );
  });
});

describe('a refused build leaves the previous pack in place', () => {
  test.each([
    ['R/audio/word/rabbit.mp3', null, 'rabbit.mp3: clip is missing'],
    ['R/audio/word/rabbit.mp3', '', 'rabbit.mp3: clip is an empty file'],
    ['R/recordings/word/rabit.mp3', 'recording', 'rabit.mp3: recording matches no clip'],
    [
      'R/pronunciations.csv',
      `${readSource('R/pronunciations.csv')}\nrabbit,R AA1 B IY0 T`,
      'word/rabbit.mp3: clip is stale',
    ],
    [
      'R/initial.csv',
      readSource('R/initial.csv').replace('[r]abbit', 'r[a]bbit'),
      /initial\.csv:\d+: word "r\[a\]bbit"/,
    ],
    ['R/module.json', '{ "version": 1, "picture": "noto:rabit" }', 'no glyph named "rabit"'],
  ])('for a bad %s (case %#)', async (relativePath, data, expectedMessage) => {
    const previousHash = hashPath(packDirectory);
    editSource(relativePath, data);
    await expect(buildPack()).rejects.toThrow(expectedMessage);
    expect(hashPath(packDirectory)).toBe(previousHash);
  });

  test('for a pack over 25 MB', async () => {
    for (const name of listFiles(path.join(contentDirectory, 'R/audio/word')).slice(0, 7)) {
      editSource(`R/recordings/word/${name}`, new Uint8Array(3_900_000));
    }
    await expect(buildPack()).rejects.toThrow('the limit is 25000000');
  });
});
