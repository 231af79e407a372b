import { useCallback, useState, type ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { ConfirmationContext, type Confirmation } from '@/hooks/useConfirmation';
import { useTheme } from '@/hooks/useTheme';

import { Button } from './Button';
import { ScaleTransition } from './ScaleTransition';
import { Typography } from './Typography';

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
      <View style={tw`flex-1 items-center justify-center bg-scrim px-5 py-14`}>
        <ScaleTransition
          initialScale={0.94}
          style={tw`max-h-full w-full max-w-[400px] rounded-3xl border border-line bg-card`}
        >
          <ScrollView contentContainerStyle={tw`gap-2 px-6 pb-3 pt-6`}>
            <Typography variant="title" role="heading">
              {title}
            </Typography>
            <Typography tone="secondary" style={tw`mb-3`}>
              {message}
            </Typography>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => resolve(true)}
            />
            <Button label={cancelLabel} variant="plain" onPress={() => resolve(false)} />
          </ScrollView>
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
