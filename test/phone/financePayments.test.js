import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays, addMonths, monthOf } from '@/domain/dates';
import { createMemoryDevice } from '../fakes/memoryDevice.js';
import { find, fleetWith, gone, pickDate, shows, today } from './financeHelpers.js';
import { press, type } from './gestures.js';
import { renderApp } from './renderApp.js';

const monthsAgo = (months) => `${addMonths(monthOf(today), -months)}-15`;
const paymentsOn = (server, id) => Object.values(server.get('expenses', id).payments ?? {});
const payments = { first: { cents: 10_000, date: today, by: 'manager', byName: 'Maren Holt' } };
const invoice = (id, fields) => ({ id, kind: 'invoice', supplier: 'Quay Pumps', ...fields });

test('a change that a payment overtook is mended by Edit, which keeps the note and puts the amount back', async () => {
  const server = fleetWith(invoice('pump', { dueDate: today }));
  const { connect } = await renderApp({ as: 'captain', server, path: '/finance?entry=pump' });
  await connect('down');
  await press('Edit');
  await press('Expense', 'radio');
  await type('Amount', '$900');
  await type('Note', 'Bilge');
  await press('Save expense');
  server.put('expenses', { id: 'pump', payments });
  await connect('up');
  await find('Retry');

  await press('Edit');
  await screen.findByText('Fixed by a payment');
  expect(screen.queryByLabelText('Amount')).toBeNull();
  await press('Save invoice');
  await waitFor(() =>
    expect(server.get('expenses', 'pump')).toMatchObject({
      kind: 'invoice',
      cents: 25_000,
      currency: 'EUR',
      dueDate: today,
      note: 'Bilge',
    }),
  );
  await gone('Failed');
});

test('crew are told who can free a reimbursed claim, and are owed the others however old', async () => {
  const claim = { createdBy: 'chef', ownPocket: true };
  const server = fleetWith(
    { ...claim, id: 'taxi', note: 'Taxi', date: monthsAgo(1), payments },
    { ...claim, id: 'visa', note: 'Visa', date: monthsAgo(30), cents: 8000 },
  );
  await renderApp({ as: 'chef', server, path: '/finance' });
  await shows('Owed to you', /€230\.00/);
  await press('Owed to you');
  await shows(/Visa/, /€80\.00/);
  expect(screen.queryByRole('button', { name: 'Select entries' })).toBeNull();
  await press(/Taxi/);
  await press('Delete entry');
  await screen.findByText('To delete it, first ask a captain or manager to void what was paid.');
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  await press('Close');
  await press('Edit');
  await screen.findByText('Fixed by a payment');
  expect(screen.queryByRole('checkbox', { name: 'Paid from my own pocket' })).toBeNull();
});

test('a new invoice that failed offers Discard and no Delete, and nothing on it is fixed yet', async () => {
  const { server, connect } = await renderApp({ as: 'captain', path: '/finance' });
  await connect('down');
  await press('Add expense');
  await press('Invoice', 'radio');
  await type('Amount', '100');
  await press('Deck', 'radio');
  await type('Already paid', '400');
  await pickDate('Paid on', addDays(today, -3));
  await type('Payment reference', 'Deposit 7');
  await press('Save invoice');
  await screen.findByText('€400.00 is €300.00 more than the €100.00 that is owed.');
  await press('Keep editing');
  await type('Amount', '1000');
  await press('Save invoice');
  jest.spyOn(server, 'commit').mockImplementationOnce(() => {
    throw new TypeError('A fault that fails the change.');
  });
  await connect('up');

  await press(/Failed/);
  await find('Discard');
  expect(screen.queryByRole('button', { name: 'Delete entry' })).toBeNull();
  await press('Edit');
  await type('Amount', '1100');
  await press('Save invoice');
  await waitFor(() => expect(server.all('expenses')).toMatchObject([{ cents: 110_000 }]));
  expect(paymentsOn(server, server.all('expenses')[0].id)).toMatchObject([
    { cents: 40_000, date: addDays(today, -3), reference: 'Deposit 7' },
  ]);
});

test('a supplier is paid at once under one reference, but not for an invoice that arrived meanwhile', async () => {
  const server = fleetWith(
    invoice('old', { date: monthsAgo(30), dueDate: monthsAgo(29), payments }),
    invoice('new', { supplier: 'quay pumps' }),
    invoice('berth', { supplier: 'Port Belmar' }),
  );
  await renderApp({ as: 'captain', server, path: '/finance' });
  await shows(/all months/, /Unpaid€650\.001 overdue/);
  await press(/all months/);
  await press('By supplier or person', 'radio');
  await shows('Quay Pumps', /2 entries€400\.00/);
  await press('Quay Pumps');
  await press('Pay all');
  await act(async () => server.put('expenses', { ...server.get('expenses', 'new'), id: 'late' }));
  await screen.findByText('€900.00', { includeHiddenElements: true });
  await type('Payment reference', ' TRF 77 ');
  await press('Save payments');
  await screen.findByText('2 payments saved');
  await waitFor(() =>
    expect(paymentsOn(server, 'new')).toMatchObject([{ cents: 25_000, date: today, reference: 'TRF 77' }]),
  );
  expect(paymentsOn(server, 'old')).toMatchObject([
    { cents: 10_000 },
    { cents: 15_000, reference: 'TRF 77' },
  ]);
  expect(['late', 'berth'].flatMap((id) => paymentsOn(server, id))).toEqual([]);
});

test('the filter Overdue and the recap reach past the month in view', async () => {
  const server = fleetWith(invoice('old', { date: monthsAgo(30), dueDate: monthsAgo(29) }));
  await renderApp({ as: 'captain', server, path: '/finance' });
  await press('Payment');
  await press('Overdue', 'radio');
  await find('Month: All months');
  await find('Quay Pumps');
  await press('Recap', 'tab');
  await screen.findByText('Also unpaid, from other months: €250.00.');
  await press('See all to pay');
  await shows('Quay Pumps', /€250\.00/);
});

test('Unpaid says that it is not complete until the older debts have arrived', async () => {
  const server = fleetWith(invoice('old', { date: monthsAgo(30) }), invoice('new'));
  const { receive } = server.functions;
  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  server.functions.receive = async ({ reads, ...request }, userId) => {
    const recent = reads.filter(({ keptOnly }) => !keptOnly);
    const isLast = recent.length < reads.length && recent.every(({ since }) => since);
    if (isLast) await held;
    return receive({ ...request, reads: isLast ? reads : recent }, userId);
  };
  const device = createMemoryDevice(server);
  device.auth.become('captain');
  device.disk.set(
    'middlewatch',
    new Map([['session', JSON.stringify({ profile: server.get('users', 'captain') })]]),
  );
  await renderApp({ server, device, path: '/finance' });
  await shows('Not complete yet', /Unpaid€250\.00/);
  await act(async () => answer());
  await shows('2 entries · all months', /Unpaid€500\.00/);
});
