import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useDrillLayout } from '@/hooks/drill/useDrillLayout';
import type { SessionCompletion } from '@/hooks/useSessionCompletion';
import { useTheme } from '@/hooks/useTheme';

interface CompletionButtonsProps {
  completion: SessionCompletion;
  /** False when another button above these is the main action. */
  isMainAction?: boolean;
}

/** The notices sit here, beside Save, so that no scroll position can hide them. */
export function CompletionButtons({ completion, isMainAction = true }: CompletionButtonsProps) {
  const { tw } = useTheme();
  const { isCompact } = useDrillLayout();
  const { advice, canSave, hasSaveFailed, isBusy } = completion;
  return (
    <>
      {hasSaveFailed ? (
        <Notice
          variant="error"
          text="The session couldn’t be saved, but it is still here. Check that the phone has free space."
        />
      ) : (
        advice?.restartsCount && (
          <Notice
            variant="warning"
            text="Saving this session restarts the count of sessions in a row."
          />
        )
      )}
      <View style={tw.style('gap-2', isCompact && 'flex-row-reverse')}>
        {canSave && (
          <Button
            label={hasSaveFailed ? 'Retry' : 'Save'}
            variant={isMainAction ? 'primary' : 'outline'}
            isBusy={isBusy}
            onPress={completion.save}
            style={tw`grow-3`}
          />
        )}
        <Button
          label="Discard"
          variant={canSave ? 'plain' : 'outline'}
          size={canSave ? 'small' : 'large'}
          isDisabled={isBusy}
          onPress={() => void completion.discard()}
          style={tw`grow`}
        />
      </View>
    </>
  );
}
