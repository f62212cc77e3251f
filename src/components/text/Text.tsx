import { memo, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { isPhrase, type Phrase } from '@/i18n/phrase';
import type { ColorName } from '@/theme/palette';
import { TYPEFACES, type Weight } from '@/theme/typefaces';

const VARIANTS = {
  title: { classes: 'text-[28px] tracking-[-0.3px]', weight: 'heavy', color: 'ink' },
  figure: { classes: 'text-[24px]', weight: 'bold', color: 'ink' },
  heading: { classes: 'text-[18px]', weight: 'bold', color: 'ink' },
  body: { classes: 'text-[16px]', weight: 'regular', color: 'ink' },
  row: { classes: 'text-[15px]', weight: 'semibold', color: 'ink' },
  small: { classes: 'text-[13px]', weight: 'regular', color: 'soft' },
  label: { classes: 'text-[12px] tracking-[1px] uppercase', weight: 'bold', color: 'soft' },
  tiny: { classes: 'text-[11px]', weight: 'regular', color: 'soft' },
} satisfies Record<string, { classes: string; weight: Weight; color: ColorName }>;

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
  const { tw } = useTheme();
  const preset = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={isTight ? TIGHT_SCALE : undefined}
      style={[
        tw.style(preset.classes, `text-${color ?? preset.color} min-w-0 text-left tabular-nums`),
        { fontFamily: TYPEFACES[weight ?? preset.weight] },
        style,
      ]}
      // A browser reads a label only on an element that has a role.
      {...(isPhrase(children) && { role: 'note', 'aria-label': children.spoken })}
      {...props}
    >
      {isPhrase(children) ? children.shown : children}
    </NativeText>
  );
});
