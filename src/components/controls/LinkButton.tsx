import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/theme/icons';
import { Icon } from '../Icon';
import { Text, TIGHT_SCALE } from '../text/Text';
import { Touchable, type TouchableProps } from './Touchable';

interface LinkButtonProps extends Omit<TouchableProps, 'children'> {
  readonly icon: IconName;
  readonly label: string;
}

/** An icon and a line of blue text (two if large), which is cut if it is long, as a note can be. */
export function LinkButton({ icon, label, style, ...props }: LinkButtonProps): ReactNode {
  const { tw } = useTheme();
  const lines = useWindowDimensions().fontScale > TIGHT_SCALE ? 2 : 1;
  return (
    <Touchable
      aria-label={label}
      haptic="tick"
      style={[tw`min-h-11 min-w-11 max-w-full shrink flex-row items-center gap-1.5`, style]}
      {...props}
    >
      <Icon name={icon} size={17} color="action" />
      <Text variant="row" color="action" numberOfLines={lines} style={tw`shrink`}>
        {label}
      </Text>
    </Touchable>
  );
}
