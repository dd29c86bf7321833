import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useOffice } from '@/src/hooks/layout';
import { Panel } from './Panel';
import { Text, asText } from './Text';

const MONO_ADVANCE = 0.6;

/** One figure. Tiles in a Row share its width. A `compact` one leaves more of a phone to its list. */
export function StatTile({ label, value, tone, note, noteTone, compact, onPress }) {
  const [width, setWidth] = useState(Infinity);
  const usual = (useOffice() ? 26 : 19) * useWindowDimensions().fontScale;
  // A figure shrinks to fit: it must never wrap or be cut short.
  const fitting = Math.floor((Math.floor(width / String(value).length) || 1) / MONO_ADVANCE);
  const size = { fontSize: Math.min(usual, fitting), lineHeight: usual + (compact ? 4 : 8) };
  return (
    <Panel grow onPress={onPress} style={[styles.tile, compact && styles.compact]}>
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
      {asText(note, { variant: 'small', tone: noteTone, maxFontSizeMultiplier: 1.3 })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 2, alignSelf: 'stretch' },
  compact: { gap: 0, paddingVertical: 6 },
});
