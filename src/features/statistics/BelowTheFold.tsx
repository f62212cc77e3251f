import { useDeferredValue, type ReactNode } from 'react';

/** Mounts and changes a frame after the rest, and gives way to a touch, so the top shows sooner. */
export function BelowTheFold({ children }: { readonly children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
