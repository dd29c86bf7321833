import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { filePath } from '@/domain/files';
import { openFileStore } from '@/src/device/files';
import { fileOf } from '../fakes/memoryBucket.js';
import { createMemoryDevice } from '../fakes/memoryDevice.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { press, type } from './gestures.js';
import { pickedFile } from './pickedFile.js';
import { renderApp } from './renderApp.js';

const PDF = '%PDF-1.4 the plan %%EOF';
const LOGIN_PAGE = '<html>Marina Wi-Fi: log in</html>';

function addDocument(server, id, title, folder) {
  const path = filePath('documents', id, crypto.randomUUID(), 'pdf');
  server.bucket.set(path, fileOf(PDF));
  const access = { vesselId: 'halcyon', visibility: 'all', allowedUserIds: [] };
  server.put('documents', { ...access, id, title, folder, filePath: path, updatedAt: 1 });
  return path;
}

const row = (name) => screen.queryByRole('button', { name });

test('the phone’s own store never shows a login page as the PDF, even one that it already holds', async () => {
  const server = createMemoryFleet();
  const name = addDocument(server, 'plan', 'Fire plan', 'Plans').split('/').at(-1);
  await openFileStore('middlewatch-files-chef').write(name, LOGIN_PAGE);
  const device = Object.assign(createMemoryDevice(server), { bucketReply: fileOf(LOGIN_PAGE) });
  const services = { device: { ...device.services().device, openFileStore } };
  await renderApp({ as: 'chef', server, device, services, path: '/documents?document=plan' });
  await screen.findByText(/If it has a login page/);

  device.bucketReply = undefined;
  await press('Try again');
  await waitFor(() => expect(new File(screen.UNSAFE_getByType('Pdf').props.source.uri).textSync()).toBe(PDF));
});

test('crew keep a folder, see what is on the device, and search', async () => {
  const server = createMemoryFleet();
  addDocument(server, 'plan', 'Fire plan', 'Plans');
  addDocument(server, 'manual', 'Wärtsilä manual', 'Manuals');
  await renderApp({ as: 'chef', server, path: '/documents' });
  await press('Keep on this device');
  await press('Plans', 'checkbox');
  await press('Close');
  await act(async () => addDocument(server, 'docking', 'Docking plan', 'Plans'));
  await waitFor(() => expect(row(/Docking plan/)).toHaveTextContent(/On this device/));
  expect(row(/Fire plan/)).toHaveTextContent(/On this device/);
  expect(row(/manual/)).not.toHaveTextContent(/On this device/);

  await type('Search documents', 'wartsila');
  expect(row(/plan/)).toBeNull();
  expect(screen.getByText('Wärtsilä manual')).toHaveProp('numberOfLines', 2);
  await type('Search documents', 'radar');
  expect(screen.getByText('Nothing matches')).toBeOnTheScreen();
});

test('an attachment keeps its name, by which its procedure can be found', async () => {
  await renderApp({ as: 'captain', path: '/compliance?tab=procedures' });
  await press('Add procedure');
  await type('Title', 'Abandon ship');
  await type('Text', 'Go to your station.');
  getDocumentAsync.mockResolvedValueOnce({
    assets: [pickedFile('Muster list.pdf', '%PDF-1.4')],
  });
  await press('Add attachment');
  await press('Choose a PDF or file', 'radio');
  await screen.findByRole('button', { name: 'View Muster list.pdf' });
  await press('Save procedure');

  await type('Search procedures', 'bilge');
  expect(row(/Abandon ship/)).toBeNull();
  await type('Search procedures', 'muster station');
  await press(/Abandon ship/);
  expect(await screen.findByRole('button', { name: 'View Muster list.pdf' })).toBeOnTheScreen();
});
