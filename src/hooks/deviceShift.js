import { useCallback, useEffect } from 'react';
import { totalShift } from '@/domain/crew/clocks';
import { localOffset } from '@/domain/dates';
import { useNow } from './clock';
import { usePreference } from './local';

/**
 * In minutes since the two last agreed: how far this device's clock has `moved`, the changes `recorded` for the
 * vessel, and what those leave `unexplained`. `dismiss()` takes them as agreeing again.
 */
export function useDeviceShift(vessel) {
  const offset = localOffset(useNow());
  const total = totalShift(vessel);
  const [agreed, setAgreed] = usePreference(`clocks/${vessel.id}`);
  const dismiss = useCallback(() => setAgreed({ offset, total }), [setAgreed, offset, total]);
  const [moved, recorded] = agreed ? [offset - agreed.offset, total - agreed.total] : [0, 0];

  const caughtUp = !agreed || (moved !== 0 && moved === recorded);
  useEffect(() => {
    if (caughtUp) dismiss();
  }, [caughtUp, dismiss]);

  return { moved, recorded, unexplained: moved && moved - recorded, dismiss };
}
