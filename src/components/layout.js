import { Children, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ruled, space } from '@/src/theme';
import { stylesFor } from './stylesFor';

const ALIGNMENTS = ['flex-start', 'center', 'flex-end', 'stretch', 'baseline'];
const gaps = stylesFor(space, (gap) => ({ gap }));
const alignments = stylesFor(Object.fromEntries(ALIGNMENTS.map((name) => [name, name])), (alignItems) => ({
  alignItems,
}));

export function Row({ gap = 'sm', align = 'center', between, wrap, grow, style, ...props }) {
  const layout = [gaps[gap], alignments[align]];
  return (
    <View
      style={[styles.row, layout, between && styles.between, wrap && styles.wrap, grow && styles.grow, style]}
      {...props}
    />
  );
}

export function Column({ gap = 'md', align, grow, style, ...props }) {
  return <View style={[gaps[gap], alignments[align], grow && styles.grow, style]} {...props} />;
}

/** As many equal columns as fit, each at least `min` wide, up to `most`. */
export function Grid({ min, most = Infinity, gap = 'md', children }) {
  const [width, setWidth] = useState(0);
  const columns = Math.min(most, Math.max(1, Math.floor(width / (min + space[gap]))));
  const half = space[gap] / 2;
  return (
    <View
      style={[styles.row, styles.wrap, { margin: -half }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {Children.toArray(children).map((child) => (
        <View
          key={child.key}
          style={[
            { padding: half },
            width ? { width: `${99.99 / columns}%` } : { flexBasis: min + space[gap], flexGrow: 1 },
          ]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

export const Divider = () => <View style={ruled} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  between: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
