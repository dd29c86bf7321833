import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays, localDate } from '@/domain/dates';
import { printPage } from '@/src/device/print';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { press, type } from './gestures.js';
import { renderApp } from './renderApp.js';

jest.mock('@/src/device/print', () => ({ printPage: jest.fn() }));

const today = localDate(Date.now());
const chefs = { userId: 'chef', vesselIds: ['halcyon'], updatedAt: 1 };
const eng1 = {
  ...chefs,
  id: 'eng1',
  type: 'ENG1 medical',
  number: '111',
  issuedOn: '2024-01-01',
  remindDays: 30,
};

function fleetWith(table, records) {
  const server = createMemoryFleet();
  server.put(table, records);
  return server;
}

async function chooseDate(label, date) {
  if (screen.queryByRole('button', { name: label })) await press(label);
  fireEvent(screen.getByLabelText(label), 'valueChange', {}, new Date(`${date}T12:00`));
}

test('a renewal takes the old certificate’s place, and cannot be issued tomorrow', async () => {
  const server = fleetWith('certificates', { ...eng1, expiresOn: addDays(today, 5) });
  await renderApp({ as: 'chef', path: '/certificates?certificate=eng1', server });
  await press('Renew');
  await chooseDate('Issued on', addDays(today, 1));
  expect(await screen.findByText('The date of issue cannot be in the future')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save renewal' })).toBeDisabled();
  await chooseDate('Issued on', today);
  await chooseDate('Expires on', addDays(today, 730));
  await press('Save renewal');
  await waitFor(() => expect(server.get('certificates', 'eng1').expiresOn).toBe(addDays(today, 730)));
  expect(server.get('certificates', 'eng1')).not.toHaveProperty('number');
});

test('a new certificate of a type already held is offered as its renewal', async () => {
  const server = fleetWith('certificates', { ...eng1, expiresOn: addDays(today, 5) });
  await renderApp({ as: 'chef', path: '/certificates', server });
  for (const name of ['Add certificate', 'Fill it in by hand']) await press(name);
  await type('Number', '222');
  await type('Type', 'eng 1 medical');
  await press('Renew the old one', 'checkbox');
  await chooseDate('Issued on', today);
  await press('Save renewal');
  await waitFor(() =>
    expect(server.get('certificates', 'eng1')).toMatchObject({ issuedOn: today, number: '222' }),
  );
  expect(screen.queryByText('Expiring')).toBeNull();
  for (const name of ['Add certificate', 'Fill it in by hand']) await press(name);
  expect(await screen.findByLabelText('Number')).toHaveDisplayValue('');
});

test('the fleet card and the Overview count expired and expiring certificates alike', async () => {
  const server = fleetWith('certificates', [
    { ...eng1, expiresOn: addDays(today, -1) },
    { ...eng1, id: 'soon', expiresOn: today },
    { ...eng1, id: 'long-notice', expiresOn: addDays(today, 60), remindDays: 90 },
    { ...eng1, id: 'valid', expiresOn: addDays(today, 60) },
  ]);
  await renderApp({ as: 'manager', path: '/fleet', server });
  expect(await screen.findByRole('button', { name: /Halcyon/ })).toHaveTextContent(
    /Expiring21 certificate expired/,
  );
  expect(screen.getByText('1 certificate expired')).toHaveStyle({ color: '#F0716B' });
  await press('Compliance');
  await screen.findByText('Expired certificates');
  expect(screen.root).toHaveTextContent(/Expired1certificateExpiring2certificates/);
});

test('the crew list warns of an expired passport and missing details, and remembers the port', async () => {
  const passport = { documentType: 'Passport', documentExpiresOn: addDays(today, -1) };
  await renderApp({
    as: 'captain',
    path: '/crew',
    server: fleetWith('personalDetails', { ...chefs, id: 'chef', ...passport }),
  });
  await press('Crew list');
  expect(await screen.findByText('Identity document expired: Chiara Conti.')).toBeOnTheScreen();
  expect(screen.getByText(/^Details are missing for 3 people/)).toBeOnTheScreen();
  for (const [label, text] of [
    ['Port', 'Palma'],
    ['Last port of call', 'Antibes'],
    ['Voyage number', 'V12'],
  ])
    await type(label, text);
  await press('Make PDF');
  await waitFor(() => expect(printPage).toHaveBeenCalled());
  expect(printPage.mock.calls[0][0].html).toContain('<small>Voyage number</small> V12');

  await press('Crew list');
  expect(await screen.findByLabelText('Port')).toHaveDisplayValue('Palma');
  expect(screen.getByLabelText('Last port of call')).toHaveDisplayValue('Antibes');
  await type('Port', 'Gibraltar');
  expect(screen.getByLabelText('Last port of call')).toHaveDisplayValue('Palma');
});

test('a captain marks someone as a watchkeeper', async () => {
  const { server } = await renderApp({ as: 'captain', path: '/crew?person=deckhand' });
  await press(/Current/);
  await press('Yes', 'radio');
  await press('Save assignment');
  await waitFor(() => expect(server.get('assignments', 'deckhand').watchkeeper).toBe(true));
});

test('a risk assessment past its review date is marked, in the Overview too', async () => {
  const risk = { vesselId: 'halcyon', hazards: 'Falls', likelihood: 1, severity: 2, updatedAt: 1 };
  const reviewDate = addDays(today, -1);
  const server = fleetWith('riskAssessments', [
    { ...risk, id: 'late', task: 'Working aloft', reviewDate },
    { ...risk, id: 'due', task: 'Bunkering', reviewDate: today },
  ]);
  await renderApp({ as: 'captain', path: '/compliance', server });
  expect(await screen.findByRole('button', { name: /Working aloft/ })).toHaveTextContent(/Overdue/);
  expect(screen.queryByText('Bunkering')).toBeNull();
  await press('Risks', 'tab');
  expect(await screen.findByRole('button', { name: /Bunkering/ })).not.toHaveTextContent(/Overdue/);
  expect(screen.getByRole('button', { name: /Working aloft/ })).toHaveTextContent(/Overdue/);
});
