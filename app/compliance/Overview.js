import { Column, EmptyState, Grid, List, ListRow, Notice, Row, StatTile } from '@/src/components';
import { useOffice } from '@/src/hooks/layout';
import { useOpenLink } from '@/src/hooks/navigation';
import { useReceived } from '@/src/hooks/records';
import { useAlertsConcern } from './alerts/concern';
import { useConcerns } from './useConcerns';

function ConcernList({ concerns, complete, allInOrder }) {
  const openLink = useOpenLink();
  const tiles = concerns.filter(({ label }) => label);
  return (
    <List
      items={concerns.flatMap(({ title, rows }) =>
        rows.map(({ link, ...row }) => ({ id: title + link, section: title, link, row })),
      )}
      sectionOf={(item) => item.section}
      renderItem={({ row, link }) => <ListRow lines={2} {...row} onPress={() => openLink(link)} />}
      header={
        <>
          <Grid min={100} most={Math.min(tiles.length, 3)} gap="sm">
            {tiles.map(({ label, tone, unit: [one, many = `${one}s`], rows }) => (
              <StatTile
                key={label}
                label={label}
                value={rows.length}
                note={rows.length === 1 ? one : many}
                tone={rows.length ? tone : 'muted'}
              />
            ))}
          </Grid>
          {!complete && <Notice>Not all records are on this device yet.</Notice>}
        </>
      }
      empty={
        complete ? (
          <EmptyState
            icon="checkmark-circle-outline"
            tone="good"
            title={allInOrder ? 'All in order' : 'None of these'}
            text={concerns.map(({ none }) => none).join(' ')}
          />
        ) : undefined
      }
    />
  );
}

/** What has to be seen to: side by side in the office, in one list on a phone. */
export function Overview({ vessel }) {
  const {
    groups: [first, ...others],
    complete,
  } = useConcerns(vessel?.id);
  const groups = [[useAlertsConcern(vessel?.id), ...first], ...others];
  const whole = {
    complete: useReceived('alerts') && complete,
    allInOrder: groups.flat().every(({ rows }) => rows.length === 0),
  };
  if (!useOffice()) return <ConcernList concerns={groups.flat()} {...whole} />;
  return (
    <Row grow gap="none" align="stretch">
      {groups.map((concerns, index) => (
        <Column key={concerns[0].title} grow style={index > 0 && { marginLeft: -24 }}>
          <ConcernList concerns={concerns} {...whole} />
        </Column>
      ))}
    </Row>
  );
}
