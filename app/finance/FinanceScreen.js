import { useState } from 'react';
import { formatMonth, monthOf } from '@/domain/dates';
import { hasOnlyOwnExpenses, mayAddEntry } from '@/domain/finance/own';
import { isManager, seesWages } from '@/domain/roles';
import { IconButton, NoVessels, Page, Text, useWhyHidden } from '@/src/components';
import { OWN, useEntryGroups } from '@/src/hooks/finance';
import { useGutter, useOffice } from '@/src/hooks/layout';
import { useParams } from '@/src/hooks/navigation';
import { useOrganisation, useUser } from '@/src/hooks/records';
import { useVessels } from '@/src/hooks/vessels';
import { space } from '@/src/theme';
import { Budgets } from './budgets/Budgets';
import { Dashboard } from './dashboard/Dashboard';
import { NO_ORIGIN, SystemBack, useBackToFigures } from './drillDown';
import { openEntryForm } from './entry/EntryFormHost';
import { showsOwnExpenses } from './ownExpenses';
import { PeriodStepper, SpanChips, usePeriod } from './period';
import { Rates } from './rates/Rates';
import { Recap } from './Recap';
import { ScanButton } from './ScanButton';
import { OWED_TO_YOU } from './toPay/DebtTile';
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

const OWN_TABS = [TABS[0], { ...TABS[1], label: OWED_TO_YOU }];
const MINE = { value: 'mine', label: 'My expenses' };

export const financeTitle = (user) => (hasOnlyOwnExpenses(user) ? 'My Expenses' : 'Finance');

const tabsOf = (user) => (isManager(user) ? TABS : TABS.slice(0, -1));

/** The strip of tabs. Someone aboard who sees spending has their own expenses as one more. */
function useTabStrip(tab, own) {
  const user = useUser();
  const [, setParams] = useParams();
  const hasOwn = useEntryGroups(OWN).some(({ records }) => records.length > 0);
  if (hasOnlyOwnExpenses(user)) return undefined;
  return {
    options: hasOwn || own ? [...tabsOf(user), MINE] : tabsOf(user),
    value: own ? MINE.value : tab,
    onChange: (next) =>
      setParams({
        ...NO_ORIGIN,
        ...(next === MINE.value ? { tab: undefined, mine: '1' } : { tab: next, mine: undefined }),
        entry: undefined,
      }),
  };
}

const WithoutWages = () => (
  <Text variant="small" style={{ paddingHorizontal: useGutter(), paddingTop: space.sm }}>
    Wages are not included in these figures.
  </Text>
);

export function FinanceScreen({ vessel }) {
  const user = useUser();
  const office = useOffice();
  const { baseCurrency } = useOrganisation();
  const vessels = useVessels();
  const hasVessels = vessels.length > 0;
  const [params, setParams] = useParams();
  const [searching, setSearching] = useState(false);
  const own = showsOwnExpenses(user, params);
  const tabs = own ? OWN_TABS : tabsOf(user);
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
  const tabStrip = useTabStrip(tab, own);
  const mayAdd = mayAddEntry(user) && (hasVessels || own);

  // An entry dated in another month would otherwise seem to vanish.
  const isOutside = ({ date }) => byMonth && !period.months.includes(monthOf(date));
  const follow = (entry) => isOutside(entry) && setParams({ month: monthOf(entry.date) });
  useWhyHidden(
    (saved, table) =>
      table === 'expenses' && isOutside(saved) && `It is listed in ${formatMonth(saved.date)}.`,
  );
  const inService = vessels.filter(({ archived }) => !archived);
  const vesselId = vessel?.id ?? (inService.length === 1 ? inService[0].id : undefined);
  const add = (request) => openEntryForm({ vesselId, onSaved: follow, ...request });
  // A phone's bare "+" would read as a new rate or budget on those tabs.
  const offersEntry = office || ['transactions', 'to-pay', 'dashboard', 'recap'].includes(tab);
  const main = offersEntry && mayAdd && { label: 'Add expense', onPress: () => add() };

  return (
    <Page
      overline={[stepped ? period.label : label, office && !own && `base ${baseCurrency}`]
        .filter(Boolean)
        .join(' · ')}
      title={financeTitle(user)}
      main={main}
      onBack={backToFigures}
      tabs={tabStrip}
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
          {mayAdd && !own && <ScanButton onScanned={add} />}
        </>
      }
    >
      {backToFigures ? <SystemBack onBack={backToFigures} /> : null}
      {!own && !seesWages(user) && <WithoutWages />}
      {hasVessels || own ? (
        <Content vessel={vessel} own={own} period={period} searching={searching} />
      ) : (
        <NoVessels />
      )}
    </Page>
  );
}
