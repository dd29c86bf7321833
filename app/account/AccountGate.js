import { useEffect, useState } from 'react';
import { HOUR } from '@/domain/dates';
import { Button, FrontPage } from '@/src/components';
import { useInvitation } from '@/src/hooks/account';
import { useUser } from '@/src/hooks/records';
import { useSession } from '@/src/hooks/session';
import { ForcedPasswordPage } from './PasswordChange';
import { SignInAgainSheet } from './SignInAgainSheet';
import { SignOutButton } from './SignOutButton';

// At sea there may be no link to sign in over, so the question can be put off.
function PasswordReminder() {
  const [asking, setAsking] = useState(true);
  useEffect(() => {
    const timer = setInterval(() => setAsking(true), HOUR);
    return () => clearInterval(timer);
  }, []);
  return asking && <SignInAgainSheet onClose={() => setAsking(false)} />;
}

/** Stands between sign-in and the screens. */
export function AccountGate({ children }) {
  const { displayName, mustChangePassword } = useUser();
  const { needsPassword } = useSession();
  const [invitation, dismiss] = useInvitation();

  if (invitation) {
    return (
      <FrontPage
        title="Accept an invitation"
        intro={`This invitation is for the username “${invitation.username}”. To accept it, ${displayName} has to sign out of this device first.`}
      >
        <SignOutButton kind="primary" label="Sign out and continue" />
        <Button label="Stay signed in" onPress={dismiss} />
      </FrontPage>
    );
  }
  if (mustChangePassword) return <ForcedPasswordPage />;
  return (
    <>
      {children}
      {needsPassword && <PasswordReminder />}
    </>
  );
}
