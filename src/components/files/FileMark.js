import { useFilesState } from '@/src/hooks/files';
import { Tag } from '../Tag';

const MARKS = {
  here: { label: 'On this device', icon: 'checkmark', tone: 'good' },
  coming: { label: 'To fetch', icon: 'cloud-download-outline', tone: 'accent' },
  held: { label: 'On hold', icon: 'pause-outline', tone: 'caution' },
  stuck: { label: 'Not fetched', icon: 'cloud-offline-outline', tone: 'caution' },
  missing: { label: 'File missing', icon: 'alert-circle-outline', tone: 'danger' },
};

/** Says whether a record's files will open with no link. It says nothing of those that are neither here nor wanted. */
export function FileMark({ paths }) {
  const state = useFilesState(paths);
  return state ? <Tag {...MARKS[state]} /> : null;
}
