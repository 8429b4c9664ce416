import { StyleSheet, View } from 'react-native';

import { formatTime, toCalendarDate, toTimestamp } from '@/domain/dates';

import { DateTimeInput } from './DateTimeInput';
import { Field } from './Field';
import { Row } from './layout';

export function KickoffFields({
  value,
  onChange,
}: {
  value: number;
  onChange(kickoff: number): void;
}) {
  const date = toCalendarDate(value);
  const time = formatTime(value);
  return (
    <Row gap="sm">
      <View style={styles.date}>
        <Field label="Date">
          <DateTimeInput
            mode="date"
            label="Date"
            value={date}
            onChange={(nextDate) => onChange(toTimestamp(nextDate, time))}
          />
        </Field>
      </View>
      <View style={styles.time}>
        <Field label="Kick-off">
          <DateTimeInput
            mode="time"
            label="Kick-off"
            value={time}
            onChange={(nextTime) => onChange(toTimestamp(date, nextTime))}
          />
        </Field>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ date: { flex: 4 }, time: { flex: 3 } });
