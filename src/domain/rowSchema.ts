import * as z from 'zod/mini';
import { KINDS, ROW_KINDS } from './rowKinds';
import { tombstoneFields, type Row } from './rows';

type Options = Parameters<typeof z.discriminatedUnion>[1];

/** Checks a row from outside. Fields that this version does not know stay as they came. */
export const rowSchema = z.discriminatedUnion('deleted', [
  z.object({ ...tombstoneFields, kind: z.enum(KINDS) }),
  z.discriminatedUnion('kind', KINDS.map((kind) => ROW_KINDS[kind].schema()) as unknown as Options),
]) as unknown as z.ZodMiniType<Row>;
