import { Button, Panel, Row, Tag, Text } from '@/src/components';
import { useSyncActions } from '@/src/hooks/sync';
import { BothValues } from './BothValues';

export function ReplacedEdit({ edit }) {
  const { dismiss } = useSyncActions();
  return (
    <Panel tone="caution">
      <Row align="flex-start">
        <Text variant="strong" grow lines={3}>
          {edit.title}
        </Text>
        <Tag label="Replaced" tone="caution" />
      </Row>
      <Text variant="small">{edit.failure.reason}</Text>
      <BothValues change={edit} />
      <Button label="Dismiss" onPress={() => dismiss(edit.id)} />
    </Panel>
  );
}
