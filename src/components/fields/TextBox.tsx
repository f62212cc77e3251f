import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { TYPEFACES, type Weight } from '@/theme/typefaces';

/** A sheet's window gets focus late on Android, and until then a field raises no keyboard. */
const FOCUS_DELAY_MS = Platform.OS === 'android' ? 100 : 0;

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
  autoFocus,
  style,
  ...props
}: TextBoxProps): ReactNode {
  const { tw, colors } = useTheme();
  const input = useRef<TextInput>(null);

  useEffect(() => {
    if (!autoFocus) return;
    const timeout = setTimeout(() => input.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [autoFocus]);

  return (
    <TextInput
      ref={input}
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
