import { recordLink } from '@/domain/links';
import { byUrgency, isUnresolved } from '@/domain/vessel/alerts';
import { useNameOf } from '@/src/hooks/records';
import { useVesselRecords } from '@/src/hooks/vessels';
import { ALERTS } from './kind';

/** The alerts that are not closed, as one of the Overview's concerns. Their tab counts them, so they have no tile. */
export function useAlertsConcern(vesselId) {
  const alerts = useVesselRecords('alerts', vesselId, byUrgency).filter(isUnresolved);
  const nameOf = useNameOf();
  return {
    title: 'Alerts to see to',
    none: 'No alert is open.',
    rows: alerts.map((alert) => {
      const row = ALERTS.rowOf(alert);
      const subtitle = vesselId ? row.subtitle : `${row.subtitle} · ${nameOf('vessels', alert.vesselId)}`;
      return { ...row, subtitle, link: recordLink('alerts', alert.id) };
    }),
  };
}
