import { describeRow, describeShortfall } from '../cash/cashBookWords.js';
import { formatDate, formatDateRange } from '../dates.js';
import { formatFigure, formatMoney } from '../money.js';
import { markup, printedPage } from './page.js';

export function cashBookPage(book, { account, nameOf }) {
  const figure = (cents) =>
    markup`<td class="figure">${cents === undefined ? '' : formatFigure(cents, account.currency)}</td>`;
  const money = (cents) => formatMoney(cents, account.currency);
  function rowOf(row) {
    const { title, details } = describeRow(row, nameOf);
    const sides = [row.cents > 0 ? row.cents : undefined, row.cents < 0 ? -row.cents : undefined];
    return markup`<tr><td>${formatDate(row.date)}</td><td>${title}</td><td>${details}</td>${[...sides, row.balance].map(figure)}</tr>`;
  }
  const vessel = nameOf('vessels', account.vesselId);
  return printedPage({
    name: `${vessel} ${account.name} ${book.start} to ${book.end}`,
    title: `Cash book: ${account.name}`,
    subtitle: `${vessel} · ${formatDateRange(book.start, book.end)}`,
    facts: [
      ['Brought forward', money(book.opening)],
      ['Money in', money(book.moneyIn)],
      ['Money out', money(book.moneyOut)],
      ['Carried forward', money(book.closing)],
    ],
    body: markup`<table class="ruled">
      <thead><tr><th width="70">Date</th><th>What</th><th>Details</th>
      ${['In', 'Out', 'Balance'].map((title) => markup`<th width="90" class="figure">${title}</th>`)}</tr></thead>
      <tbody>${book.rows.map(rowOf)}</tbody></table>`,
    signatures: ['Date and signature of the holder'],
  });
}

export function countPage(count, { expected, difference }, nameOf) {
  const { accountName, currency, createdBy, fromUserId = createdBy, toUserId } = count;
  const what = toUserId ? 'Handover' : 'Cash count';
  return printedPage({
    name: `${what} ${accountName} ${count.date}`,
    title: `${what}: ${accountName}`,
    subtitle: `${nameOf('vessels', count.vesselId)} · ${formatDate(count.date)}`,
    facts: [
      ['Counted', formatMoney(count.cents, currency)],
      ['By the cash book', formatMoney(expected, currency)],
      ['Difference', describeShortfall(difference, currency)],
      ['Counted by', nameOf('users', createdBy)],
    ],
    body: markup`<p>${count.note}</p>`,
    signatures: toUserId
      ? [`Handed over by ${nameOf('users', fromUserId)}`, `Received by ${nameOf('users', toUserId)}`]
      : [`Counted by ${nameOf('users', createdBy)}`, 'Witness'],
  });
}
