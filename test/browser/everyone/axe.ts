import type { Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

/** Loading axe takes longer than running it, so a page gets it once. */
export const loadAxe = (page: Page) =>
  page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });

const OPTIONS: Axe.RunOptions = {
  resultTypes: ['violations'],
  // This one wants a name to repeat "45 m" and "Mon" as shown, where ours speak them as words.
  rules: { 'label-content-name-mismatch': { enabled: false } },
};

export const seriousAxeFindings = (page: Page) =>
  page.evaluate(
    async (options) =>
      (await axe.run(options)).violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    OPTIONS,
  );
