/** The writes that put `{ title, body, link }` in some people's feeds. `key` names the occasion. */
export const notify = (people, key, now, message) =>
  people.map(({ id }) => ({
    table: 'notifications',
    id: `${key}_${id}`,
    fields: { ...message, userId: id, createdAt: now, updatedAt: now },
  }));
