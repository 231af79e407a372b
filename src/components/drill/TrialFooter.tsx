import { memo } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { SCORE_STYLES, ScoreMark } from '@/components/ui/ScoreMark';
import { Typography } from '@/components/ui/Typography';
import { countAttempts, formatAccuracy, type Score, type ScoreCounts } from '@/domain/accuracy';
import type { ProductionDrillState } from '@/hooks/drill/useProductionDrill';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDrillLayout } from '@/hooks/drill/useDrillLayout';
import { useTheme } from '@/hooks/useTheme';

const SCORE_ORDER: Score[] = ['incorrect', 'approx', 'correct'];

interface FooterActionProps {
  label: string;
  icon: IconName;
  isDisabled?: boolean;
  isTrailing?: boolean;
  onPress: () => void;
}

const FooterAction = memo(function FooterAction({
  label,
  icon,
  isDisabled,
  isTrailing,
  onPress,
}: FooterActionProps) {
  const { tw } = useTheme();
  return (
    <PressableSurface
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={tw`h-12 min-w-14 items-center gap-1 ${isTrailing ? 'flex-row-reverse' : 'flex-row'}`}
    >
      <Icon name={icon} size={18} tone="secondary" />
      <Typography variant="smallStrong" tone="secondary">
        {label}
      </Typography>
    </PressableSurface>
  );
});

interface TrialFooterProps {
  drill: ProductionDrillState;
  counts: ScoreCounts;
  showsAccuracy: boolean;
}

export function TrialFooter({ drill, counts, showsAccuracy }: TrialFooterProps) {
  const { tw } = useTheme();
  const { isCompact } = useDrillLayout();
  const hasAttempts = countAttempts(counts) > 0;
  const countsLabel = `${counts.correctCount} correct, ${counts.approxCount} almost, ${counts.incorrectCount} incorrect`;
  useAnnouncement(hasAttempts ? countsLabel : null);
  return (
    <View style={tw`-mt-2 flex-row items-center justify-between`}>
      <FooterAction
        label="Undo"
        icon="arrow-undo-outline"
        isDisabled={!drill.canUndo}
        onPress={drill.undoTrial}
      />
      <View
        accessible
        role="img"
        aria-label={countsLabel}
        style={tw`flex-row items-center gap-2.5`}
      >
        {SCORE_ORDER.map((score) => (
          <View key={score} style={tw`flex-row items-center gap-0.5`}>
            <ScoreMark score={score} size={13} />
            <Typography variant="smallStrong" tone={SCORE_STYLES[score].tone} isTabular>
              {counts[`${score}Count`]}
            </Typography>
          </View>
        ))}
        {showsAccuracy && hasAttempts && !isCompact && (
          <Typography variant="smallStrong" isTabular>
            {formatAccuracy(counts)}
          </Typography>
        )}
      </View>
      <FooterAction
        label="Skip"
        icon="play-skip-forward-outline"
        isTrailing
        onPress={drill.skipTrial}
      />
    </View>
  );
}
