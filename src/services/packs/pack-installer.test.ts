import {
  createTestServices,
  installTestPack,
  publishTestPack,
  type TestServices,
} from '../../../test/fixtures/services-fixture';
import { listErrorLogEntries } from '../error-log';
import { IDLE_TIMEOUT_MS } from './pack-download';
import { getDownloadFailureCause } from './pack-errors';
import { fetchManifest, installPack, removePack, type InstallOptions } from './pack-installer';
import {
  getPackFileUri,
  listModulePacks,
  listStepStimuli,
  type InstalledPack,
} from './pack-repository';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  publishTestPack(services);
});

afterEach(() => jest.useRealTimers());

function install(options: Partial<InstallOptions> = {}): Promise<void> {
  const defaults = { signal: new AbortController().signal, onProgress: () => undefined };
  return installPack(services, 'R', { ...defaults, ...options });
}

async function getPack(): Promise<InstalledPack> {
  return (await listModulePacks(services)).R as InstalledPack;
}

async function expectOnlyFilesOf(pack: InstalledPack): Promise<void> {
  const [stimulus] = await listStepStimuli(services, 'R', 'sentence', 'child');
  for (const path of [stimulus!.imagePath, stimulus!.audioPath, pack.prompts.wordIntro]) {
    expect(services.files.hasFileAtUri(getPackFileUri(services, pack, path))).toBe(true);
  }
  expect(services.files.listAllPaths()).toEqual(services.files.listAllPaths(pack.directory));
}

describe('installPack', () => {
  it('writes the media into the directory of the pack', async () => {
    await install();
    const pack = await getPack();
    await expectOnlyFilesOf(pack);
    expect(services.files.readTextFile(`${pack.directory}/images/rain.webp`)).toBe(
      'images/rain.webp',
    );
  });

  it('reports strictly increasing progress that ends at 1', async () => {
    services.packSource.chunkSizeBytes = 1000;
    const fractions: number[] = [];
    await install({ onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions).toEqual(Array.from({ length: 100 }, (_, index) => (index + 1) / 100));
  });

  it.each([1, 2])('replaces version 1 with version %d in a new directory', async (version) => {
    await install();
    const previousPack = await getPack();
    await installTestPack(services, 'R', { manifest: { version } });
    const pack = await getPack();
    expect(pack.version).toBe(version);
    expect(pack.directory).not.toBe(previousPack.directory);
    await expectOnlyFilesOf(pack);
  });

  it('leaves one complete pack after two concurrent installs', async () => {
    await Promise.all([install(), install()]);
    await expectOnlyFilesOf(await getPack());
  });

  it.each(['offline', 'refusing'] as const)(
    'stores and logs a network failure when the source is %s',
    async (mode) => {
      services.packSource.mode = mode;
      expect(await install().catch(getDownloadFailureCause)).toBe('network');
      expect((await getPack()).status).toBe('failed');
      expect(await listErrorLogEntries(services)).toMatchObject([{ category: 'download' }]);
    },
  );

  it('leaves no file when the last archive is not on the server', async () => {
    services.packSource.files.delete('R/media-02.zip');
    expect(await install().catch(getDownloadFailureCause)).toBe('network');
    expect(services.files.listAllPaths()).toEqual([]);
  });

  it('succeeds on a retry', async () => {
    services.packSource.mode = 'offline';
    await expect(install()).rejects.toThrow();
    services.packSource.mode = 'good';
    await install();
    expect((await getPack()).status).toBe('ready');
  });

  it('reports a failed write as a storage failure', async () => {
    jest.spyOn(services.files, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
    expect(await install().catch(getDownloadFailureCause)).toBe('storage');
    expect(services.files.listAllPaths()).toEqual([]);
  });

  it('locks the module when the format needs a newer app', async () => {
    publishTestPack(services, 'R', { manifest: { formatVersion: 2 } });
    expect(await install().catch(getDownloadFailureCause)).toBe('appTooOld');
    expect((await getPack()).status).toBe('locked');
  });

  it.each([{ formatVersion: 2 }, { version: 2, sizeBytes: 1 }])(
    'keeps the installed pack ready when the update has the manifest fields %j',
    async (manifest) => {
      await install();
      const pack = await getPack();
      await expect(installTestPack(services, 'R', { manifest })).rejects.toThrow();
      expect(await getPack()).toEqual(pack);
      await expectOnlyFilesOf(pack);
    },
  );

  it.each([0.5, 1])('leaves no status, file or log entry after a cancel at %d', async (limit) => {
    const controller = new AbortController();
    const onProgress = (fraction: number) => fraction >= limit && controller.abort();
    await expect(install({ signal: controller.signal, onProgress })).rejects.toThrow('aborted');
    expect((await getPack()).status).toBe('notInstalled');
    expect(services.files.listAllPaths()).toEqual([]);
    expect(await listErrorLogEntries(services)).toEqual([]);
  });

  it('fails after 30 s without a byte, and not before', async () => {
    jest.useFakeTimers();
    services.packSource.mode = 'stalled';
    const onFailure = jest.fn();
    install().catch(onFailure);
    await jest.advanceTimersByTimeAsync(29_999);
    expect(onFailure).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(getDownloadFailureCause(onFailure.mock.calls[0][0])).toBe('network');
  });

  it('finishes on a slow, steady connection', async () => {
    jest.useFakeTimers();
    services.packSource.chunkSizeBytes = 100_000;
    services.packSource.chunkDelayMs = IDLE_TIMEOUT_MS - 1;
    await Promise.all([install(), jest.runAllTimersAsync()]);
    expect((await getPack()).status).toBe('ready');
  });
});

describe('fetchManifest', () => {
  it('requests only the manifest', async () => {
    expect(await fetchManifest(services, 'R')).toMatchObject({ moduleId: 'R', version: 1 });
    expect(services.packSource.requestedPaths).toEqual(['R/manifest.json']);
  });

  it('logs a failure and stores no status', async () => {
    services.packSource.mode = 'offline';
    expect(await fetchManifest(services, 'R').catch(getDownloadFailureCause)).toBe('network');
    expect(await listErrorLogEntries(services)).toHaveLength(1);
    expect((await getPack()).status).toBe('notInstalled');
  });

  it('unlocks a module whose format the app can now read', async () => {
    await expect(
      installTestPack(services, 'R', { manifest: { formatVersion: 2 } }),
    ).rejects.toThrow();
    publishTestPack(services);
    await fetchManifest(services, 'R');
    expect((await getPack()).status).toBe('notInstalled');
  });
});

describe('removePack', () => {
  it('deletes the stimuli and media of that module only', async () => {
    await install();
    await installTestPack(services, 'S');
    await removePack(services, 'S');
    expect((await listModulePacks(services)).S.status).toBe('notInstalled');
    expect(await listStepStimuli(services, 'S', 'phrase', 'child')).toEqual([]);
    await expectOnlyFilesOf(await getPack());
  });
});
