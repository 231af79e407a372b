/** Stands in for expo-audio in the tests of src/device/, with the behavior of its native sources. */

/** Every state-changing call, in order. */
export const calls: string[] = [];
export const players: FakeAudioPlayer[] = [];
export const recorders: FakeAudioRecorder[] = [];

class FakeEmitter {
  readonly listeners = new Set<(event: object) => void>();

  addListener(_eventName: string, listener: (event: object) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  removeAllListeners() {
    this.listeners.clear();
  }

  emit(event: object) {
    for (const listener of [...this.listeners]) listener(event);
  }
}

const EMPTY_STATUS = { currentTime: 0, duration: 0, playing: false, isBuffering: false };

export class FakeAudioPlayer extends FakeEmitter {
  volume = 1;
  currentStatus = EMPTY_STATUS;

  replace = jest.fn(({ uri }) => {
    calls.push(`replace ${uri}`);
    this.currentStatus = EMPTY_STATUS;
  });
  setPlaybackRate = jest.fn((rate, quality) => calls.push(`setPlaybackRate ${rate} ${quality}`));
  play = jest.fn(() => calls.push('play'));
  pause = jest.fn(() => calls.push('pause'));
  remove = jest.fn(() => calls.push('remove'));
  release = jest.fn(() => calls.push('release'));

  /** Moves the position within a clip of ten seconds. */
  setPosition(currentTime: number, playing = true) {
    this.currentStatus = { ...EMPTY_STATUS, currentTime, duration: 10, playing };
  }

  finishClip() {
    this.setPosition(10, false);
    this.emit({ didJustFinish: true });
  }
}

export class FakeAudioRecorder extends FakeEmitter {
  isRecording = false;
  durationMillis = 1500;
  finalStatus: object | null;

  constructor(readonly options: object) {
    super();
    recorders.push(this);
    const url = `file:///cache/Audio/${recorders.length}.m4a`;
    this.finalStatus = { isFinished: true, hasError: false, error: null, url };
  }

  prepareToRecordAsync = jest.fn(async () => calls.push('prepare'));
  record = jest.fn(() => {
    calls.push('record');
    this.isRecording = true;
  });
  getStatus = () => ({ durationMillis: this.durationMillis });
  stop = jest.fn(async () => {
    calls.push('stop');
    this.durationMillis = 0;
    if (this.finalStatus) this.emit(this.finalStatus);
  });
  release = jest.fn(() => calls.push('release'));
}

export const AudioModule = { AudioRecorder: FakeAudioRecorder };
export const { RecordingPresets } = jest.requireActual('expo-audio/build/RecordingConstants');
export const getRecordingPermissionsAsync = jest.fn();
export const requestRecordingPermissionsAsync = jest.fn();

export const setAudioModeAsync = jest.fn(async ({ allowsRecording }) => {
  calls.push(allowsRecording ? 'recording mode' : 'playback mode');
});

export const createAudioPlayer = jest.fn(() => {
  const player = new FakeAudioPlayer();
  players.push(player);
  return player;
});

export function resetFakeExpoAudio() {
  for (const list of [calls, players, recorders]) list.length = 0;
  jest.clearAllMocks();
}
