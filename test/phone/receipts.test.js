import { act, screen, waitFor } from '@testing-library/react-native';
import TextRecognition from '@react-native-ml-kit/text-recognition';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { extractTextFromPage, getPageCount } from 'expo-pdf-text-extract';
import PdfPageImage from 'react-native-pdf-page-image';
import { pagesOf } from '@/domain/finance/entries';
import { openFileStore } from '@/src/device/files';
import { createMemoryDevice } from '../fakes/memoryDevice.js';
import { find, fleetWith, today } from './financeHelpers.js';
import { press, type } from './gestures.js';
import { carryPapersThroughPictures, paperIn, photoOf } from './papers.js';
import { pickedFile } from './pickedFile.js';
import { renderApp } from './renderApp.js';

beforeEach(carryPapersThroughPictures);

/** A phone that keeps its files' bytes. */
function phoneOf(server) {
  const device = createMemoryDevice(server);
  const inMemory = device.services();
  return { server, device, services: { ...inMemory, device: { ...inMemory.device, openFileStore } } };
}

const slip = (supplier, total) => [supplier, `${today} 09:30`, `Total EUR ${total}`, `Visa EUR ${total}`];
const showing = (value) => screen.findByDisplayValue(value);

async function chooseFromLibrary(button, ...assets) {
  launchImageLibraryAsync.mockResolvedValueOnce({ assets });
  await press(button);
  await press('Choose from library', 'radio');
}

async function chooseFile(button, file) {
  getDocumentAsync.mockResolvedValueOnce({ assets: [file] });
  await press(button);
  await press('Choose a PDF or file', 'radio');
}

test('crew work through a pile with no link, and through a restart', async () => {
  const earlier = { id: 'earlier', createdBy: 'chef', supplier: 'Gull Stores', categoryId: 'deck' };
  const phone = phoneOf(fleetWith(earlier));
  await (await renderApp({ ...phone, as: 'chef' })).connect('down');
  const first = slip('GULL STORES', '12.40');
  await press('Receipts');
  await chooseFromLibrary(
    'Add receipts',
    photoOf(first, 90),
    photoOf(['Thank you']),
    photoOf(slip('Quay Fuel', '80.00')),
    photoOf(slip('Tern Bakery', '5.00')),
    photoOf(first, 90),
  );
  await screen.findByText('GULL STORES.jpg: The same file is in the pile already.');
  await press('Close');

  await showing('Gull Stores');
  await press('Save expense');
  await screen.findByText(/Nothing could be read/);
  await press('Join to the one before');
  await showing('Quay Fuel');
  await type('Note', 'Tender');
  await press('Skip');
  await showing('Tern Bakery');
  await act(async () => screen.unmount());

  const { connect } = await renderApp(phone);
  await screen.findByText('2 receipts wait on this device.');
  await press('Check receipts');
  await showing('Tern Bakery');
  await press('Drop');
  await press('Drop receipt');
  await showing('Tender');
  await press('Fuel', 'radio');
  await press('Save expense');
  await screen.findByText('All checked');
  await chooseFromLibrary('Add receipts', photoOf(first, 90));
  await screen.findByText(/on an entry already/);

  await connect('up');
  await waitFor(() => expect(phone.server.all('expenses')).toHaveLength(3));
  const saved = phone.server.all('expenses').sort((a, b) => a.cents - b.cents);
  expect(saved).toMatchObject([
    { kind: 'expense', cents: 1240, supplier: 'Gull Stores', categoryId: 'deck', date: today },
    { cents: 8000, supplier: 'Quay Fuel', categoryId: 'fuel', note: 'Tender' },
    earlier,
  ]);
  expect(pagesOf(saved[0]).map((path) => paperIn(phone.server.bucket.get(path).text))).toEqual([
    { rows: first, angle: 0 },
    { rows: ['Thank you'], angle: 0 },
  ]);
});

test('the camera opens again after each receipt, and a bill’s total is read from its second page', async () => {
  await renderApp({ ...phoneOf(fleetWith()), as: 'captain', path: '/receipts' });
  launchCameraAsync
    .mockResolvedValueOnce({ assets: [photoOf(['Bergen Bunkers AS', 'Invoice No: 88', `Date ${today}`])] })
    .mockResolvedValueOnce({ assets: [photoOf(['Total NOK 185,000.00', 'Amount NOK 135,000.00'])] })
    .mockResolvedValueOnce({ canceled: true });
  await press('Add receipts');
  await press('Take a photo', 'radio');
  await showing('Bergen Bunkers AS');
  await press('Skip');
  await press('Join to the one before');
  await find('View Document, page 2');
  await showing('185000.00');
  expect(await find('NOK', 'radio')).toBeChecked();
  expect(screen.getByText(/Check the amount/)).toBeOnTheScreen();
  await press(/NOK.135,000\.00/);
  await showing('135000.00');
  expect(screen.queryByText(/Check the amount/)).toBeNull();
});

test('an attached receipt fills only what is empty, can be turned, and is not waited for', async () => {
  const phone = phoneOf(fleetWith());
  await renderApp({ ...phone, as: 'captain' });
  await press('Log expense');
  await type('Amount', '15');
  await chooseFromLibrary('Add receipt photo', photoOf(slip('Gull Stores', '12.40')));
  await showing('Gull Stores');
  await press('View Receipt');
  await press('Turn');
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  await press('Close');

  TextRecognition.recognize.mockReturnValueOnce(new Promise(() => {}));
  await chooseFromLibrary(
    'Add a page',
    ...Array.from({ length: 10 }, (_, page) => photoOf([`Page ${page}`])),
  );
  await screen.findByText('An entry takes at most 10 pages.');
  await screen.findByText(/Being read/);
  await press('Deck', 'radio');
  await press('Save expense');
  await waitFor(() =>
    expect(phone.server.all('expenses')).toMatchObject([{ cents: 1500, supplier: 'Gull Stores' }]),
  );
  const pages = pagesOf(phone.server.all('expenses')[0]);
  expect([pages.length, paperIn(phone.server.bucket.get(pages[0]).text).angle]).toEqual([10, 90]);
});

test('a PDF is read by its text once its password is given, and text renamed as one is refused', async () => {
  await renderApp({ ...phoneOf(fleetWith()), as: 'captain', path: '/finance' });
  await chooseFile('Scan invoice', pickedFile('note.pdf', 'Dear Sir'));
  await screen.findByText(/Choose a photo or a PDF/);

  getPageCount.mockRejectedValueOnce({ code: 'PASSWORD_REQUIRED' });
  extractTextFromPage.mockResolvedValueOnce('Hamble Marine Ltd\nCREDIT NOTE\nTotal -£600.00');
  await chooseFile('Scan invoice', pickedFile('credit', '%PDF-1.7'));
  await type('PDF password', '1234');
  await press('Open');
  await find('Save refund');
  await showing('600.00');
  expect(extractTextFromPage).toHaveBeenLastCalledWith(expect.any(String), 1, '1234');
});

test('a certificate that was scanned to a PDF is read from a picture of its page', async () => {
  await renderApp({ ...phoneOf(fleetWith()), as: 'chef', path: '/certificates' });
  PdfPageImage.generate.mockResolvedValueOnce(photoOf(['Advanced Fire Fighting', 'Certificate No. 77120']));
  await press('Add certificate');
  await chooseFile('Scan certificate', pickedFile('scan.pdf', '%PDF-1.7'));
  expect(await showing('77120')).toBeOnTheScreen();
});
