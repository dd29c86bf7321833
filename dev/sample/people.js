import { accessChanges } from '../../domain/accessLog.js';
import { addDays, HOUR } from '../../domain/dates.js';
import { reachOf, rosterOf } from '../../domain/reach.js';
import { valuesOf } from '../../domain/records.js';
import { listedOn, seesWholeFleet } from '../../domain/roles.js';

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
const HALCYON = { 0: JAMES, 1: ['sofia', 'Sofia Marino'], 2: ['tom', 'Tom Ashby'], 4: ['lena', 'Lena Voss'] };
const NAMED = [HALCYON, [INGRID], [INGRID]];

// Halcyon also has these, from and to so many days from today.
const OTHERS = [
  { name: ['helen', 'Helen Ashworth'], rank: 'Owner', from: -800, role: 'captain', viewOnly: true },
  { name: ['priya', 'Priya Nair'], rank: 'Purser', from: -420, keepsBooks: true },
  { name: ['noah', 'Noah Brandt'], rank: 'Second engineer', from: 3 },
  { name: ['mia', 'Mia Duarte'], rank: 'Steward', from: -300, to: -6, crewCanLogExpenses: true },
];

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
  function addUser([username, displayName], access) {
    const id = random.id();
    const usual = {
      id,
      orgId,
      authUid: id,
      username,
      displayName,
      role: 'crew',
      crewCanLogExpenses: false,
      active: true,
    };
    return records.users.find((user) => user.username === username) ?? add('users', { ...usual, ...access });
  }
  const manager = addUser(['marta', 'Marta Ferrer'], { role: 'manager' });

  function assign(user, vessel, { rank, from, to }) {
    const assignment = add('assignments', {
      userId: user.id,
      personName: user.displayName,
      vesselId: vessel.id,
      rank,
      startDate: addDays(today, from),
      endDate: to && addDays(today, to),
      ...((from > 0 || to < 0) && { vessel: valuesOf(vessel, ['name', 'imo', 'flag']) }),
    });
    add('accessLog', {
      ...accessChanges('assignments', undefined, assignment)[0],
      at: Math.min(now, Date.parse(assignment.startDate)) - random.int(30, 200) * HOUR,
      by: manager.id,
      byName: manager.displayName,
      personName: user.displayName,
    });
  }

  let invented = 0;
  records.vessels.forEach((vessel, vesselIndex) => {
    for (let place = 0; place <= size.crewPerVessel; place += 1) {
      const rank = place === 0 ? 'Captain' : RANKS[(place - 1) % RANKS.length];
      const user = addUser(NAMED[vesselIndex]?.[place] ?? inventName(invented++), {
        role: place === 0 ? 'captain' : 'crew',
        crewCanLogExpenses: MAY_SPEND.includes(rank),
        ...(rank === 'Chief officer' && { keepsSafety: true }),
      });
      // Engineers work in rotation.
      assign(user, vessel, {
        rank,
        from: -random.int(400, 800),
        to: rank === 'Chief engineer' ? random.int(12, 70) : undefined,
      });
    }
  });
  addUser(['oliver', 'Oliver Grant'], { role: 'manager', viewOnly: true });
  for (const { name, rank, from, to, ...access } of OTHERS)
    assign(addUser(name, access), records.vessels[0], { rank, from, to });

  const postsWith = (field, id) => records.assignments.filter((post) => post[field] === id);
  for (const user of records.users) {
    Object.assign(user, reachOf(postsWith('userId', user.id), now));
    add('personalDetails', {
      userId: user.id,
      vesselIds: listedOn(user),
      email: `${user.username}@example.com`,
    });
  }
  for (const { id } of records.vessels)
    add('rosters', {
      id,
      people: rosterOf(postsWith('vesselId', id), records.users.filter(seesWholeFleet), now),
    });
}
