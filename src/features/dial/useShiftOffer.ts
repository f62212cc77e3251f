import { useStore } from 'zustand';
import { shiftToOffer, type Shift } from '@/domain/plan/restOfDay';
import { useApp } from '@/hooks/useApp';
import { useDataNow } from '@/hooks/useDataNow';

/** The shift on offer, until it has been answered. */
export function useShiftOffer(): Shift | null {
  const answeredFor = useStore(useApp().hints, (hints) => hints.shiftAnsweredFor);
  const shift = useDataNow(shiftToOffer) ?? null;
  return shift?.session.id === answeredFor ? null : shift;
}
