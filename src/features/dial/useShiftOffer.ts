import { useStore } from 'zustand';
import { shiftToOffer, type Shift } from '@/domain/restOfDay';
import { useApp } from '@/hooks/useApp';
import { useClock } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';

/** The shift on offer, until it has been answered. */
export function useShiftOffer(): Shift | null {
  const records = useRecords((all) => all);
  const answeredFor = useStore(useApp().hints, (hints) => hints.shiftAnsweredFor);
  const shift = useClock((now, { zone }) => shiftToOffer(records, now, zone));
  return shift?.session.id === answeredFor ? null : shift;
}
