import { useState } from 'react';
import { countedMonth } from '@/domain/closing/months';
import { formatMonth } from '@/domain/dates';
import { mayAddEntry } from '@/domain/finance/own';
import { isInPeriod } from '@/domain/finance/periods';
import { seesWages } from '@/domain/roles';
import { IconButton, NoVessels, onDemand, Page, Text, useWhyHidden } from '@/src/components';
import { useGutter, useOffice } from '@/src/hooks/layout';
import { useParams } from '@/src/hooks/navigation';
import { useOrganisation, useUser } from '@/src/hooks/records';
import { useVessels } from '@/src/hooks/vessels';
import { space } from '@/src/theme';
import { Budgets } from './budgets/Budgets';
import { Accounts } from './cash/Accounts';
import { Charters } from './charters/Charters';
import { Close } from './close/Close';
import { Dashboard } from './dashboard/Dashboard';
import { SystemBack, useBackToFigures } from './drillDown';
import { openEntryForm } from './entry/EntryFormHost';
import { showsOwnExpenses } from './ownExpenses';
import { financeTitle, openPage, useFinancePages } from './pages';
import { PeriodStepper, SpanChips, usePeriod } from './period';
import { PileButton, PileNotice } from './pile/ways';
import { YearPlan } from './plan/YearPlan';
import { Rates } from './rates/Rates';
import { Recap } from './Recap';
import { RepeatWagesButton } from './RepeatWages';
import { QueriesPage } from './review/QueriesPage';
import { Review } from './review/Review';
import { ScanButton } from './ScanButton';
import { ToPay } from './toPay/ToPay';
import { RecentlyDeleted } from './transactions/RecentlyDeleted';
import { Transactions } from './transactions/Transactions';

const CONTENTS = {
  transactions: Transactions,
  'to-pay': ToPay,
  dashboard: Dashboard,
  recap: Recap,
  cash: Accounts,
  charters: Charters,
  budgets: Budgets,
  plan: YearPlan,
  review: Review,
  queries: QueriesPage,
  close: Close,
  rates: Rates,
  import: onDemand(async () => (await import('./import/ImportPage')).ImportPage),
  deleted: RecentlyDeleted,
};
const MOST_TABS = 4;

/** A phone's strip of tabs, and whether the open page `isNamed` there or in the office's sidebar. */
function useTabStrip() {
  const [params, setParams] = useParams();
  const pages = useFinancePages(params);
  const place = pages.findIndex(({ selected }) => selected);
  if (useOffice() || pages.length === 0) return { isNamed: true };
  const options = pages.map(({ label }, value) => ({ label, value }));
  return {
    strip: { options, value: place, most: MOST_TABS, onChange: (next) => setParams(pages[next].params) },
    isNamed: place < MOST_TABS,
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
  const { baseCurrency, closed } = useOrganisation();
  const vessels = useVessels();
  const hasVessels = vessels.length > 0;
  const [params, setParams] = useParams();
  const [searching, setSearching] = useState(false);
  const own = showsOwnExpenses(user, params);
  const { value: page, label, steps, adds } = openPage(user, params);
  const Content = CONTENTS[page];
  const period = usePeriod();
  const isStepped = steps && !['all', 'range'].includes(period.span);
  const backToFigures = useBackToFigures();
  const { strip, isNamed } = useTabStrip();
  const mayAdd = mayAddEntry(user) && (hasVessels || own) && page !== 'import';

  // An entry dated in another month would otherwise seem to vanish.
  const monthFor = (entry) => countedMonth(entry, closed?.[entry.vesselId]);
  const isOutside = (entry) => steps && !isInPeriod(entry, period, monthFor(entry));
  const follow = (entry) => isStepped && isOutside(entry) && setParams({ month: monthFor(entry) });
  useWhyHidden(
    (saved, table) =>
      table === 'expenses' && isOutside(saved) && `It is listed in ${formatMonth(monthFor(saved))}.`,
  );
  const inService = vessels.filter(({ archived }) => !archived);
  const vesselId = vessel?.id ?? (inService.length === 1 ? inService[0].id : undefined);
  const monthInView = steps && !period.span ? period.month : undefined;
  const add = (request) => openEntryForm({ vesselId, monthInView, onSaved: follow, ...request });
  const name = own && steps ? 'My expenses' : label;

  return (
    <Page
      overline={[!(steps && isNamed) && name, steps && period.label, office && !own && `base ${baseCurrency}`]
        .filter(Boolean)
        .join(' · ')}
      title={financeTitle(user)}
      main={(office || adds) && mayAdd && { label: 'Add expense', onPress: () => add() }}
      onBack={backToFigures}
      tabs={strip}
      actions={
        <>
          {office && page === 'dashboard' && <SpanChips />}
          {office && page === 'transactions' && !own && monthInView && (
            <RepeatWagesButton vesselId={vessel?.id} month={monthInView} />
          )}
          {office && isStepped && <PeriodStepper />}
          {!office && page === 'transactions' && (
            <IconButton
              framed
              icon={searching ? 'close' : 'search-outline'}
              label={searching ? 'End search' : 'Search'}
              onPress={() => setSearching(!searching)}
            />
          )}
          {adds && mayAdd && <PileButton vessel={vessel} />}
          {(office || adds) && mayAdd && !own && <ScanButton onScanned={add} />}
        </>
      }
    >
      {backToFigures ? <SystemBack onBack={backToFigures} /> : null}
      {adds && <PileNotice vessel={vessel} inset />}
      {!own && !seesWages(user) && page !== 'rates' && <WithoutWages />}
      {hasVessels || own ? (
        <Content vessel={vessel} own={own} period={period} searching={searching} />
      ) : (
        <NoVessels />
      )}
    </Page>
  );
}
