import { isUnsent } from '@/domain/vessel/alerts';
import { Notice } from '@/src/components';
import { useRecords } from '@/src/hooks/records';

export const UnsentAlertNotice = () =>
  useRecords('alerts').some(isUnsent) && (
    <Notice tone="danger">
      Nobody has been told yet: your alert is still on this device. If it is urgent, use the radio or the
      ship’s alarm.
    </Notice>
  );
