/** Lets touches and painting have their turn. */
export const nextTask = (): Promise<void> => new Promise((resume) => setTimeout(resume));

/** Gives each slice of a long list a task of its own. A short list is done at once. */
export async function inSlices<Item>(
  items: readonly Item[],
  size: number,
  work: (slice: readonly Item[]) => void,
): Promise<void> {
  if (items.length <= size) return work(items);
  await nextTask();
  for (let start = 0; start < items.length; start += size) {
    work(items.slice(start, start + size));
    await nextTask();
  }
}
