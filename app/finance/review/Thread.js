import { useState } from 'react';
import { formatTime } from '@/domain/dates';
import { authorOf } from '@/domain/finance/entries';
import { mayEditEntry } from '@/domain/finance/own';
import { COMMENT_KINDS, mayQuery } from '@/domain/tables/closing';
import { Attachment, Button, Column, Panel, RecordNotices, Row, SyncMark, Tag, Text } from '@/src/components';
import { useNow } from '@/src/hooks/clock';
import { useClosingActions, useThreads } from '@/src/hooks/closing';
import { useNameOf, useUser } from '@/src/hooks/records';
import { openEntryForm } from '../entry/EntryFormHost';
import { CommentForm } from './CommentForm';

export const wordsOf = ({ text, kind }) =>
  text ?? (kind === 'request' ? COMMENT_KINDS.request : 'See the photo');

/** The questions and answers on an entry, if it has any. */
export function Thread({ entry }) {
  const user = useUser();
  const now = useNow();
  const nameOf = useNameOf();
  const { comment } = useClosingActions();
  const { comments, query } = useThreads().get(entry.id) ?? {};
  const [answering, setAnswering] = useState(false);
  if (!comments) return null;
  const isMine = authorOf(entry) === user.id;
  const askedByMe = query?.createdBy === user.id;
  const wantsReceipt = query?.kind === 'request' && mayEditEntry(user, entry, now);
  return (
    <Panel
      title="Queries"
      tone={query && 'caution'}
      aside={query ? <Tag label="Open" tone="caution" /> : <Tag label="Answered" tone="good" />}
    >
      {comments.map((each) => (
        <Column key={each.id} gap="xs">
          <Text variant={each.kind === 'answer' ? 'body' : 'strong'} selectable>
            {wordsOf(each)}
          </Text>
          {each.filePath && <Attachment path={each.filePath} title={`With the ${each.kind}`} />}
          <Row>
            <Text
              variant="small"
              shrink
            >{`${nameOf('users', each.createdBy)} · ${formatTime(each.createdAt)}`}</Text>
            <SyncMark sync={each.sync} />
          </Row>
          <RecordNotices table="comments" id={each.id} />
        </Column>
      ))}
      {wantsReceipt && (
        <Button
          kind="primary"
          label="Add the receipt"
          icon="camera-outline"
          onPress={() => openEntryForm({ entry })}
        />
      )}
      {askedByMe && (
        <Button
          label="Withdraw the query"
          onPress={() => comment([entry], { kind: 'answer', text: 'Withdrawn.' })}
        />
      )}
      {!askedByMe && (isMine || (query && mayQuery(user, entry.vesselId))) && (
        <Button
          kind={query && !wantsReceipt ? 'primary' : 'secondary'}
          label="Answer"
          icon="chatbubble-outline"
          onPress={() => setAnswering(true)}
        />
      )}
      {answering && <CommentForm entry={entry} kind="answer" onClose={() => setAnswering(false)} />}
    </Panel>
  );
}
