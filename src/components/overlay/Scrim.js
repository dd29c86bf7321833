import { Pressable, StyleSheet } from 'react-native';
import { colours } from '@/src/theme';
import { acceptPress } from '../doubleTap';

// Keyboards and screen readers have Escape and Close instead.
export const Scrim = ({ onPress }) => (
  <Pressable
    aria-hidden
    tabIndex={-1}
    onPress={(event) => acceptPress(event) && onPress()}
    style={[StyleSheet.absoluteFill, styles.scrim]}
  />
);

const styles = StyleSheet.create({
  scrim: { backgroundColor: colours.scrim, cursor: 'auto', outlineWidth: 0 },
});
