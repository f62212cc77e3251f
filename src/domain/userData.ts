import { catalogOf, changedCatalog, type Catalog } from './categories/catalog';
import { EMPTY_PLAN } from './plan/planTimeline';
import { SeriesIndex, type SeriesLookup } from './plan/seriesIndex';
import type { FinishedSession, LiveRow, PlanItem, Row } from './rows';
import { changedSessionLog, EMPTY_SESSION_LOG, type SessionLog } from './sessions/sessionLog';
import { DEFAULT_SETTINGS, settingsDefaultsFor, type Settings } from './settings';
import type { SpanLookup, Timeline } from './timeline';

/** The rows arranged for reading. A part keeps its identity until one of its rows changes. */
export interface UserData {
  readonly categories: Catalog;
  readonly sessions: SessionLog;
  /** Read it with `planItemsDuring`. */
  readonly plan: Timeline<PlanItem>;
  readonly series: SeriesIndex;
  readonly settings: Settings;
}

/** What is whole for one span of time. It has no lists, which would pass a part off as everything. */
export interface SpanData extends Pick<UserData, 'categories' | 'settings'> {
  readonly sessions: SpanSessions;
  readonly plan: SpanLookup<PlanItem>;
  readonly series: SeriesLookup;
}

export interface SpanSessions extends Pick<SessionLog, 'running'> {
  readonly finished: SpanLookup<FinishedSession>;
}

export const NO_DATA: UserData = {
  categories: catalogOf([]),
  sessions: EMPTY_SESSION_LOG,
  plan: EMPTY_PLAN,
  series: new SeriesIndex(),
  settings: DEFAULT_SETTINGS,
};

type RowOfKind<Kind> = Extract<LiveRow, { kind: Kind }>;

export const isLive = <Kind extends Row['kind']>(
  row: Row | undefined,
  kind: Kind,
): row is RowOfKind<Kind> => row?.kind === kind && !row.deleted;

export const isRecord = (row?: Row): row is FinishedSession =>
  isLive(row, 'session') && row.state === 'finished';

/** `removed` holds the very objects that `added` replaces. */
export function changedData(
  data: UserData,
  removed: readonly Row[],
  added: readonly Row[],
): UserData {
  const changesTo = <Kind extends Row['kind']>(
    kind: Kind,
  ): [RowOfKind<Kind>[], RowOfKind<Kind>[]] => [
    removed.filter((row) => isLive(row, kind)),
    added.filter((row) => isLive(row, kind)),
  ];
  const [[oldSettings], [newSettings]] = changesTo('settings');
  const planChanges = changesTo('planItem');
  return {
    categories: changedCatalog(data.categories, ...changesTo('category')),
    sessions: changedSessionLog(data.sessions, ...changesTo('session')),
    plan: data.plan.changed(...planChanges),
    series: data.series.changed(...planChanges),
    settings:
      (newSettings ?? oldSettings)
        ? { ...settingsDefaultsFor(newSettings), ...newSettings }
        : data.settings,
  };
}
