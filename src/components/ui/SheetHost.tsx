import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { useSheetStore } from '@/store/sheet-store';

/** Android has no modal flag for views, so the screens are hidden from TalkBack under a sheet. */
export function SheetHost({ children }: { children: ReactNode }) {
  const { tw } = useTheme();
  const isSheetOpen = useSheetStore(({ openSheetCount }) => openSheetCount > 0);
  return (
    <BottomSheetModalProvider>
      <View
        collapsable={false}
        importantForAccessibility={isSheetOpen ? 'no-hide-descendants' : 'auto'}
        style={tw`flex-1`}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}
