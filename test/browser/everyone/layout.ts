import type { Page } from '@playwright/test';
import { CONTROLS, front } from '../front';

const LEAST_TARGET = 44;

/** Controls too small for a thumb. The grid's items and headings are as large as their days and hours. */
export const smallTargets = (page: Page) =>
  front(page)
    .locator(CONTROLS)
    .evaluateAll(
      (controls, least) =>
        controls
          .filter((control) => control.checkVisibility())
          .filter((control) => !control.closest('[aria-hidden=true], [data-testid=plan-grid]'))
          .filter((control) => !/^Show (only|the whole week)/.test(control.ariaLabel))
          .flatMap((control) => {
            const box = control.getBoundingClientRect();
            const size = [box.width, box.height].map(Math.round);
            const name = control.ariaLabel ?? control.textContent;
            return Math.min(...size) < least ? `“${name}” is ${size.join(' × ')}` : [];
          }),
      LEAST_TARGET,
    );

/** Text and controls that are cut off or stick out. Only `userTexts` may end in an ellipsis. */
export const clippings = (page: Page, userTexts: string[]) =>
  front(page).evaluate(
    (root, { controls, mayBeShortened }) => {
      const AXES = [
        { overflow: 'overflowX', from: 'left', to: 'right' },
        { overflow: 'overflowY', from: 'top', to: 'bottom' },
      ] as const;
      // Japanese and Chinese put no space between their own words and a user's name.
      const WORD = /[\u3000-\u9fff\uff00-\uffef]+|[^\s\p{Cf}\u3000-\u9fff\uff00-\uffef]+/gu;
      const isShown = (element: Element) =>
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true] [role=main], [data-testid=plan-grid]');

      const isCut = (box: DOMRect, holder: Element, isUsers = false) =>
        AXES.some(({ overflow, from, to }) => {
          // A line's box is taller than its letters.
          const slack = from === 'top' ? 4 : 1;
          let [start, end] = [box[from], box[to]];
          for (let frame = holder; frame; frame = frame.parentElement) {
            const style = getComputedStyle(frame);
            const edges = frame.getBoundingClientRect();
            const hasEllipsis = style.textOverflow === 'ellipsis';
            if (/auto|scroll/.test(style[overflow])) return false;
            if (style[overflow] === 'visible' && !frame.matches(`html, ${controls}`)) continue;
            if (isUsers && hasEllipsis) [start, end] = [edges[from], edges[to]];
            if (start < edges[from] - slack || end > edges[to] + slack) return true;
          }
          return false;
        });

      const cut = [...root.querySelectorAll(controls)]
        .filter((each) => isShown(each) && isCut(each.getBoundingClientRect(), each.parentElement))
        .map((control) => `the control “${control.ariaLabel ?? control.textContent}”`);

      const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
      for (let node = texts.nextNode(); node; node = texts.nextNode()) {
        const { textContent: text, parentElement: holder } = node;
        if (!isShown(holder)) continue;
        const isAllUsers = text.split(' · ').every((fact) => mayBeShortened.includes(fact));
        const usersPart = isAllUsers
          ? text
          : (mayBeShortened.find((each) => text.includes(each)) ?? '');
        const usersFrom = text.indexOf(usersPart);
        const lost = [...text.matchAll(WORD)].filter(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const isUsers = index >= usersFrom && index < usersFrom + usersPart.length;
          return isCut(range.getBoundingClientRect(), holder, isUsers);
        });
        if (lost.length > 0) cut.push(`“${lost.join(' ')}” of “${text}”`);
      }
      return cut;
    },
    { controls: CONTROLS, mayBeShortened: userTexts },
  );
