import { useEffect, useEffectEvent, useState } from 'react';
import { noteError } from '@/src/diagnostics';
import { useDraftActions } from '@/src/hooks/local';

/**
 * Keeps an open form on the device, and fills it from a draft of the same `name` that no open form holds.
 *
 * context         what else is needed to go on with it; it is stored beside the `typed` values
 * defaults        values for the fields that an older version's draft lacks
 * filled          its first values are worth keeping too
 * only            'new' leaves earlier drafts for another time; 'left' starts no draft if none was left
 * isSaved(draft)  true if the app stopped between saving that draft and clearing it
 *
 * Draw the form once it is `ready`. `resumed` is the draft that it took up, and `clear()` ends the draft.
 */
export function useDraft(name, form, { context, defaults, filled, only, isSaved }) {
  const { hasDraft, startDraft, takeUpDraft } = useDraftActions();
  const [isNew] = useState(() => (only ? only === 'new' : !hasDraft(name)));
  const [draft, setDraft] = useState();

  const open = useEffectEvent(async () => {
    const taken = isNew ? undefined : await takeUpDraft(name, isSaved).catch(noteError);
    if (taken?.left.typed) form.reset({ ...defaults, ...taken.left.typed });
    return taken || only === 'left' ? taken : startDraft(name);
  });

  // Even an untouched form is noted, since Android may kill the app while its camera is open.
  const store = useEffectEvent(({ keep, left }, changed) => {
    const kept = left?.typed ? left : (changed || filled) && context;
    keep(kept ? { ...kept, typed: form.getValues() } : {});
  });

  useEffect(() => {
    const opening = open();
    const storeOnceOpen = (changed) => opening.then((held) => held && store(held, changed));
    opening.then(setDraft);
    storeOnceOpen(false);
    const stop = form.subscribe({ formState: { values: true }, callback: () => storeOnceOpen(true) });
    return () => {
      stop();
      opening.then((held) => held?.release());
    };
  }, [form]);

  return { ready: isNew || Boolean(draft), resumed: draft?.left, clear: () => draft?.clear() };
}
