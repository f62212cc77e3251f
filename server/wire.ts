import { z } from 'zod';
import { envelopeSchema, isoTimeSchema } from '../src/domain/envelope';
import { MAX_PUSH_ROWS, MAX_ROW_BYTES } from './limits';
import { isRefusal, refusal, type Refusal } from './refusals';
import type { Page, Pull, Push, PushedRow } from './store';

const blankAsMissing = (value: unknown): unknown =>
  value === null || value === '' ? undefined : value;

const markSchema = z.preprocess(
  blankAsMissing,
  z
    .string()
    .regex(/^[ -~]{1,200}$/)
    .optional(),
);
const pushSchema = z.compile(z.object({ rows: z.array(z.unknown()), mark: markSchema }));
const pullSchema = z.object({
  since: z.preprocess(blankAsMissing, z.optional(isoTimeSchema)),
  mark: markSchema,
});
const compiledEnvelope = z.compile(envelopeSchema);
const rowNameSchema = z.object({ kind: z.string(), id: z.string() });

const explain = ({ issues }: z.core.$ZodError): string =>
  issues.map(({ path, message }) => [...path, message].join(': ')).join('; ');

/** The shape alone: the two check characters are the app's business. */
export const isKey = (text: string): boolean => /^[0-9A-HJKMNP-TV-Z]{28}$/.test(text);

function readRow(sent: unknown): PushedRow | Refusal {
  const { data: row, error } = compiledEnvelope.safeParse(sent);
  if (error) {
    return refusal('bad_row', { detail: explain(error), row: rowNameSchema.safeParse(sent).data });
  }
  const { kind, id, updatedAt, deleted, rev } = row;
  let json: string;
  try {
    json = JSON.stringify(deleted ? { kind, id, updatedAt, deleted, rev } : row);
  } catch {
    return refusal('bad_row', { detail: 'It is nested too deeply.', row });
  }
  if (Buffer.byteLength(json) > MAX_ROW_BYTES) return refusal('row_too_large', { row });
  return { kind, id, updatedAt, deleted, rev, json };
}

export function readPush(body: unknown): Push | Refusal {
  const { data, error } = pushSchema.safeParse(body);
  if (error) return refusal('bad_request', { detail: explain(error) });
  if (data.rows.length > MAX_PUSH_ROWS) return refusal('too_many_rows');

  const rows: PushedRow[] = [];
  for (const sent of data.rows) {
    const row = readRow(sent);
    if (isRefusal(row)) return row;
    rows.push(row);
  }
  return { rows, mark: data.mark };
}

export function readPull(query: unknown): Pull | Refusal {
  const { data, error } = pullSchema.safeParse(query);
  if (error) return refusal('bad_request', { detail: explain(error) });
  return { since: data.since ? Date.parse(data.since) : 0, mark: data.mark };
}

const COMMA = Buffer.from(',');

/** A pull's reply as JSON, with the rows spliced in as they were stored. */
export function writePage({ rows, next, more, mark }: Page): Buffer {
  const rest = JSON.stringify({ next: new Date(next), more, mark });
  return Buffer.concat([
    Buffer.from('{"rows":['),
    ...rows.flatMap((row) => [COMMA, row]).slice(1),
    Buffer.from(`],${rest.slice(1)}`),
  ]);
}
