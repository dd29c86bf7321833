import { screen, waitFor } from '@testing-library/react-native';
import { cellsOf } from '@/domain/rest';
import { find, fleetWith, shows, today } from './financeHelpers.js';
import { press, type } from './gestures.js';
import { renderApp } from './renderApp.js';

/** A fleet with an invoice, a wage and a day of the chef's hours, in which `id` has these permissions. */
function fleetGiving(id, permissions) {
  const server = fleetWith(
    { id: 'bill', kind: 'invoice', supplier: 'Leeward Fuels' },
    { id: 'pay', kind: 'wage', crewUserId: 'chef', cents: 300_000 },
  );
  const own = { userId: 'chef', vesselId: 'halcyon', vesselIds: ['halcyon'] };
  server.put('restDays', { ...own, id: `chef_${today}`, date: today, cells: cellsOf([8, 17]) });
  server.put('users', { id, ...permissions });
  return server;
}

const renderWith = (as, permissions, path) => renderApp({ as, path, server: fleetGiving(as, permissions) });

const offered = (...names) => names.filter((name) => screen.queryByRole('button', { name }));

test('a manager gives permissions, and a tick made under another role is not saved', async () => {
  const { server } = await renderApp({ as: 'manager', path: '/crew?person=deckhand&edit=1' });
  await press('Keeps the books', 'checkbox');
  await press('Captain', 'radio');
  await press('View only', 'checkbox');
  expect(screen.getByText(/^Reads and exports their vessels’ money/)).toBeOnTheScreen();
  await press('Save person');
  await waitFor(() =>
    expect(server.get('users', 'deckhand')).toMatchObject({ role: 'captain', viewOnly: true }),
  );
  expect(server.get('users', 'deckhand')).not.toHaveProperty('keepsBooks');
});

test('a captain edits someone who keeps safety, and cannot take that away', async () => {
  const server = fleetGiving('deckhand', { keepsSafety: true });
  await renderApp({ as: 'captain', server, path: '/crew?person=deckhand&edit=1' });
  expect(await find('Keeps safety', 'checkbox')).toBeDisabled();
  await press('May log expenses', 'checkbox');
  await press('Save person');
  await waitFor(() =>
    expect(server.get('users', 'deckhand')).toMatchObject({ crewCanLogExpenses: true, keepsSafety: true }),
  );
});

test('someone who keeps the books sees spending without wages, and logs an invoice but no payment', async () => {
  const { server } = await renderWith('deckhand', { keepsBooks: true }, '/finance');
  await shows(/all months/, /€250\.00/);
  expect(screen.getByText('Wages are not included in these figures.')).toBeOnTheScreen();
  expect(offered('Select entries', 'Scan invoice')).toEqual(['Scan invoice']);
  await press('Recap', 'tab');
  await screen.findByText('Invoices');
  expect(screen.queryByText('Wages')).toBeNull();

  await press('Add expense');
  await press('Invoice', 'radio');
  expect(screen.queryByLabelText('Already paid')).toBeNull();
  await type('Amount', '90');
  await press('Deck', 'radio');
  await press('Save invoice');
  await waitFor(() =>
    expect(server.all('expenses').at(-1)).toMatchObject({ kind: 'invoice', createdBy: 'deckhand' }),
  );
});

test('someone who keeps safety approves the crew’s hours and writes procedures, and has no money or details', async () => {
  const { server } = await renderWith('deckhand', { keepsSafety: true }, '/crew?person=chef');
  await find(/Hours of rest/);
  expect(screen.queryByText(/Personal details|Visa trips/)).toBeNull();
  expect(offered('Edit person', 'Deactivate', 'Add assignment')).toEqual([]);
  for (const name of [/Hours of rest/, 'Approve month', 'Approve']) await press(name);
  await waitFor(() => expect(server.get('restDays', `chef_${today}`).approvedBy).toBe('deckhand'));

  await press('More');
  expect(offered('Finance', 'My Expenses', 'Admin', 'Compliance')).toEqual(['Compliance']);
  await press('Compliance');
  await press('Procedures', 'tab');
  expect(await find('Add procedure')).toBeOnTheScreen();
  for (const name of ['More', 'Documents', 'Add document']) await press(name);
  expect(await find('Dan Okafor', 'checkbox')).toBeChecked();
});

test.each([
  ['manager', ['Finance', 'Account']],
  ['captain', ['Home', 'Finance', 'Fleet', 'Account']],
])('a %s who only views has %j, and can change nothing', async (id, menu) => {
  await renderWith(id, { viewOnly: true }, '/finance?tab=to-pay');
  await shows(/^Unpaid/, /€3,250\.00/);
  expect(offered('Home', 'Finance', 'Fleet', 'Compliance', 'Crew', 'Account', 'More')).toEqual(menu);
  expect(offered('Add expense', 'Scan invoice', 'Select entries', 'Export CSV')).toEqual(['Export CSV']);
  await press(/Leeward Fuels/);
  await screen.findByText('History');
  expect(offered('Edit', 'Recategorise', 'Delete entry', 'Add payment', 'Pay the rest')).toEqual([]);
});

test('a yacht’s owner has her status and position on Home, and nothing of her crew', async () => {
  await renderWith('captain', { viewOnly: true });
  expect(await screen.findByText('Position not shared')).toBeOnTheScreen();
  expect(offered(/^Status/, 'Raise alert', 'Presence board', 'Log expense')).toEqual([]);
});

test('a yacht’s owner is on no list of the crew', async () => {
  const server = fleetGiving('captain', { viewOnly: true });
  server.put('assignments', [
    { id: 'captain', startDate: today },
    { id: 'chef', startDate: today },
  ]);
  for (const [path, ...presses] of [
    ['/presence'],
    ['/calendar'],
    ['/crew', ['Crew list'], ['Halcyon', 'radio']],
    ['/home', ['Log expense'], ['Wage', 'radio'], [/^Crew member/]],
  ]) {
    await renderApp({ as: 'manager', server, path });
    for (const control of presses) await press(...control);
    await screen.findAllByText(/Chiara Conti/);
    expect(screen.queryByText(/Callum Reid/, { includeHiddenElements: true })).toBeNull();
    screen.unmount();
  }
});

test('crew see their shipmates’ ranks', async () => {
  const server = fleetWith();
  server.put('rosters', { id: 'halcyon', people: { chef: { name: 'Chiara Conti', rank: 'Chef' } } });
  await renderApp({ as: 'deckhand', server, path: '/presence' });
  expect(await screen.findByText('Chef')).toBeOnTheScreen();
});
