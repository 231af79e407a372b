import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationProvider } from '@/components/ui/ConfirmationProvider';
import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { FlashHost } from '@/components/ui/FlashHost';
import { SheetHost } from '@/components/ui/SheetHost';
import { FontScaleContext } from '@/components/ui/Typography';
import { useLaunch } from '@/hooks/useLaunch';
import { ServicesContext } from '@/hooks/useServices';
import { ThemeContext, THEMES } from '@/hooks/useTheme';
import { RootNavigator } from '@/navigation/RootNavigator';
import { FailureScreen } from '@/screens/FailureScreen';
import { logError } from '@/services/error-log';
import type { Platform } from '@/services/platform';

const FONT_FILES = {
  Nunito_800ExtraBold,
  Figtree_400Regular,
  Figtree_500Medium,
  Figtree_700Bold,
  ...Ionicons.font,
};

function AppContent({ platform }: { platform: Platform }) {
  const { state, relaunch, startOver } = useLaunch(platform);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isLoading = state.status === 'loading' || !(areFontsLoaded || fontError);
  useEffect(() => {
    if (!isLoading) void hideAsync();
  }, [isLoading]);

  if (isLoading) return null;
  if (state.status === 'failed')
    return <FailureScreen reason={state.reason} onRetry={relaunch} onStartOver={startOver} />;
  return (
    <CrashBoundary
      fallback={<FailureScreen reason="crash" onRetry={relaunch} />}
      onCrash={(error) => void logError(state.services, 'crash', error)}
    >
      <ServicesContext value={state.services}>
        <QueryClientProvider client={state.queryClient}>
          <SheetHost>
            <RootNavigator drafts={state.drafts} />
          </SheetHost>
        </QueryClientProvider>
      </ServicesContext>
    </CrashBoundary>
  );
}

export function App({ platform }: { platform: Platform }) {
  const theme = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const { fontScale } = useWindowDimensions();
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);
  return (
    <ThemeContext value={theme}>
      <FontScaleContext value={fontScale}>
        <GestureHandlerRootView style={theme.tw`flex-1 bg-page`}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar style="auto" />
            <ConfirmationProvider>
              <AppContent platform={platform} />
            </ConfirmationProvider>
            <FlashHost />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </FontScaleContext>
    </ThemeContext>
  );
}
