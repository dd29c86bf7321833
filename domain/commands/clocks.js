import { clockChange, clockChangeKey, datesAltered, storedClockChange } from '../crew/clocks.js';
import { formatDate } from '../dates.js';
import { applyFields } from '../records.js';
import { locked, refuseIf } from '../refusal.js';
import { officersOnly, onVessel } from '../tables/access.js';
import { id } from '../tables/fields.js';
import { getLive, plainWrite } from './writes.js';

/** An approved record stays as it was signed. */
async function approvedHoursRefusal(vesselId, date, { get, list }) {
  const days = await list('restDays', [onVessel(vesselId), ['date', '==', date]]);
  const people = await Promise.all(
    days.filter((day) => day.approvedBy).map((day) => get('users', day.userId)),
  );
  const names = people.map((person) => person?.displayName ?? 'someone who has left').sort();
  return (
    names.length > 0 &&
    locked(`Hours for ${formatDate(date)} are approved. First reopen that month for ${names.join(', ')}.`)
  );
}

const clockCommand = (verb, valueOf) => ({
  verb,
  input: clockChange.extend({ vesselId: id() }),
  async run({ vesselId, ...change }, { user, get, list }) {
    refuseIf(officersOnly('record a change of the clocks')({ user, after: { vesselId } }));
    const { clockChanges } = await getLive(get, 'vessels', vesselId);
    const key = clockChangeKey(change);
    const current = clockChanges?.[key] ?? null;
    const value = valueOf(storedClockChange(change), current);
    if (value === current) return [];
    const fields = { [`clockChanges.${key}`]: value };
    for (const date of datesAltered({ clockChanges }, applyFields({ clockChanges }, fields)))
      refuseIf(await approvedHoursRefusal(vesselId, date, { get, list }));
    return [plainWrite('vessels', vesselId, fields)];
  },
});

export const recordClockChange = clockCommand('Clock change', (given) => given);

// If someone has corrected the change meanwhile, their correction stays.
export const removeClockChange = clockCommand('Remove clock change', (given, current) =>
  given === current ? null : current,
);
