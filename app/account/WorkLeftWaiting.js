import { countOf } from '@/domain/describe';
import { Notice } from '@/src/components';
import { useSession } from '@/src/hooks/session';

/** On a shared device, unsent work goes only when its own author signs in. */
export const WorkLeftWaiting = () =>
  useSession().leftWaiting.map(({ name, count }) => (
    <Notice key={name}>
      {`${name} has ${countOf(count, 'unsent change')} on this device, which cannot go until they sign in here again.`}
    </Notice>
  ));
