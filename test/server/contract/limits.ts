import { anyKey, callerAt, wireRow, wireRows, type Caller, type WireRow } from '../calls';
import type { Subject } from './subjects';

function expectRefusal(
  { status, data }: { status: number; data: unknown },
  expected: [status: number, code: string, words: string, row?: WireRow],
) {
  const [, code, words, row] = expected;
  expect({ status, data }).toEqual({
    status: expected[0],
    data: {
      code,
      message: expect.stringContaining(words),
      row: row && { kind: row.kind, id: row.id },
    },
  });
}

function rowOfBytes(bytes: number) {
  const row = wireRow({ note: 'é'.repeat(100) });
  return { ...row, note: row.note + 'x'.repeat(bytes - Buffer.byteLength(JSON.stringify(row))) };
}

export function describeLimits(subject: () => Subject) {
  let api: Caller;
  beforeEach(() => {
    api = callerAt(subject().url);
  });
  const pushText = (text: string, type = 'application/json') =>
    api.http.post('/sync/push', Buffer.from(text), { headers: { 'Content-Type': type } });

  describe('sizes', () => {
    it('stop at 1,000 rows a push', async () => {
      expectRefusal(await api.push(wireRows(1001)), [413, 'too_many_rows', '1000 rows']);
      expect(await api.pullAll()).toEqual([]);
    });

    it('stop at 4 MB a push', async () => {
      const text = JSON.stringify({ rows: [wireRow()] });
      for (const bytes of [4 * 2 ** 20 + 1, 16 * 2 ** 20]) {
        expectRefusal(await pushText(text.padEnd(bytes)), [413, 'push_too_large', '4 MB']);
      }
      expect(await api.pullAll()).toEqual([]);
      expect((await pushText(text.padEnd(4 * 2 ** 20))).status).toBe(200);
    });

    it('count no comma or bracket in a text as a value', async () => {
      const rows = wireRows(100, { note: '\\", {}, [], '.repeat(800) + '\\' });
      expect((await api.push(rows)).status).toBe(200);
      expectRefusal(await api.push(wireRows(100, { list: Array(2000).fill(0) })), [
        413,
        'push_too_large',
        '150000 values',
      ]);
    });

    it('stop at 16 KB a row, counted in bytes', async () => {
      const [fits, large] = [rowOfBytes(16_384), rowOfBytes(16_385)];
      expectRefusal(await api.push([fits, large]), [413, 'row_too_large', '16 KB', large]);
      expect(await api.pullAll()).toEqual([]);
      await api.push([fits]);
      expect(await api.pullAll()).toEqual([fits]);
    });

    it('stop at 500,000 rows a key, whose rows can still be edited', async () => {
      const [old, last, extra, another] = wireRows(4);
      const edited = { ...old, rev: 'c' };
      await api.push([old, old]);
      await api.push([{ ...old, rev: 'b' }]);
      await subject().withRoomFor(api.key, 1, async () => {
        const refused = await api.push([edited, last, extra, another]);
        expectRefusal(refused, [413, 'key_full', '500000 rows', extra]);
        expect(await api.pullAll()).toEqual([{ ...old, rev: 'b' }]);

        await api.push([last]);
        expectRefusal(await api.push([extra]), [413, 'key_full', '500000 rows', extra]);
        await api.push([edited]);
        expect(await api.pullAll()).toEqual([last, edited]);
      });
    });
  });

  describe('shapes', () => {
    it.each([
      ['updatedAt', '1999-12-31T23:59:59.999Z'],
      ['updatedAt', '2201-01-01T00:00:00.000Z'],
      ['updatedAt', '9999-12-31T23:59:59-23:00'],
      ['updatedAt', '2027-02-30T00:00:00.000Z'],
      ['updatedAt', '2027-01-04T09:00:00'],
      ['updatedAt', 1_800_000_000_000],
      ['id', 'not-a-uuid'],
      ['kind', 'ses\u0000sion'],
      ['deleted', 'false'],
      ['deleted', undefined],
      ['rev', 'é'],
      ['rev', 'a'.repeat(65)],
    ])('refuse a row whose %s is %j, and store none of its push', async (field, value) => {
      const bad = wireRow({ [field]: value });
      expectRefusal(await api.push([wireRow(), bad]), [400, 'bad_row', field, bad]);
      expect(await api.pullAll()).toEqual([]);
    });

    it('allow the first and last instants of the years 2000 to 2200', async () => {
      const times = ['2000-01-01T00:00:00.000Z', '2200-12-31T23:59:59.999Z'];
      const rows = times.map((updatedAt) => wireRow({ updatedAt }));
      await api.push(rows);
      expect(await api.pullAll()).toEqual(rows);
    });

    it('refuse a row that is no object, or is nested without end', async () => {
      expectRefusal(await api.push([null]), [400, 'bad_row', 'object']);
      const row = wireRow({ note: 'NEST' });
      const text = JSON.stringify({ rows: [row] });
      const nested = text.replace('"NEST"', '['.repeat(100_000) + ']'.repeat(100_000));
      // Whether the depth or the size is met first depends on the version of Node.
      expect((await pushText(nested)).data.row).toEqual({ kind: row.kind, id: row.id });
    });

    it.each(['', '{"rows":[', 'null', '[]', '{}', '{"rows":{}}', '{"rows":[],"mark":7}'])(
      'refuse the body %j',
      async (text) => expectRefusal(await pushText(text), [400, 'bad_request', 'malformed']),
    );

    it('refuse a body that is not sent as JSON', async () => {
      const reply = await pushText('{"rows":[]}', 'application/x-www-form-urlencoded');
      expectRefusal(reply, [400, 'bad_request', 'Media Type']);
    });

    it.each([
      'since=yesterday',
      'since=2027-01-04',
      'mark=a&mark=b',
      'mark=%00',
      'limit=0',
      'limit=1.5',
    ])('refuse the query %s', async (query) => {
      const reply = await api.http.get(`/sync/pull?${query}`);
      expectRefusal(reply, [400, 'bad_request', query.replace(/=.*/, '')]);
    });

    it('refuse an unknown or broken path', async () => {
      expectRefusal(await api.http.get('/sync/push'), [404, 'not_found', 'route']);
      expectRefusal(await api.http.get('/sync/%zz'), [400, 'bad_request', 'malformed']);
    });
  });

  describe('keys', () => {
    it.each([
      ['missing', null],
      ['not a bearer', anyKey()],
      ['short', `Bearer ${'A'.repeat(27)}`],
      ['long', `Bearer ${'A'.repeat(29)}`],
      ['in lower case', `Bearer ${'a'.repeat(28)}`],
      ['outside the alphabet', `Bearer ${'U'.repeat(28)}`],
    ])('are refused everywhere but /health when %s', async (_name, header) => {
      api.http.defaults.headers.Authorization = header;
      for (const reply of [await api.push([]), await api.pull(), await api.erase()]) {
        expectRefusal(reply, [401, 'bad_key', '28 characters']);
      }
      expect((await api.http.get('/health')).status).toBe(200);
    });
  });
}
