import { useDeferredValue, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { ScrollBody } from '@/components/frame/ScrollBody';
import { useIsIdle } from '@/hooks/useData';

/** A component, so that a start or a stop does not render the scroll view. */
function ToTopWhenIdle({ body }: { readonly body: RefObject<ScrollView | null> }): ReactNode {
  const isHidden = useDeferredValue(useIsIdle());
  useEffect(() => {
    if (isHidden) body.current?.scrollTo({ y: 0, animated: false });
  }, [body, isHidden]);
  return null;
}

interface TimerBodyProps {
  readonly covered: number;
  readonly children: ReactNode;
}

/** On a small phone Stop can take a scroll, and the next session must still open at the top. */
export function TimerBody(props: TimerBodyProps): ReactNode {
  const body = useRef<ScrollView>(null);
  return (
    <>
      <ScrollBody ref={body} {...props} />
      <ToTopWhenIdle body={body} />
    </>
  );
}
