import type { PlaybackAdapter, PlaybackResult } from '@/services/platform';

/** `real` and `fast` play the file. A `held` clip lasts until it is stopped. */
export type PlaybackMode = 'real' | 'fast' | 'instant' | 'held' | 'failing';

export interface PlayedClip {
  uri: string;
  result: PlaybackResult | 'playing' | 'failed';
}

const FAST_RATE_FACTOR = 4;

const playedClips: PlayedClip[] = [];
let mode: PlaybackMode = 'real';
let resolveHeldClip: ((result: PlaybackResult) => void) | undefined;

export const playbackControls = {
  setPlaybackMode(newMode: PlaybackMode): void {
    mode = newMode;
  },
  /** Oldest first, since the last page load. */
  listPlayedClips: () => playedClips,
};

export function controlPlayback(playback: PlaybackAdapter): PlaybackAdapter {
  const players: Record<PlaybackMode, PlaybackAdapter['play']> = {
    real: (uri, options) => playback.play(uri, options),
    fast: (uri, options) =>
      playback.play(uri, { ...options, rate: options.rate * FAST_RATE_FACTOR }),
    instant: () => Promise.resolve('finished'),
    held: () => new Promise((resolve) => (resolveHeldClip = resolve)),
    failing: () => Promise.reject(new Error('Playback failed: the file cannot be decoded')),
  };
  return {
    play(uri, options) {
      const clip: PlayedClip = { uri, result: 'playing' };
      playedClips.push(clip);
      const playing = players[mode](uri, options);
      playing.then(
        (result) => (clip.result = result),
        () => (clip.result = 'failed'),
      );
      return playing;
    },
    stop() {
      resolveHeldClip?.('stopped');
      playback.stop();
    },
  };
}
