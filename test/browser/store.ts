import type { Page } from '@playwright/test';
import type { Row } from '@/domain/rows';

/** The rows as they lie in the browser's store, before the app's reading mends anything. */
export async function storedRows(page: Page): Promise<Row[]> {
  const chunks = await page.evaluate(async () => {
    const resultOf = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const database = await resultOf(indexedDB.open('sweephand'));
    const keys = IDBKeyRange.bound('sweephand/rows/', 'sweephand/rows/~');
    const values = database.transaction('values').objectStore('values').getAll(keys);
    return resultOf<string[]>(values).finally(() => database.close());
  });
  return chunks.flatMap((chunk) => JSON.parse(chunk).rows);
}

/** Writes behind the app's back, for it to find at its next launch. */
export const plant = (page: Page, ...entry: [store: string, key: string, value: string]) =>
  page.evaluate(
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

/** Launches the app again, as if it had last been open in another zone. */
export async function arriveFrom(page: Page, zone: string) {
  const hints = { format: 2, travel: { zone, homeZone: zone, isUnanswered: false } };
  await plant(page, 'sweephand', 'sweephand/hints', JSON.stringify(hints));
  await page.reload();
}
