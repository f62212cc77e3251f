import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { PlanBar } from '@/components/PlanBar';
import { SlotBadge } from '@/components/SlotBadge';
import { Text } from '@/components/text/Text';
import { HOUR } from '@/core/time';
import type { FinishedSession } from '@/domain/rows';
import { actualMsOf, actualSpan, overrunMs, timesOf } from '@/domain/sessions/session';
import { openRecord } from '@/flows/navigation';
import { useApp } from '@/hooks/useApp';
import { useLocalClock } from '@/hooks/useClock';
import { useCategoryLook } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { durationText, spokenDuration } from '@/i18n/durations';
import { shown, spoken, type Words } from '@/i18n/phrase';
import { dotted, t } from '@/i18n/strings';
import { spanText } from '@/i18n/times';
import { deleteRecordAndTell } from '../recordToasts';
import { rowFrame, type RowPlace } from './rowFrame';
import { SwipeRow } from './SwipeRow';

/** Bars share one scale, so that rows compare at a glance. A longer session fills the width. */
const BAR_SCALE_MS = 3 * HOUR;
/** With less, as under large text, the length moves below the name. */
const NARROWEST_NAME = 68;

function planWords(record: FinishedSession): Words {
  if (record.unplanned) return t('history.notPlanned');
  const { plannedMs: duration, firstEstimateMs: first } = timesOf(record);
  return record.firstPlannedEnd
    ? t('history.plannedAndFirst', { duration, first })
    : t('history.planned', { duration });
}

interface RecordRowProps extends RowPlace {
  readonly record: FinishedSession;
  /** Less than its length if it runs past midnight. */
  readonly onThisDayMs: number;
  readonly isOverlapping: boolean;
}

export const RecordRow = memo(function RecordRow({
  record,
  onThisDayMs,
  isOverlapping,
  ...place
}: RecordRowProps): ReactNode {
  const { tw } = useTheme();
  const app = useApp();
  const flexBasis = NARROWEST_NAME * useWindowDimensions().fontScale;
  const { name, slot } = useCategoryLook(record.categoryId);
  const times = spanText(actualSpan(record), useLocalClock());
  const actualMs = actualMsOf(record);
  const plannedMs = record.unplanned ? null : timesOf(record).plannedMs;
  const plan = planWords(record);
  const share = onThisDayMs < actualMs && t('history.onThisDay', { duration: onThisDayMs });

  return (
    <SwipeRow
      label={dotted(
        name,
        spokenDuration(actualMs),
        times,
        share && share.spoken,
        spoken(plan),
        record.note,
        isOverlapping && t('history.overlapMark'),
      )}
      onPress={() => openRecord(record.id)}
      onDelete={() => deleteRecordAndTell(app, record)}
      style={rowFrame(tw, place)}
    >
      <SlotBadge slot={slot} size={28} style={tw`absolute left-3.5 top-2.5`} />
      <View style={tw`flex-row flex-wrap gap-x-3`}>
        <Text weight="semibold" numberOfLines={2} style={[tw`shrink grow`, { flexBasis }]}>
          {name}
        </Text>
        <Text weight="semibold">{durationText(actualMs)}</Text>
      </View>
      <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
        <Text variant="small" style={tw`shrink`}>
          {dotted(times, share && share.shown)}
        </Text>
        <Text variant="small">{shown(plan)}</Text>
      </View>
      {record.note ? (
        <Text variant="small" color="ink" numberOfLines={2}>
          {record.note}
        </Text>
      ) : null}
      {isOverlapping && (
        <View style={tw`flex-row items-center gap-1`}>
          <Icon name="warning-outline" size={14} color="caution" />
          <Text variant="small" weight="semibold" color="caution" style={tw`shrink`}>
            {t('history.overlapMark')}
          </Text>
        </View>
      )}
      <PlanBar
        slot={slot}
        actualMs={actualMs}
        plannedMs={plannedMs}
        overrunMs={overrunMs(record)}
        scaleMs={Math.max(BAR_SCALE_MS, actualMs, plannedMs ?? 0)}
        style={tw`mt-1.5`}
      />
    </SwipeRow>
  );
});
