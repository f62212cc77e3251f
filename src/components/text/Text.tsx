import { memo, type ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { isPhrase, type Phrase } from '@/i18n/phrase';
import type { ColorName } from '@/theme/palette';
import { TYPEFACES, type Weight } from '@/theme/typefaces';

const typeOf = (fontSize: number, more?: TextStyle): TextStyle => ({
  fontSize,
  textAlign: 'left',
  minWidth: 0,
  ...more,
});

const CAPITALS = { letterSpacing: 1, textTransform: 'uppercase' } as const;

const VARIANTS = {
  title: { type: typeOf(28, { letterSpacing: -0.3 }), weight: 'heavy', color: 'ink' },
  figure: { type: typeOf(24), weight: 'bold', color: 'ink' },
  heading: { type: typeOf(18), weight: 'bold', color: 'ink' },
  body: { type: typeOf(16), weight: 'regular', color: 'ink' },
  row: { type: typeOf(15), weight: 'semibold', color: 'ink' },
  small: { type: typeOf(13), weight: 'regular', color: 'soft' },
  label: { type: typeOf(12, CAPITALS), weight: 'bold', color: 'soft' },
  tiny: { type: typeOf(11), weight: 'regular', color: 'soft' },
} satisfies Record<string, { type: TextStyle; weight: Weight; color: ColorName }>;

export const TIGHT_SCALE = 1.25;

export interface TextProps extends Omit<NativeTextProps, 'children'> {
  readonly children?: ReactNode | Phrase;
  readonly variant?: keyof typeof VARIANTS;
  readonly weight?: Weight;
  readonly color?: ColorName;
  /** Caps the system's text size, for a place that cannot grow. */
  readonly isTight?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  weight,
  color,
  isTight,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const preset = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={isTight ? TIGHT_SCALE : undefined}
      style={[
        preset.type,
        { color: colors[color ?? preset.color], fontFamily: TYPEFACES[weight ?? preset.weight] },
        style,
      ]}
      aria-label={isPhrase(children) ? children.spoken : undefined}
      {...props}
    >
      {isPhrase(children) ? children.shown : children}
    </NativeText>
  );
});
