import { createPlan, PHRASE_STIMULUS } from './__fixtures__/session-fixture';
import {
  createSnapshot,
  getStimulusIndex,
  type SessionPlan,
  type Take,
  type Trial,
} from './session';
import {
  getRemainingMs,
  getVisibleTrialIndex,
  reduceSession,
  restoreSessionState,
  toSnapshot,
  type SessionAction,
  type SessionState,
} from './session-reducer';

/** A number is a delay in milliseconds, and a score is a response to the visible card. */
type Input = number | Trial['score'] | 'advance' | 'undo' | 'pause' | 'resume' | 'end';

function toAction(input: Exclude<Input, number>): SessionAction {
  switch (input) {
    case 'advance':
    case 'undo':
    case 'pause':
    case 'resume':
    case 'end':
      return { type: input };
    default:
      return { type: 'respond', score: input, stimulus: PHRASE_STIMULUS };
  }
}

function runSession(inputs: (Input | SessionAction)[], plan: Partial<SessionPlan> = {}) {
  let nowMs = 0;
  let state = restoreSessionState(createSnapshot(createPlan(plan)));
  for (const input of ['resume' as const, ...inputs]) {
    if (typeof input === 'number') nowMs += input;
    else state = reduceSession(state, typeof input === 'string' ? toAction(input) : input, nowMs);
  }
  return { ...state, nowMs };
}

function listScores({ trials }: SessionState): string[] {
  return trials.map((trial) => trial.score);
}

function createTrialInputs(...scores: Trial['score'][]): Input[] {
  return scores.flatMap((score) => [2000, score, 'advance']);
}

function createTakeAction(id: string, trialIndex: number): SessionAction {
  const take: Take = { id, filePath: `recordings/${id}.m4a`, durationMs: 900, createdAt: 0 };
  return { type: 'attachTake', take, trialIndex };
}

describe('a score tap', () => {
  it('copies the text, target word and vowel context onto the trial', () => {
    expect(runSession([1800, 'approx']).trials).toEqual([
      {
        stimulusId: 'R-phrase-0',
        text: 'a big carrot cake',
        targetWord: 'carrot',
        contextVowel: 'air',
        score: 'approx',
        responseMs: 1800,
        take: null,
      },
    ]);
  });

  it('keeps its card visible until the advance', () => {
    expect(getVisibleTrialIndex(runSession(['correct']))).toBe(0);
    expect(getVisibleTrialIndex(runSession(['correct', 'advance']))).toBe(1);
  });

  it.each<[string, Input[]]>([
    ['until the next card is showing', [1000]],
    ['249 ms after the last accepted one', ['advance', 249]],
    ['while paused', ['advance', 'pause', 1000]],
    ['after the end', ['advance', 'end', 'resume', 1000]],
  ])('is ignored %s', (_, inputs) => {
    expect(listScores(runSession(['correct', ...inputs, 'incorrect']))).toEqual(['correct']);
  });

  it('is accepted 250 ms after the last accepted one, whatever was ignored between', () => {
    const state = runSession(['correct', 'advance', 200, 'approx', 50, 'incorrect']);
    expect(listScores(state)).toEqual(['correct', 'incorrect']);
  });

  it('is accepted immediately after Skip', () => {
    expect(listScores(runSession(['skipped', 'advance', 'correct']))).toContain('correct');
  });
});

describe('Undo', () => {
  it('goes back any number of trials, skipped ones included', () => {
    const trialInputs = createTrialInputs('correct', 'skipped', 'approx', 'incorrect');
    const state = runSession([...trialInputs, 'undo', 'undo', 'undo']);
    expect(listScores(state)).toEqual(['correct']);
    expect(getVisibleTrialIndex(state)).toBe(1);
  });

  it('cancels a pending advance', () => {
    const state = runSession(['correct', 'undo', 'advance'], { trialCap: 1 });
    expect(state).toMatchObject({ phase: 'presenting', trials: [] });
  });

  it('does not exist in Discrimination', () => {
    const state = runSession([...createTrialInputs('incorrect'), 'undo'], { stepId: 'discrim' });
    expect(listScores(state)).toEqual(['incorrect']);
  });
});

describe('the timer', () => {
  it('counts active time only', () => {
    const state = runSession([10_000, 'pause', 600_000, 'pause', 'resume', 5000, 'resume']);
    expect(getRemainingMs(state, state.nowMs)).toBe(285_000);
  });

  it('leaves paused time and the auto-advance delay out of responseMs', () => {
    const inputs: Input[] = ['correct', 3000, 'advance', 700, 'pause', 60_000, 'resume', 300];
    expect(runSession([...inputs, 'correct']).trials[1]?.responseMs).toBe(1000);
  });

  it.each(['correct', 'skipped'] as const)('waits for a %s response when time is up', (score) => {
    const state = runSession([400_000, 'advance', score, 'advance']);
    expect(listScores(state)).toEqual([score]);
    expect(state.phase).toBe('ended');
  });

  it('presents another trial while time remains', () => {
    expect(runSession([299_999, 'correct', 'advance']).phase).toBe('presenting');
  });

  it('stops at the end of the session', () => {
    const state = runSession([4000, 'end', 60_000]);
    expect(toSnapshot(state, state.nowMs, 0).activeMs).toBe(4000);
  });
});

describe('the trial cap', () => {
  it('ends the session when reached', () => {
    expect(runSession(createTrialInputs('correct', 'approx'), { trialCap: 2 }).phase).toBe('ended');
  });

  it('does not count skipped trials', () => {
    const state = runSession(createTrialInputs('correct', 'skipped'), { trialCap: 2 });
    expect(state.phase).toBe('presenting');
  });

  it('ends a draft that was written between the last score and its advance', () => {
    const snapshot = toSnapshot(runSession(['correct'], { trialCap: 1 }), 0, 0);
    expect(restoreSessionState(snapshot).phase).toBe('ended');
  });
});

describe('takes', () => {
  it('keeps the last take of a trial', () => {
    const state = runSession([createTakeAction('a', 0), createTakeAction('b', 0), 'correct']);
    expect(state).toMatchObject({ trials: [{ take: { id: 'b' } }], currentTake: null });
  });

  it('attaches a take that finishes after the score to its own trial', () => {
    const state = runSession(['correct', 'advance', createTakeAction('a', 0)]);
    expect(state).toMatchObject({ trials: [{ take: { id: 'a' } }], currentTake: null });
  });

  it('restores the take of an undone trial', () => {
    const state = runSession([createTakeAction('a', 0), 'correct', 'advance', 'undo']);
    expect(state.currentTake?.id).toBe('a');
  });
});

it('draws stimuli in order from the resume position and wraps after the last', () => {
  const plan = createPlan({ startIndex: 118 });
  const indexes = [0, 1, 2, 3, 120].map((trialIndex) => getStimulusIndex(plan, trialIndex));
  expect(indexes).toEqual([118, 119, 0, 1, 118]);
});
