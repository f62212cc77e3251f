import type { ServerProblem, SyncFailure } from '@/data/sync/replies';
import { createSyncApi, type SyncApi } from '@/data/sync/syncApi';
import { addressInUse, type SyncDevice } from './syncStores';

/** What one server holds under one key. */
export interface ServerCopy {
  readonly address: string;
  readonly key: string;
}

/** `inUse`: the old address leads to the very server that this device syncs with now. */
export type FormerCopyFate = 'erased' | 'absent' | 'inUse' | ServerProblem;

/** For a call that sent no mark, and so cannot rightly get `reset`. */
const withoutReset = (failure: SyncFailure): ServerProblem | 'erased' =>
  failure === 'reset' ? 'serverFault' : failure;

/** Every server that this device knows to hold records under its key. */
export function serverCopiesOf({ link, status, services }: SyncDevice): ServerCopy[] {
  const { key } = status.getState();
  const { address, formerAddresses, mark } = link.getState();
  const inUse = mark && addressInUse(address, services);
  const addresses = inUse ? [...formerAddresses, inUse] : formerAddresses;
  return key ? addresses.map((one) => ({ address: one, key })) : [];
}

/** Asks whether the server takes the key, and changes nothing. */
export async function tryKey(api: SyncApi): Promise<ServerProblem | 'erased' | null> {
  const page = await api.pull(null, null, 1);
  return page.ok ? null : withoutReset(page.problem);
}

export async function eraseCopy(api: SyncApi): Promise<ServerProblem | 'erased'> {
  const reply = await api.erase();
  // It may be only the reply that was lost.
  return reply.ok || (await tryKey(api)) === 'erased' ? 'erased' : withoutReset(reply.problem);
}

async function eraseUnlessInUse(former: SyncApi, inUse: SyncApi | null): Promise<FormerCopyFate> {
  const page = await former.pull(null, null, 1);
  if (!page.ok) return withoutReset(page.problem);
  if (!page.value.mark) return 'absent';
  if (!inUse) return eraseCopy(former);

  // A server may only have been renamed. Then the new address knows a mark just made at the old.
  const pushed = await former.push([], null, null);
  if (!pushed.ok) return withoutReset(pushed.problem);
  if (!pushed.value.isStored) return 'serverFault';
  const seen = await inUse.pull(null, pushed.value.mark, 1);
  if (seen.ok) return 'inUse';
  return seen.problem === 'reset' || seen.problem === 'erased' ? eraseCopy(former) : seen.problem;
}

/** Erases a copy that this device has left, by changing its server or its key. */
export async function eraseFormerCopy(
  { link, status, services }: SyncDevice,
  { address, key }: ServerCopy,
  signal: AbortSignal,
): Promise<FormerCopyFate> {
  const movedTo = key === status.getState().key && addressInUse(link.getState().address, services);
  const fate = await eraseUnlessInUse(
    createSyncApi(address, key, signal),
    movedTo ? createSyncApi(movedTo, key, signal) : null,
  );
  if (isSettled(fate))
    link.setState(({ formerAddresses }) => ({
      formerAddresses: formerAddresses.filter((former) => former !== address),
    }));
  return fate;
}

export const isSettled = (fate: FormerCopyFate): fate is Exclude<FormerCopyFate, ServerProblem> =>
  fate === 'erased' || fate === 'absent' || fate === 'inUse';
