import type { Clock } from '@/services/platform';

/** Time passes only through `advanceBy`. */
export class FakeClock implements Clock {
  private epochMs = Date.UTC(2026, 2, 10, 15, 0);
  private monotonicMs = 1000;
  private utcOffsetMinutes = 0;

  // Arrow functions, because callers may detach these as they can the device clock's.
  getEpochMs = () => this.epochMs;
  getMonotonicMs = () => this.monotonicMs;
  getUtcOffsetMinutes = () => this.utcOffsetMinutes;

  advanceBy(durationMs: number): void {
    this.epochMs += durationMs;
    this.monotonicMs += durationMs;
  }

  /** Changes the system clock; monotonic time is unaffected. */
  setEpochMs(epochMs: number): void {
    this.epochMs = epochMs;
  }

  setUtcOffsetMinutes(utcOffsetMinutes: number): void {
    this.utcOffsetMinutes = utcOffsetMinutes;
  }
}
