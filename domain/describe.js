import { formatDate, formatTime } from './dates.js';
import { formatRate } from './finance/rates.js';
import { sharesOf } from './finance/split.js';
import { formatMoney } from './money.js';
import { REFERENCES, TABLES } from './tables/index.js';

const LABELS = {
  cents: 'Amount',
  taxCents: 'Tax',
  categoryId: 'Category',
  accountId: 'Money account',
  fromAccountId: 'Money account',
  toAccountId: 'Money account',
  charterId: 'Charter',
  expenseId: 'Entry',
  holderId: 'Holder',
  openingCents: 'Opening balance',
  movedAt: 'Time',
  crewUserId: 'Crew member',
  vesselId: 'Vessel',
  receiptPath: 'Receipt',
  logoPath: 'Logo',
  photoPath: 'Photo',
  filePath: 'File',
  ownPocket: 'From own pocket',
  deletedAt: 'Deleted',
  toBase: 'Rate',
  cells: 'Work',
  imo: 'IMO number',
};

export function fieldLabel(field) {
  const words = field.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return LABELS[field] ?? words[0].toUpperCase() + words.slice(1);
}

/** A record's field in words. `nameOf(table, id)` names the records it points at. */
export function fieldText(table, record, field, nameOf) {
  const value = record[field];
  const { labels, files } = TABLES[table];
  if (field === 'deletedAt' || typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (value === undefined || value === null) return 'None';
  const money = (cents) => formatMoney(cents, record.currency ?? record.baseCurrency);
  if (/^cents$|Cents$/.test(field)) return money(value);
  if (value.currency) return formatMoney(value.cents, value.currency);
  if (field === 'split')
    return sharesOf(record)
      .map(
        (share) =>
          `${nameOf('categories', share.categoryId)} ${money(share.cents)}${share.toCharter ? ' for the charter' : ''}`,
      )
      .join(', ');
  if (field === 'holderId') return nameOf('users', value);
  if (field === 'rates')
    return Object.entries(value)
      .map(([code, rate]) => `${code} ${formatRate(rate)}`)
      .join(', ');
  if (field === 'toBase') return formatRate(value);
  if (field === 'cells') return `${value.replaceAll('0', '').length / 2} h`;
  if (files?.includes(field)) return 'Attached';
  if (REFERENCES[field]) return nameOf(REFERENCES[field], value);
  if (/(^date|Date|On)$/.test(field)) return formatDate(value);
  if (field.endsWith('At')) return formatTime(value);
  return labels?.[field]?.[value] ?? String(value);
}

export const countOf = (count, noun, plural = `${noun}s`) =>
  `${count.toLocaleString('en-GB')} ${count === 1 ? noun : plural}`;
