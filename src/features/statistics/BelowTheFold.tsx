import { useDeferredValue, type ReactNode } from 'react';

/** Mounts after the first paint, and gives way to a touch, so that what is in view shows sooner. */
export function BelowTheFold({ children }: { readonly children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
