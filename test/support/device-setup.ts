import type { Audience } from '@/domain/audience';
import type { Settings } from '@/domain/settings';
import type { StepId } from '@/domain/steps';
import { changeLevel } from '@/services/level-progress';
import { saveSession } from '@/services/sessions';

import { addStudent, createEndedSession } from '../fixtures/history-fixture';
import type { PackOverrides } from '../fixtures/pack-fixture';
import {
  createTestServices,
  installTestPack,
  relaunchServices,
  type TestServices,
} from '../fixtures/services-fixture';

export const STUDENT_NAME = 'Ava T.';

export interface DeviceOptions {
  settings?: Partial<Settings>;
  packOverrides?: PackOverrides;
}

export interface StudentOptions {
  name?: string;
  audience?: Audience;
  /** Made active before the sessions are saved, and the step of each of them. */
  stepId?: StepId;
  /** One saved session of 20 trials for each entry. */
  correctCounts?: number[];
}

/** A fresh install at 15:00 local time on Tuesday, March 10, 2026, in any time zone. */
export async function createEmptyDevice(): Promise<TestServices> {
  const device = await createTestServices();
  const startDate = new Date(2026, 2, 10, 15);
  device.clock.setEpochMs(startDate.getTime());
  device.clock.setUtcOffsetMinutes(-startDate.getTimezoneOffset());
  return device;
}

async function createTemplateDevice(packOverrides?: PackOverrides): Promise<TestServices> {
  const device = await createEmptyDevice();
  await installTestPack(device, 'R', packOverrides);
  device.sqlEngine.closeDatabase();
  return device;
}

let defaultTemplate: TestServices | undefined;

/** A device with the R pack and no student. It copies a template, which is faster than an install. */
export async function createDevice({ settings, packOverrides }: DeviceOptions = {}) {
  const template = packOverrides
    ? await createTemplateDevice(packOverrides)
    : (defaultTemplate ??= await createTemplateDevice());
  const platform = await createEmptyDevice();
  platform.sqlEngine.closeDatabase();
  platform.sqlEngine.databaseBytes = template.sqlEngine.databaseBytes;
  platform.packSource.files = new Map(template.packSource.files);
  for (const path of template.files.listAllPaths()) {
    await platform.files.writeFile(path, template.files.readFile(path));
  }

  const device = await relaunchServices(platform);
  await device.settingsStore.updateState((defaults) => ({
    ...defaults,
    activeModuleId: 'R',
    ...settings,
  }));
  return device;
}

export async function seedSessions(
  device: TestServices,
  studentId: string,
  stepId: StepId,
  correctCounts: number[],
): Promise<void> {
  for (const correctCount of correctCounts) {
    await saveSession(
      device,
      await createEndedSession(device, studentId, { stepId, correctCount }),
    );
  }
}

export async function seedStudent(
  device: TestServices,
  { name = STUDENT_NAME, audience = 'child', stepId, correctCounts = [] }: StudentOptions = {},
): Promise<string> {
  const studentId = await addStudent(device, name, { audience });
  if (stepId) await changeLevel(device, { studentId, moduleId: 'R' }, stepId);
  await seedSessions(device, studentId, stepId ?? 'wordInitial', correctCounts);
  return studentId;
}

export function listRecordingPaths({ files }: TestServices): string[] {
  return files.listAllPaths('documents/recordings/');
}

/** `path` is relative to the installed pack, such as `audio/word/rabbit.mp3`. */
export async function deletePackFile({ files }: TestServices, path: string): Promise<void> {
  const filePath = files.listAllPaths().find((candidate) => candidate.endsWith(`/${path}`));
  if (!filePath) throw new Error(`No installed pack has a file at ${path}`);
  await files.deletePath(filePath);
}

/** Makes each statement that matches `pattern` throw, until the returned function is called. */
export function failStatements({ sqlEngine }: TestServices, pattern: RegExp): () => void {
  sqlEngine.onStatement = (sql) => {
    if (pattern.test(sql)) throw new Error('database or disk is full');
  };
  return () => {
    sqlEngine.onStatement = () => undefined;
  };
}
