import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/theme/icons';
import type { ColorName } from '@/theme/palette';

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorName;
}

/** Decoration only: the control around it carries the name. */
export const Icon = memo(function Icon({ name, size = 20, color = 'ink' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
});
