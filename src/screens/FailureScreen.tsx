import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { COLUMN_CLASSES, Screen } from '@/components/ui/Screen';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useTheme } from '@/hooks/useTheme';
import type { DatabaseOpenError } from '@/services/startup';

export type FailureReason = DatabaseOpenError['reason'] | 'crash';

const FAILURES: Record<FailureReason, { title: string; message: string }> = {
  crash: {
    title: 'Something went wrong',
    message: 'Your saved sessions are safe, and a session in progress will be offered again.',
  },
  corrupt: {
    title: 'Your records can’t be read',
    message:
      'The file that holds them is damaged. You can start over, then restore a backup from Settings.',
  },
  newerVersion: {
    title: 'Fivefinch needs an update',
    message:
      'Your records were saved by a newer version. Update the app to open them. Nothing was changed.',
  },
  unavailable: {
    title: 'Fivefinch couldn’t start',
    message: 'Check that the phone has free space, then try again. Nothing was changed.',
  },
};

const START_OVER_CONFIRMATION = {
  title: 'Start over?',
  message:
    'Fivefinch opens with no records. The damaged file is set aside on this phone, not deleted.',
  confirmLabel: 'Start over',
  isDestructive: true,
};

interface FailureScreenProps {
  reason: FailureReason;
  onRetry: () => void;
  onStartOver?: () => void;
}

/** Shown outside the navigator: after a crash, or when the app cannot open its data. */
export function FailureScreen({ reason, onRetry, onStartOver }: FailureScreenProps) {
  const { tw } = useTheme();
  const requestConfirmation = useConfirmation();

  async function confirmStartOver(): Promise<void> {
    if (await requestConfirmation(START_OVER_CONFIRMATION)) onStartOver?.();
  }

  return (
    <Screen>
      <ScrollView contentContainerStyle={tw`${COLUMN_CLASSES} grow justify-center py-6`}>
        <EmptyState isError illustration="construct-outline" {...FAILURES[reason]}>
          <Button label="Try again" onPress={onRetry} />
          {reason === 'corrupt' && (
            <Button
              label="Start over with no records"
              variant="plainDanger"
              onPress={() => void confirmStartOver()}
            />
          )}
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}
