import { useReceived } from '@/src/hooks/records';
import { Loading, NotAvailable } from '../states';
import { Detail } from './ListWithDetail';

/** For a link to a record that is not on the device: still to come, removed, or out of the user's reach. */
export const MissingDetail = ({ table, ...detail }) => (
  <Detail {...detail}>{useReceived(table) ? <NotAvailable /> : <Loading />}</Detail>
);
