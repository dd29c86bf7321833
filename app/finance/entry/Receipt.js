import { pagesOf } from '@/domain/finance/entries';
import { countedCopy } from '@/domain/records';
import { mayAddPage } from '@/domain/tables/finance';
import { Button, Field, showToast, useFilePicker } from '@/src/components';
import { useFinanceActions } from '@/src/hooks/finance';
import { useUser } from '@/src/hooks/records';
import { ReceiptPages } from '../receipt/ReceiptPages';

function AddPageButton({ entry, label }) {
  const { addPage } = useFinanceActions();
  const picker = useFilePicker({
    pdf: true,
    onPick: (file) => addPage(entry, file).then(() => showToast('Receipt added')),
  });
  return (
    <Field error={picker.error}>
      <Button label={label} icon="attach-outline" busy={picker.busy} onPress={picker.open} />
      {picker.sheet}
    </Field>
  );
}

/** An entry's pages. Its owner attaches theirs in its form; others add one here. */
export function Receipt({ entry }) {
  const user = useUser();
  const pages = pagesOf(entry);
  const mayAdd = entry.createdBy !== user.id && mayAddPage(user, entry) && Boolean(countedCopy(entry));
  return (
    <>
      <ReceiptPages key={entry.id} entry={entry} height={340} />
      {mayAdd && <AddPageButton entry={entry} label={pages.length > 0 ? 'Add a page' : 'Add receipt'} />}
    </>
  );
}
