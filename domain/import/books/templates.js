import { monthsEnding } from '../../dates.js';
import { spreadsheetFor } from '../../spreadsheet.js';

const inUse = (records) =>
  records.filter(({ archived }) => !archived).sort((a, b) => a.name.localeCompare(b.name));

// Each gives a CSV for the Excel of `locale`. None holds a made-up row, which someone might import by mistake.

export const entriesTemplate = (fleet, locale) =>
  spreadsheetFor(locale).csv(
    [
      'Date',
      'Vessel',
      'Category',
      'Amount',
      'Currency',
      'Supplier',
      'Note',
      'Type',
      'Invoice number',
      'Tax',
      'Due date',
      'Paid on',
      'Paid from',
      'Charter',
    ],
    [],
  );

export const categoriesTemplate = ({ categories }, locale) =>
  spreadsheetFor(locale).csv(
    ['Name', 'Code', 'Department'],
    inUse(categories).map(({ name, code, department }) => [name, code, department]),
  );

export const budgetsTemplate = ({ vessels, categories, today }, locale) =>
  spreadsheetFor(locale).csv(
    ['Vessel', 'Category', ...monthsEnding(`${today.slice(0, 4)}-12`, 12)],
    inUse(vessels).flatMap((vessel) => inUse(categories).map(({ name }) => [vessel.name, name])),
  );
