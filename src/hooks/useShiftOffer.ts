import { useStore } from 'zustand';
import { rememberingLast } from '@/core/remembering';
import { shiftToOffer, type Shift } from '@/domain/plan/shift';
import { useApp } from './useApp';
import { useDataNow, type Read } from './useDataNow';

const readerFor = rememberingLast(
  (answeredFor: string | undefined): Read<Shift | null> =>
    (data, now, zone) =>
      shiftToOffer(data, now, zone, answeredFor),
);

/** The shift on offer, until it has been answered. */
export function useShiftOffer(): Shift | null {
  const answeredFor = useStore(useApp().hints, (hints) => hints.shiftAnsweredFor);
  return useDataNow(readerFor(answeredFor)) ?? null;
}
