import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useApp } from '@/hooks/useApp';
import { afterFrame } from '@/state/runSteps';
import type { RangeParams } from './askedRange';

export type ChangeRange = (change: RangeParams) => void;

/** The route's range. A change shows before the router has it, which renders every navigator again. */
export function useRangeParams(): [RangeParams, ChangeRange] {
  const app = useApp();
  const { setParams } = useNavigation<{ setParams: ChangeRange }>();
  const [waiting, setWaiting] = useState<RangeParams>();
  const { range, date, from, to }: RangeParams = { ...useLocalSearchParams(), ...waiting };

  useEffect(() => {
    if (!waiting) return;
    let isWanted = true;
    void afterFrame(app).then(() => {
      if (!isWanted) return;
      setParams(waiting);
      setWaiting((latest) => (latest === waiting ? undefined : latest));
    });
    return () => void (isWanted = false);
  }, [app, setParams, waiting]);

  return [
    useMemo(() => ({ range, date, from, to }), [range, date, from, to]),
    useCallback((change) => setWaiting((earlier) => ({ ...earlier, ...change })), []),
  ];
}
