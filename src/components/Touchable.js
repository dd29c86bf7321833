import { useId, useRef, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { explainError } from '@/src/diagnostics';
import { colours } from '@/src/theme';
import { acceptPress } from './doubleTap';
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

/**
 * The base of all that can be pressed. The second half of a double tap presses nothing, except from tick box to
 * tick box, and on a `repeatable` control whose label has not changed.
 */
export function Touchable({
  role = 'button',
  label,
  onPress,
  disabled,
  repeatable,
  style,
  hoverStyle = styles.hover,
  ...props
}) {
  const [press] = usePress(onPress);
  const id = useId();
  const repeat = role === 'checkbox' ? role : repeatable && `${id} ${label}`;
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
      dataSet={repeat ? { repeat } : undefined}
      onPress={(event) => acceptPress(event, repeat) && press(event)}
      onKeyDown={TAKES_SPACE.includes(role) ? pressOnSpace : undefined}
      style={({ pressed, hovered }) => [style, hovered && hoverStyle, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ hover: { backgroundColor: colours.raised }, pressed: { opacity: 0.65 } });
