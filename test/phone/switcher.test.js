import { act, screen, waitFor } from '@testing-library/react-native';
import { find, fleetWith, gone, shows } from './financeHelpers.js';
import { press, type } from './gestures.js';
import { renderApp } from './renderApp.js';

async function switchTo(...names) {
  await press(/^Switch vessel/);
  for (const name of names) await press(name, 'radio');
}

test('a screen of one vessel returns to the last that was chosen', async () => {
  await renderApp({ as: 'manager', path: '/finance' });
  await switchTo('Northern Tern');
  await switchTo('All vessels');
  for (const name of ['More', 'Documents']) await press(name);
  expect(await find('Switch vessel: Northern Tern')).toBeOnTheScreen();
});

test('a link to another vessel’s record switches to her', async () => {
  const server = fleetWith({ id: 'theirs', vesselId: 'tern', note: 'Pilotage' });
  server.put('users', { id: 'captain', vesselIds: ['halcyon', 'tern'] });
  await renderApp({ as: 'captain', server, path: '/finance?entry=theirs' });
  await press('Close');
  expect(await find('Switch vessel: Northern Tern')).toBeOnTheScreen();
});

test('a vessel is archived once nobody is assigned, and her money stays', async () => {
  const server = fleetWith({ id: 'bill', vesselId: 'tern', kind: 'invoice', supplier: 'Yard' });
  await renderApp({ as: 'manager', server, path: '/admin' });
  await press(/Northern Tern/);
  await press('Archived', 'checkbox');
  await press('Save vessel');
  expect(await screen.findByText(/Still assigned: Sofia Marin\./)).toBeOnTheScreen();
  await act(async () => server.put('assignments', { id: 'skipper', endDate: '2021-01-01' }));
  await press('Save vessel');
  await waitFor(() => expect(server.get('vessels', 'tern').archived).toBe(true));

  await press('Fleet');
  await gone('Northern Tern');
  await press('Finance');
  await shows(/Yard/, /Northern Tern/);
  await press('To pay', 'tab');
  await shows(/^Unpaid/, /€250\.00/);
  await switchTo('Archived vessels', 'Northern Tern (archived)');
  expect(await find('Switch vessel: Northern Tern (archived)')).toBeOnTheScreen();
});

test('a second vessel of one name is questioned', async () => {
  await renderApp({ as: 'manager', path: '/admin?add=1' });
  await type('Name', 'halcyon');
  await press('Save vessel');
  expect(await screen.findByText('The fleet already has a vessel called Halcyon.')).toBeOnTheScreen();
});
