import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/controls/Chip';
import { ChipGroup } from '@/components/controls/ChipGroup';
import { EarlierStartChip } from '@/components/controls/EarlierStartChip';
import { LinkButton } from '@/components/controls/LinkButton';
import { CategoryField } from '@/components/fields/CategoryField';
import { DurationField } from '@/components/fields/DurationField';
import { Field } from '@/components/fields/Field';
import { NoteField } from '@/components/fields/NoteField';
import { usePlanWords } from '@/hooks/usePlanWords';
import { useTheme } from '@/hooks/useTheme';
import { shown, spoken } from '@/i18n/phrase';
import { t } from '@/i18n/strings';
import type { StartDraft } from './useStartDraft';

interface StartFieldsProps {
  readonly draft: StartDraft;
  readonly onSubmit: () => void;
  readonly onChooseNext: () => void;
}

export function StartFields({ draft, onSubmit, onChooseNext }: StartFieldsProps): ReactNode {
  const { tw } = useTheme();
  const { category, duration, earlier, note } = draft;
  const next = usePlanWords('then.named', draft.next.value) ?? t('then.choose');
  return (
    <>
      <DurationField {...duration.field} suggestedMin={draft.lastLengthMin} onSubmit={onSubmit} />
      {earlier.offered.length > 0 && (
        <Field label={t('start.from')}>
          <ChipGroup label={t('start.from')}>
            <Chip
              label={t('start.now')}
              isSelected={!earlier.value}
              onPress={() => earlier.onChange(null)}
            />
            {earlier.offered.map((offer) => (
              <EarlierStartChip
                key={offer.back}
                {...offer}
                isSelected={offer.back === earlier.value?.back}
                onPress={() => earlier.onChange(offer)}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
      <CategoryField categoryId={category.value} onChange={category.onChange} />
      {note.value !== null && (
        <NoteField categoryId={category.value} {...note} value={note.value} />
      )}
      <View style={tw`-mt-3 flex-row flex-wrap gap-x-6`}>
        {note.value === null && (
          <LinkButton
            icon="create-outline"
            label={t('note.add')}
            onPress={() => note.onChange('')}
          />
        )}
        <LinkButton
          icon="play-skip-forward-outline"
          label={shown(next)}
          aria-label={spoken(next)}
          onPress={onChooseNext}
        />
      </View>
    </>
  );
}
