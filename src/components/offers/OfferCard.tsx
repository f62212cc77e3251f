import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Slot } from '@/domain/limits';
import { useTheme } from '@/hooks/useTheme';
import type { Words } from '@/i18n/phrase';
import { Card } from '../Card';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { SlotBadge } from '../SlotBadge';
import { Text } from '../text/Text';

/** With less room for the words, as with large text, the buttons go under them. */
const NARROWEST_WORDS = 116;

interface OfferCardProps {
  readonly slot?: Slot | null;
  readonly title?: Words;
  readonly detail: Words;
  /** Caps the size of the words, where the card floats over a screen. */
  readonly isTight?: boolean;
  /** Where a tap on the words leads. */
  readonly onOpen?: () => void;
  /** The compact buttons that take up the offer. */
  readonly children?: ReactNode;
}

/** The shape of every card under the chips: one row, so that it fits above the tab bar. */
export function OfferCard({
  slot,
  title,
  detail,
  isTight,
  onOpen,
  children,
}: OfferCardProps): ReactNode {
  const { tw } = useTheme();
  const flexBasis = NARROWEST_WORDS * useWindowDimensions().fontScale;
  const layout = [
    tw`min-h-15 shrink grow flex-row items-center gap-2 py-1 pl-3 pr-1`,
    { flexBasis },
  ];
  const words = (
    <>
      {slot !== undefined && <SlotBadge slot={slot} size={26} />}
      <View style={tw`flex-1`}>
        {title !== undefined && (
          <Text variant="row" isTight={isTight} numberOfLines={slot && children ? 1 : undefined}>
            {title}
          </Text>
        )}
        <Text variant="small" isTight={isTight} color={title === undefined ? 'ink' : 'soft'}>
          {detail}
        </Text>
      </View>
      {!children && <Icon name="chevron-forward" size={18} color="soft" />}
    </>
  );
  return (
    <Card style={tw`flex-row flex-wrap items-center justify-end p-0 pr-2`}>
      {onOpen ? (
        <Touchable onPress={onOpen} style={layout}>
          {words}
        </Touchable>
      ) : (
        <View style={layout}>{words}</View>
      )}
      {children && <View style={tw`flex-row items-center py-2`}>{children}</View>}
    </Card>
  );
}
