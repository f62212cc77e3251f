import fc from 'fast-check';
import { SLOTS } from '../../limits';
import { pointAt, ringRadius } from '../geometry';
import { aimOf, beginSweep, continueSweep, isTap, tappedRing } from '../sweep';

const aimAfter = ([first, ...rest]) => aimOf(rest.reduce(continueSweep, beginSweep(first)));

function along(slot, from, by) {
  const steps = Math.ceil(Math.abs(by) / 20);
  return Array.from({ length: steps + 1 }, (_, step) =>
    pointAt(ringRadius(slot), from + (by * step) / steps),
  );
}

test.each([
  ['across 12 o’clock', 1, 350, 45, 90],
  ['away from the hand', 1, 200, 45, 90],
  ['5° on the innermost ring', 5, 10, 5, 10],
  ['past a whole turn', 2, 0, 370, 720],
  ['backward', 1, 0, -10, null],
  ['exactly five minutes', 3, 123, 2.5, 5],
  ['four minutes, which would snap to five', 3, 123, 2, null],
])('a sweep %s', (_, slot, from, by, durationMin) => {
  expect(aimAfter(along(slot, from, by))).toEqual({ slot, durationMin });
});

test('a ring holds the finger until it is 7 points past the edge', () => {
  const slotAt = (radius) => aimAfter([pointAt(152, 0), pointAt(radius, 20)]).slot;
  expect([133, 132, 900].map(slotAt)).toEqual([1, 2, 1]);
});

test('at the centre a release cancels, and circling there adds nothing', () => {
  const inward = [...along(1, 0, 45), pointAt(20, 45), pointAt(20, 170)];
  expect(aimAfter(inward).durationMin).toBeNull();
  expect(aimAfter([...inward, pointAt(52, 170)])).toEqual({ slot: 5, durationMin: 90 });
});

test('a release cancels anywhere in the hole as drawn, and nowhere on the inner ring', () => {
  const lengthAt = (radius) => aimAfter([...along(1, 0, 60), pointAt(radius, 60)]).durationMin;
  expect([0, 28, 40.9, 41.1].map(lengthAt)).toEqual([null, null, null, 120]);
});

test.each(SLOTS)('on ring %i only its speed tells five minutes from a slipping tap', (slot) => {
  const aim = aimAfter(along(slot, 0, 2.5));
  const reach = (ringRadius(slot) * 2.5 * Math.PI) / 180;
  expect([249, 250].map((heldMs) => isTap(aim, reach, heldMs))).toEqual([true, false]);
});

test('a quick flick is a drag, and so is a long hold that ends where it began', () => {
  expect(isTap({ slot: 1, durationMin: 5 }, 8, 60)).toBe(false);
  const cancelling = { slot: 1, durationMin: null } as const;
  expect([499, 500].map((heldMs) => isTap(cancelling, 5, heldMs))).toEqual([true, false]);
});

test('a tap means a ring only on the face and off the centre', () => {
  expect([40, 52, 127, 180, 200].map((radius) => tappedRing(pointAt(radius, 45)))).toEqual([
    null,
    5,
    2,
    1,
    null,
  ]);
});

test('the length depends only on the net turn, wherever the finger starts and however it wanders', () => {
  const step = fc.record({
    turn: fc.integer({ min: -120, max: 170 }),
    slot: fc.constantFrom(...SLOTS),
  });
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 359 }),
      fc.array(step, { minLength: 1 }),
      (from, steps) => {
        let angle = from;
        const path = steps.map(({ turn, slot }) => pointAt(ringRadius(slot), (angle += turn)));
        const { slot, durationMin } = aimAfter([pointAt(100, from), ...path]);
        const sweptMin = 2 * (angle - from);

        expect(slot).toBe(steps.at(-1).slot);
        if (sweptMin < 5) return expect(durationMin).toBeNull();
        expect(durationMin % 5).toBe(0);
        expect(Math.abs(durationMin - Math.min(720, sweptMin))).toBeLessThanOrEqual(2.5);
      },
    ),
    { numRuns: 500 },
  );
});
