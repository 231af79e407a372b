import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { AppState } from 'react-native';

import type { PlaybackAdapter, PlaybackResult } from '@/services/platform';

import type { AudioSession } from './audio-session';
import { monitorClip } from './clip-monitor';

interface Clip {
  uri: string;
  volume: number;
  rate: number;
  resolve: (result: PlaybackResult) => void;
  reject: (error: unknown) => void;
  stopMonitoring?: () => void;
}

/** Plays every clip on one player: Android stalls after about 40 have been created. */
export function createPlayback(audioSession: AudioSession): PlaybackAdapter {
  let player: AudioPlayer | null = null;
  let currentClip: Clip | null = null;

  function detachClip(): Clip | null {
    const clip = currentClip;
    currentClip = null;
    if (clip?.stopMonitoring) {
      clip.stopMonitoring();
      // `replace` starts the next clip unasked unless the player is paused.
      player?.pause();
    }
    return clip;
  }

  /** The system resumes a player that it paused, even after `pause`, unless it is unregistered. */
  function releasePlayer(): void {
    player?.remove();
    player?.release();
    player = null;
  }

  function interruptClip(): void {
    detachClip()?.resolve('interrupted');
    releasePlayer();
  }

  function failClip(clip: Clip, error: unknown): void {
    if (clip !== currentClip) return;
    detachClip()?.reject(error);
    // An AVPlayer that has failed plays no further item.
    releasePlayer();
  }

  function startClip(clip: Clip): void {
    if (clip !== currentClip) return;
    try {
      // Otherwise iOS deactivates the session 100 ms after a clip, ending a take just started.
      player ??= createAudioPlayer(null, { keepAudioSessionActive: true });
      clip.stopMonitoring = monitorClip(player, (outcome) => {
        if (outcome === 'finished') detachClip()?.resolve('finished');
        else if (outcome === 'interrupted') interruptClip();
        else failClip(clip, outcome);
      });
      player.replace({ uri: clip.uri });
      player.volume = clip.volume;
      // After `replace`, because iOS stores the pitch algorithm on the item.
      player.setPlaybackRate(clip.rate, 'high');
      player.play();
    } catch (error) {
      failClip(clip, error);
    }
  }

  function stop(): void {
    detachClip()?.resolve('stopped');
  }

  AppState.addEventListener('change', (state) => {
    if (state !== 'active') interruptClip();
  });

  return {
    stop,
    play: (uri, { volume, rate }) =>
      new Promise((resolve, reject) => {
        stop();
        // Android would play in the background.
        if (AppState.currentState === 'background') return resolve('interrupted');
        const clip: Clip = { uri, volume, rate, resolve, reject };
        currentClip = clip;
        const preparation = audioSession.prepareForPlayback();
        if (!preparation) return startClip(clip);
        preparation.then(
          () => startClip(clip),
          (error: unknown) => failClip(clip, error),
        );
      }),
  };
}
