import { useReceived } from '@/src/hooks/records';
import { useSyncState } from '@/src/hooks/sync';
import { EmptyState, Loading, NotAvailable } from '../states';
import { Detail } from './ListWithDetail';

function WhyMissing({ table }) {
  const { offline, caughtUp } = useSyncState();
  if (useReceived(table) && caughtUp) return <NotAvailable />;
  if (!offline) return <Loading />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="This is not on this device"
      text="If it is new, it will arrive when the link returns."
    />
  );
}

/** For a link to a record that is not on the device: still to come, removed, or out of the user's reach. */
export const MissingDetail = ({ table, Frame = Detail, ...detail }) => (
  <Frame {...detail}>
    <WhyMissing table={table} />
  </Frame>
);
