import type { ReactNode } from 'react';
import { useTheme } from '@/hooks/useTheme';
import { Text } from '../text/Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ChipProps extends Omit<TouchableProps, 'children'> {
  readonly label: string;
  /** Given, the chip is one choice of a `ChipGroup`. Left out, it is a button. */
  readonly isSelected?: boolean;
  readonly leading?: ReactNode;
}

export function Chip({ label, isSelected, leading, style, ...props }: ChipProps): ReactNode {
  const { tw } = useTheme();
  // A slot's badge would be lost on solid blue.
  const selected = leading
    ? ({ fill: 'bg-action-tint', color: 'action' } as const)
    : ({ fill: 'bg-action', color: 'on-action' } as const);
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      haptic="tick"
      style={[
        tw.style(
          'min-h-11 max-w-full flex-row items-center gap-2 rounded-full border border-solid',
          leading ? 'pl-2.5 pr-3.5' : 'justify-center px-4',
          isSelected ? `border-action ${selected.fill}` : 'border-line bg-card',
        ),
        style,
      ]}
      {...props}
    >
      {leading}
      <Text
        variant="row"
        color={isSelected ? selected.color : 'ink'}
        numberOfLines={1}
        style={tw`shrink`}
      >
        {label}
      </Text>
    </Touchable>
  );
}
