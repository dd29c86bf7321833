import { act, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { addDays, localDate } from '@/domain/dates';
import { cellsOf } from '@/domain/rest';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { press, type } from './gestures.js';
import { renderApp } from './renderApp.js';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => {
    const { File, Paths } = require('expo-file-system');
    const file = new File(Paths.cache, 'printed.pdf');
    file.write('%PDF');
    return { uri: file.uri };
  }),
}));

const today = localDate(Date.now());
const chefs = { userId: 'chef', vesselIds: ['halcyon'], updatedAt: 1 };

function fleetWithRecords(date = today) {
  const server = createMemoryFleet();
  server.put('restDays', {
    ...chefs,
    id: `chef_${date}`,
    vesselId: 'halcyon',
    date,
    cells: cellsOf([6, 22]),
  });
  server.put('certificates', {
    ...chefs,
    id: 'eng1',
    type: 'ENG1 medical',
    issuedOn: '2024-01-01',
    expiresOn: addDays(today, 5),
    remindDays: 30,
  });
  server.put('visaTrips', {
    ...chefs,
    id: 'trip',
    country: 'Spain',
    visaType: 'Schengen',
    entryDate: today,
    exitDate: today,
  });
  return server;
}

test('crew copy yesterday, drag over a watch and save the day', async () => {
  const server = fleetWithRecords(addDays(today, -1));
  await renderApp({ as: 'chef', path: '/hours', server });
  await press('Record today');
  await press('Copy yesterday');
  const [noon, halfPastThree] = [10, 340].map((x) => ({ x, y: 150 }));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('drag'), [noon, noon, halfPastThree, halfPastThree]),
  );
  await press('Save day');
  await waitFor(() =>
    expect(server.get('restDays', `chef_${today}`)?.cells).toBe(cellsOf([6, 12], [16, 22])),
  );
});

test('a captain goes from a profile to its hours, shares the PDF and approves the month', async () => {
  const { server } = await renderApp({ as: 'captain', path: '/crew', server: fleetWithRecords() });
  await press(/Chiara Conti/);
  expect(await screen.findByText('Spain · Schengen')).toBeOnTheScreen();
  expect(screen.getByText('Expiring')).toBeOnTheScreen();
  await press(/Hours of rest/);
  await press('Monthly PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(printToFileAsync.mock.calls[0][0].html).toContain('More than 14 h of work without rest');
  await press('Approve month');
  await press('Approve');
  await waitFor(() => expect(server.get('restDays', `chef_${today}`).approvedBy).toBe('captain'));
});

test('crew edit their own certificate', async () => {
  const { server } = await renderApp({ as: 'chef', path: '/certificates', server: fleetWithRecords() });
  await press(/ENG1 medical/);
  await press('Edit');
  await type('Remind, days before expiry', '3');
  await press('Save certificate');
  await waitFor(() => expect(server.get('certificates', 'eng1').remindDays).toBe(3));
  expect(screen.queryByText('Expiring')).toBeNull();
});

test('a manager reads a trip on the calendar but cannot change it', async () => {
  await renderApp({ as: 'manager', path: '/calendar', server: fleetWithRecords() });
  await press(/Spain/);
  expect(await screen.findByText('Only Chiara Conti can change this trip.')).toBeOnTheScreen();
});

test('Compliance gathers expiring certificates and violations', async () => {
  await renderApp({ as: 'manager', path: '/compliance', server: fleetWithRecords() });
  expect(await screen.findByText('ENG1 medical')).toBeOnTheScreen();
  expect(screen.getByText('1 day flagged')).toBeOnTheScreen();
});

test('crew cannot open a shipmate’s hours', async () => {
  await renderApp({ as: 'deckhand', path: '/hours?person=chef', server: fleetWithRecords() });
  expect(await screen.findByText('This is not available')).toBeOnTheScreen();
});

test('someone who stopped recording hours is not shown as compliant, and Back leaves their month', async () => {
  await renderApp({
    as: 'captain',
    server: fleetWithRecords(addDays(today, -31)),
    path: '/crew?person=chef',
  });
  await screen.findByText(/^Last recorded/);
  expect(screen.getByRole('button', { name: 'Hours of rest' })).toHaveTextContent(/Not recorded/);
  await press('Hours of rest');
  await press('Back');
  expect(await screen.findByRole('heading', { name: 'Personal details' })).toBeOnTheScreen();
});
