import type { Page } from '@playwright/test';

const ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'];

/** Selects whatever can be tapped or typed in. */
export const CONTROLS = `input, textarea, ${ROLES.map((role) => `[role=${role}]`).join(', ')}`;

/** Waits until the page has drawn, measured and rendered all that it had put off. */
export const atRest = (page: Page) =>
  page.evaluate(async () => {
    let quietRounds = 0;
    const changes = new MutationObserver(() => (quietRounds = 0));
    changes.observe(document.body, { subtree: true, childList: true, attributes: true });
    // From a new view to the render that its size calls for, there can be a timer after a timer.
    while (quietRounds++ < 2) {
      // The test's clock has made `requestAnimationFrame` a timer, but this waits for a real frame.
      await new Promise((drawn) =>
        new ResizeObserver((_, frames) => drawn(frames.disconnect())).observe(document.body),
      );
      await new Promise(requestAnimationFrame);
      await scheduler.postTask(() => {}, { priority: 'background' });
    }
    changes.disconnect();
  });

/** The topmost sheet or dialog, or with none open the whole page. */
export const front = (page: Page) => page.locator('body, [aria-modal=true]').last();
