import { screen, waitFor } from '@testing-library/react-native';
import { DAY } from '@/domain/dates';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { press, type } from './gestures.js';
import { renderApp } from './renderApp.js';

test('a vessel is added offline, but a person needs a connection', async () => {
  const { server, connect } = await renderApp({ as: 'manager', path: '/admin' });
  await connect('down');
  await press('Add vessel');
  await type('Name', 'Aurora');
  await press('Save vessel');
  expect(await screen.findByText('Aurora')).toBeOnTheScreen();

  await press('People', 'tab');
  await press('Add person');
  expect(await screen.findByRole('button', { name: 'Connect to add a person' })).toBeDisabled();
  await connect('up');
  await waitFor(() => expect(server.all('vessels').map(({ name }) => name)).toContain('Aurora'));
});

test('a category is renamed and archived, but never given another’s name', async () => {
  const { server } = await renderApp({ as: 'manager', path: '/admin?tab=categories' });
  await press(/Deck/);
  await type('Name', ' fuel ');
  await press('Save category');
  expect(await screen.findByText('There is already a category with that name.')).toBeOnTheScreen();
  await type('Name', 'Deck stores');
  await press('Archived', 'checkbox');
  await press('Save category');
  await waitFor(() =>
    expect(server.get('categories', 'deck')).toMatchObject({ name: 'Deck stores', archived: true }),
  );
});

test('a change of base currency says what follows from it', async () => {
  const { server } = await renderApp({ as: 'manager', path: '/admin?tab=fleet' });
  await press('Edit settings');
  await press('USD', 'radio');
  expect(screen.getByText(/Rates and budgets set in EUR will not apply/)).toBeOnTheScreen();
  await press('Save settings');
  await waitFor(() => expect(server.get('organisations', 'fleet').baseCurrency).toBe('USD'));
  await press('Log', 'tab');
  expect(await screen.findByText('No changes yet')).toBeOnTheScreen();
});

test('the last manager is told why they cannot step down', async () => {
  await renderApp({ as: 'manager', path: '/admin?tab=people' });
  await press(/Maren Holt/);
  await press('Edit person');
  await press('Captain', 'radio');
  await press('Save person');
  expect(await screen.findByText('The fleet needs at least one active manager.')).toBeOnTheScreen();
});

test('People marks someone as invited until the invitation runs out', async () => {
  const server = createMemoryFleet();
  server.put('users', [
    { id: 'chef', invitedAt: Date.now() },
    { id: 'deckhand', invitedAt: Date.now() - 8 * DAY },
  ]);
  await renderApp({ as: 'manager', server, path: '/admin?tab=people' });
  expect(await screen.findByRole('button', { name: 'Invited' })).toHaveTextContent(/Chiara Conti/);
  await press(/Dan Okafor/);
  expect(await screen.findByText(/^Sent .*, expired$/)).toBeOnTheScreen();
});

test('a captain’s Admin holds their own crew, and says why not more', async () => {
  await renderApp({ as: 'captain', path: '/admin?tab=vessels&add=1' });
  expect(await screen.findByText('This is not available')).toBeOnTheScreen();
  await press('People', 'tab');
  expect(await screen.findByText('Dan Okafor')).toBeOnTheScreen();
  expect(screen.queryByText('Sofia Marin')).toBeNull();
  await press(/Callum Reid/);
  expect(await screen.findByText('You can manage only the crew of your own vessels.')).toBeOnTheScreen();
});

test('an edit that was saved or discarded leaves no draft', async () => {
  await renderApp({ as: 'manager', path: '/admin?tab=fleet' });
  for (const [name, ...ending] of [
    ['Blue Water', 'Save settings'],
    ['Grey Water', 'Close', 'Discard'],
  ]) {
    await press('Edit settings');
    await type('Fleet name', name);
    for (const label of ending) await press(label);

    await press('Edit settings');
    expect(await screen.findByLabelText('Fleet name')).toHaveDisplayValue('Blue Water');
    expect(screen.queryByText(/not yet saved/)).toBeNull();
    await press('Close');
  }
});
