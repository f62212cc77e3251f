import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Touchable } from '@/components/controls/Touchable';
import { FieldError } from '@/components/fields/FieldError';
import { Text } from '@/components/text/Text';
import { instantAt, wallTimeOf } from '@/core/calendar';
import type { Weekday } from '@/core/days';
import { useLocalClock } from '@/hooks/useClock';
import { useFirstWeekday } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { shortDateWithYearText } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { clockText } from '@/i18n/times';
import type { DateTimeFieldProps } from '@/services/dateTimeField';

/** Every wall time exists exactly once in UTC, so the picker never shifts or hides one. */
const PICKER_ZONE = 'UTC';
const PICKER_WEEKDAYS = {
  sunday: 0,
  monday: 1,
  tuesday: 2,
  wednesday: 3,
  thursday: 4,
  friday: 5,
  saturday: 6,
} as const satisfies Record<Weekday, number>;

interface PickerOptions {
  readonly mode: DateTimeFieldProps['mode'];
  readonly value: Date;
  readonly timeZoneName: string;
  readonly onValueChange: (event: unknown, date: Date) => void;
}

const pickerOptions = ({ mode, value, onPick }: DateTimeFieldProps): PickerOptions => ({
  mode,
  value: new Date(instantAt(value, PICKER_ZONE)),
  timeZoneName: PICKER_ZONE,
  onValueChange: (_, date) => onPick(wallTimeOf(date.getTime(), PICKER_ZONE)),
});

function InlineHalf(half: DateTimeFieldProps): ReactNode {
  const { scheme } = useTheme();
  return (
    <DateTimePicker
      {...pickerOptions(half)}
      display="compact"
      themeVariant={scheme}
      accessibilityLabel={half.label}
    />
  );
}

function DialogHalf(half: DateTimeFieldProps): ReactNode {
  const { tw } = useTheme();
  const local = useLocalClock();
  const firstWeekday = useFirstWeekday();
  const [hasFailed, setHasFailed] = useState(false);
  const text =
    half.mode === 'date'
      ? shortDateWithYearText(half.value.day)
      : clockText(half.value.minute, local);

  // Opened from the press: as a component, the dialog reopens whenever a callback changes.
  function open(): void {
    setHasFailed(false);
    DateTimePickerAndroid.open({
      ...pickerOptions(half),
      is24Hour: local.uses24Hours,
      firstDayOfWeek: PICKER_WEEKDAYS[firstWeekday],
      onError: () => setHasFailed(true),
    });
  }

  return (
    <View style={tw`shrink grow gap-2`}>
      <Touchable
        aria-label={half.label}
        aria-valuetext={text}
        onPress={open}
        style={tw`field justify-center`}
      >
        <Text>{text}</Text>
      </Touchable>
      {hasFailed && <FieldError text={t('field.pickerFailed')} />}
    </View>
  );
}

export const DateTimeField = Platform.OS === 'android' ? DialogHalf : InlineHalf;
