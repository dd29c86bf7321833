import { useEffect, useState } from 'react';
import { useBackButton } from '@/src/device/backButton';
import { useInvitation } from '@/src/hooks/account';
import { useCodeStep } from './CodeSteps';
import { InvitationPage } from './InvitationPage';
import { ResetPage } from './ResetPage';
import { SetUpPage } from './SetUpPage';
import { SignInPage } from './SignInPage';

const PAGES = { invitation: InvitationPage, reset: ResetPage, setUp: SetUpPage };

function OtherWayIn({ page, member, onBack }) {
  const Content = PAGES[page];
  // With no navigator here, the back button would otherwise leave the app.
  useBackButton(onBack);
  return <Content member={member} onBack={onBack} />;
}

export function SignedOut() {
  const [invitation, dismiss] = useInvitation();
  const [chosen, choose] = useState(useCodeStep());
  // Signing in settles the invitation.
  useEffect(() => dismiss, [dismiss]);

  if (invitation) return <OtherWayIn page="invitation" member={invitation} onBack={dismiss} />;
  if (chosen) return <OtherWayIn {...chosen} onBack={() => choose(undefined)} />;
  return <SignInPage onOpen={(page, member) => choose({ page, member })} />;
}
