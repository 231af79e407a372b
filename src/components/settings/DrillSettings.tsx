import { View } from 'react-native';
import { useStore } from 'zustand';

import { Section } from '@/components/ui/Section';
import { MAX_AUTO_ADVANCE_MS, MIN_THRESHOLD_PERCENT } from '@/domain/settings';
import { useClipPlayer } from '@/hooks/useClipPlayer';
import { useActivePack } from '@/hooks/usePacks';
import { useServices } from '@/hooks/useServices';
import { useUpdateSettings } from '@/hooks/useSettings';
import { getPackFileUri } from '@/services/packs/pack-repository';

import { SliderRow } from './SliderRow';
import { SwitchRow } from './SwitchRow';

function formatPercent(value: number): string {
  return `${value}%`;
}

function formatDelay(delayMs: number): string {
  return delayMs === 0 ? 'None' : `${delayMs / 1000} s`;
}

export function DrillSettings() {
  const services = useServices();
  const settings = useStore(services.settingsStore);
  const updateSettings = useUpdateSettings();
  const pack = useActivePack();
  const player = useClipPlayer();

  function playVolumeSample(percent: number): void {
    if (!pack) return;
    void player.playClips([
      { uri: getPackFileUri(services, pack, pack.prompts.volumeSample), volume: percent / 100 },
    ]);
  }

  return (
    <Section title="During a drill">
      <View>
        <SwitchRow
          title="Voice prompts"
          subtitle={
            settings.voicePrompts
              ? 'On: the model plays with each card'
              : 'Off: the model plays when you tap'
          }
          value={settings.voicePrompts}
          onChange={(voicePrompts) => updateSettings({ voicePrompts })}
        />
        <SliderRow
          title="Prompt voice volume"
          value={Math.round(settings.promptVolume * 100)}
          minimum={0}
          maximum={100}
          step={5}
          formatValue={formatPercent}
          onChange={(percent) => updateSettings({ promptVolume: percent / 100 })}
          onRelease={playVolumeSample}
        />
        <SliderRow
          title="Auto-advance delay"
          value={settings.autoAdvanceMs}
          minimum={0}
          maximum={MAX_AUTO_ADVANCE_MS}
          step={250}
          formatValue={formatDelay}
          onChange={(autoAdvanceMs) => updateSettings({ autoAdvanceMs })}
        />
        <SliderRow
          title="Advancement threshold"
          value={settings.masteryThreshold}
          minimum={MIN_THRESHOLD_PERCENT}
          maximum={100}
          step={5}
          formatValue={formatPercent}
          onChange={(masteryThreshold) => updateSettings({ masteryThreshold })}
        />
        <SwitchRow
          title="Keep recordings"
          subtitle={
            settings.keepRecordings
              ? 'On: saved with the session'
              : 'Off: deleted when the session ends'
          }
          value={settings.keepRecordings}
          onChange={(keepRecordings) => updateSettings({ keepRecordings })}
        />
      </View>
    </Section>
  );
}
