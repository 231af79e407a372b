import * as fc from 'fast-check';

import { historyArbitrary } from './__fixtures__/event-arbitraries';
import {
  createBombardmentEvent,
  createLevelChange,
  createMasteryEvents,
  createScoredEvent,
} from './__fixtures__/session-fixture';
import { deriveLevelProgress, type AdvancementEvent, type SessionEvent } from './advancement';
import { adviseOnSession, describeLevelChange, describeNextGoal } from './recommendation';

const CHILD = { name: 'Ava T.', audience: 'child' } as const;
const AT_WORD_INITIAL = createLevelChange('wordInitial');

function getAdvice(session: SessionEvent, ...history: AdvancementEvent[]) {
  return adviseOnSession([AT_WORD_INITIAL, ...history], session, CHILD);
}

describe('stay', () => {
  it.each([
    ['child', '22 of 25 today. One more session at 80% moves Ava to Word Medial.'],
    ['adult', '22 of 25 today. One more session at 80% leads to Word Medial.'],
    ['self', '22 of 25 today. One more session at 80% moves you to Word Medial.'],
  ] as const)('words the reason for audience %s', (audience, expectedReason) => {
    const learner = { name: 'Ava T.', audience };
    expect(adviseOnSession([AT_WORD_INITIAL], createScoredEvent(22, 25), learner)).toMatchObject({
      title: 'Stay at Word Initial',
      reason: expectedReason,
    });
  });

  it('asks for two sessions at the stored threshold after a miss', () => {
    expect(getAdvice(createScoredEvent(17, 20, 'wordInitial', 90)).reason).toBe(
      '17 of 20 today. Reaching 90% twice in a row moves Ava to Word Medial.',
    );
  });

  it('explains why a perfect short session does not count', () => {
    expect(getAdvice(createScoredEvent(19, 19)).reason).toMatch(/^19 of 19 .* needs 20 scored/);
  });

  it('gives the words heard and the words needed at Bombardment', () => {
    expect(adviseOnSession([], createBombardmentEvent(1), CHILD).reason).toBe(
      '1 word heard today. Hearing 20 words in one session moves Ava to Discrimination.',
    );
  });

  it('promises no move for a skipped step', () => {
    expect(getAdvice(createScoredEvent(18, 20, 'isolation'))).toMatchObject({
      title: 'Stay at Word Initial',
      reason: '18 of 20 today. One more session at 80% masters Isolation.',
    });
  });

  it('announces no move when a skipped Bombardment is mastered', () => {
    const { title, reason } = getAdvice(createBombardmentEvent(40));
    expect(title).toBe('Bombardment mastered');
    expect(reason).not.toContain('move');
  });

  it('keeps a new student at the later step that has a qualifying session', () => {
    expect(adviseOnSession([], createScoredEvent(21, 25), CHILD).title).toBe(
      'Stay at Word Initial',
    );
  });

  it('calls a session at a mastered step extra practice', () => {
    const advice = getAdvice(createScoredEvent(20, 20), ...createMasteryEvents('wordInitial'));
    expect(advice.title).toBe('Stay at Word Medial');
    expect(advice.reason).toContain('extra practice');
  });
});

describe('the warning that Save restarts the count', () => {
  it.each([
    ['a miss', createScoredEvent(15, 20), true],
    ['a short session', createScoredEvent(5, 5), true],
    ['a qualifying session', createScoredEvent(16, 20), false],
    ['a miss at another step', createScoredEvent(5, 20, 'phrase'), false],
  ])('after one qualifying session, for %s', (_, session, isExpected) => {
    expect(getAdvice(session, createScoredEvent(18, 20)).restartsCount).toBe(isExpected);
  });

  it('is absent at a mastered step', () => {
    const advice = getAdvice(createScoredEvent(15, 20), ...createMasteryEvents('wordInitial'));
    expect(advice.restartsCount).toBe(false);
  });
});

describe('advance', () => {
  it('gives the accuracy of both sessions at the step', () => {
    const history = [createScoredEvent(21, 25), createScoredEvent(1, 20, 'phrase')];
    const { title, reason } = getAdvice(createScoredEvent(22, 25), ...history);
    expect(title).toBe('Advance to Word Medial');
    expect(reason).toContain('84%, then 88%');
  });

  it('completes the program after Sentence and suggests conversation', () => {
    const session = createScoredEvent(18, 20, 'sentence');
    const { title, reason } = getAdvice(session, session);
    expect(title).toBe('Program complete');
    expect(reason).toContain('conversation');
  });

  it('is announced as the end of the program one session before', () => {
    const progress = deriveLevelProgress([createScoredEvent(18, 20, 'sentence')]);
    expect(describeNextGoal(progress, 'sentence', 80, CHILD)).toBe(
      'One more session at 80% completes the program.',
    );
  });
});

describe('step back', () => {
  it('offers the previous step at the active step without applying it', () => {
    expect(getAdvice(createScoredEvent(4, 10), createScoredEvent(9, 20))).toMatchObject({
      title: 'Step back to Isolation',
      reason: 'Two Word Initial sessions in a row were below 50%: 45%, then 40%.',
      stepBackStepId: 'isolation',
      progress: { activeStepId: 'wordInitial' },
    });
  });

  it.each(['isolation', 'phrase'] as const)('is advice only at inactive step %s', (stepId) => {
    const session = createScoredEvent(4, 10, stepId);
    expect(getAdvice(session, session)).toMatchObject({
      recommendation: 'stepBack',
      stepBackStepId: null,
    });
  });
});

describe('the confirmation of a level change', () => {
  const progress = deriveLevelProgress([
    ...createMasteryEvents('isolation'),
    ...createMasteryEvents('wordInitial'),
    createScoredEvent(18, 20, 'wordMedial'),
  ]);

  it('names the mastery and the counts that it clears', () => {
    expect(describeLevelChange(progress, 'isolation')).toBe(
      'This clears mastery of Isolation and Word Initial, and the session counted toward Word Medial. Saved sessions stay.',
    );
  });

  it('is absent when the change clears nothing', () => {
    expect(describeLevelChange(progress, 'wordFinal')).toBeNull();
  });
});

it('gives every recommendation a reason with numbers, and never claims an IEP goal', () => {
  const property = fc.property(historyArbitrary, (events) => {
    events.forEach((event, index) => {
      if (event.type !== 'session') return;
      const learner = { name: 'Ava T.', audience: 'self' } as const;
      const { title, reason } = adviseOnSession(events.slice(0, index), event, learner);
      expect(reason).toMatch(/\d.*\.$/);
      expect(`${title} ${reason}`).not.toMatch(/IEP|goal met|student|Ava|undefined|null|NaN|–/i);
    });
  });
  fc.assert(property, { seed: 20260310, numRuns: 60 });
});
