import { StyleSheet, View } from 'react-native';
import { formatAge } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { awaitsAcknowledging, byUrgency, isUnsent } from '@/domain/vessel/alerts';
import { Column, Icon, Text, Touchable } from '@/src/components';
import { useNow } from '@/src/hooks/clock';
import { useGutter } from '@/src/hooks/layout';
import { useNameOf, useRecords } from '@/src/hooks/records';
import { TOUCH, space, tinted } from '@/src/theme';
import { showAlerts } from './AlertHost';

const MOST_LINES = 2;

function Line({ alerts }) {
  const nameOf = useNameOf();
  const now = useNow();
  const [first] = alerts;
  return (
    <Touchable
      onPress={() => showAlerts(alerts.map(({ id }) => id))}
      style={[styles.line, { paddingHorizontal: useGutter() }]}
    >
      <Icon name="warning" size={22} tone="danger" />
      <Column grow gap="none">
        <Text variant="strong" tone="danger" lines={1}>
          {alerts.length > 1
            ? countOf(alerts.length, 'more critical alert')
            : `Critical alert on ${nameOf('vessels', first.vesselId)}`}
        </Text>
        <Text lines={1}>{alerts.map(({ text }) => text).join(' · ')}</Text>
      </Column>
      <Text variant="small">{isUnsent(first) ? 'Not sent yet' : formatAge(first.raisedAt, now)}</Text>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

/** The critical alerts that nobody has acknowledged, on any of the user's vessels. */
export function AlertBanner() {
  const alerts = useRecords('alerts').filter(awaitsAcknowledging).sort(byUrgency);
  if (alerts.length === 0) return null;
  return (
    <View role="alert" aria-live="assertive">
      {alerts.slice(0, MOST_LINES).map((alert, index) => (
        <Line key={alert.id} alerts={index < MOST_LINES - 1 ? [alert] : alerts.slice(index)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    ...tinted('danger'),
    borderBottomWidth: 1,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
});
