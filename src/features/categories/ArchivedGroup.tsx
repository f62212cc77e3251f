import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { GroupLabel } from '@/components/GroupLabel';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useApp } from '@/hooks/useApp';
import { useData } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { bringBackCategory } from '@/state/actions/categoryActions';
import type { CategoryTarget } from './CategorySheet';

interface ArchivedGroupProps {
  readonly onEdit: (target: CategoryTarget) => void;
}

export function ArchivedGroup({ onEdit }: ArchivedGroupProps): ReactNode {
  const { tw } = useTheme();
  const app = useApp();
  const archived = useData(({ categories }) => categories.all).filter(
    (category) => category.archived,
  );
  if (archived.length === 0) return null;
  return (
    <>
      <GroupLabel title={t('categories.archived')} />
      <RowGroup>
        {archived.map((category) => (
          <ListRow
            key={category.id}
            title={category.name}
            detail={t(`categories.ring.${category.slot}`)}
            control={
              <View style={tw`flex-row items-center`}>
                <Button
                  kind="tinted"
                  isCompact
                  label={t('categories.bringBack')}
                  aria-label={t('categories.bringBackSpoken', { name: category.name })}
                  onPress={() => bringBackCategory(app, category)}
                />
                <IconButton
                  shape="bare"
                  icon="create-outline"
                  label={t('categories.edit', { name: category.name })}
                  onPress={() => onEdit(category)}
                />
              </View>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
