import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { CategoryChip } from '@/components/controls/CategoryChip';
import { Chip } from '@/components/controls/Chip';
import { ChipGroup } from '@/components/controls/ChipGroup';
import { TextBox } from '@/components/fields/TextBox';
import { inRingOrder } from '@/domain/categories/category';
import type { FinishedSession } from '@/domain/rows';
import type { RecordSearch } from '@/domain/sessions/recordSearch';
import { useData } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { FoundTotal } from './FoundTotal';

interface SearchFieldsProps {
  readonly search: RecordSearch;
  readonly onChange: (search: RecordSearch) => void;
}

const SearchFields = memo(function SearchFields({
  search,
  onChange,
}: SearchFieldsProps): ReactNode {
  const { tw } = useTheme();
  const { all, byId } = useData((data) => data.categories);
  const chosenId = search.categoryId && byId.get(search.categoryId)?.id;

  return (
    <>
      <View style={tw`px-4`}>
        <TextBox
          label={t('history.searchNotes')}
          placeholder={t('history.searchNotes')}
          value={search.text}
          onChangeText={(text) => onChange({ ...search, text })}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`px-4`}
      >
        <ChipGroup label={t('common.category')}>
          <Chip
            label={t('history.allCategories')}
            isSelected={!chosenId}
            onPress={() => onChange({ text: search.text })}
          />
          {inRingOrder(all).map((category) => (
            <CategoryChip
              key={category.id}
              category={category}
              isSelected={category.id === chosenId}
              onPress={() => onChange({ ...search, categoryId: category.id })}
            />
          ))}
        </ChipGroup>
      </ScrollView>
    </>
  );
});

interface SearchPanelProps extends SearchFieldsProps {
  /** Left out while nothing narrows the list. */
  readonly found?: readonly FinishedSession[];
}

export function SearchPanel({ found, ...fields }: SearchPanelProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2 py-2`}>
      <SearchFields {...fields} />
      <FoundTotal found={found} />
    </View>
  );
}
