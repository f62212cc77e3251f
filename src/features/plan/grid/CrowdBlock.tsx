import type { ReactNode } from 'react';
import { Touchable } from '@/components/controls/Touchable';
import { Text } from '@/components/text/Text';
import type { Day } from '@/core/days';
import type { Crowd } from '@/domain/plan/planLayout';
import { useTheme } from '@/hooks/useTheme';
import { weekdayText } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { frameOf } from './geometry';

interface CrowdBlockProps extends Crowd {
  readonly day: Day;
  readonly columnWidth: number;
  readonly onZoom: (day: Day) => void;
}

/** Counts the items that have no room side by side. A tap gives their day the whole grid. */
export function CrowdBlock({
  count,
  day,
  columnWidth,
  onZoom,
  ...place
}: CrowdBlockProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={t('plan.crowd', { count, day: weekdayText(day) })}
      haptic="tick"
      onPress={() => onZoom(day)}
      style={[tw`absolute justify-center rounded-small bg-line`, frameOf(place, columnWidth)]}
    >
      <Text
        weight="bold"
        allowFontScaling={false}
        style={tw`text-center text-[10px] leading-[11px]`}
      >
        {`+${count}`}
      </Text>
    </Touchable>
  );
}
