import { Button, confirm, Row } from '@/src/components';
import { useOpenLink } from '@/src/hooks/navigation';
import { useSyncActions } from '@/src/hooks/sync';
import { Setback } from './Setback';

export function FailedChange({ change, onLeave }) {
  const { retry, discard, editLink } = useSyncActions();
  const openLink = useOpenLink();
  const [{ creates }] = change.writes;
  const link = editLink(change);

  function edit() {
    onLeave();
    openLink(link);
  }

  async function askToDiscard() {
    const agreed = await confirm({
      title: 'Discard this change?',
      message: creates
        ? `“${change.title}” is only on this device. Once discarded, it is gone.`
        : `“${change.title}” will go back to how the fleet has it.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (agreed) await discard(change.id);
  }

  return (
    <Setback change={change} label="Failed" tone="danger">
      <Row>
        <Button grow label="Retry" onPress={() => retry(change.id)} />
        {link && <Button grow label="Edit" onPress={edit} />}
        <Button grow label="Discard" onPress={askToDiscard} />
      </Row>
    </Setback>
  );
}
