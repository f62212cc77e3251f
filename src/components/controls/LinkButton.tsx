import type { ReactNode } from 'react';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/theme/icons';
import { Icon } from '../Icon';
import { Text } from '../text/Text';
import { Touchable, type TouchableProps } from './Touchable';

interface LinkButtonProps extends Omit<TouchableProps, 'children'> {
  readonly icon: IconName;
  readonly label: string;
}

/** An icon and one line of blue text, which is cut if it is long, as a note can be. */
export function LinkButton({ icon, label, style, ...props }: LinkButtonProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={label}
      haptic="tick"
      style={[tw`min-h-11 min-w-11 max-w-full shrink flex-row items-center gap-1.5`, style]}
      {...props}
    >
      <Icon name={icon} size={17} color="action" />
      <Text variant="row" color="action" numberOfLines={1} style={tw`shrink`}>
        {label}
      </Text>
    </Touchable>
  );
}
