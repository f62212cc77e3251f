import { memo, type ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { lengthOf, type Span } from '@/core/time';
import { useLocalClock } from '@/hooks/useClock';
import { useOpenNewRecord } from '@/hooks/useOpenNewRecord';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { timeRangeText } from '@/i18n/times';
import { BriefRow, LEADING_SIZE } from './BriefRow';
import { rowFrame } from './rowFrame';

/** The time between two records, which a tap offers to fill. */
export const GapRow = memo(function GapRow(gap: Span): ReactNode {
  const { tw } = useTheme();
  const openNewRecord = useOpenNewRecord();
  return (
    <BriefRow
      leading={<Icon name="add" size={LEADING_SIZE} color="action" />}
      text={timeRangeText(gap, useLocalClock())}
      length={t('history.gap', { duration: lengthOf(gap) })}
      accessibilityHint={t('history.gapHint')}
      onPress={() => openNewRecord(gap)}
      style={[rowFrame(tw), tw`bg-page`]}
    />
  );
});
