import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { addMonths, formatDate, formatMonth } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { wagesForm } from '@/domain/finance/forms';
import { lastOpenMonth } from '@/domain/finance/periods';
import { draftWages, wagesToRepeat } from '@/domain/finance/repeat';
import { plainAmount } from '@/domain/money';
import { isOfficer } from '@/domain/roles';
import { Button, Column, FormSheet, Row, Text, TextField, ToggleField, useZodForm } from '@/src/components';
import { deviceLocale } from '@/src/device/locale';
import { useToday } from '@/src/hooks/clock';
import { useCrewPosts } from '@/src/hooks/crew';
import { useFinanceActions } from '@/src/hooks/finance';
import { useMonths, useNameOf, useRecordsById, useUser } from '@/src/hooks/records';

function useWagesToRepeat(month, vesselId) {
  const today = useToday();
  const people = useRecordsById('users');
  const posts = useCrewPosts(vesselId);
  // By date: a wage that arrived after its month was closed is still that month's wage.
  const { groups, missing } = useMonths('expenses', [addMonths(month, -1), month], vesselId);
  return useMemo(() => {
    if (missing.length > 0 || month > lastOpenMonth(today)) return [];
    const active = posts.filter(({ userId }) => people.get(userId)?.active !== false);
    return wagesToRepeat(month, { groups, posts: active, today });
  }, [groups, missing, month, people, posts, today]);
}

function WageRow({ draft: { entry, hasWage, leavesOn }, name, showVessel }) {
  const nameOf = useNameOf();
  const person = nameOf('users', entry.crewUserId);
  const hint = [
    hasWage && 'Has a wage already',
    leavesOn && `Leaves on ${formatDate(leavesOn, 'D MMM')}`,
    showVessel && nameOf('vessels', entry.vesselId),
    formatDate(entry.date, 'D MMM'),
    entry.note,
  ];
  return (
    <Row>
      <Column grow>
        <ToggleField name={`${name}.ticked`} label={person} hint={hint.filter(Boolean).join(' · ')} />
      </Column>
      <Column style={{ width: 150 }}>
        <TextField
          unlabelled
          name={`${name}.cents`}
          label={`${person}’s wage in ${entry.currency}`}
          inputMode="decimal"
          before={<Text tone="secondary">{entry.currency}</Text>}
          style={{ textAlign: 'right' }}
        />
      </Column>
    </Row>
  );
}

function WagesForm({ drafts, month, showVessel, onSaved, onClose }) {
  const { addEntries } = useFinanceActions();
  const form = useZodForm(wagesForm(deviceLocale()), {
    wages: drafts.map(({ entry: { cents, currency }, hasWage }) => ({
      ticked: !hasWage,
      currency,
      cents: plainAmount(cents, currency),
    })),
  });
  const count = useWatch({ control: form.control, name: 'wages' }).filter(({ ticked }) => ticked).length;
  const save = ({ wages }) =>
    addEntries(wages.flatMap(({ cents }, index) => (cents ? { ...drafts[index].entry, cents } : [])));
  return (
    <FormSheet
      form={form}
      overline={`As in ${formatMonth(addMonths(month, -1), 'MMMM')}, for those still assigned`}
      title={`Wages for ${formatMonth(month)}`}
      submitLabel={`Save ${countOf(count, 'wage')}`}
      disabled={count === 0 && 'Tick the wages to save'}
      done={`${countOf(count, 'wage')} saved`}
      onSubmit={(values) => save(values).then(onSaved)}
      onClose={onClose}
    >
      {drafts.map((draft, index) => (
        <WageRow key={draft.entry.id} draft={draft} name={`wages.${index}`} showVessel={showVessel} />
      ))}
    </FormSheet>
  );
}

function OfferedWages({ vesselId, month, onSaved }) {
  const nameOf = useNameOf();
  const toRepeat = useWagesToRepeat(month, vesselId);
  const { findEntry } = useFinanceActions();
  const [opened, setOpened] = useState();
  const nameIn = ({ entry }) => `${nameOf('vessels', entry.vesselId)} ${nameOf('users', entry.crewUserId)}`;
  return (
    <>
      {toRepeat.some(({ hasWage }) => !hasWage) && (
        <Button
          label={`Repeat ${formatMonth(addMonths(month, -1), 'MMMM')}’s wages`}
          icon="repeat-outline"
          onPress={() =>
            setOpened(draftWages(toRepeat, findEntry).sort((a, b) => nameIn(a).localeCompare(nameIn(b))))
          }
        />
      )}
      {opened && (
        <WagesForm
          drafts={opened}
          month={month}
          showVessel={!vesselId}
          onSaved={onSaved}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}

/** Shown while someone who had a wage the month before, and is still assigned, has none for this `month`. */
export const RepeatWagesButton = (props) => isOfficer(useUser()) && <OfferedWages {...props} />;
