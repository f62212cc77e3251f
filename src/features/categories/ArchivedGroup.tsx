import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { GroupLabel } from '@/components/GroupLabel';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useApp } from '@/hooks/useApp';
import { useData } from '@/hooks/useData';
import { t } from '@/i18n/strings';
import { bringBackCategory } from '@/state/categoryActions';

export function ArchivedGroup(): ReactNode {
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
              <Button
                kind="tinted"
                isCompact
                label={t('categories.bringBack')}
                aria-label={t('categories.bringBackSpoken', { name: category.name })}
                onPress={() => bringBackCategory(app, category)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
