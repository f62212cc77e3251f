import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { CategoriesButton } from '@/components/CategoriesButton';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SettingsButton } from '@/components/SettingsButton';
import { useApp } from '@/hooks/useApp';
import { useToday } from '@/hooks/useClock';
import { useDockHeight } from '@/hooks/useDockHeight';
import { useIsTyping } from '@/hooks/useIsTyping';
import { useRecords } from '@/hooks/useRecords';
import { useTheme } from '@/hooks/useTheme';
import { dayNumberText, weekdayText } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { Dial } from './Dial';
import { DialCaption } from './DialCaption';
import { SlotChips } from './SlotChips';
import { StartersCard } from './StartersCard';
import { StartSheet } from './StartSheet';
import { createSweepStore } from './sweepGesture';
import { useDialSize } from './useDialSize';

const ROOM_BELOW = { starters: 230, chips: 60 };

export function DialScreen(): ReactNode {
  const { tw } = useTheme();
  const today = useToday();
  const [sweeps] = useState(createSweepStore);
  const [categoryToStart, setCategoryToStart] = useState<string | null>(null);

  const hasCategories = useRecords(({ categories }) => categories.all.length > 0);
  const isFirstLaunch =
    !useStore(useApp().hints, (hints) => hints.hasDeclinedStarters) && !hasCategories;
  const size = useDialSize(isFirstLaunch ? ROOM_BELOW.starters : ROOM_BELOW.chips);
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
        {isFirstLaunch ? <StartersCard /> : <SlotChips onChoose={setCategoryToStart} />}
      </ScrollBody>
      {categoryToStart && (
        <StartSheet firstCategoryId={categoryToStart} onClose={() => setCategoryToStart(null)} />
      )}
    </Screen>
  );
}
