import { EmptyState, List, ListWithDetail } from '@/src/components';
import { useParams } from '@/src/hooks/navigation';
import { useUser } from '@/src/hooks/records';
import { EntryDetail } from '../entry/EntryDetail';
import { QueryRow, useOpenQueries } from './Queries';

export function QueriesPage({ vessel }) {
  const [{ entry: openId }, setParams] = useParams();
  const user = useUser();
  // Home and the feed lead here for one's own, which may be on a vessel that one has left.
  const threads = useOpenQueries().filter(
    ({ entry, query }) => !vessel || entry.vesselId === vessel.id || query.userId === user.id,
  );
  return (
    <ListWithDetail detail={openId && <EntryDetail key={openId} id={openId} />}>
      <List
        items={threads}
        renderItem={(thread) => (
          <QueryRow
            thread={thread}
            selected={thread.id === openId}
            onPress={() => setParams({ entry: thread.id })}
          />
        )}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title="No query is open"
            text="Answered ones stay on their entries."
          />
        }
      />
    </ListWithDetail>
  );
}
