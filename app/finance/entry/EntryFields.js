import { useFormContext, useWatch } from 'react-hook-form';
import { monthOf } from '@/domain/dates';
import { pagesOf } from '@/domain/finance/entries';
import { isPaidInForm, isSplitInForm, kindHas } from '@/domain/finance/entryForm';
import { lockRefusal, locksOn } from '@/domain/finance/locks';
import { countedCopy } from '@/domain/records';
import { isOfficer } from '@/domain/roles';
import { kindsFor, WAGES_CATEGORY } from '@/domain/tables/finance';
import { ChoiceField, DateField, Field, Row, SelectField, Text, TextField } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useCrewPosts } from '@/src/hooks/crew';
import { useNameOf, useRecord, useUser } from '@/src/hooks/records';
import { PaymentAccountField } from '../cash/fields';
import { PaidFromField, useOwnVesselsBooks } from '../cash/PaidFromField';
import { CharterToggle } from '../charters/CharterField';
import { AmountOffers, Doubt } from '../receipt/doubts';
import { ReceiptField } from '../receipt/ReceiptField';
import { RepeatWagesButton } from '../RepeatWages';
import { AmountField } from './AmountField';
import { PaymentCharge } from './ChargedField';
import { CorrectionFields } from './Correction';
import { EntryVessel } from './EntryVessel';
import { FixedFields } from './FixedFields';
import { MoreDetails } from './MoreDetails';
import { PaymentFields } from './PaymentFields';
import { useCategoryRecall, useHabits } from './useHabits';
import { useTypedCents } from './useTypedCents';
import { ClosedMonthNotice, DuplicateWarning, MonthOffer } from './warnings';

function CrewField({ vesselId, entry }) {
  const nameOf = useNameOf();
  const posts = useCrewPosts().filter((post) => post.vesselId === vesselId);
  const people = new Map(
    [...(entry?.crewUserId ? [{ userId: entry.crewUserId }] : []), ...posts].map(({ userId, rank }) => [
      userId,
      { value: userId, label: nameOf('users', userId), detail: rank },
    ]),
  );
  const options = [...people.values()].sort((a, b) => a.label.localeCompare(b.label));
  return <SelectField name="crewUserId" label="Crew member" options={options} />;
}

function FirstPaymentFields() {
  const [currency, vesselId, kind] = useWatch({ name: ['currency', 'vesselId', 'kind'] });
  return (
    <>
      <PaymentFields vesselId={vesselId} dateName="paidOn" />
      <PaymentAccountField vesselId={vesselId} paysWages={kind === 'wage'} dateName="paidOn" />
      <PaymentCharge name="paidCharged" cents={useTypedCents('paid', currency)} currency={currency} />
    </>
  );
}

/** The type Wage and the category Crew wages go together, since only the type keeps a wage from the bookkeeper. */
function useWagePairing(categories) {
  const { getValues, setValue } = useFormContext();
  return {
    onKind(kind) {
      const categoryId = getValues('categoryId');
      const hasWages = categories.some(({ value }) => value === WAGES_CATEGORY);
      if (kind === 'wage' && !categoryId && hasWages) setValue('categoryId', WAGES_CATEGORY);
      if (kind !== 'wage' && categoryId === WAGES_CATEGORY) setValue('categoryId', '');
    },
    onCategory: (categoryId) => categoryId === WAGES_CATEGORY && setValue('kind', 'wage'),
  };
}

function OpenFields({ entry, stored, correcting, vesselId: inView, monthInView, scanned, onClose }) {
  const [id, kind, vesselId] = useWatch({ name: ['id', 'kind', 'vesselId'] });
  const isPaid = useWatch({ compute: isPaidInForm });
  const isSplit = useWatch({ compute: isSplitInForm });
  useOwnVesselsBooks(entry);
  const isFixed = locksOn(stored).length > 0;
  const user = useUser();
  const today = useToday();
  const { categories, suppliers } = useHabits(vesselId, kind);
  const recallCategory = useCategoryRecall(categories);
  const { onKind, onCategory } = useWagePairing(categories);
  const has = (field) => kindHas(kind, field);
  const billed = has('dueDate');

  const { wage, ...allButWage } = kindsFor(user);
  const kinds = entry?.loggedBy && !correcting ? allButWage : kindsFor(user);
  const offersWages = kind === 'wage' || (kinds.wage && !isFixed) || entry?.categoryId === WAGES_CATEGORY;
  const supplier = has('supplier') && (
    <TextField
      name="supplier"
      label="Supplier"
      suggestions={suppliers}
      autoComplete="off"
      onChangeText={recallCategory}
    />
  );
  // The quick form stays short: there, the note says where the money went.
  const supplierRead = useWatch({ compute: ({ reading }) => Boolean(reading.filled.supplier) });
  const isQuick = kind === 'expense' && !scanned && !entry && !supplierRead;

  return (
    <>
      {correcting && <CorrectionFields entry={entry} />}
      {isFixed ? (
        <FixedFields entry={countedCopy(stored)} />
      ) : (
        <>
          <ChoiceField name="kind" label="Type" unlabelled options={kinds} onChoose={onKind} />
          {kind === 'wage' && !entry && (
            <RepeatWagesButton vesselId={inView} month={monthInView ?? monthOf(today)} onSaved={onClose} />
          )}
          <AmountField key={id} autoFocus={!entry && !scanned} />
          <AmountOffers />
        </>
      )}
      {has('charterId') && <CharterToggle />}
      <DuplicateWarning />
      {!entry && !inView && <EntryVessel />}
      {!isQuick && supplier}
      {supplier && <Doubt field="supplier" />}
      {has('crewUserId') && <CrewField vesselId={vesselId} entry={entry} />}
      {isSplit ? (
        <Field label="Category">
          <Text tone="secondary">Split, under More details</Text>
        </Field>
      ) : (
        <ChoiceField
          name="categoryId"
          label="Category"
          options={categories.filter(({ value }) => offersWages || value !== WAGES_CATEGORY)}
          most={5}
          onChoose={kinds.wage && !isFixed ? onCategory : undefined}
        />
      )}
      <Row align="flex-start">
        <DateField name="date" label="Date" grow />
        {billed ? (
          <DateField name="dueDate" label="Due date" optional grow />
        ) : (
          <TextField name="note" label="Note" grow />
        )}
      </Row>
      <Doubt field="date" />
      {!entry && <ClosedMonthNotice vesselId={vesselId} />}
      {monthInView && <MonthOffer month={monthInView} />}
      {!entry && inView && <EntryVessel inView={inView} />}
      {billed && (
        <Row align="flex-start">
          {!entry && isOfficer(user) && (
            <TextField name="paid" label="Already paid" placeholder="Nothing" inputMode="decimal" grow />
          )}
          <TextField name="note" label="Note" grow />
        </Row>
      )}
      {isPaid && <FirstPaymentFields />}
      {!correcting && (
        <ReceiptField
          entry={entry}
          kept={isFixed ? pagesOf(stored) : []}
          kinds={kinds}
          billed={billed}
          scanned={scanned}
          onSupplier={recallCategory}
        />
      )}
      {has('charged') && !isFixed && <PaidFromField entry={entry} />}
      <MoreDetails categories={categories} isFixed={isFixed} supplier={isQuick && supplier} />
    </>
  );
}

/** An entry that is approved, or in a closed month, takes only a note and more pages. */
function NoteAndPages({ entry, stored }) {
  return (
    <>
      <FixedFields entry={countedCopy(stored)} />
      <TextField name="note" label="Note" />
      <ReceiptField
        entry={entry}
        kept={pagesOf(countedCopy(stored))}
        billed={kindHas(entry.kind, 'dueDate')}
        fills={false}
      />
    </>
  );
}

export function EntryFields(props) {
  // As it is now, since a payment or an approval may arrive while the form is open.
  const stored = useRecord('expenses', props.entry?.id);
  const Fields = lockRefusal(stored, ['categoryId']) ? NoteAndPages : OpenFields;
  return <Fields stored={stored} {...props} />;
}
