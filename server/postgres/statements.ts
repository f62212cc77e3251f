import type { Pool } from 'pg';
import { causeOf } from '../causeOf';
import { StoreUnavailable } from '../store';

/** The functions are in `../migrations`. */
const STATEMENTS = {
  // Keys are locked in one order, so that two processes cannot deadlock.
  push: `
    SELECT pushed.* FROM (
      SELECT * FROM ROWS FROM (json_to_recordset($1) AS (
        key_hash bytea, mark text, since bigint, kinds text[], ids text[], updated_ats timestamptz[],
        deleteds boolean[], revs text[], sizes integer[], start integer, length integer
      )) WITH ORDINALITY ORDER BY key_hash
    ) AS sent, push_rows(
      key_hash, mark, $3, $4, kinds, ids, updated_ats, deleteds, revs, sizes,
      substr($2::bytea, start, length), $5, $6, since
    ) AS pushed
    ORDER BY ordinality`,
  pull: 'SELECT * FROM pull_rows($1, $2, $3, $4, $5)',
  erase: 'SELECT erase_key($1, $2)',
  recognize: "SELECT encode(key_hash, 'hex') AS hash FROM recognize_keys($1)",
  listKeys: `
    SELECT encode(key_hash, 'hex') AS hash, row_count AS "rowCount", byte_count::float8 AS bytes,
      last_used_at AS "lastUsedAt"
    FROM containers WHERE NOT retired ORDER BY last_used_at DESC`,
  ping: 'SELECT FROM containers LIMIT 0',
};

export async function call<Rows = void>(
  pool: Pool,
  name: keyof typeof STATEMENTS,
  values: unknown[],
): Promise<Rows> {
  try {
    const { rows } = await pool.query({ name, text: STATEMENTS[name], values });
    return rows as Rows;
  } catch (cause) {
    throw new StoreUnavailable(causeOf(cause), { cause });
  }
}
