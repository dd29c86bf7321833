import { clockChange, clockChangeKey, storedClockChange } from '../crew/clocks.js';
import { refuseIf } from '../refusal.js';
import { officersOnly } from '../tables/access.js';
import { id } from '../tables/fields.js';
import { getLive, plainWrite } from './writes.js';

const clockCommand = (verb, valueOf) => ({
  verb,
  input: clockChange.extend({ vesselId: id() }),
  async run({ vesselId, ...change }, { user, get }) {
    refuseIf(officersOnly('record a change of the clocks')({ user, after: { vesselId } }));
    const { clockChanges } = await getLive(get, 'vessels', vesselId);
    const key = clockChangeKey(change);
    const current = clockChanges?.[key] ?? null;
    const value = valueOf(storedClockChange(change), current);
    return value === current ? [] : [plainWrite('vessels', vesselId, { [`clockChanges.${key}`]: value })];
  },
});

export const recordClockChange = clockCommand('Clock change', (given) => given);

// If someone has corrected the change meanwhile, their correction stays.
export const removeClockChange = clockCommand('Remove clock change', (given, current) =>
  given === current ? null : current,
);
