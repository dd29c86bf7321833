import { useWatch } from 'react-hook-form';
import { coversDay, DAYS_AROUND } from '@/domain/charters/account';
import { daysBetween } from '@/domain/dates';
import { countedCopy } from '@/domain/records';
import { ChoiceField, Toggle, useField } from '@/src/components';
import { useCharters } from '@/src/hooks/charters';

/** The charters that the entry in the form could be charged to: those `during` its date, and all that are `near` it. */
export function useChartersInForm() {
  const [vesselId, date, charterId] = useWatch({ name: ['vesselId', 'date', 'charterId'] });
  const isNear = ({ startDate, endDate }) =>
    Math.max(daysBetween(date, startDate), daysBetween(endDate, date)) <= DAYS_AROUND;
  const near = useCharters(vesselId).filter(
    (charter) =>
      vesselId &&
      countedCopy(charter) &&
      (charter.id === charterId || (!charter.archived && isNear(charter))),
  );
  return { near, during: near.filter((charter) => coversDay(charter, date)) };
}

const nameOf = ({ guest, settledOn }) => (settledOn ? `${guest} (settled)` : guest);

/** One tick, during a charter's dates. */
export function CharterToggle() {
  const { during } = useChartersInForm();
  const { value, onChange } = useField('charterId');
  return during.map((charter) => (
    <Toggle
      key={charter.id}
      label={during.length === 1 ? 'Charge to the charter' : `Charge to ${charter.guest}’s charter`}
      hint={nameOf(charter)}
      value={value === charter.id}
      onChange={(on) => void onChange(on ? charter.id : '')}
    />
  ));
}

/** Under More details, for what is bought before a charter or billed after it. */
export function CharterChoice() {
  const { near, during } = useChartersInForm();
  const options = near.map((charter) => ({ value: charter.id, label: nameOf(charter) }));
  return (
    near.length > during.length && (
      <ChoiceField
        name="charterId"
        label="Whose cost"
        options={[{ value: '', label: 'The vessel’s' }, ...options]}
        most={4}
      />
    )
  );
}
