import type { Clock } from '@/services/platform';

export const clock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  // Subtraction, because negation gives -0 in UTC.
  getUtcOffsetMinutes: () => 0 - new Date().getTimezoneOffset(),
};
