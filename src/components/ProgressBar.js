import { StyleSheet, View } from 'react-native';
import { colours } from '@/src/theme';

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label, tone = 'accent', style }) {
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, style]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colours[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3, backgroundColor: colours.line } });
