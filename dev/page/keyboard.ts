const CHOICES = '[role=radio], [role=checkbox], [role=switch], [role=tab]';

/** react-native-web lets Space press only buttons. */
function pressChoiceOnSpace(event: KeyboardEvent): void {
  const { key, repeat, target } = event;
  if (key !== ' ' || !(target instanceof HTMLElement) || !target.matches(CHOICES)) return;
  event.preventDefault();
  if (!repeat) target.click();
}

/** Gesture Handler takes a key for a finger, so Enter held on a plan item would be a long press. */
function keepKeyFromGrid(event: KeyboardEvent): void {
  const { key, target } = event;
  const isInGrid = target instanceof HTMLElement && target.closest('[data-testid=plan-grid]');
  if (isInGrid && (key === 'Enter' || key === ' ')) event.stopPropagation();
}

/** A browser takes a control for visible while it lies under the floating tab bar. */
function uncoverFocus({ target }: FocusEvent): void {
  if (!(target instanceof HTMLElement) || !target.matches(':focus-visible')) return;
  const { left, width, bottom } = target.getBoundingClientRect();
  if (!target.contains(document.elementFromPoint(left + width / 2, bottom - 1)))
    target.scrollIntoView({ block: 'center' });
}

/** Makes an app that was built for fingers work as people expect with a keyboard. */
export function supportKeyboard(): void {
  document.addEventListener('keydown', pressChoiceOnSpace, { capture: true });
  document.addEventListener('keydown', keepKeyFromGrid, { capture: true });
  document.addEventListener('focusin', uncoverFocus);
}
