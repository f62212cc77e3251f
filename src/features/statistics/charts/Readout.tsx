import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/text/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { shown, type Words } from '@/i18n/phrase';
import { spokenList } from '@/i18n/strings';

export interface ReadoutProps {
  readonly title: Words;
  readonly detail: Words;
  readonly onOpen?: () => void;
}

/** The two lines above a chart, which say what was tapped and lead to it. */
export function Readout({ title, detail, onOpen }: ReadoutProps): ReactNode {
  const { tw } = useTheme();
  const label = spokenList(title, detail);
  useAnnouncement(onOpen && label);
  const lines = {
    'aria-label': label,
    style: tw`-mt-1 min-h-11 flex-row items-center gap-2`,
    children: (
      <>
        <View style={tw`flex-1`}>
          <Text variant="row" color={onOpen ? 'action' : 'ink'}>
            {shown(title)}
          </Text>
          <Text variant="small">{shown(detail)}</Text>
        </View>
        {onOpen && <Icon name="chevron-forward" size={18} color="action" />}
      </>
    ),
  };
  return onOpen ? (
    <Touchable onPress={onOpen} {...lines} />
  ) : (
    <View accessible role="group" {...lines} />
  );
}
