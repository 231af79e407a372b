import { unparse } from 'papaparse';

import { countAttempts, formatAccuracy } from './accuracy';
import { getLocalDateTime, MS_PER_MINUTE } from './dates';
import type { SavedSession } from './session';
import { STEPS, type Level } from './steps';

const BYTE_ORDER_MARK = '\uFEFF';

const COLUMN_NAMES = [
  'Student',
  'Date',
  'Time',
  'Sound',
  'Level',
  'Position',
  'Correct',
  'Incorrect',
  'Approximations',
  'Attempted',
  'Accuracy',
  'Words heard',
  'Minutes',
  'Threshold',
  'Scored by',
];

const LEVEL_NAMES: Record<Level, string> = {
  bombard: 'Bombardment',
  discrim: 'Discrimination',
  isolation: 'Isolation',
  word: 'Word',
  phrase: 'Phrase',
  sentence: 'Sentence',
};

export type ExportedSession = SavedSession & { studentName: string };

export function getScorerName(session: SavedSession): string {
  if (session.stepId === 'discrim') return 'App';
  return session.isSelfScored ? 'Self' : 'Facilitator';
}

function toCsvRow(session: ExportedSession): (string | number | null)[] {
  const { level, position } = STEPS[session.stepId];
  const { isoDate, time } = getLocalDateTime(session);
  const isScored = level !== 'bombard';
  const scoreCells = [
    session.correctCount,
    session.incorrectCount,
    session.approxCount,
    countAttempts(session),
    formatAccuracy(session),
  ];
  return [
    session.studentName,
    isoDate,
    time,
    session.moduleId,
    LEVEL_NAMES[level],
    position === 'none' ? null : position,
    ...scoreCells.map((cell) => (isScored ? cell : null)),
    isScored ? null : session.heardCount,
    Math.round((session.activeMs * 10) / MS_PER_MINUTE) / 10,
    isScored ? `${session.thresholdPercent}%` : null,
    isScored ? getScorerName(session) : null,
  ];
}

/** The byte order mark makes Excel read the file as UTF-8. */
export function formatSessionsCsv(sessions: ExportedSession[]): string {
  const table = { fields: COLUMN_NAMES, data: sessions.map(toCsvRow) };
  return BYTE_ORDER_MARK + unparse(table, { escapeFormulae: true });
}
