import { useState } from 'react';

import { flashError } from '@/lib/flash';
import { getRecordingUri } from '@/services/recordings';

import { useClipPlayer } from './useClipPlayer';
import { useServices } from './useServices';

export function reportUnplayableRecording(): void {
  flashError('That recording can’t be played.');
}

/** Plays kept recordings, one at a time. */
export function useRecordingPlayback() {
  const services = useServices();
  const player = useClipPlayer();
  const [playingPath, setPlayingPath] = useState<string | null>(null);

  async function togglePlayback(recordingPath: string): Promise<void> {
    if (recordingPath === playingPath) return player.stop();
    setPlayingPath(recordingPath);
    const result = await player.playClips([
      { uri: getRecordingUri(services, recordingPath), volume: 1 },
    ]);
    setPlayingPath((path) => (path === recordingPath ? null : path));
    if (result === 'failed') reportUnplayableRecording();
  }

  return {
    playingPath,
    togglePlayback: (recordingPath: string) => void togglePlayback(recordingPath),
  };
}
