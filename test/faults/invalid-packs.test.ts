import { strToU8 } from 'fflate';

import { EXPECTED_COUNTS, MAX_MANIFEST_BYTES, MAX_PACK_BYTES } from '@/domain/pack';
import { listErrorLogEntries } from '@/services/error-log';
import { getDownloadFailureCause } from '@/services/packs/pack-errors';
import { installPack } from '@/services/packs/pack-installer';
import { listModulePacks } from '@/services/packs/pack-repository';

import type { PackOverrides } from '../fixtures/pack-fixture';
import {
  createTestServices,
  publishTestPack,
  type TestServices,
} from '../fixtures/services-fixture';

const CONTENT = strToU8('content');

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function expectRefusal(expectedMessage: string): Promise<void> {
  const options = { signal: new AbortController().signal, onProgress: () => undefined };
  expect(await installPack(services, 'R', options).catch(getDownloadFailureCause)).toBe('damaged');
  expect((await listModulePacks(services)).R.status).toBe('failed');
  expect(services.files.listAllPaths()).toEqual([]);
  expect(await listErrorLogEntries(services)).toMatchObject([
    { category: 'download', message: expect.stringContaining(expectedMessage) },
  ]);
}

function createFileList(path: string, sizeBytes: number) {
  return { sizeBytes, files: [{ path, sizeBytes, sha256: '0'.repeat(64) }] };
}

it.each<[string, PackOverrides['manifest'], string]>([
  ['a size over 200 MB', createFileList('stimuli.json', MAX_PACK_BYTES + 1), 'sizeBytes'],
  ['an escaping file path', createFileList('../S/stimuli.json', 10), 'inside the pack directory'],
  ['a wrong count', { counts: { ...EXPECTED_COUNTS, phrase: 359 } }, 'counts.phrase is 359'],
  ['the id of another module', { moduleId: 'S' }, 'moduleId is S'],
])('refuses a manifest with %s before any other request', async (_, manifest, message) => {
  publishTestPack(services, 'R', { manifest });
  await expectRefusal(message);
  expect(services.packSource.requestedPaths).toEqual(['R/manifest.json']);
});

it.each<[string, PackOverrides, string]>([
  [
    'fewer stimuli than the manifest counts',
    { editStimuli: (stimuli) => stimuli.slice(1) },
    'bombard stimuli is 359',
  ],
  [
    'an escaping media path',
    { editStimuli: (stimuli) => stimuli.map((item) => ({ ...item, audioPath: '../../a.mp3' })) },
    'inside the pack directory',
  ],
  [
    'an escaping archive entry',
    { editAudioEntries: (entries) => ({ ...entries, '../../SQLite/fivefinch.db': CONTENT }) },
    'inside the pack directory',
  ],
  [
    'a deflate bomb',
    { editAudioEntries: (entries) => ({ ...entries, a: [new Uint8Array(2e6), { level: 9 }] }) },
    'is compressed',
  ],
  [
    'a missing media file',
    { editAudioEntries: ({ 'audio/word/rain.mp3': _, ...entries }) => entries },
    '"audio/word/rain.mp3" is missing',
  ],
  ['an archive that is no zip file', { editAudioArchive: () => CONTENT }, 'Invalid archive'],
])('refuses a pack with %s', async (_, overrides, message) => {
  publishTestPack(services, 'R', overrides);
  await expectRefusal(message);
});

it.each<[string, string, (bytes: Uint8Array) => Uint8Array, string]>([
  ['manifest.json', 'a login page', () => strToU8('<html>Sign in</html>'), 'not valid JSON'],
  ['media-02.zip', 'one changed byte', (bytes) => bytes.fill(255, 50, 51), 'Checksum mismatch'],
  ['media-02.zip', 'a shorter body', (bytes) => bytes.slice(1), 'bytes, expected'],
])('refuses %s with %s', async (path, _, editBytes, message) => {
  publishTestPack(services);
  const { files } = services.packSource;
  files.set(`R/${path}`, editBytes(files.get(`R/${path}`)!));
  await expectRefusal(message);
});

it.each(['manifest.json', 'media-01.zip'])(
  'stops reading %s at its limit, without waiting for the end of the response',
  async (path) => {
    publishTestPack(services);
    const { packSource } = services;
    const { requestFile } = packSource;
    packSource.files.set(`R/${path}`, new Uint8Array(2 * MAX_MANIFEST_BYTES));
    packSource.requestFile = (moduleId, requestedPath, options) => {
      if (requestedPath === path) packSource.mode = 'stalled';
      return requestFile(moduleId, requestedPath, options);
    };
    await expectRefusal(`${path} is longer than`);
  },
);
