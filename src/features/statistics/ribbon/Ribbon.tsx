import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from '@/components/text/Text';
import type { Day } from '@/core/days';
import { sum } from '@/core/numbers';
import { lengthOf } from '@/core/time';
import type { RibbonDay } from '@/domain/statistics/ribbon';
import { openRecord } from '@/flows/navigation';
import { useApp } from '@/hooks/useApp';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useTheme } from '@/hooks/useTheme';
import { shortWeekdayText, weekdayAndNumberText, weekdayText } from '@/i18n/dates';
import { spokenDuration } from '@/i18n/durations';
import { spokenList, t } from '@/i18n/strings';
import { addInGapAt } from './addInGap';
import { HourAxis } from './HourAxis';
import { RibbonDrawing, type RibbonDrawingProps } from './RibbonDrawing';
import { ribbonLayout, ribbonTarget, TRACK_MARGIN } from './ribbonLayout';

/** A finger that moves farther is scrolling. */
const TAP_SLOP = 10;

function spokenDay({ day, lived }: RibbonDay): string {
  const total = lived.length > 0 ? spokenDuration(sum(lived.map(lengthOf))) : t('ribbon.nothing');
  return t('common.labelled', { label: weekdayText(day), value: total }).spoken;
}

interface RibbonProps extends RibbonDrawingProps {
  readonly markedDay: Day;
}

export function Ribbon({ days, categories, showsPlan, markedDay }: RibbonProps): ReactNode {
  const app = useApp();
  const { tw } = useTheme();
  // A phone keeps a drawing's percentage sizes through a rotation, unless it is made anew.
  const windowWidth = useWindowDimensions().width;
  const isAccidentalTap = useDoubleTapGuard();
  const [width, setWidth] = useState(0);
  const { trackTop, rowHeight } = ribbonLayout(showsPlan);

  const tap = useMemo(
    () =>
      Gesture.Tap()
        .withTestId('ribbon-tap')
        .runOnJS(true)
        .enabled(width > 0)
        .maxDistance(TAP_SLOP)
        .onEnd((touch, isReleased) => {
          if (!isReleased || isAccidentalTap({ pageX: touch.absoluteX, pageY: touch.absoluteY }))
            return;
          const { block, time } = ribbonTarget(days, touch, { trackTop, rowHeight, width });
          if (block) openRecord(block.id);
          else if (time) addInGapAt(app, time);
        }),
    [app, days, trackTop, rowHeight, width, isAccidentalTap],
  );

  return (
    <View style={tw`flex-row gap-2`}>
      <View aria-hidden style={tw`min-w-11`}>
        {days.map(({ day }) => (
          <View
            key={day}
            style={[tw`justify-center`, { height: rowHeight, paddingTop: trackTop - TRACK_MARGIN }]}
          >
            <Text
              variant="small"
              isTight
              {...(day === markedDay && { weight: 'bold', color: 'action' })}
            >
              {weekdayAndNumberText(day, shortWeekdayText)}
            </Text>
          </View>
        ))}
      </View>
      <View style={tw`flex-1`}>
        <GestureDetector gesture={tap}>
          <View
            accessible
            role="img"
            aria-label={t('ribbon.summary', { days: spokenList(...days.map(spokenDay)) })}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            {/* Native SVG keeps the sizes that it worked out from percentages across a rotation. */}
            <RibbonDrawing
              key={windowWidth}
              days={days}
              categories={categories}
              showsPlan={showsPlan}
            />
          </View>
        </GestureDetector>
        <HourAxis />
      </View>
    </View>
  );
}
