import { openDisk } from '@/data/disk';
import { RowArchive } from '@/data/rowArchive';
import { rowSchema } from '@/domain/rowSchema';
import type { KeyValueStorage } from '@/services/storage';

/** Stores the rows as if they had been made on this device. A bad row throws, and stores none. */
export async function seedIfEmpty(
  storage: KeyValueStorage,
  rows: readonly unknown[],
): Promise<void> {
  if ((await storage.keys()).length > 0) return;
  const disk = await openDisk(storage);
  if (!disk.ok) throw new Error(`The store did not open: ${disk.problem}`);
  new RowArchive(disk.value).put(
    rows.map((row) => rowSchema.parse(row)),
    { isPending: true },
  );
  await disk.value.saved();
}
