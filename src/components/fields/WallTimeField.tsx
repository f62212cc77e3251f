import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { WallTime } from '@/core/calendar';
import { useApp } from '@/hooks/useApp';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { Field, type FieldProps } from './Field';

interface WallTimeFieldProps extends FieldProps {
  readonly value: WallTime;
  readonly onChange: (value: WallTime) => void;
  /** False where only one date is possible. */
  readonly hasDate?: boolean;
}

/** A date and a time, in whichever picker the entry point handed in. */
export function WallTimeField({
  value,
  onChange,
  hasDate = true,
  ...field
}: WallTimeFieldProps): ReactNode {
  const { tw } = useTheme();
  const { DateTimeField } = useApp().services;
  const { label } = field;
  return (
    <Field {...field}>
      <View style={tw`flex-row flex-wrap gap-2`}>
        {hasDate && (
          <DateTimeField
            mode="date"
            label={t('field.date', { label })}
            value={value}
            onPick={({ day }) => onChange({ ...value, day })}
          />
        )}
        <DateTimeField
          mode="time"
          label={t('field.time', { label })}
          value={value}
          onPick={({ minute }) => onChange({ ...value, minute })}
        />
      </View>
    </Field>
  );
}
