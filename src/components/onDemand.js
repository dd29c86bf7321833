import { useEffect, useState } from 'react';
import { ErrorState, Loading } from './states';

/**
 * A screen whose script a browser fetches apart from the first screen's. `load` resolves to its component.
 * `fetchAhead()` gets it before it is opened, and so before the link can be lost.
 */
export function onDemand(load) {
  const loaded = {};
  const fetchAhead = () =>
    load().then(
      (Screen) => Object.assign(loaded, { Screen }),
      () => ({ failed: true }),
    );

  function OnDemand(props) {
    const [{ Screen, failed }, setOutcome] = useState({ ...loaded });
    useEffect(() => {
      if (!Screen && !failed) fetchAhead().then(setOutcome);
    }, [Screen, failed]);
    if (Screen) return <Screen {...props} />;
    if (!failed) return <Loading />;
    return (
      <ErrorState
        text="This screen has not reached this device yet. Connect, and try again or reload."
        onRetry={() => setOutcome({})}
      />
    );
  }
  return Object.assign(OnDemand, { fetchAhead });
}
