import type { PageContext, Wording } from './page-context';
import type { InfoScoringRow } from './types';

const UNSURE_ADVICE: Record<Wording, string> = {
  facilitator:
    'Choose Almost. A star comes with every ten tries whatever the score, so you can be strict.',
  neutral: 'Record the try and use Play back. If doubt remains, choose Almost.',
  secondPerson:
    'Tap Compare again and close your eyes. If you still hear a difference, choose Almost.',
};

export const MASTERY_ROW: InfoScoringRow = {
  term: 'Moving up',
  text: 'It takes two sessions in a row at the goal (80% unless changed in Settings), each with 20 or more scored tries.',
};

/** The final step of every level that has score buttons. */
export const DRILL_CONTROLS_STEP =
  'Undo takes back a score, and Skip moves on without one. To stop early, tap Pause, then End session.';

/** `errorText` (the typical substitutions) and `soundNote` are specific to the page's level. */
export function buildProductionScoring(
  context: PageContext,
  errorText: string,
  soundNote: string,
): InfoScoringRow[] {
  const { sound, examples, wording } = context;
  return [
    { score: 'correct', term: 'Correct', text: examples.correct },
    {
      score: 'approx',
      term: 'Almost',
      text: `${examples.approximation} Closer, but it counts as not correct.`,
    },
    { score: 'incorrect', term: 'Incorrect', text: `Left out, or another sound: ${errorText}` },
    { term: 'When in doubt', text: UNSURE_ADVICE[wording] },
    { term: `About ${sound}`, text: soundNote },
    MASTERY_ROW,
  ];
}
