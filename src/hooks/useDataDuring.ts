import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Span } from '@/core/time';
import type { SpanData, UserData } from '@/domain/userData';
import { useApp } from './useApp';

/** Anything but undefined, which means "loading". */
type Answer = NonNullable<unknown> | null;

/** Selects from the records and plan items of a span. Undefined while those are loading. */
export function useDataDuring<Selection extends Answer>(
  { start, end }: Span,
  select: (data: SpanData) => Selection,
): Selection | undefined {
  const { data, load } = useApp();
  useEffect(() => void load({ start, end }), [load, start, end]);
  return useStore(data, (partial) => {
    const whole = partial.during({ start, end });
    return whole && select(whole);
  });
}

/** Selects from every row. Undefined while any is loading, so prefer `useDataDuring`. */
export function useAllData<Selection extends Answer>(
  select: (data: UserData) => Selection,
): Selection | undefined {
  return useStore(useApp().data, ({ all }) => all && select(all));
}
