import { EXPECTED_COUNTS } from '@/domain/pack';
import { getStepId, STEP_IDS } from '@/domain/steps';

import { createStimuli } from '../../../test/fixtures/pack-fixture';
import {
  createTestServices,
  installTestPack,
  type TestServices,
} from '../../../test/fixtures/services-fixture';
import { listModulePacks, listStepStimuli } from './pack-repository';

let services: TestServices;

beforeAll(async () => {
  services = await createTestServices();
  await installTestPack(services, 'R', { editStimuli: (stimuli) => stimuli.reverse() });
  await installTestPack(services, 'S');
});

it('lists every module, installed or not', async () => {
  expect(await listModulePacks(services)).toEqual({
    R: {
      id: 'R',
      status: 'ready',
      version: 1,
      sizeBytes: expect.any(Number),
      downloadedAt: services.clock.getEpochMs(),
      directory: expect.stringMatching(/^documents\/packs\/R-v1-/),
      prompts: expect.objectContaining({ wordIntro: 'audio/prompts/wordIntro.mp3' }),
    },
    S: expect.objectContaining({ status: 'ready' }),
    L: { id: 'L', status: 'notInstalled' },
  });
});

it.each(STEP_IDS.filter((stepId) => stepId !== 'discrim'))(
  'lists the stimuli of %s in order',
  async (stepId) => {
    const stimuli = await listStepStimuli(services, 'R', stepId, 'adult');
    expect(stimuli).toHaveLength(EXPECTED_COUNTS[stepId]);
    expect(stimuli).toEqual(createStimuli('R').filter((item) => getStepId(item) === stepId));
  },
);

it.each(['child', 'adult'] as const)('lists the %s Discrimination trials', async (ageGroup) => {
  expect(await listStepStimuli(services, 'R', 'discrim', ageGroup)).toEqual(
    createStimuli('R').filter((stimulus) => stimulus.ageGroup === ageGroup),
  );
});

it('lists no stimuli for a module that is not installed', async () => {
  expect(await listStepStimuli(services, 'L', 'phrase', 'child')).toEqual([]);
});
