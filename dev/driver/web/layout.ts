const STABLE_FRAME_COUNT = 4;
const TIMEOUT_MS = 30_000;

function hasPendingContent(): boolean {
  const isAnimating = document
    .getAnimations()
    .some(
      ({ effect, playState }) => playState === 'running' && effect?.getTiming().iterations === 1,
    );
  const isImageLoading = [...document.images].some(
    (image) => !image.complete && image.checkVisibility(),
  );
  return isAnimating || isImageLoading;
}

/** Resolves once the DOM stops changing. `onChange` is called at the start and after each change. */
export async function waitForStableLayout(onChange: () => void): Promise<void> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  let hasChanged = true;
  const observer = new MutationObserver(() => (hasChanged = true));
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['style'] });
  try {
    for (let stableFrameCount = 0; stableFrameCount < STABLE_FRAME_COUNT; stableFrameCount += 1) {
      if (performance.now() > deadlineMs) {
        throw new Error(`The layout is still changing after ${TIMEOUT_MS} ms`);
      }
      if (hasChanged) onChange();
      if (hasChanged || hasPendingContent()) stableFrameCount = 0;
      hasChanged = false;
      // The timeout lets the renders that a frame's layout events schedule run first.
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    }
  } finally {
    observer.disconnect();
  }
}
