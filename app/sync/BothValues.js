import { Column, Row, Text } from '@/src/components';
import { useSyncActions } from '@/src/hooks/sync';

const Value = ({ label, text }) => (
  <Column grow gap="none">
    <Text variant="small">{label}</Text>
    <Text selectable>{text}</Text>
  </Column>
);

/** For an edit that lost: what the user entered beside what was kept. */
export function BothValues({ change }) {
  const { compare } = useSyncActions();
  return compare(change).map(({ label, mine, theirs }) => (
    <Row key={label} align="flex-start">
      <Value label={`${label}, yours`} text={mine} />
      <Value label={`${label}, kept`} text={theirs} />
    </Row>
  ));
}
