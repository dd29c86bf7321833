import { screen, waitFor } from '@testing-library/react-native';
import { bytesAt } from '@/src/device/bytes';
import { pickDocuments } from '@/src/device/documents';
import { fleetWith, gone, today } from './financeHelpers.js';
import { press } from './gestures.js';
import { renderApp } from './renderApp.js';

jest.mock('@/src/device/bytes');
jest.mock('@/src/device/documents');
// A phone has no Buffer. Seeing one, the decoder would take Expo's TextDecoder for Node's.
jest.mock('@exodus/bytes/encoding-browser.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const decoder = jest.requireActual('@exodus/bytes/encoding-browser.js');
  globalThis.Buffer = Buffer;
  return decoder;
});

const [vesselId, accountId] = ['halcyon', 'card'];

function fleetWithLine(fields, ...entries) {
  const server = fleetWith(...entries);
  const line = {
    id: `card_${today}_-8640_1`,
    vesselId,
    accountId,
    date: today,
    cents: -8640,
    currency: 'EUR',
    description: 'POISSONNERIE',
    ...fields,
  };
  const card = {
    id: accountId,
    vesselId,
    name: 'Card',
    kind: 'card',
    currency: 'EUR',
    openingCents: 0,
    openedOn: today,
    holderId: 'chef',
  };
  server.put('moneyAccounts', card, 1);
  server.put('users', { id: 'chef', heldAccounts: { card: vesselId }, heldUntil: { card: '2099-12-31' } }, 1);
  server.put(
    'imports',
    {
      id: 'i',
      importId: 'i',
      fileName: 'first.csv',
      count: 1,
      table: 'statementLines',
      at: 1,
      items: [],
      statement: { accountId, from: today, to: today },
    },
    1,
  );
  server.put('statementLines', line, 1);
  return { server, line };
}

test('a holder follows “Receipt needed” to a form that is filled in, and saves it with no link', async () => {
  const { server, line } = fleetWithLine({ askedOf: 'chef', sentTo: ['chef'] });
  const { connect } = await renderApp({ as: 'chef', server, path: `/home?line=${line.id}` });
  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('86.40');
  await connect('down');
  await press('Deck', 'radio');
  await press('Save expense');
  await gone('Receipt needed');
  await connect('up');
  await waitFor(() =>
    expect(server.all('expenses')).toMatchObject([{ accountId, note: 'POISSONNERIE', lineId: line.id }]),
  );
});

test('a manager matches one line to an entry and a payment that named no account, and undoes that', async () => {
  const ice = { id: 'ice', kind: 'invoice', supplier: 'Ice', payments: { p: { cents: 640, date: today } } };
  const { server, line } = fleetWithLine({}, { id: 'bass', note: 'Bass', cents: 8000 }, ice);
  const marks = () =>
    [server.get('expenses', 'bass'), server.get('expenses', 'ice').payments.p].flatMap((paid) => [
      paid.accountId,
      paid.lineId,
    ]);
  await renderApp({ as: 'manager', server, path: '/reconcile?account=card' });
  await press(/^POISSONNERIE/);
  for (const name of [/Bass/, /Ice/]) await press(name, 'checkbox');
  await press('Match');
  await waitFor(() => expect(marks()).toEqual([accountId, line.id, accountId, line.id]));
  await press('Matched');
  await press('Undo the match of POISSONNERIE');
  await waitFor(() => expect(marks().filter(Boolean)).toEqual([]));
});

test('a manager chooses a statement’s columns by hand, and makes a transfer of its line', async () => {
  const { server } = fleetWithLine();
  pickDocuments.mockResolvedValue([{ name: 'card.csv', size: 1 }]);
  bytesAt.mockResolvedValue(Buffer.from(`${today};Funds;7,00;500,00`));
  await renderApp({ as: 'manager', server, path: '/finance?tab=import&what=statement&into=card' });
  await press('Choose a file');
  await press('Amount: None');
  await press(/^Column 4/, 'radio');
  await press('Money in');
  await press('Import 1 line');
  await press(/^Funds/);
  await press('Make a transfer');
  await press(/^Money in/, 'radio');
  await press('Save money in');
  await waitFor(() =>
    expect(server.all('transfers')).toMatchObject([
      { received: { cents: 50_000 }, receivedLineId: `card_${today}_50000_1` },
    ]),
  );
});
