import type { WallTime } from '@/core/calendar';

/** The field deals in wall times, so the app's own rules decide what a clock change does to one. */
export interface DateTimeFieldProps {
  /** The half of `value` that the field shows, and the half of a pick that counts. */
  readonly mode: 'date' | 'time';
  /** What a screen reader calls it, such as "Start date". */
  readonly label: string;
  readonly value: WallTime;
  readonly onPick: (picked: WallTime) => void;
}
