import { memo, type ReactNode } from 'react';
import { lengthOf } from '@/core/time';
import type { HistoryLine } from '@/domain/sessions/historyLines';
import { clashOf } from '@/domain/sessions/occupancy';
import type { SessionLog } from '@/domain/sessions/sessionLog';
import { CarryOverRow } from './CarryOverRow';
import { DayHeading } from './DayHeading';
import { GapRow } from './GapRow';
import { RecordRow } from './RecordRow';
import type { RowPlace } from './rowFrame';

interface LineProps extends RowPlace {
  readonly line: HistoryLine;
  readonly log: SessionLog;
}

/** The list asks for every mounted line at each step of a scroll, and a change makes each anew. */
export const Line = memo(function Line({ line, log, ...place }: LineProps): ReactNode {
  switch (line.kind) {
    case 'heading':
      return <DayHeading day={line.day} totalMs={line.totalMs} />;
    case 'gap':
      return <GapRow start={line.start} end={line.end} />;
    case 'carryOver':
      return <CarryOverRow record={line.record} start={line.start} end={line.end} {...place} />;
    case 'record':
      return (
        <RecordRow
          record={line.record}
          onThisDayMs={lengthOf(line)}
          isOverlapping={clashOf(line.record, log.finished) !== undefined}
          {...place}
        />
      );
  }
});
