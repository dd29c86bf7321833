import { useState } from 'react';
import { UsernameField } from '@/app/people/fields';
import { credentials } from '@/domain/accounts';
import {
  Button,
  Divider,
  Form,
  FrontPage,
  Notice,
  PasswordField,
  Row,
  SubmitButton,
  Text,
  useZodForm,
} from '@/src/components';
import { useSession, useSessionActions } from '@/src/hooks/session';
import { FleetCodeField } from './fields';
import { WorkAccountButton } from './WorkAccountButton';
import { WorkLeftWaiting } from './WorkLeftWaiting';

/** `onOpen(page, { fleetCode, username })` leads to the other ways in, with what was typed here. */
export function SignInPage({ onOpen }) {
  const { fleetCode = '', notice } = useSession();
  const { signIn } = useSessionActions();
  const [askingFleet, setAskingFleet] = useState(!fleetCode);
  const form = useZodForm(credentials, { fleetCode, username: '', password: '' });

  function open(page) {
    const { password, ...member } = form.getValues();
    onOpen(page, member);
  }

  return (
    <FrontPage
      title="Sign in"
      intro="The first sign-in needs a connection. After that, Middlewatch opens without one."
    >
      {notice && <Notice>{notice}</Notice>}
      <WorkLeftWaiting />
      <Form form={form} onSubmit={signIn}>
        {askingFleet ? (
          <FleetCodeField autoFocus={Boolean(fleetCode)} />
        ) : (
          <Row between>
            <Text tone="secondary" shrink>
              Fleet code <Text variant="figure">{fleetCode}</Text>
            </Text>
            <Button kind="quiet" label="Change fleet" onPress={() => setAskingFleet(true)} />
          </Row>
        )}
        <UsernameField />
        <PasswordField name="password" label="Password" />
        <SubmitButton label="Sign in" />
      </Form>
      <WorkAccountButton />
      <Row between wrap>
        <Button kind="quiet" label="Forgotten password" onPress={() => open('reset')} />
        <Button kind="quiet" label="I have an invitation" onPress={() => open('invitation')} />
      </Row>
      <Divider />
      <Button kind="quiet" label="Set up a new fleet" onPress={() => open('setUp')} />
    </FrontPage>
  );
}
