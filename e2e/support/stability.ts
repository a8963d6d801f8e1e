import type { Page } from '@playwright/test';

/** Longer than the longest delay before an animation, at 60 frames a second. */
export const ANIMATION_QUIET_FRAME_COUNT = 30;
/** Enough for a re-render and the layout events that follow it. */
export const RENDER_QUIET_FRAME_COUNT = 5;

/**
 * Waits until every image has loaded and the DOM has not changed for `quietFrameCount` frames.
 * An element that changes for longer than any finite animation lasts, such as a skeleton, is ignored.
 */
export function waitForStableScreen(page: Page, quietFrameCount: number) {
  return page.evaluate(async (requiredFrameCount) => {
    const MAX_ANIMATION_DURATION_MS = 1500;
    const firstChangeTimes = new Map<Node, number>();
    let frameCount = 0;

    const observer = new MutationObserver((mutations) => {
      for (const { target } of mutations) {
        const firstChangeTime = firstChangeTimes.get(target) ?? performance.now();
        firstChangeTimes.set(target, firstChangeTime);
        if (performance.now() - firstChangeTime < MAX_ANIMATION_DURATION_MS) {
          frameCount = 0;
        }
      }
    });
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });

    while (frameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      frameCount = Array.from(document.images).every((image) => image.complete)
        ? frameCount + 1
        : 0;
    }
    observer.disconnect();
  }, quietFrameCount);
}
