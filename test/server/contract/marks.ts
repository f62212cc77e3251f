import { callerAt, wireRow, wireRows, type Caller } from '../calls';
import type { Subject } from './subjects';

const RESET = { status: 200, data: { reset: true } };
const RETIRED = { status: 410, data: { code: 'key_retired' } };

export function describeMarks(subject: () => Subject) {
  let api: Caller;
  beforeEach(() => {
    api = callerAt(subject().url);
  });
  const markAfter = async (rows: unknown[], mark?: string) =>
    (await api.push(rows, mark)).data.mark;

  describe('marks', () => {
    it('are missing until the first push', async () => {
      const empty = { rows: [], next: '1970-01-01T00:00:00.000Z', more: false };
      expect((await api.pull()).data).toEqual(empty);
      expect((await api.pull({ since: '', mark: '' })).data).toEqual(empty);
    });

    it('are new at each push, while the earlier ones stay known', async () => {
      const first = await markAfter([wireRow()]);
      const second = await markAfter([], first);
      const third = await markAfter([wireRow()], first);
      expect(new Set([first, second, third]).size).toBe(3);
      expect((await api.pull({ mark: first })).data.mark).toBe(third);
    });

    it('get reset from a server that has never seen the key, which stores nothing', async () => {
      const { mark } = (await callerAt(subject().url).push([])).data;
      expect(await api.pull({ mark })).toMatchObject(RESET);
      expect(await api.push([wireRow()], mark)).toMatchObject(RESET);
      expect(await api.pullAll()).toEqual([]);
    });

    it.each(['made up', '1.', '9'.repeat(40)])('get reset when unknown: %s', async (mark) => {
      await api.push([]);
      expect(await api.pull({ mark })).toMatchObject(RESET);
      expect(await api.push([wireRow()], mark)).toMatchObject(RESET);
      expect(await api.pullAll()).toEqual([]);
    });

    it('reveal a restored backup, even after other devices have pushed again', async () => {
      const [saved, lost, later] = wireRows(3);
      const savedMark = await markAfter([saved]);
      const restore = await subject().backUp();
      const lostMark = await markAfter([lost], savedMark);
      await restore();

      await markAfter([], await markAfter([later], savedMark));
      expect(await api.pull({ mark: lostMark })).toMatchObject(RESET);
      expect(await api.push([lost], lostMark)).toMatchObject(RESET);
      await api.push([saved, lost]);
      expect(await api.pullAll()).toEqual([saved, later, lost]);
    });
  });

  describe('erasing', () => {
    it('retires the key, and is safe to repeat', async () => {
      const mark = await markAfter([wireRow()]);
      expect((await api.erase()).status).toBe(204);
      expect((await api.erase()).status).toBe(204);
      expect(await api.pull()).toMatchObject(RETIRED);
      expect(await api.pull({ mark })).toMatchObject(RETIRED);
      expect(await api.push([wireRow()], mark)).toMatchObject(RETIRED);
    });

    it('retires a key whose first push has yet to arrive', async () => {
      expect((await api.erase()).status).toBe(204);
      expect(await api.push([wireRow()])).toMatchObject(RETIRED);
    });
  });
}
