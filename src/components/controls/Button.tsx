import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/theme/icons';
import type { ColorName } from '@/theme/palette';
import { Icon } from '../Icon';
import { Text } from '../text/Text';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  solid: { fill: 'bg-action', color: 'on-action' },
  tinted: { fill: 'bg-action-tint', color: 'action' },
  quiet: { fill: '', color: 'soft' },
  link: { fill: '', color: 'action' },
  destructive: { fill: 'bg-alarm-tint', color: 'alarm' },
} satisfies Record<string, { fill: string; color: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  readonly label: string;
  readonly kind?: keyof typeof KINDS;
  readonly icon?: IconName;
  readonly isCompact?: boolean;
  readonly isBusy?: boolean;
}

export function Button({
  label,
  kind = 'solid',
  icon,
  isCompact,
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { tw, colors } = useTheme();
  const { fill, color } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      haptic="press"
      disabled={disabled || isBusy}
      style={[
        tw.style(
          'flex-row items-center justify-center gap-2 rounded-full px-4 py-1',
          fill,
          isCompact ? 'min-h-11' : 'min-h-13',
        ),
        style,
      ]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text weight="semibold" color={color} style={tw`shrink text-center`}>
        {label}
      </Text>
    </Touchable>
  );
}
