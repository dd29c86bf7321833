import { formatDate } from '../dates.js';
import { coversDate, stageOf } from '../reach.js';
import { isCaptain, isManager, isViewer, listedOn } from '../roles.js';

const STAGES = ['aboard', 'joining', 'left', undefined];

/** An assignment's person. A captain cannot read the User of one who `leftLongAgo`, and has only what it says of them. */
export const holderOf = (post, usersById) =>
  usersById.get(post.userId) ?? {
    id: post.userId,
    displayName: post.personName,
    role: 'crew',
    ...post.person,
    vesselIds: [],
    leftLongAgo: true,
  };

function placeOf(person, posts, { today, vesselId }) {
  const recent = posts.filter(
    (post) => stageOf(post, today) !== 'left' || listedOn(person).includes(post.vesselId),
  );
  const stage = STAGES.find((each) => recent.some((post) => stageOf(post, today) === each));
  const atStage = recent
    .filter((post) => stageOf(post, today) === stage)
    .sort((a, b) => a.startDate.localeCompare(b.startDate));
  if (stage === 'joining') return { stage, posts: atStage.slice(0, 1) };
  if (stage === 'left') return { stage, posts: atStage.slice(-1) };
  // Crew cannot read their shipmates' assignments.
  const serves = person.vesselIds.some((id) => !vesselId || id === vesselId);
  return { stage: stage ?? (serves ? 'aboard' : undefined), posts: atStage };
}

/**
 * Everyone, each with their `stage` on one vessel or on any, and the `posts` that put them there: those that they
 * hold, else their next, else the one that they have lately left.
 */
export function placePeople({ users, assignments }, { today, vesselId }) {
  const postsOf = new Map(users.map(({ id }) => [id, []]));
  for (const post of assignments)
    if (!vesselId || post.vesselId === vesselId) postsOf.get(post.userId)?.push(post);
  return users.map((person) => ({
    ...person,
    ...placeOf(person, postsOf.get(person.id), { today, vesselId }),
  }));
}

/** Of those placed, the captains and crew: first those aboard, then joiners, leavers and the deactivated. */
export const crewAmong = (people, vesselId) =>
  people
    .filter((person) => !isViewer(person) && (person.stage || !(vesselId || isManager(person))))
    .sort(
      (a, b) =>
        b.active - a.active ||
        STAGES.indexOf(a.stage) - STAGES.indexOf(b.stage) ||
        a.displayName.localeCompare(b.displayName),
    );

/** "Halcyon", "Joins Halcyon 12 Jan" or "Left Halcyon 3 Jan". */
export function describePlace({ stage, posts }, nameOf) {
  const names = [...new Set(posts.map(({ vesselId }) => nameOf('vessels', vesselId)))].sort().join(', ');
  if (stage === 'joining') return `Joins ${names} ${formatDate(posts[0].startDate, 'D MMM')}`;
  if (stage === 'left') return `Left ${names} ${formatDate(posts[0].endDate, 'D MMM')}`;
  return names || 'No vessel';
}

/** Those assigned to a vessel on a date, the captain first, each with the `post` and `rank` that they had then. */
export function assignedOn({ usersById, assignments }, vesselId, date) {
  const posts = assignments
    .filter((post) => post.vesselId === vesselId && coversDate(post, date))
    .sort((a, b) => a.startDate.localeCompare(b.startDate));
  return [...new Map(posts.map((post) => [post.userId, post])).values()]
    .map((post) => ({ ...holderOf(post, usersById), post, rank: post.rank }))
    .filter((person) => !isViewer(person))
    .sort((a, b) => isCaptain(b) - isCaptain(a) || a.displayName.localeCompare(b.displayName));
}
