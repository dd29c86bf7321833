import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { addDays, addMonths, monthOf } from '@/domain/dates';
import { find, fleetWith, shows, today } from './financeHelpers.js';
import { press, type } from './gestures.js';
import { renderApp } from './renderApp.js';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///printed.pdf' })) }));
jest.mock('@/src/device/share', () => ({ shareFile: jest.fn() }));

const vesselId = 'halcyon';
const allowance = { cents: 100_000, currency: 'EUR' };

function fleetWithSafe(...entries) {
  const server = fleetWith(...entries);
  const safe = { id: 'safe', vesselId, name: 'Safe', kind: 'cash', currency: 'EUR', openingCents: 50_000 };
  server.put('moneyAccounts', { ...safe, openedOn: addDays(today, -9), updatedAt: 1 }, 1);
  return server;
}

test('a fleet with no account and no charter is asked about neither', async () => {
  await renderApp({ as: 'captain' });
  await press('Log expense');
  await find('Paid from my own pocket', 'checkbox');
  expect([screen.queryByText('Paid from'), screen.queryByText(/charter/i)]).toEqual([null, null]);
});

test('entries with no account are placed together, and a receipt found after a count mends its difference', async () => {
  const server = fleetWithSafe(
    { id: 'own', note: 'Rope', cents: 600 },
    { id: 'bill', note: 'Pump', kind: 'invoice', payments: { first: { cents: 400, date: today } } },
    { id: 'chefs', note: 'Fish', cents: 2000, createdBy: 'chef' },
  );
  await renderApp({ as: 'captain', server, path: '/finance?tab=cash' });
  await press('Place them');
  await press('Select entries');
  for (const name of [/Rope/, /Pump/, /Fish/]) await press(name, 'checkbox');
  await press('Place');
  await press(/Safe/, 'radio');
  await press('Back');
  await shows(/Safe/, /€470\.00/);

  await press(/Safe/);
  await press('Count');
  await press('Tally by notes');
  await type('50 ×', '9');
  await screen.findByText('€20.00 short');
  await press('Save count');
  await find('Write off');
  await press('Close');
  await press('Home');
  await press('Log expense');
  await type('Amount', '20');
  await press('Deck', 'radio');
  await press('Safe', 'radio');
  await press('This was before the count', 'checkbox');
  await press('Save expense');
  await waitFor(() => expect(server.all('expenses').at(-1).movedAt).toBe(server.all('counts')[0].countedAt));
  await press('Log expense');
  expect(await find('Safe', 'radio')).toBeChecked();
});

test('whoever takes over a cash box that is short is told so, and a handover entered twice is confirmed once', async () => {
  const server = fleetWithSafe();
  const found = { accountId: 'safe', accountName: 'Safe', cents: 45_000, currency: 'EUR', date: today };
  const handover = { ...found, vesselId, countedAt: 1, toUserId: 'chef', createdBy: 'captain' };
  server.put(
    'counts',
    ['first', 'again'].map((id) => ({ ...handover, id })),
    1,
  );
  await renderApp({ as: 'chef', server, path: '/home' });
  await userEvent.press((await screen.findAllByRole('button', { name: 'Confirm' }))[0]);
  await press('Yes, I hold it now');
  await shows(/You hold €500\.00/, /€50\.00 short at the last count/);
  expect(screen.queryByText(/hands you Safe/)).toBeNull();
});

test('month end leads to what names no account, before a close fixes the balances without it', async () => {
  const date = `${addMonths(monthOf(today), -1)}-15`;
  const server = fleetWithSafe(
    { id: 'rope', note: 'Rope', date },
    { id: 'wax', note: 'Wax', date, accountId: 'safe' },
  );
  server.put('moneyAccounts', { id: 'safe', openedOn: date }, 1);
  await renderApp({ as: 'manager', server, path: '/finance?tab=close' });
  await press(/1 entry names no account/);
  await find(/Rope/);
  expect(screen.queryByText('Wax')).toBeNull();
});

test('a charter is given its missing rate, settled and printed with no link', async () => {
  const server = fleetWithSafe({
    id: 'berth',
    note: '<b>Berth</b>',
    cents: 3_000_000,
    currency: 'TRY',
    charterId: 'smith',
  });
  server.put(
    'charters',
    { id: 'smith', vesselId, guest: 'Smith', startDate: today, endDate: today, currency: 'EUR' },
    1,
  );
  const ends = { kind: 'moneyIn', toAccountId: 'safe', charterId: 'smith' };
  server.put(
    'transfers',
    { id: 'apa', vesselId, ...ends, sent: allowance, received: allowance, date: today },
    1,
  );
  const { connect } = await renderApp({ as: 'captain', server, path: '/charter?charter=smith' });
  await connect('down');
  await find('Give rates to settle');
  await press('Give rates');
  await type('EUR for 1 TRY', '0,027');
  await press('Save rates');
  await screen.findByText(/running low/);
  await press('Settle…');
  await screen.findByText(/Not heard from lately.*Chiara Conti/);
  await press('Safe', 'radio');
  await press('Settle');
  await screen.findByText(/^Settled by Callum Reid/);

  await press('Print statement');
  await screen.findByText(/No receipt was attached: No\. 1 <b>Berth<\/b>\./);
  await press('Print anyway');
  await waitFor(() => expect(printToFileAsync).toHaveBeenCalled());
  expect(printToFileAsync.mock.calls[0][0].html).toMatch(
    /Returned: Settlement[^]*−€190\.00[^]*&lt;b&gt;Berth[^]*€810\.00/,
  );
  await connect('up');
  await waitFor(() =>
    expect(server.all('transfers').at(-1)).toMatchObject({ fromAccountId: 'safe', sent: { cents: 19_000 } }),
  );
});

test('Home tells of what a card turns out to have been charged for a settled charter, but not of a new rate', async () => {
  const inDollars = { cents: 10_000, currency: 'USD', charterId: 'smith' };
  const server = fleetWith(
    { id: 'fuel', ...inDollars, charged: { cents: 9450, currency: 'EUR' } },
    { id: 'ice', ...inDollars },
  );
  const dates = { startDate: today, endDate: today, settledOn: today };
  const row = { date: today, title: 'Fuel', category: 'Fuel', cents: 10_000, currency: 'USD', worth: 9200 };
  server.put(
    'fxRates',
    { id: 'usd', month: monthOf(today), currency: 'USD', baseCurrency: 'EUR', toBase: 0.99 },
    1,
  );
  server.put('charters', { id: 'smith', vesselId, guest: 'Smith', currency: 'EUR', ...dates }, 1);
  const lines = ['fuel', 'ice'].map((id) => ({ ...row, id }));
  server.put('settlements', { id: 'smith', vesselId, date: today, money: [], lines }, 1);
  await renderApp({ as: 'captain', server, path: '/home' });
  await screen.findByText(
    'The charter of Smith has changed since it was settled. To be paid by the guest: €186.50.',
  );
  await press('Open the charter of Smith');
  await find(/Taken back: Fuel/);
});

test('an approved entry’s form takes only a note and pages, and its author answers a query from Home', async () => {
  const server = fleetWith({
    id: 'taxi',
    createdBy: 'chef',
    approvedBy: 'manager',
    approvedAt: 1,
    ownPocket: false,
  });
  const asked = { kind: 'question', text: 'Where to?', createdAt: 1, createdBy: 'manager' };
  server.put(
    'comments',
    { id: 'q', vesselId, expenseId: 'taxi', userId: 'chef', onWage: false, ...asked },
    1,
  );
  await renderApp({ as: 'chef', server, path: '/home' });
  await press(/Where to\?/);
  await press('Answer');
  await type('Your answer', 'The market');
  await press('Send answer');
  await screen.findByText('Answered');
  await press('Edit');
  await screen.findByText('To change these, first ask a manager to withdraw the approval.');
  expect(screen.queryByLabelText('Date')).toBeNull();
  await type('Note', 'To the market');
  await press('Save expense');
  await waitFor(() => expect(server.get('expenses', 'taxi').note).toBe('To the market'));
});
