import { groupsOf } from '@/core/groups';
import { wasOvertaken } from '@/domain/merge/settleTimers';
import { isInSeries, type SeriesItem } from '@/domain/plan/seriesIndex';
import type { Row } from '@/domain/rows';
import type { UserData } from '@/domain/userData';

type Over = 'timer' | 'ring' | 'name' | 'plan' | 'record';

const likenessOf = ({ start, durationMin, categoryId, label, series }: SeriesItem) =>
  [start.slice(11), durationMin, categoryId, label, series.weekdays].join();

/** The rows that some phone showed side by side, though only one could stand. */
export class Clashes {
  private readonly seen = new Map<string, { over: Over; ids: string[] }>();
  private readonly mixedSeries = new Set<string>();
  /** The ids of the items that carry on a series which some phone has shown with unlike items. */
  readonly outOfStep = new Set<string>();

  note({ sessions, categories, plan }: UserData) {
    const ticked = categories.all.filter(({ isActiveInSlot }) => isActiveInSlot);
    this.add('timer', sessions.timers.all, () => '');
    this.add('ring', ticked, ({ slot }) => String(slot));
    this.add('name', categories.stored, ({ name }) => name.toLowerCase());
    this.add('plan', plan.all, ({ categoryId, start, durationMin, label }) =>
      [categories.byId.get(categoryId)?.id ?? categoryId, start, durationMin, label].join(),
    );
    this.add('record', sessions.finished.all, ({ categoryId, actualStart, actualEnd, note }) =>
      [categories.byId.get(categoryId)?.id ?? categoryId, actualStart, actualEnd, note].join(),
    );
    for (const items of groupsOf(plan.all.filter(isInSeries), ({ series }) => series.id)) {
      if (new Set(items.map(likenessOf)).size > 1) this.mixedSeries.add(items[0].series.id);
      for (const { id, series } of items)
        if (series.isCarriedOn && this.mixedSeries.has(series.id)) this.outOfStep.add(id);
    }
  }

  /** A launch that finds two timers ends one before anything shows. */
  noteLaunch({ sessions }: UserData, rows: readonly Row[]) {
    this.add('timer', [...sessions.timers.all, ...rows.filter(wasOvertaken)], () => '');
  }

  /** The ids of the row's rivals, and of theirs in turn. */
  rivalsOf({ id }: { id: string }, over: Over) {
    const family = new Set([id]);
    const clashes = [...this.seen.values()].filter((clash) => clash.over === over);
    for (const member of family)
      for (const { ids } of clashes)
        if (ids.includes(member)) ids.forEach((one) => family.add(one));
    return [...family].slice(1);
  }

  had(row: { id: string }, over: Over) {
    return this.rivalsOf(row, over).length > 0;
  }

  private add<Item extends { id: string }>(
    over: Over,
    items: readonly Item[],
    keyOf: (item: Item) => string,
  ) {
    for (const group of groupsOf(items, keyOf)) {
      const ids = group.map(({ id }) => id);
      if (ids.length > 1) this.seen.set([over, ...ids].join(), { over, ids });
    }
  }
}
