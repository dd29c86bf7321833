import { formatAge } from '@/domain/dates';
import { Button, EmptyState, List, ListRow, Page, Tag, Text } from '@/src/components';
import { useNow } from '@/src/hooks/clock';
import { useFeedActions, useUnreadCount } from '@/src/hooks/feed';
import { useOpenLink } from '@/src/hooks/navigation';
import { useReceived, useRecords } from '@/src/hooks/records';

export function FeedScreen() {
  const notifications = [...useRecords('notifications')].sort((a, b) => b.createdAt - a.createdAt);
  const unread = useUnreadCount();
  const { markRead } = useFeedActions();
  const openLink = useOpenLink();
  const now = useNow();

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
      <List
        items={notifications}
        loading={!useReceived('notifications')}
        renderItem={(item) => (
          <ListRow
            icon={item.critical ? 'warning-outline' : 'ribbon-outline'}
            iconTone={item.critical ? 'danger' : undefined}
            title={<Text variant={item.readAt ? 'body' : 'strong'}>{item.title}</Text>}
            subtitle={item.body}
            lines={2}
            value={<Text variant="small">{formatAge(item.createdAt, now)}</Text>}
            status={!item.readAt && <Tag label="Unread" tone="accent" />}
            onPress={() => open(item)}
          />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="Nothing yet"
            text="Critical alerts and certificate reminders will appear here."
          />
        }
      />
    </Page>
  );
}
