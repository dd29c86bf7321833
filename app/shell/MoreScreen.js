import { roleName } from '@/domain/roles';
import { Column, Count, Icon, ListRow, Page, PageBody } from '@/src/components';
import { useOpenLink } from '@/src/hooks/navigation';
import { useUser } from '@/src/hooks/records';
import { titleOf, useCountOf, usePhoneMenu } from './routing';

function MoreRow({ route, user }) {
  const openLink = useOpenLink();
  return (
    <ListRow
      icon={`${route.icon}-outline`}
      title={titleOf(route, user)}
      value={<Count count={useCountOf(route)} />}
      trailing={<Icon name="chevron-forward" tone="muted" />}
      onPress={() => openLink(`/${route.name}`)}
    />
  );
}

export function MoreScreen() {
  const user = useUser();
  const { more } = usePhoneMenu();
  return (
    <Page overline={`${user.displayName} · ${roleName(user)}`} title="More">
      <PageBody>
        <Column gap="none">
          {more.map((route) => (
            <MoreRow key={route.name} route={route} user={user} />
          ))}
        </Column>
      </PageBody>
    </Page>
  );
}
