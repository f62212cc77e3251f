import { useDeferredValue, type ReactNode } from 'react';

/** Mounts and changes a frame later, and gives way to a touch, so that the rest shows sooner. */
export function AfterTheRest({ children }: { readonly children: ReactNode }): ReactNode {
  const isPastFirstFrame = useDeferredValue(true, false);
  // With an initial value, React would go back to it on a return to a frozen tab, and unmount them.
  const deferred = useDeferredValue(children);
  return isPastFirstFrame && deferred;
}
