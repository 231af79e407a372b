import { Controller, useWatch, type Control } from 'react-hook-form';

import { ModuleSwitch } from '@/components/modules/ModuleSwitch';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { Typography } from '@/components/ui/Typography';
import { AUDIENCES, type Audience } from '@/domain/audience';
import {
  countCharacters,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  studentInputSchema,
  toSearchName,
  type StudentInput,
} from '@/domain/student';
import { useCaseload } from '@/hooks/useRecords';

const AUDIENCE_CHOICES: Record<Audience, { label: string; description: string }> = {
  child: { label: 'A child', description: 'Big pictures and stars. You do the scoring.' },
  adult: { label: 'An adult', description: 'Large text and plain figures. You do the scoring.' },
  self: {
    label: 'Myself',
    description: 'Record yourself, compare with the model, and score your own tries.',
  },
};

function getFieldRules(fieldName: 'name' | 'notes') {
  const schema = studentInputSchema.shape[fieldName];
  return { validate: (value: string) => schema.safeParse(value).error?.issues[0]?.message };
}

interface StudentFieldsProps {
  control: Control<StudentInput>;
  /** Undefined for a new student. */
  studentId: string | undefined;
  onSubmit: () => void;
}

export function StudentFields({ control, studentId, onSubmit }: StudentFieldsProps) {
  const [name, audience] = useWatch({ control, name: ['name', 'audience'] });
  const otherEntries = (useCaseload().data ?? []).filter((entry) => entry.id !== studentId);
  const searchName = toSearchName(name);
  const namesake = otherEntries.find((entry) => entry.searchName === searchName);
  const isSelfTaken = audience !== 'self' && otherEntries.some((entry) => entry.isSelf);
  const audienceOptions = AUDIENCES.filter((value) => value !== 'self' || !isSelfTaken).map(
    (value) => ({ value, label: AUDIENCE_CHOICES[value].label }),
  );

  return (
    <>
      <Controller
        control={control}
        name="name"
        rules={getFieldRules('name')}
        render={({ field, fieldState }) => (
          <TextField
            label="Name"
            hint={`${countCharacters(field.value.trim())}/${MAX_NAME_LENGTH}`}
            placeholder={audience === 'self' ? 'Your first name' : 'First name and initial'}
            value={field.value}
            onChangeText={field.onChange}
            inputRef={field.ref}
            errorMessage={fieldState.error?.message}
            autoCapitalize="words"
            autoCorrect={false}
            autoComplete="off"
            returnKeyType="done"
            onSubmitEditing={onSubmit}
          />
        )}
      />
      {namesake && (
        <Notice
          variant="warning"
          text={`You already have someone with this name${namesake.archived ? ' in the archive' : ''}. You can still save.`}
        />
      )}
      <Section title="Who is this?">
        <Controller
          control={control}
          name="audience"
          render={({ field }) => (
            <SegmentedControl
              label="Who is this?"
              options={audienceOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Typography variant="small" tone="secondary">
          {AUDIENCE_CHOICES[audience].description}
        </Typography>
      </Section>
      <Section title="Sound to work on">
        <Controller
          control={control}
          name="activeModuleId"
          render={({ field }) => <ModuleSwitch value={field.value} onChange={field.onChange} />}
        />
      </Section>
      <Controller
        control={control}
        name="notes"
        rules={getFieldRules('notes')}
        render={({ field, fieldState }) => (
          <TextField
            label="Notes"
            hint={`${countCharacters(field.value.trim())}/${MAX_NOTES_LENGTH}`}
            placeholder="Optional: goals, cues that work"
            value={field.value}
            onChangeText={field.onChange}
            inputRef={field.ref}
            errorMessage={fieldState.error?.message}
            multiline
          />
        )}
      />
    </>
  );
}
