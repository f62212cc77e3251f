import { accepted, refused, type Outcome } from '@/core/outcome';
import type { Steps } from '@/core/steps';

export const MAX_FILE_MEGABYTES = 100;
export const MAX_FILE_ROWS = 500_000;

/** On a phone the decoder is a script, which would hold the screen for seconds in one go. */
const BYTES_PER_STEP = 512 * 1024;

export const isTooLarge = (bytes: number): boolean => bytes > MAX_FILE_MEGABYTES * 1024 * 1024;

/** Drops a byte order mark. */
export function* decodeText(bytes: Uint8Array): Steps<Outcome<string, 'notText'>> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  try {
    for (let start = 0; start < bytes.length; start += BYTES_PER_STEP) {
      if (start > 0) yield start / bytes.length;
      const end = start + BYTES_PER_STEP;
      text += decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length });
    }
  } catch {
    return refused('notText');
  }
  return accepted(text);
}
