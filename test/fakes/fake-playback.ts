import type { PlaybackAdapter, PlaybackResult } from '@/services/platform';

import type { FakeFileStore } from './fake-file-store';

export interface PlayedClip {
  uri: string;
  volume: number;
  rate: number;
}

export class FakePlayback implements PlaybackAdapter {
  /** In `manual` mode a clip plays until `finishClip`, `interruptClip` or `stop`. */
  mode: 'automatic' | 'manual' = 'automatic';
  clipDurationMs = 5;
  readonly playedClips: PlayedClip[] = [];
  private current: { clip: PlayedClip; settle: (result: PlaybackResult) => void } | null = null;

  constructor(private readonly files: FakeFileStore) {}

  get playedUris(): string[] {
    return this.playedClips.map(({ uri }) => uri);
  }

  get currentClip(): PlayedClip | null {
    return this.current?.clip ?? null;
  }

  async play(uri: string, options: { volume: number; rate: number }): Promise<PlaybackResult> {
    this.stop();
    const clip = { uri, ...options };
    this.playedClips.push(clip);
    if (!this.files.hasFileAtUri(uri)) throw new Error(`Playback failed: no file at ${uri}`);
    return new Promise((resolve) => {
      const timer =
        this.mode === 'automatic'
          ? setTimeout(() => this.finishClip(), this.clipDurationMs)
          : undefined;
      const settle = (result: PlaybackResult) => {
        clearTimeout(timer);
        this.current = null;
        resolve(result);
      };
      this.current = { clip, settle };
    });
  }

  stop(): void {
    this.current?.settle('stopped');
  }

  finishClip(): void {
    this.settleClip('finished');
  }

  interruptClip(): void {
    this.settleClip('interrupted');
  }

  private settleClip(result: PlaybackResult): void {
    if (!this.current) throw new Error(`Cannot settle as "${result}": no clip is playing`);
    this.current.settle(result);
  }
}
