import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import type { LevelProgress } from '@/domain/advancement';
import { describeLevelChange } from '@/domain/recommendation';
import { STEP_IDS, STEPS, type StepId } from '@/domain/steps';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useRecordMutation } from '@/hooks/useRecords';
import { changeLevel, type HistoryKey } from '@/services/level-progress';

import { STATE_BADGES } from './LevelCard';

interface ChangeLevelSheetProps {
  historyKey: HistoryKey;
  progress: LevelProgress;
  onClose: () => void;
}

export function ChangeLevelSheet({ historyKey, progress, onClose }: ChangeLevelSheetProps) {
  const requestConfirmation = useConfirmation();
  const levelChange = useRecordMutation((services, stepId: StepId) =>
    changeLevel(services, historyKey, stepId),
  );

  async function selectStep(stepId: StepId): Promise<void> {
    const message = describeLevelChange(progress, stepId);
    const title = `Change to ${STEPS[stepId].label}?`;
    if (
      message === null ||
      (await requestConfirmation({ title, message, confirmLabel: 'Change level' }))
    ) {
      levelChange.mutate(stepId, { onSuccess: onClose });
    }
  }

  return (
    <Sheet label="Change level" onClose={onClose}>
      <View>
        <Typography variant="title" role="heading">
          Change level
        </Typography>
        <Typography variant="small" tone="secondary">
          The level you pick becomes the recommended one.
        </Typography>
      </View>
      <View>
        {STEP_IDS.map((stepId) => (
          <ListRow
            key={stepId}
            title={STEPS[stepId].label}
            value={STATE_BADGES[progress.states[stepId]].label}
            trailingIcon={stepId === progress.activeStepId ? 'checkmark' : 'chevron-forward'}
            onPress={() => void selectStep(stepId)}
          />
        ))}
      </View>
    </Sheet>
  );
}
