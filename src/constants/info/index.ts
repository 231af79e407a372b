import { buildIsolationPage } from './isolation-page';
import { buildBombardmentPage, buildDiscriminationPage } from './listening-pages';
import { createPageContext, type PageContext } from './page-context';
import {
  buildDraftRecoveryPage,
  buildHomePage,
  buildLevelPickerPage,
  buildProgramPage,
  buildSummaryPage,
} from './program-pages';
import {
  buildProgressPage,
  buildSessionDetailPage,
  buildStudentDetailPage,
  buildStudentFormPage,
  buildStudentsPage,
} from './record-pages';
import {
  ABOUT_PAGE,
  BACKUP_PAGE,
  ERASE_PAGE,
  ERROR_LOG_PAGE,
  MODULES_PAGE,
  SETTINGS_PAGE,
} from './settings-pages';
import { buildPhrasePage, buildSentencePage, buildWordPage } from './speaking-pages';
import type { InfoContext, InfoPage, InfoPageId } from './types';

export type { InfoContext, InfoPage, InfoPageId, InfoScoringRow, InfoSection } from './types';

const PAGE_BUILDERS: Record<InfoPageId, (context: PageContext) => InfoPage> = {
  program: buildProgramPage,
  modules: () => MODULES_PAGE,
  home: buildHomePage,
  students: buildStudentsPage,
  studentForm: buildStudentFormPage,
  studentDetail: buildStudentDetailPage,
  levelPicker: buildLevelPickerPage,
  bombard: buildBombardmentPage,
  discrim: buildDiscriminationPage,
  isolation: buildIsolationPage,
  word: buildWordPage,
  phrase: buildPhrasePage,
  sentence: buildSentencePage,
  summary: buildSummaryPage,
  draftRecovery: buildDraftRecoveryPage,
  progress: buildProgressPage,
  sessionDetail: buildSessionDetailPage,
  settings: () => SETTINGS_PAGE,
  backup: () => BACKUP_PAGE,
  erase: () => ERASE_PAGE,
  errorLog: () => ERROR_LOG_PAGE,
  about: () => ABOUT_PAGE,
};

export const INFO_PAGE_IDS = Object.keys(PAGE_BUILDERS) as InfoPageId[];

export function getInfoPage(pageId: InfoPageId, context: InfoContext): InfoPage {
  return PAGE_BUILDERS[pageId](createPageContext(context));
}
