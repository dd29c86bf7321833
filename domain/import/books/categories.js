import { fieldLabel } from '../../describe.js';
import { applyFields, changedFields, valuesOf } from '../../records.js';
import { refuseIf } from '../../refusal.js';
import { nameKey } from '../../search.js';
import { categories } from '../../tables/fleet.js';
import { exactly } from '../headings.js';
import { ask, untilAsked } from '../questions.js';
import { findTable } from '../table.js';
import { countIf, mostly } from '../tally.js';
import { CODE } from './entryColumns.js';
import { columnsByHeading, headingAmong, newCategoryId, readRows } from './rows.js';

const isOfCodes = ({ sample }) => mostly(sample, (cell) => /^\S*\d\S*$/.test(cell));

const LEDGER = exactly('account compte conto cuenta konto rekening');
const ROLES = [
  [
    'department',
    exactly(
      'department dept group departement service reparto dipartimento departamento abteilung bereich afdeling',
    ),
  ],
  ['code', CODE],
  ['code', LEDGER, isOfCodes],
  [
    'name',
    exactly(
      '((category|account)-)?name categor(y|ies?|ia) kategorie nom intitule libelle nome nombre *bezeichnung naam',
    ),
  ],
  ['name', LEDGER],
  ['name', exactly('description descrizione descripcion beschreibung omschrijving')],
];

function findColumns({ columns, headings }) {
  if (headings.length > 0) return columnsByHeading(columns, ROLES);
  const filled = columns.filter((each) => each.filled > 0);
  const code = filled.find(isOfCodes);
  // Several categories share a department.
  const [name, department] = filled
    .filter((each) => each !== code)
    .sort((a, b) => new Set(b.sample).size - new Set(a.sample).size);
  return { name: name?.index, code: code?.index, department: department?.index };
}

/** Where every row of a table has a code, a lone cell above or below it is not one of its rows. */
function titlesAmong(rows, { code }) {
  const isLone = ({ cells }) => countIf(cells, Boolean) === 1;
  const isCoded = (row) => !isLone(row) && row.cells[code];
  const body = rows.slice(rows.findIndex(isCoded), rows.findLastIndex(isCoded) + 1);
  return new Set(
    body.length > 1 && body.every(isCoded) ? rows.filter(isLone).map(({ number }) => number) : [],
  );
}

/** Reads a chart of accounts. It gives a Question, or `{ drafts, bad }`. */
export const readCategories = (file, options) =>
  untilAsked((found) => {
    const table = findTable(file, { isHeading: headingAmong(ROLES), sheet: options.sheet });
    const columns = options.columns ?? findColumns(table);
    Object.assign(found, { table, columns });
    if (columns.name === undefined)
      ask('columns', 'Which column holds the name?', { examples: table.rows.slice(0, 3) });

    const firstRows = new Map();
    const rows = table.rows.filter(
      ({ cells }) => cells.join() !== table.headings.join() && !/^(sub)?totals?$/i.test(cells.find(Boolean)),
    );
    const titles = titlesAmong(rows, columns);
    const { good, bad } = readRows(rows, ({ number, cells }) => {
      refuseIf(titles.has(number) && 'It looks like a title or footer. If it is not, give it a code');
      const [name, code, department] = ['name', 'code', 'department'].map((role) =>
        cells[columns[role]]?.replace(/\s+/g, ' '),
      );
      const { data, error } = categories.schema.safeParse({ name, code, department });
      refuseIf(error && `${fieldLabel(error.issues[0].path[0])}: ${error.issues[0].message}`);
      refuseIf(firstRows.has(nameKey(name)) && `Row ${firstRows.get(nameKey(name))} has the same name`);
      firstRows.set(nameKey(name), number);
      return { values: changedFields({}, data) };
    });
    return { drafts: good, bad };
  });

/** The `saves` as `{ values, set, was }`, and how many are `known`. A category of the same name takes the file's code and department. */
export function planCategories(drafts, existing) {
  const byName = new Map(existing.map((category) => [nameKey(category.name), category]));
  const saves = drafts.flatMap(({ values: { name, ...filed } }) => {
    const known = byName.get(nameKey(name));
    if (!known) return { values: { ...filed, name, id: newCategoryId(name, existing) }, set: { name } };
    const set = changedFields(known, filed);
    const was = applyFields({}, valuesOf(known, Object.keys(set)));
    return Object.keys(set).length > 0
      ? { values: { ...set, id: known.id, name: known.name }, set, was }
      : [];
  });
  return { saves, known: drafts.length - saves.length };
}
