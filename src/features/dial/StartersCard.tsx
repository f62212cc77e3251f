import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { FieldError } from '@/components/fields/FieldError';
import { TextBox } from '@/components/fields/TextBox';
import { SlotBadge } from '@/components/SlotBadge';
import { Text, TIGHT_SCALE } from '@/components/text/Text';
import { checkName, type CategoryDraft, type NameProblem } from '@/domain/categories/category';
import type { Slot } from '@/domain/limits';
import { useApp } from '@/hooks/useApp';
import { useTheme } from '@/hooks/useTheme';
import { starters } from '@/i18n/starters';
import { t } from '@/i18n/strings';
import { saveCategory } from '@/state/categoryActions';

interface Fault {
  readonly slot: Slot;
  readonly problem: NameProblem;
}

const faultsIn = (drafts: readonly CategoryDraft[]): Fault[] =>
  drafts.flatMap(({ name, slot }, index) => {
    const checked = checkName(name, drafts.slice(0, index));
    return checked.ok ? [] : { slot, problem: checked.problem };
  });

/** The first launch's three suggested categories. A name that is cleared is left out. */
export function StartersCard(): ReactNode {
  const { tw } = useTheme();
  const app = useApp();
  const [drafts, setDrafts] = useState(starters);
  const [fault, setFault] = useState<Fault>();

  function rename(slot: Slot, name: string): void {
    setDrafts(drafts.map((draft) => (draft.slot === slot ? { slot, name } : draft)));
    setFault(undefined);
  }

  function confirm(): void {
    const named = drafts.filter(({ name }) => name.trim());
    const [first] = faultsIn(named.length > 0 ? named : drafts);
    if (first) setFault(first);
    else named.forEach((draft) => saveCategory(app, draft));
  }

  return (
    <Card style={tw`gap-3`}>
      <View>
        <Text variant="heading" role="heading" aria-level={2}>
          {t('starters.title')}
        </Text>
        <Text variant="small">{t('starters.hint')}</Text>
      </View>
      <View style={tw`flex-row gap-1.5`}>
        {drafts.map(({ slot, name }) => (
          <View key={slot} style={tw`flex-1 justify-center`}>
            <TextBox
              label={t('starters.name', { slot })}
              value={name}
              onChangeText={(typed) => rename(slot, typed)}
              isInvalid={fault?.slot === slot}
              weight="semibold"
              returnKeyType="done"
              maxFontSizeMultiplier={TIGHT_SCALE}
              selectTextOnFocus
              style={tw`pl-8 pr-1`}
            />
            <View pointerEvents="none" style={tw`absolute left-2`}>
              <SlotBadge slot={slot} size={20} />
            </View>
          </View>
        ))}
      </View>
      <FieldError text={fault && t(`field.name.${fault.problem}`)} />
      <ButtonRow>
        <Button
          kind="quiet"
          label={t('common.notNow')}
          onPress={() => app.hints.setState({ hasDeclinedStarters: true })}
        />
        <Button label={t('starters.confirm')} onPress={confirm} />
      </ButtonRow>
    </Card>
  );
}
