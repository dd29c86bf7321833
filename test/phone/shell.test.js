import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from './renderApp.js';

test.each([
  ['manager', 'Fleet'],
  ['captain', 'Halcyon'],
  ['deckhand', 'Halcyon'],
])('a %s lands on %s', async (as, name) => {
  await renderApp({ as });
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

test('a link to a screen outside the role is not available', async () => {
  await renderApp({ as: 'deckhand', path: '/fleet' });
  expect(await screen.findByText('This is not available')).toBeOnTheScreen();
});

test('the switcher lists each vessel with its status, and rescopes the screen', async () => {
  await renderApp({ as: 'manager', path: '/home' });
  await userEvent.press(await screen.findByRole('button', { name: 'Switch vessel: Halcyon' }));
  await userEvent.press(await screen.findByRole('radio', { name: 'In port' }));
  expect(await screen.findByRole('heading', { name: 'Northern Tern' })).toBeOnTheScreen();
});
