import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import TextRecognition from '@react-native-ml-kit/text-recognition';
import * as ImagePicker from 'expo-image-picker';
import { getLocales } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { File } from 'expo-file-system';
import { BackHandler } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { addMonths, formatDate, formatMonth, monthOf } from '@/domain/dates';
import { find, fleetWith, gone, shows, today } from './financeHelpers.js';
import { press, type } from './gestures.js';
import { renderApp } from './renderApp.js';

test('an expense with a photo is logged offline, once, and sent when the link returns', async () => {
  const { server, connect } = await renderApp({ as: 'captain', path: '/finance' });
  await connect('down');
  await press('Add expense');
  await type('Amount', '250.00');
  await press('Fuel', 'radio');
  await press('Add receipt photo');
  await press('Take a photo', 'radio');
  await find('View Receipt');
  const save = await find('Save expense');
  await act(async () => [1, 2].forEach(() => fireEvent.press(save)));

  await shows('Fuel · receipt', /€250\.00.*Pending/);
  expect(screen.getByText('Offline · 1 pending')).toBeOnTheScreen();
  await connect('up');
  await screen.findByText('Up to date');
  expect(server.all('expenses')).toMatchObject([{ cents: 25_000, currency: 'EUR', categoryId: 'fuel' }]);
  expect([...server.bucket.keys()]).toEqual([server.all('expenses')[0].receiptPath]);
});

test('a draft, and the photo being taken, survive the app being killed', async () => {
  const { server, device } = await renderApp({ as: 'captain' });
  await press('Log expense');
  await type('Amount', '£86,40');
  await press('Deck', 'radio');
  screen.unmount();

  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///camera.jpg' }] });
  await renderApp({ server, device });
  expect(await screen.findByDisplayValue('£86,40')).toBeOnTheScreen();
  await find('View Receipt');
  await press('Save expense');
  await waitFor(() =>
    expect(server.all('expenses')).toMatchObject([{ cents: 8640, currency: 'GBP', categoryId: 'deck' }]),
  );

  await press('Log expense');
  expect(await find('GBP', 'radio')).toBeChecked();
  expect(screen.getAllByRole('radio', { name: /Fuel|Deck|Berthing/ })[0]).toHaveTextContent(/Deck/);
});

test('a form keeps its contents through a bad amount, a full store and the back button', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const { device } = await renderApp({ as: 'captain', path: '/finance' });
  await press('Add expense');
  await type('Amount', '12.345');
  await press('Fuel', 'radio');
  await press('Save expense');
  expect(await screen.findByText('An amount has at most 2 decimals')).toBeOnTheScreen();

  device.storageFault = 'full';
  await type('Amount', '12.34');
  await press('Save expense');
  expect(await screen.findByText(/storage|space/i)).toBeOnTheScreen();

  await act(async () => listen.mock.lastCall[1]());
  await press('Keep editing');
  expect(await screen.findByDisplayValue('12.34')).toBeOnTheScreen();
  await press('Close');
  await press('Discard');
  await gone('New expense');
});

test('a pile of receipts goes in one after another, with a warning on a likely duplicate', async () => {
  const { server } = await renderApp({ as: 'chef', path: '/finance' });
  await press('Add expense');
  expect(screen.queryByRole('radio', { name: 'Invoice' })).toBeNull();
  await type('Amount', '40');
  await press('Deck', 'radio');
  await press('Save and add another');
  await screen.findByText('€40.00 saved');

  await type('Amount', '40');
  expect(await screen.findByText(/Possible duplicate/)).toBeOnTheScreen();
  await press('Fuel', 'radio');
  await press('Paid from my own pocket', 'checkbox');
  await press('Save expense');
  await shows('Owed to you', /€40\.00/);
  await waitFor(() => expect(server.all('expenses')).toHaveLength(2));
});

test('a captain reimburses crew offline and voids the mistake, but cannot edit their entry', async () => {
  const server = fleetWith({ id: 'taxi', note: 'Taxi', createdBy: 'chef', ownPocket: true });
  const { connect } = await renderApp({ as: 'captain', server, path: '/finance' });
  await connect('down');
  await press(/Taxi/);
  await press('Reimburse');
  expect(await screen.findByText('€250.00 paid · nothing to pay')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  await press('Void €250.00');
  await press('Void payment');
  expect(await screen.findByText('€0.00 paid · €250.00 to pay')).toBeOnTheScreen();
  await connect('up');
  await waitFor(() =>
    expect(Object.values(server.get('expenses', 'taxi').payments ?? {})).toMatchObject([
      { voidedBy: 'captain' },
    ]),
  );
});

test('a scan with the camera refused uses the library, and fills in the invoice', async () => {
  const month = addMonths(monthOf(today), -3);
  const lines = ['Quay Pumps Ltd', `Date ${formatDate(`${month}-14`, 'DD/MM/YYYY')}`, 'Total £1,000.00'].map(
    (text, row) => ({
      text,
      frame: { left: 0, top: row * 30, width: 200, height: 20 },
    }),
  );
  TextRecognition.recognize.mockResolvedValueOnce({ blocks: [{ lines }] });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await renderApp({ as: 'captain', path: '/finance' });
  await press('Scan invoice');
  await press('Take a photo', 'radio');
  await press('Choose from library');
  expect(await screen.findByDisplayValue('Quay Pumps Ltd')).toBeOnTheScreen();
  // The upright copy, not the library's HEIC with its orientation tag.
  expect(TextRecognition.recognize).toHaveBeenLastCalledWith(expect.stringMatching(/\.jpg$/));
  await press('Deck', 'radio');
  await press('Save invoice');
  await shows('Quay Pumps Ltd', /£1,000\.00/);
  expect(screen.getByText(formatMonth(month))).toBeOnTheScreen();

  await press('Scan invoice');
  await press('Take a photo', 'radio');
  expect(await screen.findByText(/Nothing could be read/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

test('a manager records a wage, sets a budget and shares the CSV, all offline', async () => {
  const { connect } = await renderApp({ as: 'manager', server: fleetWith({ id: 'diesel' }) });
  await connect('down');
  await shows('Halcyon', /€250\.00/);
  await press('Halcyon');
  await press('Finance');
  await press('Add expense');
  await press('Wage', 'radio');
  await type('Amount', '3000');
  await press('Crew member: Choose');
  await press(/Dan Okafor/, 'radio');
  await press('Deck', 'radio');
  await press('Save wage');
  await press('Export CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toContain('Wage,Deck,Dan Okafor,,EUR,3000.00');

  await press('More', 'tab');
  await press('Budgets', 'radio');
  await press(/Fuel/);
  await type('Monthly budget in EUR', '200');
  await press('Save budget');
  await press('Dashboard', 'tab');
  await shows('Fuel', /25% over/);
  await press('Recap', 'tab');
  expect(await find('Connect to export')).toBeDisabled();
});

test('an amount is read by the phone’s number format, not its language', async () => {
  getLocales.mockReturnValue([{ languageTag: 'en-GB', decimalSeparator: ',' }]);
  const { server } = await renderApp({ as: 'captain', path: '/finance' });
  await press('Add expense');
  await press('Fuel', 'radio');
  await type('Amount', '1,250');
  await press('Save expense');
  await screen.findByText('An amount has at most 2 decimals');
  await type('Amount', '1.250');
  await press('Save expense');
  await waitFor(() => expect(server.all('expenses')).toMatchObject([{ cents: 125_000 }]));
  getLocales.mockReturnValue([{ decimalSeparator: '.' }]);
});

test('a pinch zooms a receipt no further than the buttons do', async () => {
  await renderApp({ as: 'captain', path: '/finance' });
  await press('Add expense');
  await press('Add receipt photo');
  await press('Take a photo', 'radio');
  await press('View Receipt');
  expect(await find('Zoom out')).toBeDisabled();
  await act(async () =>
    fireGestureHandler(getByGestureTestId('pinch'), [{ scale: 1 }, { scale: 2 }, { scale: 20 }]),
  );
  await waitFor(async () => expect(await find('Zoom in')).toBeDisabled());
  expect(await find('Zoom out')).toBeEnabled();
});
