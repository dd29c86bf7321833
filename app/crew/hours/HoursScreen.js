import { useCallback, useMemo } from 'react';
import { restMonth } from '@/domain/crew/restMonth';
import { formatDays, formatMonth, monthOf } from '@/domain/dates';
import { isCaptain, isManager, isViewer, looksAfterSafety, seesVessel } from '@/domain/roles';
import { restDays } from '@/domain/tables/crew';
import { date as dateField, month as monthField } from '@/domain/tables/fields';
import { Chips, EmptyState, List, MonthStepper, NotAvailable, Notice } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { usePersonOf, useRestDays } from '@/src/hooks/crew';
import { useGoBack, useParams } from '@/src/hooks/navigation';
import { useNameOf, useUser } from '@/src/hooks/records';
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

/** Chooses among the records of a month that was spent on more than one vessel. */
function VesselChips({ records, value, onChange }) {
  const nameOf = useNameOf();
  const options = records.map(({ vesselId, rows }) => ({
    value: vesselId,
    label: `${nameOf('vessels', vesselId)} · ${formatDays(rows.map(({ date }) => date))}`,
  }));
  return <Chips label="Vessel" options={options} value={value} onChange={onChange} />;
}

function Hours({ person, own, date, chosenMonth }) {
  const user = useUser();
  const [params, setParams] = useParams();
  const goBack = useGoBack();
  const today = useToday();
  const { vessel } = useVesselScope();
  const month = date ? monthOf(date) : (chosenMonth ?? monthOf(today));
  const { sources, complete } = useRestDays(person.id, month);
  // A captain holds a newcomer's last days elsewhere only because the rolling limits reach into them.
  const isShown = useCallback((vesselId) => own || seesVessel(user, vesselId), [own, user]);
  const records = useMemo(() => restMonth(sources, month, today, isShown), [sources, month, today, isShown]);
  const record = records.find(({ vesselId }) => vesselId === (params.vessel ?? vessel?.id)) ?? records.at(-1);
  const mayOpenDay = own || records.some(({ rows }) => rows.some((row) => row.date === date));

  const show = (next) =>
    setParams({ person: own ? undefined : person.id, month, day: undefined, edit: undefined, ...next });
  const showVessel = (vesselId) => show({ vessel: vesselId });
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
        items={[...(record?.rows ?? [])].reverse()}
        keyOf={(row) => row.date}
        header={
          <>
            {own && isCaptain(person) && vessel && <ClockPrompt vessel={vessel} />}
            {!complete && (
              <Notice>
                This month is not all on this device yet, so days and violations may be missing.
              </Notice>
            )}
            {records.length > 1 && (
              <VesselChips records={records} value={record.vesselId} onChange={showVessel} />
            )}
            {record && <MonthSummary person={person} record={record} complete={complete} />}
          </>
        }
        renderItem={(row) => <DayRow row={row} onPress={() => openDay(row.date)} />}
        empty={<EmptyState icon="time-outline" {...(month > monthOf(today) ? NOT_BEGUN : NOT_ABOARD)} />}
      />
      {date && mayOpenDay && (
        <DaySheet
          key={date}
          person={person}
          own={own}
          date={date}
          sources={sources}
          vesselInView={records.length > 1 ? record.vesselId : vessel?.id}
          onSaved={showVessel}
          onClose={() => show()}
        />
      )}
    </CrewPage>
  );
}

export function HoursScreen() {
  const user = useUser();
  const [params] = useParams();
  const [dayOwner, date] = params.day?.split('_') ?? [];
  const person = usePersonOf()(dayOwner ?? params.person ?? user.id);
  const own = person?.id === user.id;
  // Crew can see a shipmate's name, but not their hours.
  if (!person || isViewer(person) || (own ? isManager(user) : !looksAfterSafety(user)))
    return <NotAvailable />;
  return (
    <Hours
      person={person}
      own={own}
      date={DATE.safeParse(date).data}
      chosenMonth={MONTH.safeParse(params.month).data}
    />
  );
}
