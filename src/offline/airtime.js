import { localDate, monthOf } from '@/domain/dates';
import { PREFERENCE } from './locals';

const SAVING = `${PREFERENCE}saveAirtime`;
const ASKED_FOR = `${PREFERENCE}filesAskedFor`;
const USED = 'dataUsed';

/** More than any shrunk photo. */
const LARGE_FILE = 200_000;
export const isLarge = ({ size }) => size > LARGE_FILE;

export const isSavingAirtime = (locals) => Boolean(locals.get(SAVING));
export const saveAirtime = (locals, saving) => locals.note(SAVING, saving);

/** Whether a large upload, or a file to fetch ahead, waits until the user asks for it. */
export const isOnHold = (locals, path) => isSavingAirtime(locals) && !locals.get(ASKED_FOR)?.includes(path);
export const isUploadOnHold = (locals, file) =>
  !file.uploaded && isLarge(file) && isOnHold(locals, file.path);
export const waitsToBeAsked = (locals, { files }) => files.some((file) => isUploadOnHold(locals, file));
export const askForFiles = (locals, paths) => locals.note(ASKED_FOR, paths);

const thisMonth = (clock) => monthOf(localDate(clock.now()));

/** The bytes that have crossed the link this month. */
export const dataUsed = ({ locals, clock }) => locals.get(USED)?.[thisMonth(clock)] ?? 0;

export const noteDataUsed = (stores, bytes) =>
  stores.locals.note(USED, { [thisMonth(stores.clock)]: dataUsed(stores) + bytes });
