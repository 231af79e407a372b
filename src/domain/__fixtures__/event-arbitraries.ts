import * as fc from 'fast-check';

import type { AdvancementEvent } from '../advancement';
import { STEP_IDS } from '../steps';
import { createBombardmentEvent, createLevelChange, createScoredEvent } from './session-fixture';

/** One to three events at one step, with counts near the limits of 20 trials, 50% and 80%. */
const stepEventsArbitrary = fc.constantFrom(...STEP_IDS).chain((stepId) => {
  const sessionArbitrary = fc
    .tuple(
      fc.constantFrom(1, 10, 19, 20, 20, 20, 21, 25),
      fc.constantFrom(0, 0.45, 0.5, 0.79, 0.8, 0.9, 1, 1),
      fc.constantFrom(50, 80, 80, 90),
    )
    .map(([trialCount, correctFraction, thresholdPercent]) => {
      if (stepId === 'bombard') return createBombardmentEvent(trialCount);
      const correctCount = Math.floor(trialCount * correctFraction);
      return createScoredEvent(correctCount, trialCount, stepId, thresholdPercent);
    });
  const eventArbitrary = fc.oneof(
    { arbitrary: sessionArbitrary, weight: 6 },
    { arbitrary: fc.constant(createLevelChange(stepId)), weight: 1 },
  );
  return fc.array(eventArbitrary, { minLength: 1, maxLength: 3 });
});

export const historyArbitrary: fc.Arbitrary<AdvancementEvent[]> = fc
  .array(stepEventsArbitrary, { minLength: 1, maxLength: 8 })
  .map((eventLists) => eventLists.flat());
