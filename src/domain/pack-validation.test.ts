import * as fc from 'fast-check';

import { EXPECTED_COUNTS, type Manifest, PROMPT_IDS, type Stimulus } from './pack';
import {
  assertMediaPresent,
  PackFormatError,
  PackValidationError,
  parseManifest,
  parseStimuli,
} from './pack-validation';
import { STEP_IDS, type StepId, STEPS } from './steps';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };

function createFile(path: string, sizeBytes: number) {
  return { path, sizeBytes, sha256: 'a'.repeat(64) };
}

function createStimulus(stepId: StepId, index: number): Stimulus {
  const stimulus: Stimulus = {
    id: `${stepId}-${index}`,
    moduleId: 'R',
    level: STEPS[stepId].level,
    position: STEPS[stepId].position,
    syllables: 2,
    text: 'rabbit',
    imagePath: 'images/rabbit.webp',
    audioPath: `audio/${stepId}-${index}.mp3`,
    contextVowel: 'AE',
    isErrorVariant: false,
    order: index,
    targetStartIndex: 0,
    targetEndIndex: 1,
    ageGroup: null,
    pairId: null,
  };
  if (stepId !== 'discrim') return stimulus;
  return {
    ...stimulus,
    order: index % 120,
    ageGroup: index < 120 ? 'child' : 'adult',
    pairId: `pair-${Math.floor(index / 2)}`,
    isErrorVariant: index % 2 === 1,
  };
}

const manifest: Manifest = {
  formatVersion: 1,
  moduleId: 'R',
  version: 1,
  sizeBytes: 30,
  counts: EXPECTED_COUNTS,
  prompts: Object.fromEntries(PROMPT_IDS.map((id) => [id, `${id}.mp3`])) as Manifest['prompts'],
  files: [createFile('stimuli.json', 10), createFile('media-01.zip', 20)],
};
const stimuli = STEP_IDS.flatMap((stepId) =>
  Array.from({ length: EXPECTED_COUNTS[stepId] }, (_, index) => createStimulus(stepId, index)),
);
const mediaPaths = [
  ...Object.values(manifest.prompts),
  ...stimuli.flatMap((stimulus) => [stimulus.imagePath, stimulus.audioPath]),
];

function replaceFields(id: string, fields: Partial<Stimulus>) {
  return stimuli.map((stimulus) => (stimulus.id === id ? { ...stimulus, ...fields } : stimulus));
}

describe('parseManifest', () => {
  test('returns a valid manifest', () => {
    expect(parseManifest(manifest, 'R')).toEqual(manifest);
  });

  test('reports a newer format whatever its other fields are', () => {
    expect(() => parseManifest({ formatVersion: 2, parts: [] }, 'R')).toThrow(PackFormatError);
  });

  test.each([
    ['an older format', { formatVersion: 0 }, 'manifest.formatVersion'],
    ['another module', { moduleId: 'S' }, 'moduleId is S, expected R'],
    ['a wrong count', { counts: { ...EXPECTED_COUNTS, phrase: 359 } }, 'phrase is 359'],
    ['a wrong size sum', { sizeBytes: 31 }, 'sizeBytes is 31, expected 30'],
    ['an oversized pack', { sizeBytes: 200_000_001 }, 'manifest.sizeBytes: Too big'],
    ['a missing prompt', { prompts: {} }, 'manifest.prompts'],
    ['no JSON file', { files: [createFile('a.zip', 30)] }, 'JSON files is 0'],
    ['two JSON files', { files: [createFile('a.json', 10), createFile('b.json', 20)] }, 'is 2'],
    ['a repeated file', { files: [createFile('a.zip', 1), createFile('a.zip', 1)] }, 'Duplicate'],
    ['another file type', { files: [createFile('a.tar', 30)] }, 'neither .json nor .zip'],
    ['a path outside the pack', { files: [createFile('../a.json', 30)] }, 'files.0.path'],
  ])('rejects %s', (_name, fields, expectedMessage) => {
    expect(() => parseManifest({ ...manifest, ...fields }, 'R')).toThrow(expectedMessage);
  });

  test('rejects arbitrary JSON with PackValidationError', () => {
    const property = fc.property(fc.jsonValue(), (json) => {
      expect(() => parseManifest(json, 'R')).toThrow(PackValidationError);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('parseStimuli', () => {
  test('accepts valid stimuli in any array order', () => {
    const permutations = fc.shuffledSubarray(stimuli, { minLength: stimuli.length });
    const property = fc.property(permutations, (permutation) => {
      expect(parseStimuli(permutation, manifest)).toHaveLength(stimuli.length);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('rejects the removal of any stimulus although the manifest counts are right', () => {
    const property = fc.property(fc.constantFrom(...stimuli), (removed) => {
      const remaining = stimuli.filter((stimulus) => stimulus !== removed);
      expect(() => parseStimuli(remaining, manifest)).toThrow(PackValidationError);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('rejects any change to a single order', () => {
    const offsets = fc.integer({ min: -400, max: 400 }).filter((offset) => offset !== 0);
    const property = fc.property(fc.constantFrom(...stimuli), offsets, ({ id, order }, offset) => {
      const changed = replaceFields(id, { order: order + offset });
      expect(() => parseStimuli(changed, manifest)).toThrow(PackValidationError);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('rejects arbitrary JSON with PackValidationError', () => {
    const property = fc.property(fc.jsonValue(), (json) => {
      expect(() => parseStimuli(json, manifest)).toThrow(PackValidationError);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each<[string, Partial<Stimulus>, string]>([
    ['phrase-1', { id: 'phrase-0' }, 'Duplicate stimulus id "phrase-0"'],
    ['phrase-1', { moduleId: 'L' }, 'moduleId is L, expected R'],
    ['phrase-1', { targetEndIndex: 7 }, 'target range 0 to 7'],
    ['phrase-1', { targetStartIndex: 1 }, 'target range 1 to 1'],
    ['phrase-1', { isErrorVariant: true }, 'apply only to level "discrim"'],
    ['phrase-1', { audioPath: '/audio.mp3' }, 'audioPath'],
    ['wordFinal-1', { position: 'none' }, 'requires a position'],
    ['wordFinal-1', { position: 'medial' }, 'wordMedial stimuli is 121, expected 120'],
    ['discrim-1', { pairId: null }, 'ageGroup and pairId are required'],
    ['discrim-1', { ageGroup: 'adult' }, 'child discrim stimuli is 119'],
    ['discrim-1', { isErrorVariant: false }, 'Pair "pair-0"'],
    ['discrim-1', { pairId: 'pair-1' }, 'Pair "pair-0"'],
    ['discrim-1', { text: 'wabbit' }, 'Pair "pair-0"'],
    ['discrim-1', { audioPath: 'audio/discrim-0.mp3' }, 'Pair "pair-0"'],
  ])('rejects %s with %j', (id, fields, expectedMessage) => {
    expect(() => parseStimuli(replaceFields(id, fields), manifest)).toThrow(expectedMessage);
  });
});

describe('assertMediaPresent', () => {
  test('accepts a complete set of paths', () => {
    expect(() => assertMediaPresent(manifest, stimuli, new Set(mediaPaths))).not.toThrow();
  });

  test.each(['wordIntro.mp3', 'images/rabbit.webp', 'audio/sentence-359.mp3'])(
    'names %s when it is missing',
    (missingPath) => {
      const paths = new Set(mediaPaths.filter((mediaPath) => mediaPath !== missingPath));
      expect(() => assertMediaPresent(manifest, stimuli, paths)).toThrow(missingPath);
    },
  );
});
