import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { ScaleTransition } from '@/components/ui/ScaleTransition';
import { Typography } from '@/components/ui/Typography';
import { IMAGES } from '@/constants/images';
import { formatCount, formatTries } from '@/domain/text';
import { useTheme } from '@/hooks/useTheme';

const TRIES_PER_STAR = 10;
const SLOT_COUNT = 5;
const STAR_SIZE = 24;

/** Each full row of five stars becomes a count. */
const Stars = memo(function Stars({ starCount }: { starCount: number }) {
  const { tw } = useTheme();
  const bankedCount = Math.max(0, Math.ceil(starCount / SLOT_COUNT) - 1) * SLOT_COUNT;
  return (
    <>
      <ScaleTransition transitionKey={starCount} initialScale={1.8} style={tw`mr-1`}>
        <Picture source={IMAGES.finch} size={32} />
      </ScaleTransition>
      {bankedCount > 0 && (
        <Typography variant="smallStrong" tone="warning">{`${bankedCount} +`}</Typography>
      )}
      {Array.from({ length: SLOT_COUNT }, (_, slotIndex) =>
        bankedCount + slotIndex < starCount ? (
          <ScaleTransition key={slotIndex} transitionKey={bankedCount} initialScale={2.4}>
            <Picture source={IMAGES.star} size={STAR_SIZE} />
          </ScaleTransition>
        ) : (
          <Icon key={slotIndex} name="star" size={STAR_SIZE} tone="line" />
        ),
      )}
    </>
  );
});

/** A star per ten tries, whatever their scores. */
export function RewardRow({ attemptedCount }: { attemptedCount: number }) {
  const { tw } = useTheme();
  const starCount = Math.floor(attemptedCount / TRIES_PER_STAR);
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatCount(starCount, 'star')}, ${formatTries(attemptedCount)}`}
      style={tw`h-8 flex-row items-center justify-center gap-1`}
    >
      <Stars starCount={starCount} />
      <Typography variant="smallStrong" tone="secondary" isTabular style={tw`ml-1.5`}>
        {formatTries(attemptedCount)}
      </Typography>
    </View>
  );
}
