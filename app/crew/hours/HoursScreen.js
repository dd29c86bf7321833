import { useMemo } from 'react';
import { restMonth } from '@/domain/crew/restMonth';
import { formatMonth, monthOf } from '@/domain/dates';
import { isCaptain, isCrew, isManager } from '@/domain/roles';
import { restDays } from '@/domain/tables/crew';
import { date as dateField, month as monthField } from '@/domain/tables/fields';
import { EmptyState, List, MonthStepper, NotAvailable } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useRestDays } from '@/src/hooks/crew';
import { useGoBack, useParams } from '@/src/hooks/navigation';
import { useRecord, useUser } from '@/src/hooks/records';
import { useVesselScope } from '@/src/hooks/vessels';
import { ClockPrompt } from '../clocks/ClockPrompt';
import { CrewPage } from '../CrewPage';
import { DayRow } from './DayRow';
import { DaySheet } from './DaySheet';
import { MonthSummary } from './MonthSummary';

const [DATE, MONTH] = [dateField(), monthField()];
const NOT_BEGUN = { title: 'This month has not begun', text: 'Go back to an earlier month.' };
const NOT_ABOARD = {
  title: 'No days aboard this month',
  text: 'Hours are kept from the first day of an assignment to its last. A captain or manager can correct those dates.',
};

function Hours({ person, own, date, chosenMonth }) {
  const [, setParams] = useParams();
  const goBack = useGoBack();
  const today = useToday();
  const { vessel } = useVesselScope();
  const month = date ? monthOf(date) : (chosenMonth ?? monthOf(today));
  const { sources, complete } = useRestDays(person.id, month);
  const record = useMemo(() => restMonth(sources, month, today), [sources, month, today]);

  const show = (params) =>
    setParams({ person: own ? undefined : person.id, month, day: undefined, edit: undefined, ...params });
  const openDay = (opened) => show({ day: restDays.idOf({ userId: person.id, date: opened }) });

  return (
    <CrewPage
      tab={own && 'hours'}
      onBack={!own && goBack}
      overline={own ? formatMonth(month) : 'Hours of rest'}
      title={own ? 'My Hours' : person.displayName}
      actions={<MonthStepper month={month} max={monthOf(today)} onChange={(next) => show({ month: next })} />}
      main={own && { label: 'Record today', icon: 'create-outline', onPress: () => openDay(today) }}
    >
      <List
        items={[...record.rows].reverse()}
        keyOf={(row) => row.date}
        header={
          <>
            {own && isCaptain(person) && vessel && <ClockPrompt vessel={vessel} />}
            <MonthSummary person={person} sources={sources} record={record} complete={complete} />
          </>
        }
        renderItem={(row) => <DayRow row={row} onPress={() => openDay(row.date)} />}
        empty={<EmptyState icon="time-outline" {...(month > monthOf(today) ? NOT_BEGUN : NOT_ABOARD)} />}
      />
      {date && (
        <DaySheet key={date} person={person} own={own} date={date} sources={sources} onClose={() => show()} />
      )}
    </CrewPage>
  );
}

export function HoursScreen() {
  const user = useUser();
  const [params] = useParams();
  const [dayOwner, date] = params.day?.split('_') ?? [];
  const person = useRecord('users', dayOwner ?? params.person ?? user.id);
  const own = person?.id === user.id;
  // Crew can see a shipmate's name, but not their hours.
  if (!person || (own ? isManager(user) : isCrew(user))) return <NotAvailable />;
  return (
    <Hours
      person={person}
      own={own}
      date={DATE.safeParse(date).data}
      chosenMonth={MONTH.safeParse(params.month).data}
    />
  );
}
