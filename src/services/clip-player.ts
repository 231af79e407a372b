import { logError } from './error-log';
import type { PlaybackResult } from './platform';
import type { Services } from './services';

export interface Clip {
  uri: string;
  volume: number;
  rate?: number;
  /** Silence before the clip. */
  delayMs?: number;
  /** Named in the error log when the clip fails. */
  stimulusId?: string;
  /** Called before the silence. */
  onStart?: () => void;
}

export type SequenceResult = PlaybackResult | 'failed';

export interface ClipPlayer {
  /** Plays `clips` in order, replacing any sequence in progress. A failure is logged and ends it. */
  playClips(clips: Clip[]): Promise<SequenceResult>;
  stop(): void;
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timeoutId);
      resolve();
    });
  });
}

export function createClipPlayer(services: Services): ClipPlayer {
  let currentSequence: AbortController | null = null;

  function stop(): void {
    if (currentSequence === null) return;
    currentSequence.abort();
    currentSequence = null;
    services.playback.stop();
  }

  async function playClip(clip: Clip, signal: AbortSignal): Promise<SequenceResult> {
    const { uri, volume, rate = 1, delayMs, stimulusId } = clip;
    clip.onStart?.();
    if (delayMs) await waitUnlessAborted(delayMs, signal);
    if (signal.aborted) return 'stopped';
    try {
      return await services.playback.play(uri, { volume, rate });
    } catch (error) {
      void logError(services, 'audio', error, stimulusId);
      return 'failed';
    }
  }

  async function playSequence(clips: Clip[], signal: AbortSignal): Promise<SequenceResult> {
    for (const clip of clips) {
      const result = await playClip(clip, signal);
      if (signal.aborted) return 'stopped';
      if (result !== 'finished') return result;
    }
    return 'finished';
  }

  async function playClips(clips: Clip[]): Promise<SequenceResult> {
    stop();
    const sequence = new AbortController();
    currentSequence = sequence;
    const result = await playSequence(clips, sequence.signal);
    // All players share one adapter, so a later `stop` must not cut off another player's clip.
    if (currentSequence === sequence) currentSequence = null;
    return result;
  }

  return { playClips, stop };
}
