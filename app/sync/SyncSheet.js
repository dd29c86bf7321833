import { useState } from 'react';
import { SESSION_ENDED, SignInAgainSheet } from '@/app/account/SignInAgainSheet';
import { WorkLeftWaiting } from '@/app/account/WorkLeftWaiting';
import { formatAge } from '@/domain/dates';
import { countOf } from '@/domain/describe';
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
import { Airtime, FilesOnHold } from './Airtime';
import { WaitingChange } from './WaitingChange';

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

function whatIsHappening({ offline, caughtUp, lackingFiles }) {
  if (offline) return 'Carry on working. What you save is kept here and sent when the link returns.';
  if (!caughtUp) return 'The fleet’s latest changes are arriving.';
  return lackingFiles.some(({ state }) => state === 'coming')
    ? 'Files are being fetched, so that they open with no link.'
    : 'Everything that you saved on this device has reached the fleet.';
}

function NothingWaiting() {
  const state = useSyncState();
  const { leftWaiting } = useSession();
  return (
    <EmptyState
      icon={state.offline ? 'cloud-offline-outline' : 'cloud-done-outline'}
      title={leftWaiting.length ? 'Nothing of yours is waiting' : 'Nothing is waiting'}
      text={whatIsHappening(state)}
    />
  );
}

function Troubles() {
  const { link, storageFull, lackingFiles } = useSyncState();
  const stuck = lackingFiles.filter(({ state }) => state === 'stuck').length;
  const troubles = [
    link === 'silent' &&
      'Nothing is getting through. The link may have stalled, and syncing carries on when it clears.',
    storageFull &&
      'This device’s storage is full, so nothing new can be saved. What is waiting is still sent, and its files are then removed to make room.',
    stuck > 0 &&
      `${countOf(stuck, 'file')} could not be fetched for use with no link. Check that the device has room, then choose Sync now.`,
  ];
  return troubles.filter(Boolean).map((text) => <Notice key={text}>{text}</Notice>);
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
  const { syncNow, retryAll, editLink } = useSyncActions();
  const changes = useUnsentChanges();
  const lost = useLostEditNotices();
  const openLink = useOpenLink();
  const { needsPassword } = useSession();
  const now = useNow();
  const failed = changes.filter(({ state }) => state === 'failed');
  const waiting = changes.filter(({ state }) => state !== 'failed');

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
      <Troubles />
      <FilesOnHold />
      {changes.length + lost.length === 0 && <NothingWaiting />}
      <FirstFew changes={lost} draw={(notice) => <LostEdit key={notice.id} notice={notice} />} />
      <FirstFew
        changes={failed}
        draw={(change) => (
          <FailedChange key={change.id} change={change} onEdit={editLink(change) && (() => edit(change))} />
        )}
      />
      <Airtime />
      {waiting.length > 0 && (
        <Column gap="none">
          <Text variant="overline">{`Waiting · ${countOf(waiting.length, 'change')}`}</Text>
          <FirstFew
            changes={waiting}
            draw={(change) => <WaitingChange key={change.id} change={change} now={now} />}
          />
        </Column>
      )}
    </Sheet>
  );
}
