import { useEffect } from 'react';
import { create } from 'zustand';
import { without } from '@/domain/records';
import { MissingDetail, Sheet } from '@/src/components';
import { useReadOnSight } from '@/src/hooks/feed';
import { useNameOf, useRecord } from '@/src/hooks/records';
import { AlertDetail } from './AlertDetail';

const useShown = create(() => ({ ids: [] }));

/** Shows alerts one after another, above whatever is open, so that no half-done work is lost. */
export const showAlerts = (wanted) =>
  useShown.setState(({ ids }) => ({ ids: [...wanted, ...without(ids, wanted)] }));

function AlertSheet({ id }) {
  const alert = useRecord('alerts', id);
  const nameOf = useNameOf();
  useReadOnSight(id);
  const sheet = { Frame: Sheet, onClose: () => useShown.setState(({ ids }) => ({ ids: without(ids, id) })) };
  if (!alert) return <MissingDetail table="alerts" title="Alert" {...sheet} />;
  return <AlertDetail record={alert} overline={nameOf('vessels', alert.vesselId)} {...sheet} />;
}

export function AlertHost() {
  const id = useShown(({ ids }) => ids[0]);
  useEffect(() => () => useShown.setState({ ids: [] }), []);
  return id && <AlertSheet key={id} id={id} />;
}
