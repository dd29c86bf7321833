import { useMemo } from 'react';
import { checkCount } from '@/domain/cash/balances';
import { describeShortfall } from '@/domain/cash/cashBookWords';
import { countedMonth, isClosed } from '@/domain/closing/months';
import { toReview } from '@/domain/closing/review';
import { addMonths, datesOfMonth, formatDate } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { NONE } from '@/domain/finance/filters';
import { distinctGaps } from '@/domain/finance/rates';
import { gapsIn } from '@/domain/finance/totals';
import { useAccounts, useCounts, useLedgers } from '@/src/hooks/cash';
import { useUnheard } from '@/src/hooks/closing';
import { useEntryGroups, useRates } from '@/src/hooks/finance';
import { useOrganisation } from '@/src/hooks/records';
import { cashBookLink } from '../cash/figures';
import { useUnplacedDates } from '../cash/placing';
import { useUnreconciled } from '../reconcile/obstacles';
import { useOpenQueries } from '../review/Queries';

// An obstacle is `{ icon, title, subtitle, link }`: something that a manager would rather mend before closing.

function cashObstacle({ account, movements }, counts, lastDay) {
  if (account.kind !== 'cash' || account.archived || account.openedOn > lastDay) return [];
  const latest = counts.find(({ accountId }) => accountId === account.id);
  const obstacle = { icon: 'calculator-outline', link: cashBookLink(account) };
  if (!(latest?.date >= lastDay)) {
    const subtitle = latest ? `Last counted on ${formatDate(latest.date)}` : 'It has never been counted';
    return { ...obstacle, title: `${account.name} not counted`, subtitle };
  }
  const { difference } = checkCount(latest, account, movements);
  const title = `${account.name} was ${describeShortfall(difference, account.currency)}`;
  return difference
    ? {
        ...obstacle,
        title,
        subtitle: 'Find it, or write it off',
        link: `${obstacle.link}&count=${latest.id}`,
      }
    : [];
}

/** It leads to the month of the gravest. */
function reviewObstacle(reviews, closed, words) {
  const waiting = reviews.filter(({ entry }) => !entry.approvedBy);
  const flagged = waiting.filter(({ concerns }) => concerns.length > 0).length;
  return (
    waiting.length > 0 && {
      icon: 'eye-outline',
      title: `${countOf(waiting.length, 'entry', 'entries')} ${words}`,
      subtitle: `${flagged > 0 ? `${flagged} worth a look. ` : ''}Closing approves ${waiting.length === 1 ? 'it' : 'them'}`,
      link: `/finance?tab=review&month=${countedMonth(waiting[0].entry, closed)}`,
    }
  );
}

/** What stands in the way of closing a vessel's open months up to `month`. Only the `gaps` in the rates block it. */
export function useObstacles(vesselId, month) {
  const rates = useRates();
  const closedByVessel = useOrganisation().closed;
  const closed = closedByVessel?.[vesselId];
  const held = useEntryGroups(vesselId);
  const groups = useMemo(
    () => held.filter((group) => group.month <= month && !isClosed(group.month, closed)),
    [held, month, closed],
  );
  const [earlierReviews, reviews] = useMemo(
    () =>
      [false, true].map((isItsOwn) =>
        toReview(
          groups.filter((group) => (group.month === month) === isItsOwn),
          closedByVessel,
        ),
      ),
    [groups, month, closedByVessel],
  );
  const accounts = useAccounts(vesselId);
  const { ledgers } = useLedgers(accounts);
  const unplaced = useUnplacedDates(groups, accounts);
  const counts = useCounts();
  const lastDay = datesOfMonth(month).at(-1);
  const unreconciled = useUnreconciled(ledgers, lastDay);
  const unheard = useUnheard(vesselId, Date.parse(addMonths(month, 1)));
  const queries = useOpenQueries().filter(
    ({ entry }) => entry.vesselId === vesselId && countedMonth(entry, closed) <= month,
  );
  const bare = reviews.filter(({ concerns }) => concerns.includes('noReceipt'));

  return {
    gaps: distinctGaps([...gapsIn(groups, rates), ...ledgers.flatMap(({ balance }) => balance.gaps)]).filter(
      (gap) => gap.month <= month,
    ),
    earlier: groups.filter(
      (group) => group.month < month && group.records.some(({ deletedAt }) => !deletedAt),
    ).length,
    obstacles: [
      // First, since an approval fixes an entry's account.
      unplaced.length > 0 && {
        icon: 'cash-outline',
        title: `${countOf(unplaced.length, 'entry names', 'entries name')} no account`,
        subtitle: `Place ${unplaced.length === 1 ? 'it' : 'them'} before you approve or close`,
        link: `/finance?tab=transactions&account=${NONE}&start=${unplaced[0]}&end=${unplaced.at(-1)}`,
      },
      reviewObstacle(reviews, closed, 'not reviewed'),
      reviewObstacle(earlierReviews, closed, 'of earlier months not reviewed'),
      queries.length > 0 && {
        icon: 'help-circle-outline',
        title: `${countOf(queries.length, 'query', 'queries')} open`,
        link: '/finance?tab=queries',
      },
      bare.length > 0 && {
        icon: 'receipt-outline',
        title: `${countOf(bare.length, 'receipt')} missing`,
        subtitle: 'Select them, and ask for receipts',
        link: `/finance?tab=transactions&month=${month}&receipt=none`,
      },
      ...ledgers.flatMap((ledger) => cashObstacle(ledger, counts, lastDay)),
      ...unreconciled,
      unheard.length > 0 && {
        icon: 'cloud-offline-outline',
        title: `${countOf(unheard.length, 'person has', 'people have')} not synced since the month ended`,
        subtitle: unheard.join(', '),
        link: '/crew',
      },
    ].filter(Boolean),
  };
}
