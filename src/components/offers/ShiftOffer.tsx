import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useShiftOffer } from '@/hooks/useShiftOffer';
import { ShiftCard } from './ShiftCard';

interface ShiftOfferProps {
  /** Hears how much room it takes: none while nothing is on offer. */
  readonly onHeight: (height: number) => void;
  /** What surrounds the card while it shows. */
  readonly style: ViewStyle;
  readonly isTight?: boolean;
}

/** The offer to move the plan, for a place that keeps no room for a card. */
export function ShiftOffer({ onHeight, style, isTight }: ShiftOfferProps): ReactNode {
  const shift = useShiftOffer();
  return (
    <View
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      style={shift && style}
    >
      {shift && <ShiftCard shift={shift} isTight={isTight} />}
    </View>
  );
}
