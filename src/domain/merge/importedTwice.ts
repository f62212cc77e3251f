/**
 * Two devices that import one file make the same records. If one copy simply replaced the other,
 * its device would never learn of the second, and its Undo would delete both. So the first device
 * to see the two writes a new version, which is neither's to take back.
 */
import { isDerivedId } from '../derivedId';
import type { LiveRow, Row } from '../rows';
import { isAsMade, stampsOf } from '../stamps';

const isAsImported = (row: LiveRow): boolean =>
  row.kind === 'session' && isDerivedId(row.id) && isAsMade(row);

export const isImportedTwice = (row?: Row): boolean => Boolean(row && stampsOf(row).twice);

/** Whether these are two imports of one record, and the server's does not say so yet. */
export const areTwoImports = (own: LiveRow, pulled: LiveRow): boolean =>
  own.rev !== pulled.rev && [own, pulled].every(isAsImported) && !isImportedTwice(pulled);
