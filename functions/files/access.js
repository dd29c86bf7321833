import { z } from 'zod';
import { filePath, parseFilePath, sizeRefusal } from '../../domain/files.js';
import { canRead, writeRefusal } from '../../domain/policy.js';
import { successionOf } from '../../domain/records.js';
import { forbidden, invalid, toReply } from '../../domain/refusal.js';
import { isManager, isOfficer, isViewer, looksAfterSafety } from '../../domain/roles.js';
import { mayAddPage, mayLogExpenses } from '../../domain/tables/finance.js';
import { filesOf, TABLES } from '../../domain/tables/index.js';
import { recordsOf } from '../common/store.js';

const NOT_A_PATH = 'That is not the path of a photo or a PDF.';

export const pathInput = z
  .string(NOT_A_PATH)
  .refine((path) => TABLES[parseFilePath(path)?.table]?.files, NOT_A_PATH);

// Loose, so that one bad file does not fail those sent with it.
export const fileInput = z.object({ path: z.string().max(400), size: z.int() });

// A file goes up before its record, when there is only the role to go by.
function newRecordRefusal(user, table) {
  const mayAdd = {
    certificates: !isViewer(user),
    comments: true,
    expenses: mayLogExpenses(user),
    documents: looksAfterSafety(user),
    procedures: looksAfterSafety(user),
  };
  const allowed = !TABLES[table].createdByServer && (mayAdd[table] ?? isOfficer(user));
  return !allowed && forbidden('You do not have permission to add this kind of record.');
}

function changeRefusal({ user, now }, table, before) {
  if (table === 'expenses' && !before.deletedAt && mayAddPage(user, before)) return undefined;
  const [field] = TABLES[table].files;
  const another = filePath(table, before.id, crypto.randomUUID(), 'jpg');
  const after = { ...before, [field]: Array.isArray(before[field]) ? [another] : another };
  return writeRefusal({ user, table, before, after, now });
}

/** What the caller may do with a file follows from the record that its path names, and any that replaced that. */
export async function fileAccess(path, { user, now }) {
  const { table, recordId } = parseFilePath(path);
  const succession = await successionOf(recordsOf(user.orgId).get, table, recordId);
  const holders = succession.filter((each) => filesOf(table, each).includes(path));
  const record = succession.at(-1);
  return {
    inUse: holders.length > 0,
    // Managers can look at what was deleted before they restore it.
    readable: holders.some((each) => canRead(user, table, each) && (!each.deletedAt || isManager(user))),
    whyNotWritable: record ? changeRefusal({ user, now }, table, record) : newRecordRefusal(user, table),
  };
}

/** The answer for a file that is refused, or that its record has already; undefined for one that is to be sent. */
export async function whyNotToSend({ path, size }, context) {
  const fault = pathInput.safeParse(path).error?.issues[0].message ?? sizeRefusal(size);
  if (fault) return toReply(invalid(fault));

  const { inUse, readable, whyNotWritable } = await fileAccess(path, context);
  if (whyNotWritable && !readable) return toReply(whyNotWritable);
  return inUse ? { stored: true } : undefined;
}
