import { Button, confirm, Panel, Row, Tag, Text } from '@/src/components';
import { useOpenLink } from '@/src/hooks/navigation';
import { useSyncActions } from '@/src/hooks/sync';
import { BothValues } from './BothValues';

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
    <Panel tone="danger">
      <Row align="flex-start">
        <Text variant="strong" grow lines={3}>
          {change.title}
        </Text>
        <Tag label="Failed" tone="danger" />
      </Row>
      <Text variant="small">{change.failure.reason}</Text>
      <BothValues change={change} />
      <Row>
        <Button grow label="Retry" onPress={() => retry(change.id)} />
        {link && <Button grow label="Edit" onPress={edit} />}
        <Button grow label="Discard" onPress={askToDiscard} />
      </Row>
    </Panel>
  );
}
