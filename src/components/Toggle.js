import { StyleSheet, View } from 'react-native';
import { TOUCH, space } from '@/src/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tick box. `bare` leaves the label to screen readers, for a table's cell. */
export function Toggle({ label, hint, value, onChange, disabled, bare }) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.toggle, bare && styles.bare]}
      hoverStyle={null}
    >
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        size={bare ? 18 : 22}
        tone={value && !disabled ? 'accent' : 'muted'}
      />
      {!bare && (
        <View style={styles.words}>
          <Text tone={disabled ? 'muted' : 'text'}>{label}</Text>
          {hint && <Text variant="small">{hint}</Text>}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: TOUCH, minWidth: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  bare: { justifyContent: 'center', marginHorizontal: -space.md },
  words: { flexShrink: 1, paddingVertical: 6 },
});
