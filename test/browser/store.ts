import type { Page } from '@playwright/test';
import type { Row } from '@/domain/rows';
import { atRest } from './front';

const storedValues = (page: Page, prefix: string) =>
  page.evaluate(async (first) => {
    const resultOf = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const database = await resultOf(indexedDB.open('sweephand'));
    const keys = IDBKeyRange.bound(first, `${first}~`);
    const values = database.transaction('values').objectStore('values').getAll(keys);
    return resultOf<string[]>(values).finally(() => database.close());
  }, prefix);

/** The rows as they lie in the browser's store, before the app's reading mends anything. */
export const storedRows = async (page: Page): Promise<Row[]> =>
  (await storedValues(page, 'sweephand/rows/')).flatMap((chunk) => JSON.parse(chunk).rows);

/** A change shows before it is stored. A read waits for one write, so two that agree follow the last. */
export async function untilSaved(page: Page) {
  const read = async () => (await storedValues(page, 'sweephand/')).join();
  await atRest(page);
  let [before, after] = [await read(), await read()];
  while (after !== before) [before, after] = [after, await read()];
}

/** Writes behind the app's back, for it to find at its next launch. */
export async function plant(page: Page, ...entry: [store: string, key: string, value: string]) {
  await untilSaved(page);
  await page.evaluate(
    ([store, key, value]) =>
      new Promise<void>((resolve) => {
        const opening = indexedDB.open(store);
        opening.onsuccess = () => {
          const writing = opening.result.transaction('values', 'readwrite');
          writing.objectStore('values').put(value, key);
          writing.oncomplete = () => resolve();
        };
      }),
    entry,
  );
}

/** Launches the app again, as if it had last been open in another zone. */
export async function arriveFrom(page: Page, zone: string) {
  const hints = { format: 2, travel: { zone, homeZone: zone, isUnanswered: false } };
  await plant(page, 'sweephand', 'sweephand/hints', JSON.stringify(hints));
  await page.reload();
}
