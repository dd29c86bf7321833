import { useState } from 'react';
import { WorkLeftWaiting } from '@/app/account/WorkLeftWaiting';
import { DAY } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { isCaptain, isCrew } from '@/domain/roles';
import { Button, Column, Notice, Sheet, Text } from '@/src/components';
import { useMayBeErased } from '@/src/device/eviction';
import { useNow } from '@/src/hooks/clock';
import { usePreference } from '@/src/hooks/local';
import { useOrganisation, useUser } from '@/src/hooks/records';
import { useSyncActions, useSyncState } from '@/src/hooks/sync';

const QUIET_FOR = 7 * DAY;
const WAYS = {
  'iPhone or iPad': 'Tap Share, then Add to Home Screen.',
  Android: 'Open the browser’s menu, then Add to Home screen.',
  Computer: 'Choose Install in the address bar. In Safari, choose File, then Add to Dock.',
};

function SendFirst() {
  const { pending, failed, offline } = useSyncState();
  const { syncNow } = useSyncActions();
  const next = offline ? 'Come back here when you have a link.' : 'The next steps then appear here.';
  return (
    <>
      <Notice action={pending > 0 && <Button kind="quiet" label="Sync now" onPress={syncNow} />}>
        {`First send ${countOf(pending + failed, 'change')} from this browser.`}
      </Notice>
      <Text tone="secondary">
        {`The installed app may not see what waits here. ${failed ? 'Open the sync badge, and retry or discard what has failed.' : next}`}
      </Text>
    </>
  );
}

function Steps() {
  const { fleetCode } = useOrganisation();
  const { username } = useUser();
  const signIn = `Open Middlewatch from its new icon while you have a link. If it asks, your fleet code is ${fleetCode} and your username is ${username}. Use only that icon from now on.`;
  return Object.entries({ ...WAYS, Then: signIn }).map(([where, step]) => (
    <Column key={where} gap="none">
      <Text variant="overline">{where}</Text>
      <Text>{step}</Text>
    </Column>
  ));
}

function InstallSheet({ onPutOff, onClose }) {
  const { pending, failed } = useSyncState();
  return (
    <Sheet
      title="Add to Home Screen"
      onClose={onClose}
      footer={<Button label="Remind me in a week" onPress={onPutOff} />}
    >
      <Text tone="secondary">
        A browser erases what a site has stored when it runs short of space, and Safari also after seven days
        without a visit. An installed app keeps your unsent work.
      </Text>
      <WorkLeftWaiting />
      {pending + failed > 0 ? <SendFirst /> : <Steps />}
    </Sheet>
  );
}

function Advice() {
  const [putOffAt, putOff] = usePreference('installPutOffAt', 0);
  const [open, setOpen] = useState(false);
  const now = useNow();
  if (now - putOffAt < QUIET_FOR) return null;

  function remindLater() {
    setOpen(false);
    putOff(now);
  }

  return (
    <>
      <Notice action={<Button kind="quiet" label="Keep it safe" onPress={() => setOpen(true)} />}>
        This browser may erase work that you have not sent.
      </Notice>
      {open && <InstallSheet onPutOff={remindLater} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Leads those who work offline to install the app, where the browser has not promised to keep its storage. */
export function InstallAdvice() {
  const user = useUser();
  return useMayBeErased() && (isCaptain(user) || isCrew(user)) && <Advice />;
}
