import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Text } from '@/components/text/Text';
import type { Shift } from '@/domain/plan/restOfDay';
import { useApp } from '@/hooks/useApp';
import { useCategoryLook } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { acceptShift, dismissShift } from '@/state/shiftActions';
import { offerUndo } from '@/state/toastStore';

/** Offers to move today's plan after an overrun. It is a card, so it never stands before a drag. */
export function ShiftCard({ shift }: { readonly shift: Shift }): ReactNode {
  const { tw } = useTheme();
  const app = useApp();
  const { item, ms } = shift;
  const { name } = useCategoryLook(item.categoryId);
  const accept = (): void =>
    offerUndo(t('insights.shift.done', { duration: ms }), acceptShift(app, shift));

  return (
    <Card style={tw`gap-2 p-3`}>
      <View style={tw`px-1`}>
        <Text variant="row">{t('insights.shift.question', { duration: ms })}</Text>
        <Text variant="small">{t('insights.ranInto', { name, duration: ms })}</Text>
      </View>
      <ButtonRow>
        <Button
          kind="quiet"
          isCompact
          label={t('insights.shift.decline')}
          onPress={() => dismissShift(app, shift)}
        />
        <Button kind="tinted" isCompact label={t('insights.shift.accept')} onPress={accept} />
      </ButtonRow>
    </Card>
  );
}
