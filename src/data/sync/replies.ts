import * as z from 'zod/mini';
import { accepted, refused, type Outcome } from '@/core/outcome';
import { REFUSAL_STATUS, type RefusalCode } from '@/domain/sync/protocol';
import type { RowName } from '../rowArchive';

export type ServerProblem =
  | 'unreachable'
  | 'slow'
  | 'busy'
  | 'serverFault'
  | 'keyRefused'
  /** It holds as many keys as it may, and this one is not among them. */
  | 'serverFull'
  /** Something answered, but not as a sync server does: a wrong address, or a Wi-Fi login page. */
  | 'notAServer';

/** `reset`: the server has lost what it had told this device. `erased`: the key is retired. */
export type SyncFailure = ServerProblem | 'reset' | 'erased';

export interface Reply {
  readonly status: number;
  readonly data: unknown;
}

export type PushVerdict =
  | { readonly isStored: true; readonly mark: string; readonly next?: string }
  /** Nothing was stored, because of this row or else of the push as a whole. */
  | { readonly isStored: false; readonly row?: RowName; readonly isKeyFull: boolean };

const resetSchema = z.object({ reset: z.literal(true) });
const storedSchema = z.object({ mark: z.string(), next: z.optional(z.string()) });
const pageSchema = z.object({
  rows: z.array(z.unknown()),
  next: z.string(),
  more: z.boolean(),
  mark: z.nullish(z.string()),
});
const refusalSchema = z.object({
  code: z.string(),
  row: z.optional(z.object({ kind: z.string(), id: z.string() })),
});

export type PulledPage = z.output<typeof pageSchema>;

const refusesWith = ({ status, data }: Reply, code: RefusalCode): boolean =>
  status === REFUSAL_STATUS[code] && refusalSchema.safeParse(data).data?.code === code;

function failureOf(reply: Reply): SyncFailure {
  const { status, data } = reply;
  if (status === 200 && resetSchema.safeParse(data).success) return 'reset';
  // Forgetting the key cannot be undone, so a 410 from just any web server is not enough.
  if (refusesWith(reply, 'key_retired')) return 'erased';
  if (refusesWith(reply, 'server_full')) return 'serverFull';
  if (status === 401) return 'keyRefused';
  if (status === 408) return 'slow';
  if (status === 429) return 'busy';
  return status >= 500 ? 'serverFault' : 'notAServer';
}

function readAs<Body>(schema: z.ZodMiniType<Body>, reply: Reply): Outcome<Body, SyncFailure> {
  const body = reply.status === 200 && schema.safeParse(reply.data).data;
  return body ? accepted(body) : refused(failureOf(reply));
}

export function readPushReply(reply: Reply): Outcome<PushVerdict, SyncFailure> {
  const row = refusalSchema.safeParse(reply.data).data?.row;
  if (row || reply.status === 413)
    return accepted({ isStored: false, row, isKeyFull: refusesWith(reply, 'key_full') });
  const stored = readAs(storedSchema, reply);
  return stored.ok ? accepted({ isStored: true, ...stored.value }) : stored;
}

/** A page that promises more must make progress, or it would be asked for without end. */
export function readPullReply(
  reply: Reply,
  since: string | null,
): Outcome<PulledPage, SyncFailure> {
  const page = readAs(pageSchema, reply);
  if (!page.ok) return page;
  const { rows, next, more } = page.value;
  return more && (rows.length === 0 || next <= (since ?? '')) ? refused('serverFault') : page;
}

export const readEraseReply = (reply: Reply): Outcome<null, SyncFailure> =>
  reply.status === 204 ? accepted(null) : refused(failureOf(reply));
