import { formatAge } from '@/domain/dates';
import { isViewer } from '@/domain/roles';
import { alertIdOf, isUnresolved } from '@/domain/vessel/alerts';
import { Button, EmptyState, Icon, Page, RecordList, Tag, Text, textColumn } from '@/src/components';
import { useNow } from '@/src/hooks/clock';
import { useFeedActions, useUnreadCount } from '@/src/hooks/feed';
import { useOpenLink } from '@/src/hooks/navigation';
import { useRecords, useRecordsById, useUser } from '@/src/hooks/records';

const iconOf = ({ critical }) =>
  critical ? { name: 'warning-outline', tone: 'danger' } : { name: 'notifications-outline' };
const Title = ({ item, lines }) => (
  <Text variant={item.readAt ? 'body' : 'strong'} lines={lines} shrink>
    {item.title}
  </Text>
);
const Age = ({ item }) => <Text variant="small">{formatAge(item.createdAt, useNow())}</Text>;
const unreadTag = (item) => !item.readAt && <Tag label="Unread" tone="accent" />;

const COLUMNS = [
  textColumn('Notification', (item) => item.title, {
    render: (item) => (
      <>
        <Icon {...iconOf(item)} />
        <Title item={item} lines={1} />
      </>
    ),
  }),
  textColumn('Detail', (item) => item.body, { tone: 'secondary' }),
  textColumn('Received', (item) => item.createdAt, { width: 110, render: (item) => <Age item={item} /> }),
  textColumn('State', (item) => item.readAt ?? 0, {
    width: 90,
    tone: 'muted',
    render: (item) => unreadTag(item) || 'Read',
  }),
];

const rowOf = (item) => ({
  icon: iconOf(item).name,
  iconTone: iconOf(item).tone,
  title: <Title item={item} />,
  subtitle: item.body,
  lines: 2,
  value: <Age item={item} />,
  status: unreadTag(item),
  sync: undefined,
});

/** An alert that has been closed must not read as a live one. */
const asItStands = (item, alert) =>
  alert && !isUnresolved(alert) ? { ...item, title: `Closed: ${item.title}`, critical: false } : item;

export function FeedScreen() {
  const alerts = useRecordsById('alerts');
  const notifications = useRecords('notifications')
    .map((item) => asItStands(item, alerts.get(alertIdOf(item))))
    .sort((a, b) => b.createdAt - a.createdAt);
  const viewing = isViewer(useUser());
  const unread = useUnreadCount();
  const { markRead } = useFeedActions();
  const openLink = useOpenLink();

  function open(item) {
    openLink(item.link);
    return markRead([item]);
  }

  return (
    <Page
      overline={unread ? `${unread} unread` : 'All read'}
      title="Feed"
      actions={
        unread > 0 && (
          <Button
            icon="checkmark-done-outline"
            label="Mark all read"
            onPress={() => markRead(notifications)}
          />
        )
      }
    >
      <RecordList
        table="notifications"
        label="Feed"
        records={notifications}
        columns={COLUMNS}
        rowOf={rowOf}
        onPress={open}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="Nothing yet"
            text={`${viewing ? 'Notices about your account' : 'Critical alerts and certificate reminders'} will appear here.`}
          />
        }
      />
    </Page>
  );
}
