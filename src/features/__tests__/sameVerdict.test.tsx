import { isHiddenFromAccessibility, screen, within } from 'expo-router/testing-library';
import fc from 'fast-check';
import { Dimensions } from 'react-native';
import { toIso } from '@/core/time';
import { anyMorning, PLAN_CATEGORIES } from '@test/planArbitraries';
import { goToTab, press, renderApp } from '@test/renderApp';

const VERDICTS = ['Kept', 'Started late', 'Skipped'];

/** What Plan says of each item, by the item's label. */
const saidOfItems = () =>
  screen
    .queryAllByLabelText(/^\w+, Item \d, /)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label'])
    .map((said) => ({ label: said.split(', ')[1], said }));

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

const busyMorning = anyMorning.filter(({ items, sessions }) => items[3] && sessions[1]);

test.each(fc.sample(busyMorning, { numRuns: 6, seed: 17 }))(
  'the dial, the grid, the list and Statistics agree on random morning %#',
  async ({ items, sessions, now }) => {
    const labelled = items.map((item, index) => ({ ...item, label: `Item ${index}` }));
    await renderApp('/plan', {
      rows: [...PLAN_CATEGORIES, ...labelled, ...sessions],
      time: toIso(now),
    });
    const inGrid = saidOfItems();
    await press('Show as a list');
    const inList = new Map(
      saidOfItems().map(({ label, said }) => [label, VERDICTS.find((one) => said.includes(one))]),
    );
    const countOf = (verdict) => [...inList.values()].filter((one) => one === verdict).length;
    expect([inList.size, inGrid.length > 0]).toEqual([items.length, true]);

    for (const { label, said } of inGrid)
      expect(said.endsWith('started')).toBe(['Kept', 'Started late'].includes(inList.get(label)));

    await goToTab('Statistics');
    for (const verdict of VERDICTS)
      expect(screen.getByLabelText(`${verdict} ${countOf(verdict)}`)).toBeTruthy();

    await goToTab('Dial');
    const shown = screen.root.find(
      (view) =>
        view.props.role === 'main' && view.type === 'View' && !isHiddenFromAccessibility(view),
    );
    const paths = within(shown).queryAllByTestId('plan-outline', {
      includeHiddenElements: true,
    });
    // The items of one colour share a path, in which each is a closed shape.
    const outlines = paths.flatMap(({ props }) => props.d.match(/Z/g));
    expect(outlines).toHaveLength(countOf(undefined));
  },
);
