import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { aimOf, type Aim, type Sweep } from '@/domain/dial/sweep';
import type { SweepStore } from './sweepGesture';

/** Null between drags. It changes once a step of five minutes or a ring, not at each move. */
export const useAim = (sweeps: SweepStore): Aim | null =>
  useStore(
    sweeps,
    useShallow((sweep: Sweep | null) => sweep && aimOf(sweep)),
  );
