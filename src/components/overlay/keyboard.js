import { Keyboard } from 'react-native';

/** Lowers a phone's keyboard. A browser reports none, so there the focus stays where it is. */
export function lowerKeyboard() {
  if (Keyboard.isVisible()) Keyboard.dismiss();
}
