import { screen, waitFor } from '@testing-library/react-native';
import { addDays, addMonths, datesOfMonth, formatMonth, monthOf } from '@/domain/dates';
import { find, fleetWith, gone, pickDate, shows, today } from './financeHelpers.js';
import { press, type } from './gestures.js';
import { renderApp } from './renderApp.js';

const lastMonth = addMonths(monthOf(today), -1);
const stores = (server, entries) =>
  waitFor(() =>
    expect(server.all('expenses').filter(({ updatedAt }) => updatedAt > 1)).toMatchObject(entries),
  );

test('the quick expense takes its digits and three taps, and stores nothing more than it did', async () => {
  const { server } = await renderApp({ as: 'chef' });
  await press('Log expense');
  expect((await screen.findByLabelText('Amount')).props.autoFocus).toBe(true);
  await type('Amount', '40');
  await press('Fuel', 'radio');
  await press('Save expense');
  await stores(server, [{ cents: 4000 }]);
  expect(Object.keys(server.all('expenses')[0]).sort().join(' ')).toBe(
    'categoryId cents createdBy currency date id kind syncedAt updatedAt vesselId',
  );
});

test('a receipt in lira is charged in euros, split and taxed, and each category gets its share', async () => {
  const { server } = await renderApp({ as: 'captain', path: '/finance' });
  await press('Add expense');
  await type('Amount', '4850 TRY');
  await press('Berthing', 'radio');
  await press('More details');
  await type('Charged', '131.27');
  await screen.findByText('1 EUR = 36.9468 TRY');
  await type('Tax', '20%');
  await press('Split between categories');
  await type('Share 1', '4000');
  await screen.findByText('TRY 850.00 left to share');
  await press('More details');
  await press('Save expense');
  await press('Category 2: Choose');
  await press('Fuel', 'radio');
  await press('Save expense');
  await stores(server, [{ taxCents: 80_833, split: { cents: [400_000, 85_000] } }]);
  await shows('Berthing, Fuel', /TRY 4,850\.00= €131\.27/);

  await press('Dashboard', 'tab');
  await press('Fuel');
  await shows(/Share of TRY 4,850\.00/, /TRY 850\.00= €23\.01/);
  await press(/Share of/);
  await screen.findByText('Charged €131.27 at 1 EUR = 36.9468 TRY');
  await press('Copy entry');
  expect(await screen.findByLabelText('Share 2')).toHaveDisplayValue('850.00');
  expect(screen.getByLabelText('Charged')).toHaveDisplayValue('');
  await press('EUR', 'radio');
  expect(await find('TRY', 'radio')).not.toBeChecked();
  await press('Other…');
  await type('Search', 'antigua');
  await press('XCD', 'radio');
  await screen.findByText('East Caribbean Dollar');
});

test('a known supplier brings back its category, and its invoice number a warning', async () => {
  const known = {
    id: 'a',
    kind: 'invoice',
    supplier: 'Quay Pumps',
    invoiceNumber: 'Q-7',
    categoryId: 'deck',
  };
  const { server } = await renderApp({
    as: 'captain',
    server: fleetWith(known),
    path: `/finance?month=${lastMonth}`,
  });
  await press('Add expense');
  await press('Invoice', 'radio');
  await type('Amount', '90');
  await type('Supplier', 'quay pumps');
  await press(/^Date it/);
  await press('More details');
  await type('Invoice number', 'q7');
  await screen.findByText(/^Quay Pumps’s Q-7 is already there: €250\.00/);
  await press('Save invoice');
  await stores(server, [{ categoryId: 'deck', date: datesOfMonth(lastMonth).at(-1) }]);
});

test('a captain adds a receipt to a claim and corrects it offline, and the chef is still the one owed', async () => {
  const server = fleetWith({ id: 'taxi', note: 'Taxi', createdBy: 'chef', ownPocket: true });
  const { connect } = await renderApp({ as: 'captain', server, path: '/finance?entry=taxi' });
  await connect('down');
  await press('Add receipt');
  await press('Take a photo', 'radio');
  await screen.findByText('Receipt added');
  await press('Correct or move');
  expect(await find('Paid from Chiara Conti’s own pocket', 'checkbox')).toBeChecked();
  await press('Save correction');
  await screen.findByText('Nothing has been changed.');
  await type('Amount', '25');
  await press('Save correction');
  await screen.findByText('Amount: €250.00 → €25.00');
  await connect('up');
  await stores(server, [{ cents: 2500, addedPages: [expect.any(String)] }]);
  expect(server.get('expenses', 'taxi').cents).toBe(25_000);
  screen.unmount();

  await renderApp({ as: 'chef', server, path: '/finance' });
  await shows('Owed to you', /€25\.00/);
  await press(/Taxi/);
  await screen.findByText('Corrected by Callum Reid.');
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('Crew wages leads to the type Wage, where last month’s wages are repeated together', async () => {
  const wage = (crewUserId) => ({ id: crewUserId, kind: 'wage', crewUserId, date: `${lastMonth}-01` });
  const server = fleetWith(wage('captain'), wage('chef'), wage('deckhand'));
  server.put('categories', { id: 'crew-wages', name: 'Crew wages', archived: false });
  server.put('assignments', { id: 'deckhand', endDate: `${lastMonth}-20` });
  await renderApp({ as: 'captain', server, path: '/finance' });
  await press('Add expense');
  await press('Crew wages', 'radio');
  expect(await find('Wage', 'radio')).toBeChecked();
  await press(`Repeat ${formatMonth(lastMonth, 'MMMM')}’s wages`);
  await type('Chiara Conti’s wage in EUR', '300');
  await press('Save 2 wages');
  const date = `${monthOf(today)}-01`;
  await stores(server, [
    { crewUserId: 'captain', cents: 25_000, date },
    { crewUserId: 'chef', cents: 30_000, date },
  ]);
  await gone('New wage');
  screen.unmount();

  await renderApp({ as: 'chef', server, path: '/finance' });
  await press('Add expense');
  await find('Fuel', 'radio');
  expect(screen.queryByRole('radio', { name: 'Crew wages' })).toBeNull();
});

test('entries are found by any dates, by when they fall due, and by who logged them', async () => {
  const daysAgo = (days) => addDays(today, -days);
  const server = fleetWith(
    { id: 'a', note: 'Rope', date: daysAgo(70), createdBy: 'chef' },
    { id: 'b', note: 'Wax', date: daysAgo(40) },
    { id: 'c', note: 'Pump', date: daysAgo(71), kind: 'invoice', dueDate: daysAgo(41) },
  );
  await renderApp({ as: 'captain', server, path: '/finance' });
  await press(/^Month:/);
  await press('Choose dates…', 'radio');
  await pickDate('From', daysAgo(70));
  await pickDate('To', daysAgo(40));
  await press('Show entries');
  await find('Wax');
  await gone('Pump');
  await press('Logged by');
  await press('Chiara Conti', 'radio');
  await gone('Wax');
  await find('Rope');

  await press('Clear');
  await press(/^Month:/);
  await press('Choose dates…', 'radio');
  await press('Due date', 'radio');
  await press('Show entries');
  await find('Pump');
  await gone('Rope');
});
