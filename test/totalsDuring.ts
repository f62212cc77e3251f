import type { Span } from '@/core/time';
import { sumOfTotals, totalsOfEach } from '@/domain/statistics/totals';
import type { SpanData } from '@/domain/userData';

export const totalsDuring = (data: SpanData, span: Span) => sumOfTotals(totalsOfEach(data, [span]));
