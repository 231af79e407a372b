import { useState } from 'react';
import { View } from 'react-native';

import { StimulusPicture } from '@/components/drill/StimulusPicture';
import { PastelTile } from '@/components/modules/PastelTile';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { Section } from '@/components/ui/Section';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import { STEP_DESCRIPTIONS } from '@/constants/wording';
import { hasPendingCount } from '@/domain/advancement';
import { AUDIENCE_PROFILES, type Audience } from '@/domain/audience';
import { SESSION_MINUTES, SUGGESTED_TRIAL_CAPS, type SessionSnapshot } from '@/domain/session';
import { describeQualification, describeShortCap, parseTrialCap } from '@/domain/session-setup';
import { getItemNoun } from '@/domain/session-wording';
import { STEPS } from '@/domain/steps';
import { useInstalledPack, useStepStimuli } from '@/hooks/usePacks';
import { useModuleHistory } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';
import { getStartIndex, planSession, type SessionTarget } from '@/services/sessions';

import { MinutesPicker } from './MinutesPicker';
import { TrialCapPicker, type TrialCapChoice } from './TrialCapPicker';

const AUDIENCE_OPTIONS: SegmentOption<Audience>[] = [
  { value: 'child', label: 'A child' },
  { value: 'adult', label: 'An adult' },
];

interface SessionSetupSheetProps {
  target: SessionTarget;
  onStart: (snapshot: SessionSnapshot) => void;
  onClose: () => void;
}

function SessionSetupForm({ target, onStart }: Omit<SessionSetupSheetProps, 'onClose'>) {
  const { tw } = useTheme();
  const services = useServices();
  const { student, moduleId, stepId } = target;
  const [audience, setAudience] = useState(target.audience);
  const [plannedMinutes, setPlannedMinutes] = useState<number>(SESSION_MINUTES[0]);
  const [capChoice, setCapChoice] = useState<TrialCapChoice>(SUGGESTED_TRIAL_CAPS[stepId] ?? null);
  const pack = useInstalledPack(moduleId);
  const stimuliQuery = useStepStimuli(moduleId, stepId, AUDIENCE_PROFILES[audience].ageGroup);
  const progress = useModuleHistory(student?.id, moduleId).data?.progress;
  const isMuted =
    useSetting('promptVolume') === 0 && (stepId === 'bombard' || stepId === 'discrim');

  const stimulusCount = stimuliQuery.data?.length ?? 0;
  const startIndex = stimulusCount > 0 ? getStartIndex(services, target, stimulusCount) : 0;
  const firstStimulus = stimuliQuery.data?.[startIndex];
  const trialCap = typeof capChoice === 'string' ? parseTrialCap(capChoice) : capChoice;
  const shortCapWarning =
    progress && describeShortCap(stepId, trialCap ?? null, hasPendingCount(progress, stepId));
  const position = `${startIndex === 0 ? 'Starts' : 'Picks up'} at ${getItemNoun(stepId)} ${startIndex + 1} of ${stimulusCount}`;

  function startSession(): void {
    if (trialCap === undefined) return;
    onStart(
      planSession(services, { ...target, audience, plannedMinutes, trialCap, stimulusCount }),
    );
  }

  return (
    <>
      <View style={tw`flex-row items-center gap-3`}>
        <PastelTile moduleId={moduleId} style={tw`h-13 w-13 rounded-[14px]`}>
          {pack && firstStimulus && (
            <StimulusPicture pack={pack} stimulus={firstStimulus} style={tw`h-10 w-10`} />
          )}
        </PastelTile>
        <View style={tw`flex-1`}>
          {student && (
            <Typography variant="overline" tone="secondary" numberOfLines={1}>
              {student.name}
            </Typography>
          )}
          <Typography variant="title" role="heading">
            {STEPS[stepId].label}
          </Typography>
          <Typography variant="small" tone="secondary">
            {stimulusCount > 1 ? position : STEP_DESCRIPTIONS[stepId]}
          </Typography>
        </View>
      </View>
      {student === null && (
        <Section title="Who is practicing?">
          <SegmentedControl
            label="Who is practicing?"
            options={AUDIENCE_OPTIONS}
            value={audience}
            onChange={setAudience}
          />
        </Section>
      )}
      <MinutesPicker value={plannedMinutes} onChange={setPlannedMinutes} />
      <TrialCapPicker stepId={stepId} value={capChoice} onChange={setCapChoice} />
      {shortCapWarning ? (
        <Notice variant="warning" text={shortCapWarning} />
      ) : (
        <Typography variant="small" tone="secondary">
          {student ? describeQualification(stepId) : 'Quick practice saves nothing.'}
        </Typography>
      )}
      {isMuted && (
        <Notice
          variant="warning"
          text="The prompt voice volume is at zero, so there will be nothing to hear. Turn it up in Settings."
        />
      )}
      {stimuliQuery.isError ? (
        <QueryPlaceholder queries={[stimuliQuery]} />
      ) : (
        <Button
          label="Start"
          icon="play"
          isDisabled={stimulusCount === 0 || trialCap === undefined}
          onPress={startSession}
        />
      )}
    </>
  );
}

export function SessionSetupSheet({ onClose, ...formProps }: SessionSetupSheetProps) {
  return (
    <Sheet label="Session length" onClose={onClose}>
      <SessionSetupForm {...formProps} />
    </Sheet>
  );
}
