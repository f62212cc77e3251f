import { sum } from '@/core/numbers';
import { lengthOf } from '@/core/time';
import type { FinishedSession } from '../rows';
import { actualSpan, firstEstimateMs, plannedSpan } from './session';

/** A session and those that resumed it. One that was never resumed is a chain by itself. */
export interface Chain {
  /** It made the estimate, so the chain counts where and as what this one does. */
  readonly first: FinishedSession;
  readonly actualMs: number;
  readonly firstEstimateMs: number;
}

export interface ChainLink {
  readonly chain: Chain;
  /** The record's share of the chain's plan. The shares add up to the plan, counted once. */
  readonly plannedMs: number;
}

const actualMsOf = (record: FinishedSession): number => lengthOf(actualSpan(record));

/** 2 h, resumed after 37 m: the first record has 37 m of the plan, and the last all that is left. */
function linksOf(
  first: FinishedSession,
  records: readonly FinishedSession[],
): [id: string, ChainLink][] {
  const estimateMs = firstEstimateMs(first);
  const chain = { first, actualMs: sum(records.map(actualMsOf)), firstEstimateMs: estimateMs };
  const extensions = records.map((one) => lengthOf(plannedSpan(one)) - firstEstimateMs(one));
  let leftMs = estimateMs + sum(extensions);
  return records.map((record) => {
    const plannedMs = record === records.at(-1) ? leftMs : Math.min(leftMs, actualMsOf(record));
    leftMs -= plannedMs;
    return [record.id, { chain, plannedMs }];
  });
}

function linksAmong(records: readonly FinishedSession[]): ReadonlyMap<string, ChainLink> {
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

const linksByList = new WeakMap<readonly FinishedSession[], ReadonlyMap<string, ChainLink>>();

/**
 * A record's place in its chain of resumed sessions. `records` is a timeline's `all`, whose links
 * are worked out once. A link to a record that is not among them, such as a deleted one, is none.
 */
export function chainLinkOf(
  record: FinishedSession,
  records: readonly FinishedSession[],
): ChainLink {
  let links = linksByList.get(records);
  if (!links) linksByList.set(records, (links = linksAmong(records)));
  return (
    links.get(record.id) ?? {
      chain: {
        first: record,
        actualMs: actualMsOf(record),
        firstEstimateMs: firstEstimateMs(record),
      },
      plannedMs: lengthOf(plannedSpan(record)),
    }
  );
}
