import { useLostTimer } from './useLostTimer';
import { useStorageTrouble } from './useStorageTrouble';

const NOTICE_HEIGHT = 130;

/** About how much of a screen the notices under its header take, for what must fit below them. */
export const useNoticesHeight = (): number =>
  [useStorageTrouble(), useLostTimer()].filter(Boolean).length * NOTICE_HEIGHT;
