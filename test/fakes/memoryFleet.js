import { createMemoryServer } from './memoryServer.js';

export const FLEET_CODE = 'TESTFLEET';

const person = (id, displayName, role, vesselIds, crewCanLogExpenses = false) => ({
  id,
  authUid: id,
  orgId: 'fleet',
  username: id,
  displayName,
  role,
  vesselIds,
  crewCanLogExpenses,
  active: true,
});

/** A memory server with two vessels and their people. Each record's id is its short name. */
export function createMemoryFleet() {
  const server = createMemoryServer();
  const put = (table, records) =>
    server.put(
      table,
      records.map((record) => ({ updatedAt: 1, ...record })),
      1,
    );
  const people = [
    person('manager', 'Maren Holt', 'manager', []),
    person('captain', 'Callum Reid', 'captain', ['halcyon']),
    person('skipper', 'Sofia Marin', 'captain', ['tern']),
    person('chef', 'Chiara Conti', 'crew', ['halcyon'], true),
    person('deckhand', 'Dan Okafor', 'crew', ['halcyon']),
  ];
  const ranks = { captain: 'Captain', skipper: 'Captain', chef: 'Chef', deckhand: 'Deckhand' };

  put('organisations', [{ id: 'fleet', name: 'Test Fleet', baseCurrency: 'EUR', fleetCode: FLEET_CODE }]);
  put('vessels', [
    { id: 'halcyon', name: 'Halcyon', type: 'motor_yacht', status: 'underway' },
    { id: 'tern', name: 'Northern Tern', type: 'ship', status: 'in_port' },
  ]);
  put(
    'categories',
    ['Fuel', 'Berthing', 'Deck'].map((name) => ({ id: name.toLowerCase(), name, archived: false })),
  );
  put('users', people);
  put(
    'assignments',
    people.flatMap(({ id, displayName, vesselIds }) =>
      vesselIds.map((vesselId) => ({
        id,
        userId: id,
        personName: displayName,
        vesselId,
        rank: ranks[id],
        startDate: '2020-01-01',
      })),
    ),
  );
  return server;
}
