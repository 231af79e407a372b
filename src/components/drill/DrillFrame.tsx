import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COLUMN_CLASSES, Screen } from '@/components/ui/Screen';
import { LIMITED_TEXT_SCALE, TextScaleLimitContext } from '@/components/ui/Typography';
import { useDrillLayout } from '@/hooks/drill/useDrillLayout';
import type { DrillSession } from '@/hooks/drill/useDrillSession';
import { useTheme } from '@/hooks/useTheme';

import { PauseSheet } from './PauseSheet';
import { SessionToolbar } from './SessionToolbar';

/** Never scrolls: the card takes the height that the controls leave. */
export function DrillFrame({ session, children }: { session: DrillSession; children: ReactNode }) {
  const { tw } = useTheme();
  const { isCompact, isTablet } = useDrillLayout();
  const isFocused = useIsFocused();
  return (
    <Screen>
      <TextScaleLimitContext value={LIMITED_TEXT_SCALE}>
        <View
          style={tw.style(
            COLUMN_CLASSES,
            'flex-1 pt-2',
            isCompact ? 'gap-2' : 'gap-3',
            isTablet && 'max-w-[760px] gap-4',
          )}
        >
          <SessionToolbar
            store={session.store}
            plan={session.plan}
            onPause={session.pauseSession}
          />
          {children}
        </View>
      </TextScaleLimitContext>
      {session.isPauseSheetOpen && isFocused && <PauseSheet session={session} />}
    </Screen>
  );
}
