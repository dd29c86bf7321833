import { ROLES } from '@/domain/roles';
import { Avatar, Column, Row, SyncMark, Tag, Text } from '@/src/components';

export const ActiveTag = ({ active }) =>
  active ? <Tag label="Active" tone="good" /> : <Tag label="Deactivated" />;

export function PersonHeading({ person, children }) {
  return (
    <Row gap="md">
      <Avatar name={person.displayName} photoPath={person.photoPath} size={56} />
      <Column gap="none" grow>
        <Text variant="heading">{ROLES[person.role]}</Text>
        <Text tone="secondary" selectable>
          Signs in as {person.username}
        </Text>
      </Column>
      {person.sync ? <SyncMark sync={person.sync} /> : children}
    </Row>
  );
}
