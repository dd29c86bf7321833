import { useState } from 'react';
import { formatMonth, monthOf } from '@/domain/dates';
import { isCrew, isManager } from '@/domain/roles';
import { mayLogExpenses } from '@/domain/tables/finance';
import { IconButton, NoVessels, Page, useWhyHidden } from '@/src/components';
import { useOffice } from '@/src/hooks/layout';
import { useParams } from '@/src/hooks/navigation';
import { useOrganisation, useUser } from '@/src/hooks/records';
import { useVessels } from '@/src/hooks/vessels';
import { Budgets } from './budgets/Budgets';
import { Dashboard } from './dashboard/Dashboard';
import { NO_ORIGIN, SystemBack, useBackToFigures } from './drillDown';
import { openEntryForm } from './entry/EntryFormHost';
import { PeriodStepper, SpanChips, usePeriod } from './period';
import { Rates } from './rates/Rates';
import { Recap } from './Recap';
import { ScanButton } from './ScanButton';
import { debtsTitle } from './toPay/DebtTile';
import { ToPay } from './toPay/ToPay';
import { RecentlyDeleted } from './transactions/RecentlyDeleted';
import { Transactions } from './transactions/Transactions';

const TABS = [
  { value: 'transactions', label: 'Transactions', Content: Transactions, stepped: true },
  { value: 'to-pay', label: 'To pay', Content: ToPay },
  { value: 'dashboard', label: 'Dashboard', Content: Dashboard, stepped: true },
  { value: 'recap', label: 'Recap', Content: Recap, stepped: true, oneMonth: true },
  { value: 'budgets', label: 'Budgets', Content: Budgets, stepped: true, oneMonth: true },
  { value: 'rates', label: 'Rates', Content: Rates },
  { value: 'deleted', label: 'Recently deleted', Content: RecentlyDeleted },
];

export const financeTitle = (user) => (isCrew(user) ? 'My Expenses' : 'Finance');

function tabsOf(user) {
  if (isCrew(user)) return [TABS[0], { ...TABS[1], label: debtsTitle(user) }];
  return isManager(user) ? TABS : TABS.slice(0, -1);
}

export function FinanceScreen({ vessel }) {
  const user = useUser();
  const office = useOffice();
  const { baseCurrency } = useOrganisation();
  const hasVessels = useVessels().length > 0;
  const [params, setParams] = useParams();
  const [searching, setSearching] = useState(false);
  const tabs = tabsOf(user);
  const {
    value: tab,
    label,
    Content,
    stepped,
    oneMonth,
  } = tabs.find(({ value }) => value === params.tab) ?? tabs[0];
  const period = usePeriod({ oneMonth });
  const byMonth = stepped && period.span !== 'all';
  const backToFigures = useBackToFigures();
  const officer = !isCrew(user);

  // An entry dated in another month would otherwise seem to vanish.
  const isOutside = ({ date }) => byMonth && !period.months.includes(monthOf(date));
  const follow = (entry) => isOutside(entry) && setParams({ month: monthOf(entry.date) });
  useWhyHidden(
    (saved, table) =>
      table === 'expenses' && isOutside(saved) && `It is listed in ${formatMonth(saved.date)}.`,
  );
  const add = (request) => openEntryForm({ vesselId: vessel?.id, onSaved: follow, ...request });
  // A phone's bare "+" would read as a new rate or budget on those tabs.
  const offersEntry = office || ['transactions', 'to-pay', 'dashboard', 'recap'].includes(tab);
  const main = offersEntry &&
    hasVessels &&
    mayLogExpenses(user) && { label: 'Add expense', onPress: () => add() };

  return (
    <Page
      overline={[stepped ? period.label : label, office && officer && `base ${baseCurrency}`]
        .filter(Boolean)
        .join(' · ')}
      title={financeTitle(user)}
      main={main}
      onBack={backToFigures}
      tabs={
        officer && {
          options: tabs,
          value: tab,
          onChange: (next) => setParams({ ...NO_ORIGIN, tab: next, entry: undefined }),
        }
      }
      actions={
        <>
          {office && tab === 'dashboard' && <SpanChips />}
          {office && byMonth && <PeriodStepper />}
          {!office && tab === 'transactions' && (
            <IconButton
              framed
              icon={searching ? 'close' : 'search-outline'}
              label={searching ? 'End search' : 'Search'}
              onPress={() => setSearching(!searching)}
            />
          )}
          {officer && hasVessels && <ScanButton onScanned={add} />}
        </>
      }
    >
      {backToFigures ? <SystemBack onBack={backToFigures} /> : null}
      {hasVessels || !officer ? (
        <Content vessel={vessel} period={period} searching={searching} />
      ) : (
        <NoVessels />
      )}
    </Page>
  );
}
