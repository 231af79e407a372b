import * as fc from 'fast-check';

import { createPlan, PHRASE_STIMULUS } from '@/domain/__fixtures__/session-fixture';
import { SCORES, type Score } from '@/domain/accuracy';
import { createSnapshot, type SessionSnapshot, type Trial } from '@/domain/session';
import { createSessionStore, type SessionStore } from '@/store/session-store';

import { addStudent } from '../../test/fixtures/history-fixture';
import {
  createTestServices,
  relaunchServices,
  type TestServices,
} from '../../test/fixtures/services-fixture';
import { startDraftWriter } from './draft-writer';
import { listDrafts } from './drafts';
import { getSessionDetail } from './session-history';
import { saveSession } from './sessions';

const onFirstFailure = jest.fn();
let services: TestServices;
let student: { id: string; name: string };
let store: SessionStore;
let stopDraftWriter: () => void;

function startSession(snapshot?: SessionSnapshot): void {
  const plan = createPlan({ id: services.createId(), student, plannedMinutes: 10 });
  store = createSessionStore(snapshot ?? createSnapshot(plan), services.clock);
  stopDraftWriter = startDraftWriter(services, store, onFirstFailure);
}

function respond(score: Trial['score']): void {
  if (store.dispatch({ type: 'respond', score, stimulus: PHRASE_STIMULUS })) {
    store.dispatch({ type: 'advance' });
  }
}

async function advanceTime(durationMs: number): Promise<void> {
  services.clock.advanceBy(durationMs);
  jest.advanceTimersByTime(durationMs);
  // Statements run in order, so this one waits for every write that has started.
  await services.database.getAll('SELECT 1');
}

beforeEach(async () => {
  services = await createTestServices();
  student = { id: await addStudent(services, 'Ava T.'), name: 'Ava T.' };
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  onFirstFailure.mockClear();
  startSession();
});
afterEach(() => jest.useRealTimers());

it('writes the draft after a tap, not during it', async () => {
  respond('correct');
  expect(await listDrafts(services)).toEqual([]);
  await advanceTime(0);
  expect(await listDrafts(services)).toMatchObject([{ trials: [{ score: 'correct' }] }]);
});

it.each(['pause', 'end'] as const)('writes the draft without a timer on %s', async (type) => {
  respond('correct');
  store.dispatch({ type });
  expect(await listDrafts(services)).toMatchObject([{ isEnded: type === 'end' }]);
});

it('writes a pending draft when it is stopped', async () => {
  respond('correct');
  stopDraftWriter();
  expect(await listDrafts(services)).toHaveLength(1);
});

it('leaves no draft after the only score is undone', async () => {
  respond('correct');
  await advanceTime(1000);
  store.dispatch({ type: 'undo' });
  await advanceTime(1000);
  expect(await listDrafts(services)).toEqual([]);
});

it('reports failed writes once and writes every trial when storage recovers', async () => {
  services.sqlEngine.onStatement = (sql) => {
    if (sql.includes('INTO Draft')) throw new Error('disk is full');
  };
  for (const score of SCORES) {
    respond(score);
    await advanceTime(1000);
  }
  services.sqlEngine.onStatement = () => undefined;
  store.dispatch({ type: 'pause' });
  expect((await listDrafts(services))[0]?.trials).toHaveLength(3);
  expect(onFirstFailure).toHaveBeenCalledTimes(1);
});

type Command = Score | 'skipped' | 'undo' | 'pause' | 'resume' | 'kill';

/** The rules of the drill, restated without the reducer. */
class DrillModel {
  taps: (Score | 'skipped')[] = [];
  private isPaused = false;
  private msSinceScore = Infinity;

  get scores() {
    return this.taps.filter((tap) => tap !== 'skipped');
  }

  advanceTime(durationMs: number): void {
    this.msSinceScore += durationMs;
  }

  applyCommand(command: Command): void {
    if (command === 'pause' || command === 'resume') this.isPaused = command === 'pause';
    else if (command === 'undo') this.taps.pop();
    else if (command === 'kill') {
      this.isPaused = false;
      this.msSinceScore = Infinity;
      if (this.scores.length === 0) this.taps = [];
    } else if (!this.isPaused && (command === 'skipped' || this.msSinceScore >= 250)) {
      this.taps.push(command);
      if (command !== 'skipped') this.msSinceScore = 0;
    }
  }
}

async function executeCommand(command: Command): Promise<void> {
  if (command === 'undo' || command === 'pause' || command === 'resume') {
    store.dispatch({ type: command });
  } else if (command === 'kill') {
    // A foreground kill within the write delay of a tap precedes its draft, so the delay passes.
    await advanceTime(0);
    jest.clearAllTimers();
    services = await relaunchServices(services);
    startSession((await listDrafts(services))[0]);
  } else respond(command);
}

it('saves exactly the accepted taps after any scores, undos, skips, pauses and kills', async () => {
  const commandArbitrary = fc.oneof(
    { arbitrary: fc.constantFrom<Command>(...SCORES), weight: 10 },
    { arbitrary: fc.constantFrom<Command>('skipped', 'undo', 'pause', 'resume'), weight: 8 },
    { arbitrary: fc.constant<Command>('kill'), weight: 1 },
  );
  const delayArbitrary = fc.constantFrom(0, 50, 249, 250, 2000);
  const stepsArbitrary = fc.array(fc.tuple(delayArbitrary, commandArbitrary), {
    maxLength: 60,
    size: 'max',
  });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    await services.database.run('DELETE FROM Draft');
    jest.clearAllTimers();
    startSession();
    const model = new DrillModel();
    for (const [delayMs, command] of steps) {
      await advanceTime(delayMs);
      model.advanceTime(delayMs);
      await executeCommand(command);
      model.applyCommand(command);
      expect(store.getState().trials.map((trial) => trial.score)).toEqual(model.taps);
    }
    fc.pre(model.scores.length > 0);

    store.dispatch({ type: 'end' });
    await saveSession(services, store.takeSnapshot());
    const detail = await getSessionDetail(services, store.getState().plan.id);
    expect(detail?.responses.map((response) => response.score)).toEqual(model.scores);
    for (const score of SCORES) {
      expect(detail?.[`${score}Count`]).toBe(model.scores.filter((tap) => tap === score).length);
    }
  });
  await fc.assert(property, { seed: 20260310, numRuns: 25 });
});
