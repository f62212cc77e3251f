import type { Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

/** Loading axe takes longer than running it, so a page gets it once. */
export const loadAxe = (page: Page) =>
  page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });

export const seriousAxeFindings = (page: Page) =>
  page.evaluate(async () =>
    (await axe.run({ resultTypes: ['violations'] })).violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
  );
