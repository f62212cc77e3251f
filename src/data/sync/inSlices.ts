/** Lets touches and painting have their turn. */
export const nextTask = (): Promise<void> => new Promise((resume) => setTimeout(resume));

/** Works through a long list without holding up the screen. A short one is done at once. */
export async function inSlices<Item>(
  items: readonly Item[],
  size: number,
  work: (slice: Item[]) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await nextTask();
    work(items.slice(start, start + size));
  }
}
