import { StyleSheet, View } from 'react-native';
import { useOffice } from '@/src/hooks/layout';
import { outlined, radius, space, tinted } from '@/src/theme';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Panel({ title, aside, tone, onPress, label, grow, style, children }) {
  const look = [styles.panel, useOffice() && styles.roomy, tone && tinted(tone), grow && styles.grow, style];
  const content = (
    <>
      {title && (
        <Row between wrap>
          <Text variant="overline" role="heading" aria-level={2} shrink>
            {title}
          </Text>
          {aside}
        </Row>
      )}
      {children}
    </>
  );
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={look}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { ...outlined, borderRadius: radius.panel, gap: space.sm, padding: space.md },
  roomy: { padding: space.lg },
  grow: { flex: 1 },
});
