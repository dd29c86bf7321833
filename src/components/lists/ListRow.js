import { StyleSheet, View } from 'react-native';
import { hasLargeText } from '@/src/device/textSize';
import { TOUCH, colours, radius, ruled, space } from '@/src/theme';
import { Icon } from '../Icon';
import { SyncMark } from '../Tag';
import { Text, asText } from '../Text';
import { Touchable } from '../Touchable';

/** `value` is a figure at the right, `status` goes under it, and the record's `sync` mark takes that place. */
export function ListRow({
  icon,
  iconTone,
  leading,
  title,
  subtitle,
  value,
  status,
  sync,
  trailing,
  selected,
  lines = hasLargeText() ? 2 : 1,
  style,
  ...props
}) {
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame style={[styles.row, selected && styles.selected, style]} {...props}>
      {leading}
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} tone={iconTone} />
        </View>
      )}
      <View style={styles.words}>
        {asText(title, { variant: 'strong', lines })}
        {asText(subtitle, { variant: 'small', lines })}
      </View>
      {Boolean(value || value === 0 || status || sync) && (
        <View style={styles.end}>
          {asText(value, { variant: 'figure' })}
          {sync ? <SyncMark sync={sync} /> : asText(status, { variant: 'small' })}
        </View>
      )}
      {trailing}
    </Frame>
  );
}

export const SectionTitle = ({ children }) => (
  <Text variant="overline" role="heading" aria-level={2} style={styles.section}>
    {children}
  </Text>
);

const styles = StyleSheet.create({
  row: {
    ...ruled,
    minHeight: TOUCH + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: space.sm,
  },
  selected: { backgroundColor: colours.selected },
  icon: {
    width: 36,
    height: 36,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.raised,
  },
  words: { flex: 1 },
  end: { alignItems: 'flex-end', maxWidth: '50%' },
  section: { paddingTop: space.md },
});
