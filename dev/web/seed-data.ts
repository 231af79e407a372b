import { MODULE_IDS, type ModuleId } from '@/domain/steps';
import { installPack } from '@/services/packs/pack-installer';
import { listModulePacks } from '@/services/packs/pack-repository';
import type { Platform } from '@/services/platform';
import type { Services } from '@/services/services';
import { openServices } from '@/services/startup';

import { addSampleStudent, SAMPLE_CASELOAD, SAMPLE_SELF_PROFILE } from '../sample-students';
import type { PreviewOptions } from './options';

const SAMPLE_SETS = {
  caseload: SAMPLE_CASELOAD,
  self: [SAMPLE_SELF_PROFILE],
  all: [...SAMPLE_CASELOAD, SAMPLE_SELF_PROFILE],
};

async function installMissingPacks(
  services: Services,
  moduleIds: ModuleId[],
  showStatus: (message: string) => void,
): Promise<void> {
  const packs = await listModulePacks(services);
  for (const moduleId of MODULE_IDS) {
    if (!moduleIds.includes(moduleId) || packs[moduleId].status === 'ready') continue;
    showStatus(`Installing pack ${moduleId}…`);
    const { signal } = new AbortController();
    await installPack(services, moduleId, { signal, onProgress: () => undefined });
  }
}

/** Applies the `packs` and `samples` options, then closes the database for the app to open. */
export async function seedData(
  platform: Platform,
  options: PreviewOptions,
  showStatus: (message: string) => void,
): Promise<void> {
  const samples = options.samples ? SAMPLE_SETS[options.samples] : [];
  const moduleIds = options.packs ?? samples.map((sample) => sample.moduleId);
  const [firstModuleId] = moduleIds;
  if (!firstModuleId) return;

  const services = await openServices(platform);
  // For this connection only: a journal file makes each of the many transactions slow in a browser.
  await services.database.run('PRAGMA journal_mode = MEMORY');
  await services.database.run('PRAGMA synchronous = OFF');
  await installMissingPacks(services, moduleIds, showStatus);
  await services.settingsStore.updateState((settings) => ({
    ...settings,
    activeModuleId: settings.activeModuleId ?? firstModuleId,
  }));
  showStatus('Adding sample students…');
  for (const sample of samples) {
    const conflictingRows = await services.database.getAll(
      'SELECT 1 FROM Student WHERE name = ? OR (isSelf AND ?)',
      [sample.name, Number(sample.audience === 'self')],
    );
    if (conflictingRows.length > 0) continue;
    const moduleId = moduleIds.includes(sample.moduleId) ? sample.moduleId : firstModuleId;
    await addSampleStudent(services, { ...sample, moduleId });
  }
  await services.database.runExclusive((connection) => connection.close());
}
