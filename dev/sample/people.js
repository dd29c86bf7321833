import { accessChanges } from '../../domain/accessLog.js';
import { addDays, HOUR } from '../../domain/dates.js';
import { reachOf } from '../../domain/reach.js';

const GIVEN = [
  'Łukasz',
  'Amélie',
  'Mateo',
  'Freya',
  'Ruan',
  'Chiara',
  'Niko',
  'Zoë',
  'Callum',
  'Marisol',
  'Dario',
  'Anika',
  'Kai',
  'Elin',
  'Joel',
  'Tamsin',
  'Petar',
];
const FAMILY = [
  'Nowak',
  'Laurent',
  'Reyes',
  'Lindqvist',
  'van der Merwe',
  'Conti',
  'Marić',
  'Whitfield',
  'MacLeod',
  'Santos',
  'Okafor',
  'Jansen',
  'O’Neill',
  'Berg',
  'Dimitrov',
  'Kealoha',
  'Moreau',
  'Pappas',
  'Hale',
];
const RANKS = [
  'Chief steward',
  'Deckhand',
  'Chief engineer',
  'Chief officer',
  'Chef',
  'Bosun',
  'Second engineer',
  'Steward',
];
const MAY_SPEND = ['Chief steward', 'Chief engineer', 'Chef'];

// Those who have a login, by their place on each vessel's list. The captain comes first.
const JAMES = ['james', 'James Whitaker'];
const INGRID = ['ingrid', 'Ingrid Solberg'];
const NAMED = [[JAMES, ['sofia', 'Sofia Marino'], ['tom', 'Tom Ashby']], [INGRID], [INGRID]];

function inventName(index) {
  const name = `${GIVEN[index % GIVEN.length]} ${FAMILY[index % FAMILY.length]}`;
  const letters = name
    .replace('Ł', 'L')
    .normalize('NFD')
    .toLowerCase()
    .replace(' ', '.')
    .replace(/[^a-z.]/g, '');
  return [index < GIVEN.length * FAMILY.length ? letters : `${letters}${index}`, name];
}

export function addPeople({ add, records, random, size, now, today, orgId }) {
  function addUser([username, displayName], role, crewCanLogExpenses = false) {
    const id = random.id();
    const fields = { id, orgId, authUid: id, username, displayName, role, crewCanLogExpenses, active: true };
    return records.users.find((user) => user.username === username) ?? add('users', fields);
  }

  let invented = 0;
  const manager = addUser(['marta', 'Marta Ferrer'], 'manager');
  records.vessels.forEach((vessel, vesselIndex) => {
    for (let place = 0; place <= size.crewPerVessel; place += 1) {
      const rank = place === 0 ? 'Captain' : RANKS[(place - 1) % RANKS.length];
      const name = NAMED[vesselIndex]?.[place] ?? inventName(invented++);
      const user = addUser(name, place === 0 ? 'captain' : 'crew', MAY_SPEND.includes(rank));
      const assignment = add('assignments', {
        userId: user.id,
        personName: user.displayName,
        vesselId: vessel.id,
        rank,
        startDate: addDays(today, -random.int(400, 800)),
        // Engineers work in rotation.
        endDate: rank === 'Chief engineer' ? addDays(today, random.int(12, 70)) : undefined,
      });
      add('accessLog', {
        ...accessChanges('assignments', undefined, assignment)[0],
        at: Date.parse(assignment.startDate) - random.int(30, 200) * HOUR,
        by: manager.id,
        byName: manager.displayName,
        personName: user.displayName,
      });
    }
  });

  for (const user of records.users) {
    Object.assign(
      user,
      reachOf(
        records.assignments.filter(({ userId }) => userId === user.id),
        now,
      ),
    );
    add('personalDetails', {
      userId: user.id,
      vesselIds: user.vesselIds,
      email: `${user.username}@example.com`,
    });
  }
}
