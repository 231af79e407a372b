import * as fc from 'fast-check';

import { historyArbitrary } from './__fixtures__/event-arbitraries';
import {
  createBombardmentEvent,
  createLevelChange,
  createMasteryEvents,
  createScoredEvent,
} from './__fixtures__/session-fixture';
import { deriveLevelProgress, type AdvancementEvent, type LevelProgress } from './advancement';
import { STEP_IDS, type StepId } from './steps';

function deriveAtWordInitial(...events: AdvancementEvent[]): LevelProgress {
  return deriveLevelProgress([createLevelChange('wordInitial'), ...events]);
}

/** Parses fractions such as "16/20, 16/20" into Word Initial sessions at threshold 80. */
function parseSessions(fractions: string): AdvancementEvent[] {
  return fractions.split(', ').map((fraction) => {
    const [correctCount, attemptedCount] = fraction.split('/');
    return createScoredEvent(Number(correctCount), Number(attemptedCount));
  });
}

describe('saved Word Initial sessions at threshold 80', () => {
  it.each(['21/25, 22/25', '17/20, 17/20'])('%s skips three steps of a new student', (sessions) => {
    expect(deriveLevelProgress(parseSessions(sessions))).toMatchObject({
      activeStepId: 'wordMedial',
      recommendation: 'advance',
      states: {
        bombard: 'skipped',
        discrim: 'skipped',
        isolation: 'skipped',
        wordInitial: 'mastered',
        wordMedial: 'active',
        wordFinal: 'locked',
        phrase: 'locked',
        sentence: 'locked',
      },
    });
  });

  it.each([
    ['16/20, 16/20', 'advance', 'mastered', 2],
    ['39/49, 20/20', 'stay', 'active', 1],
    ['19/19, 19/19', 'stay', 'active', 0],
    ['18/20, 15/20, 18/20', 'stay', 'active', 1],
    ['18/20, 5/5, 18/20', 'stay', 'active', 1],
    ['10/20, 10/20', 'stay', 'active', 0],
    ['9/20', 'stay', 'active', 0],
    ['9/20, 10/20, 9/20', 'stay', 'active', 0],
    ['9/20, 4/10', 'stepBack', 'active', 0],
  ])('%s recommends %s and leaves the step %s at count %i', (sessions, advice, state, count) => {
    expect(deriveAtWordInitial(...parseSessions(sessions))).toMatchObject({
      recommendation: advice,
      states: { wordInitial: state },
      qualifyingCounts: { wordInitial: count },
    });
  });

  it('keeps the count across a session at another step', () => {
    const progress = deriveAtWordInitial(
      createScoredEvent(18, 20),
      createScoredEvent(2, 20, 'phrase'),
      createScoredEvent(18, 20),
    );
    expect(progress.states.wordInitial).toBe('mastered');
  });

  it('counts approximations toward the 20 trials', () => {
    const session = { ...createScoredEvent(16, 16), approxCount: 4 };
    expect(deriveAtWordInitial(session, session).states.wordInitial).toBe('mastered');
  });
});

describe('Bombardment', () => {
  it('is the active step of a new student', () => {
    expect(deriveLevelProgress([])).toMatchObject({
      activeStepId: 'bombard',
      recommendation: 'stay',
    });
  });

  it('is mastered by one session of 20 words', () => {
    expect(deriveLevelProgress([createBombardmentEvent(20)])).toMatchObject({
      activeStepId: 'discrim',
      recommendation: 'advance',
    });
  });

  it('neither adds up short sessions nor recommends a step back', () => {
    const session = createBombardmentEvent(19);
    expect(deriveLevelProgress([session, session])).toMatchObject({
      activeStepId: 'bombard',
      recommendation: 'stay',
    });
  });
});

it('judges each session by its own threshold', () => {
  const progress = deriveAtWordInitial(
    createScoredEvent(14, 20, 'wordInitial', 70),
    createScoredEvent(18, 20, 'wordInitial', 90),
  );
  expect(progress.states.wordInitial).toBe('mastered');
});

it('follows the hierarchy to the end of the program', () => {
  const events = [createBombardmentEvent(20)];
  const activeStepIds: StepId[] = [];
  for (let index = 0; index < 7; index += 1) {
    const stepId = deriveLevelProgress(events).activeStepId ?? 'bombard';
    activeStepIds.push(stepId);
    events.push(...createMasteryEvents(stepId));
  }
  expect(activeStepIds.join(' ')).toBe(
    'discrim isolation wordInitial wordMedial wordFinal phrase sentence',
  );
  expect(deriveLevelProgress(events).activeStepId).toBeNull();
});

it('marks a skipped step mastered and moves nothing', () => {
  expect(deriveAtWordInitial(...createMasteryEvents('discrim'))).toMatchObject({
    activeStepId: 'wordInitial',
    recommendation: 'stay',
    states: { discrim: 'mastered', isolation: 'skipped' },
  });
});

describe('a level change', () => {
  it('clears the mastery of that step and later ones only', () => {
    const progress = deriveLevelProgress([
      ...(['isolation', 'wordInitial', 'phrase'] as const).flatMap(createMasteryEvents),
      createLevelChange('wordInitial'),
    ]);
    expect(progress.states).toMatchObject({
      isolation: 'mastered',
      wordInitial: 'active',
      phrase: 'locked',
    });
  });

  it('clears the session counts of that step and later ones only', () => {
    const progress = deriveLevelProgress([
      createScoredEvent(18, 20, 'isolation'),
      createScoredEvent(18, 20),
      createScoredEvent(18, 20, 'phrase'),
      createLevelChange('wordInitial'),
    ]);
    expect(progress.qualifyingCounts).toMatchObject({ isolation: 1, wordInitial: 0, phrase: 0 });
  });

  it('clears the count of sessions below 50%', () => {
    const session = createScoredEvent(5, 20);
    const events = [session, createLevelChange('wordInitial'), session];
    expect(deriveLevelProgress(events).recommendation).toBe('stay');
  });
});

describe('for any history', () => {
  type Transition = { event: AdvancementEvent; before: LevelProgress; after: LevelProgress };

  function assertTransitions(assertTransition: (transition: Transition) => void): void {
    const property = fc.property(historyArbitrary, (events) => {
      events.forEach((event, index) => {
        const before = deriveLevelProgress(events.slice(0, index));
        assertTransition({ event, before, after: deriveLevelProgress(events.slice(0, index + 1)) });
      });
    });
    fc.assert(property, { seed: 20260310, numRuns: 60 });
  }

  function getActiveIndex({ activeStepId }: LevelProgress): number {
    return activeStepId === null ? STEP_IDS.length : STEP_IDS.indexOf(activeStepId);
  }

  it('has mastered or skipped steps, then the active step, then locked steps', () => {
    assertTransitions(({ after }) => {
      const states = STEP_IDS.map((stepId) => after.states[stepId]).join(' ');
      expect(states).toMatch(/^((mastered|skipped) )*(active( locked)*|mastered)$/);
    });
  });

  it('never removes mastery through a session', () => {
    assertTransitions(({ event, before, after }) => {
      if (event.type !== 'session') return;
      const lostStepIds = STEP_IDS.filter(
        (stepId) => before.states[stepId] === 'mastered' && after.states[stepId] !== 'mastered',
      );
      expect(lostStepIds).toEqual([]);
    });
  });

  it('moves the active step through a session only forward, and exactly on advance', () => {
    assertTransitions(({ event, before, after }) => {
      if (event.type !== 'session') return;
      const direction = Math.sign(getActiveIndex(after) - getActiveIndex(before));
      expect(direction).toBe(after.recommendation === 'advance' ? 1 : 0);
    });
  });

  it('makes the step of a level change active and recommends stay', () => {
    assertTransitions(({ event, after }) => {
      if (event.type !== 'levelChange') return;
      expect([after.activeStepId, after.recommendation]).toEqual([event.stepId, 'stay']);
    });
  });
});
