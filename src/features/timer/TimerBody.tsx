import { useEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { ScrollBody } from '@/components/frame/ScrollBody';
import { useApp } from '@/hooks/useApp';
import { afterFrame } from '@/state/runSteps';

interface TimerBodyProps {
  readonly covered: number;
  readonly children: ReactNode;
}

/** On a small phone Stop can take a scroll, and the next session must still open at the top. */
export function TimerBody(props: TimerBodyProps): ReactNode {
  const app = useApp();
  const body = useRef<ScrollView>(null);
  useEffect(
    () =>
      app.data.subscribe(({ sessions }, before) => {
        if (!sessions.running && before.sessions.running)
          void afterFrame(app).then(() => body.current?.scrollTo({ y: 0, animated: false }));
      }),
    [app],
  );
  return <ScrollBody ref={body} {...props} />;
}
