import { useDeferredValue, type ReactNode } from 'react';

/** For what takes a scroll to reach. It is drawn after the rest, which so shows sooner. */
export function BelowTheFold({ children }: { readonly children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
