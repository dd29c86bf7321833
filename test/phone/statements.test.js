import { screen, waitFor } from '@testing-library/react-native';
import { fleetWith, gone, today } from './financeHelpers.js';
import { press } from './gestures.js';
import { renderApp } from './renderApp.js';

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
    { id: 'i', table: 'statementLines', at: 1, items: [], statement: { accountId, from: today, to: today } },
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

test('a manager matches one line to two entries, one of which named no account, and undoes that', async () => {
  const { server, line } = fleetWithLine(
    {},
    { id: 'bass', note: 'Bass', cents: 8000, accountId },
    { id: 'ice', note: 'Ice', cents: 640 },
  );
  await renderApp({ as: 'manager', server, path: '/reconcile?account=card' });
  await press(/^POISSONNERIE/);
  for (const name of [/Bass/, /Ice/]) await press(name, 'checkbox');
  await press('Match');
  await waitFor(() => expect(server.get('expenses', 'ice')).toMatchObject({ accountId, lineId: line.id }));
  await press('Matched');
  await press('Undo the match of POISSONNERIE');
  await waitFor(() => expect(server.get('expenses', 'ice').accountId).toBeUndefined());
});
