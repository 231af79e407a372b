import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ModuleId } from '@/domain/steps';

import { PROJECT_DIRECTORY } from '../content/paths';
import { computeSha256, hashPath, writeFileAtomically } from './files';

/** Code and dependencies that can change a pack's bytes or the rules it must pass. */
const BUILDER_PATHS = [
  'package-lock.json',
  'src/domain',
  'tools/audio',
  'tools/content',
  'tools/packs',
  'tools/pictures',
];

export interface BuildDirectories {
  contentDirectory: string;
  outputDirectory: string;
  cacheDirectory: string;
}

export function hashPackInputs(moduleId: ModuleId, contentDirectory: string): string {
  const inputPaths = [
    ...BUILDER_PATHS.map((name) => path.join(PROJECT_DIRECTORY, name)),
    ...[moduleId, 'pictures', 'prompts.csv'].map((name) => path.join(contentDirectory, name)),
  ];
  return computeSha256(inputPaths.map(hashPath).join());
}

function getRecordPath(moduleId: ModuleId, { cacheDirectory }: BuildDirectories): string {
  return path.join(cacheDirectory, 'packs', `${moduleId}.txt`);
}

/** Covers the output too, so that a deleted or damaged pack is rebuilt. */
function createRecord(moduleId: ModuleId, inputHash: string, directories: BuildDirectories) {
  return `${inputHash} ${hashPath(path.join(directories.outputDirectory, moduleId))}`;
}

export function isPackCurrent(
  moduleId: ModuleId,
  inputHash: string,
  directories: BuildDirectories,
): boolean {
  const recordPath = getRecordPath(moduleId, directories);
  return (
    existsSync(recordPath) &&
    readFileSync(recordPath, 'utf8') === createRecord(moduleId, inputHash, directories)
  );
}

export function recordBuild(
  moduleId: ModuleId,
  inputHash: string,
  directories: BuildDirectories,
): void {
  const record = createRecord(moduleId, inputHash, directories);
  writeFileAtomically(getRecordPath(moduleId, directories), record);
}
