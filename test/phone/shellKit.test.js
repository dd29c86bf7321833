import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as DocumentPicker from 'expo-document-picker';
import { addMonths, formatMonth, monthOf } from '@/domain/dates';
import { createMemoryDevice } from '../fakes/memoryDevice.js';
import { find, fleetWith, gone, pickDate, shows, today } from './financeHelpers.js';
import { press, type } from './gestures.js';
import { pickedFile } from './pickedFile.js';
import { renderApp } from './renderApp.js';

let timestamp = 0;

/** Taps one spot on the screen, `after` so many milliseconds. */
async function tap(name, after, role) {
  const control = await find(name, role);
  timestamp += after;
  await act(async () => fireEvent.press(control, { nativeEvent: { pageX: 100, pageY: 700, timestamp } }));
}

test('a double tap on Acknowledge does not close the alert, but a later tap does', async () => {
  const server = fleetWith();
  server.put('alerts', {
    id: 'leak',
    vesselId: 'halcyon',
    level: 'info',
    text: 'Leak',
    raisedBy: 'chef',
    raisedAt: 1,
    updatedAt: 1,
  });
  await renderApp({ as: 'captain', server, path: '/compliance?tab=alerts&alert=leak' });
  await tap('Acknowledge', 1000);
  await tap('Close alert', 200);
  await waitFor(() => expect(server.get('alerts', 'leak').state).toBe('acknowledged'));
  await tap('Close alert', 400);
  await waitFor(() => expect(server.get('alerts', 'leak').state).toBe('closed'));
});

test('a stepper counts every quick tap, and a button whose meaning has changed does not', async () => {
  await renderApp({ as: 'captain', path: '/finance' });
  await tap('Search', 1000);
  await tap('End search', 150);
  await find('End search');
  await press('Recap', 'tab');
  for (const after of [1000, 100, 100]) await tap('Previous month', after);
  expect(screen.getByText(formatMonth(addMonths(monthOf(today), -3)))).toBeOnTheScreen();
});

test('neighbouring cells of the hours grid take quick taps', async () => {
  await renderApp({ as: 'deckhand', path: '/hours' });
  await tap('Record today', 1000);
  await tap('Work at 07:30', 100, 'checkbox');
  await tap('Work at 08:00', 1000, 'checkbox');
  await tap('Work at 08:30', 100, 'checkbox');
  const marked = screen.getAllByRole('checkbox', { checked: true });
  expect(marked.map(({ props }) => props.accessibilityLabel)).toEqual(['Work at 08:00', 'Work at 08:30']);
});

test('an error goes when another field mends it, and the others stay', async () => {
  await renderApp({ as: 'captain', path: '/finance' });
  await press('Add expense');
  await type('Amount', '£40');
  await press('EUR', 'radio');
  await press('Save expense');
  await screen.findByText('Enter the amount in EUR');
  await press('GBP', 'radio');
  await gone('Enter the amount in EUR');
  expect(screen.getByText('Choose a category')).toBeOnTheScreen();
  await press('Deck', 'radio');
  await gone('A field above needs correcting.');
});

test('an error goes when the form itself fills the field', async () => {
  await renderApp({ as: 'captain', path: '/documents' });
  await press('Add document');
  await type('Folder', 'Plans');
  await press('Save document');
  await waitFor(() => expect(screen.getByLabelText('Title')).toHaveProp('aria-invalid', true));
  const plan = pickedFile('Fire plan.pdf', '%PDF-1.4');
  DocumentPicker.getDocumentAsync.mockResolvedValueOnce({ assets: [plan] });
  await press('Attach a photo or PDF');
  await press('Choose a PDF or file', 'radio');
  await screen.findByDisplayValue('Fire plan');
  await gone('A field above needs correcting.');
  await press('Save document');
  await screen.findByText('Document saved');
});

test('a record saved for another vessel than the one in view says where it is', async () => {
  const server = fleetWith();
  server.put('users', { id: 'captain', vesselIds: ['halcyon', 'tern'] });
  await renderApp({ as: 'captain', server, path: '/certificates' });
  await press('Add certificate');
  await press('Northern Tern', 'radio');
  await press('Fill it in by hand');
  await type('Type', 'Load line');
  await press(/^Issued on/);
  await pickDate('Issued on', '2024-01-01');
  await press('Save certificate');
  await shows('Certificate saved', /It is listed under Northern Tern\./);
});

test('drafts that version 1.0 stored are taken up, and end when they are saved', async () => {
  const server = fleetWith();
  const device = createMemoryDevice(server);
  const vesselId = 'halcyon';
  const drafts = {
    entry: {
      vesselId,
      typed: {
        id: 'wax',
        vesselId,
        kind: 'expense',
        categoryId: 'deck',
        cents: '86.40',
        currency: 'EUR',
        date: today,
      },
    },
    'procedures//halcyon/': {
      id: 'rounds',
      typed: { vesselId, title: 'Rounds', body: 'Hourly', attachments: [] },
    },
  };
  const work = new Map(
    Object.entries(drafts).map(([name, draft]) => [`local/draft/${name}`, JSON.stringify(draft)]),
  );
  device.disk.set('middlewatch-work-captain', work);
  await renderApp({ as: 'captain', server, device, path: '/compliance?tab=procedures' });
  await press('Save expense');
  await press('Add procedure');
  await press('Save procedure');
  await waitFor(() => expect(server.get('procedures', 'rounds')).toMatchObject({ body: 'Hourly' }));
  expect(server.get('expenses', 'wax')).toMatchObject({ cents: 8640 });
  expect([...work.keys()].filter((key) => key.includes('draft'))).toEqual([]);
});
