import { ribbonOf } from '@/domain/statistics/ribbon';
import { dataOf } from '@test/dataOf';
import { aCategory, aRecord } from '@test/rows';
import { joinedShapes } from '../../charts/shapes';
import { layersOf, ribbonLayout, ribbonTarget, TRACK_HEIGHT } from '../ribbonLayout';

const work = aCategory('Work', 1);
const brief = aRecord(work, '09:00', '09:03');
const long = aRecord(work, '11:00', '15:00');
const days = ribbonOf(dataOf(brief, long), '2027-01-04', 'UTC');

describe.each([false, true])('with the plan shown: %s', (showsPlan) => {
  // An hour is 10 points wide.
  const layout = { ...ribbonLayout(showsPlan), width: 240 };
  const thursday = 3 * layout.rowHeight + layout.trackTop + TRACK_HEIGHT / 2;
  const tap = (x, down = 0) => ribbonTarget(days, { x, y: thursday + down }, layout);

  test('a block half a point wide is taken from 22 points away, and no farther', () => {
    expect(tap(68).block.id).toBe(brief.id);
    expect(tap(90, 22).block.id).toBe(brief.id);
    expect(tap(67.5)).toEqual({ time: { day: '2027-01-07', minute: 405 } });
  });

  test('of two blocks within reach the nearer is taken', () => {
    expect(tap(99).block.id).toBe(brief.id);
    expect(tap(102).block.id).toBe(long.id);
  });

  test('a tap on the next day’s track is that day’s, though a block lies just above', () => {
    expect(tap(120, layout.rowHeight - TRACK_HEIGHT / 2 + 1)).toEqual({
      time: { day: '2027-01-08', minute: 720 },
    });
  });
});

test.each([190, 270, 430])(
  'between two long records, a tap at 13:30 is the gap’s, %d points wide',
  (width) => {
    const afternoon = aRecord(work, '15:00', '18:00');
    const week = ribbonOf(dataOf(aRecord(work, '09:00', '12:00'), afternoon), '2027-01-04', 'UTC');
    const layout = { ...ribbonLayout(false), width };
    const tap = (hour) =>
      ribbonTarget(week, { x: (width * hour) / 24, y: 3.5 * layout.rowHeight }, layout);
    expect(tap(13.5)).toEqual({ time: { day: '2027-01-07', minute: 810 } });
    expect(tap(14.75).block.id).toBe(afternoon.id);
  },
);

test('a record inside a longer one is drawn on top, though its colour came first that day', () => {
  const blocks = [
    { path: 'early ', color: 'red', from: 0, to: 60 },
    { path: 'long ', color: 'blue', from: 60, to: 600 },
    { path: 'inside ', color: 'red', from: 120, to: 180 },
    { path: 'late ', color: 'red', from: 600, to: 660 },
  ];
  const shapes = layersOf(blocks).map((layer, index) => ({ ...blocks[index], layer }));
  expect(joinedShapes(shapes).map(({ path }) => path)).toEqual(['early late ', 'long ', 'inside ']);
});
