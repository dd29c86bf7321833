import { countOf } from '@/domain/describe';
import { nounOfFile } from '@/domain/files';
import { useSyncActions } from '@/src/hooks/sync';
import { Button } from '../Button';
import { Row } from '../layout';
import { confirm } from '../overlay/confirm';
import { ChangeCard } from './ChangeCard';

function whatDiscardingDoes(change, changes) {
  const files = changes.flatMap((each) => each.files);
  return [
    change.writes[0].creates
      ? `“${change.title}” is only on this device. Once discarded, it is gone.`
      : `“${change.title}” will go back to how the fleet has it.`,
    files.length === 1 && `The ${nounOfFile(files[0].path)} that you attached goes with it.`,
    files.length > 1 && `The ${files.length} files that you attached go with it.`,
    changes.length > 1 && `It also takes ${countOf(changes.length - 1, 'later change')} to it.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function FailedChange({ change, onEdit }) {
  const { retry, discard, discardedWith } = useSyncActions();

  async function askToDiscard() {
    const agreed = await confirm({
      title: 'Discard this change?',
      message: whatDiscardingDoes(change, discardedWith(change)),
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (agreed) await discard(change);
  }

  return (
    <ChangeCard title={change.title} label="Failed" tone="danger" reason={change.failure.message}>
      <Row>
        <Button grow label="Retry" onPress={() => retry(change)} />
        {onEdit && <Button grow label="Edit" onPress={onEdit} />}
        <Button grow label="Discard" onPress={askToDiscard} />
      </Row>
    </ChangeCard>
  );
}
