import { useState } from 'react';
import { PersonalDetails } from '@/app/people/PersonalDetails';
import { PersonHeading } from '@/app/people/PersonHeading';
import { isManager } from '@/domain/roles';
import {
  Button,
  Column,
  Facts,
  Grid,
  Notice,
  Page,
  PageBody,
  Panel,
  RecordNotices,
  Text,
} from '@/src/components';
import { useOrganisation, useRecord, useUser } from '@/src/hooks/records';
import { useSession } from '@/src/hooks/session';
import { useVessels } from '@/src/hooks/vessels';
import { DevicePanel } from './DevicePanel';
import { PasswordSheet } from './PasswordChange';
import { ProfileSheet } from './ProfileSheet';
import { SESSION_ENDED, SignInAgainSheet } from './SignInAgainSheet';
import { SignOutButton } from './SignOutButton';

export function AccountScreen() {
  const user = useUser();
  const fleet = useOrganisation();
  const details = useRecord('personalDetails', user.id);
  const vesselNames = useVessels().map(({ name }) => name);
  const { needsPassword } = useSession();
  const [sheet, setSheet] = useState();
  const close = () => setSheet(undefined);

  return (
    <Page overline={user.displayName} title="Account">
      <PageBody>
        {needsPassword && (
          <Notice action={<Button label="Sign in again" onPress={() => setSheet('again')} />}>
            {SESSION_ENDED}
          </Notice>
        )}
        <RecordNotices table="users" id={user.id} />
        <Grid min={420}>
          <Column>
            <Panel title="Profile">
              <PersonHeading person={user} />
              <Facts
                items={[
                  ['Fleet', fleet?.name],
                  ['Fleet code', fleet?.fleetCode],
                  ['Vessels', isManager(user) ? 'All vessels' : vesselNames.join(', ') || 'None'],
                  ['E-mail', details?.email ?? 'None'],
                ]}
              />
              <Button
                icon="create-outline"
                label="Edit photo and e-mail"
                onPress={() => setSheet('profile')}
              />
            </Panel>
            <Panel title="Signing in">
              <Text tone="secondary">
                Signing out removes the fleet’s records from this device. Work that has not been sent is kept
                for your next sign-in here.
              </Text>
              <Button icon="key-outline" label="Change password" onPress={() => setSheet('password')} />
              <SignOutButton />
            </Panel>
          </Column>
          <Column>
            <PersonalDetails person={user} />
            <DevicePanel />
          </Column>
        </Grid>
      </PageBody>
      {sheet === 'profile' && <ProfileSheet user={user} details={details} onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'again' && needsPassword && <SignInAgainSheet onClose={close} />}
    </Page>
  );
}
