import type { Manifest, PromptId, Stimulus } from '@/domain/pack';
import { STEPS, type AgeGroup, type ModuleId, type StepId } from '@/domain/steps';

import { insertRows, type SqlExecutor } from '../database/database';
import type { FilePath } from '../platform';
import type { Services } from '../services';

export interface InstalledPack {
  id: ModuleId;
  status: 'ready';
  version: number;
  sizeBytes: number;
  downloadedAt: number;
  directory: FilePath;
  prompts: Record<PromptId, string>;
}

export type ModulePack =
  { id: ModuleId; status: 'notInstalled' | 'failed' | 'locked' } | InstalledPack;

type ModulePackRow =
  Exclude<ModulePack, InstalledPack> | (Omit<InstalledPack, 'prompts'> & { promptsJson: string });

function toModulePack(row: ModulePackRow): ModulePack {
  if (row.status !== 'ready') return { id: row.id, status: row.status };
  const { promptsJson, ...pack } = row;
  return { ...pack, prompts: JSON.parse(promptsJson) as InstalledPack['prompts'] };
}

export async function listModulePacks({
  database,
}: Services): Promise<Record<ModuleId, ModulePack>> {
  const rows = await database.getAll<ModulePackRow>('SELECT * FROM ModulePack');
  const getPack = (id: ModuleId) =>
    toModulePack(rows.find((row) => row.id === id) ?? { id, status: 'notInstalled' });
  return { R: getPack('R'), S: getPack('S'), L: getPack('L') };
}

/** In drill order. `ageGroup` selects the Discrimination trials; other steps ignore it. */
export async function listStepStimuli(
  { database }: Services,
  moduleId: ModuleId,
  stepId: StepId,
  ageGroup: AgeGroup,
): Promise<Stimulus[]> {
  const { level, position } = STEPS[stepId];
  const rows = await database.getAll<Omit<Stimulus, 'isErrorVariant'> & { isErrorVariant: number }>(
    `SELECT * FROM Stimulus
     WHERE moduleId = ? AND level = ?
       AND (level <> 'word' OR position = ?) AND (level <> 'discrim' OR ageGroup = ?)
     ORDER BY "order"`,
    [moduleId, level, position, ageGroup],
  );
  return rows.map((row) => ({ ...row, isErrorVariant: row.isErrorVariant === 1 }));
}

/** `path` is an `imagePath`, an `audioPath` or a value of `pack.prompts`. */
export function getPackFileUri({ files }: Services, pack: InstalledPack, path: string): string {
  return files.getUri(`${pack.directory}/${path}`);
}

/** Also deletes the module's stimuli, by cascade. */
export function deletePackRow(executor: SqlExecutor, moduleId: ModuleId): Promise<void> {
  return executor.run('DELETE FROM ModulePack WHERE id = ?', [moduleId]);
}

/** Call inside a transaction. */
export async function replacePackRows(
  executor: SqlExecutor,
  pack: { manifest: Manifest; stimuli: Stimulus[]; directory: FilePath; downloadedAt: number },
): Promise<void> {
  const { moduleId, version, sizeBytes, prompts } = pack.manifest;
  await deletePackRow(executor, moduleId);
  await executor.run(
    `INSERT INTO ModulePack (id, status, version, sizeBytes, downloadedAt, directory, promptsJson)
     VALUES (?, 'ready', ?, ?, ?, ?, ?)`,
    [moduleId, version, sizeBytes, pack.downloadedAt, pack.directory, JSON.stringify(prompts)],
  );
  await insertRows(executor, 'Stimulus', pack.stimuli);
}

/** Leaves an installed pack ready. */
export function storeFailureStatus(
  executor: SqlExecutor,
  moduleId: ModuleId,
  status: 'failed' | 'locked',
): Promise<void> {
  return executor.run(
    `INSERT INTO ModulePack (id, status, version, sizeBytes) VALUES (?, ?, 0, 0)
     ON CONFLICT (id) DO UPDATE SET status = excluded.status WHERE status <> 'ready'`,
    [moduleId, status],
  );
}

export function clearLockedStatus(executor: SqlExecutor, moduleId: ModuleId): Promise<void> {
  return executor.run(`DELETE FROM ModulePack WHERE id = ? AND status = 'locked'`, [moduleId]);
}
