import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/controls/Chip';
import { ChipGroup } from '@/components/controls/ChipGroup';
import { TextField } from '@/components/fields/TextField';
import { Notice } from '@/components/Notice';
import { isSameName, type NameProblem } from '@/domain/categories/category';
import { useTheme } from '@/hooks/useTheme';
import { starters } from '@/i18n/starters';
import { t } from '@/i18n/strings';

export interface FirstCategoryFieldProps {
  readonly name: string;
  readonly problem?: NameProblem;
  readonly onChange: (name: string) => void;
}

/** Names a category on the spot, so that nobody leaves a half-filled form to make one. */
export function FirstCategoryField({
  name,
  problem,
  onChange,
}: FirstCategoryFieldProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-3`}>
      <Notice tone="action" text={t('plan.noCategory')} />
      <TextField
        label={t('common.category')}
        error={problem && t(`field.name.${problem}`)}
        value={name}
        onChangeText={onChange}
        returnKeyType="done"
      />
      <ChipGroup label={t('plan.suggestions')}>
        {starters().map(({ name: suggestion }) => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={isSameName(suggestion, name)}
            onPress={() => onChange(suggestion)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
