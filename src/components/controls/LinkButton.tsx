import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/theme/icons';
import { Icon } from '../Icon';
import { Text, TIGHT_SCALE } from '../text/Text';
import { Touchable, type TouchableProps } from './Touchable';

const NARROWEST_HALF = 130;

interface LinkButtonProps extends Omit<TouchableProps, 'children'> {
  readonly icon: IconName;
  readonly label: string;
  /** Takes half of a row that wraps, with its label on two lines if need be. */
  readonly isHalf?: boolean;
}

/** An icon and a line of blue text (two if large), which is cut if it is long, as a note can be. */
export function LinkButton({ icon, label, isHalf, style, ...props }: LinkButtonProps): ReactNode {
  const { tw } = useTheme();
  const { fontScale } = useWindowDimensions();
  const lines = isHalf || fontScale > TIGHT_SCALE ? 2 : 1;
  const half = isHalf && [tw`grow justify-center`, { flexBasis: NARROWEST_HALF * fontScale }];
  return (
    <Touchable
      aria-label={label}
      haptic="tick"
      style={[tw`min-h-11 min-w-11 max-w-full shrink flex-row items-center gap-1.5`, half, style]}
      {...props}
    >
      <Icon name={icon} size={17} color="action" />
      <Text variant="row" color="action" numberOfLines={lines} style={tw`shrink`}>
        {label}
      </Text>
    </Touchable>
  );
}
