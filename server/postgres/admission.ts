import { refusal } from '../refusals';
import { RESET } from '../store';

export const TURNED_AWAY = {
  reset: RESET,
  retired: refusal('key_retired'),
  full: refusal('server_full'),
};

/** What the database says of the key and the mark, before it pushes or pulls. */
export type Admission<Mark> =
  { outcome: 'ok'; latest_mark: Mark } | { outcome: keyof typeof TURNED_AWAY };
