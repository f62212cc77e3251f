import { sum } from '@/core/numbers';
import { lengthOf } from '@/core/time';
import type { FinishedSession } from '../rows';
import { actualSpan, firstEstimateMs, plannedSpan } from './session';

/** A session and those that resumed it. One that was never resumed is a chain by itself. */
export interface Chain {
  /** The one that made the estimate. */
  readonly first: FinishedSession;
  readonly actualMs: number;
}

interface Link {
  readonly chain: Chain;
  readonly plannedMs: number;
}

const actualMsOf = (record: FinishedSession): number => lengthOf(actualSpan(record));

/** 2 h, resumed after 37 m: the first record has 37 m of the plan, and the last all that is left. */
function linksOf(
  first: FinishedSession,
  records: readonly FinishedSession[],
): [id: string, Link][] {
  const chain = { first, actualMs: sum(records.map(actualMsOf)) };
  const extensions = records.map((one) => lengthOf(plannedSpan(one)) - firstEstimateMs(one));
  let leftMs = firstEstimateMs(first) + sum(extensions);
  return records.map((record) => {
    const plannedMs = record === records.at(-1) ? leftMs : Math.min(leftMs, actualMsOf(record));
    leftMs -= plannedMs;
    return [record.id, { chain, plannedMs }];
  });
}

function linksAmong(records: readonly FinishedSession[]): ReadonlyMap<string, Link> {
  const continued = new Set(records.filter((one) => one.continuesId).map((one) => one.continuesId));
  if (continued.size === 0) return new Map();
  const linked = records.filter(({ id, continuesId }) => continuesId || continued.has(id));
  const byId = new Map(linked.map((record) => [record.id, record]));

  const chains = new Map<FinishedSession, FinishedSession[]>();
  for (const record of linked) {
    // A set, so that rows from outside which name each other in a loop end the walk.
    const walked = new Set([record]);
    let first = record;
    for (first of walked) walked.add(byId.get(first.continuesId ?? '') ?? first);
    chains.set(first, [...(chains.get(first) ?? []), record]);
  }
  return new Map([...chains].flatMap(([first, members]) => linksOf(first, members)));
}

const linksByList = new WeakMap<readonly FinishedSession[], ReadonlyMap<string, Link>>();

/** Worked out once for each list. A link to a record that is not in it, as once deleted, is none. */
function linkOf({ id }: FinishedSession, records: readonly FinishedSession[]): Link | undefined {
  let links = linksByList.get(records);
  if (!links) linksByList.set(records, (links = linksAmong(records)));
  return links.get(id);
}

/**
 * The planned time that a record adds to a total: its own plan, or its share of its chain's, so
 * that a chain's plan counts once. `records` holds at least the days around it.
 */
export const plannedShareMs = (
  record: FinishedSession,
  records: readonly FinishedSession[],
): number => linkOf(record, records)?.plannedMs ?? lengthOf(plannedSpan(record));

/** The record's chain, which is one session to the estimates. */
export const chainOf = (record: FinishedSession, records: readonly FinishedSession[]): Chain =>
  linkOf(record, records)?.chain ?? { first: record, actualMs: actualMsOf(record) };
