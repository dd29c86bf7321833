import { StyleSheet } from 'react-native';

/** A ready-made style for each token. The web draws these as classes, much faster than inline styles. */
export const stylesFor = (tokens, styleOf) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, styleOf(value, name)])),
  );
