import { act, screen, waitFor } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import { File, Paths } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { defineTask } from 'expo-task-manager';
import { filePath } from '@/domain/files';
import { noteWaitingWork, whileClosed } from '@/src/device/background';
import { openFileStore } from '@/src/device/files';
import { sendInBackground } from '@/src/runtime/background';
import { bytesOf } from '../fakes/memoryBucket.js';
import { createMemoryDevice } from '../fakes/memoryDevice.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { logExpenseWithPhoto, press } from './gestures.js';
import { renderApp } from './renderApp.js';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/src/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/src/Notifications.types'),
  setNotificationHandler() {},
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));

const MANUAL = { size: 5_000, text: '%PDF-1.4' };

function addManual(server) {
  const path = filePath('procedures', 'fire', crypto.randomUUID(), 'pdf');
  server.bucket.set(path, MANUAL);
  server.put('procedures', { id: 'fire', vesselId: 'halcyon', title: 'Fire', attachments: [path] });
  return path.split('/').at(-1);
}

/** A device in memory that has the phone's own file store, background task and reminder. */
function createPhone() {
  const server = createMemoryFleet();
  const device = createMemoryDevice(server);
  const inMemory = device.services();
  return {
    server,
    device,
    services: { ...inMemory, device: { ...inMemory.device, openFileStore, noteWaitingWork } },
  };
}

test('a photo waits as WebP, is shared as a JPEG, and goes by the background task once the app is closed', async () => {
  const phone = createPhone();
  const { connect } = await renderApp({ ...phone, as: 'chef', path: '/finance' });
  await connect('down');
  await logExpenseWithPhoto();
  await press(/Fuel · receipt/);
  await press('Save a copy');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([new File(uri).name, new File(uri).textSync(), mimeType]).toEqual([
    expect.stringMatching(/^\d{4}-\d\d-\d\d 86\.40 EUR\.jpg$/),
    'a small photo',
    'image/jpeg',
  ]);
  const [reminder] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(reminder).toMatchObject({
    content: { title: 'Your work has waited a day' },
    trigger: { type: 'timeInterval', seconds: expect.closeTo(86_400, -2) },
  });

  await act(async () => screen.unmount());
  phone.device.link.set('up');
  whileClosed(() => sendInBackground(phone.services));
  const [name, runTask] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  Notifications.cancelScheduledNotificationAsync.mockClear();
  await runTask();
  const [{ receiptPath }] = phone.server.all('expenses');
  expect([receiptPath.slice(-4), phone.server.bucket.get(receiptPath).text]).toEqual([
    '.jpg',
    'RIFF....WEBP',
  ]);
  await waitFor(() =>
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(reminder.identifier),
  );
});

test('the phone’s store reads any piece of a file, and a download goes on from the pieces that it holds', async () => {
  const phone = createPhone();
  const [name, store] = [addManual(phone.server), openFileStore('middlewatch-files-deckhand')];
  await store.write(`${name}.from0`, bytesOf(MANUAL, 0, 1_000));
  await store.write(`${name}.from1000`, bytesOf(MANUAL, 1_000, 3_000));
  await renderApp({ ...phone, as: 'deckhand' });
  expect(phone.device.link.requests.find((request) => request.name === 'download').args[1]).toBe(3_000);
  expect(await store.list()).toEqual([name]);
  expect(new File(Paths.document, 'middlewatch-files-deckhand', name).bytesSync()).toEqual(bytesOf(MANUAL));
  expect(await store.read(name, 4_990, 6_000)).toEqual(bytesOf(MANUAL, 4_990));
});

test('Save airtime says what it costs, holds a file until asked, and the sheet says if that cannot be fetched', async () => {
  const { server, device } = await renderApp({ as: 'captain' });
  await press('Sync: Up to date');
  expect(await screen.findByText(/^About \d+ kB$/)).toBeOnTheScreen();
  expect(screen.getByText(/alerts .* may then be 15 minutes late/)).toBeOnTheScreen();
  await press('Save airtime', 'checkbox');
  addManual(server);
  await press('Sync now');
  await screen.findByText('On hold to save airtime: 1 file to fetch.');
  device.bucketReply = { status: 500 };
  await press('Fetch now');
  for (let tries = 1; tries < 5; tries += 1) await press('Sync now');
  expect(await screen.findByText(/^1 file could not be fetched/)).toBeOnTheScreen();
  expect(screen.queryByText(/are arriving/)).toBeNull();
});
