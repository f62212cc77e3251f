import type { Zone } from './calendar';

/** How this device tells the time. */
export interface LocalClock {
  readonly zone: Zone;
  readonly uses24Hours: boolean;
}
