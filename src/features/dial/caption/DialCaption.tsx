import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HEADER_HEIGHT } from '@/components/frame/ScreenHeader';
import { NameAndFacts } from '@/components/text/NameAndFacts';
import { Text } from '@/components/text/Text';
import { MINUTE } from '@/core/time';
import type { Aim } from '@/domain/dial/sweep';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { useIsLowScreen, useIsNarrowScreen } from '@/hooks/useScreenSize';
import { useTheme } from '@/hooks/useTheme';
import { lengthPhrase } from '@/i18n/durations';
import { dotted, t } from '@/i18n/strings';
import { timeAndDayText } from '@/i18n/times';
import { Forecast } from '../Forecast';
import type { SweepStore } from '../sweepGesture';
import { useAim } from '../useAim';
import { RestingCaption } from './RestingCaption';

function Hint({ text }: { readonly text: string }): ReactNode {
  return (
    <Text variant="small" isTight>
      {text}
    </Text>
  );
}

function AimCaption({ slot, durationMin }: Aim): ReactNode {
  const local = useLocalClock();
  const now = useThisMinute();
  const category = useData(({ categories }) => categories.active[slot]);
  const isNarrow = useIsNarrowScreen();
  const name = category?.name ?? t('common.slot', { slot });

  if (!durationMin) {
    return (
      <>
        <NameAndFacts variant="heading" isTight name={name} facts={t('dial.dragOn')} />
        <Hint text={t('dial.releaseToCancel')} />
      </>
    );
  }
  const time = timeAndDayText(now + durationMin * MINUTE, now, local);
  return (
    <>
      <NameAndFacts
        variant={isNarrow ? 'row' : 'heading'}
        weight="bold"
        isTight
        name={name}
        facts={dotted(lengthPhrase(durationMin * MINUTE), t('dial.ends', { time }))}
      />
      {category ? (
        <Forecast plan={{ categoryId: category.id, durationMin }}>
          <Hint text={t('dial.releaseToStart')} />
        </Forecast>
      ) : (
        <Hint text={t('dial.emptyRing')} />
      )}
    </>
  );
}

/**
 * The lines above the dial, where a finger never covers them. A low screen has room for one, so
 * there those of a drag lie over the header.
 */
export function DialCaption({ sweeps }: { readonly sweeps: SweepStore }): ReactNode {
  const { tw } = useTheme();
  const aim = useAim(sweeps);
  const isLow = useIsLowScreen();
  if (!aim) return <RestingCaption isOneLine={isLow} />;
  if (!isLow) return <AimCaption {...aim} />;
  return (
    <View style={[tw`absolute inset-0 items-center bg-page px-2 pt-3`, { top: -HEADER_HEIGHT }]}>
      <AimCaption {...aim} />
    </View>
  );
}
