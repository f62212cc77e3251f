import { memo, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { Defs, Path, Text as SvgText, TextPath, type TextProps } from 'react-native-svg';
import { FaceLayer } from '@/components/face/FaceLayer';
import { Text } from '@/components/text/Text';
import { countCodePoints, shortened } from '@/core/text';
import type { FaceArc } from '@/domain/dial/face';
import { degreesAlong, DIAL, ringRadius } from '@/domain/dial/geometry';
import {
  nameSide,
  WIDEST_NAME_DEGREES,
  type NameSide,
  type NameSize,
} from '@/domain/dial/nameSide';
import type { Slot } from '@/domain/limits';
import type { Category } from '@/domain/rows';
import { useData } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { RING_COLORS } from '@/theme/palette';
import { TYPEFACES } from '@/theme/typefaces';

const FONT_SIZE = 12.5;
const LETTER_WIDTH = 7.5;

/** On a phone, text on a path breaks joined, right-to-left and emoji glyphs. */
const canCurve = (name: string): boolean => /^[ -\u024F\u2010-\u2019]+$/.test(name);

/** The longest straight line of text that stays on a ring. */
const chordOf = (slot: Slot): number =>
  1.7 * Math.sqrt((ringRadius(slot) + DIAL.ringWidth / 2) ** 2 - ringRadius(slot) ** 2);

interface Label extends NameSize {
  readonly text: string;
  readonly isCurved: boolean;
}

function labelOf({ name, slot }: Category): Label {
  const along = (points: number): number => degreesAlong(ringRadius(slot), points);
  if (!canCurve(name)) return { slot, text: name, degrees: along(chordOf(slot)), isCurved: false };
  const text = shortened(name, Math.floor(WIDEST_NAME_DEGREES / along(LETTER_WIDTH)));
  return { slot, text, degrees: along(countCodePoints(text) * LETTER_WIDTH), isCurved: true };
}

interface NameProps extends Label {
  readonly side: NameSide;
  /** A rim of the ring's colour, which keeps the name readable over an arc. */
  readonly hasHalo: boolean;
}

const CurvedName = memo(function CurvedName({ text, slot, side, hasHalo }: NameProps): ReactNode {
  const { colors, scheme } = useTheme();
  const pathId = useId();
  // At the bottom the path runs anticlockwise, so that the name is upright there too.
  const [sign, sweep] = side === 'top' ? [1, 1] : [-1, 0];
  const radius = ringRadius(slot) - (sign * FONT_SIZE) / 3;
  const halfTurnTo = (y: number): string => `A${radius} ${radius} 0 0 ${sweep} 0 ${y}`;
  const start = sign * radius;

  const written = (paint: TextProps): ReactNode => (
    <SvgText
      textAnchor="middle"
      fontFamily={TYPEFACES.bold}
      fontSize={FONT_SIZE}
      letterSpacing={side === 'top' ? 0.3 : 0.7}
      {...paint}
    >
      <TextPath href={`#${pathId}`} startOffset="50%">
        {text}
      </TextPath>
    </SvgText>
  );
  const ring = RING_COLORS[scheme][slot];
  return (
    <>
      <Defs>
        <Path id={pathId} d={`M0 ${start}${halfTurnTo(-start)}${halfTurnTo(start)}`} />
      </Defs>
      {hasHalo && written({ fill: ring, stroke: ring, strokeWidth: 5, strokeLinejoin: 'round' })}
      {written({ fill: colors.ink })}
    </>
  );
});

function StraightName({
  text,
  slot,
  side,
  hasHalo,
  scale,
}: NameProps & { readonly scale: number }): ReactNode {
  const { tw, scheme } = useTheme();
  const fromEdge = (DIAL.size - DIAL.ringWidth) / 2 - ringRadius(slot);
  return (
    <View
      aria-hidden
      pointerEvents="none"
      style={[
        tw`absolute inset-x-0 items-center justify-center`,
        { [side]: fromEdge * scale, height: DIAL.ringWidth * scale },
      ]}
    >
      <Text
        weight="bold"
        numberOfLines={1}
        allowFontScaling={false}
        style={[
          tw`rounded-small px-0.5`,
          { fontSize: FONT_SIZE * scale, maxWidth: chordOf(slot) * scale },
          hasHalo && { backgroundColor: RING_COLORS[scheme][slot] },
        ]}
      >
        {text}
      </Text>
    </View>
  );
}

interface RingNamesProps {
  readonly size: number;
  /** What the names keep out of the way of: the hand's bearing, and the day's arcs. */
  readonly hand: number;
  readonly arcs: readonly FaceArc[];
}

/** Each ring's category, written at 12 o'clock or, where that is clearer, at 6. */
export function RingNames({ size, hand, arcs }: RingNamesProps): ReactNode {
  const labels = Object.values(useData(({ categories }) => categories.active)).map(labelOf);
  const side = nameSide(labels, hand, arcs);
  const names = labels.map((label) => ({
    ...label,
    side,
    hasHalo: arcs.some(({ slot }) => slot === label.slot),
  }));
  return (
    <>
      <FaceLayer>
        {names.map(
          // A phone keeps the glyphs where they were when only their path changes.
          (name) =>
            name.isCurved && <CurvedName key={`${name.slot} ${side} ${name.text}`} {...name} />,
        )}
      </FaceLayer>
      {names.map(
        (name) =>
          !name.isCurved && <StraightName key={name.slot} {...name} scale={size / DIAL.size} />,
      )}
    </>
  );
}
