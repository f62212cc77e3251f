import type { Steps } from '@/core/steps';
import { shareBackup } from '@/flows/shareBackup';
import { previewRestore, restore } from '@/state/importing/restore';
import type { TestDevice } from './testDevice';

export function atOnce<Result>(steps: Steps<Result>) {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Runs fake timers until sliced work has ended. */
export async function toItsEnd(work: Promise<unknown>) {
  let hasEnded = false;
  const ending = work.finally(() => (hasEnded = true));
  while (!hasEnded) await jest.advanceTimersByTimeAsync(1);
  await ending;
}

export async function backupOf({ app, files }: TestDevice) {
  await toItsEnd(shareBackup(app));
  return files.shared.at(-1)?.text ?? '';
}

export function previewOn({ app }: TestDevice, text: string) {
  const preview = atOnce(previewRestore(app, text));
  if (!preview.ok) throw new Error(preview.problem);
  return preview.value;
}

export const restoreOn = (device: TestDevice, text: string, { bringsBack = false } = {}) =>
  toItsEnd(restore(device.app, previewOn(device, text), { bringsBack }));

export async function undoImportOn({ app }: TestDevice) {
  const status = app.importStatus.getState();
  if (status.stage !== 'imported') throw new Error('No Undo is offered.');
  await toItsEnd(status.undo());
}
