import type { Clock } from '@/services/platform';

/**
 * Applies to timeouts that a user waits for, such as feedback and the gap between words. Shorter
 * timeouts drive rendering, so Playwright's clock, which pauses every timer, does not fit.
 */
export type TimeoutMode = 'real' | 'fast' | 'suspended';

const MIN_CONTROLLED_DELAY_MS = 500;
/** A longer timeout is a limit, such as that of an idle download, and is never shortened. */
const MAX_SHORTENED_DELAY_MS = 6000;
const FAST_DELAY_MS = 150;

let timeoutMode: TimeoutMode = 'real';
let clockOffsetMs = 0;

const setNativeTimeout = globalThis.setTimeout.bind(globalThis);

function setControlledTimeout(
  callback: (...values: unknown[]) => void,
  delayMs = 0,
  ...values: unknown[]
) {
  if (delayMs < MIN_CONTROLLED_DELAY_MS) return setNativeTimeout(callback, delayMs, ...values);
  const isShortened = timeoutMode === 'fast' && delayMs <= MAX_SHORTENED_DELAY_MS;
  // An interval retries while suspended, and `clearTimeout` accepts its id.
  const intervalId = setInterval(
    () => {
      if (timeoutMode === 'suspended') return;
      clearInterval(intervalId);
      callback(...values);
    },
    isShortened ? FAST_DELAY_MS : delayMs,
  );
  return intervalId;
}

Object.assign(globalThis, { setTimeout: setControlledTimeout });

export const timeControls = {
  setTimeoutMode(mode: TimeoutMode): void {
    timeoutMode = mode;
  },
  /** Moves the clock that times a session. */
  advanceClock(durationMs: number): void {
    clockOffsetMs += durationMs;
  },
};

export function controlClock(clock: Clock): Clock {
  return { ...clock, getMonotonicMs: () => clock.getMonotonicMs() + clockOffsetMs };
}
