import type { Score } from '@/domain/accuracy';
import type { SystemAdapter } from '@/services/platform';

export class FakeSystem implements SystemAdapter {
  appVersion = '1.2.3';
  readonly haptics: Score[] = [];
  settingsOpenCount = 0;
  private readonly wakeLocks = new Set<symbol>();
  private backListeners: (() => void)[] = [];

  get isScreenKeptAwake(): boolean {
    return this.wakeLocks.size > 0;
  }

  playScoreHaptic(score: Score): void {
    this.haptics.push(score);
  }

  keepScreenAwake(): () => void {
    const wakeLock = Symbol('wakeLock');
    this.wakeLocks.add(wakeLock);
    return () => {
      this.wakeLocks.delete(wakeLock);
    };
  }

  interceptBackButton(listener: () => void): () => void {
    this.backListeners.push(listener);
    return () => {
      this.backListeners = this.backListeners.filter((other) => other !== listener);
    };
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  /** Calls the newest listener, as Android does. Returns whether one consumed the press. */
  pressBackButton(): boolean {
    const listener = this.backListeners.at(-1);
    listener?.();
    return listener !== undefined;
  }
}
