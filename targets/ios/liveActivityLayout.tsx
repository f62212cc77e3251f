import { HStack, Image, Link, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  activityBackgroundTint,
  background,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { RunningView, ViewButton } from '../timerView';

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

  const button = (link: ViewButton, width: number, ground: string, ink: string): ReactElement => (
    <Link destination={link.url} modifiers={[accessibilityLabel(link.spoken)]}>
      <Text
        modifiers={[
          font({ size: 14, weight: 'semibold' }),
          foregroundStyle(ink),
          lineLimit(1),
          minimumScaleFactor(0.6),
          padding({ horizontal: 8 }),
          frame({ width, height: 44 }),
          background(ground),
          cornerRadius(22),
        ]}
      >
        {link.label}
      </Text>
    </Link>
  );

  // iOS cuts a card off at 160 points, so the buttons stand beside the count and not under it.
  const progress = (size: number): ReactElement => (
    <VStack spacing={6}>
      <HStack spacing={8}>
        <VStack alignment="leading" spacing={0}>
          {count(size, 220)}
          <Text
            modifiers={[
              font({ textStyle: 'subheadline' }),
              foregroundStyle(colors.soft),
              lineLimit(1),
              minimumScaleFactor(0.6),
            ]}
          >
            {view.words[phase].time}
          </Text>
        </VStack>
        <Spacer minLength={0} />
        {button(view.stop, 64, colors.fill, colors.onFill)}
        {button(view.extend, 108, colors.line, colors.ink)}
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
    banner: card(16, progress(36)),
    bannerSmall: card(8, count(28, 160)),
    compactLeading: badge,
    compactTrailing: count(15, 56),
    minimal: count(11, 32),
    expandedLeading: <HStack modifiers={[padding({ leading: 8 })]}>{badge}</HStack>,
    expandedCenter: name,
    expandedBottom: <VStack modifiers={[padding({ horizontal: 8 })]}>{progress(32)}</VStack>,
  };
};
