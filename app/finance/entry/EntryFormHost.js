import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { newId } from '@/src/device/ids';
import { useOrganisation } from '@/src/hooks/records';
import { EntryForm } from './EntryForm';

const useRequest = create(() => ({ request: undefined }));
const hide = () => useRequest.setState({ request: undefined });

/**
 * Opens the form from any screen: `{ entry }` to edit, or `{ vesselId, values? }` for a new one.
 * `scanned` shows the receipt beside the fields, and `read` is its text, as `[{ path, text }]`.
 * `onSaved(entry)` hears of each save.
 */
export const openEntryForm = (request) => useRequest.setState({ request: { id: newId(), ...request } });

/** Stays mounted, so that a form outlives a change of screen. As the app starts, it reopens each draft in turn. */
export function EntryFormHost() {
  const { request } = useRequest();
  const [reopened, setReopened] = useState(0);
  useEffect(() => hide, []);
  if (!useOrganisation()) return null;
  return (
    <>
      <EntryForm key={reopened} fromDraft onClose={() => setReopened(reopened + 1)} />
      {request && <EntryForm key={request.id} {...request} onClose={hide} />}
    </>
  );
}
