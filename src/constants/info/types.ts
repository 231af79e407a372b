import type { Score } from '@/domain/accuracy';
import type { Audience } from '@/domain/audience';
import type { Level, ModuleId } from '@/domain/steps';

export type InfoPageId =
  | 'program'
  | 'modules'
  | 'home'
  | 'students'
  | 'studentForm'
  | 'studentDetail'
  | 'levelPicker'
  | Level
  | 'summary'
  | 'draftRecovery'
  | 'progress'
  | 'sessionDetail'
  | 'settings'
  | 'backup'
  | 'erase'
  | 'errorLog'
  | 'about';

export interface InfoContext {
  moduleId: ModuleId;
  audience: Audience;
}

export interface InfoScoringRow {
  /** Set when the row explains a score button, so that the screen can draw its mark. */
  score?: Score;
  /** Has no final punctuation. */
  term: string;
  text: string;
}

export interface InfoSection {
  title: string;
  text: string;
}

export interface InfoPage {
  title: string;
  intro: string;
  steps: string[];
  scoring?: InfoScoringRow[];
  sectionsTitle: string;
  sections: InfoSection[];
}
