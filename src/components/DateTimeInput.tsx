import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, View } from 'react-native';

import { formatDate, formatTime, toCalendarDate, toTimestamp } from '@/domain/dates';
import { useNow } from '@/hooks/useNow';

import { useFieldStyles } from './Field';
import { Icon } from './Icon';
import { layoutStyles } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A date without a clock change in any zone, so that every time of day exists on it. */
const REFERENCE_DATE = '2001-01-15';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** The accessible name. */
  label: string;
  /** "YYYY-MM-DD" or "HH:mm", by `mode`. */
  value: string;
  onChange(value: string): void;
}

/** The platform's own picker: a compact control on iOS, a dialog on Android. */
export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
  const styles = useFieldStyles();
  const now = useNow();
  const isDate = mode === 'date';
  const timestamp = isDate ? toTimestamp(value, '12:00') : toTimestamp(REFERENCE_DATE, value);
  const pickerProps = {
    mode,
    value: new Date(timestamp),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(isDate ? toCalendarDate(date.getTime()) : formatTime(date.getTime())),
  };

  if (Platform.OS === 'ios') {
    return (
      <View style={[styles.box, styles.pickerBox]}>
        <DateTimePicker
          {...pickerProps}
          accessibilityLabel={label}
          display="compact"
          locale="en-GB"
        />
      </View>
    );
  }

  const text = isDate ? formatDate(timestamp, now) : value;
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      style={styles.box}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
    >
      <Text variant="bodyLarge" style={layoutStyles.fill}>
        {text}
      </Text>
      <Icon name={isDate ? 'calendar-outline' : 'time-outline'} size={18} colour="textMuted" />
    </Touchable>
  );
}
