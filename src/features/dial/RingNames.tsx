import { memo, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { Defs, Path, Text as SvgText, TextPath } from 'react-native-svg';
import { FaceLayer } from '@/components/face/FaceLayer';
import { Text } from '@/components/text/Text';
import { shortened } from '@/core/text';
import { DIAL, ringRadius } from '@/domain/dial/geometry';
import type { Category } from '@/domain/rows';
import { useData } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { TYPEFACES } from '@/theme/typefaces';

const FONT_SIZE = 12.5;
const LETTER_WIDTH = 7.5;

/** On a phone, text on a path breaks joined, right-to-left and emoji glyphs. */
const canCurve = ({ name }: Category): boolean => /^[ -\u024F\u2010-\u2019]+$/.test(name);

function CurvedName({ category: { name, slot } }: { readonly category: Category }): ReactNode {
  const { colors } = useTheme();
  const pathId = useId();
  const radius = ringRadius(slot) - FONT_SIZE / 3;
  const room = Math.floor((Math.PI * radius) / LETTER_WIDTH);
  return (
    <>
      <Defs>
        <Path
          id={pathId}
          d={`M0 ${radius}A${radius} ${radius} 0 0 1 0 ${-radius}A${radius} ${radius} 0 0 1 0 ${radius}`}
        />
      </Defs>
      <SvgText
        textAnchor="middle"
        fontFamily={TYPEFACES.bold}
        fontSize={FONT_SIZE}
        letterSpacing={0.3}
        fill={colors.ink}
      >
        <TextPath href={`#${pathId}`} startOffset="50%">
          {shortened(name, room)}
        </TextPath>
      </SvgText>
    </>
  );
}

function StraightName({
  category,
  scale,
}: {
  readonly category: Category;
  readonly scale: number;
}): ReactNode {
  const { tw } = useTheme();
  const radius = ringRadius(category.slot);
  const top = (DIAL.size - DIAL.ringWidth) / 2 - radius;
  const chord = 2 * Math.sqrt((radius + DIAL.ringWidth / 2) ** 2 - radius ** 2);
  return (
    <View
      aria-hidden
      pointerEvents="none"
      style={[
        tw`absolute inset-x-0 items-center justify-center`,
        { top: top * scale, height: DIAL.ringWidth * scale },
      ]}
    >
      <Text
        weight="bold"
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize: FONT_SIZE * scale, maxWidth: chord * scale * 0.85 }}
      >
        {category.name}
      </Text>
    </View>
  );
}

/** Each ring's category, written at 12 o'clock. */
export const RingNames = memo(function RingNames({ size }: { readonly size: number }): ReactNode {
  const named = Object.values(useData(({ categories }) => categories.active));
  return (
    <>
      <FaceLayer>
        {named.filter(canCurve).map((category) => (
          // A phone keeps the glyphs where they were when only their path changes.
          <CurvedName key={`${category.slot} ${category.name}`} category={category} />
        ))}
      </FaceLayer>
      {named.map(
        (category) =>
          !canCurve(category) && (
            <StraightName key={category.id} category={category} scale={size / DIAL.size} />
          ),
      )}
    </>
  );
});
