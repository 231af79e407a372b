import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { FlatList, KeyboardAvoidingView, ScrollView, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { LIMITED_TEXT_SCALE, TextScaleLimitContext } from './Typography';

export const MAX_COLUMN_WIDTH = 640;
/** Centers content on a tablet, inside the page gutter. */
export const COLUMN_CLASSES = `w-full max-w-[${MAX_COLUMN_WIDTH}px] self-center px-5`;

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  background?: ColorToken;
  children: ReactNode;
}

/** Keeps its content clear of the status bar, the home indicator and the keyboard. */
export function Screen({ header, footer, background = 'page', children }: ScreenProps) {
  const { tw, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[tw`flex-1`, safeAreaStyle, { backgroundColor: colors[background] }]}>
      <KeyboardAvoidingView behavior="padding" style={tw`flex-1`}>
        {header}
        {children}
        {footer ? (
          <View style={tw`${COLUMN_CLASSES} gap-2 py-3`}>
            <TextScaleLimitContext value={LIMITED_TEXT_SCALE}>{footer}</TextScaleLimitContext>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

export function ScreenScroll({ hero, children }: { hero?: ReactNode; children: ReactNode }) {
  const { tw } = useTheme();
  return (
    <ScrollView
      style={tw`flex-1`}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      bounces={!hero}
      tabIndex={0}
    >
      {hero}
      <View style={tw`${COLUMN_CLASSES} gap-3.5 pb-6 ${hero ? 'pt-4' : 'pt-1'}`}>{children}</View>
    </ScrollView>
  );
}

export function ScreenList<Item>({ contentContainerStyle, ...listProps }: FlatListProps<Item>) {
  const { tw } = useTheme();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={5}
      tabIndex={0}
      {...listProps}
      style={tw`flex-1`}
      contentContainerStyle={[tw`${COLUMN_CLASSES} pb-6 pt-1`, contentContainerStyle]}
    />
  );
}
