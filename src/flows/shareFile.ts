import type { Steps } from '@/core/steps';
import { BackupTooLarge } from '@/domain/files/backup';
import { t } from '@/i18n/strings';
import type { FileKind, NewFile } from '@/services/files';
import type { App } from '@/state/app';
import { runSteps } from '@/state/runSteps';
import { hideToast, showToast } from '@/state/toastStore';

/** A screen reader says each toast, so there are few. */
const PERCENT_STEP = 20;

interface FileToShare {
  readonly name: string;
  readonly kind: FileKind;
  readonly write: (append: NewFile['append']) => Steps<void>;
  readonly tryAgain: () => void;
}

/** Android refuses a second sheet, so a double tap would be reported as a failure. */
let isSharing = false;

/** Null if cancelled. */
async function written(app: App, { name, kind, write }: FileToShare): Promise<NewFile | null> {
  const controller = new AbortController();
  const action = { label: t('common.cancel'), run: () => controller.abort() };
  let toldPercent: number | undefined;

  function onProgress(share: number): void {
    const percent = PERCENT_STEP * Math.floor((100 * share) / PERCENT_STEP);
    if (percent !== toldPercent) showToast({ text: t('export.progress', { percent }), action });
    toldPercent = percent;
  }

  const file = app.services.files.create(name, kind);
  const { signal } = controller;
  if (!(await runSteps(app, write(file.append), { signal, onProgress }))) return null;
  if (toldPercent !== undefined) hideToast();
  return file;
}

/**
 * Writes a file and opens the share sheet, and tells whether it got that far. Only a failure is
 * reported, as the system never says what came of the file.
 */
export async function shareFile(app: App, file: FileToShare): Promise<boolean> {
  if (isSharing) return false;
  isSharing = true;
  let made: NewFile | null = null;
  try {
    made = await written(app, file);
    await made?.share();
    return made !== null;
  } catch (error) {
    const action = { label: t('common.tryAgain'), run: file.tryAgain };
    if (error instanceof BackupTooLarge) showToast({ text: t('backup.tooLarge') });
    else showToast({ text: t(made ? 'export.failed' : 'export.notWritten'), action });
    return false;
  } finally {
    isSharing = false;
  }
}
