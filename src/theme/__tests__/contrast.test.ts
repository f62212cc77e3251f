import { SLOTS } from '@/domain/limits';
import { PALETTES, RING_COLORS, SLOT_SHADES, slotColorIn } from '../palette';

const channels = (hex) => [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16) / 255);

/** WCAG's relative luminance. */
function luminance(hex) {
  const [red, green, blue] = channels(hex).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const eachOn = (fronts, backs) => fronts.flatMap((front) => backs.map((back) => [front, back]));

describe.each(['light', 'dark'])('%s', (scheme) => {
  const colors = PALETTES[scheme];
  const slots = [...SLOTS, null].map((slot) => slotColorIn(scheme, slot));

  test('text has a contrast of 4.5', () => {
    const tones = ['action', 'good', 'caution', 'alarm'];
    const pairs = [
      ...eachOn(['ink', 'soft', ...tones], ['page', 'card', 'recess', 'timer-top', 'timer-bottom']),
      ...tones.flatMap((tone) => eachOn([tone, 'ink'], [`${tone}-tint`])),
      ...eachOn(['on-toast', 'toast-action'], ['toast']),
      ['on-action', 'action'],
    ].map((names) => names.map((name) => colors[name]));
    pairs.push(...slots.map(({ fill, onFill }) => [onFill, fill]));
    pairs.push(...eachOn([colors.ink], Object.values(RING_COLORS[scheme])));
    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  });

  test('shapes have a contrast of 3', () => {
    const pairs = eachOn(
      [colors.edge, colors.toast, ...slots.map(({ fill }) => fill)],
      [colors.page, colors.card],
    );
    pairs.push(...eachOn(Object.values(SLOT_SHADES[scheme]).flat(), [colors.card]));
    expect(pairs.filter((pair) => contrast(pair) < 3)).toEqual([]);
  });
});

test.each(SLOTS)(
  'dark ring %i has a clear hue, lies lightly on the page, and stands apart from its arcs',
  (slot) => {
    const ring = RING_COLORS.dark[slot];
    const { fill } = slotColorIn('dark', slot);
    const saturation = 1 - Math.min(...channels(ring)) / Math.max(...channels(ring));
    expect(saturation).toBeGreaterThan(0.5);
    expect(contrast([ring, PALETTES.dark.page])).toBeCloseTo(1.2, 1);
    expect(contrast([ring, fill])).toBeGreaterThan(3);
  },
);
