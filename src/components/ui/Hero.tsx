import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';

import { COLUMN_CLASSES } from './Screen';

function HeroGradient({ style, children }: { style: StyleProp<ViewStyle>; children: ReactNode }) {
  const { tw, colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors['hero-start'], colors['hero-end']]}
      style={[tw`overflow-hidden bg-hero-start`, style]}
    >
      {children}
    </LinearGradient>
  );
}

export function HeroCard({ children }: { children: ReactNode }) {
  const { tw } = useTheme();
  return (
    <HeroGradient style={tw`gap-4 rounded-3xl p-5`}>
      <View
        style={tw`absolute -right-10 -top-12 h-52 w-52 rounded-full bg-hero-overlay opacity-40`}
      />
      {children}
    </HeroGradient>
  );
}

/** The top of a screen. Pass `HeroStatusBar` as that screen's header. */
export function HeroBanner({ children }: { children: ReactNode }) {
  const { tw } = useTheme();
  return (
    <HeroGradient style={tw`rounded-b-[28px]`}>
      <View style={tw`${COLUMN_CLASSES} gap-2.5 pb-6 pt-2`}>{children}</View>
    </HeroGradient>
  );
}

/** Keeps the status bar on green while the banner scrolls away. */
export function HeroStatusBar() {
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[tw`bg-hero-start`, { height: top, marginTop: -top }]}>
      {isFocused && <StatusBar style="light" />}
    </View>
  );
}
