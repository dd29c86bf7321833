import { useRecordActions } from '@/src/hooks/actions';
import { Button } from './Button';
import { Row } from './layout';
import { confirm } from './overlay/confirm';

/** The buttons under a record. `noun` and `name` word the question before it is deleted. */
export function EditOrDelete({ table, id, noun, name, onEdit, onDeleted }) {
  const { remove } = useRecordActions();
  async function askToDelete() {
    const question = { title: `Delete this ${noun}?`, message: `“${name}” will be removed for everyone.` };
    if (!(await confirm({ ...question, confirmLabel: 'Delete', danger: true }))) return;
    await remove(table, id);
    onDeleted();
  }
  return (
    <Row>
      {onEdit && <Button grow icon="create-outline" label="Edit" onPress={onEdit} />}
      <Button grow kind="danger" icon="trash-outline" label="Delete" onPress={askToDelete} />
    </Row>
  );
}
