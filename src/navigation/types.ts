import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { InfoPageId } from '@/constants/info';
import type { Audience } from '@/domain/audience';
import type { SessionSnapshot } from '@/domain/session';
import type { ModuleId } from '@/domain/steps';
import type { SessionTarget } from '@/services/sessions';

export interface InfoParams {
  pageId: InfoPageId;
  moduleId?: ModuleId;
  audience?: Audience;
}

export type TabParamList = {
  Home: undefined;
  Students: undefined;
  Progress: { studentId: string; moduleId: ModuleId } | undefined;
  Settings: undefined;
};

export type StackParamList = {
  ModuleSelect: undefined;
  /** Settings without the tabs, while no pack is installed. */
  StandaloneSettings: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  StudentForm: { studentId?: string; audience?: Audience } | undefined;
  StudentDetail: { studentId: string };
  ArchivedStudents: undefined;
  LevelPicker: Omit<SessionTarget, 'stepId'>;
  Drill: { snapshot: SessionSnapshot };
  Summary: { snapshot: SessionSnapshot };
  DraftRecovery: { snapshot: SessionSnapshot };
  SessionDetail: { sessionId: string };
  ManageModules: undefined;
  Backup: undefined;
  Erase: undefined;
  ErrorLog: undefined;
  About: undefined;
  Info: InfoParams;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;
