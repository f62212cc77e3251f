import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DateRange } from '@/domain/period';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { Icon } from '../Icon';
import { LiveText } from '../text/LiveText';
import { Text } from '../text/Text';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface PeriodPagerProps {
  readonly unit: DateRange['unit'];
  readonly title: string;
  readonly onStep: (step: 1 | -1) => void;
  /** Given while the period is not today's. */
  readonly onToday?: () => void;
  /** Given, the title is a button. */
  readonly onChoose?: () => void;
}

/** Ties each day to its month, so that a long range breaks at its dash. */
const unbroken = (title: string): string => title.replace(/(\d) /g, '$1\u00A0');

/** A period's name between two round arrows. */
export function PeriodPager({
  unit,
  title,
  onStep,
  onToday,
  onChoose,
}: PeriodPagerProps): ReactNode {
  const { tw } = useTheme();
  const name = { weight: 'bold', isTight: true, children: unbroken(title) } as const;
  return (
    <View style={tw`flex-row items-center gap-2`}>
      {unit !== 'all' && (
        <IconButton
          shape="round"
          icon="chevron-back"
          label={t(`period.previous.${unit}`)}
          onPress={() => onStep(-1)}
        />
      )}
      {onChoose ? (
        <Touchable
          aria-label={t('period.choose', { title })}
          haptic="tick"
          onPress={onChoose}
          style={tw`min-h-11 flex-1 flex-row items-center justify-center gap-1`}
        >
          <LiveText {...name} style={tw`shrink text-center`} />
          <Icon name="chevron-down" size={16} />
        </Touchable>
      ) : (
        <LiveText {...name} role="heading" aria-level={2} style={tw`flex-1 text-center`} />
      )}
      {onToday && (
        <Touchable
          aria-label={t('period.backToToday')}
          haptic="tick"
          onPress={onToday}
          style={tw`min-h-11 min-w-11 justify-center px-1`}
        >
          <Text variant="row" color="action" isTight>
            {t('common.today')}
          </Text>
        </Touchable>
      )}
      {unit !== 'all' && (
        <IconButton
          shape="round"
          icon="chevron-forward"
          label={t(`period.next.${unit}`)}
          onPress={() => onStep(1)}
        />
      )}
    </View>
  );
}
