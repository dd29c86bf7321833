import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatAge } from '@/domain/dates';
import { isManager } from '@/domain/roles';
import {
  Avatar,
  Column,
  EmptyState,
  Grid,
  Loading,
  Page,
  PageBody,
  Panel,
  SyncMark,
  Text,
} from '@/src/components';
import { useNow } from '@/src/hooks/clock';
import { useOffice } from '@/src/hooks/layout';
import { useGoBack } from '@/src/hooks/navigation';
import { useReceived, useUser } from '@/src/hooks/records';
import { useShipsCompany } from '@/src/hooks/vessels';
import { colours } from '@/src/theme';
import { headCount, PresenceSheet, PresenceTag } from './PresenceSheet';

function Tile({ person: { displayName, photoPath, rank, tile }, onPress }) {
  const now = useNow();
  return (
    <Panel onPress={onPress} style={[styles.tile, onPress && styles.own]}>
      <Avatar name={displayName} photoPath={photoPath} size={64} />
      <Column gap="none" style={styles.words}>
        <Text variant="strong" align="center" lines={2}>
          {displayName}
        </Text>
        <Text variant="small" align="center" lines={1} tone={onPress && 'accent'}>
          {onPress ? 'You · tap to change' : rank}
        </Text>
      </Column>
      <PresenceTag tile={tile} />
      {tile?.sync ? (
        <SyncMark sync={tile.sync} />
      ) : (
        tile && <Text variant="small">{formatAge(tile.changedAt, now)}</Text>
      )}
    </Panel>
  );
}

export function PresenceScreen({ vessel }) {
  const user = useUser();
  const goBack = useGoBack();
  const company = useShipsCompany(vessel.id);
  const received = useReceived('users');
  const [changing, setChanging] = useState(false);
  const me = company.find(({ id }) => id === user.id);
  const empty = (
    <EmptyState
      icon="people-outline"
      title="Nobody is assigned"
      text="Assign people to this vessel in Admin."
    />
  );
  return (
    <Page overline={headCount(company)} title="Presence" onBack={isManager(user) && goBack}>
      <PageBody>
        {company.length === 0 && (received ? empty : <Loading />)}
        <Grid min={useOffice() ? 180 : 130}>
          {me && <Tile person={me} onPress={() => setChanging(true)} />}
          {company.map((person) => person !== me && <Tile key={person.id} person={person} />)}
        </Grid>
      </PageBody>
      {changing && <PresenceSheet vessel={vessel} tile={me?.tile} onClose={() => setChanging(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center' },
  own: { borderColor: colours.accent },
  words: { alignSelf: 'stretch' },
});
