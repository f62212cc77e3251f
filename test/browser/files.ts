import { readFile } from 'node:fs/promises';
import { writeBackup } from '@/domain/files/backup';
import { iso } from '../rows';
import type { AppDriver } from './AppDriver';

/** The file that `share` downloads. */
export async function sharedFile({ page }: AppDriver, share: () => Promise<unknown>) {
  const [file] = await Promise.all([page.waitForEvent('download'), share()]);
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}

export async function chooseFile(
  app: AppDriver,
  content: string | Buffer,
  openPicker = (): Promise<unknown> => app.button('Choose a file').click(),
) {
  const [picker] = await Promise.all([app.page.waitForEvent('filechooser'), openPicker()]);
  await picker.setFiles({ name: 'chosen', mimeType: 'text/plain', buffer: Buffer.from(content) });
}

export function backupWith(rows: Parameters<typeof writeBackup>[0]) {
  let text = '';
  function append(part: string) {
    text += part;
    return Buffer.byteLength(part);
  }
  Array.from(writeBackup(rows, iso('2027-01-06T18:30Z'), append));
  return text;
}
