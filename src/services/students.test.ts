import {
  addStudent,
  addTestHistory,
  readDeviceState,
  readRecords,
} from '../../test/fixtures/history-fixture';
import { createTestServices, type TestServices } from '../../test/fixtures/services-fixture';
import { changeLevel } from './level-progress';
import {
  deleteStudent,
  getStudent,
  setStudentArchived,
  setStudentModule,
  updateStudent,
} from './students';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

it.each(['Zoë, "Z"', "O'Neil", '王小明 👩🏽‍🚀', '007', 'null'])('stores the name %s', async (name) => {
  const student = await getStudent(services, await addStudent(services, ` ${name} `));
  expect(student?.name).toBe(name);
});

it('stores nothing for an empty name', async () => {
  await expect(addStudent(services, ' ')).rejects.toThrow('Enter a name.');
  expect((await readRecords(services)).students).toEqual([]);
});

it('allows a duplicate name', async () => {
  await addStudent(services, 'Ava');
  await addStudent(services, 'Ava');
  expect((await readRecords(services)).students).toHaveLength(2);
});

it('makes a self profile an adult', async () => {
  const studentId = await addStudent(services, 'Mei');
  const input = { name: 'Mei', audience: 'self', activeModuleId: 'L', notes: '' } as const;
  await updateStudent(services, studentId, input);
  expect(await getStudent(services, studentId)).toMatchObject({ isSelf: true, ageGroup: 'adult' });
});

it('allows one self profile at most', async () => {
  await addStudent(services, 'Mei', { audience: 'self' });
  await expect(addStudent(services, 'Jun', { audience: 'self' })).rejects.toThrow('isSelf');
});

it('keeps a sound per student', async () => {
  const studentIds = [
    await addStudent(services, 'Ava'),
    await addStudent(services, 'Ben'),
  ] as const;
  await setStudentModule(services, studentIds[0], 'S');
  expect(await Promise.all(studentIds.map((id) => getStudent(services, id)))).toMatchObject([
    { activeModuleId: 'S' },
    { activeModuleId: 'R' },
  ]);
});

it('keeps the history through Archive and Restore', async () => {
  const { avaId } = await addTestHistory(services);
  const expectedState = await readDeviceState(services);
  await setStudentArchived(services, avaId, true);
  expect(await getStudent(services, avaId)).toMatchObject({ archived: true, sessionCount: 2 });
  await setStudentArchived(services, avaId, false);
  expect(await readDeviceState(services)).toEqual(expectedState);
});

it('counts the sessions and recordings that a delete removes', async () => {
  const { avaId } = await addTestHistory(services);
  expect(await getStudent(services, avaId)).toMatchObject({ sessionCount: 2, recordingCount: 2 });
});

describe('deleting a student', () => {
  let avaId: string;
  let zoeId: string;

  beforeEach(async () => {
    ({ avaId, zoeId } = await addTestHistory(services));
    await changeLevel(services, { studentId: avaId, moduleId: 'S' }, 'phrase');
    await deleteStudent(services, avaId);
  });

  it('removes only their sessions, responses, levels and draft', async () => {
    const state = await readDeviceState(services);
    expect(JSON.stringify(state)).not.toContain(avaId);
    expect(state).toMatchObject({ sessions: [{ studentId: zoeId }], drafts: [] });
    expect(state.responses).toHaveLength(20);
  });

  it('removes only their recording files, the takes of the draft included', async () => {
    const rows = await services.database.getAll<{ filePath: string }>('SELECT * FROM Recording');
    expect(rows).toHaveLength(1);
    expect(services.files.listAllPaths()).toEqual([`documents/${rows[0]?.filePath}`]);
  });

  it('removes only their resume positions', () => {
    expect(Object.keys(services.resumeStore.getState())).toEqual([zoeId]);
  });
});
