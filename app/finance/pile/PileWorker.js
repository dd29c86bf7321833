import { useEffect, useState } from 'react';
import { canKeepRecogniser } from '@/src/device/textRecognition';
import { noteError } from '@/src/diagnostics';
import { useToday } from '@/src/hooks/clock';
import { usePreference } from '@/src/hooks/local';
import { usePageActions, usePile, usePileActions } from '@/src/hooks/receipts';
import { useFromRuntime } from '@/src/hooks/session';

// Sync may only be pausing.
const SETTLED_MS = 3000;
// Bytes a millisecond.
const FAST_SYNC = 100;

/** Shrinks the pile's pictures and reads them, in order, whichever screen is open. */
function Reader() {
  const pile = usePile();
  const { shrink, readAhead, clearSaved } = usePileActions();
  // Its own form says why, when its turn comes.
  const [passedOver, setPassedOver] = useState([]);
  const toShrink = pile.find(({ page, fault }) => !page && !fault)?.id;
  const { id, page } = pile.find((each) => each.page && !each.read && !passedOver.includes(each.id)) ?? {};

  useEffect(() => void clearSaved(), [clearSaved]);
  useEffect(() => void (toShrink && shrink(toShrink)), [toShrink, shrink]);
  useEffect(() => {
    if (id) readAhead({ id, page }).catch(() => setPassedOver((ids) => [...ids, id]));
  }, [id, page, readAhead]);
  return null;
}

/** So that a browser's first scan works at sea. A slow link is tried again the next day, or once sync finds it fast. */
function useRecogniserFetchedAhead(isQuiet) {
  const { bringRecogniser } = usePageActions();
  const today = useToday();
  const [slowOn, noteSlow] = usePreference('linkTooSlowOn');
  const seemsFast = useFromRuntime((runtime) => runtime.status().rates?.down > FAST_SYNC);
  const [canKeep, setCanKeep] = useState(false);
  useEffect(() => void canKeepRecogniser().then(setCanKeep), []);
  const isWorthTrying = canKeep && isQuiet && (seemsFast || slowOn !== today);
  useEffect(() => {
    if (!isWorthTrying) return undefined;
    const bring = () => bringRecogniser().then((isHere) => isHere || noteSlow(today), noteError);
    const timer = setTimeout(bring, SETTLED_MS);
    return () => clearTimeout(timer);
  }, [isWorthTrying, today, bringRecogniser, noteSlow]);
}

export function PileWorker() {
  const leads = useFromRuntime((runtime) => runtime.isLeading());
  const online = useFromRuntime((runtime) => runtime.status().online);
  const isIdle = useFromRuntime((runtime) => runtime.status().caughtUp && !runtime.status().moving);
  useRecogniserFetchedAhead(leads && online && isIdle);
  // What could not be read with no link is tried again with one.
  return leads && <Reader key={online} />;
}
