import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { PixelRatio, ScrollView, TextInput } from 'react-native';
import { press } from './gestures.js';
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

test('a sheet that the keyboard shortens scrolls to the field in focus', async () => {
  await renderApp({ as: 'captain', path: '/compliance?tab=risks' });
  await press('Add risk assessment');
  const field = await screen.findByLabelText('Controls');
  const lowDown = { measureLayout: (_within, report) => report(0, 600, 358, 96) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(lowDown);
  fireEvent(field, 'layout', { nativeEvent: { layout: { height: 400 } } });
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 360, animated: false });
});

test.each([
  [1, 1],
  [1.8, 2],
])('text at %s times its size gives a row’s title %s lines', async (scale, lines) => {
  const setting = jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(scale);
  await renderApp({ as: 'captain', path: '/more' });
  expect(await screen.findByText('Documents')).toHaveProp('numberOfLines', lines);
  setting.mockRestore();
});
