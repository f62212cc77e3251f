import { parse as parseJson } from 'secure-json-parse';
import { z } from 'zod';
import { envelopeSchema, isoTimeSchema } from '../src/domain/envelope';
import { MAX_PAGE_ROWS, MAX_PUSH_ROWS, MAX_ROW_BYTES } from '../src/domain/sync/protocol';
import { MAX_PUSH_VALUES } from './limits';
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
const sinceSchema = z.preprocess(blankAsMissing, z.optional(isoTimeSchema));
const pushSchema = z.compile(
  z.object({ rows: z.array(z.unknown()), since: sinceSchema, mark: markSchema }),
);
const pullSchema = z.object({
  since: sinceSchema,
  limit: z.preprocess(blankAsMissing, z.coerce.number().int().min(1).default(MAX_PAGE_ROWS)),
  mark: markSchema,
});
const compiledEnvelope = z.compile(envelopeSchema);
const rowNameSchema = z.object({ kind: z.string().max(200), id: z.string().max(200) });

const explain = ({ issues }: z.core.$ZodError): string =>
  issues.map(({ path, message }) => [...path, message].join(': ')).join('; ');

function readRow(sent: unknown): PushedRow | Refusal {
  const { data: row, error } = compiledEnvelope.safeParse(sent);
  if (error) {
    return refusal('bad_row', { detail: explain(error), row: rowNameSchema.safeParse(sent).data });
  }
  const { kind, id, updatedAt, deleted, rev, stamps } = row;
  let json: string;
  try {
    // A deletion keeps its stamps, by which a device tells whether an edit came after it.
    json = JSON.stringify(deleted ? { kind, id, updatedAt, deleted, rev, stamps } : row);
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
  return { rows, mark: data.mark, since: data.since ? Date.parse(data.since) : undefined };
}

const [QUOTE, BACKSLASH, COMMA, BRACE, BRACKET] = Buffer.from('"\\,{[');

/** Counts the commas and opening brackets outside strings, which takes no memory. */
function hasTooManyValues(json: Buffer): boolean {
  let count = 0;
  let isInString = false;
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === QUOTE) isInString = !isInString;
    else if (byte === BACKSLASH) at++;
    else if (!isInString && (byte === COMMA || byte === BRACE || byte === BRACKET)) count++;
  }
  return count > MAX_PUSH_VALUES;
}

export function readPushBody(json: Buffer = Buffer.alloc(0)): Push | Refusal {
  if (hasTooManyValues(json)) return refusal('push_too_large');
  let body: unknown;
  try {
    body = parseJson(json);
  } catch {
    return refusal('bad_request', { detail: 'The body is not valid JSON.' });
  }
  return readPush(body);
}

export function readPull(query: unknown): Pull | Refusal {
  const { data, error } = pullSchema.safeParse(query);
  if (error) return refusal('bad_request', { detail: explain(error) });
  const { since, limit, mark } = data;
  return { since: since ? Date.parse(since) : 0, limit: Math.min(limit, MAX_PAGE_ROWS), mark };
}

const SEPARATOR = Buffer.from(',');

/** A pull's reply as JSON, with the rows spliced in as they were stored. */
export function writePage({ rows, next, more, mark }: Page): Buffer {
  const rest = JSON.stringify({ next: new Date(next), more, mark });
  return Buffer.concat([
    Buffer.from('{"rows":['),
    ...rows.flatMap((row) => [SEPARATOR, row]).slice(1),
    Buffer.from(`],${rest.slice(1)}`),
  ]);
}
