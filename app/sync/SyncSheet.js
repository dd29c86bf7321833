import { useState } from 'react';
import { SESSION_ENDED, SignInAgainSheet } from '@/app/account/SignInAgainSheet';
import { WorkLeftWaiting } from '@/app/account/WorkLeftWaiting';
import { formatAge } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { formatBytes } from '@/domain/files';
import {
  Button,
  Column,
  EmptyState,
  FailedChange,
  LostEdit,
  Notice,
  Row,
  Sheet,
  Text,
} from '@/src/components';
import { useNow } from '@/src/hooks/clock';
import { useOpenLink } from '@/src/hooks/navigation';
import { useSession } from '@/src/hooks/session';
import { useLostEditNotices, useSyncActions, useSyncState, useUnsentChanges } from '@/src/hooks/sync';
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
  const { leftWaiting } = useSession();
  const onlineText =
    tone === 'good'
      ? 'Everything that you saved on this device has reached the fleet.'
      : 'The fleet’s latest changes are arriving.';
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'cloud-done-outline'}
      title={leftWaiting.length ? 'Nothing of yours is waiting' : 'Nothing is waiting'}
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
  const { lastSyncedAt, held } = useSyncState();
  const { syncNow, retryAll, editLink } = useSyncActions();
  const changes = useUnsentChanges();
  const lost = useLostEditNotices();
  const openLink = useOpenLink();
  const { needsPassword } = useSession();
  const now = useNow();
  const failed = changes.filter(({ state }) => state === 'failed');
  const waiting = changes.filter(({ state }) => state !== 'failed');
  const bytes = waiting.reduce((sum, change) => sum + sizeOf(change), 0);

  function edit(change) {
    onClose();
    openLink(editLink(change));
  }

  return (
    <Sheet
      overline={lastSyncedAt ? `Last synced ${formatAge(lastSyncedAt, now)}` : 'Not synced yet'}
      title="Pending changes"
      onClose={onClose}
      footer={
        <Row>
          {failed.length > 1 && <Button grow label="Retry all" onPress={retryAll} />}
          <Button grow icon="cloud-upload-outline" label="Sync now" onPress={syncNow} />
        </Row>
      }
    >
      {needsPassword && <SignInAgain />}
      <WorkLeftWaiting />
      {changes.length + lost.length === 0 && <NothingWaiting />}
      <FirstFew changes={lost} draw={(notice) => <LostEdit key={notice.id} notice={notice} />} />
      <FirstFew
        changes={failed}
        draw={(change) => (
          <FailedChange key={change.id} change={change} onEdit={editLink(change) && (() => edit(change))} />
        )}
      />
      {waiting.length > 0 && (
        <Column gap="none">
          <Text variant="overline">{`Waiting · ${countOf(waiting.length, 'change')} · ${formatBytes(bytes)}`}</Text>
          <FirstFew
            changes={waiting}
            draw={(change) => (
              <WaitingChange key={change.id} change={change} held={held.has(change)} now={now} />
            )}
          />
        </Column>
      )}
    </Sheet>
  );
}
