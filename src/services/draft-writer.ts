import type { SessionStore } from '@/store/session-store';

import { writeDraft } from './drafts';
import { logError } from './error-log';
import type { Services } from './services';

/**
 * Keeps the draft in step with `store` until the returned function is called. `onFirstFailure` is
 * called once at most; later writes are still attempted.
 */
export function startDraftWriter(
  services: Services,
  store: SessionStore,
  onFirstFailure: () => void,
): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | null = null;
  let hasFailed = false;

  function flushDraft(): void {
    if (timeoutId !== null) clearTimeout(timeoutId);
    timeoutId = null;
    writeDraft(services, store.takeSnapshot()).catch((error: unknown) => {
      if (hasFailed) return;
      hasFailed = true;
      void logError(services, 'storage', error);
      onFirstFailure();
    });
  }

  const unsubscribe = store.subscribe((state, previousState) => {
    if (state.trials.length === 0 && previousState.trials.length === 0) return;
    // A paused app may be in the background, where timers do not run.
    if (state.resumedAtMs === null) flushDraft();
    // The next task follows the render of the next card, and writes all of a tap's changes at once.
    else timeoutId ??= setTimeout(flushDraft, 0);
  });

  return () => {
    unsubscribe();
    if (timeoutId !== null) flushDraft();
  };
}
