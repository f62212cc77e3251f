import { useStore } from 'zustand';
import { shiftToOffer, type Shift } from '@/domain/plan/shift';
import { useApp } from './useApp';
import { useDataNow } from './useDataNow';

/** The shift on offer, until it has been answered. */
export function useShiftOffer(): Shift | null {
  const answeredFor = useStore(useApp().hints, (hints) => hints.shiftAnsweredFor);
  return useDataNow((data, now, zone) => shiftToOffer(data, now, zone, answeredFor)) ?? null;
}
