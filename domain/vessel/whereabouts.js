import { addDays, utcDate } from '../dates.js';
import { coversDate } from '../reach.js';
import { presence } from '../tables/presence.js';

const isAboard = ({ state }) => state === 'aboard';

/** Whether the person has joined the vessel anew since setting the tile. Assignments that adjoin are one spell. */
function isFromEarlierSpell({ userId, vesselId, changedAt }, assignments, now) {
  const posts = assignments.filter(
    (post) => post.userId === userId && post.vesselId === vesselId && !post.deletedAt,
  );
  const isJoiningDay = (date) => !posts.some((post) => coversDate(post, addDays(date, -1)));
  return posts.some(
    ({ startDate }) => utcDate(changedAt) < startDate && startDate <= utcDate(now) && isJoiningDay(startDate),
  );
}

/**
 * A person's presence tiles as they hold now. They are in one place, the one that they last named, so any other
 * "Aboard" has lapsed. So has one from an earlier spell on the vessel.
 */
export function currentTiles(person, { tiles, assignments, now }) {
  const own = tiles.filter(
    ({ userId, vesselId }) => userId === person.id && person.vesselIds.includes(vesselId),
  );
  // Going aboard one vessel marks the others ashore at the same instant.
  const [last] = own.sort((a, b) => b.changedAt - a.changedAt || isAboard(b) - isAboard(a));
  const holds = (tile) => !isAboard(tile) || (tile === last && !isFromEarlierSpell(tile, assignments, now));
  return own.map((tile) =>
    holds(tile)
      ? tile
      : { ...tile, state: isAboard(last) ? 'ashore' : last.state, changedAt: last.changedAt },
  );
}

/** The tile of the vessel that the person is aboard, if any. */
export const tileAboard = (person, facts) => currentTiles(person, facts).find(isAboard);

/** The id of the vessel that a user's device speaks for. Someone with one vessel, who has never said, is aboard it. */
export async function vesselAboard(user, { get, list, now }) {
  const { id: userId, vesselIds } = user;
  const found = await Promise.all(
    vesselIds.map((vesselId) => get('presence', presence.idOf({ userId, vesselId }))),
  );
  const tiles = found.filter(Boolean);
  if (tiles.length === 0) return vesselIds.length === 1 ? vesselIds[0] : undefined;
  const assignments = await list('assignments', [['userId', '==', userId]]);
  return tileAboard(user, { tiles, assignments, now })?.vesselId;
}
