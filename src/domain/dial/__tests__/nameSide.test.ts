import { SLOTS } from '../../limits';
import { pointAt, ringRadius } from '../geometry';
import { nameSide, WIDEST_NAME_DEGREES } from '../nameSide';

const KNOB_RADIUS = 15.25;
const overNoon = { kind: 'record', slot: 1, from: 340, degrees: 60 } as const;

test.each(SLOTS)('the longest name on ring %i is clear of the hand at every minute', (slot) => {
  const name = { slot, degrees: WIDEST_NAME_DEGREES };
  const distances = Array.from({ length: 720 }, (_, minute) => {
    const knob = pointAt(ringRadius(slot), minute / 2);
    const middle = nameSide([name], minute / 2, [{ ...overNoon, slot }]) === 'top' ? 0 : 180;
    const letters = Array.from({ length: name.degrees + 1 }, (_, degree) =>
      pointAt(ringRadius(slot), middle - name.degrees / 2 + degree),
    );
    return Math.min(...letters.map(({ x, y }) => Math.hypot(x - knob.x, y - knob.y)));
  });
  expect(Math.min(...distances)).toBeGreaterThan(KNOB_RADIUS);
});

test('names leave 12 o’clock for a record under one of them, and for nothing less', () => {
  const sideWith = (arcs) => nameSide([{ slot: 1, degrees: 20 }], 90, arcs);
  expect(sideWith([overNoon])).toBe('bottom');
  expect(
    sideWith([
      { ...overNoon, kind: 'plan' },
      { ...overNoon, slot: 2 },
      { ...overNoon, from: 15 },
    ]),
  ).toBe('top');
});
