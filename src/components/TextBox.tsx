import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { TYPEFACES, type Weight } from '@/theme/typefaces';

export interface TextBoxProps extends TextInputProps {
  readonly label: string;
  readonly weight?: Weight;
  readonly isInvalid?: boolean;
}

/** A bare input, whose label is only spoken. `TextField` shows it too. */
export function TextBox({
  label,
  weight = 'regular',
  isInvalid,
  style,
  ...props
}: TextBoxProps): ReactNode {
  const { tw, colors } = useTheme();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={isInvalid}
      placeholderTextColor={colors.soft}
      style={[
        tw.style('field min-w-0 py-2.5 text-[16px] text-ink', isInvalid && 'border-alarm'),
        { fontFamily: TYPEFACES[weight] },
        style,
      ]}
      {...props}
    />
  );
}
