import { addDays, formatDate } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { formatMoney } from '@/domain/money';
import { QUIET_DAYS, standingOf, statementOf } from '@/domain/reconciling/standing';
import { useStatementLines } from '@/src/hooks/reconciling';
import { useRecords } from '@/src/hooks/records';
import { reconcileLink } from './words';

/** The obstacles to a close from those accounts that have ever had a statement, and are not reconciled up to `lastDay`. */
export function useUnreconciled(ledgers, lastDay) {
  const [imports, allLines] = [useRecords('imports'), useStatementLines()];
  return ledgers.flatMap((ledger) => {
    const { account, movements } = ledger;
    const statement = statementOf(account.id, imports);
    if (!statement || statement.from > lastDay) return [];
    const lines = allLines.filter(({ accountId }) => accountId === account.id);
    const { unlogged, unseen, unexplained } = standingOf(ledger, lines, statement);
    const [onStatement, inBooks] = [unlogged, unseen].map(
      (items) => items.filter(({ date }) => date <= lastDay).length,
    );
    const hasMovedSince = movements.some(
      ({ date, lineId }) => !lineId && date > statement.to && date <= lastDay,
    );
    const faults = [
      (hasMovedSince || (!account.archived && addDays(statement.to, QUIET_DAYS) < lastDay)) &&
        `Its statements end on ${formatDate(statement.to)}`,
      onStatement > 0 && `${countOf(onStatement, 'line')} not matched`,
      inBooks > 0 && `${countOf(inBooks, 'movement')} not on the statement`,
      unlogged.length === 0 &&
        unexplained &&
        `${formatMoney(Math.abs(unexplained), account.currency)} of the balance unexplained`,
    ].filter(Boolean);
    if (faults.length === 0) return [];
    return {
      icon: 'git-compare-outline',
      title: `${account.name} not reconciled`,
      subtitle: faults.join(' · '),
      link: reconcileLink(account),
    };
  });
}
