import { z } from 'zod';
import { payingRefusal } from '../cash/accounts.js';
import { closedDateRefusal } from '../closing/months.js';
import { formatDate } from '../dates.js';
import { authorOf } from '../finance/entries.js';
import { changesBetween, describeChanges } from '../finance/history.js';
import { lockRefusal } from '../finance/locks.js';
import { paymentsOf } from '../finance/payments.js';
import { recordLink } from '../links.js';
import { namesFrom } from '../names.js';
import { notify } from '../notices.js';
import { canRead } from '../policy.js';
import { applyFields, changedFields, valuesOf } from '../records.js';
import { gone, locked, NOT_AVAILABLE, refuseIf, schemaRefusal } from '../refusal.js';
import { officersOnly } from '../tables/access.js';
import { fieldValues, id } from '../tables/fields.js';
import { expenses, REPLACED } from '../tables/finance.js';
import { getLive, plainWrite } from './writes.js';

export const CORRECTABLE = Object.keys(expenses.schema.shape).filter(
  (field) => field !== expenses.owner && !expenses.files.includes(field),
);
/** What commands have added to an entry. */
const CARRIED_OVER = ['payments', 'paymentsVoided', 'paidFrom', 'addedPages', 'lineId'];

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

/** An entry can name only its own vessel's accounts and charters. */
async function strayRefusal(old, entry, get) {
  const isInItsBooks = ({ accountId, closedIn, voidedBy }) => !voidedBy && (accountId || closedIn);
  if (old.vesselId !== entry.vesselId && paymentsOf(old).some(isInItsBooks))
    return locked(
      'A payment of this entry is in its vessel’s books. Void that payment, then move the entry.',
    );
  const charter = entry.charterId && (await get('charters', entry.charterId));
  if (entry.charterId && charter?.vesselId !== entry.vesselId)
    return gone('That charter is not one of this vessel’s.');
  return entry.accountId && payingRefusal(entry, entry.accountId, get);
}

async function namesIn(entries, { get, list }) {
  const found = (table, field) =>
    Promise.all(entries.filter((entry) => entry[field]).map((entry) => get(table, entry[field])));
  const [vessels, users, moneyAccounts, charters, categories] = (
    await Promise.all([
      found('vessels', 'vesselId'),
      found('users', 'crewUserId'),
      found('moneyAccounts', 'accountId'),
      found('charters', 'charterId'),
      list('categories', []),
    ])
  ).map((records) => records.filter(Boolean));
  return namesFrom({ vessels, users, moneyAccounts, charters, categories, assignments: [] });
}

/** Tells the author, and whoever corrected it before. Someone who cannot read the new entry learns nothing of it. */
async function notices(old, entry, changes, context) {
  const { user, now, get } = context;
  const ids = [...new Set([authorOf(old), old.createdBy])].filter((userId) => userId !== user.id);
  const people = await Promise.all(ids.map((userId) => get('users', userId)));
  const what = describeChanges(changes, entry.currency, await namesIn([old, entry], context)).join('; ');
  return people.filter(Boolean).flatMap((person) =>
    notify([person], `corrected_${entry.id}`, now, {
      title: `${user.displayName} corrected your entry of ${formatDate(old.date)}`,
      ...(canRead(person, 'expenses', entry)
        ? { body: what, link: recordLink('expenses', entry.id) }
        : { body: 'It is no longer among your entries.', link: '/finance' }),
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
    refuseIf(mayCorrect({ user, after: entry }) || lockRefusal(old, [...changed, 'replacedBy']));
    await getLive(get, 'vessels', entry.vesselId);
    const organisation = await get('organisations', user.orgId);
    refuseIf(
      closedDateRefusal({ after: entry, changed, organisation }) || (await strayRefusal(old, entry, get)),
    );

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
