import { act, fireEvent, screen } from '@testing-library/react-native';
import { DAY, localDate } from '@/domain/dates';
import { Scrim } from '@/src/components/overlay/Scrim';
import { createMemoryDevice } from '../fakes/memoryDevice.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { find, today } from './financeHelpers.js';
import { press } from './gestures.js';
import { renderApp } from './renderApp.js';

const tapAt = (timestamp, control) =>
  act(async () => fireEvent.press(control, { nativeEvent: { pageX: 100, pageY: 100, timestamp } }));

test('a double tap that opens a sheet does not close it on the scrim, but a later tap does', async () => {
  await renderApp({ as: 'chef' });
  const scrim = () => screen.UNSAFE_getByType(Scrim).findByType('View');
  await tapAt(1_000, await find('Raise alert'));
  await tapAt(1_200, scrim());
  expect(screen.getByText('New alert')).toBeOnTheScreen();
  await tapAt(2_000, scrim());
  expect(screen.queryByText('New alert')).toBeNull();
});

test('an empty date starts from the fleet’s today on a device whose clock is two days slow', async () => {
  const server = createMemoryFleet();
  const device = Object.assign(createMemoryDevice(server), { clockError: -2 * DAY });
  await renderApp({ as: 'captain', server, device, path: '/finance' });
  await press('Add expense');
  await press('Invoice', 'radio');
  await press('Due date');
  expect(localDate(screen.getByLabelText('Due date').props.value)).toBe(today);
});
