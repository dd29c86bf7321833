import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SyncBadge } from '@/app/sync/SyncBadge';
import { TABLES } from '@/domain/tables';
import { IconButton, Row, Wordmark, useWhyHidden } from '@/src/components';
import { useGutter, useOffice } from '@/src/hooks/layout';
import { useOpenLink } from '@/src/hooks/navigation';
import { useNameOf, useUser } from '@/src/hooks/records';
import { useVesselScope } from '@/src/hooks/vessels';
import { colours, ruled } from '@/src/theme';
import { menuOf, titleOf, useCountOf } from './routing';
import { WrongClock } from './WrongClock';

export const HEADER_HEIGHT = 56;

function HeaderButton({ route, user }) {
  const openLink = useOpenLink();
  return (
    <IconButton
      icon={`${route.icon}-outline`}
      label={titleOf(route, user)}
      count={useCountOf(route)}
      onPress={() => openLink(`/${route.name}`)}
    />
  );
}

/** On a screen that is `scoped` to one vessel, says so when a saved record is not that vessel's. */
function useOtherVesselNote(scoped) {
  const { vessel } = useVesselScope();
  const { vesselIds } = useUser();
  const nameOf = useNameOf();
  useWhyHidden(({ vesselId }, table) => {
    if (!scoped || !vessel) return undefined;
    if (vesselId) return vesselId !== vessel.id && `It is listed under ${nameOf('vessels', vesselId)}.`;
    const servesElsewhere = TABLES[table].personal && !vesselIds.includes(vessel.id);
    return servesElsewhere && `It is your own, so it is not listed under ${vessel.name}.`;
  });
}

export function Header({ switcher }) {
  useOtherVesselNote(Boolean(switcher));
  const user = useUser();
  const office = useOffice();
  const buttons = office ? [] : menuOf(user).filter((route) => route.inHeader);
  return (
    <SafeAreaView edges={['top']} role="banner" style={styles.header}>
      <Row style={{ minHeight: HEADER_HEIGHT - 1, paddingHorizontal: useGutter() }}>
        <Row grow>{switcher || (!office && <Wordmark />)}</Row>
        <SyncBadge />
        {buttons.map((route) => (
          <HeaderButton key={route.name} route={route} user={user} />
        ))}
      </Row>
      <WrongClock />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ header: { ...ruled, backgroundColor: colours.panel } });
