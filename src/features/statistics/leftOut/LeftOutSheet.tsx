import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Toggle } from '@/components/controls/Toggle';
import { Sheet } from '@/components/overlays/Sheet';
import { RowGroup } from '@/components/RowGroup';
import { SlotBadge } from '@/components/SlotBadge';
import { Text } from '@/components/text/Text';
import { inRingOrder } from '@/domain/categories/category';
import { useApp } from '@/hooks/useApp';
import { useData } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { useLeftOutIds } from './useLeftOut';

export function LeftOutSheet({ onClose }: { readonly onClose: () => void }): ReactNode {
  const { tw } = useTheme();
  const { hints } = useApp();
  const ids = useLeftOutIds();
  const categories = inRingOrder(useData((data) => data.categories.all));
  const setShown = (id: string, isShown: boolean): void =>
    hints.setState({ leftOutIds: isShown ? ids.filter((each) => each !== id) : [...ids, id] });

  return (
    <Sheet
      title={t('leftOut.title')}
      hint={t('leftOut.hint')}
      onClose={onClose}
      footer={<Button label={t('leftOut.done')} onPress={onClose} />}
    >
      <RowGroup>
        {categories.map(({ id, name, slot }) => (
          <View key={id} style={tw`min-h-13 flex-row items-center gap-3 pl-4 pr-3`}>
            <SlotBadge slot={slot} />
            <Text variant="row" aria-hidden style={tw`flex-1 py-2`}>
              {name}
            </Text>
            <Toggle label={name} isOn={!ids.includes(id)} onChange={(isOn) => setShown(id, isOn)} />
          </View>
        ))}
      </RowGroup>
    </Sheet>
  );
}
