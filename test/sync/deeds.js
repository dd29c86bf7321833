import { paymentsOf } from '../../domain/finance/payments.js';
import { syncActions } from '../../src/services/sync.js';
import { pickedPhoto } from '../fakes/memoryDevice.js';
import { expense } from './harness.js';

const PAID = { cents: 100, date: '2027-01-15' };
const next = (choices, value) => choices[(choices.indexOf(value) + 1) % choices.length];

// A new value for each field. Where it can, the value is unique to its step.
export const NEW_VALUES = {
  cents: ({ index }) => 30_000 + index,
  currency: ({ seen }) => next(['EUR', 'GBP', 'USD'], seen.currency),
  kind: ({ seen }) => next(['invoice', 'expense', 'fee'], seen.kind),
  ownPocket: ({ seen }) => !seen.ownPocket || undefined,
  categoryId: ({ token }) => token,
  date: ({ seen }) => next(['2027-01-15', '2026-12-31', '2026-11-30'], seen.date),
  dueDate: ({ seen }) => next([undefined, '2027-02-01', '2027-03-01'], seen.dueDate),
  crewUserId: ({ seen }) => next([undefined, 'chef', 'deckhand'], seen.crewUserId),
  accountId: ({ seen }) => next([undefined, 'float'], seen.accountId),
  supplier: ({ token }) => token,
  note: ({ token }) => token,
  receiptPath: ({ runtime, seen }) => runtime.attach('expenses', seen.id, pickedPhoto()),
};

const saving = ({ runtime }, table, seen, values) => ({
  table,
  seen,
  values,
  act: () => runtime.save(table, { id: seen.id, ...values }, seen),
});

/**
 * What users do in the simulation. Each gives nothing if there is no occasion for it, or `{ table, seen, values, act }`:
 * the record as its user saw it, what they entered, and the action that saves it.
 */
export const DEEDS = {
  async create({ runtime, token: id }, { photo, paid }) {
    const isCrew = runtime.user().role === 'crew';
    const values = expense({
      id,
      ...(isCrew ? { ownPocket: true } : { kind: 'invoice' }),
      ...(photo && { receiptPath: await runtime.attach('expenses', id, pickedPhoto()) }),
    });
    const payments = paid && !isCrew ? { [id]: PAID } : undefined;
    const act = () => runtime.save('expenses', { ...values, payments });
    return { table: 'expenses', seen: { id }, values, paymentId: payments && id, act };
  },

  async edit(turn, { field }) {
    const seen = turn.own;
    return seen && saving(turn, 'expenses', seen, { [field]: await NEW_VALUES[field]({ ...turn, seen }) });
  },

  remove: ({ runtime, own: seen }) =>
    seen && { table: 'expenses', seen, act: () => runtime.remove('expenses', seen.id) },

  pay: ({ runtime, token: paymentId, any: seen }) =>
    seen && {
      table: 'expenses',
      seen,
      paymentId,
      act: () => runtime.command('pay', { ...PAID, expenseId: seen.id, paymentId, currency: seen.currency }),
    },

  voidPayment({ runtime, any: seen }) {
    const paymentId = seen && paymentsOf(seen).find(({ voidedBy }) => !voidedBy)?.id;
    return paymentId && { act: () => runtime.command('voidPayment', { expenseId: seen.id, paymentId }) };
  },

  recategorise: ({ runtime, token: categoryId, any: seen }) =>
    seen && {
      table: 'expenses',
      seen,
      values: { categoryId },
      act: () => runtime.command('recategorise', { expenseId: seen.id, categoryId }),
    },

  transfer({ runtime, token: id, index }) {
    const sent = { cents: 1000 + index, currency: 'EUR' };
    const ends = { kind: 'advance', fromAccountId: 'safe', toAccountId: 'float' };
    const values = { vesselId: 'halcyon', ...ends, sent, received: sent, date: PAID.date, movedAt: 1 };
    return saving({ runtime }, 'transfers', { id }, values);
  },

  count({ runtime, token: id, index: cents }) {
    const account = { accountId: 'float', accountName: 'Float', currency: 'EUR' };
    return saving(
      { runtime },
      'counts',
      { id },
      { vesselId: 'halcyon', ...account, cents, date: PAID.date, countedAt: 1 },
    );
  },

  async revise(turn, { field }) {
    const seen = turn.runtime.get('procedures', 'fire');
    const attach = async () => [
      ...seen.attachments,
      await turn.runtime.attach('procedures', 'fire', pickedPhoto()),
    ];
    return saving(turn, 'procedures', seen, {
      [field]: field === 'attachments' ? await attach() : turn.token,
    });
  },

  retry: ({ runtime }) => ({ act: syncActions(runtime).retryAll }),

  saveAgain(turn) {
    const seen = turn.entries.find(
      ({ sync, createdBy }) => sync === 'failed' && createdBy === turn.runtime.user().id,
    );
    return seen && saving(turn, 'expenses', seen, {});
  },

  putBack({ runtime, notices: [notice] }) {
    if (!notice) return undefined;
    const { table, id, names, values: lost } = notice.lostEdit;
    const values = Object.fromEntries(
      names.filter((name) => name !== 'deletedAt').map((name) => [name, lost[name]]),
    );
    return { table, seen: runtime.get(table, id), values, act: () => syncActions(runtime).putBack(notice) };
  },
};
