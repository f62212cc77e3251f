import { eachSlice, ROWS_PER_STEP, type Steps } from '@/core/steps';
import type { Change } from '@/domain/merge/undoChange';
import type { Row } from '@/domain/rows';
import { isRecord } from '@/domain/userData';
import { changesMadeBy } from '../commit';
import { whenLoaded } from '../loadData';
import type { OpenApp } from '../openApp';
import { reconcile, reconcileDial } from '../reconcile';
import { runSteps, savedOrAborted } from '../runSteps';
import { IDLE, type ImportStatus } from './importStatus';
import { undoImport } from './undoImport';

/** Each step copies the list of records, so more steps for more rows would be quadratic. */
const MAX_STEPS = 120;

interface Import {
  /** Records are quickest oldest first. */
  readonly rows: readonly Row[];
  readonly store: (slice: readonly Row[]) => void;
  /** The categories that keep their rings. */
  readonly establishedIds?: readonly string[];
}

/** Categories go first, so wherever a kill falls, what is stored makes sense by itself. */
function* storeInSteps(
  app: OpenApp,
  { rows, store, establishedIds }: Import,
  batches: Change[][],
): Steps<number> {
  let recordCount = 0;
  function noting(act: () => void): void {
    for (const batch of changesMadeBy(act)) {
      batches.push(batch);
      recordCount += batch.filter(
        ({ before, after }) => isRecord(after) && !isRecord(before),
      ).length;
    }
  }

  // The tap that starts this also closes the preview.
  yield 0;
  noting(() => {
    store(rows.filter(({ kind }) => kind === 'category'));
    reconcileDial(app, establishedIds);
  });
  const rest = rows.filter(({ kind }) => kind !== 'category');
  const size = Math.max(ROWS_PER_STEP, Math.ceil(rest.length / MAX_STEPS));
  yield 0;
  yield* eachSlice(rest, (slice) => noting(() => store(slice)), size);
  yield 1;
  noting(() => reconcile(app));
  return recordCount;
}

/** Stores rows in slices, and reports in `app.importStatus`. Cancel takes back what was stored. */
export async function runImport(app: OpenApp, job: Import): Promise<void> {
  const { importStatus, sync } = app;
  const show = (status: ImportStatus): void => importStatus.setState(status, true);
  if (['importing', 'undoing'].includes(importStatus.getState().stage)) return;

  const batches: Change[][] = [];
  const controller = new AbortController();
  const { signal } = controller;
  const cancel = (): void => controller.abort();

  function onProgress(share: number): Promise<void> {
    show({ stage: 'importing', share, cancel });
    // So "Imported" is not said of rows that a full disk is holding back.
    return savedOrAborted(app, signal);
  }

  async function undo(): Promise<void> {
    const onUndoing = (share: number): void => show({ stage: 'undoing', share });
    onUndoing(0);
    show({ stage: 'undone', isWhole: await undoImport(app, batches, onUndoing) });
  }

  show({ stage: 'importing', share: 0, cancel });
  await whenLoaded(app);
  const done = await runSteps(app, storeInSteps(app, job, batches), { signal, onProgress });
  if (!done) return undo();

  const imported: ImportStatus = {
    stage: 'imported',
    recordCount: done.value,
    undo: async () => (importStatus.getState() === imported ? undo() : undefined),
  };
  show(imported);
  // What was restored before pairing is no `restoredCopy`, so Undo would delete its originals too.
  const stopWatching = sync.link.subscribe(
    (link, before) => (link.joining || (link.isPaired && !before.isPaired)) && show(IDLE),
  );
  const unsubscribe = importStatus.subscribe(() => {
    stopWatching();
    unsubscribe();
  });
}
