import { Text as NativeText, StyleSheet } from 'react-native';
import { colours, type } from '@/src/theme';
import { stylesFor } from './stylesFor';

const variants = StyleSheet.create({ ...type });
const tones = stylesFor(colours, (color) => ({ color }));
const styles = StyleSheet.create({
  // Without the minimum, a browser lets one long word widen its row.
  base: { color: colours.text, minWidth: 0 },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
});

// Titles are large already, and labels would crowd out the words that they label.
const MOST_GROWTH = { title: 1.3, figureLarge: 1.3, overline: 1.3, tag: 1.3 };

export function Text({ variant = 'body', tone, align, lines, grow, shrink, style, ...props }) {
  return (
    <NativeText
      numberOfLines={lines}
      maxFontSizeMultiplier={MOST_GROWTH[variant] ?? 2}
      style={[
        styles.base,
        variants[variant],
        tones[tone],
        align && { textAlign: align },
        grow && styles.grow,
        shrink && styles.shrink,
        style,
      ]}
      {...props}
    />
  );
}

/** Lets a prop be either words or an element. */
export const asText = (content, props) =>
  typeof content === 'string' || typeof content === 'number' ? <Text {...props}>{content}</Text> : content;
