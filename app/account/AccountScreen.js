import { useState } from 'react';
import { permissionNames } from '@/app/people/accessWords';
import { PortraitField } from '@/app/people/fields';
import { PersonalDetails } from '@/app/people/PersonalDetails';
import { PersonHeading } from '@/app/people/PersonHeading';
import { isCrew, isViewer, seesWholeFleet } from '@/domain/roles';
import {
  Button,
  Column,
  Facts,
  Grid,
  Notice,
  Page,
  PageBody,
  Panel,
  RecordForm,
  RecordNotices,
  Text,
} from '@/src/components';
import { useOrganisation, useRecord, useUser } from '@/src/hooks/records';
import { useSession } from '@/src/hooks/session';
import { useVessels } from '@/src/hooks/vessels';
import { DevicePanel } from './DevicePanel';
import { EmailSheet } from './EmailSheet';
import { PasswordSheet } from './PasswordChange';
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
                  ['Vessels', seesWholeFleet(user) ? 'All vessels' : vesselNames.join(', ') || 'None'],
                  ['Permissions', isCrew(user) && permissionNames(user)],
                ]}
              />
              <Button icon="camera-outline" label="Change photo" onPress={() => setSheet('photo')} />
            </Panel>
            <Panel title="Signing in">
              <Facts
                items={[
                  ['E-mail', details?.email ?? 'None'],
                  ['Work account', user.hasWorkAccount && 'Linked'],
                ]}
              />
              <Text tone="secondary">
                Signing out removes the fleet’s records from this device. Work that has not been sent is kept
                for your next sign-in here.
              </Text>
              <Button icon="mail-outline" label="Change e-mail address" onPress={() => setSheet('email')} />
              <Button icon="key-outline" label="Change password" onPress={() => setSheet('password')} />
              <SignOutButton />
            </Panel>
          </Column>
          <Column>
            {!isViewer(user) && <PersonalDetails person={user} />}
            <DevicePanel />
          </Column>
        </Grid>
      </PageBody>
      {sheet === 'photo' && (
        <RecordForm table="users" noun="photo" record={user} blank={{ photoPath: '' }} onClose={close}>
          <PortraitField userId={user.id} />
        </RecordForm>
      )}
      {sheet === 'email' && <EmailSheet email={details?.email} onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'again' && needsPassword && <SignInAgainSheet onClose={close} />}
    </Page>
  );
}
