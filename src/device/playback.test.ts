import { changeAppState } from '../../test/fakes/app-state';
import {
  calls,
  createAudioPlayer,
  players,
  resetFakeExpoAudio,
  setAudioModeAsync,
} from '../../test/fakes/fake-expo-audio';
import { createAudioSession } from './audio-session';
import { POLL_INTERVAL_MS, STALL_TIMEOUT_MS } from './clip-monitor';
import { createPlayback } from './playback';

jest.mock('expo-audio', () => require('../../test/fakes/fake-expo-audio'));
jest.useFakeTimers();

const OPTIONS = { volume: 1, rate: 1 };
let audioSession;
let playback;

/** Returns a function that reads the clip's result: `pending`, a `PlaybackResult` or an error. */
async function startClip(uri = 'first.mp3', options = OPTIONS) {
  let result = 'pending';
  const storeResult = (value) => (result = value);
  playback.play(uri, options).then(storeResult, storeResult);
  await jest.advanceTimersByTimeAsync(0);
  return async () => {
    await jest.advanceTimersByTimeAsync(0);
    return result;
  };
}

async function pauseMidClip() {
  players[0].setPosition(3, false);
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);
}

beforeEach(() => {
  jest.clearAllTimers();
  resetFakeExpoAudio();
  changeAppState('active');
  audioSession = createAudioSession();
  playback = createPlayback(audioSession);
});

it('sets the whole audio mode, with sound in silent mode', async () => {
  await startClip();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    allowsRecording: false,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    shouldRouteThroughEarpiece: false,
    shouldPlayInBackground: false,
    allowsBackgroundRecording: false,
  });
});

it('sets the mode, then the source, then the rate with pitch correction', async () => {
  await startClip('first.mp3', { volume: 0.4, rate: 0.75 });
  expect(calls).toEqual([
    'playback mode',
    'replace first.mp3',
    'setPlaybackRate 0.75 high',
    'play',
  ]);
  expect(players[0].volume).toBe(0.4);
});

it('pauses and starts a later clip synchronously', async () => {
  await startClip();
  calls.length = 0;
  playback.play('second.mp3', OPTIONS);
  expect(calls).toEqual(['pause', 'replace second.mp3', 'setPlaybackRate 1 high', 'play']);
});

it('plays 100 clips on one player and leaves no listener or timer', async () => {
  for (let index = 0; index < 100; index += 1) {
    await startClip();
    players[0].finishClip();
  }
  expect(createAudioPlayer.mock.calls).toEqual([[null, { keepAudioSessionActive: true }]]);
  expect(players[0].listeners.size).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

it('resolves as finished at the end of the clip', async () => {
  const getResult = await startClip();
  players[0].finishClip();
  expect(await getResult()).toBe('finished');
});

it('resolves as finished when the finish event is lost', async () => {
  const getResult = await startClip();
  players[0].setPosition(10, false);
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);
  expect(await getResult()).toBe('finished');
});

it('resolves as stopped when another clip starts', async () => {
  const getResult = await startClip();
  await startClip('second.mp3');
  expect(await getResult()).toBe('stopped');
});

it('never starts a clip that was stopped while the mode was being set', async () => {
  const result = playback.play('first.mp3', OPTIONS);
  playback.stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(await result).toBe('stopped');
  expect(calls).not.toContain('play');
});

it.each([{ didJustFinish: true }, { error: 'Source error' }])(
  'ignores the late event %j of the previous clip',
  async (event) => {
    await startClip();
    const getResult = await startClip('second.mp3');
    players[0].emit(event);
    players[0].setPosition(0.2);
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
    expect(await getResult()).toBe('pending');
  },
);

it('rejects with the load error', async () => {
  const getResult = await startClip();
  players[0].emit({ error: 'Source error' });
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  expect(await getResult()).toEqual(new Error('Playback failed: Source error'));
});

it('rejects when the clip never starts', async () => {
  const getResult = await startClip();
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
  expect(String(await getResult())).toContain('stalled');
});

it('lets a clip that advances outlast the timeout', async () => {
  const getResult = await startClip();
  for (let seconds = 1; seconds < 9; seconds += 1) {
    players[0].setPosition(seconds);
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect(await getResult()).toBe('pending');
});

it('rejects when the native player throws', async () => {
  await startClip();
  players[0].play.mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });
  await expect(playback.play('second.mp3', OPTIONS)).rejects.toThrow('activation failed');
});

it('sets the mode again after a failure to set it', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('Session is busy'));
  await expect(playback.play('first.mp3', OPTIONS)).rejects.toThrow('busy');
  await startClip();
  expect(calls[0]).toBe('playback mode');
});

it('resolves as interrupted when the system pauses the player', async () => {
  const getResult = await startClip();
  await pauseMidClip();
  expect(await getResult()).toBe('interrupted');
});

it('replaces an interrupted player, which the system would resume', async () => {
  await startClip();
  await pauseMidClip();
  expect(calls.slice(-2)).toEqual(['remove', 'release']);
  await startClip();
  expect(players[1].play).toHaveBeenCalled();
});

it('resolves as interrupted when the app leaves the foreground', async () => {
  const getResult = await startClip();
  changeAppState('inactive');
  expect(await getResult()).toBe('interrupted');
});

it('unregisters the player on leaving the foreground even after stop', async () => {
  await startClip();
  playback.stop();
  changeAppState('background');
  expect(players[0].remove).toHaveBeenCalled();
});

it('starts no clip in the background', async () => {
  changeAppState('background');
  expect(await playback.play('first.mp3', OPTIONS)).toBe('interrupted');
  expect(calls).toEqual([]);
});

it('waits for a recorder operation to end', async () => {
  await startClip();
  audioSession.runExclusive(() => new Promise((resolve) => setTimeout(resolve, 100)));
  await startClip('second.mp3');
  expect(calls).not.toContain('replace second.mp3');
  await jest.advanceTimersByTimeAsync(100);
  expect(calls).toContain('replace second.mp3');
});
