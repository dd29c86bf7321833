import { useEffect, useEffectEvent, useState } from 'react';
import { MINUTE } from '@/domain/dates';
import { isWeatherDue, WEATHER_RETRY } from '@/domain/vessel/weather';
import { noteError } from '@/src/diagnostics';
import { lastFixTry, ownTileAboard, positionActions } from '@/src/services/position';
import { useActions } from './actions';
import { useNow } from './clock';
import { useRecord } from './records';
import { useFromRuntime } from './session';
import { useOnline } from './sync';
import { useVesselActions } from './vessels';

/** The vessel's last weather, kept fresh while it is in view. Whatever goes wrong, the last one stays. */
export function useWeather(vessel) {
  const { refreshWeather } = useVesselActions();
  const snapshot = useRecord('weather', vessel.id);
  const now = useNow();
  const [settled, setSettled] = useState();
  // The server can only look up a position that has reached it.
  const due = useOnline() && !vessel.sync && isWeatherDue(snapshot, vessel, now);
  const request = due && `${vessel.id} ${vessel.positionAt} ${Math.floor(now / WEATHER_RETRY)}`;
  const refresh = useEffectEvent(() => refreshWeather(vessel));
  useEffect(() => {
    const settle = () => setSettled(request);
    if (request) refresh().then(settle, settle);
  }, [request]);
  return { snapshot, refreshing: due && settled !== request };
}

export const usePositionActions = () => useActions(positionActions);

export const useOwnTileAboard = () => useFromRuntime(ownTileAboard);

export const useLastFixTry = () => useFromRuntime(lastFixTry);

export function usePositionReports() {
  const { reportIfDue } = usePositionActions();
  const { vesselId, changedAt } = useOwnTileAboard() ?? {};
  useEffect(() => {
    const report = () => reportIfDue().catch(noteError);
    report();
    const timer = setInterval(report, MINUTE);
    return () => clearInterval(timer);
  }, [reportIfDue, vesselId, changedAt]);
}
