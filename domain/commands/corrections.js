import { z } from 'zod';
import { formatDate } from '../dates.js';
import { authorOf } from '../finance/entries.js';
import { changesBetween, describeChanges } from '../finance/history.js';
import { lockRefusal } from '../finance/locks.js';
import { recordLink } from '../links.js';
import { namesFrom } from '../names.js';
import { canRead } from '../policy.js';
import { applyFields, changedFields, valuesOf } from '../records.js';
import { NOT_AVAILABLE, refuseIf, schemaRefusal } from '../refusal.js';
import { officersOnly } from '../tables/access.js';
import { fieldValues, id } from '../tables/fields.js';
import { expenses, REPLACED } from '../tables/finance.js';
import { getLive, plainWrite } from './writes.js';

export const CORRECTABLE = Object.keys(expenses.schema.shape).filter(
  (field) => field !== expenses.owner && !expenses.files.includes(field),
);
/** What commands have added to an entry. */
const CARRIED_OVER = ['payments', 'paymentsVoided', 'addedPages'];

const mayCorrect = officersOnly('correct or move an entry');

async function replacementOf(old, values, { user, get }) {
  const loggedBy = authorOf(old);
  // Whoever is named here can read the entry, whatever their role, so a wage names nobody.
  const author = loggedBy !== user.id &&
    values.kind !== 'wage' && {
      loggedBy,
      loggedByName: (await get('users', loggedBy))?.displayName ?? old.loggedByName,
    };
  return changedFields(
    {},
    { ...values, ...valuesOf(old, CARRIED_OVER), ...author, createdBy: user.id, replaces: old.id },
  );
}

async function namesIn(entries, { get, list }) {
  const found = (table, field) =>
    Promise.all(entries.filter((entry) => entry[field]).map((entry) => get(table, entry[field])));
  const [vessels, users, categories] = (
    await Promise.all([found('vessels', 'vesselId'), found('users', 'crewUserId'), list('categories', [])])
  ).map((records) => records.filter(Boolean));
  return namesFrom({ vessels, users, categories, assignments: [] });
}

/** Tells the author, and whoever corrected it before. Someone who cannot read the new entry learns nothing of it. */
async function notices(old, entry, changes, context) {
  const { user, now, get } = context;
  const ids = [...new Set([authorOf(old), old.createdBy])].filter((userId) => userId !== user.id);
  const people = await Promise.all(ids.map((userId) => get('users', userId)));
  const what = describeChanges(changes, entry.currency, await namesIn([old, entry], context)).join('; ');
  return people.filter(Boolean).map((person) =>
    plainWrite('notifications', `corrected_${entry.id}_${person.id}`, {
      userId: person.id,
      title: `${user.displayName} corrected your entry of ${formatDate(old.date)}`,
      ...(canRead(person, 'expenses', entry)
        ? { body: what, link: recordLink('expenses', entry.id) }
        : { body: 'It is no longer among your entries.', link: '/finance' }),
      createdAt: now,
      updatedAt: now,
    }),
  );
}

/**
 * Replaces an entry with a new one of the caller's own. `fields` are only what they changed, so whatever else has
 * happened to the entry since they saw it is kept.
 */
export const correctExpense = {
  verb: 'Correct',
  input: z.object({ expenseId: id(), correctionId: id(), fields: fieldValues() }),
  async run({ expenseId, correctionId, fields }, context) {
    const { user, now, get } = context;
    const old = await get('expenses', expenseId);
    refuseIf(old ? mayCorrect({ user, after: old }) : NOT_AVAILABLE);
    refuseIf(
      !Object.keys(fields).every((field) => CORRECTABLE.includes(field)) &&
        'That part of the entry cannot be corrected.',
    );
    if (old.replacedBy) {
      const unmet = changedFields(await get('expenses', old.replacedBy), fields);
      refuseIf(old.replacedBy !== correctionId && Object.keys(unmet).length > 0 && REPLACED);
      return [];
    }
    refuseIf((old.deletedAt || (await get('expenses', correctionId))) && NOT_AVAILABLE);

    refuseIf(schemaRefusal(expenses.schema, applyFields(old, fields)));
    const entry = await replacementOf(old, expenses.schema.parse(applyFields(old, fields)), context);
    const changes = changesBetween(old, entry);
    const changed = changes.map(({ field }) => field);
    refuseIf(changes.length === 0 && 'Nothing has been changed.');
    refuseIf(mayCorrect({ user, after: entry }) || lockRefusal(old, changed));
    await getLive(get, 'vessels', entry.vesselId);

    const { vesselId, date } = entry;
    const line = {
      vesselId,
      date,
      at: now,
      by: user.id,
      byName: user.displayName,
      changes,
      isCorrection: true,
    };
    return [
      plainWrite('expenses', correctionId, { ...entry, updatedAt: now }),
      plainWrite('expenses', expenseId, { deletedAt: now, replacedBy: correctionId }),
      plainWrite('history', `${correctionId}_corrected`, { ...line, expenseId: correctionId }),
      ...(await notices(old, { ...entry, id: correctionId }, changes, context)),
    ];
  },
};
