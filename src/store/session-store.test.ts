import { createPlan, PHRASE_STIMULUS } from '@/domain/__fixtures__/session-fixture';
import { createSnapshot } from '@/domain/session';

import { FakeClock } from '../../test/fakes/fake-clock';
import { createSessionStore } from './session-store';

const SCORE_ACTION = { type: 'respond', score: 'correct', stimulus: PHRASE_STIMULUS } as const;

it('returns false and notifies no listener for an ignored tap', () => {
  const store = createSessionStore(createSnapshot(createPlan()), new FakeClock());
  const listener = jest.fn();
  store.subscribe(listener);
  expect([store.dispatch(SCORE_ACTION), store.dispatch(SCORE_ACTION)]).toEqual([true, false]);
  expect(listener).toHaveBeenCalledTimes(1);
});

it('continues the timer of a draft without the time that the app was closed', () => {
  const clock = new FakeClock();
  clock.advanceBy(3_600_000);
  const store = createSessionStore({ ...createSnapshot(createPlan()), activeMs: 90_000 }, clock);
  clock.advanceBy(2000);
  store.dispatch(SCORE_ACTION);
  expect(store.takeSnapshot()).toMatchObject({ activeMs: 92_000, trials: [{ responseMs: 2000 }] });
});

it('does not reopen a draft that had ended', () => {
  const snapshot = { ...createSnapshot(createPlan()), isEnded: true };
  expect(createSessionStore(snapshot, new FakeClock()).dispatch(SCORE_ACTION)).toBe(false);
});
