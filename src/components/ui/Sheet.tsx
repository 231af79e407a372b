import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_MS } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { registerOpenSheet } from '@/store/sheet-store';

import { MAX_COLUMN_WIDTH } from './Screen';

const TOP_MARGIN = 12;
const ANIMATION_CONFIG = { duration: MOTION_MS.slow };

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close"
    />
  );
}

// The library's own background and handle are exposed to screen readers as sliders.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { tw } = useTheme();
  return <View style={[style, tw`rounded-t-[28px] bg-card`]} />;
}

/** iOS hides only the siblings of a modal view, so the flag goes on the navigator's sibling. */
function SheetContainer({ children }: { children?: ReactNode }) {
  const { tw } = useTheme();
  return (
    <View accessibilityViewIsModal pointerEvents="box-none" style={tw`absolute inset-0`}>
      {children}
    </View>
  );
}

function SheetHandle() {
  const { tw } = useTheme();
  return (
    <View style={tw`items-center py-2.5`}>
      <View style={tw`h-1 w-10 rounded-full bg-line`} />
    </View>
  );
}

interface SheetProps {
  label: string;
  /** Called when the user dismisses the sheet; the parent then stops rendering it. */
  onClose: () => void;
  /**
   * Rendered in a portal above the navigator, so navigation hooks do not work inside.
   * The portal updates one render late, so keep the state of a text field in a child.
   */
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Sheet({ label, onClose, children }: SheetProps) {
  const { tw } = useTheme();
  const { system } = useServices();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    isMountedRef.current = true;
    const modal = modalRef.current;
    // The sheet moves only for a keyboard that one of its own fields opened.
    Keyboard.dismiss();
    modal?.present();
    const unregisterSheet = registerOpenSheet();
    const releaseBackButton = system.interceptBackButton(() => closeSheet());
    return () => {
      isMountedRef.current = false;
      // An unmount alone leaves a sheet on screen when it has not finished opening.
      modal?.dismiss();
      unregisterSheet();
      releaseBackButton();
    };
  }, [system]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // The modal also reports the end of the closing animation that follows an unmount.
      onDismiss={() => isMountedRef.current && onClose()}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={SheetBackdrop}
      topInset={insets.top + TOP_MARGIN}
      keyboardBlurBehavior="restore"
      style={{ marginHorizontal: Math.max(0, (width - MAX_COLUMN_WIDTH) / 2) }}
      backgroundComponent={SheetBackground}
      containerComponent={SheetContainer}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={label}
          aria-modal
          onAccessibilityEscape={onClose}
          style={[tw`gap-4 px-5 pt-1`, { paddingBottom: insets.bottom + 16 }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
