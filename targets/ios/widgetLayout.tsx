import {
  AccessoryWidgetBackground,
  Capsule,
  HStack,
  Image,
  Label,
  Link,
  ProgressView,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  opacity,
  padding,
  progressViewStyle,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { RunningView, TimerView, ViewButton } from '../timerView';

/** iOS draws a placeholder with empty props. */
type Props = TimerView | Partial<Record<keyof TimerView, undefined>>;

/**
 * The Home Screen and Lock Screen widgets. Babel turns this function into text that the widget
 * extension runs, so it can use only its arguments and the views and modifiers of @expo/ui.
 */
export const widgetLayout = (props: Props, environment: WidgetEnvironment): ReactElement => {
  'widget';
  const family = environment.widgetFamily;
  const onHomeScreen = family.startsWith('system');
  // iOS draws the Lock Screen and a tinted Home Screen in one colour of its own.
  const inColor = onHomeScreen && (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';
  const colors =
    inColor && props.colors
      ? props.colors[environment.colorScheme ?? 'light']
      : { card: 'clear', ink: 'primary', soft: 'secondary', fill: 'primary' };
  const symbol = props.running && props.slot ? (`${props.slot}.circle.fill` as const) : 'timer';

  const badge = (size: number): ReactElement => (
    <Image
      systemName={symbol}
      size={size}
      color={colors.fill}
      modifiers={[accessibilityHidden()]}
    />
  );

  const disc = (content: ReactElement): ReactElement => (
    <ZStack>
      <AccessoryWidgetBackground />
      {content}
    </ZStack>
  );

  const idle = (invitation: string): ReactElement => {
    if (family === 'accessoryInline') return <Label title={invitation} systemImage={symbol} />;
    if (family === 'accessoryCircular') {
      return disc(<Image systemName={symbol} modifiers={[accessibilityLabel(invitation)]} />);
    }
    return (
      <VStack alignment="leading">
        {onHomeScreen && badge(34)}
        {onHomeScreen && <Spacer />}
        <Text modifiers={[font({ textStyle: 'headline' }), minimumScaleFactor(0.7)]}>
          {invitation}
        </Text>
      </VStack>
    );
  };

  // Its ground is faint, since a tinted Home Screen would paint a solid one in the text's colour.
  const button = (link: ViewButton): ReactElement => (
    <Link destination={link.url} modifiers={[accessibilityLabel(link.spoken)]}>
      <ZStack modifiers={[frame({ width: 112, height: 44 })]}>
        <Capsule modifiers={[foregroundStyle(colors.fill), opacity(0.2)]} />
        <Text
          modifiers={[
            font({ size: 14, weight: 'semibold' }),
            foregroundStyle(colors.ink),
            lineLimit(1),
            minimumScaleFactor(0.6),
            padding({ horizontal: 8 }),
          ]}
        >
          {link.label}
        </Text>
      </ZStack>
    </Link>
  );

  const running = (view: RunningView): ReactElement => {
    const isOver = view.phase === 'over';
    const words = view.words[view.phase];
    const plan = { lower: new Date(view.start), upper: new Date(view.end) };
    // This style counts down to the date and then up from it, with the app asleep.
    const count = <Text date={plan.upper} dateStyle="timer" />;
    const digits = (size: number): ReturnType<typeof font>[] => [
      font({ size, weight: 'medium', design: 'rounded' }),
      monospacedDigit(),
      lineLimit(1),
      minimumScaleFactor(0.5),
      foregroundStyle(isOver ? colors.fill : colors.ink),
    ];

    if (family === 'accessoryInline') return <Label title={words.timeFirst} systemImage={symbol} />;
    if (family === 'accessoryCircular') {
      if (!isOver) {
        return <ProgressView timerInterval={plan} modifiers={[progressViewStyle('circular')]} />;
      }
      return disc(
        <VStack
          modifiers={digits(14).concat(multilineTextAlignment('center'), padding({ all: 6 }))}
        >
          <Text>+</Text>
          {count}
        </VStack>,
      );
    }

    const homeScreenDigits = family === 'systemSmall' ? 32 : 40;
    const facts = (
      <VStack alignment="leading" spacing={onHomeScreen ? 4 : 0}>
        <HStack alignment="firstTextBaseline" spacing={5}>
          {badge(onHomeScreen ? 17 : 13)}
          <Text
            modifiers={[
              font({ textStyle: 'subheadline', weight: 'semibold' }),
              lineLimit(family === 'systemSmall' ? 2 : 1),
            ]}
          >
            {view.title}
          </Text>
        </HStack>
        {onHomeScreen && <Spacer minLength={0} />}
        <HStack spacing={0} modifiers={digits(onHomeScreen ? homeScreenDigits : 22)}>
          {isOver && <Text>+</Text>}
          {count}
        </HStack>
        {onHomeScreen && (
          <ProgressView
            timerInterval={plan}
            countsDown={false}
            modifiers={[labelsHidden(), tint(colors.fill), accessibilityHidden()]}
          />
        )}
        <Text
          modifiers={[
            font({ textStyle: 'footnote' }),
            foregroundStyle(colors.soft),
            lineLimit(1),
            minimumScaleFactor(0.7),
          ]}
        >
          {words.time}
        </Text>
      </VStack>
    );
    if (family !== 'systemMedium') return facts;
    return (
      <HStack spacing={12}>
        {facts}
        <VStack spacing={8}>
          {button(view.stop)}
          {button(view.extend)}
        </VStack>
      </HStack>
    );
  };

  // From iOS 17 on, the system adds the margins.
  const margin = onHomeScreen && !environment.widgetContentMargins ? 16 : 0;
  const alignment = family === 'accessoryCircular' ? 'center' : 'leading';
  return (
    <ZStack
      modifiers={[
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment }),
        padding({ all: margin }),
        foregroundStyle(colors.ink),
        containerBackground(colors.card, 'widget'),
      ].concat(props.url ? [widgetURL(props.url)] : [])}
    >
      {props.running ? running(props) : idle(props.title ?? 'No timer – tap to plan')}
    </ZStack>
  );
};
