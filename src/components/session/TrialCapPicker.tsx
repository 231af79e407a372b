import { BottomSheetTextInput } from '@gorhom/bottom-sheet';

import { Section } from '@/components/ui/Section';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { MAX_TRIAL_CAP } from '@/domain/session';
import { parseTrialCap } from '@/domain/session-setup';
import type { StepId } from '@/domain/steps';

/** Null for no limit, a preset number, or the text typed under "Other". */
export type TrialCapChoice = null | number | string;

interface TrialCapPickerProps {
  stepId: StepId;
  value: TrialCapChoice;
  onChange: (choice: TrialCapChoice) => void;
}

export function TrialCapPicker({ stepId, value, onChange }: TrialCapPickerProps) {
  const isBombardment = stepId === 'bombard';
  const isCustom = typeof value === 'string';
  const presets = isBombardment ? [20, 40, 60] : [20, 50, 100];
  const options: SegmentOption<TrialCapChoice>[] = [
    { value: null, label: 'No limit' },
    ...presets.map((preset) => ({ value: preset, label: String(preset) })),
    { value: isCustom ? value : '', label: 'Other' },
  ];
  const isInvalid = isCustom && value !== '' && parseTrialCap(value) === undefined;
  return (
    <>
      <Section title="Stop after">
        <SegmentedControl label="Stop after" options={options} value={value} onChange={onChange} />
      </Section>
      {isCustom && (
        <TextField
          label={isBombardment ? 'Number of words' : 'Number of tries'}
          placeholder={`1 to ${MAX_TRIAL_CAP}`}
          value={value}
          onChangeText={onChange}
          errorMessage={isInvalid ? `Enter a whole number from 1 to ${MAX_TRIAL_CAP}.` : undefined}
          inputMode="numeric"
          returnKeyType="done"
          autoFocus
          InputComponent={BottomSheetTextInput}
        />
      )}
    </>
  );
}
