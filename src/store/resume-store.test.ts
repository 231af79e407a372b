import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  deleteResumePositions,
  getResumeIndex,
  openResumeStore,
  setResumeIndex,
} from './resume-store';

const KEY = { studentId: 'student-1', moduleId: 'R', stepId: 'phrase' } as const;

beforeEach(() => AsyncStorage.clear());

it('keeps the index of each step across a relaunch', async () => {
  const store = await openResumeStore(jest.fn());
  await setResumeIndex(store, KEY, 37);
  await setResumeIndex(store, { ...KEY, stepId: 'sentence' }, 5);
  expect(getResumeIndex(await openResumeStore(jest.fn()), KEY)).toBe(37);
});

it('deletes a student’s positions from storage', async () => {
  const store = await openResumeStore(jest.fn());
  await setResumeIndex(store, KEY, 37);
  await deleteResumePositions(store, KEY.studentId);
  expect((await openResumeStore(jest.fn())).getState()).toEqual({});
});
