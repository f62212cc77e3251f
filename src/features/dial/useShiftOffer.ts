import { useStore } from 'zustand';
import { shiftToOffer, type Shift } from '@/domain/plan/restOfDay';
import { useApp } from '@/hooks/useApp';
import { useOutlook } from '@/hooks/useOutlook';

/** The shift on offer, until it has been answered. */
export function useShiftOffer(): Shift | null {
  const answeredFor = useStore(useApp().hints, (hints) => hints.shiftAnsweredFor);
  const shift = useOutlook(shiftToOffer);
  return shift?.session.id === answeredFor ? null : shift;
}
