import { afterSettlement, DAYS_AROUND, describeOutcome, isRunning } from '@/domain/charters/account';
import { daysBetween } from '@/domain/dates';
import { recordLink } from '@/domain/links';
import { Button, Notice } from '@/src/components';
import { useStatement } from '@/src/hooks/charters';
import { useToday } from '@/src/hooks/clock';
import { useOpenLink } from '@/src/hooks/navigation';

function Remainder({ charter, onlyIfChanged }) {
  const openLink = useOpenLink();
  const statement = useStatement(charter);
  const { later, left } = afterSettlement(statement);
  if (!statement.complete || left === 0 || (onlyIfChanged && later.length === 0)) return null;
  const what = later.length > 0 ? 'has changed since it was settled' : 'is over';
  const open = () => openLink(recordLink('charters', charter.id));
  return (
    <Notice
      action={
        <Button
          kind="quiet"
          label="Open"
          aria-label={`Open the charter of ${charter.guest}`}
          onPress={open}
        />
      }
    >
      {`The charter of ${charter.guest} ${what}. ${describeOutcome(left, charter.currency).join(': ')}.`}
    </Notice>
  );
}

/** Money that is still due on recent `charters` that are settled or cancelled. No total of the vessel's would show it. */
export function StillToSettle({ charters, onlyIfChanged }) {
  const today = useToday();
  return charters
    .filter((charter) => !isRunning(charter) && daysBetween(charter.endDate, today) <= DAYS_AROUND)
    .map((charter) => <Remainder key={charter.id} charter={charter} onlyIfChanged={onlyIfChanged} />);
}
