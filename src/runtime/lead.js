import { createTimer } from '@/src/sync/timer';

const PATIENCE = 2_000;

/**
 * One user's tabs, of which one leads. A browser may freeze that tab and leave it its lock, so each of the others
 * keeps asking whether it is awake, and takes the lead if not. `onLeading(true | false)` hears of each later change.
 */
export function joinTabs(device, userId, { onMessage, onLeading } = {}) {
  const asking = createTimer();
  let leads = false;
  let answered = true;

  const tabs = device.openTabs(`middlewatch-${userId}`, (message) => {
    if (message.type === 'awake') answered = true;
    else if (message.type !== 'awake?') onMessage?.(message);
    else if (leads) tabs.post({ type: 'awake' });
  });

  function ask() {
    if (!answered) return tabs.takeLead();
    answered = false;
    tabs.post({ type: 'awake?' });
    return asking.start(PATIENCE, ask);
  }

  function note(leading) {
    [leads, answered] = [leading, true];
    if (leads) asking.stop();
    else ask();
    return leads;
  }

  return {
    ...tabs,
    /** True if this tab leads from the start. */
    claimLead: () => tabs.claimLead((leading) => onLeading(note(leading))).then(note),
    leads: () => leads,
    close() {
      asking.stop();
      tabs.close();
    },
  };
}
