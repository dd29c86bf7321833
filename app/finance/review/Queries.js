import { useMemo } from 'react';
import { formatAge, formatDate } from '@/domain/dates';
import { entryTitle } from '@/domain/finance/entries';
import { recordLink } from '@/domain/links';
import { formatMoney } from '@/domain/money';
import { Column, ListRow, Panel } from '@/src/components';
import { useNow } from '@/src/hooks/clock';
import { useThreads } from '@/src/hooks/closing';
import { useOpenLink } from '@/src/hooks/navigation';
import { useNameOf, useUser } from '@/src/hooks/records';
import { wordsOf } from './Thread';

const MOST_ON_HOME = 3;

/** The threads that wait for an answer, the longest first. */
export function useOpenQueries() {
  const threads = useThreads();
  return useMemo(
    () =>
      [...threads.values()]
        .filter(({ query, entry }) => query && entry)
        .sort((a, b) => a.query.createdAt - b.query.createdAt),
    [threads],
  );
}

export function QueryRow({ thread: { entry, query }, ...row }) {
  const nameOf = useNameOf();
  const now = useNow();
  const asked = query.userId === useUser().id ? '' : ` asked ${nameOf('users', query.userId)}`;
  return (
    <ListRow
      icon={query.kind === 'request' ? 'receipt-outline' : 'help-circle-outline'}
      iconTone="caution"
      title={wordsOf(query)}
      subtitle={`${entryTitle(entry, nameOf)}, ${formatDate(entry.date, 'D MMM')} · ${nameOf('users', query.createdBy)}${asked}`}
      lines={2}
      value={formatMoney(entry.cents, entry.currency)}
      status={formatAge(query.createdAt, now)}
      {...row}
    />
  );
}

/** For Home: what the office wants to know of the user's own entries. */
export function QueriesForMe() {
  const user = useUser();
  const openLink = useOpenLink();
  const mine = useOpenQueries().filter(
    ({ query }) => query.userId === user.id && query.createdBy !== user.id,
  );
  const more = mine.length - MOST_ON_HOME;
  return (
    mine.length > 0 && (
      <Panel title="Queries for you" tone="caution">
        <Column gap="none">
          {mine.slice(0, MOST_ON_HOME).map((thread) => (
            <QueryRow
              key={thread.id}
              thread={thread}
              onPress={() => openLink(recordLink('expenses', thread.id))}
            />
          ))}
          {more > 0 && (
            <ListRow title={`And ${more} more`} onPress={() => openLink('/finance?tab=queries')} />
          )}
        </Column>
      </Panel>
    )
  );
}
