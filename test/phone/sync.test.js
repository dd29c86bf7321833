import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from './renderApp.js';

test('the badge follows the link and opens its list', async () => {
  const { connect } = await renderApp({ as: 'captain' });
  await connect('down');
  await userEvent.press(await screen.findByRole('button', { name: 'Sync: Offline' }));
  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  expect(screen.getByText('Last synced just now')).toBeOnTheScreen();
});
