import { accountsById } from '../../domain/cash/balances.js';
import { movementsOf } from '../../domain/cash/movements.js';
import { addDays, HOUR } from '../../domain/dates.js';
import { rateBook } from '../../domain/finance/rates.js';
import { sumOf } from '../../domain/money.js';
import { lineIdOf } from '../../domain/reconciling/ids.js';

const DAYS = 25;
const BANKS_RATE = 1.018;

/** The card's first four weeks as its bank has them. Two purchases were never logged, and the last entry is not booked yet. */
export function addStatement({ add, records, now }) {
  const accounts = accountsById(records.moneyAccounts);
  const { id: accountId, vesselId, currency, openedOn: from, openingCents } = accounts.get('card');
  const [rates, to] = [rateBook(records.fxRates, 'EUR'), addDays(from, DAYS + 2)];
  const booked = [...records.transfers, ...records.expenses]
    .flatMap((record) => movementsOf(record, accounts, rates))
    .filter((each) => each.accountId === accountId && each.cents && each.date <= addDays(from, DAYS))
    .sort((a, b) => a.date.localeCompare(b.date))
    .slice(0, -1)
    .map(({ entry, date, cents, estimated }, index) => ({
      date: addDays(date, index % 3),
      cents: estimated ? Math.round(cents * BANKS_RATE) : cents,
      description: entry ? (entry.supplier ?? `Card payment ${4100 + index}`).toUpperCase() : 'CARD LOAD',
    }));
  const unlogged = [
    { date: addDays(from, 4), cents: -7215, description: 'POISSONNERIE DU PORT' },
    { date: addDays(from, DAYS), cents: -1500, description: 'MONTHLY CARD FEE' },
  ];
  const lines = [...booked, ...unlogged].map((line) =>
    add('statementLines', {
      ...line,
      id: lineIdOf({ ...line, accountId, number: 1 }),
      vesselId,
      accountId,
      currency,
    }),
  );
  const [manager] = records.users;
  add('imports', {
    id: 'card-statement',
    importId: 'card-statement',
    fileName: 'Card statement.csv',
    table: 'statementLines',
    at: now - 3 * HOUR,
    by: manager.id,
    byName: manager.displayName,
    count: lines.length,
    items: lines.map(({ id }) => ({ id })),
    statement: {
      accountId,
      from,
      to,
      closing: { date: to, cents: openingCents + sumOf(lines.map(({ cents }) => cents)) },
    },
  });
}
