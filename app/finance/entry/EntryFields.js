import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { monthOf, monthsEnding } from '@/domain/dates';
import { entryTitle, likelyDuplicate, mostUsed } from '@/domain/finance/entries';
import { isPaidInForm, kindHas } from '@/domain/finance/forms';
import { copyFixedByPayment } from '@/domain/finance/payments';
import { parseAmount } from '@/domain/money';
import { isOfficer } from '@/domain/roles';
import { date as dateField } from '@/domain/tables/fields';
import { kindsFor, WAGES_CATEGORY } from '@/domain/tables/finance';
import { USUAL_CATEGORIES } from '@/domain/usualCategories';
import {
  ChoiceField,
  DateField,
  FileField,
  Notice,
  Row,
  SelectField,
  TextField,
  ToggleField,
} from '@/src/components';
import { deviceLocale } from '@/src/device/locale';
import { useToday } from '@/src/hooks/clock';
import { useCrewPosts } from '@/src/hooks/crew';
import { useMonths, useNameOf, useRecord, useUser } from '@/src/hooks/records';
import { useCategoryOptions } from '../categories';
import { AmountField } from './AmountField';
import { EntryVessel } from './EntryVessel';
import { FixedFields } from './FixedFields';
import { PaymentFields } from './PaymentFields';

const HABIT_MONTHS = 12;
const CATEGORIES_SHOWN = 5;
const DATE = dateField();

/** The categories and suppliers that the vessel has used most for this type of entry. */
function useHabits(vesselId, kind) {
  const month = monthOf(useToday());
  // Until a vessel is chosen, the whole fleet's last two months say enough.
  const recent = useMonths('expenses', monthsEnding(month, vesselId ? HABIT_MONTHS : 2), vesselId);
  // A save must not wait for the year to be counted again.
  const groups = useDeferredValue(recent.groups);
  return useMemo(() => {
    const entries = groups.flatMap((group) => group.records);
    const alike = entries.filter((entry) => entry.kind === kind);
    const ranked = (field) => [...new Set([...mostUsed(alike, field), ...mostUsed(entries, field)])];
    return { categories: ranked('categoryId'), suppliers: ranked('supplier') };
  }, [groups, kind]);
}

function CategoryField({ ranked, current }) {
  const order = [...ranked, ...USUAL_CATEGORIES.map(({ id }) => id)];
  const place = ({ value }) => (order.includes(value) ? order.indexOf(value) : order.length);
  const options = useCategoryOptions(({ id }) => id === current).sort((a, b) => place(a) - place(b));
  return <ChoiceField name="categoryId" label="Category" options={options} most={CATEGORIES_SHOWN} />;
}

function CrewField({ vesselId }) {
  const nameOf = useNameOf();
  const posts = useCrewPosts().filter((post) => post.vesselId === vesselId);
  const people = new Map(
    posts.map(({ userId, rank }) => [
      userId,
      { value: userId, label: nameOf('users', userId), detail: rank },
    ]),
  );
  const options = [...people.values()].sort((a, b) => a.label.localeCompare(b.label));
  return <SelectField name="crewUserId" label="Crew member" options={options} />;
}

function DuplicateWarning() {
  const nameOf = useNameOf();
  const { cents, ...draft } = useWatch();
  const months = DATE.safeParse(draft.date).success ? [monthOf(draft.date)] : [];
  const { groups } = useMonths('expenses', draft.vesselId ? months : [], draft.vesselId);
  const twin = likelyDuplicate(groups[0]?.records ?? [], {
    ...draft,
    cents: parseAmount(cents, deviceLocale()).cents,
  });
  return twin ? (
    <Notice>
      Possible duplicate: “{entryTitle(twin, nameOf).replace(/(.{40}).+/su, '$1…')}” has the same date and
      amount. You can still save.
    </Notice>
  ) : null;
}

export function EntryFields({ entry, inView, scanned }) {
  const [id, kind, vesselId] = useWatch({ name: ['id', 'kind', 'vesselId'] });
  const hasSupplier = useWatch({ name: 'supplier', compute: Boolean });
  const isPaid = useWatch({ compute: isPaidInForm });
  // As it is now, since a payment may arrive or be voided while the form is open.
  const fixed = copyFixedByPayment(useRecord('expenses', entry?.id));
  const user = useUser();
  const habits = useHabits(vesselId, kind);
  const has = (field) => kindHas(kind, field);
  const billed = has('dueDate');
  // The quick form stays short: there, the note says where the money went.
  const askSupplier = has('supplier') && (kind !== 'expense' || scanned || entry || hasSupplier);

  return (
    <>
      {fixed ? (
        <FixedFields entry={fixed} />
      ) : (
        <>
          <ChoiceField name="kind" label="Type" unlabelled options={kindsFor(user)} />
          <AmountField key={id} autoFocus={!entry && !scanned} />
        </>
      )}
      <DuplicateWarning />
      {!entry && !inView && <EntryVessel />}
      {askSupplier && (
        <TextField name="supplier" label="Supplier" suggestions={habits.suppliers} autoComplete="off" />
      )}
      {has('crewUserId') && <CrewField vesselId={vesselId} />}
      <CategoryField
        ranked={kind === 'wage' ? [WAGES_CATEGORY, ...habits.categories] : habits.categories}
        current={entry?.categoryId}
      />
      <Row align="flex-start">
        <DateField name="date" label="Date" grow />
        {billed ? (
          <DateField name="dueDate" label="Due date" optional grow />
        ) : (
          <TextField name="note" label="Note" grow />
        )}
      </Row>
      {!entry && inView && <EntryVessel inView={inView} />}
      {billed && (
        <Row align="flex-start">
          {!entry && isOfficer(user) && (
            <TextField name="paid" label="Already paid" placeholder="Nothing" inputMode="decimal" grow />
          )}
          <TextField name="note" label="Note" grow />
        </Row>
      )}
      {isPaid && <PaymentFields dateName="paidOn" />}
      <FileField
        name="receiptPath"
        label={billed ? 'Document' : 'Receipt'}
        addLabel={billed ? 'Attach a photo or PDF' : 'Add receipt photo'}
        table="expenses"
        recordId={id}
        pdf
      />
      {has('ownPocket') && !fixed && <ToggleField name="ownPocket" label="Paid from my own pocket" />}
    </>
  );
}
