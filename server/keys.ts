// For the person who runs the server: lists the keys, or removes one key's copy.
import type { Pool } from 'pg';
import { FINGERPRINT_LENGTH, fingerprintOf } from '../src/domain/sync/protocol';
import { causeOf } from './causeOf';
import { MB, type Quota } from './limits';
import { openDatabase } from './postgres/database';
import { eraseCopy, storedKeys, type StoredKey } from './postgres/store';
import { readSettings } from './settings';

const USAGE = 'Usage: npm run server:keys, or npm run server:keys remove <fingerprint>';

const sizeText = (bytes: number): string =>
  bytes < MB ? `${Math.ceil(bytes / 1024)} KB` : `${(bytes / MB).toFixed(1)} MB`;

const line = (name: string, rows: string, size: string, lastUse: string): string =>
  [name.padEnd(11), rows.padStart(7), size.padStart(9), lastUse].join('  ');

function list(keys: readonly StoredKey[], { maxKeys }: Quota): string {
  const fingerprints = keys.map(({ hash }) => fingerprintOf(hash));
  // Two keys can be made to share a fingerprint, and each must still be removable.
  const nameOf = (hash: string, short = fingerprintOf(hash)): string =>
    fingerprints.indexOf(short) === fingerprints.lastIndexOf(short) ? short : hash;
  return [
    line('Fingerprint', 'Rows', 'Size', 'Last use (UTC)'),
    ...keys.map(({ hash, rowCount, bytes, lastUsedAt }) => {
      const lastUse = lastUsedAt.toISOString().slice(0, 16).replace('T', ' ');
      return line(nameOf(hash), String(rowCount), sizeText(bytes), lastUse);
    }),
    `Keys: ${keys.length}${maxKeys ? ` of ${maxKeys}` : ''}`,
  ].join('\n');
}

async function remove(pool: Pool, typed: string, quota: Quota): Promise<string> {
  const name = typed.trim().toLowerCase();
  const [key, twin] = (await storedKeys(pool)).filter(({ hash }) => hash.startsWith(name));
  if (!key || name.length < FINGERPRINT_LENGTH) throw new Error('No key has that fingerprint.');
  if (twin) throw new Error('Several keys have that fingerprint. Give the long one from the list.');
  await eraseCopy(pool, Buffer.from(key.hash, 'hex'), quota);
  return `Removed the copy of ${name} (${sizeText(key.bytes)}). Its devices keep their records.`;
}

async function run(words: readonly string[]): Promise<string> {
  const [command, fingerprint] = words;
  if (command && (command !== 'remove' || words.length !== 2)) throw new Error(USAGE);
  const settings = readSettings(process.env);
  const pool = await openDatabase(settings.databaseUrl);
  try {
    if (fingerprint === undefined) return list(await storedKeys(pool), settings);
    return await remove(pool, fingerprint, settings);
  } finally {
    await pool.end();
  }
}

run(process.argv.slice(2)).then(console.log, (error: unknown) => {
  console.error(causeOf(error));
  process.exitCode = 1;
});
