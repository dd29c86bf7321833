export const NAMED_TABLES = ['vessels', 'categories', 'users', 'assignments'];

const UNKNOWN = { vessels: 'A former vessel', categories: 'No category', users: 'The office' };

/** Gives `nameOf(table, id)` for the vessels, categories and people that records point at. */
export function namesFrom({ vessels, categories, users, assignments }) {
  const byName = (records) => new Map(records.map(({ id, name }) => [id, name]));
  const names = {
    vessels: byName(vessels),
    categories: byName(categories),
    // A captain cannot read the User of a manager, or of someone who has left; their assignment has the name.
    users: new Map([
      ...assignments.map((post) => [post.userId, post.personName]),
      ...users.map((user) => [user.id, user.displayName]),
    ]),
  };
  return (table, id) => names[table].get(id) ?? UNKNOWN[table];
}
