import { createSavedSession } from '@/domain/__fixtures__/session-fixture';
import type { Trial } from '@/domain/session';
import { summarizeVowelContexts } from '@/domain/vowel-accuracy';

import {
  addStudent,
  addTestHistory,
  createEndedSession,
} from '../../test/fixtures/history-fixture';
import { createTestServices, type TestServices } from '../../test/fixtures/services-fixture';
import {
  getSessionDetail,
  getVowelAccuracy,
  listSessionsSince,
  selectRecentSpokenSessionIds,
} from './session-history';
import { saveSession } from './sessions';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function saveEditedSession(getChanges: (index: number) => Partial<Trial>) {
  const snapshot = await createEndedSession(services, await addStudent(services, 'Ava T.'));
  const trials = snapshot.trials.map((trial, index) => ({ ...trial, ...getChanges(index) }));
  await saveSession(services, { ...snapshot, trials });
  return { id: snapshot.plan.id, trials };
}

it('lists the answered trials with no pack installed, a recurring stimulus included', async () => {
  const { id } = await saveEditedSession((index) => ({
    stimulusId: 'R-1',
    score: (['approx', 'skipped', 'correct'] as const)[index] ?? 'skipped',
  }));
  expect((await getSessionDetail(services, id))?.responses).toMatchObject([
    { text: 'rabbit', contextVowel: 'AE', score: 'approx' },
    { text: 'rabbit', contextVowel: 'AE', score: 'correct' },
  ]);
});

it('returns null for a missing session', async () => {
  expect(await getSessionDetail(services, 'missing')).toBeNull();
});

it('gives the same accuracy by vowel context as the summary', async () => {
  const { id, trials } = await saveEditedSession((index) => ({
    contextVowel: index < 4 ? 'ire' : index < 12 ? 'or' : 'ar',
    targetWord: `word${index}`,
  }));
  const expectedContexts = summarizeVowelContexts(trials);
  expect(expectedContexts).toHaveLength(2);
  expect(await getVowelAccuracy(services, [id])).toMatchObject(expectedContexts);
});

it('lists one student’s sessions from a start time', async () => {
  const startMs = services.clock.getEpochMs() + 1;
  const { avaId } = await addTestHistory(services);
  expect(await listSessionsSince(services, avaId, startMs)).toMatchObject([{ sequence: 2 }]);
});

it('selects the last ten sessions of spoken words for vowel contexts', () => {
  const spokenIds = [...'abcdefghijkl'];
  const sessions = [
    ...spokenIds.map((id) => createSavedSession({ id })),
    createSavedSession({ stepId: 'discrim' }),
    createSavedSession({ stepId: 'isolation' }),
  ];
  expect(selectRecentSpokenSessionIds(sessions)).toEqual(spokenIds.slice(2));
});
