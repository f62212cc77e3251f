import type { ReactNode } from 'react';
import { Chip } from '@/components/controls/Chip';
import { ChipGroup } from '@/components/controls/ChipGroup';
import { Field } from '@/components/fields/Field';
import { Text } from '@/components/text/Text';
import { isRequired, rolesToPick, suits, withPick } from '@/domain/tables/pickedColumns';
import type { Column, PickedColumns } from '@/domain/tables/tableReading';
import { t } from '@/i18n/strings';

interface ColumnFieldsProps {
  readonly columns: readonly Column[];
  readonly picked: PickedColumns;
  readonly onChange: (picked: PickedColumns) => void;
}

/** A field for each part of a record, which offers only the columns that could hold it. */
export function ColumnFields({ columns, picked, onChange }: ColumnFieldsProps): ReactNode {
  return rolesToPick(columns, picked).map((role) => {
    const label = t(`table.columns.${role}`);
    const chosen = columns.find(({ index }) => index === picked[role]);
    const pick = (column?: number): void => onChange(withPick(picked, role, column));
    return (
      <Field
        key={role}
        label={label}
        error={isRequired(role) && !chosen ? t('table.columns.missing') : undefined}
      >
        <ChipGroup label={label}>
          {columns
            .filter(({ content }) => suits(role, content))
            .map(({ index, heading }) => (
              <Chip
                key={index}
                label={heading || t('table.columns.unnamed', { number: index + 1 })}
                isSelected={index === chosen?.index}
                onPress={() => pick(index)}
              />
            ))}
          {!isRequired(role) && (
            <Chip label={t('table.columns.none')} isSelected={!chosen} onPress={() => pick()} />
          )}
        </ChipGroup>
        {chosen?.example ? (
          <Text variant="small">{t('table.columns.example', { example: chosen.example })}</Text>
        ) : null}
      </Field>
    );
  });
}
