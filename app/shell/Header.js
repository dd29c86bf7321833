import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SyncBadge } from '@/app/sync/SyncBadge';
import { seesVessel } from '@/domain/roles';
import { IconButton, Row, Wordmark, useWhyHidden } from '@/src/components';
import { useGutter, useOffice } from '@/src/hooks/layout';
import { useOpenLink } from '@/src/hooks/navigation';
import { useNameOf, useUser } from '@/src/hooks/records';
import { useVesselScope } from '@/src/hooks/vessels';
import { colours, ruled } from '@/src/theme';
import { titleOf, useCountOf, useMenu } from './routing';
import { WrongClock } from './WrongClock';

export const HEADER_HEIGHT = 56;
// Room for about ten letters of the vessel's name. A long badge wraps instead.
const LEAST_SWITCHER_WIDTH = 132;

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
  const nameOf = useNameOf();
  const user = useUser();
  useWhyHidden(({ vesselId }) => {
    if (!scoped || !vessel || !vesselId || vesselId === vessel.id) return undefined;
    return `It ${seesVessel(user, vesselId) ? 'is listed under' : 'goes to'} ${nameOf('vessels', vesselId)}.`;
  });
}

export function Header({ switcher }) {
  useOtherVesselNote(Boolean(switcher));
  const user = useUser();
  const office = useOffice();
  const buttons = useMenu().filter((route) => route.inHeader && !office);
  return (
    <SafeAreaView edges={['top']} role="banner" style={styles.header}>
      <Row style={{ minHeight: HEADER_HEIGHT - 1, paddingHorizontal: useGutter() }}>
        <Row grow style={{ minWidth: LEAST_SWITCHER_WIDTH }}>
          {switcher || (!office && <Wordmark />)}
        </Row>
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
