import type { ReactNode } from 'react';
import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n/strings';
import type { DateTimeFieldProps } from '@/services/dateTimeField';
import { Field, type FieldProps } from './Field';

type WallTimeFieldProps = FieldProps & Pick<DateTimeFieldProps, 'value' | 'onChange'>;

/** A date and a time, in whichever picker the entry point handed in. */
export function WallTimeField({ value, onChange, ...field }: WallTimeFieldProps): ReactNode {
  const { DateTimeField } = useApp().services;
  const { label } = field;
  return (
    <Field {...field}>
      <DateTimeField
        dateLabel={t('field.date', { label })}
        timeLabel={t('field.time', { label })}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
