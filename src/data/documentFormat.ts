import { accepted, refused, type Outcome } from '@/core/outcome';
import { FORMAT, migrated, type StoredDocument } from './migrations';

/** iOS keeps values up to this length in another file, and a kill during the move loses one. */
const IOS_INLINE_LENGTH = 1024;

export const encodeDocument = (content: object): string =>
  JSON.stringify({ format: FORMAT, ...content }).padEnd(IOS_INLINE_LENGTH + 1);

/** The document in today's format. */
export function decodeDocument(
  text: string,
  name: string,
): Outcome<StoredDocument, 'damaged' | 'newerFormat'> {
  try {
    const { format, ...content } = JSON.parse(text) as StoredDocument;
    if (typeof format !== 'number' || format < 1) return refused('damaged');
    return format > FORMAT ? refused('newerFormat') : accepted(migrated(content, format, name));
  } catch {
    return refused('damaged');
  }
}
