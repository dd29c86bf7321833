import { Column, Panel, Row, Tag, Text } from '@/src/components';
import { useSyncActions } from '@/src/hooks/sync';

const Value = ({ label, text }) => (
  <Column grow gap="none">
    <Text variant="small">{label}</Text>
    <Text selectable>{text}</Text>
  </Column>
);

/** A change that did not stand, and why. If it lost to another edit, the user's values are beside those kept. */
export function Setback({ change, label, tone, children }) {
  const { compare } = useSyncActions();
  return (
    <Panel tone={tone}>
      <Row align="flex-start">
        <Text variant="strong" grow lines={3}>
          {change.title}
        </Text>
        <Tag label={label} tone={tone} />
      </Row>
      <Text variant="small">{change.failure.reason}</Text>
      {compare(change).map((field) => (
        <Row key={field.label} align="flex-start">
          <Value label={`${field.label}, yours`} text={field.mine} />
          <Value label={`${field.label}, kept`} text={field.theirs} />
        </Row>
      ))}
      {children}
    </Panel>
  );
}
