import { z } from 'zod/v3';

import {
  EXPECTED_COUNTS,
  type Manifest,
  manifestSchema,
  PACK_FORMAT_VERSION,
  type Stimulus,
  stimulusSchema,
} from './pack';
import { AGE_GROUPS, getStepId, type ModuleId, STEP_IDS } from './steps';

/** The pack is malformed or incomplete. */
export class PackValidationError extends Error {
  override name = 'PackValidationError';
}

/** The pack may be valid, but only a newer app can read it. */
export class PackFormatError extends Error {
  override name = 'PackFormatError';

  constructor(readonly formatVersion: number) {
    super(`Pack formatVersion is ${formatVersion}, but this app reads ${PACK_FORMAT_VERSION}`);
  }
}

const formatVersionSchema = z.object({ formatVersion: z.number().int() });
const stimuliSchema = z.array(stimulusSchema);

function parseWithSchema<Output>(schema: z.ZodType<Output>, json: unknown, name: string): Output {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const fieldPath = [name, ...(issue?.path ?? [])].join('.');
  throw new PackValidationError(`${fieldPath}: ${issue?.message}`);
}

function assertEqual(name: string, actual: string | number, expected: string | number): void {
  if (actual !== expected) {
    throw new PackValidationError(`${name} is ${actual}, expected ${expected}`);
  }
}

function assertUnique(name: string, values: string[]): void {
  const seenValues = new Set<string>();
  for (const value of values) {
    if (seenValues.has(value)) throw new PackValidationError(`Duplicate ${name} "${value}"`);
    seenValues.add(value);
  }
}

/** Validates a parsed manifest.json that was requested for `moduleId`. */
export function parseManifest(json: unknown, moduleId: ModuleId): Manifest {
  // A newer format may change every other field, so its version is read first.
  const { formatVersion } = parseWithSchema(formatVersionSchema, json, 'manifest');
  if (formatVersion > PACK_FORMAT_VERSION) throw new PackFormatError(formatVersion);

  const manifest = parseWithSchema(manifestSchema, json, 'manifest');
  assertEqual('manifest.moduleId', manifest.moduleId, moduleId);
  for (const stepId of STEP_IDS) {
    assertEqual(`manifest.counts.${stepId}`, manifest.counts[stepId], EXPECTED_COUNTS[stepId]);
  }

  const filePaths = manifest.files.map((file) => file.path);
  assertUnique('file path', filePaths);
  const otherPath = filePaths.find((filePath) => !/\.(json|zip)$/.test(filePath));
  if (otherPath) throw new PackValidationError(`File "${otherPath}" is neither .json nor .zip`);
  const jsonFileCount = filePaths.filter((filePath) => filePath.endsWith('.json')).length;
  assertEqual('The number of JSON files', jsonFileCount, 1);
  const totalBytes = manifest.files.reduce((sum, file) => sum + file.sizeBytes, 0);
  assertEqual('manifest.sizeBytes', manifest.sizeBytes, totalBytes);
  return manifest;
}

function findStimulusProblem(stimulus: Stimulus, moduleId: ModuleId): string | null {
  const { level, text, targetStartIndex, targetEndIndex, ageGroup, pairId } = stimulus;
  if (stimulus.moduleId !== moduleId) {
    return `moduleId is ${stimulus.moduleId}, expected ${moduleId}`;
  }
  if (level === 'word' && stimulus.position === 'none') return 'level "word" requires a position';
  if (targetStartIndex >= targetEndIndex || targetEndIndex > text.length) {
    return `target range ${targetStartIndex} to ${targetEndIndex} is empty or outside "${text}"`;
  }
  if (level === 'discrim') {
    return ageGroup === null || pairId === null ? 'ageGroup and pairId are required' : null;
  }
  return ageGroup !== null || pairId !== null || stimulus.isErrorVariant
    ? 'ageGroup, pairId and isErrorVariant apply only to level "discrim"'
    : null;
}

/** Asserts that the `order` values of `stimuli` are exactly 0 to `expectedCount` - 1. */
function assertSequence(name: string, stimuli: Stimulus[], expectedCount: number): void {
  assertEqual(`The number of ${name} stimuli`, stimuli.length, expectedCount);
  const orders = new Set(stimuli.map((stimulus) => stimulus.order));
  for (let order = 0; order < expectedCount; order += 1) {
    if (!orders.has(order)) throw new PackValidationError(`No ${name} stimulus has order ${order}`);
  }
}

function isValidPair([first, second, ...others]: Stimulus[]): boolean {
  return (
    first !== undefined &&
    second !== undefined &&
    others.length === 0 &&
    first.isErrorVariant !== second.isErrorVariant &&
    first.audioPath !== second.audioPath &&
    first.ageGroup === second.ageGroup &&
    first.text === second.text &&
    first.imagePath === second.imagePath
  );
}

function assertDiscrimination(stimuli: Stimulus[], expectedCount: number): void {
  for (const ageGroup of AGE_GROUPS) {
    const trials = stimuli.filter((stimulus) => stimulus.ageGroup === ageGroup);
    assertSequence(`${ageGroup} discrim`, trials, expectedCount / AGE_GROUPS.length);
  }
  const pairs = new Map<string | null, Stimulus[]>();
  for (const stimulus of stimuli) {
    pairs.set(stimulus.pairId, [...(pairs.get(stimulus.pairId) ?? []), stimulus]);
  }
  for (const [pairId, pair] of pairs) {
    if (!isValidPair(pair)) {
      throw new PackValidationError(
        `Pair "${pairId}" must be one correct and one error stimulus with the same ageGroup, text and imagePath and different audioPath`,
      );
    }
  }
}

/** Validates the parsed stimuli file against the `manifest` that lists it. */
export function parseStimuli(json: unknown, manifest: Manifest): Stimulus[] {
  const stimuli = parseWithSchema(stimuliSchema, json, 'stimuli');
  for (const stimulus of stimuli) {
    const problem = findStimulusProblem(stimulus, manifest.moduleId);
    if (problem) throw new PackValidationError(`Stimulus "${stimulus.id}": ${problem}`);
  }
  const ids = stimuli.map((stimulus) => stimulus.id);
  assertUnique('stimulus id', ids);

  for (const stepId of STEP_IDS) {
    const stepStimuli = stimuli.filter((stimulus) => getStepId(stimulus) === stepId);
    if (stepId === 'discrim') assertDiscrimination(stepStimuli, manifest.counts[stepId]);
    else assertSequence(stepId, stepStimuli, manifest.counts[stepId]);
  }
  return stimuli;
}

/** Asserts that `mediaPaths`, the entry names of the pack's archives, has every file it uses. */
export function assertMediaPresent(
  manifest: Manifest,
  stimuli: Stimulus[],
  mediaPaths: Set<string>,
): void {
  const missingPath = [
    ...Object.values(manifest.prompts),
    ...stimuli.flatMap((stimulus) => [stimulus.imagePath, stimulus.audioPath]),
  ].find((mediaPath) => !mediaPaths.has(mediaPath));
  if (missingPath) throw new PackValidationError(`Media file "${missingPath}" is missing`);
}
