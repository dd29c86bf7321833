import { z } from 'zod';
import { text } from '@/domain/tables/fields';
import {
  Form,
  FrontPage,
  Notice,
  PasswordField,
  SubmitButton,
  TextField,
  useZodForm,
} from '@/src/components';
import { useSession, useSessionActions } from '@/src/hooks/session';

const schema = z.object({
  fleetCode: text(40, 'Enter your fleet code'),
  username: text(80, 'Enter your username'),
  password: z.string().min(1, 'Enter your password'),
});

export function SignedOut() {
  const { fleetCode, notice } = useSession();
  const { signIn } = useSessionActions();
  const form = useZodForm(schema, { fleetCode: fleetCode ?? '', username: '', password: '' });
  return (
    <FrontPage
      title="Sign in"
      intro="The first sign-in needs a connection. After that, Middlewatch opens without one."
    >
      {notice && <Notice>{notice}</Notice>}
      <Form form={form} onSubmit={signIn}>
        {!fleetCode && (
          <TextField
            name="fleetCode"
            label="Fleet code"
            hint="Your captain or manager has it."
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
        <TextField
          name="username"
          label="Username"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="username"
        />
        <PasswordField name="password" label="Password" />
        <SubmitButton label="Sign in" />
      </Form>
    </FrontPage>
  );
}
