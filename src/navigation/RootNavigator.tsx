import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { SessionSnapshot } from '@/domain/session';
import { useActivePack } from '@/hooks/usePacks';
import { useSetting } from '@/hooks/useSettings';
import { useTheme, type Theme } from '@/hooks/useTheme';
import { AboutScreen } from '@/screens/AboutScreen';
import { ArchivedStudentsScreen } from '@/screens/ArchivedStudentsScreen';
import { BackupScreen } from '@/screens/BackupScreen';
import { DraftRecoveryScreen } from '@/screens/DraftRecoveryScreen';
import { DrillScreen } from '@/screens/DrillScreen';
import { EraseScreen } from '@/screens/EraseScreen';
import { ErrorLogScreen } from '@/screens/ErrorLogScreen';
import { InfoScreen } from '@/screens/InfoScreen';
import { LevelPickerScreen } from '@/screens/LevelPickerScreen';
import { ManageModulesScreen } from '@/screens/ManageModulesScreen';
import { ModuleSelectScreen } from '@/screens/ModuleSelectScreen';
import { SessionDetailScreen } from '@/screens/SessionDetailScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { StudentDetailScreen } from '@/screens/StudentDetailScreen';
import { StudentFormScreen } from '@/screens/StudentFormScreen';
import { SummaryScreen } from '@/screens/SummaryScreen';

import { TabNavigator } from './TabNavigator';
import type { StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

// From iOS 26 a swipe anywhere goes back by default, which would cancel a score tap that slides.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function toNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.page,
      text: colors.ink,
      border: colors.line,
      notification: colors.error,
    },
  };
}

/** `drafts` are the unsaved sessions found at launch; each is offered before anything else. */
export function RootNavigator({ drafts }: { drafts: SessionSnapshot[] }) {
  const theme = useTheme();
  const hasChosenModule = useSetting('activeModuleId') !== null;
  const isHomeReachable = useActivePack() !== undefined && hasChosenModule;
  const initialRoutes = [
    { name: isHomeReachable ? 'Tabs' : 'ModuleSelect' },
    ...drafts.map((snapshot) => ({ name: 'DraftRecovery', params: { snapshot } })),
  ];

  return (
    <NavigationContainer
      theme={toNavigationTheme(theme)}
      initialState={{ routes: initialRoutes }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {isHomeReachable ? (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="StudentForm" component={StudentFormScreen} />
            <Stack.Screen name="StudentDetail" component={StudentDetailScreen} />
            <Stack.Screen name="ArchivedStudents" component={ArchivedStudentsScreen} />
            <Stack.Screen name="LevelPicker" component={LevelPickerScreen} />
            <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen name="ModuleSelect" component={ModuleSelectScreen} />
            <Stack.Screen name="StandaloneSettings" component={SettingsScreen} />
          </Stack.Group>
        )}
        {/* The key closes these screens when the first pack arrives or the last one is removed. */}
        <Stack.Group navigationKey={String(isHomeReachable)}>
          <Stack.Screen name="Drill" component={DrillScreen} />
          <Stack.Screen name="Summary" component={SummaryScreen} options={{ animation: 'fade' }} />
          <Stack.Screen name="DraftRecovery" component={DraftRecoveryScreen} />
          <Stack.Screen name="ManageModules" component={ManageModulesScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Erase" component={EraseScreen} />
          <Stack.Screen name="ErrorLog" component={ErrorLogScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen
            name="Info"
            component={InfoScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
