export const NAMED_TABLES = [
  'vessels',
  'categories',
  'users',
  'assignments',
  'rosters',
  'moneyAccounts',
  'charters',
];

const UNKNOWN = {
  vessels: 'Another vessel',
  categories: 'No category',
  users: 'Someone in the fleet',
  moneyAccounts: 'Another account',
  charters: 'A charter',
};

/** Vessels by id. Of one that they are not on, a person can read only what their assignment says. */
export const knownVessels = ({ vessels, assignments }) =>
  new Map([
    ...assignments.flatMap((post) => (post.vessel ? [[post.vesselId, post.vessel]] : [])),
    ...vessels.map((vessel) => [vessel.id, vessel]),
  ]);

/** Gives `nameOf(table, id)` for the vessels, categories, people, money accounts and charters that records point at. */
export function namesFrom({
  vessels,
  categories,
  users,
  assignments,
  rosters = [],
  moneyAccounts = [],
  charters = [],
}) {
  const names = {
    vessels: new Map([...knownVessels({ vessels, assignments })].map(([id, { name }]) => [id, name])),
    categories: new Map(categories.map(({ id, name }) => [id, name])),
    moneyAccounts: new Map(moneyAccounts.map(({ id, name }) => [id, name])),
    charters: new Map(charters.map(({ id, guest }) => [id, guest])),
    // Most people can read no User but their shipmates'.
    users: new Map([
      ...rosters.flatMap(({ people }) => Object.entries(people).map(([id, { name }]) => [id, name])),
      ...assignments.map((post) => [post.userId, post.personName]),
      ...users.map((user) => [user.id, user.displayName]),
    ]),
  };
  return (table, id, ifUnknown = UNKNOWN[table]) => names[table].get(id) ?? ifUnknown;
}
