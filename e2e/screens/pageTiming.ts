import type { Page } from '@playwright/test';

/** Runs in the page. The range covers a slow read and both toast timeouts. */
function installTimerHold() {
  const [minDelayMs, maxDelayMs] = [1500, 8000];
  const { setTimeout, clearTimeout } = window;
  const heldCallbacks = new Map<number, () => void>();

  Object.assign(window, {
    setTimeout(callback: () => void, delayMs: number, ...values: unknown[]) {
      if (delayMs >= minDelayMs && delayMs <= maxDelayMs) {
        const timerId = setTimeout(() => undefined);
        heldCallbacks.set(timerId, callback);
        return timerId;
      }
      return setTimeout(callback, delayMs, ...values);
    },
    clearTimeout(timerId: number) {
      heldCallbacks.delete(timerId);
      clearTimeout(timerId);
    },
  });
  addEventListener('releasetimers', () => {
    heldCallbacks.forEach(callback => setTimeout(callback));
    heldCallbacks.clear();
  });
}

/** Keeps a toast or a loading state on screen until `releaseTimers`. */
export async function holdTimers(page: Page) {
  await page.addInitScript(installTimerHold);
}

export async function releaseTimers(page: Page) {
  await page.evaluate(() => dispatchEvent(new Event('releasetimers')));
}

/** Waits for the fonts, and for three frames without a mutation or a scroll. */
export async function waitForStableLayout(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    let stableFrameCount = 0;
    const resetCount = () => (stableFrameCount = 0);
    const observer = new MutationObserver(resetCount);
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    addEventListener('scroll', resetCount, true);
    while (stableFrameCount < 3) {
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
    }
    observer.disconnect();
    removeEventListener('scroll', resetCount, true);
  });
}
