import { StyleSheet, View } from 'react-native';
import { VESSEL_STATUSES } from '@/domain/tables/fleet';
import { colours, radius, space, tinted, vesselTones } from '@/src/theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { stylesFor } from './stylesFor';
import { Text } from './Text';

const fills = stylesFor(colours, (backgroundColor) => ({ backgroundColor }));
const tints = stylesFor(colours, (colour, tone) => (colour.startsWith('#') ? tinted(tone) : {}));

export const Dot = ({ tone }) => <View style={[styles.dot, fills[tone]]} />;

export function Tag({ label, tone = 'secondary', icon, lines = 1, style }) {
  return (
    <Row style={[styles.tag, tints[tone], style]}>
      {icon ? <Icon name={icon} size={14} tone={tone} /> : <Dot tone={tone} />}
      <Text variant="tag" tone={tone} lines={lines} shrink>
        {label}
      </Text>
    </Row>
  );
}

export const VesselStatusTag = ({ status }) => (
  <Tag label={VESSEL_STATUSES[status]} tone={vesselTones[status]} />
);

const MARKS = {
  pending: { label: 'Pending', icon: 'time-outline', tone: 'caution' },
  failed: { label: 'Failed', icon: 'alert-circle-outline', tone: 'danger' },
};

/** Marks a record whose changes have not reached the server. */
export function SyncMark({ sync }) {
  if (!sync) return null;
  const { label, icon, tone } = MARKS[sync];
  return (
    <Row gap="xs">
      <Icon name={icon} size={13} tone={tone} />
      <Text variant="small" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

export function Count({ count, style }) {
  if (!count) return null;
  return (
    <View style={[styles.count, style]} aria-hidden>
      <Text variant="tag" tone="ground" align="center" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: 4 },
  tag: {
    gap: 6,
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: radius.tag,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  },
  count: { minWidth: 16, borderRadius: 8, paddingHorizontal: space.xs, backgroundColor: colours.accent },
});
