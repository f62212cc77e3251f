import { groupsOf } from '@/core/groups';
import { rememberingWeakly } from '@/core/remembering';
import { DAY, fromIso } from '@/core/time';
import type { FinishedSession } from '../rows';
import { actualMsOf, actualSpan, firstEstimateMs, timesOf } from './session';

/** A session and those that resumed it. One that was never resumed is a chain by itself. */
interface Chain {
  /** The one that made the estimate. */
  readonly first: FinishedSession;
  readonly actualMs: number;
}

/** In order of start. */
type Records = readonly FinishedSession[];

interface Links {
  /** The id that each record continues, for those that do. */
  readonly links: ReadonlyMap<FinishedSession, string>;
  /** The records that those ids name. */
  readonly byId: ReadonlyMap<string, FinishedSession>;
}

/**
 * Resume makes a link. So do two devices that each start one plan item: the later timer takes over,
 * unless one was corrected to another category.
 */
const linksAmong = rememberingWeakly((records: Records): Links => {
  const links = new Map<FinishedSession, string>();
  const lastFromItem = new Map<string, FinishedSession>();
  records.forEach((record) => {
    const { continuesId, sourcePlanItemId, categoryId, actualStart } = record;
    if (continuesId) links.set(record, continuesId);
    if (!sourcePlanItemId || record.unplanned) return;
    const last = lastFromItem.get(sourcePlanItemId);
    if (!continuesId && last?.categoryId === categoryId && actualStart < last.plannedEnd)
      links.set(record, last.id);
    lastFromItem.set(sourcePlanItemId, record);
  });
  const ids = new Set(links.values());
  const continued = ids.size > 0 ? records.filter(({ id }) => ids.has(id)) : [];
  return { links, byId: new Map(continued.map((record) => [record.id, record])) };
});

/** A link to a record that is not in the list, as once deleted, is none. */
const chainsAmong = rememberingWeakly((records: Records): ReadonlyMap<string, Chain> => {
  const { links, byId } = linksAmong(records);
  const chains = new Map<string, { first: FinishedSession; actualMs: number }>();
  if (links.size === 0) return chains;
  const linked = records.filter((record) => links.has(record) || byId.has(record.id));

  for (const record of linked) {
    // A set, so that rows from outside which name each other in a loop end the walk.
    const walked = new Set([record]);
    let first = record;
    for (first of walked) walked.add(byId.get(links.get(first) ?? '') ?? first);
    const chain = chains.get(first.id) ?? { first, actualMs: 0 };
    chain.actualMs += actualMsOf(record);
    chains.set(first.id, chain).set(record.id, chain);
  }
  return chains;
});

/** The record's chain, which is one session to the estimates. */
export const chainOf = (record: FinishedSession, records: Records): Chain =>
  chainsAmong(records).get(record.id) ?? { first: record, actualMs: actualMsOf(record) };

/** A span is loaded with a day either side, so whatever shows a part of `record` also has `next`. */
function isWithinADay(record: FinishedSession, next: FinishedSession): boolean {
  const { start, end } = actualSpan(record);
  const resumedAt = fromIso(next.actualStart);
  return end - DAY < resumedAt && resumedAt < start + DAY;
}

/** How much of its plan each record handed to the one that resumed it. */
function handedOnAmong(records: Records): ReadonlyMap<FinishedSession, number> {
  const handedOn = new Map<FinishedSession, number>();
  const { links, byId } = linksAmong(records);
  const continuedBy = (record: FinishedSession): string => links.get(record) ?? '';

  // Two devices apart can each resume one record. The later then takes over from the earlier.
  for (const takers of groupsOf([...links.keys()], continuedBy)) {
    const line = [byId.get(continuedBy(takers[0])) ?? [], takers].flat();
    line.forEach((record, index) => {
      const next = line.slice(index + 1).find((other) => isWithinADay(record, other));
      if (next) handedOn.set(record, (handedOn.get(record) ?? 0) + firstEstimateMs(next));
    });
  }
  return handedOn;
}

/**
 * The planned time that a record adds to a total. 2 h, resumed with 1 h 23 m left, adds 37 m, so a
 * chain's plan counts once. It goes by the next link alone, and so is the same however much of a
 * long chain is loaded. `records` holds at least a day either side of it.
 */
export const plannedSharesAmong = rememberingWeakly((records: Records) => {
  const handedOn = handedOnAmong(records);
  return (record: FinishedSession, times = timesOf(record)): number =>
    Math.max(0, times.plannedMs - (handedOn.get(record) ?? 0));
});
