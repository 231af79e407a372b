import * as fc from 'fast-check';

import { PackValidationError } from '@/domain/pack-validation';
import { BackupError } from '@/services/backup/backup-error';
import { restoreBackup } from '@/services/backup/restore-backup';
import { writeSessionsCsv } from '@/services/export';
import { readMediaArchive } from '@/services/packs/media-archive';
import { downloadManifest } from '@/services/packs/pack-download';
import { getDownloadFailureCause } from '@/services/packs/pack-errors';

import { inspectBytes, readReleasedFile } from '../fixtures/backup-fixture';
import { addTestHistory, readRecords } from '../fixtures/history-fixture';
import { createPackFiles } from '../fixtures/pack-fixture';
import { createTestServices } from '../fixtures/services-fixture';

const SEED = 20_260_310;
const PACK_FILES = createPackFiles('R');

/** Copies of `bytes` with up to four bytes replaced at `offsets`, one in ten also truncated. */
function mutateBytes(bytes: Uint8Array, offsets = fc.nat(bytes.length - 1)) {
  const edits = fc.array(fc.tuple(fc.noBias(offsets), fc.nat(255)), { minLength: 1, maxLength: 4 });
  const lengths = fc.oneof(
    { weight: 9, arbitrary: fc.constant(bytes.length) },
    { weight: 1, arbitrary: fc.nat(bytes.length) },
  );
  return fc.tuple(edits, lengths).map(([byteEdits, length]) => {
    const copy = bytes.slice();
    for (const [offset, value] of byteEdits) copy[offset] = value;
    return copy.slice(0, length);
  });
}

function expectContainedPaths(paths: string[]): void {
  expect(paths.filter((path) => /^\/|\\|(^|\/)\.\.(\/|$)/.test(path))).toEqual([]);
}

it('the manifest reader returns contained paths or blames the pack', async () => {
  const services = await createTestServices();
  const manifestBytes = PACK_FILES.get('R/manifest.json')!;
  const manifest = JSON.parse(Buffer.from(manifestBytes).toString());
  const withReplacedField = fc
    .tuple(fc.constantFrom(...Object.keys(manifest)), fc.jsonValue())
    .map(([key, value]) => Buffer.from(JSON.stringify({ ...manifest, [key]: value })));

  await fc.assert(
    fc.asyncProperty(fc.oneof(mutateBytes(manifestBytes), withReplacedField), async (bytes) => {
      services.packSource.files.set('R/manifest.json', bytes);
      await downloadManifest(services, 'R').then(
        ({ files, prompts }) =>
          expectContainedPaths([...files.map((file) => file.path), ...Object.values(prompts)]),
        (error) => expect(getDownloadFailureCause(error)).toMatch(/damaged|appTooOld/),
      );
    }),
    { seed: SEED, numRuns: 500 },
  );
});

it('the archive reader returns contained paths and no more bytes than it read', () => {
  fc.assert(
    fc.property(mutateBytes(PACK_FILES.get('R/media-01.zip')!), (bytes) => {
      let entries: [string, Uint8Array][] = [];
      try {
        entries = readMediaArchive('media-01.zip', bytes, new Set());
      } catch (error) {
        expect(error).toBeInstanceOf(PackValidationError);
      }
      expectContainedPaths(entries.map(([path]) => path));
      const totalBytes = entries.reduce((sum, [, content]) => sum + content.length, 0);
      expect(totalBytes).toBeLessThanOrEqual(bytes.length);
    }),
    { seed: SEED, numRuns: 1000 },
  );
});

it('the backup reader refuses a file without a change, or accepts one that restores', async () => {
  const services = await createTestServices();
  await addTestHistory(services);
  const backupBytes = readReleasedFile('backup-v1.db');
  // Most of the file is unused space, in which a change has no effect.
  const usedOffsets = [...backupBytes.keys()].filter(
    (offset) => offset < 100 || backupBytes[offset] !== 0,
  );
  const offsets = fc.oneof(
    fc.nat(120),
    fc.nat(usedOffsets.length - 1).map((index) => usedOffsets[index]!),
  );

  await fc.assert(
    fc.asyncProperty(mutateBytes(backupBytes, offsets), async (bytes) => {
      const previousRecords = await readRecords(services);
      await inspectBytes(services, bytes).then(
        async () => {
          await restoreBackup(services);
          await writeSessionsCsv(services, null);
        },
        async (error) => {
          if (!(error instanceof BackupError)) throw error;
          expect(await readRecords(services)).toEqual(previousRecords);
        },
      );
    }),
    { seed: SEED, numRuns: 120, endOnFailure: true },
  );
});
