import { requestIn } from '@/domain/outsideRequests';
import { t } from '@/i18n/strings';
import { PALETTES, slotColorIn } from '@/theme/palette';
import { at, iso } from '@test/rows';
import { aTimerState, LONGEST_NAME, viewAt } from '@test/widgets/timerStates';
import { modifiersOf, nodesOf, textsOf } from '@test/widgets/trees';
import { compiledLayout, openWidgetRuntime } from '@test/widgets/widgetRuntime';

const IDLE = viewAt('10:00', null);
const RUNNING = viewAt('10:20');
const OVER = viewAt('11:00');
const LONG = viewAt('10:20', aTimerState({ categoryName: LONGEST_NAME }));

const symbolsOf = (tree) => nodesOf(tree).flatMap(({ props }) => props.systemName ?? []);
const barOf = (tree) => nodesOf(tree).find(({ type }) => type === 'ProgressView');

const linksOf = (tree) =>
  nodesOf(tree)
    .filter(({ type }) => type === 'LinkView')
    .map((link) => [
      modifiersOf(link, 'accessibilityLabel')[0].label,
      requestIn(link.props.destination),
    ]);
const LINKS = [
  ['Stop', { action: 'stop', sessionId: 'session' }],
  ['Extend +15 minutes', { action: 'extend', sessionId: 'session', plannedEnd: iso('10:50') }],
];

let run;
beforeAll(() => {
  run = openWidgetRuntime();
});

describe('the widget', () => {
  const layout = compiledLayout('widgetLayout');
  const draw = (widgetFamily, props, environment = {}) =>
    run(layout, props, { widgetFamily, colorScheme: 'light', ...environment });
  const HOME_SCREEN = ['systemSmall', 'systemMedium'];
  const LOCK_SCREEN = ['accessoryRectangular', 'accessoryCircular', 'accessoryInline'];

  describe.each([...HOME_SCREEN, ...LOCK_SCREEN])('%s', (family) => {
    it.each([
      ['idle', IDLE],
      ['with empty props', {}],
    ])('invites a plan %s', (_, props) => {
      const tree = draw(family, props);
      const spoken = modifiersOf(tree, 'accessibilityLabel').map(({ label }) => label);
      expect([...textsOf(tree), ...spoken]).toEqual([t('widgets.idle')]);
    });

    it('has the one background that iOS 17 requires, in every state', () => {
      for (const props of [{}, IDLE, RUNNING, OVER, LONG]) {
        expect(modifiersOf(draw(family, props), 'containerBackground')).toHaveLength(1);
      }
    });

    it('opens the Dial', () => {
      for (const props of [IDLE, RUNNING, OVER]) {
        expect(modifiersOf(draw(family, props), 'widgetURL')).toMatchObject([
          { url: 'sweephand:///' },
        ]);
      }
    });
  });

  describe.each([...HOME_SCREEN, 'accessoryRectangular'])('%s', (family) => {
    const buttons = family === 'systemMedium' ? ['Stop', 'Extend +15 m'] : [];

    it('shows the colour’s digit, the category, a ticking count and the planned end', () => {
      expect(symbolsOf(draw(family, RUNNING))).toEqual(['2.circle.fill']);
      expect(textsOf(draw(family, RUNNING))).toEqual([
        'Study',
        'timer(10:50)',
        'ends 10:50',
        ...buttons,
      ]);
    });

    it('counts the overrun', () => {
      expect(textsOf(draw(family, OVER))).toEqual([
        'Study',
        '+',
        'timer(10:50)',
        'over since 10:50',
        ...buttons,
      ]);
    });

    it('cuts a 30-character name and not the times', () => {
      const tree = draw(family, LONG);
      const name = nodesOf(tree).find(({ props }) => props.text?.length === 30);
      expect(modifiersOf(name, 'lineLimit')[0].limit).toBeLessThanOrEqual(2);
      expect(textsOf(tree)).toEqual([LONGEST_NAME, 'timer(10:50)', 'ends 10:50', ...buttons]);
    });
  });

  describe.each(HOME_SCREEN)('%s', (family) => {
    it.each(['light', 'dark'])('fills a bar in the category’s %s colour', (colorScheme) => {
      const tree = draw(family, RUNNING, { colorScheme });
      expect(barOf(tree).props.timerInterval).toEqual({ lower: at('10:00'), upper: at('10:50') });
      expect(JSON.stringify(modifiersOf(tree, 'tint'))).toContain(slotColorIn(colorScheme, 2).fill);
      expect(modifiersOf(tree, 'containerBackground')[0].style.color).toBe(
        PALETTES[colorScheme].card,
      );
    });

    it('leaves the colours to a tinted Home Screen', () => {
      const tree = draw(family, RUNNING, { widgetRenderingMode: 'accented' });
      expect(JSON.stringify(tree)).not.toContain('#');
    });
  });

  it.each(LOCK_SCREEN)('leaves the colours of %s to the Lock Screen', (family) => {
    expect(JSON.stringify(draw(family, OVER))).not.toContain('#');
  });

  it('has links to stop and extend its session at the medium size', () => {
    expect(linksOf(draw('systemMedium', RUNNING))).toEqual(LINKS);
    expect(linksOf(draw('systemMedium', IDLE))).toEqual([]);
  });

  it('drains a ring in the circle, and then counts up', () => {
    expect(barOf(draw('accessoryCircular', RUNNING)).props.timerInterval.upper).toBe(at('10:50'));
    expect(textsOf(draw('accessoryCircular', OVER))).toEqual(['+', 'timer(10:50)']);
  });

  it('puts the time before the name on the single line', () => {
    expect(textsOf(draw('accessoryInline', LONG))).toEqual([`ends 10:50 · ${LONGEST_NAME}`]);
    expect(textsOf(draw('accessoryInline', OVER))).toEqual(['over since 10:50 · Study']);
  });

  it('shows no digit for a category that has not arrived', () => {
    const view = viewAt('10:20', aTimerState({ slot: null }));
    expect(symbolsOf(draw('systemSmall', view))).toEqual(['timer']);
  });
});

describe('the Live Activity', () => {
  const layout = compiledLayout('liveActivityLayout');
  const draw = (props, environment = {}) =>
    run(layout, props, { colorScheme: 'light', ...environment });
  const textsIn = (forms) =>
    Object.fromEntries(
      Object.entries(forms).map(([form, tree]) => [form, textsOf(tree).join(' ')]),
    );

  it('counts down on the card and in every form of the island', () => {
    const forms = draw(RUNNING);
    expect(textsIn(forms)).toEqual({
      banner: 'Study timer(10:50) ends 10:50 Stop Extend +15 m',
      bannerSmall: 'Study timer(10:50)',
      compactLeading: '',
      compactTrailing: 'timer(10:50)',
      minimal: 'timer(10:50)',
      expandedLeading: '',
      expandedCenter: 'Study',
      expandedBottom: 'timer(10:50) ends 10:50 Stop Extend +15 m',
    });
    expect(symbolsOf(forms.compactLeading)).toEqual(['2.circle.fill']);
    expect(symbolsOf(forms.expandedLeading)).toEqual(['2.circle.fill']);
  });

  it.each([
    ['once stale, with the app asleep', RUNNING, { isStale: true }],
    ['when started in the overrun', OVER, { isStale: false }],
  ])('counts up %s', (_, props, environment) => {
    expect(textsIn(draw(props, environment))).toMatchObject({
      banner: 'Study + timer(10:50) over since 10:50 Stop Extend +15 m',
      compactTrailing: '+ timer(10:50)',
      minimal: '+ timer(10:50)',
      expandedBottom: '+ timer(10:50) over since 10:50 Stop Extend +15 m',
    });
  });

  it.each(['light', 'dark'])('keeps colours for a dark ground in %s mode', (colorScheme) => {
    const forms = draw(RUNNING, { colorScheme });
    expect(modifiersOf(forms.banner, 'activityBackgroundTint')).toMatchObject([
      { color: PALETTES.dark.card },
    ]);
    for (const tree of [forms.banner, forms.compactLeading, forms.minimal, forms.expandedBottom]) {
      expect(JSON.stringify(tree)).toContain(slotColorIn('dark', 2).fill);
    }
  });

  it('has links to stop and extend its session, on the card and the expanded island', () => {
    const { banner, expandedBottom } = draw(RUNNING);
    expect([banner, expandedBottom].map(linksOf)).toEqual([LINKS, LINKS]);
  });

  it('keeps a 30-character name to one line', () => {
    const { expandedCenter } = draw(LONG);
    expect(textsOf(expandedCenter)).toEqual([LONGEST_NAME]);
    expect(modifiersOf(expandedCenter, 'lineLimit')).toMatchObject([{ limit: 1 }]);
  });

  it.each([IDLE, {}])('draws only a symbol without a running timer', (props) => {
    expect(textsIn(draw(props))).toEqual({ banner: '' });
    expect(symbolsOf(draw(props).banner)).toEqual(['timer']);
  });
});
