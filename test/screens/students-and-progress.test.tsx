import { fireEvent, screen } from '@testing-library/react-native';
import { parse } from 'papaparse';

import { addStudent } from '../fixtures/history-fixture';
import { publishTestPack, type TestServices } from '../fixtures/services-fixture';
import { countRows, launchApp, performAction, pressBackButton } from '../support/app-driver';
import {
  createDevice,
  failStatements,
  listRecordingPaths,
  seedSessions,
  seedStudent,
} from '../support/device-setup';
import { launchWithStudent, STUDENT_ROW, type LaunchOptions } from '../support/drill-actions';
import {
  enterText,
  getButton,
  getHeading,
  openTab,
  press,
  queryButton,
  selectOption,
} from '../support/user-actions';

async function launchStudentList(names: string[]): Promise<TestServices> {
  const device = await createDevice();
  for (const name of names) await seedStudent(device, { name });
  await launchApp(device);
  await openTab('Students');
  return device;
}

async function launchProgress(options: LaunchOptions): Promise<TestServices> {
  const device = await launchWithStudent(options);
  await openTab('Progress');
  return device;
}

function listChartPoints() {
  return screen.queryAllByRole('radio', { name: /^Mar 10: / });
}

describe('the student form', () => {
  test('preselects a child, and offers "Myself" only while no such profile exists', async () => {
    await launchStudentList([]);
    await press('Add student');
    expect(screen.getByRole('radio', { name: 'A child' })).toBeChecked();
    await selectOption('Myself');
    await enterText('Name', 'Maria');
    await press('Save', 'Add student');
    expect(screen.queryByRole('radio', { name: 'Myself' })).toBeNull();
  });

  test('trims a name and counts an emoji as one character', async () => {
    const name = `${'é'.repeat(39)}👩‍👩‍👧`;
    await launchStudentList([]);
    await press('Add student');
    await enterText('Name', `${name}x`);
    await press('Save');
    expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
    await enterText('Name', `  ${name} `);
    await press('Save');
    expect(getButton(`Start a session with ${name}`)).toBeOnTheScreen();
  });

  test('refuses notes over 500 characters', async () => {
    await launchStudentList(['Ava T.']);
    await press(STUDENT_ROW, 'Edit');
    await enterText('Notes', 'a'.repeat(501));
    await press('Save');
    expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
  });

  test('an edit shows on Student Detail and in the list', async () => {
    await launchStudentList(['Ava T.']);
    await press(STUDENT_ROW, 'Edit');
    await enterText('Name', 'Ava R.');
    await press('Save');
    expect(getHeading('Ava R.')).toBeOnTheScreen();
    await press('Back');
    expect(getButton('Start a session with Ava R.')).toBeOnTheScreen();
  });

  test('a duplicate name gets a notice and is allowed', async () => {
    await launchStudentList(['Zoë']);
    await press('Add student');
    await enterText('Name', 'zoe');
    expect(screen.getByText(/You already have someone with this name/)).toBeOnTheScreen();
    await press('Save');
    expect(await countRows('Student')).toBe(2);
  });

  test('asks before typed text is lost', async () => {
    await launchStudentList([]);
    await press('Add student');
    await enterText('Name', 'Ava');
    await press('Back', 'Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ava');
    await pressBackButton();
    await press('Leave');
    expect(getButton('Add your first student')).toBeOnTheScreen();
  });

  test('a failed Save is shown and keeps the text', async () => {
    const restoreStorage = failStatements(await launchStudentList([]), /INSERT INTO Student/);
    await press('Add student');
    await enterText('Name', 'Ava T.');
    await press('Save');
    expect(screen.getByText(/That change couldn’t be saved/)).toBeOnTheScreen();
    restoreStorage();
    await press('Save');
    expect(getButton(STUDENT_ROW)).toBeOnTheScreen();
  });

  test('a double tap on Save adds one student', async () => {
    await launchStudentList([]);
    await press('Add student');
    await enterText('Name', 'Ava T.');
    const saveButton = getButton('Save');
    fireEvent.press(saveButton);
    await performAction(() => fireEvent.press(saveButton));
    expect(await countRows('Student')).toBe(1);
  });
});

describe('the Students list', () => {
  test('search ignores case and accents, and says when nothing matches', async () => {
    await launchStudentList(['Zoë', 'Ava T.']);
    await enterText('Search by name', 'ZOE');
    expect(getButton(/^Zoë, R/)).toBeOnTheScreen();
    expect(queryButton(STUDENT_ROW)).toBeNull();
    await enterText('Search by name', 'Ben');
    await press('Show everyone');
    expect(getButton(STUDENT_ROW)).toBeOnTheScreen();
  });

  test('Archive hides a student, and Restore brings them back with their history', async () => {
    await launchWithStudent({ correctCounts: [18, 18] });
    await openTab('Students');
    await press(STUDENT_ROW, 'Edit', 'Archive');
    expect(queryButton(STUDENT_ROW)).toBeNull();
    await press('Archived, 1', 'Restore Ava T.', 'Back');
    expect(getButton('Ava T., R · Word Medial, Today')).toBeOnTheScreen();
  });

  test('Cancel in the delete dialog keeps the student', async () => {
    await launchStudentList(['Ava T.']);
    await press(STUDENT_ROW, 'Edit', 'Delete', 'Cancel');
    expect(await countRows('Student')).toBe(1);
  });

  test('a student whose sound is not installed is offered its download', async () => {
    const device = await createDevice();
    await addStudent(device, 'Ben', { activeModuleId: 'S' });
    publishTestPack(device, 'S');
    await launchApp(device);
    await press('Start a session with Ben');
    expect(getButton('Start session')).toBeDisabled();
    await press('Download the S sound');
    expect(getButton('Start session')).toBeEnabled();
  });

  test('Student Detail shows the last three sessions and leads to Progress', async () => {
    await launchWithStudent({ correctCounts: [11, 12, 13, 14] });
    await press(STUDENT_ROW);
    expect(screen.getAllByRole('button', { name: /^Word Initial, Today/ })).toHaveLength(3);
    expect(queryButton(/\(11 of 20\)/)).toBeNull();
    await press('Progress');
    expect(listChartPoints()).toHaveLength(4);
  });
});

describe('Progress', () => {
  test('with no session has no chart and offers to start one', async () => {
    await launchProgress({});
    expect(listChartPoints()).toEqual([]);
    await press('Start session');
    expect(getHeading('Choose a level')).toBeOnTheScreen();
  });

  test('with one session charts one point and shows accuracy by vowel', async () => {
    await launchProgress({ correctCounts: [17] });
    expect(listChartPoints()).toHaveLength(1);
    expect(screen.getByText('17 of 20 · latest')).toBeOnTheScreen();
    expect(screen.getByText('a in rabbit')).toBeOnTheScreen();
  });

  test('with 200 sessions charts 30 at a time and renders part of the table', async () => {
    await launchProgress({ correctCounts: Array.from({ length: 200 }, (_, index) => index % 15) });
    expect(listChartPoints()).toHaveLength(30);
    expect(screen.getByText('Sessions 171 to 200 of 200')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Mar 10, Word/ }).length).toBeLessThan(50);
    await press('Earlier sessions');
    expect(screen.getByText('Sessions 141 to 170 of 200')).toBeOnTheScreen();
  });

  test('charts each level separately', async () => {
    const device = await createDevice();
    await seedSessions(device, await seedStudent(device, { correctCounts: [5, 6] }), 'phrase', [7]);
    await launchApp(device);
    await openTab('Progress');
    expect(listChartPoints()).toHaveLength(1);
    await selectOption('Word Initial');
    expect(listChartPoints()).toHaveLength(2);
  });

  test('a row opens its trials, and deleting the session undoes its advancement', async () => {
    const device = await launchProgress({
      settings: { keepRecordings: true },
      stepId: 'wordInitial',
      correctCounts: [17, 18],
    });
    await press('Mar 10, Word Initial, 90% (18 of 20)');
    expect(getButton('Play the recording of rabbit')).toBeOnTheScreen();
    await press('Delete session', 'Delete for good');

    expect(listChartPoints()).toHaveLength(1);
    expect(listRecordingPaths(device)).toHaveLength(1);
    await openTab('Students');
    expect(getButton(/^Ava T\., R · Word Initial/)).toBeOnTheScreen();
  });
});

describe('exports', () => {
  test.each([
    { choice: 'Only Ava T.', expectedNames: ['Ava T.'] },
    { choice: /^Everyone/, expectedNames: ['Ava T.', 'Zoë, "Z"'] },
  ])('the CSV for $choice holds those students', async ({ choice, expectedNames }) => {
    const device = await createDevice();
    await seedStudent(device, { name: 'Zoë, "Z"', correctCounts: [10] });
    await seedStudent(device, { correctCounts: [17] });
    await launchApp(device);
    await openTab('Progress');
    await press('Export CSV', choice);
    const { data } = parse(device.sharing.sharedFiles[0].text, { header: true });
    expect(data).toMatchObject(expectedNames.map((Student) => ({ Student })));
  });

  test('a CSV that cannot be written says so', async () => {
    const { files } = await launchProgress({ correctCounts: [17] });
    jest.spyOn(files, 'writeFile').mockRejectedValueOnce(new Error('No space left on device'));
    await press('Export CSV');
    expect(screen.getByText(/The file couldn’t be made/)).toBeOnTheScreen();
  });

  test('the progress note goes to the share sheet', async () => {
    const { sharing } = await launchProgress({ correctCounts: [10, 15] });
    await press('Progress note');
    expect(sharing.sharedTexts).toEqual([
      expect.stringContaining('Word Initial: first 50% (10 of 20), latest 75% (15 of 20).'),
    ]);
  });
});
