import { COMMANDS } from '@/domain/commands';
import { filesOf, TABLES } from '@/domain/tables';
import { subjectOf } from './queue';

const isSave = (change) => !change.command || change.command.name === 'save';

// Once a change has been sent the server may hold it, so it has to stay as it was.
const isOpen = (change) => !change.sent || Boolean(change.failure);

// A delete that failed leaves its record in view, and whoever then edits it means to keep it.
const mergeFields = ({ deletedAt, ...earlier }, later) => ({
  ...earlier,
  ...(deletedAt === null && { deletedAt }),
  ...later,
});

function merge(earlier, later) {
  const [write] = earlier.writes;
  const fields = mergeFields(write.fields, later.writes[0].fields);
  const paths = filesOf(write.table, fields);
  const input = later.command && {
    ...later.command.input,
    fields: mergeFields(earlier.command.input.fields, later.command.input.fields),
  };
  return {
    ...later,
    order: earlier.order,
    basedOn: earlier.failure?.theirs?.updatedAt ?? earlier.basedOn,
    writes: [{ ...write, fields }],
    files: [...earlier.files, ...later.files].filter((file) => paths.includes(file.path)),
    ...(input && { command: { name: 'save', input } }),
  };
}

/** How a new change joins the queue: at its end, or in place of an unsent one that it supersedes. */
export function collapseInto(changes, change) {
  const subject = subjectOf(change);
  const related = changes.filter((other) => subjectOf(other) === subject);
  if (COMMANDS[change.command?.name]?.keepsNewestOnly) return { put: [change], drop: related };

  const earlier = related.at(-1);
  if (!earlier || !isOpen(earlier) || !isSave(earlier) || !isSave(change)) return { put: [change] };

  const [{ table, fields }] = change.writes;
  // A table that is checked against other records must not have its edit jump ahead of them.
  if (TABLES[table].check && earlier !== changes.at(-1) && !earlier.failure) return { put: [change] };
  if (earlier.writes[0].creates && fields.deletedAt) return { drop: [earlier] };
  return { put: [merge(earlier, change)] };
}
