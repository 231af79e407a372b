import type { ResumeStore } from '@/store/resume-store';
import type { SettingsStore } from '@/store/settings-store';

import type { Database } from './database/database';
import type { Platform } from './platform';

/** The first argument of every service function. */
export interface Services extends Platform {
  database: Database;
  settingsStore: SettingsStore;
  resumeStore: ResumeStore;
}
