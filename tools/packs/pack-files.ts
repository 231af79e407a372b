import { rmSync } from 'node:fs';
import path from 'node:path';

import { PACK_FORMAT_VERSION, PROMPT_IDS, type Stimulus } from '@/domain/pack';
import { assertMediaPresent, parseManifest, parseStimuli } from '@/domain/pack-validation';
import { getStepId, mapSteps, type ModuleId } from '@/domain/steps';

import { getPromptClipPath } from '../content/clips';
import { createArchives } from './archives';
import { computeSha256, listFiles, writeFileAtomically } from './files';
import { getAudioPath } from './media-paths';

export const MANIFEST_FILE_NAME = 'manifest.json';
const MAX_BUILT_PACK_BYTES = 25_000_000;

export interface PackInput {
  moduleId: ModuleId;
  version: number;
  stimuli: Stimulus[];
  mediaFiles: Map<string, Uint8Array>;
}

export interface PackFile {
  path: string;
  data: Uint8Array;
}

/** The hash in the name keeps a CDN from serving an old file for a new manifest. */
function createHashedFile(name: string, extension: string, data: Uint8Array) {
  const sha256 = computeSha256(data);
  return { path: `${name}-${sha256.slice(0, 8)}.${extension}`, data, sha256 };
}

/** Returns the files of a pack, the manifest last, after validating it as the app will. */
export function createPackFiles({ moduleId, version, stimuli, mediaFiles }: PackInput): PackFile[] {
  const files = [
    createHashedFile('stimuli', 'json', Buffer.from(JSON.stringify(stimuli))),
    ...createArchives(mediaFiles).map((data, index) =>
      createHashedFile(`media-${String(index + 1).padStart(2, '0')}`, 'zip', data),
    ),
  ];
  const sizeBytes = files.reduce((sum, file) => sum + file.data.length, 0);
  if (sizeBytes > MAX_BUILT_PACK_BYTES) {
    throw new Error(
      `Pack ${moduleId} has ${sizeBytes} bytes; the limit is ${MAX_BUILT_PACK_BYTES}`,
    );
  }

  const manifestJson = {
    formatVersion: PACK_FORMAT_VERSION,
    moduleId,
    version,
    sizeBytes,
    counts: mapSteps((stepId) => stimuli.filter((item) => getStepId(item) === stepId).length),
    prompts: Object.fromEntries(PROMPT_IDS.map((id) => [id, getAudioPath(getPromptClipPath(id))])),
    files: files.map(({ data, ...file }) => ({ ...file, sizeBytes: data.length })),
  };
  const manifest = parseManifest(manifestJson, moduleId);
  assertMediaPresent(manifest, parseStimuli(stimuli, manifest), new Set(mediaFiles.keys()));
  const manifestData = Buffer.from(`${JSON.stringify(manifest, null, 2)}\n`);
  return [...files, { path: MANIFEST_FILE_NAME, data: manifestData }];
}

/** Old files go only after the new manifest is in place, so the directory is always a whole pack. */
export function writePackFiles(packDirectory: string, files: PackFile[]): void {
  for (const file of files) writeFileAtomically(path.join(packDirectory, file.path), file.data);
  for (const name of listFiles(packDirectory)) {
    if (!files.some((file) => file.path === name)) rmSync(path.join(packDirectory, name));
  }
}
