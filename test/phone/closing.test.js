import { screen, waitFor } from '@testing-library/react-native';
import { addMonths, formatMonth, monthOf } from '@/domain/dates';
import { find, fleetWith, pickDate, today } from './financeHelpers.js';
import { press, type } from './gestures.js';
import { renderApp } from './renderApp.js';

const vesselId = 'halcyon';
const [earlier, last] = [-3, -1].map((ahead) => addMonths(monthOf(today), ahead));
const request = { vesselId, onWage: false, kind: 'request', createdAt: 1, createdBy: 'manager' };

test('month end warns of what closing would approve in the open months before it', async () => {
  const payments = { own: { cents: 950_000, date: `${earlier}-20`, by: 'captain' } };
  const server = fleetWith({ id: 'watch', date: `${earlier}-20`, cents: 950_000, ownPocket: true, payments });
  await renderApp({ as: 'manager', server, path: '/finance?tab=close' });
  await press(/1 entry of earlier months not reviewed/);
  await screen.findByText(/^Paid by the person it is owed to/);
});

test('a claim that its own manager’s close could not approve still needs attention', async () => {
  const claim = { ownPocket: true, createdBy: 'second', receiptPath: 'expenses/claim/a.jpg' };
  const server = fleetWith({ id: 'claim', date: `${last}-05`, ...claim });
  server.put('users', { ...server.get('users', 'manager'), id: 'second' });
  await server.functions.closeMonth({ vesselId, month: last }, 'second');
  await renderApp({ as: 'manager', server, path: '/fleet' });
  await find(/1 entry to review/);
});

test('a wage that arrived after the close is repeated as its own month’s, and a backdated payment says where it counts', async () => {
  const server = fleetWith({ id: 'wage', kind: 'wage', crewUserId: 'chef', date: `${last}-01` });
  server.put('organisations', { id: 'fleet', closed: { halcyon: { month: last, at: 1 } } });
  await renderApp({ as: 'captain', server, path: '/finance' });
  await press('Add expense');
  await press('Wage', 'radio');
  await press(`Repeat ${formatMonth(last, 'MMMM')}’s wages`);
  await press('Save 1 wage');
  await waitFor(() => expect(server.all('expenses').at(-1).date).toBe(`${monthOf(today)}-01`));
  screen.unmount();

  await renderApp({ as: 'captain', server, path: '/finance?entry=wage' });
  await press('Add payment');
  await pickDate('Paid on', `${last}-28`);
  await screen.findByText(new RegExp(`is closed, so the payment will count in ${formatMonth(today)}`));
});

test('a query for someone who has left goes to the vessel’s captains, and says so', async () => {
  const server = fleetWith({ id: 'taxi', createdBy: 'chef' });
  server.put('users', { id: 'chef', active: false });
  await renderApp({ as: 'manager', server, path: '/finance?entry=taxi' });
  await press('Query');
  await screen.findByText('Chiara Conti has left, so this goes to the vessel’s captains.');
  await type('Question', 'Where to?');
  await press('Send question');
  await waitFor(() => expect(server.all('notifications').map(({ userId }) => userId)).toEqual(['captain']));
});

test('a captain who has moved finds a request about his old claim, and is offered only what he can still do', async () => {
  const server = fleetWith({ id: 'taxi', ownPocket: true });
  server.put('users', { id: 'captain', vesselIds: ['tern'] });
  server.put('comments', { ...request, id: 'q', expenseId: 'taxi', userId: 'captain' }, 1);
  await renderApp({ as: 'captain', server, path: '/finance?tab=queries' });
  await press(/Receipt needed/);
  await find('Answer');
  expect(screen.queryByText('Add the receipt')).toBeNull();
});

test('a correction that the close has overtaken does not claim to count, and cannot be paid', async () => {
  const server = fleetWith({ id: 'fish', date: `${last}-05`, ownPocket: true, createdBy: 'chef' });
  const { connect } = await renderApp({ as: 'captain', server, path: '/finance?entry=fish' });
  await connect('down');
  await press('Correct or move');
  await type('Amount', '25');
  await press('Save correction');
  await screen.findByText(/^Corrected by/);
  await server.functions.closeMonth({ vesselId, month: last }, 'manager');
  await connect('up');
  await screen.findByText(/until a manager reopens it/);
  expect(screen.queryByText(/so it counts in|^Reimburse$/)).toBeNull();
});

test('an archived vessel’s charter is still listed, and her last captain is told where his entries are', async () => {
  const server = fleetWith({ id: 'fuel' });
  const dates = { startDate: today, endDate: today };
  server.put('charters', { id: 'smith', vesselId, guest: 'Mr Smith', currency: 'EUR', ...dates });
  server.put('users', { id: 'captain', vesselIds: [] });
  server.put('vessels', { id: vesselId, archived: true });
  await renderApp({ as: 'manager', server, path: '/finance?tab=charters' });
  await find(/Mr Smith/);
  screen.unmount();

  await renderApp({ as: 'captain', server, path: '/finance' });
  await screen.findByText(/goes into her books/);
});
