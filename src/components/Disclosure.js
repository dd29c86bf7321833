import { StyleSheet } from 'react-native';
import { TOUCH, space } from '@/src/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A line that shows or hides its children. While they are hidden, `hint` says what they are. */
export const Disclosure = ({ label, hint, open, onChange, children }) => (
  <>
    <Touchable
      label={label}
      aria-expanded={open}
      onPress={() => onChange(!open)}
      style={styles.line}
      hoverStyle={null}
    >
      <Icon name={open ? 'chevron-down' : 'chevron-forward'} size={22} tone="accent" />
      <Text variant="strong" tone="accent">
        {label}
      </Text>
      <Text variant="small" tone="muted" lines={1} grow>
        {!open && hint}
      </Text>
    </Touchable>
    {open && children}
  </>
);

const styles = StyleSheet.create({
  line: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
