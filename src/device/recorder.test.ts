import { changeAppState } from '../../test/fakes/app-state';
import {
  calls,
  recorders,
  resetFakeExpoAudio,
  setAudioModeAsync,
} from '../../test/fakes/fake-expo-audio';
import { FakeFileStore } from '../../test/fakes/fake-file-store';
import { createAudioSession } from './audio-session';
import { createRecorder } from './recorder';
import { createNativeRecorder, FINISH_TIMEOUT_MS } from './take';

jest.mock('expo-audio', () => require('../../test/fakes/fake-expo-audio'));
jest.useFakeTimers();

const DESTINATION = 'documents/recordings/take.m4a';
const TAKE_CALLS = ['recording mode', 'prepare', 'record', 'stop', 'release', 'playback mode'];
const moveFile = jest.fn();
let files;
let recorder;

function createTestRecorder(createNative = createNativeRecorder) {
  const audioSession = createAudioSession();
  return createRecorder({ audioSession, files, createNativeRecorder: createNative, moveFile });
}

beforeEach(() => {
  resetFakeExpoAudio();
  files = new FakeFileStore();
  recorder = createTestRecorder();
});

it('enters recording mode before preparing and leaves it after the take', async () => {
  await recorder.start();
  await recorder.stop(DESTINATION);
  expect(calls).toEqual(TAKE_CALLS);
});

it('records mono AAC, passing the options to the constructor and to prepare', async () => {
  await recorder.start();
  const commonOptions = { extension: '.m4a', sampleRate: 44_100, numberOfChannels: 1 };
  expect(recorders[0].options).toMatchObject({ ...commonOptions, outputFormat: 'aac ' });
  expect(recorders[0].prepareToRecordAsync).toHaveBeenCalledWith(
    expect.objectContaining(commonOptions),
  );
});

it('returns the duration from before the stop', async () => {
  await recorder.start();
  expect(await recorder.stop(DESTINATION)).toEqual({ durationMs: 1500 });
});

it('moves a new file for each take', async () => {
  for (const destination of ['documents/1.m4a', 'documents/2.m4a']) {
    await recorder.start();
    await recorder.stop(destination);
  }
  expect(moveFile.mock.calls).toEqual([
    ['file:///cache/Audio/1.m4a', 'documents/1.m4a'],
    ['file:///cache/Audio/2.m4a', 'documents/2.m4a'],
  ]);
});

it('rejects and deletes a take whose failure only the status event reports', async () => {
  await recorder.start();
  await files.writeFile('cache/Audio/1.m4a', 'invalid');
  recorders[0].finalStatus = { isFinished: true, hasError: true, error: 'stop failed', url: null };
  await expect(recorder.stop(DESTINATION)).rejects.toThrow('stop failed');
  expect(files.listAllPaths()).toEqual([]);
  expect(calls).toEqual(TAKE_CALLS);
});

it('rejects a take that is too short to hold a sound', async () => {
  await recorder.start();
  recorders[0].durationMillis = 40;
  await expect(recorder.stop(DESTINATION)).rejects.toThrow('40 ms');
});

it('rejects when the recorder never reports the end of the take', async () => {
  await recorder.start();
  recorders[0].finalStatus = null;
  const result = recorder.stop(DESTINATION).catch(String);
  await jest.advanceTimersByTimeAsync(FINISH_TIMEOUT_MS);
  expect(await result).toContain('did not finish');
});

it('keeps the take when leaving recording mode fails', async () => {
  await recorder.start();
  setAudioModeAsync.mockRejectedValueOnce(new Error('Session is busy'));
  await recorder.stop(DESTINATION);
  expect(moveFile).toHaveBeenCalled();
});

it('rejects and leaves recording mode when record does nothing', async () => {
  const silentRecorder = createTestRecorder(() =>
    Object.assign(createNativeRecorder(), { record: jest.fn() }),
  );
  await expect(silentRecorder.start()).rejects.toThrow('did not start');
  expect(calls.slice(-2)).toEqual(['release', 'playback mode']);
});

it('cancels a take that is still starting', async () => {
  await Promise.all([recorder.start(), recorder.cancel()]);
  expect(calls).toEqual(TAKE_CALLS);
  await expect(recorder.stop(DESTINATION)).rejects.toThrow('No take');
});

it('makes no native call when there is no take to cancel', async () => {
  await recorder.cancel();
  expect(calls).toEqual([]);
});

it('closes the microphone on leaving the foreground and keeps the take for stop', async () => {
  await recorder.start();
  changeAppState('background');
  await jest.advanceTimersByTimeAsync(0);
  expect(calls).toEqual(TAKE_CALLS);
  expect(await recorder.stop(DESTINATION)).toEqual({ durationMs: 1500 });
});

it('deletes the temporary directories of both platforms', async () => {
  for (const path of ['cache/ExpoAudio/1.m4a', 'cache/Audio/1.m4a', DESTINATION]) {
    await files.writeFile(path, 'audio');
  }
  await recorder.deleteTemporaryFiles();
  expect(files.listAllPaths()).toEqual([DESTINATION]);
});
