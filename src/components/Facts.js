import { StyleSheet, View } from 'react-native';
import { space } from '@/src/theme';
import { Row } from './layout';
import { Text, asText } from './Text';

/** Labelled values as `[label, value]` pairs. Those without a value are left out. */
export function Facts({ items }) {
  return (
    <View>
      {items
        .filter(([, value]) => value || value === 0)
        .map(([label, value]) => (
          <Row key={label} gap="lg" align="flex-start" between style={styles.fact}>
            <Text tone="secondary">{label}</Text>
            {asText(value, { grow: true, align: 'right', selectable: true })}
          </Row>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ fact: { paddingVertical: space.xs } });
