import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { CategoriesButton } from '@/components/controls/CategoriesButton';
import { SettingsButton } from '@/components/controls/SettingsButton';
import { Screen } from '@/components/frame/Screen';
import { ScrollBody } from '@/components/frame/ScrollBody';
import { isDue } from '@/domain/plan/planItem';
import { comingItems } from '@/domain/plan/restOfDay';
import { useApp } from '@/hooks/useApp';
import { useClock, useToday } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { useDataNow } from '@/hooks/useDataNow';
import { useDockHeight } from '@/hooks/useDockHeight';
import { useIsTyping } from '@/hooks/useIsTyping';
import { useTheme } from '@/hooks/useTheme';
import { dayNumberText, weekdayText } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { Dial } from './Dial';
import { DialCaption } from './DialCaption';
import { NextItemCard } from './NextItemCard';
import { ShiftCard } from './ShiftCard';
import { SlotChips } from './SlotChips';
import { StartersCard } from './StartersCard';
import { StartSheet } from './StartSheet';
import { createSweepStore } from './sweepGesture';
import { useDialSize } from './useDialSize';
import { useShiftOffer } from './useShiftOffer';

const ROOM_BELOW = { starters: 220, shift: 130, chips: 76 };

interface DialScreenProps {
  /** Shown under the starters, for someone whose records exist already. */
  readonly firstLaunchOffer: ReactNode;
}

export function DialScreen({ firstLaunchOffer }: DialScreenProps): ReactNode {
  const { tw } = useTheme();
  const today = useToday();
  const [sweeps] = useState(createSweepStore);
  const [categoryToStart, setCategoryToStart] = useState<string | null>(null);

  const hasCategories = useData(({ categories }) => categories.all.length > 0);
  const isFirstLaunch =
    !useStore(useApp().hints, (hints) => hints.hasDeclinedStarters) && !hasCategories;
  const shift = useShiftOffer();
  const [nextItem] = useDataNow(comingItems);
  const isNextDue = useClock((now) => nextItem && isDue(nextItem, now));
  const size = useDialSize(ROOM_BELOW[isFirstLaunch ? 'starters' : shift ? 'shift' : 'chips']);
  const isNaming = useIsTyping() && isFirstLaunch;

  return (
    <Screen
      title={isFirstLaunch ? t('common.appName') : `${weekdayText(today)} ${dayNumberText(today)}`}
      actions={
        <>
          <CategoriesButton />
          <SettingsButton />
        </>
      }
    >
      {!isNaming && (
        <>
          <DialCaption sweeps={sweeps} />
          <Dial size={size} sweeps={sweeps} onTapCategory={setCategoryToStart} />
        </>
      )}
      <ScrollBody
        covered={useDockHeight({ hasPill: false })}
        contentContainerStyle={tw`gap-3 pt-2`}
      >
        {shift && <ShiftCard shift={shift} />}
        {nextItem && isNextDue && <NextItemCard item={nextItem} />}
        {isFirstLaunch ? <StartersCard /> : <SlotChips onChoose={setCategoryToStart} />}
        {isFirstLaunch && firstLaunchOffer}
        {nextItem && !isNextDue && <NextItemCard item={nextItem} />}
      </ScrollBody>
      {categoryToStart && (
        <StartSheet firstCategoryId={categoryToStart} onClose={() => setCategoryToStart(null)} />
      )}
    </Screen>
  );
}
