import { useEffect } from 'react';
import { create } from 'zustand';
import { newId } from '@/src/device/ids';
import { useRecordActions } from '@/src/hooks/actions';
import { useDraft } from '@/src/hooks/local';
import { EntryForm } from './EntryForm';

const useRequest = create(() => ({ request: undefined }));
const hide = () => useRequest.setState({ request: undefined });

/**
 * Opens the form from any screen: `{ entry }` to edit, or `{ vesselId, values? }` for a new one.
 * `scanned` shows the receipt beside the fields, and `onSaved(entry)` hears of each save.
 */
export const openEntryForm = (request) => useRequest.setState({ request: { id: newId(), ...request } });

/** Stays mounted, so that a form outlives a change of screen, and a draft reopens after the app was killed. */
export function EntryFormHost() {
  const { request } = useRequest();
  const drafts = useDraft('entry');
  const { isSaved } = useRecordActions();
  useEffect(() => {
    const { draft } = drafts;
    // The app may have stopped between saving an entry and clearing its draft.
    if (draft && !draft.entry && isSaved('expenses', draft.typed.id)) drafts.clear();
    else if (draft) openEntryForm(draft);
    return hide;
  }, [drafts, isSaved]);

  function close() {
    drafts.clear();
    hide();
  }
  return request ? <EntryForm key={request.id} {...request} keep={drafts.keep} onClose={close} /> : null;
}
