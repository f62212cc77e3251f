import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { FieldError } from '@/components/fields/FieldError';
import { TextBox } from '@/components/fields/TextBox';
import { SlotBadge } from '@/components/SlotBadge';
import { LiveText } from '@/components/text/LiveText';
import { Text, TIGHT_SCALE } from '@/components/text/Text';
import { checkName, type CategoryDraft, type NameProblem } from '@/domain/categories/category';
import type { Slot } from '@/domain/limits';
import { useApp } from '@/hooks/useApp';
import { useTheme } from '@/hooks/useTheme';
import { starters } from '@/i18n/starters';
import { t } from '@/i18n/strings';
import { saveCategory } from '@/state/actions/categoryActions';

interface Fault {
  readonly slot: Slot;
  readonly problem: NameProblem;
}

const faultsIn = (drafts: readonly CategoryDraft[]): Fault[] =>
  drafts.flatMap(({ name, slot }, index) => {
    const checked = checkName(name, drafts.slice(0, index));
    return checked.ok ? [] : { slot, problem: checked.problem };
  });

interface NameBoxProps extends CategoryDraft {
  readonly isInvalid: boolean;
  readonly onChange: (name: string) => void;
}

function NameBox({ slot, name, isInvalid, onChange }: NameBoxProps): ReactNode {
  const { tw } = useTheme();
  const type = { weight: 'semibold', maxFontSizeMultiplier: TIGHT_SCALE } as const;
  return (
    <View style={tw`min-h-11 min-w-16 max-w-full grow justify-center`}>
      {/* An input does not grow with its text, so this unseen copy makes the room. */}
      <Text aria-hidden numberOfLines={1} style={tw`pl-7 pr-1 opacity-0`} {...type}>
        {name}
      </Text>
      <TextBox
        label={t('starters.name', { slot })}
        value={name}
        onChangeText={onChange}
        isInvalid={isInvalid}
        returnKeyType="done"
        selectTextOnFocus
        style={tw`absolute h-full min-h-11 w-full py-0 pl-7 pr-0`}
        {...type}
      />
      <View pointerEvents="none" style={tw`absolute left-1.5`}>
        <SlotBadge slot={slot} size={18} />
      </View>
    </View>
  );
}

interface StartersCardProps {
  /** The user has tried a ring, which needs these first. */
  readonly isNeeded: boolean;
}

/** The first launch's three suggested categories. A name that is cleared is left out. */
export function StartersCard({ isNeeded }: StartersCardProps): ReactNode {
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
    <Card style={tw.style('gap-2 px-3 py-2.5', isNeeded && 'border-action')}>
      <View>
        <Text variant="heading" role="heading" aria-level={2}>
          {t('starters.title')}
        </Text>
        <LiveText variant="small" {...(isNeeded && { color: 'action', weight: 'bold' })}>
          {t(isNeeded ? 'starters.needed' : 'starters.hint')}
        </LiveText>
      </View>
      <View style={tw`flex-row flex-wrap gap-1`}>
        {drafts.map(({ slot, name }) => (
          <NameBox
            key={slot}
            slot={slot}
            name={name}
            isInvalid={fault?.slot === slot}
            onChange={(typed) => rename(slot, typed)}
          />
        ))}
      </View>
      <FieldError text={fault && t(`field.name.${fault.problem}`)} />
      <ButtonRow>
        <Button
          kind="quiet"
          isCompact
          label={t('common.notNow')}
          onPress={() => app.hints.setState({ hasDeclinedStarters: true })}
        />
        <Button isCompact label={t('starters.confirm')} onPress={confirm} />
      </ButtonRow>
    </Card>
  );
}
