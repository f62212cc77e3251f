import { Dimensions, type TextProps } from 'react-native';

const USUAL_SIZE = 16;
const SHRINK_STEP = 0.05;

interface Fiber {
  readonly memoizedProps: TextProps | null;
  readonly return: Fiber | null;
}

/** react-native-web drops the props about text size, so they are read from React's own tree. */
function propOf<Name extends keyof TextProps>(text: HTMLElement, name: Name): TextProps[Name] {
  const [, own] = Object.entries(text).find(([key]) => key.startsWith('__reactFiber')) ?? [];
  let fiber: Fiber | null | undefined = own;
  while (fiber && fiber.memoizedProps?.[name] === undefined) fiber = fiber.return;
  return fiber?.memoizedProps?.[name];
}

const overflows = (text: HTMLElement): boolean =>
  text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight + 1;

/** Each enlarged text's own size, and the words that it was fitted to. */
const enlarged = new WeakMap<HTMLElement, { fontSize: string; words: string | null }>();

function enlarge(text: HTMLElement, fontScale: number): void {
  const before = text.style.fontSize.startsWith('calc') ? enlarged.get(text) : undefined;
  if (before?.words === text.textContent || propOf(text, 'allowFontScaling') === false) return;
  const { fontSize } = before ?? text.style;
  const { lineHeight } = text.style;
  enlarged.set(text, { fontSize, words: text.textContent });
  const scale = Math.min(fontScale, propOf(text, 'maxFontSizeMultiplier') ?? Infinity);
  const least = propOf(text, 'adjustsFontSizeToFit')
    ? (propOf(text, 'minimumFontScale') ?? 0.5)
    : 1;
  if (lineHeight && !before) text.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  for (let share = 1; share >= least; share -= SHRINK_STEP) {
    text.style.fontSize = `calc(${fontSize} * ${scale * share})`;
    if (least === 1 || !overflows(text)) return;
  }
}

/** Lets the browser's font size stand in for a phone's text size. */
export function followTextSize(): void {
  const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE;
  if (fontScale === 1) return;
  const report = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  report();
  Dimensions.addEventListener('change', report);
  new MutationObserver(() =>
    document
      .querySelectorAll<HTMLElement>('[style*="font-size"]:not(svg *)')
      .forEach((text) => enlarge(text, fontScale)),
  ).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['style'],
  });
}
