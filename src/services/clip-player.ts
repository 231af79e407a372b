import type { PlaybackAdapter, PlaybackResult } from './platform';

export interface Clip {
  uri: string;
  volume: number;
  rate: number;
  /** Silence before the clip. */
  delayMs?: number;
  onStart?: () => void;
}

export type SequenceResult = PlaybackResult | 'failed';

export interface ClipPlayer {
  /** Plays `clips` in order, replacing any sequence in progress. Stops at the first failure. */
  playClips(clips: Clip[], onError: (error: unknown, clip: Clip) => void): Promise<SequenceResult>;
  stop(): void;
}

export function createClipPlayer(playback: PlaybackAdapter): ClipPlayer {
  let currentSequenceId = 0;

  function stop(): void {
    currentSequenceId += 1;
    playback.stop();
  }

  return {
    stop,
    async playClips(clips, onError) {
      stop();
      const sequenceId = currentSequenceId;
      const isCurrent = () => sequenceId === currentSequenceId;
      for (const clip of clips) {
        if (clip.delayMs) await new Promise((resolve) => setTimeout(resolve, clip.delayMs));
        if (!isCurrent()) return 'stopped';
        clip.onStart?.();
        try {
          const result = await playback.play(clip.uri, { volume: clip.volume, rate: clip.rate });
          if (!isCurrent()) return 'stopped';
          if (result !== 'finished') return result;
        } catch (error) {
          if (!isCurrent()) return 'stopped';
          onError(error, clip);
          return 'failed';
        }
      }
      return 'finished';
    },
  };
}
