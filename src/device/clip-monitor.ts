import type { AudioPlayer, AudioStatus } from 'expo-audio';

export const POLL_INTERVAL_MS = 250;
export const STALL_TIMEOUT_MS = 4000;
const END_TOLERANCE_SECONDS = 0.2;

export type ClipOutcome = 'finished' | 'interrupted' | Error;

function isAtEnd({ currentTime, duration }: AudioStatus): boolean {
  return currentTime > 0 && duration > 0 && duration - currentTime <= END_TOLERANCE_SECONDS;
}

/**
 * Reports how the clip that `player` loads next ends, until the returned function is called.
 *
 * A status event does not identify its clip and can arrive after `replace`, so each is confirmed
 * against `currentStatus`. A call or unplugged headphones send no event of their own, so
 * `currentStatus` is also polled.
 */
export function monitorClip(
  player: AudioPlayer,
  onOutcome: (outcome: ClipOutcome) => void,
): () => void {
  let reportedError: string | null = null;
  let lastPositionSeconds = 0;
  let stalledMs = 0;

  const subscription = player.addListener('playbackStatusUpdate', ({ error, didJustFinish }) => {
    if (error) reportedError = error;
    if (didJustFinish && isAtEnd(player.currentStatus)) onOutcome('finished');
  });

  const pollTimer = setInterval(() => {
    const status = player.currentStatus;
    if (status.currentTime > lastPositionSeconds) {
      lastPositionSeconds = status.currentTime;
      stalledMs = 0;
      return;
    }
    stalledMs += POLL_INTERVAL_MS;
    if (isAtEnd(status)) {
      onOutcome('finished');
    } else if (reportedError !== null) {
      onOutcome(new Error(`Playback failed: ${reportedError}`));
    } else if (status.currentTime > 0 && !status.playing && !status.isBuffering) {
      onOutcome('interrupted');
    } else if (stalledMs >= STALL_TIMEOUT_MS) {
      onOutcome(new Error(`Playback stalled at ${status.currentTime} s for ${stalledMs} ms`));
    }
  }, POLL_INTERVAL_MS);

  return () => {
    subscription.remove();
    clearInterval(pollTimer);
  };
}
