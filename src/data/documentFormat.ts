import { accepted, refused, type Outcome } from '@/core/outcome';

const FORMAT_VERSION = 1;

/** iOS keeps values up to this length in another file, and a kill during the move loses one. */
const IOS_INLINE_LENGTH = 1024;

export type StoredDocument = Readonly<Record<string, unknown>>;

export const encodeDocument = (content: object): string =>
  JSON.stringify({ format: FORMAT_VERSION, ...content }).padEnd(IOS_INLINE_LENGTH + 1);

export function decodeDocument(text: string): Outcome<StoredDocument, 'damaged' | 'newerFormat'> {
  try {
    const { format, ...content } = JSON.parse(text) as StoredDocument;
    if (format === FORMAT_VERSION) return accepted(content);
    return refused(
      typeof format === 'number' && format > FORMAT_VERSION ? 'newerFormat' : 'damaged',
    );
  } catch {
    return refused('damaged');
  }
}
