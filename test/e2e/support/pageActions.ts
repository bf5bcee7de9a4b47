import type { Page } from 'playwright-core';

const IDLE_MS = 250;
const MAX_IDLE_WAIT_MS = 3000;
const LAUNCH_TIMEOUT_MS = 45_000;

/** Waits until fonts have loaded and the DOM has not changed for `IDLE_MS`. */
export async function waitUntilIdle(page: Page): Promise<void> {
  await page.waitForFunction(() => document.fonts.status === 'loaded');
  await page.evaluate(
    (timing) =>
      new Promise<void>((resolve) => {
        const startMs = performance.now();
        let lastChangeMs = startMs;
        const observer = new MutationObserver(() => {
          lastChangeMs = performance.now();
        });
        observer.observe(document, { subtree: true, childList: true, attributes: true });

        const timer = setInterval(() => {
          const nowMs = performance.now();
          if (nowMs - lastChangeMs < timing.idleMs && nowMs - startMs < timing.maxWaitMs) return;
          clearInterval(timer);
          observer.disconnect();
          // Wait for one more frame: a busy page runs timers before its pending animation frames.
          requestAnimationFrame(() => resolve());
        }, 50);
      }),
    { idleMs: IDLE_MS, maxWaitMs: MAX_IDLE_WAIT_MS },
  );
}

/** Waits until the app hides its splash screen. */
export async function waitForLaunch(page: Page): Promise<void> {
  await page.waitForFunction(() => window.previewServices?.systemUi.isSplashScreenHidden, null, {
    timeout: LAUNCH_TIMEOUT_MS,
  });
}

/** Restarts the app with its stored database, vault key and clock offset. */
export async function relaunchApp(page: Page): Promise<void> {
  await page.reload();
  await waitForLaunch(page);
}

export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  // The media query's change event fires with the next frame.
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));
  await waitUntilIdle(page);
}
