import axios, { type AxiosRequestConfig } from 'axios';
import { refused, type Outcome } from '@/core/outcome';
import { SECOND } from '@/core/time';
import type { Envelope } from '@/domain/envelope';
import {
  readEraseReply,
  readPullReply,
  readPushReply,
  type PulledPage,
  type PushVerdict,
  type Reply,
  type SyncFailure,
} from './replies';

export const TIMEOUT_MS = 10 * SECOND;

export interface SyncApi {
  push(
    rows: readonly Envelope[],
    since: string | null,
    mark: string | null,
  ): Promise<Outcome<PushVerdict, SyncFailure>>;
  pull(
    since: string | null,
    mark: string | null,
    limit: number,
  ): Promise<Outcome<PulledPage, SyncFailure>>;
  erase(): Promise<Outcome<null, SyncFailure>>;
}

/** Once `signal` aborts, the call under way ends and no other is made. */
export function createSyncApi(address: string, key: string, signal: AbortSignal): SyncApi {
  async function call<Value>(
    request: AxiosRequestConfig,
    read: (reply: Reply) => Outcome<Value, SyncFailure>,
  ): Promise<Outcome<Value, SyncFailure>> {
    if (signal.aborted) return refused('unreachable');
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    signal.addEventListener('abort', abort);
    // With axios's own timeout, Android reports a slow server as no network.
    const deadline = setTimeout(abort, TIMEOUT_MS);
    const reply = await axios
      .request({
        ...request,
        baseURL: address,
        headers: { Authorization: `Bearer ${key}` },
        signal: controller.signal,
        validateStatus: null,
      })
      .catch(() => null);
    clearTimeout(deadline);
    signal.removeEventListener('abort', abort);
    if (reply) return read(reply);
    return refused(controller.signal.aborted && !signal.aborted ? 'slow' : 'unreachable');
  }

  return {
    push: (rows, since, mark) =>
      call(
        {
          method: 'POST',
          url: '/sync/push',
          data: { rows, since: since ?? undefined, mark: mark ?? undefined },
        },
        readPushReply,
      ),
    pull: (since, mark, limit) =>
      call({ url: '/sync/pull', params: { since, mark, limit } }, (reply) =>
        readPullReply(reply, since),
      ),
    erase: () => call({ method: 'DELETE', url: '/sync' }, readEraseReply),
  };
}
