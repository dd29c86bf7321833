// Who has to hear of what an owner has written straight to the database.
import { awaitsConfirmation, isOvertaken } from '../cash/accounts.js';
import { formatDate, formatMonth } from '../dates.js';
import { countOf } from '../describe.js';
import { authorOf } from '../finance/entries.js';
import { recordLink } from '../links.js';
import { formatMoney } from '../money.js';
import { canRead } from '../policy.js';
import { isCaptain } from '../roles.js';
import { servingOn } from '../tables/access.js';
import { countedMonth, isLate } from './months.js';
import { canAnswer } from './queries.js';
import { otherManagers } from './review.js';

const DEEDS = {
  question: (count) => `asks about ${count === 1 ? 'an entry' : `${count} entries`}`,
  request: (count) => `asks for ${count === 1 ? 'a receipt' : `${count} receipts`}`,
  answer: (count) => `answered ${count === 1 ? 'a query' : `${count} queries`}`,
};

/** A comment is for its entry's author, or the captains if the author has gone, and whoever else has written in its thread. */
async function audienceOf(comment, { get, list }) {
  const [entry, author, thread] = await Promise.all([
    get('expenses', comment.expenseId),
    get('users', comment.userId),
    list('comments', [['expenseId', '==', comment.expenseId]]),
  ]);
  const hasGone = entry && author && !canAnswer(author, entry);
  const asked = hasGone ? (await list('users', [servingOn(comment.vesselId)])).filter(isCaptain) : [author];
  const writers = await Promise.all(thread.map(({ createdBy }) => get('users', createdBy)));
  const readers = [...asked, ...writers].filter((person) => person && canRead(person, 'comments', comment));
  return new Set(readers.map(({ id }) => id));
}

async function commentNews(comments, context) {
  const { user } = context;
  const told = new Map();
  for (const comment of comments) {
    for (const userId of await audienceOf(comment, context)) {
      const key = `${comment.kind}_${userId}`;
      if (userId !== user.id) told.set(key, { userId, theirs: [...(told.get(key)?.theirs ?? []), comment] });
    }
  }
  return [...told.values()].map(({ userId, theirs: [first, ...others] }) => ({
    userIds: [userId],
    key: `comment_${first.id}`,
    title: `${user.displayName} ${DEEDS[first.kind](others.length + 1)}`,
    body:
      first.text ?? (first.kind === 'request' ? 'Open the entry and add a photo of it.' : 'With a photo.'),
    link: others.length ? '/finance?tab=queries' : recordLink('expenses', first.expenseId),
  }));
}

async function handoverNews(count, context) {
  const { id, toUserId, accountName, cents, currency } = count;
  const { user } = context;
  const news = (userId, title, body) => [
    { userIds: [userId], key: `handover_${id}`, title, body, link: '/home' },
  ];
  if (await isOvertaken(count, context))
    return news(
      user.id,
      `Your handover of ${accountName} has lapsed`,
      'The account had changed hands before your count arrived. The count is kept.',
    );
  if (!awaitsConfirmation(count) || toUserId === user.id) return [];
  return news(
    toUserId,
    `${user.displayName} is handing ${accountName} over to you`,
    `Check that it holds ${formatMoney(cents, currency)}, and confirm on Home.`,
  );
}

async function lateNews(entries, context) {
  const { user, get } = context;
  const { closed = {} } = entries.length ? await get('organisations', user.orgId) : {};
  const late = entries.filter(
    (entry) => entry.basedOn === undefined && isLate(entry, closed[entry.vesselId]),
  );
  const [first] = late;
  if (!first || authorOf(first) !== user.id) return [];
  const month = countedMonth(first, closed[first.vesselId]);
  const what = late.length === 1 ? `It is dated ${formatDate(first.date)}, and counts` : 'They count';
  return [
    {
      userIds: (await otherManagers(context)).map(({ id }) => id),
      key: `late_${first.id}`,
      title: `${countOf(late.length, 'entry', 'entries')} from ${user.displayName} arrived after the month was closed`,
      body: `${what} in ${formatMonth(month)}.`,
      link: `/finance?tab=review&month=${month}&entry=${first.id}`,
    },
  ];
}

/** For one commit by `context.user`, with its records by table: `[{ userIds, key, title, body, link }]`. */
export async function newsOfCommit(written, context) {
  const live = (table) => (written[table] ?? []).filter(({ deletedAt }) => !deletedAt);
  return [
    ...(await commentNews(live('comments'), context)),
    ...(await Promise.all(live('counts').map((count) => handoverNews(count, context)))).flat(),
    ...(await lateNews(live('expenses'), context)),
  ];
}
