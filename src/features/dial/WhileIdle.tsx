import type { ReactNode } from 'react';
import { useIsIdle } from '@/hooks/useData';

/** The Dial stays mounted while a timer runs, but what follows the records need not work unseen. */
export const WhileIdle = ({ children }: { readonly children: ReactNode }): ReactNode =>
  useIsIdle() && children;
