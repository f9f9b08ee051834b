import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import type { Day } from '../../core/days';
import { formatDay, getPhoneDay } from '../i18n/dates';
import { MIN_TOUCH_SIZE } from '../theme';
import ActionButton from './ActionButton';

export type DateFieldProps = {
  label: string;
  value: Day;
  onChange: (day: Day) => void;
  testID?: string;
};

export default function NativeDateField({ label, value, onChange, testID }: DateFieldProps) {
  const pickerProps = {
    mode: 'date',
    // The pickers work in the phone's zone, where noon exists on every day.
    value: new Date(`${value}T12:00:00`),
    onValueChange: (_event: unknown, date: Date) => onChange(getPhoneDay(date.getTime())),
  } as const;

  // iOS renders an inline control. Android has only a dialog, which is opened imperatively.
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        testID={testID}
        style={styles.picker}
      />
    );
  }
  return (
    <ActionButton
      appearance="outlined"
      icon="calendar"
      label={formatDay(value)}
      accessibilityLabel={`${label}, ${formatDay(value)}`}
      testID={testID}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'flex-start', minHeight: MIN_TOUCH_SIZE },
});
