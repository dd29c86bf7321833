import { accountsById, checkCount } from '../../domain/cash/balances.js';
import { movementsOf } from '../../domain/cash/movements.js';
import { rowsOf, totalsOf } from '../../domain/charters/account.js';
import { addDays, addMonths, HOUR, monthOf } from '../../domain/dates.js';
import { isPaidOnEntry } from '../../domain/finance/payments.js';
import { rateBook } from '../../domain/finance/rates.js';
import { namesFrom } from '../../domain/names.js';

const FOR_GUESTS = ['guest-provisions', 'fuel'];
const LINES_PER_CHARTER = 7;
const PETTY = 40_000;

const noon = (date) => Date.parse(date) + 12 * HOUR;

function openAccounts({ add, today, size }, { vesselId, captain, spenders }) {
  const openedOn = `${addMonths(monthOf(today), 1 - size.accountMonths)}-01`;
  const open = (id, name, kind, currency, units, holder) =>
    add('moneyAccounts', {
      id,
      vesselId,
      name,
      kind,
      currency,
      openingCents: units * 100,
      openedOn,
      holderId: holder?.id,
    });
  const chef = spenders.find(({ role }) => role === 'crew');
  open('bank', 'Bank', 'bank', 'EUR', 250_000);
  open('card', 'Ship’s card', 'card', 'EUR', 20_000);
  open('dollars', 'Dollar safe', 'cash', 'USD', 0);
  for (const [holder, account] of [
    [captain, open('safe', 'Safe', 'cash', 'EUR', 8000, captain)],
    [chef, open('float', 'Chef’s float', 'cash', 'EUR', 0, chef)],
  ])
    Object.assign(holder ?? {}, {
      heldAccounts: { [account.id]: vesselId },
      heldUntil: { [account.id]: '2099-12-31' },
    });
  return { openedOn, chef };
}

function payFromAccounts(entries, { openedOn, chef }) {
  for (const entry of entries) {
    const box = entry.createdBy === chef?.id || entry.categoryId === 'crew-provisions' ? 'float' : 'safe';
    const cash = entry.cents < PETTY && !entry.charged && { EUR: box, USD: 'dollars' }[entry.currency];
    if (isPaidOnEntry(entry) && entry.date >= openedOn) entry.accountId = cash || 'card';
    for (const payment of Object.values(entry.payments ?? {}).filter(({ date }) => date >= openedOn)) {
      payment.accountId = 'bank';
      entry.paidFrom = ['bank'];
    }
  }
}

/** Money accounts for one vessel, a float with a count, a charter that is settled and one that is running. */
export function addCash(sample, ship) {
  const { add, records, today } = sample;
  const { vesselId, captain } = ship;
  const opened = openAccounts(sample, ship);
  const entries = records.expenses.filter((entry) => entry.vesselId === vesselId);
  const rates = rateBook(records.fxRates, 'EUR');

  function move(kind, date, cents, ends) {
    const sent = { cents, currency: 'EUR' };
    const id = `transfer-${records.transfers.length + 1}`;
    add('transfers', {
      id,
      vesselId,
      kind,
      sent,
      received: sent,
      date,
      movedAt: noon(date),
      createdBy: captain.id,
      ...ends,
    });
  }
  const { openedOn } = opened;
  move('moneyIn', openedOn, 15_000_000, { toAccountId: 'bank', note: 'Monthly funding' });
  move('topUp', openedOn, 3_000_000, { fromAccountId: 'bank', toAccountId: 'card' });
  move('advance', openedOn, 200_000, { fromAccountId: 'safe', toAccountId: 'float' });
  move('exchange', openedOn, 200_000, {
    fromAccountId: 'safe',
    toAccountId: 'dollars',
    received: { cents: 215_000, currency: 'USD' },
  });

  const stores = entries.filter((entry) => isPaidOnEntry(entry) && FOR_GUESTS.includes(entry.categoryId));
  function charter(id, guest, startDate) {
    for (const [day, entry] of stores.splice(0, LINES_PER_CHARTER).entries())
      Object.assign(entry, { charterId: id, date: addDays(startDate, day % 4) });
    move('moneyIn', startDate, 1_800_000, { toAccountId: 'safe', charterId: id, note: 'Allowance' });
    return add('charters', {
      id,
      vesselId,
      guest,
      startDate,
      endDate: addDays(startDate, 9),
      currency: 'EUR',
    });
  }
  const past = charter('past-charter', 'The Lindqvist family', addDays(today, -26));
  charter('running-charter', 'Mr and Mrs Okoye', addDays(today, -4));
  payFromAccounts(entries, opened);

  const statement = () =>
    rowsOf(past, { entries, transfers: records.transfers, rates, nameOf: namesFrom(records) });
  const { left } = totalsOf(statement());
  const ends = {
    [left > 0 ? 'fromAccountId' : 'toAccountId']: 'safe',
    charterId: past.id,
    note: 'Settlement',
  };
  move(left > 0 ? 'moneyOut' : 'moneyIn', past.endDate, Math.abs(left), ends);
  Object.assign(past, { settledOn: past.endDate, settledByName: captain.displayName });
  add('settlements', { id: past.id, vesselId, date: past.endDate, ...statement() });

  const accounts = accountsById(records.moneyAccounts);
  const movements = [...entries, ...records.transfers]
    .flatMap((record) => movementsOf(record, accounts, rates))
    .filter(({ accountId }) => accountId === 'float');
  const count = { date: addDays(today, -1), countedAt: noon(addDays(today, -1)) };
  add('counts', {
    ...count,
    id: 'float-count',
    vesselId,
    accountId: 'float',
    accountName: accounts.get('float').name,
    cents: Math.max(0, checkCount(count, accounts.get('float'), movements).expected - 450),
    currency: 'EUR',
    createdBy: captain.id,
  });
}

/** The office asks the captain about his latest expense. */
export function addQuery({ add, records, now }, { vesselId, captain }) {
  const [entry] = records.expenses
    .filter((each) => each.vesselId === vesselId && each.createdBy === captain.id && each.kind === 'expense')
    .sort((a, b) => b.date.localeCompare(a.date));
  if (!entry) return;
  add('comments', {
    id: 'first-query',
    vesselId,
    expenseId: entry.id,
    userId: captain.id,
    onWage: false,
    kind: 'question',
    text: 'Was this agreed with the owner?',
    createdAt: now - 2 * HOUR,
    createdBy: records.users[0].id,
  });
}
