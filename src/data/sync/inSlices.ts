import type { Foreground } from '@/services/services';

/**
 * Lets touches and painting have their turn. Out of view there are none, and Android would hold the
 * timer until the app is next opened: a Stop from a notification would not sync before then.
 */
export function nextTask(foreground: Foreground): Promise<void> {
  if (!foreground.isActive()) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(resume);
    const unsubscribe = foreground.subscribe(resume);
    function resume(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

/** Gives each slice of a long list a task of its own. A short list is done at once. */
export async function inSlices<Item>(
  foreground: Foreground,
  items: readonly Item[],
  size: number,
  work: (slice: readonly Item[]) => void,
): Promise<void> {
  if (items.length <= size) return work(items);
  await nextTask(foreground);
  for (let start = 0; start < items.length; start += size) {
    work(items.slice(start, start + size));
    await nextTask(foreground);
  }
}
