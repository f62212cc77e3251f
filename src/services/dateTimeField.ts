import type { WallTime } from '@/core/calendar';

/** The field deals in wall times, so the app's own rules decide what a clock change does to one. */
export interface DateTimeFieldProps {
  /** What a screen reader calls each half, such as "Start date" and "Start time". */
  readonly dateLabel: string;
  readonly timeLabel: string;
  readonly value: WallTime;
  readonly onChange: (value: WallTime) => void;
}
