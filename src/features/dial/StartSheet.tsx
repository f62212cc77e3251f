import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/controls/Button';
import { CategoryField } from '@/components/fields/CategoryField';
import { DurationField } from '@/components/fields/DurationField';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/text/Text';
import { MINUTE } from '@/core/time';
import { useApp } from '@/hooks/useApp';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useDurationDraft } from '@/hooks/useDurationDraft';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { timeAndDayText } from '@/i18n/times';
import { Forecast } from './Forecast';
import { startFromDial } from './startFromDial';

const FIRST_LENGTH_MIN = 30;

interface StartSheetProps {
  readonly firstCategoryId: string;
  readonly onClose: () => void;
}

export function StartSheet({ firstCategoryId, onClose }: StartSheetProps): ReactNode {
  const { tw } = useTheme();
  const app = useApp();
  const local = useLocalClock();
  const now = useThisMinute();
  const [categoryId, setCategoryId] = useState(firstCategoryId);
  const lastLengthMin = useStore(app.hints, (hints) => hints.lastLengthMin[categoryId]);
  const duration = useDurationDraft(lastLengthMin ?? FIRST_LENGTH_MIN);

  function start(): void {
    const durationMin = duration.submit();
    if (!durationMin) return;
    onClose();
    startFromDial(app, { categoryId, durationMin });
  }

  return (
    <Sheet
      title={t('dial.startTitle')}
      onClose={onClose}
      footer={
        <>
          {duration.minutes && (
            <View>
              <Text variant="row" style={tw`text-center`}>
                {t('dial.startEnds', {
                  time: timeAndDayText(now + duration.minutes * MINUTE, now, local),
                })}
              </Text>
              <Forecast plan={{ categoryId, durationMin: duration.minutes }} />
            </View>
          )}
          <Button icon="play" label={t('dial.start')} onPress={start} />
        </>
      }
    >
      <DurationField {...duration.field} suggestedMin={lastLengthMin} onSubmit={start} />
      <CategoryField categoryId={categoryId} onChange={setCategoryId} />
    </Sheet>
  );
}
