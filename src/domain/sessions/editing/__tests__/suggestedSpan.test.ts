import { dataOf } from '@test/dataOf';
import { aRecord, aRunningSession, at, iso, nextId } from '@test/rows';
import { suggestedSpan } from '../suggestedSpan';

const category = { id: nextId() };
const log = dataOf(
  aRecord(category, '09:00', '10:00:40'),
  aRecord(category, '10:30', '11:29'),
  aRunningSession(category, '11:30', '12:30'),
).sessions;
const LATEST_GAP = ['10:00:40', '10:30'];

test.each([
  [{}, LATEST_GAP],
  [{ start: iso('06:00:10'), end: iso('08:59:59') }, ['06:00:10', '08:59:59']],
  [{ start: '2027-01-07T07:00+01:00' }, ['06:00', '07:00']],
  [{ start: iso('08:40') }, ['08:40', '09:00']],
  [{ end: iso('09:00') }, ['08:00', '09:00']],
  [{ start: iso('06:00'), end: iso('05:00') }, ['06:00', '07:00']],
  [{ start: iso('11:00'), end: iso('23:00') }, ['11:00', '12:00']],
  [{ start: iso('13:00'), end: iso('14:00') }, LATEST_GAP],
  [{ start: '2026-02-30T09:00Z', end: '09:00' }, LATEST_GAP],
  [{ start: '0001-01-01T00:00Z', end: [iso('08:00'), iso('09:00')] }, LATEST_GAP],
])('the link %j suggests %j', (link, times) => {
  const { start, end } = suggestedSpan(link, { log, now: at('12:00'), zone: 'UTC' });
  expect([start, end]).toEqual(times.map(at));
});
