export const NAMED_TABLES = ['vessels', 'categories', 'users', 'assignments', 'rosters'];

const UNKNOWN = { vessels: 'Another vessel', categories: 'No category', users: 'Someone in the fleet' };

/** Gives `nameOf(table, id)` for the vessels, categories and people that records point at. */
export function namesFrom({ vessels, categories, users, assignments, rosters = [] }) {
  const named = (records) => records.map(({ id, name }) => [id, name]);
  const names = {
    // Of a vessel that they have left, a person can read only what their assignment says.
    vessels: new Map([
      ...assignments.flatMap((post) => (post.vessel ? [[post.vesselId, post.vessel.name]] : [])),
      ...named(vessels),
    ]),
    categories: new Map(named(categories)),
    // Most people can read no User but their shipmates'.
    users: new Map([
      ...rosters.flatMap(({ people }) => Object.entries(people).map(([id, { name }]) => [id, name])),
      ...assignments.map((post) => [post.userId, post.personName]),
      ...users.map((user) => [user.id, user.displayName]),
    ]),
  };
  return (table, id) => names[table].get(id) ?? UNKNOWN[table];
}
