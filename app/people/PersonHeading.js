import { isInvited } from '@/domain/accounts';
import { roleName } from '@/domain/roles';
import { Avatar, Column, Row, SyncMark, Tag, Text } from '@/src/components';
import { useNow } from '@/src/hooks/clock';

const STAGES = { joining: <Tag label="Joining" tone="accent" />, left: <Tag label="Left" /> };

export const ACTIVE = <Tag label="Active" tone="good" />;

/** What stands out about a person's account or their `stage`; `otherwise` if nothing does. */
export function PersonTag({ person, otherwise }) {
  const invited = isInvited(person, useNow());
  if (!person.active) return <Tag label="Deactivated" />;
  return invited ? <Tag label="Invited" tone="accent" /> : (STAGES[person.stage] ?? otherwise);
}

export function PersonHeading({ person, children }) {
  return (
    <Row gap="md">
      <Avatar name={person.displayName} photoPath={person.photoPath} size={56} />
      <Column gap="none" grow>
        <Text variant="heading">{roleName(person)}</Text>
        <Text tone="secondary" selectable>
          Signs in as {person.username}
        </Text>
      </Column>
      {person.sync ? <SyncMark sync={person.sync} /> : children}
    </Row>
  );
}
