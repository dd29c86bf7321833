import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { localDate } from '@/domain/dates';
import { TOUCH, colours, space, type } from '@/src/theme';

// Noon is on the same date however the clocks change.
const atNoon = (date) => (date ? dayjs(date).hour(12).toDate() : undefined);

/** The system's date picker, for YYYY-MM-DD text. When empty, it starts from `today`. */
export function DateInput({ label, value, words, today, min, max, onChange, clearButton }) {
  const picker = {
    mode: 'date',
    minimumDate: atNoon(min),
    maximumDate: atNoon(max),
    onValueChange: (_event, date) => onChange(localDate(date)),
  };
  function open() {
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...picker, value: atNoon(value || today) });
    else onChange(today);
  }
  return (
    <>
      {Platform.OS === 'ios' && value ? (
        <DateTimePicker
          {...picker}
          value={atNoon(value)}
          display="compact"
          themeVariant="dark"
          accentColor={colours.accent}
          accessibilityLabel={label}
          style={styles.picker}
        />
      ) : (
        <Pressable
          role="button"
          aria-label={label}
          aria-valuetext={value && words}
          onPress={open}
          style={styles.button}
        >
          <Text style={[type.body, { color: value ? colours.text : colours.muted }]}>{words}</Text>
        </Pressable>
      )}
      {clearButton}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { flexShrink: 1, marginRight: 'auto' },
  button: { flex: 1, minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: space.md },
});
