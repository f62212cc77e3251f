import { accepted, refused, type Outcome } from '@/core/outcome';
import { isTooLarge } from '@/domain/files/fileText';
import type { App } from '../app';

export type FileProblem = 'tooLarge' | 'unreadable';

/** Null if no file was chosen. */
export async function chooseFile(app: App): Promise<Outcome<Uint8Array, FileProblem> | null> {
  try {
    const file = await app.services.files.choose();
    if (!file) return null;
    if (isTooLarge(file.size)) return refused('tooLarge');
    const bytes = await file.bytes();
    // On Android, a cloud drive may give a file's size as 0.
    return isTooLarge(bytes.length) ? refused('tooLarge') : accepted(bytes);
  } catch {
    return refused('unreadable');
  }
}
