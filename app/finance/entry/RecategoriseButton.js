import { useState } from 'react';
import { countOf } from '@/domain/describe';
import { lockRefusal } from '@/domain/finance/locks';
import { WAGES_CATEGORY } from '@/domain/tables/finance';
import { Button, OptionSheet, inform, showToast } from '@/src/components';
import { useFinanceActions } from '@/src/hooks/finance';
import { useNameOf } from '@/src/hooks/records';
import { useCategoryOptions } from '../categories';

const entriesOf = ({ length }) => countOf(length, 'entry', 'entries');

export function RecategoriseButton({ entries, onDone, ...button }) {
  const [open, setOpen] = useState(false);
  const [busy, setBusy] = useState(false);
  const options = useCategoryOptions();
  const nameOf = useNameOf();
  const { recategorise } = useFinanceActions();

  async function moveTo(categoryId) {
    const name = nameOf('categories', categoryId);
    if (categoryId === WAGES_CATEGORY && entries.some(({ kind }) => kind !== 'wage')) {
      const message =
        'Open the entry, edit or correct it, and choose the type Wage. That is what keeps it private.';
      return void inform({ title: `${name} is for wages`, message });
    }
    const open = entries.filter((entry) => !lockRefusal(entry, ['categoryId']));
    const whole = open.filter(({ split }) => !split);
    const [fixed, splits] = [entries.length - open.length, open.length - whole.length];
    setBusy(true);
    await recategorise(whole, categoryId).finally(() => setBusy(false));
    const detail = [
      splits > 0 &&
        `${countOf(splits, 'split entry', 'split entries')} left alone. Edit or correct a split by itself.`,
      fixed > 0 && `${countOf(fixed, 'approved entry', 'approved entries')} left alone.`,
    ]
      .filter(Boolean)
      .join(' ');
    showToast(`${entriesOf(whole)} moved to ${name}`, detail ? { tone: 'caution', detail } : {});
    return onDone?.();
  }
  return (
    <>
      <Button
        label="Recategorise"
        icon="pricetag-outline"
        busy={busy}
        onPress={() => setOpen(!busy)}
        {...button}
      />
      {open && (
        <OptionSheet
          overline={entriesOf(entries)}
          title="Move to category"
          options={options}
          value={entries.length === 1 ? entries[0].categoryId : undefined}
          onChange={moveTo}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
