import { describeWaysIn } from '@/domain/accessLog';
import { isManager } from '@/domain/roles';
import { reachesBeyondCaptain, waysToWithdraw } from '@/domain/signInByCaptain';
import { Notice } from '@/src/components';
import { useRecord, useRecords, useRecordsById, useUser } from '@/src/hooks/records';

// Only managers read the access log, which says who set what.
const PERHAPS =
  'If another captain set this person’s e-mail address or temporary password, that is withdrawn when they join. A new invitation restores it.';

/** `person` is as they would be once the form is saved. */
export function SignInWarning({ person }) {
  const readsLog = isManager(useUser());
  const users = useRecordsById('users');
  const log = useRecords('accessLog');
  const email = useRecord('personalDetails', person.id)?.email;
  if (!reachesBeyondCaptain(person)) return null;
  if (!readsLog) return <Notice>{PERHAPS}</Notice>;

  const lines = log.filter(({ userId }) => userId === person.id);
  const ways = describeWaysIn(waysToWithdraw({ ...person, email }, lines, (id) => users.get(id)?.role));
  return ways ? (
    <Notice>{`When this takes effect, it withdraws what a captain set up: ${ways}. Invite them again afterwards.`}</Notice>
  ) : null;
}
