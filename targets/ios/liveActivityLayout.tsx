import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  activityBackgroundTint,
  background,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { RunningView } from '../timerView';

/** The extension passes empty props when it cannot read the stored ones. */
type Props = RunningView | { readonly running?: false };

/**
 * The Lock Screen card and each form of the Dynamic Island. Like the widget's layout it runs as
 * text in the widget extension, which is why the two cannot share their parts.
 */
export const liveActivityLayout = (
  view: Props,
  environment: LiveActivityEnvironment,
): LiveActivityLayout => {
  'widget';
  if (!view.running) return { banner: <Image systemName="timer" /> };

  // The island is black, and expo-widgets reports "light" for the card whatever the appearance.
  const colors = view.colors.dark;
  // The activity goes stale at the planned end, which redraws it with the app asleep.
  const phase = environment.isStale ? 'over' : view.phase;
  const plan = { lower: new Date(view.start), upper: new Date(view.end) };

  const badge = (
    <Image
      systemName={view.slot ? `${view.slot}.circle.fill` : 'timer'}
      size={22}
      color={colors.fill}
      modifiers={[accessibilityLabel(view.title)]}
    />
  );

  const name = (
    <Text modifiers={[font({ textStyle: 'headline' }), foregroundStyle(colors.ink), lineLimit(1)]}>
      {view.title}
    </Text>
  );

  // A ticking text takes all the width it is offered, and would stretch the island.
  const count = (size: number, maxWidth: number): ReactElement => (
    <HStack
      spacing={0}
      modifiers={[
        font({ size, weight: 'medium', design: 'rounded' }),
        foregroundStyle(colors.fill),
        monospacedDigit(),
        lineLimit(1),
        minimumScaleFactor(0.6),
        frame({ maxWidth, alignment: 'leading' }),
      ]}
    >
      {phase === 'over' && <Text>+</Text>}
      <Text date={plan.upper} dateStyle="timer" />
    </HStack>
  );

  const progress = (size: number): ReactElement => (
    <VStack spacing={6}>
      <HStack alignment="firstTextBaseline">
        {count(size, 220)}
        <Spacer />
        <Text
          modifiers={[
            font({ textStyle: 'subheadline' }),
            foregroundStyle(colors.soft),
            layoutPriority(1),
          ]}
        >
          {view.words[phase].time}
        </Text>
      </HStack>
      <ProgressView
        timerInterval={plan}
        countsDown={false}
        modifiers={[labelsHidden(), tint(colors.fill), accessibilityHidden()]}
      />
    </VStack>
  );

  const card = (margin: number, content: ReactElement): ReactElement => (
    <VStack
      alignment="leading"
      spacing={4}
      modifiers={[
        frame({ maxWidth: Infinity, alignment: 'leading' }),
        padding({ all: margin }),
        background(colors.card),
        activityBackgroundTint(colors.card),
      ]}
    >
      <HStack spacing={6} modifiers={[accessibilityElement(), accessibilityLabel(view.title)]}>
        {badge}
        {name}
      </HStack>
      {content}
    </VStack>
  );

  return {
    banner: card(16, progress(40)),
    bannerSmall: card(8, count(28, 160)),
    compactLeading: badge,
    compactTrailing: count(15, 56),
    minimal: count(11, 32),
    expandedLeading: <HStack modifiers={[padding({ leading: 8 })]}>{badge}</HStack>,
    expandedCenter: name,
    expandedBottom: <VStack modifiers={[padding({ horizontal: 8 })]}>{progress(34)}</VStack>,
  };
};
