const isCarrying = (): boolean => document.querySelector('[data-testid=held-label]') !== null;

/**
 * On a phone, the touch that picks up a plan item belongs to that gesture alone. A browser would
 * go on to scroll with it, open a menu for it, and end it with a click on whatever lies beneath.
 */
export function claimCarryingTouches(): void {
  let hasDropped = false;
  const on = (type: keyof DocumentEventMap, listener: (event: Event) => void): void =>
    document.addEventListener(type, listener, { capture: true, passive: false });

  on('touchmove', (event) => event.cancelable && isCarrying() && event.preventDefault());
  on('contextmenu', (event) => isCarrying() && event.preventDefault());
  on('pointerup', () => (hasDropped = isCarrying()));
  on('keydown', () => (hasDropped = false));
  on('touchend', (event) => hasDropped && event.cancelable && event.preventDefault());
  on('click', (event) => hasDropped && event.stopPropagation());
}
