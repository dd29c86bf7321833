import { useRef, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { explainError } from '@/src/diagnostics';
import { colours } from '@/src/theme';
import { showToast } from './overlay/toast';

const TAKES_SPACE = ['radio', 'checkbox', 'switch', 'tab'];

/** Ignores presses while an earlier one is still at work, and shows its failure. */
export function usePress(onPress) {
  const working = useRef(false);
  const [busy, setBusy] = useState(false);
  function press(event) {
    if (working.current) return;
    const result = onPress?.(event);
    if (!result?.then) return;
    working.current = true;
    setBusy(true);
    result
      .catch((error) => showToast(explainError(error), { tone: 'danger' }))
      .finally(() => {
        working.current = false;
        setBusy(false);
      });
  }
  return [press, busy];
}

/** The base of all that can be pressed. */
export function Touchable({
  role = 'button',
  label,
  onPress,
  disabled,
  style,
  hoverStyle = styles.hover,
  ...props
}) {
  const [press] = usePress(onPress);
  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    press(event);
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      onKeyDown={TAKES_SPACE.includes(role) ? pressOnSpace : undefined}
      style={({ pressed, hovered }) => [style, hovered && hoverStyle, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ hover: { backgroundColor: colours.raised }, pressed: { opacity: 0.65 } });
