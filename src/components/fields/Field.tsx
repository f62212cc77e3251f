import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Text } from '../text/Text';
import { FieldError } from './FieldError';

export interface FieldProps {
  readonly label: string;
  readonly error?: string;
  /** Small print opposite the label, such as a count of characters. */
  readonly aside?: string;
}

/** A control with its label above and its error below. */
export function Field({
  label,
  error,
  aside,
  children,
}: FieldProps & { readonly children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row items-center justify-between gap-2`}>
        <Text variant="label">{label}</Text>
        {aside ? <Text variant="tiny">{aside}</Text> : null}
      </View>
      {children}
      <FieldError text={error} />
    </View>
  );
}
