import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SyncBadge } from '@/app/sync/SyncBadge';
import { IconButton, Row, Wordmark } from '@/src/components';
import { useGutter, useOffice } from '@/src/hooks/layout';
import { useOpenLink } from '@/src/hooks/navigation';
import { useUser } from '@/src/hooks/records';
import { colours, ruled } from '@/src/theme';
import { menuOf, titleOf, useCountOf } from './routing';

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

export function Header({ switcher }) {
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
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ header: { ...ruled, backgroundColor: colours.panel } });
