import { useSyncActions } from '@/src/hooks/sync';
import { Button } from '../Button';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { ChangeCard } from './ChangeCard';

const REASON = 'This was changed again after you changed it, so the later version was kept.';

const Value = ({ label, text }) => (
  <Column grow gap="none">
    <Text variant="small">{label}</Text>
    <Text selectable>{text}</Text>
  </Column>
);

export function LostEdit({ notice }) {
  const { compare, dismiss, putBack } = useSyncActions();
  return (
    <ChangeCard title={notice.body} label="Replaced" tone="caution" reason={REASON}>
      {compare(notice).map(({ label, mine, theirs }) => (
        <Row key={label} align="flex-start">
          <Value label={`${label}, yours`} text={mine} />
          <Value label={`${label}, kept`} text={theirs} />
        </Row>
      ))}
      <Row>
        <Button grow label="Put mine back" onPress={() => putBack(notice)} />
        <Button grow label="Dismiss" onPress={() => dismiss(notice)} />
      </Row>
    </ChangeCard>
  );
}
