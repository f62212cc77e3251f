import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { DialTabActions } from '@/components/controls/DialTabActions';
import { AfterTheRest } from '@/components/frame/AfterTheRest';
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
import { createSheets, DialSheets } from './DialSheets';
import { explainEmptyRing } from './emptyRing';
import { SlotChips } from './SlotChips';
import { StartersCard } from './StartersCard';
import { createSweepStore } from './sweepGesture';
import { TodayLists } from './TodayLists';
import { useDialLayout } from './useDialLayout';
import { useTodayTitle } from './useTodayTitle';
import { WhileIdle } from './WhileIdle';

interface DialScreenProps {
  /** Shown under the starters, for someone whose records exist already. */
  readonly firstLaunchOffer: ReactNode;
}

export function DialScreen({ firstLaunchOffer }: DialScreenProps): ReactNode {
  const { tw } = useTheme();
  const { data, hints } = useApp();
  const title = useTodayTitle();
  const [sweeps] = useState(createSweepStore);
  const [sheets] = useState(createSheets);
  const [hasTriedRing, setHasTriedRing] = useState(false);

  // A timer can also start elsewhere, as by sync, during a drag or behind a sheet.
  useEffect(
    () =>
      data.subscribe(({ sessions }) => {
        if (!sessions.running) return;
        sweeps.setState(null);
        sheets.close();
      }),
    [data, sweeps, sheets],
  );

  const hasCategories = useData(({ categories }) => categories.all.length > 0);
  const isFirstLaunch = !useStore(hints, (state) => state.hasDeclinedStarters) && !hasCategories;
  const { size, listsWidth, captionHeight, hasOneRow } = useDialLayout(isFirstLaunch);
  const dockHeight = useDockHeight({ hasPill: false });
  const isNaming = useIsTyping() && isFirstLaunch;

  return (
    <Screen
      title={isFirstLaunch ? t('common.appName') : title}
      isWide={listsWidth > 0}
      actions={<DialTabActions />}
    >
      <View style={[tw`flex-1 flex-row`, !isNaming && { marginBottom: dockHeight }]}>
        <View style={tw`flex-1`}>
          {!isNaming && (
            <>
              {captionHeight > 0 && (
                <View style={[tw`items-center px-2`, { height: captionHeight }]}>
                  <WhileIdle>
                    <DialCaption sweeps={sweeps} />
                  </WhileIdle>
                </View>
              )}
              <Dial
                size={size}
                sweeps={sweeps}
                onTapCategory={sheets.start}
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
                <View style={tw`flex-row flex-wrap gap-x-3`}>{firstLaunchOffer}</View>
              </>
            ) : (
              <>
                <SlotChips
                  isOneRow={hasOneRow}
                  onChoose={sheets.start}
                  onChangeRing={sheets.changeRing}
                />
                <WhileIdle>
                  <AfterTheRest>
                    <DialCard />
                  </AfterTheRest>
                </WhileIdle>
              </>
            )}
          </ScrollBody>
        </View>
        {listsWidth > 0 && (
          <View style={{ width: listsWidth }}>
            <ScrollBody covered={0}>
              <WhileIdle>
                <TodayLists />
              </WhileIdle>
            </ScrollBody>
          </View>
        )}
      </View>
      <DialSheets {...sheets} />
    </Screen>
  );
}
