import type { PageContext, Wording } from './page-context';
import type { InfoPage, InfoScoringRow } from './types';

interface StrategyNotes {
  vocabulary: string;
  listening: string;
  expansion: string;
  grammar: string;
  questions: string;
}

interface DrillText {
  intro: string;
  steps: string[];
  notes: StrategyNotes;
}

interface DrillDefinition extends Record<Wording, DrillText> {
  title: string;
  scoring: InfoScoringRow[];
}

/** Selects the text for `context.wording` and lays it out as a page. */
export function buildDrillPage(context: PageContext, drill: DrillDefinition): InfoPage {
  const { intro, steps, notes } = drill[context.wording];
  return {
    title: drill.title,
    intro,
    steps,
    scoring: drill.scoring,
    sectionsTitle: 'Go further',
    sections: [
      { title: 'Vocabulary', text: notes.vocabulary },
      { title: 'Listening and memory', text: notes.listening },
      { title: 'Expanding utterances', text: notes.expansion },
      { title: 'Grammar', text: notes.grammar },
      { title: '“Wh” questions', text: notes.questions },
    ],
  };
}
