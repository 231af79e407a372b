import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/Icon';
import { LIMITED_TEXT_SCALE, Typography } from '@/components/ui/Typography';
import { useCaseloadTitle } from '@/hooks/useCaseloadTitle';
import { useTheme } from '@/hooks/useTheme';
import { HomeScreen } from '@/screens/HomeScreen';
import { ProgressScreen } from '@/screens/ProgressScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { StudentsScreen } from '@/screens/StudentsScreen';

import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();
const TAB_BAR_HEIGHT = 60;

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home', inactive: 'home-outline' },
  Students: { active: 'people', inactive: 'people-outline' },
  Progress: { active: 'stats-chart', inactive: 'stats-chart-outline' },
  Settings: { active: 'settings', inactive: 'settings-outline' },
};

export function TabNavigator() {
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const caseloadTitle = useCaseloadTitle();
  const getLabel = (name: keyof TabParamList) => (name === 'Students' ? caseloadTitle : name);
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: getLabel(route.name),
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [
          tw`border-line bg-page pt-1`,
          { height: TAB_BAR_HEIGHT + bottom, elevation: 0 },
        ],
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? 'active' : 'inactive']}
            size={24}
            tone={focused ? 'success' : 'secondary'}
          />
        ),
        tabBarLabel: ({ focused }) => (
          <Typography
            variant={focused ? 'captionStrong' : 'caption'}
            tone={focused ? 'success' : 'secondary'}
            maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
          >
            {getLabel(route.name)}
          </Typography>
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Students" component={StudentsScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
