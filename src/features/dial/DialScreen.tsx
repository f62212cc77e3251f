import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { CategoriesButton } from '@/components/controls/CategoriesButton';
import { SettingsButton } from '@/components/controls/SettingsButton';
import { Screen } from '@/components/frame/Screen';
import { ScrollBody } from '@/components/frame/ScrollBody';
import { useApp } from '@/hooks/useApp';
import { useToday } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { useDockHeight } from '@/hooks/useDockHeight';
import { useIsTyping } from '@/hooks/useIsTyping';
import { useTheme } from '@/hooks/useTheme';
import { weekdayAndNumberText } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { Dial } from './Dial';
import { DialCaption } from './DialCaption';
import { DialCard } from './DialCard';
import { SlotChips } from './SlotChips';
import { StartersCard } from './StartersCard';
import { StartSheet } from './StartSheet';
import { createSweepStore } from './sweepGesture';
import { useDialSize } from './useDialSize';

const ROOM_BELOW = { starters: 220, chips: 76 };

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
  const size = useDialSize(ROOM_BELOW[isFirstLaunch ? 'starters' : 'chips']);
  const isNaming = useIsTyping() && isFirstLaunch;

  return (
    <Screen
      title={isFirstLaunch ? t('common.appName') : weekdayAndNumberText(today)}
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
        {isFirstLaunch && firstLaunchOffer}
        <DialCard />
      </ScrollBody>
      {categoryToStart && (
        <StartSheet firstCategoryId={categoryToStart} onClose={() => setCategoryToStart(null)} />
      )}
    </Screen>
  );
}
