import { ClocksButton } from '@/app/crew/clocks/ClocksButton';
import { Avatar, Button, Column, ListRow, Panel, Row, Text } from '@/src/components';
import { useOpenLink } from '@/src/hooks/navigation';
import { useShipsCompany } from '@/src/hooks/vessels';
import { headCount, PresenceTag } from '../PresenceSheet';

export function CrewPanel({ vessel }) {
  const company = useShipsCompany(vessel.id);
  const openLink = useOpenLink();
  return (
    <Panel title="Today’s crew" aside={<Text variant="small">{headCount(company)}</Text>}>
      <Column gap="none">
        {company.length === 0 && <Text tone="muted">Nobody is assigned. Assign people in Admin.</Text>}
        {company.map(({ id, displayName, photoPath, rank, tile }) => (
          <ListRow
            key={id}
            leading={<Avatar name={displayName} photoPath={photoPath} />}
            title={displayName}
            subtitle={rank}
            status={<PresenceTag tile={tile} />}
          />
        ))}
      </Column>
      <Row wrap>
        <Button grow icon="people-outline" label="Presence board" onPress={() => openLink('/presence')} />
        <ClocksButton grow vessel={vessel} />
      </Row>
    </Panel>
  );
}
