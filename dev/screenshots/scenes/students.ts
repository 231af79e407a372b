import type { Page } from 'playwright-core';

import { callControl } from '../../driver/controls';
import { relaunchApp } from '../../driver/environment';
import type { SampleStudent } from '../../sample-students';

/** 40 characters, the longest name that the form accepts. */
export const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Obi';

type StudentOptions = Partial<SampleStudent> & { name: string };

/** Each student defaults to a child who works on R and has no sessions. Relaunches the app. */
export async function seedStudents(page: Page, students: StudentOptions[]): Promise<void> {
  const defaults = {
    audience: 'child',
    moduleId: 'R',
    notes: '',
    daysSinceLastSession: 2,
    history: {},
  } as const;
  await callControl(
    page,
    'addStudents',
    students.map((student) => ({ ...defaults, ...student })),
  );
  await relaunchApp(page);
}
