import { useIsFocused } from '@react-navigation/native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AlertBanner } from '@/app/compliance/alerts/AlertBanner';
import { InstallAdvice } from '@/app/sync/InstallAdvice';
import { EmptyState, ErrorBoundary, Loading, NotAvailable, Notice, NoVessels, Page } from '@/src/components';
import { useParams } from '@/src/hooks/navigation';
import { useOrganisation, useReceived, useUser } from '@/src/hooks/records';
import { useNeedsUpdate, useSyncState } from '@/src/hooks/sync';
import { useVesselScope } from '@/src/hooks/vessels';
import { Header } from './Header';
import { mayOpen, settingOf, titleOf, useMenu } from './routing';
import { VesselSwitcher } from './VesselSwitcher';

// The way to sign out has to stay open.
const NEED_NO_RECORDS = ['more', 'account'];

function FirstSync() {
  if (!useSyncState().offline) return <Loading label="Receiving the fleet’s records" />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Waiting for a connection"
      text="This device has to receive the fleet’s records once before it can work offline."
    />
  );
}

const UpdateNeeded = () =>
  useNeedsUpdate() && (
    <Notice>
      An update is needed. Some records come from a newer version of Middlewatch, and are left out of lists
      and totals here.
    </Notice>
  );

function OpenScreen({ screen }) {
  const user = useUser();
  const [params] = useParams();
  const [landing] = useMenu();
  const organisation = useOrganisation();
  const received = useReceived('vessels') && organisation;
  const { vessel: chosen, lastVessel, vessels, select } = useVesselScope();
  const scoping = settingOf(screen.vessel, user, params);
  const offerAll = scoping === 'any' && vessels.length > 1;
  const vessel = offerAll ? chosen : lastVessel;
  const Content = screen.component;

  function content() {
    if (!mayOpen(screen, user)) return <NotAvailable />;
    if (!received && !NEED_NO_RECORDS.includes(screen.name)) return <FirstSync />;
    if (scoping !== 'one' || vessel) return <Content vessel={scoping ? vessel : undefined} />;
    return (
      <Page overline={organisation.name} title={titleOf(screen, user)}>
        <NoVessels />
      </Page>
    );
  }

  return (
    <SafeAreaView edges={['left', 'right']} style={{ flex: 1 }}>
      <Header
        switcher={
          scoping &&
          vessels.length > 0 && (
            <VesselSwitcher vessel={vessel} vessels={vessels} offerAll={offerAll} onSelect={select} />
          )
        }
      />
      <AlertBanner />
      <UpdateNeeded />
      {received && screen.name === landing.name && <InstallAdvice />}
      <ErrorBoundary>{content()}</ErrorBoundary>
    </SafeAreaView>
  );
}

// A screen out of view is unmounted, so it does no work as records arrive and leaves no sheet behind.
export const ScreenFrame = ({ screen }) => useIsFocused() && <OpenScreen screen={screen} />;
