/**
 * A phone also calls `onLayout` for a view that has only moved. Without that, a list loses track of
 * its rows once one above them is edited or deleted, and mounts all the rest.
 */
export function reportMovedViews(): void {
  window.ResizeObserver = class extends ResizeObserver {
    constructor(report: ResizeObserverCallback) {
      const places = new WeakMap<Element, { top: number; entry: ResizeObserverEntry }>();
      const topOf = (view: Element): number => (view as HTMLElement).offsetTop;
      function note(entry: ResizeObserverEntry): ResizeObserverEntry {
        places.set(entry.target, { top: topOf(entry.target), entry });
        return entry;
      }

      super((resized, observer) => {
        const holders = resized.map(note).flatMap(({ target }) => [target, target.parentElement]);
        const moved = [...new Set(holders)]
          .flatMap((holder) => [...(holder?.children ?? [])])
          .flatMap((view) => places.get(view) ?? [])
          .filter(({ top, entry }) => top !== topOf(entry.target));
        report([...resized, ...moved.map(({ entry }) => note(entry))], observer);
      });
    }
  };
}
