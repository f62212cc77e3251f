import type { ReactNode } from 'react';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/theme/icons';
import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from './Touchable';

const SHAPES = { square: 'outlined rounded-control', round: 'outlined rounded-full', bare: '' };

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  readonly icon: IconName;
  readonly label: string;
  readonly shape?: keyof typeof SHAPES;
}

export function IconButton({
  icon,
  label,
  shape = 'square',
  ...props
}: IconButtonProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={label}
      haptic="tick"
      style={tw.style('h-11 w-11 items-center justify-center', SHAPES[shape])}
      {...props}
    >
      <Icon name={icon} color={shape === 'bare' ? 'soft' : 'ink'} />
    </Touchable>
  );
}
