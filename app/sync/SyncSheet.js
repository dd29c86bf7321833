import { useState } from 'react';
import { SESSION_ENDED, SignInAgainSheet } from '@/app/account/SignInAgainSheet';
import { formatAge } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { formatBytes } from '@/domain/files';
import { Button, Column, EmptyState, Notice, Row, Sheet, Text } from '@/src/components';
import { useNow } from '@/src/hooks/clock';
import { useSession } from '@/src/hooks/session';
import { useReplacedEdits, useSyncActions, useSyncState, useUnsentChanges } from '@/src/hooks/sync';
import { FailedChange } from './FailedChange';
import { Setback } from './Setback';
import { sizeOf, WaitingChange } from './WaitingChange';

const PAGE = 30;

function FirstFew({ changes, draw }) {
  const [shown, setShown] = useState(PAGE);
  const hidden = changes.length - shown;
  return (
    <>
      {changes.slice(0, shown).map(draw)}
      {hidden > 0 && (
        <Button kind="quiet" label={`Show more of ${hidden}`} onPress={() => setShown(shown * 3)} />
      )}
    </>
  );
}

function NothingWaiting() {
  const { offline, tone } = useSyncState();
  const onlineText =
    tone === 'good'
      ? 'Everything saved on this device has reached the fleet.'
      : 'The fleet’s latest changes are arriving.';
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'cloud-done-outline'}
      title="Nothing is waiting"
      text={
        offline ? 'Carry on working. What you save is kept here and sent when the link returns.' : onlineText
      }
    />
  );
}

function SignInAgain() {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Notice action={<Button kind="quiet" label="Sign in" onPress={() => setAsking(true)} />}>
        {SESSION_ENDED}
      </Notice>
      {asking && <SignInAgainSheet onClose={() => setAsking(false)} />}
    </>
  );
}

export function SyncSheet({ onClose }) {
  const { lastSyncedAt } = useSyncState();
  const { syncNow, retryAll, dismiss } = useSyncActions();
  const changes = useUnsentChanges();
  const replaced = useReplacedEdits();
  const { needsPassword } = useSession();
  const now = useNow();
  const failed = changes.filter((change) => change.failure);
  const waiting = changes.filter((change) => !change.failure);
  const bytes = waiting.reduce((sum, change) => sum + sizeOf(change), 0);

  return (
    <Sheet
      overline={lastSyncedAt ? `Last synced ${formatAge(lastSyncedAt, now)}` : 'Not synced yet'}
      title="Pending changes"
      onClose={onClose}
      footer={
        <Row>
          {failed.filter(({ failure }) => !failure.theirs).length > 1 && (
            <Button grow label="Retry all" onPress={retryAll} />
          )}
          <Button grow icon="cloud-upload-outline" label="Sync now" onPress={syncNow} />
        </Row>
      }
    >
      {needsPassword && <SignInAgain />}
      {changes.length + replaced.length === 0 && <NothingWaiting />}
      <FirstFew
        changes={replaced}
        draw={(edit) => (
          <Setback key={edit.id} change={edit} label="Replaced" tone="caution">
            <Button label="Dismiss" onPress={() => dismiss(edit.id)} />
          </Setback>
        )}
      />
      <FirstFew
        changes={failed}
        draw={(change) => <FailedChange key={change.id} change={change} onLeave={onClose} />}
      />
      {waiting.length > 0 && (
        <Column gap="none">
          <Text variant="overline">{`Waiting · ${countOf(waiting.length, 'change')} · ${formatBytes(bytes)}`}</Text>
          <FirstFew
            changes={waiting}
            draw={(change) => <WaitingChange key={change.id} change={change} now={now} />}
          />
        </Column>
      )}
    </Sheet>
  );
}
