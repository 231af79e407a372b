import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { ScaleTransition } from '@/components/ui/ScaleTransition';
import { Typography } from '@/components/ui/Typography';
import { MOTION_MS } from '@/constants/theme';
import type { DrillAudio } from '@/hooks/drill/useDrillAudio';
import type { DrillSession } from '@/hooks/drill/useDrillSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

export interface CardSurfaceProps {
  session: DrillSession;
  audio: DrillAudio;
  topicLabel: string | null;
  counterLabel: string;
  /** Takes the place of both labels. */
  warningLabel?: string;
}

const NO_AUDIO_TEXT = 'No audio for this one';

export function CardSurface({
  session,
  audio,
  topicLabel,
  counterLabel,
  warningLabel = audio.hasModelFailed ? NO_AUDIO_TEXT : undefined,
  children,
}: CardSurfaceProps & { children: ReactNode }) {
  const { tw, colors, moduleColors } = useTheme();
  const isPictureCard = session.profile.card === 'picture';
  const badgeVariant = isPictureCard ? 'onCard' : 'muted';
  useAnnouncement(warningLabel ?? null);

  return (
    <LinearGradient
      colors={
        isPictureCard
          ? moduleColors[session.plan.moduleId].cardGradient
          : [colors.panel, colors.panel]
      }
      style={tw.style(
        'flex-1 overflow-hidden rounded-[28px] p-3.5',
        !isPictureCard && 'border border-line',
      )}
    >
      <View style={tw`flex-row items-center justify-between gap-2`}>
        {warningLabel === undefined ? (
          <>
            <View>
              {topicLabel !== null && <Badge label={topicLabel} variant={badgeVariant} />}
            </View>
            <Badge label={counterLabel} variant={badgeVariant} />
          </>
        ) : (
          <Badge label={warningLabel} icon="alert-circle-outline" variant="warning" />
        )}
      </View>
      <ScaleTransition
        transitionKey={session.trialIndex}
        initialScale={0.94}
        durationMs={MOTION_MS.fast}
        style={tw`flex-1`}
      >
        {children}
      </ScaleTransition>
      {audio.cueText !== null && (
        <ScaleTransition
          transitionKey={audio.cueText}
          initialScale={0.9}
          style={tw`absolute inset-x-2 top-2 min-h-9 justify-center rounded-[20px] bg-ink`}
        >
          <Typography variant="cardTitle" tone="page" isCentered>
            {audio.cueText}
          </Typography>
        </ScaleTransition>
      )}
    </LinearGradient>
  );
}
