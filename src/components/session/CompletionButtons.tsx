import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { SessionCompletion } from '@/hooks/useSessionCompletion';

interface CompletionButtonsProps {
  completion: SessionCompletion;
  /** False when another button above these is the main action. */
  isMainAction?: boolean;
}

export function CompletionButtons({ completion, isMainAction = true }: CompletionButtonsProps) {
  const { canSave, hasSaveFailed, isBusy } = completion;
  const mainVariant = isMainAction ? 'primary' : 'outline';
  return (
    <>
      {hasSaveFailed && (
        <Notice
          variant="error"
          text="The session couldn’t be saved, but it is still here. Check that the phone has free space."
        />
      )}
      {canSave && (
        <Button
          label={hasSaveFailed ? 'Retry' : 'Save'}
          variant={mainVariant}
          isBusy={isBusy}
          onPress={completion.save}
        />
      )}
      <Button
        label="Discard"
        variant={canSave ? 'plain' : 'outline'}
        size={canSave ? 'small' : 'large'}
        isDisabled={isBusy}
        onPress={() => void completion.discard()}
      />
    </>
  );
}
