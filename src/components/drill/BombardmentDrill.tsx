import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ScalingPressable } from '@/components/ui/ScalingPressable';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { countScores } from '@/domain/accuracy';
import { formatCount } from '@/domain/text';
import { useBombardmentDrill } from '@/hooks/drill/useBombardmentDrill';
import { useDrillLayout } from '@/hooks/drill/useDrillLayout';
import type { DrillSession } from '@/hooks/drill/useDrillSession';
import { useTheme } from '@/hooks/useTheme';

import { ControlDisc } from './ControlDisc';
import { StimulusCard } from './StimulusCard';
import { StimulusPicture } from './StimulusPicture';

const RATE_OPTIONS = [
  { value: 0.75, label: '0.75×' },
  { value: 1, label: '1×' },
];
const STRIP_OFFSETS = [-2, -1, 0, 1, 2];

function PictureStrip({ session }: { session: DrillSession }) {
  const { tw, moduleColors } = useTheme();
  const activeStyle = { borderColor: moduleColors[session.plan.moduleId].accent };
  return (
    <View aria-hidden style={tw`flex-row justify-center gap-2.5`}>
      {STRIP_OFFSETS.map((offset) => {
        const trialIndex = session.trialIndex + offset;
        return (
          <View
            key={trialIndex}
            style={[
              tw.style(
                'h-13 w-13 rounded-[14px] border-2 border-muted bg-muted p-1',
                (offset > 0 || trialIndex < 0) && 'opacity-40',
              ),
              offset === 0 && activeStyle,
            ]}
          >
            {trialIndex >= 0 && (
              <StimulusPicture
                pack={session.pack}
                stimulus={session.getStimulus(trialIndex)}
                style={tw`flex-1`}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

export function BombardmentDrill({ session }: { session: DrillSession }) {
  const { tw } = useTheme();
  const { isCompact } = useDrillLayout();
  const drill = useBombardmentDrill(session);
  const { isRunning } = session;
  const { heardCount } = countScores(session.state.trials);
  return (
    <>
      <StimulusCard
        session={session}
        audio={drill.audio}
        topicLabel={isRunning ? 'Just listen' : 'Paused'}
        counterLabel={`${formatCount(heardCount, 'word')} heard`}
      />
      {!isCompact && <PictureStrip session={session} />}
      <View style={tw`flex-row items-center gap-2.5 pb-3 pt-1`}>
        <View style={tw`flex-1`}>
          <SegmentedControl
            label="Speed"
            options={RATE_OPTIONS}
            value={drill.rate}
            onChange={drill.setRate}
          />
        </View>
        <ScalingPressable
          aria-label={isRunning ? 'Pause the words' : 'Play the words'}
          onPress={drill.togglePlayback}
        >
          <ControlDisc
            icon={isRunning ? 'pause' : 'play'}
            variant="filled"
            size={isCompact ? 60 : 80}
          />
        </ScalingPressable>
        <View style={tw`flex-1`}>
          <Button label="Finish" variant="outline" size="small" onPress={session.endSession} />
        </View>
      </View>
    </>
  );
}
