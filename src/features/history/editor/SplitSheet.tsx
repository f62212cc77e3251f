import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Button } from '@/components/controls/Button';
import { CategoryField } from '@/components/fields/CategoryField';
import { WallTimeField } from '@/components/fields/WallTimeField';
import { Sheet } from '@/components/overlays/Sheet';
import { dayOf, wallTimeOf, type WallTime } from '@/core/calendar';
import { lengthOf } from '@/core/time';
import type { FinishedSession } from '@/domain/rows';
import {
  pickedSplit,
  splitRange,
  suggestedSplit,
  type Split,
} from '@/domain/sessions/editing/split';
import { actualSpan } from '@/domain/sessions/session';
import { useLocalClock } from '@/hooks/useClock';
import { useCategoryLook } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { timeText } from '@/i18n/times';
import { SpanLength } from './SpanLength';

interface SplitSheetProps {
  readonly record: FinishedSession;
  readonly onSplit: (split: Split) => void;
  readonly onClose: () => void;
}

/** For a timer that ran on through something else. */
export function SplitSheet({ record, onSplit, onClose }: SplitSheetProps): ReactNode {
  const { tw, slotColor } = useTheme();
  const local = useLocalClock();
  const [picked, setPicked] = useState<WallTime>();
  const [categoryId, setCategoryId] = useState(record.categoryId);
  const { start, end } = actualSpan(record);
  const suggested = suggestedSplit(record);
  const at = picked ? pickedSplit({ start, end }, picked, local.zone) : suggested;
  const parts = [
    { ...useCategoryLook(record.categoryId), span: at ? { start, end: at } : null },
    { ...useCategoryLook(categoryId), span: at ? { start: at, end } : null },
  ];
  const range = splitRange({ start, end });
  const limits = { first: timeText(range.start, local), last: timeText(range.end, local) };

  return (
    <Sheet
      title={t('split.title')}
      hint={record.unplanned ? undefined : t('split.hint')}
      onClose={onClose}
      footer={
        <Button
          label={t('split.confirm')}
          disabled={!at}
          onPress={() => at && onSplit({ at, categoryId })}
        />
      }
    >
      <Card style={tw`gap-2 py-3`}>
        <View style={tw`flex-row flex-wrap gap-3`}>
          {parts.map(({ name, span }, index) => (
            <SpanLength key={index} span={span} caption={name} />
          ))}
        </View>
        <View style={tw`h-2 flex-row gap-1`}>
          {parts.map(({ slot, span }, index) => (
            <View
              key={index}
              style={[
                tw`min-w-2 grow rounded-full bg-line`,
                span && { flexGrow: lengthOf(span), backgroundColor: slotColor(slot).fill },
              ]}
            />
          ))}
        </View>
      </Card>
      <WallTimeField
        label={t('split.at')}
        value={picked && !at ? picked : wallTimeOf(at ?? suggested, local.zone)}
        onChange={setPicked}
        hasDate={dayOf(start, local.zone) !== dayOf(end, local.zone)}
        error={at ? undefined : t('split.outOfRange', limits)}
      />
      <CategoryField
        label={t('split.secondCategory')}
        categoryId={categoryId}
        onChange={setCategoryId}
      />
    </Sheet>
  );
}
