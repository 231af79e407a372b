import { createTestServices, type TestServices } from '../../test/fixtures/services-fixture';
import { createClipPlayer, type Clip, type ClipPlayer } from './clip-player';
import { listErrorLogEntries } from './error-log';

let services: TestServices;
let player: ClipPlayer;
let model: Clip;
let take: Clip;

async function createClip(fileName: string): Promise<Clip> {
  await services.files.writeFile(`documents/${fileName}`, 'audio');
  return { uri: services.files.getUri(`documents/${fileName}`), volume: 1 };
}

beforeEach(async () => {
  services = await createTestServices();
  player = createClipPlayer(services);
  model = await createClip('model.mp3');
  take = await createClip('take.m4a');
});
afterEach(() => jest.useRealTimers());

it('plays clips in order, each with its own volume and rate', async () => {
  expect(await player.playClips([{ ...model, volume: 0.4, rate: 0.75 }, take])).toBe('finished');
  expect(services.playback.playedClips).toEqual([
    { uri: model.uri, volume: 0.4, rate: 0.75 },
    { uri: take.uri, volume: 1, rate: 1 },
  ]);
});

it('calls onStart, then waits for delayMs, then plays', async () => {
  jest.useFakeTimers();
  const onStart = jest.fn();
  void player.playClips([{ ...model, delayMs: 900, onStart }]);
  await jest.advanceTimersByTimeAsync(899);
  expect(onStart).toHaveBeenCalledTimes(1);
  expect(services.playback.playedUris).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(services.playback.playedUris).toEqual([model.uri]);
});

it('plays nothing after a stop during the delay', async () => {
  const resultPromise = player.playClips([{ ...model, delayMs: 900 }]);
  player.stop();
  expect(await resultPromise).toBe('stopped');
  expect(services.playback.playedUris).toEqual([]);
});

it('replaces a sequence in progress, and can stop the replacement', async () => {
  services.playback.mode = 'manual';
  const firstResultPromise = player.playClips([model, model]);
  void player.playClips([take]);
  expect(await firstResultPromise).toBe('stopped');
  player.stop();
  expect(services.playback.playedUris).toEqual([model.uri, take.uri]);
  expect(services.playback.currentClip).toBeNull();
});

it('ends the sequence when the system interrupts it', async () => {
  const resultPromise = player.playClips([model, take]);
  services.playback.interruptClip();
  expect(await resultPromise).toBe('interrupted');
  expect(services.playback.playedUris).toEqual([model.uri]);
});

it('logs a clip that fails with its stimulus id and ends the sequence', async () => {
  const missingClip = { uri: 'missing.mp3', volume: 1, stimulusId: 'R-phrase-7' };
  expect(await player.playClips([missingClip, take])).toBe('failed');
  expect(await listErrorLogEntries(services)).toMatchObject([
    { category: 'audio', stimulusId: 'R-phrase-7' },
  ]);
});

it('leaves another player’s clip playing when stopped after its own has finished', async () => {
  await player.playClips([model]);
  const resultPromise = createClipPlayer(services).playClips([take]);
  player.stop();
  expect(await resultPromise).toBe('finished');
});
