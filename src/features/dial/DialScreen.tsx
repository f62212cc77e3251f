import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CategoriesButton } from '@/components/controls/CategoriesButton';
import { SettingsButton } from '@/components/controls/SettingsButton';
import { Screen } from '@/components/frame/Screen';
import { ScrollBody } from '@/components/frame/ScrollBody';
import { useApp } from '@/hooks/useApp';
import { useData } from '@/hooks/useData';
import { useDockHeight } from '@/hooks/useDockHeight';
import { useIsTyping } from '@/hooks/useIsTyping';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { DialCaption } from './caption/DialCaption';
import { Dial } from './Dial';
import { DialCard } from './DialCard';
import { explainEmptyRing } from './emptyRing';
import { SlotChips } from './SlotChips';
import { StartSheet } from './start/StartSheet';
import { StartersCard } from './StartersCard';
import { createSweepStore } from './sweepGesture';
import { TodayLists } from './TodayLists';
import { useDialLayout } from './useDialLayout';
import { useTodayTitle } from './useTodayTitle';

interface DialScreenProps {
  /** Shown under the starters, for someone whose records exist already. */
  readonly firstLaunchOffer: ReactNode;
}

export function DialScreen({ firstLaunchOffer }: DialScreenProps): ReactNode {
  const { tw } = useTheme();
  const title = useTodayTitle();
  const [sweeps] = useState(createSweepStore);
  const [categoryToStart, setCategoryToStart] = useState<string | null>(null);
  const [hasTriedRing, setHasTriedRing] = useState(false);

  const hasCategories = useData(({ categories }) => categories.all.length > 0);
  const isFirstLaunch =
    !useStore(useApp().hints, (hints) => hints.hasDeclinedStarters) && !hasCategories;
  const { size, listsWidth, hasCaption, hasOneRow } = useDialLayout(isFirstLaunch);
  const dockHeight = useDockHeight({ hasPill: false });
  const isNaming = useIsTyping() && isFirstLaunch;

  return (
    <Screen
      title={isFirstLaunch ? t('common.appName') : title}
      isWide={listsWidth > 0}
      actions={
        <>
          <CategoriesButton />
          <SettingsButton />
        </>
      }
    >
      <View style={[tw`flex-1 flex-row`, !isNaming && { marginBottom: dockHeight }]}>
        <View style={tw`flex-1`}>
          {!isNaming && (
            <>
              {hasCaption && <DialCaption sweeps={sweeps} />}
              <Dial
                size={size}
                sweeps={sweeps}
                onTapCategory={setCategoryToStart}
                onEmptyRing={isFirstLaunch ? () => setHasTriedRing(true) : explainEmptyRing}
              />
            </>
          )}
          <ScrollBody
            alwaysBounceVertical={false}
            contentContainerStyle={tw.style('gap-2 pb-2', hasOneRow ? 'pt-0' : 'pt-2')}
          >
            {isFirstLaunch ? (
              <>
                <StartersCard isNeeded={hasTriedRing} />
                <View style={tw`flex-row flex-wrap justify-center gap-x-6`}>
                  {firstLaunchOffer}
                </View>
              </>
            ) : (
              <>
                <SlotChips isOneRow={hasOneRow} onChoose={setCategoryToStart} />
                <DialCard />
              </>
            )}
          </ScrollBody>
        </View>
        {listsWidth > 0 && (
          <View style={{ width: listsWidth }}>
            <ScrollBody covered={0}>
              <TodayLists />
            </ScrollBody>
          </View>
        )}
      </View>
      {categoryToStart && (
        <StartSheet firstCategoryId={categoryToStart} onClose={() => setCategoryToStart(null)} />
      )}
    </Screen>
  );
}
