import { confirm, IconButton, showToast } from '@/src/components';
import { useCashActions } from '@/src/hooks/cash';

/** For a transfer or a count, whoever entered it. */
export function DeleteButton({ table, record, noun, message, onDone }) {
  const { deleteRecord } = useCashActions();
  async function ask() {
    if (!(await confirm({ title: `Delete this ${noun}?`, message, confirmLabel: 'Delete', danger: true })))
      return;
    await deleteRecord(table, record);
    showToast('Deleted');
    onDone();
  }
  return <IconButton framed icon="trash-outline" tone="danger" label={`Delete ${noun}`} onPress={ask} />;
}
