import type { ReactNode } from 'react';
import { Touchable, type TouchableProps } from '@/components/controls/Touchable';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/hooks/useTheme';

interface LabelLinkProps extends Omit<TouchableProps, 'children' | 'style'> {
  readonly label: string;
}

/** A small link at the end of a `GroupLabel`. Its target fills that label's padding. */
export function LabelLink({ label, ...props }: LabelLinkProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Touchable
      haptic="tick"
      style={tw`-mb-2 -mt-5 min-h-11 min-w-11 items-end justify-end pb-2 pl-2 pt-5`}
      {...props}
    >
      <Text variant="small" weight="semibold" color="action" isTight>
        {label}
      </Text>
    </Touchable>
  );
}
