import { SECOND } from '@/core/time';
import { clock } from '@/phone/clock';
import type { Clock } from '@/services/services';

/**
 * A browser knows a double click from two clicks, however fast a script makes them, and it turns a
 * key into a click too. So a second passes before a press by any click that is not a double one.
 */
export function browserClock(): Clock {
  let click: MouseEvent | undefined;
  let lead = 0;
  addEventListener('click', (event) => (click = event), true);
  return {
    ...clock,
    tapTime() {
      if (click && click.eventPhase !== Event.NONE && click.detail < 2) lead += SECOND;
      return clock.now() + lead;
    },
  };
}
