import { formatDate, formatMonth, monthOf } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { signed } from '@/domain/finance/value';
import { planBudgets, readBudgets } from '@/domain/import/books/budgets';
import { planCategories, readCategories } from '@/domain/import/books/categories';
import { planEntries, readEntries, remarksOn } from '@/domain/import/books/entries';
import { budgetsTemplate, categoriesTemplate, entriesTemplate } from '@/domain/import/books/templates';
import { EXPENSE_KINDS } from '@/domain/tables/finance';

const NOUNS = {
  expenses: ['entry', 'entries'],
  categories: ['category', 'categories'],
  budgets: ['budget'],
  statementLines: ['line'],
};

export const countIn = (table, count) => countOf(count, ...NOUNS[table]);

function changesAmong(saves, table, words) {
  const count = saves.filter(({ was }) => was).length;
  return count > 0 ? [`${countIn(table, count)} that you have will take the file’s ${words}.`] : [];
}

/**
 * What can be imported. `roles` names the columns that can be chosen by hand. All but a statement also have:
 *
 * table, template, read, plan   where the rows go, and the functions of domain/import/books
 * monthOf(values)   the month that the device needs, to tell whether the fleet has that record
 * moneyOf(values)   its `{ cents, currency }`, for the totals
 * wordsOf(values, nameOf)   its title and details
 * remarksOn(saves, facts)   what to say before they are saved
 */
export const KINDS = [
  {
    value: 'entries',
    label: 'Entries',
    title: 'Import entries',
    text: 'A CSV or XLSX file with a row for each expense, invoice, wage or refund. It needs a date and an amount. Nothing is saved until you have seen what was read.',
    roles: {
      date: 'Date',
      amount: 'Amount',
      currency: 'Currency',
      vessel: 'Vessel',
      category: 'Category',
      supplier: 'Supplier',
      note: 'Note',
      kind: 'Type',
      invoiceNumber: 'Invoice number',
      tax: 'Tax',
      dueDate: 'Due date',
      paidOn: 'Paid on',
      state: 'Paid or not',
      account: 'Paid from',
      charter: 'Charter',
    },
    table: 'expenses',
    template: entriesTemplate,
    read: readEntries,
    plan: planEntries,
    monthOf: ({ date }) => monthOf(date),
    moneyOf: (entry) => ({ cents: signed(entry, entry.cents), currency: entry.currency }),
    wordsOf: (entry, nameOf) => [
      entry.supplier ?? entry.note ?? nameOf('categories', entry.categoryId),
      formatDate(entry.date),
      nameOf('vessels', entry.vesselId),
      entry.split ? 'Split' : nameOf('categories', entry.categoryId),
      EXPENSE_KINDS[entry.kind],
    ],
    remarksOn: (saves, facts) =>
      remarksOn(
        saves.map(({ values }) => values),
        facts,
      ),
  },
  {
    value: 'categories',
    label: 'Categories',
    title: 'Import categories',
    text: 'Your chart of accounts as a CSV or XLSX file: a name in each row, with a code and a department if you use those.',
    roles: { name: 'Name', code: 'Code', department: 'Department' },
    table: 'categories',
    template: categoriesTemplate,
    read: readCategories,
    plan: (drafts, get, fleet) => planCategories(drafts, fleet.categories),
    wordsOf: ({ name, code, department }) => [name, code, department],
    remarksOn: (saves) =>
      changesAmong(saves, 'categories', 'code and department, and be in use again if archived'),
  },
  {
    value: 'budgets',
    label: 'Budgets',
    title: 'Import budgets',
    text: 'A CSV or XLSX file in the base currency, with a row for each category and a column for each month, or a row for each month.',
    roles: { vessel: 'Vessel', category: 'Category', month: 'Month', year: 'Year', amount: 'Amount' },
    table: 'budgets',
    template: budgetsTemplate,
    read: readBudgets,
    plan: planBudgets,
    moneyOf: ({ cents, baseCurrency }) => ({ cents, currency: baseCurrency }),
    wordsOf: (budget, nameOf) => [
      nameOf('categories', budget.categoryId),
      formatMonth(budget.month),
      nameOf('vessels', budget.vesselId),
    ],
    remarksOn: (saves) => changesAmong(saves, 'budgets', 'amount'),
  },
  {
    value: 'statement',
    label: 'Statement',
    title: 'Import a statement',
    text: 'A card’s or bank’s statement as CSV, XLSX, OFX or CAMT.053. It may overlap an earlier one. Its lines change no total: they are matched to what has been logged.',
    roles: {
      date: 'Date',
      description: 'Description',
      amount: 'Amount',
      debit: 'Money out',
      credit: 'Money in',
      direction: 'In or out',
      fee: 'Fee on top',
      balance: 'Balance',
      currency: 'Currency',
      status: 'Pending or booked',
    },
  },
];
