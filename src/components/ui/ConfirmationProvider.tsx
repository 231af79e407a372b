import { useCallback, useState, type ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { ConfirmationContext, type Confirmation } from '@/hooks/useConfirmation';
import { useTheme } from '@/hooks/useTheme';

import { Button } from './Button';
import { ScaleTransition } from './ScaleTransition';
import { LIMITED_TEXT_SCALE, TextScaleLimitContext, Typography } from './Typography';

/** Leaves room for the message above both buttons on a small phone. */
const DIALOG_TEXT_SCALE = 1.5;

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  resolve,
}: PendingConfirmation) {
  const { tw } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => resolve(false)}
    >
      <View style={tw`flex-1 items-center justify-center bg-scrim px-5 py-8`}>
        <ScaleTransition
          initialScale={0.94}
          style={tw`max-h-full w-full max-w-[400px] rounded-3xl border border-line bg-card`}
        >
          <TextScaleLimitContext value={DIALOG_TEXT_SCALE}>
            <ScrollView style={tw`grow-0`} contentContainerStyle={tw`gap-2 px-6 pt-6`}>
              <Typography variant="title" role="heading" maxFontSizeMultiplier={LIMITED_TEXT_SCALE}>
                {title}
              </Typography>
              <Typography tone="secondary">{message}</Typography>
            </ScrollView>
            <View style={tw`gap-1 px-6 pb-3 pt-5`}>
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                onPress={() => resolve(true)}
              />
              <Button label={cancelLabel} variant="plain" onPress={() => resolve(false)} />
            </View>
          </TextScaleLimitContext>
        </ScaleTransition>
      </View>
    </Modal>
  );
}

export function ConfirmationProvider({ children }: { children: ReactNode }) {
  const [pendingConfirmation, setPendingConfirmation] = useState<PendingConfirmation | null>(null);
  const requestConfirmation = useCallback(async (confirmation: Confirmation) => {
    const isConfirmed = await new Promise<boolean>((resolve) =>
      setPendingConfirmation({ ...confirmation, resolve }),
    );
    setPendingConfirmation(null);
    return isConfirmed;
  }, []);
  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pendingConfirmation && <ConfirmationDialog {...pendingConfirmation} />}
    </ConfirmationContext>
  );
}
