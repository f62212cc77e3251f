import fc from 'fast-check';
import { supersedes } from '@/domain/stamps';
import { callerAt, wireRow, wireRows, type Caller, type Cursor, type WireRow } from '../calls';
import { largeRows } from '../rawRequests';
import type { Subject } from './subjects';

const EARLIER = '2027-01-04T08:59:59.999Z';
const LATER = '2027-01-04T09:00:00.001Z';

export function describeRows(subject: () => Subject) {
  let api: Caller;
  beforeEach(() => {
    api = callerAt(subject().url);
  });

  describe('content', () => {
    it('comes back as it was sent, unknown kinds and fields included', async () => {
      const rows = [
        wireRow({ kind: 'settings', id: 'settings', appearance: 'dark' }),
        wireRow({ kind: 'goal', code: 'x', rows: [1.5, null, { deep: true }] }),
        wireRow({ id: wireRow().id.toUpperCase(), rev: '"\\{a,b} ' }),
        wireRow({ rev: 'NULL' }),
      ];
      expect((await api.push(rows)).data).toEqual({ mark: expect.any(String) });
      expect(await api.pullAll()).toEqual(rows);
    });

    it.each([
      ['NUL', 'a\u0000b'],
      ['the first half of an emoji', 'cut \ud83d'],
      ['the second half of an emoji', '\ude00 cut'],
      ['many scripts', 'עבודה 勉強 👩‍👩‍👧 e\u0301 \u2028\ufeff'],
      ['quotes and markup', `'); DROP TABLE marks; -- "\\\r\n<b>{"__proto__":1}`],
    ])('may hold %s', async (_name, note) => {
      const row = wireRow({ note });
      await api.push([row]);
      expect(await api.pullAll()).toEqual([row]);
    });

    it('is dropped from a tombstone', async () => {
      const row = wireRow();
      await api.push([{ ...row, note: 'private' }]);
      await api.push([{ ...row, note: 'private', deleted: true }]);
      expect(await api.pullAll()).toEqual([{ ...row, deleted: true }]);
    });

    it('gets an empty rev for a missing one, and its time in UTC', async () => {
      const row = wireRow();
      await api.push([{ ...row, rev: undefined, updatedAt: '2027-01-04T10:00:00+01:00' }]);
      expect(await api.pullAll()).toEqual([{ ...row, rev: '' }]);
    });

    it('is never seen or changed through another key', async () => {
      const other = callerAt(subject().url);
      const mine = wireRow({ note: 'mine' });
      const theirs = { ...mine, note: 'theirs', updatedAt: LATER };
      await api.push([mine]);
      expect(await other.pullAll()).toEqual([]);
      await other.push([theirs]);
      expect(await other.pullAll()).toEqual([theirs]);
      await other.erase();
      expect(await api.pullAll()).toEqual([mine]);
    });
  });

  describe('conflicts', () => {
    it.each([
      ['the newer row', { updatedAt: LATER }, { rev: 'z', deleted: true }],
      ['a deletion, on a tie', { deleted: true }, { rev: 'z' }],
      ['the bytewise greater rev', { rev: 'a' }, { rev: 'B' }],
      ['any rev over none', { rev: ' ' }, { rev: undefined }],
    ])('go to %s, in either order, in one push or two', async (_name, winning, losing) => {
      const winner = wireRow(winning);
      const loser = wireRow({ ...losing, id: winner.id });
      const orders = [
        [[winner], [loser]],
        [[loser], [winner]],
        [[winner, loser]],
        [[loser, winner]],
      ];
      for (const pushes of orders) {
        const fresh = callerAt(subject().url);
        for (const rows of pushes) await fresh.push(rows);
        expect(await fresh.pullAll()).toEqual([winner]);
      }
    });

    it("end as the app's own rule says, for a reader that follows along", async () => {
      const version = fc.record({
        kind: fc.constantFrom('session', 'category'),
        id: fc.constantFrom(...wireRows(2).map((row) => row.id)),
        updatedAt: fc.constantFrom(EARLIER, LATER),
        deleted: fc.boolean(),
        rev: fc.string({ maxLength: 2 }),
      });
      const pushes = fc.array(fc.array(version), { maxLength: 4 });
      const agrees = fc.asyncProperty(pushes, async (batches) => {
        const fresh = callerAt(subject().url);
        const expected = new Map<string, WireRow>();
        const seen = new Map<string, WireRow>();
        let cursor: Cursor = {};
        for (const rows of batches) {
          for (const row of rows) {
            const kept = expected.get(row.kind + row.id);
            if (!kept || supersedes(row, kept)) expected.set(row.kind + row.id, row);
          }
          await fresh.push(rows);
          const { data } = await fresh.pull(cursor);
          for (const row of data.rows) seen.set(row.kind + row.id, row);
          cursor = { since: data.next, mark: data.mark };
        }
        expect(seen).toEqual(expected);
      });
      await fc.assert(agrees, { seed: 6, numRuns: 40 });
    });
  });

  describe('the cursor', () => {
    it('reaches a row that was edited long before it was pushed', async () => {
      await api.push([wireRow({ updatedAt: '2199-01-01T00:00:00.000Z' })]);
      const { next } = (await api.pull()).data;
      const late = wireRow({ updatedAt: '2001-01-01T00:00:00.000Z' });
      await api.push([late]);
      expect((await api.pull({ since: next })).data.rows).toEqual([late]);
    });

    it("is a time on the server's clock", async () => {
      await api.push([wireRow()]);
      const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();
      expect((await api.pull({ since: inHours(-1) })).data.rows).toHaveLength(1);
      expect((await api.pull({ since: inHours(1) })).data.rows).toHaveLength(0);
    });

    it('stays put after a repeated or a losing push', async () => {
      const row = wireRow();
      await api.push([row]);
      const { next } = (await api.pull()).data;
      await api.push([row]);
      const { mark } = (await api.push([{ ...row, updatedAt: EARLIER }])).data;
      expect((await api.pull({ since: next })).data).toEqual({ rows: [], next, more: false, mark });
    });

    it('moves past a client’s own push, but never past a row that it has not seen', async () => {
      const [first, second, unseen, third] = wireRows(4);
      const pushFrom = async (since: string, row: WireRow) =>
        (await api.http.post('/sync/push', { rows: [row], since })).data.next;
      const since = await pushFrom(await pushFrom((await api.pull()).data.next, first), second);
      await api.push([unseen]);
      expect(await pushFrom(since, third)).toBeUndefined();
      expect((await api.pull({ since })).data.rows).toEqual([unseen, third]);
    });

    it('takes a smaller limit, and no larger one', async () => {
      const rows = wireRows(1001);
      await api.push(rows.slice(0, 1000));
      await api.push(rows.slice(1000));
      const { data } = await api.pull({ limit: 2 });
      expect(data).toMatchObject({ rows: rows.slice(0, 2), more: true });
      expect((await api.pull({ since: data.next, limit: 1 })).data.rows).toEqual([rows[2]]);
      expect((await api.pull({ limit: 5000 })).data.rows).toHaveLength(1000);
    });

    it('ends a page at 1 MB, and loses no row', async () => {
      const rows = largeRows(150);
      await api.push(rows);
      const { data } = await api.pull();
      expect([data.rows.length, data.more]).toEqual([64, true]);
      expect(await api.pullAll()).toEqual(rows);
    });

    it('pages by 1,000 compressed rows that no cache keeps', async () => {
      const rows = wireRows(1001);
      await api.push(rows.slice(0, 1000));
      expect((await api.pull()).data.more).toBe(false);
      await api.push(rows.slice(1000));
      expect((await api.pull()).data).toMatchObject({ rows: rows.slice(0, 1000), more: true });
      expect(await api.pullAll()).toEqual(rows);

      const { headers } = await api.http.get('/sync/pull', { decompress: false });
      expect(headers['content-encoding']).toBe('gzip');
      expect(headers['cache-control']).toBe('no-store');
    });
  });
}
