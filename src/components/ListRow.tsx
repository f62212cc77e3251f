import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/theme/icons';
import type { ColorName } from '@/theme/palette';
import { Touchable } from './controls/Touchable';
import { Icon } from './Icon';
import { Text } from './text/Text';

/** With less room for the words, as with large text, the control goes under them. */
const NARROWEST_WORDS = 96;

interface ListRowProps {
  readonly title: string;
  /** The current value, or a line of explanation. */
  readonly detail?: string;
  readonly detailColor?: ColorName;
  readonly icon?: IconName;
  readonly onPress?: () => void;
  /** Given, the row is one choice among its group's. */
  readonly isSelected?: boolean;
  /** A control of its own, such as a switch, in place of the chevron. */
  readonly control?: ReactNode;
}

export function ListRow({
  title,
  detail,
  detailColor,
  icon,
  onPress,
  isSelected,
  control,
}: ListRowProps): ReactNode {
  const { tw } = useTheme();
  const isChoice = isSelected !== undefined;
  const layout = [
    tw.style('shrink grow flex-row items-center gap-3 px-4 py-2', icon ? 'min-h-16' : 'min-h-14'),
    { flexBasis: NARROWEST_WORDS * useWindowDimensions().fontScale },
  ];
  const content = (
    <>
      {isChoice && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'action' : 'edge'}
        />
      )}
      {icon && (
        <View style={tw`h-9.5 w-9.5 items-center justify-center rounded-control bg-action-tint`}>
          <Icon name={icon} color="action" />
        </View>
      )}
      <View style={tw`flex-1`}>
        <Text variant="row">{title}</Text>
        {detail ? (
          <Text variant="small" color={detailColor}>
            {detail}
          </Text>
        ) : null}
      </View>
      {onPress && !isChoice && !control && <Icon name="chevron-forward" size={18} color="soft" />}
    </>
  );
  return (
    <View style={tw`flex-row flex-wrap items-center justify-end`}>
      {onPress ? (
        <Touchable
          role={isChoice ? 'radio' : 'button'}
          aria-checked={isSelected}
          haptic={isChoice ? 'tick' : undefined}
          onPress={onPress}
          style={layout}
        >
          {content}
        </Touchable>
      ) : (
        <View style={layout}>{content}</View>
      )}
      {control && <View style={tw`pr-3`}>{control}</View>}
    </View>
  );
}
