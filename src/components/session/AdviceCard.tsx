import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card, type CardVariant } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { ScaleTransition } from '@/components/ui/ScaleTransition';
import { Typography } from '@/components/ui/Typography';
import { IMAGES } from '@/constants/images';
import type { ColorToken } from '@/constants/theme';
import type { Recommendation } from '@/domain/advancement';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { SessionCompletion } from '@/hooks/useSessionCompletion';
import { useEffectiveWidth } from '@/hooks/useEffectiveWidth';
import { useTheme } from '@/hooks/useTheme';

const ROW_MIN_WIDTH = 280;

const STYLES: Record<Recommendation, { variant: CardVariant; tone: ColorToken; icon: IconName }> = {
  advance: { variant: 'success', tone: 'success', icon: 'arrow-up-circle' },
  stay: { variant: 'outlined', tone: 'ink', icon: 'repeat' },
  stepBack: { variant: 'warning', tone: 'warning', icon: 'arrow-undo-circle' },
};

export function AdviceCard({
  completion,
  hasRewards,
}: {
  completion: SessionCompletion;
  hasRewards: boolean;
}) {
  const { tw } = useTheme();
  const isStacked = useEffectiveWidth() < ROW_MIN_WIDTH;
  const { advice } = completion;
  useAnnouncement(advice ? `${advice.title}. ${advice.reason}` : null);
  if (!advice) return null;

  const { recommendation, stepBackStepId } = advice;
  const { variant, tone, icon } = STYLES[recommendation];
  return (
    <Card variant={variant}>
      <View style={tw.style('gap-3', isStacked ? 'items-start' : 'flex-row items-center')}>
        <ScaleTransition initialScale={recommendation === 'advance' ? 0.3 : 1}>
          {hasRewards && recommendation !== 'stepBack' ? (
            <Picture source={IMAGES.finch} size={52} />
          ) : (
            <Icon name={icon} size={32} tone={tone} />
          )}
        </ScaleTransition>
        <View style={tw`max-w-full shrink gap-0.5`}>
          <Typography variant="cardTitle" tone={tone} role="heading">
            {advice.title}
          </Typography>
          <Typography variant="small" tone={tone === 'ink' ? 'secondary' : tone}>
            {advice.reason}
          </Typography>
        </View>
      </View>
      {stepBackStepId !== null && (
        <Button
          label="Save and step back"
          variant="outline"
          size="small"
          isDisabled={completion.isBusy}
          onPress={() => void completion.saveAndStepBack(advice, stepBackStepId)}
          style={tw`border-warning-line bg-card`}
        />
      )}
    </Card>
  );
}
