import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/text/Text';
import { clamp } from '@/core/numbers';
import { widthInDigits } from '@/core/text';
import { useTheme } from '@/hooks/useTheme';
import { shown, spoken, type Words } from '@/i18n/phrase';
import { dotted, t } from '@/i18n/strings';

const SIZE = { usual: 24, least: 15, perCharacter: 0.52 };
/** What the page's margins and a tile's padding take from half of the window. */
const AROUND_FIGURE = 44;

interface FigureProps {
  readonly label?: string;
  readonly value: Words;
  readonly remark?: Words | false;
  readonly testID?: string;
}

/** A large figure over its small print, read out as one. */
export function Figure({ label, value, remark, testID }: FigureProps): ReactNode {
  const { tw } = useTheme();
  // A year's "3788 h 18 m" stays on one line.
  const room = useWindowDimensions().width / 2 - AROUND_FIGURE;
  const fitting = Math.floor(room / SIZE.perCharacter / widthInDigits(shown(value)));
  return (
    <View
      accessible
      role="group"
      aria-label={spoken(dotted(label ? t('common.labelled', { label, value }) : value, remark))}
      style={tw`grow`}
    >
      <Text
        variant="figure"
        testID={testID}
        style={{ fontSize: clamp(fitting, SIZE.least, SIZE.usual) }}
      >
        {shown(value)}
      </Text>
      <View style={tw`flex-row flex-wrap gap-x-1.5`}>
        {label ? (
          <Text variant="small" weight="semibold" color="ink">
            {label}
          </Text>
        ) : null}
        {remark && (
          <Text variant="small" style={tw`shrink`}>
            {shown(remark)}
          </Text>
        )}
      </View>
    </View>
  );
}
