import type { Page } from '@playwright/test';
import { front } from '../front';

/** Where a screen reader meets “45 m”, which it says as metres, with no label in words over it. */
export const unspokenDurations = (page: Page) =>
  front(page).evaluate((root) => {
    const isShort = (text?: string | null) => /\d\s[hm](?!\p{L})/u.test(text ?? '');
    const isInWords = (element: Element | null) =>
      /\d\s(hour|minute)/.test(element?.closest('[aria-label]')?.ariaLabel ?? '');
    const ownText = (element: Element) =>
      element instanceof HTMLInputElement
        ? element.value
        : [...element.childNodes].map((node) => node.nodeValue).join('');

    return [...root.querySelectorAll('*')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .flatMap((element) => [element.ariaLabel, isInWords(element) ? null : ownText(element)])
      .filter(isShort);
  });
