import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useOffice } from '@/src/hooks/layout';
import { outlined, radius, space, tinted } from '@/src/theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text, asText } from './Text';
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

const MONO_ADVANCE = 0.6;

/** One figure. Tiles in a Row share its width. */
export function StatTile({ label, value, tone, note, noteTone, onPress }) {
  const [width, setWidth] = useState(Infinity);
  const usual = (useOffice() ? 26 : 19) * useWindowDimensions().fontScale;
  // A figure shrinks to fit: it must never wrap or be cut short.
  const fitting = Math.floor((Math.floor(width / String(value).length) || 1) / MONO_ADVANCE);
  const size = { fontSize: Math.min(usual, fitting), lineHeight: usual + 8 };
  return (
    <Panel grow onPress={onPress} style={styles.tile}>
      <Text variant="overline">{label}</Text>
      <Text
        variant="figureLarge"
        tone={tone}
        allowFontScaling={false}
        style={size}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {value}
      </Text>
      {asText(note, { variant: 'small', tone: noteTone })}
    </Panel>
  );
}

const NOTICE_ICONS = { accent: 'information-circle-outline', good: 'checkmark-circle-outline' };

/** A sentence that needs attention, with perhaps a button that deals with it. */
export function Notice({ tone = 'caution', action, children }) {
  return (
    <Row role={tone === 'danger' ? 'alert' : 'status'} style={[styles.notice, tinted(tone)]}>
      <Icon name={NOTICE_ICONS[tone] ?? 'alert-circle-outline'} tone={tone} />
      <Text grow style={styles.sentence}>
        {children}
      </Text>
      {action}
    </Row>
  );
}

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

const styles = StyleSheet.create({
  panel: { ...outlined, borderRadius: radius.panel, gap: space.sm, padding: space.md },
  roomy: { padding: space.lg },
  grow: { flex: 1 },
  tile: { gap: 2, alignSelf: 'stretch' },
  notice: { ...outlined, paddingHorizontal: space.md },
  sentence: { paddingVertical: 10, fontSize: 13 },
  fact: { paddingVertical: space.xs },
});
