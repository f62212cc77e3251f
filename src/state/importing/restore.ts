import { accepted, type Outcome } from '@/core/outcome';
import { asPart, type Steps } from '@/core/steps';
import { readBackup, type Backup, type BackupProblem } from '@/domain/files/readBackup';
import {
  isGone,
  planRestore,
  wasDeletedByHand,
  type RestorePlan,
} from '@/domain/files/restorePlan';
import { loadSchemas } from '@/domain/loadSchemas';
import { restoredCopy } from '@/domain/merge/restoredCopy';
import { pastTheEnd, withEndsLifted } from '@/domain/merge/seriesEnds';
import { comingSeries } from '@/domain/plan/series';
import type { Row } from '@/domain/rows';
import { supersedes } from '@/domain/stamps';
import { planningOf } from '../actions/planActions';
import { commit } from '../commit';
import { whenLoaded, type LoadedApp } from '../loadData';
import { mergeRows } from '../mergeRows';
import type { OpenApp } from '../openApp';
import { runImport } from './runImport';

export interface RestorePreview {
  readonly backup: Backup;
  readonly plan: RestorePlan;
}

/** Changes nothing. */
export function* previewRestore(
  app: LoadedApp,
  text: string,
): Steps<Outcome<RestorePreview, BackupProblem>> {
  yield* loadSchemas();
  const read = yield* asPart(readBackup(text), 0, 0.7);
  if (!read.ok) return read;
  const backup = read.value;
  const planning = planRestore(backup.rows, app.data.getState().all, (row) => app.archive.get(row));
  return accepted({ backup, plan: yield* asPart(planning, 0.7, 1) });
}

/** A row that was deleted needs a new version, to beat that deletion on the other devices too. */
function store(app: OpenApp, rows: readonly Row[]): void {
  const { isPaired } = app.sync.link.getState();
  const [merged, byHand, byApp]: [Row[], Row[], Row[]] = [[], [], []];
  for (const row of rows) {
    const own = app.archive.get(row);
    if (own && isGone(row)) continue;
    const deletion = own && isGone(own) ? own : undefined;
    if (deletion && wasDeletedByHand(deletion, row)) byHand.push(row);
    else if (deletion && !(deletion.deleted && supersedes(row, deletion))) byApp.push(row);
    else merged.push(isPaired && !row.deleted ? restoredCopy(row, own) : row);
  }
  mergeRows(app, merged, { isFromServer: false });
  commit(app, byHand, 'hand');
  commit(app, byApp, 'app');
}

/** A restore deletes nothing, so a series that one side has ended keeps the other's later weeks. */
function keepLaterWeeks(app: LoadedApp): void {
  const overrun = comingSeries(planningOf(app)).filter(
    (items) => pastTheEnd(items, app.now()).length > 0,
  );
  commit(app, overrun.flatMap(withEndsLifted), 'app');
}

/** A dial in use keeps its rings, but a new phone's starters give way to the backup's. */
function establishedIds(app: LoadedApp, { rows }: Backup): string[] {
  const { categories, sessions } = app.data.getState().all;
  const isInUse = sessions.running !== null || sessions.finished.all.length > 0;
  const established = isInUse ? categories.all : rows.filter(({ kind }) => kind === 'category');
  return established.map(({ id }) => id);
}

export async function restore(
  app: OpenApp,
  { backup, plan }: RestorePreview,
  { bringsBack }: { bringsBack: boolean },
): Promise<void> {
  app.archive.keepAside(backup.unknownRows);
  const loaded = await whenLoaded(app);
  return runImport(app, {
    rows: plan.deletions.concat(
      plan.namesakes,
      plan.updated,
      plan.added,
      bringsBack ? plan.deletedSince : [],
    ),
    store(slice) {
      store(app, slice);
      keepLaterWeeks(loaded);
    },
    establishedIds: establishedIds(loaded, backup),
  });
}
