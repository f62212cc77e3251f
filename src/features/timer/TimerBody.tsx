import { useDeferredValue, useEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { ScrollBody } from '@/components/frame/ScrollBody';
import { useIsIdle } from '@/hooks/useData';

interface TimerBodyProps {
  readonly covered: number;
  readonly children: ReactNode;
}

/** On a small phone Stop can take a scroll, and the next session must still open at the top. */
export function TimerBody(props: TimerBodyProps): ReactNode {
  const body = useRef<ScrollView>(null);
  const isHidden = useDeferredValue(useIsIdle());
  useEffect(() => {
    if (isHidden) body.current?.scrollTo({ y: 0, animated: false });
  }, [isHidden]);
  return <ScrollBody ref={body} {...props} />;
}
