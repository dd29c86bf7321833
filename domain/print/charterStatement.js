import { afterSettlement, describeOutcome, totalsOf } from '../charters/account.js';
import { formatDate, formatDateRange } from '../dates.js';
import { RATE_MISSING } from '../finance/rates.js';
import { formatMoney } from '../money.js';
import { markup, printedPage } from './page.js';

/**
 * `rows` are `{ money, lines }`, and `since` the same for what changed after settlement.
 * `receipts` are `[{ number, line, pictures }]`, where each picture is a data URI.
 */
export function charterStatementPage({ charter, vesselName, rows, since, receipts, today }) {
  const { received, spent, returned, left, byCategory } = totalsOf(rows);
  const money = (cents) => (cents === undefined ? RATE_MISSING : formatMoney(cents, charter.currency));
  const total = (label, amount) =>
    markup`<tr><th colspan="5">${label}</th><th class="figure">${amount}</th></tr>`;
  const rowOf = (numbered) => (row, index) =>
    markup`<tr><td>${numbered ? index + 1 : ''}</td><td>${formatDate(row.date)}</td><td>${row.title}</td>
      <td>${row.category}</td><td class="figure">${formatMoney(row.cents, row.currency)}</td>
      <td class="figure">${money(row.worth)}</td></tr>`;
  const listing = (title, list, foot, numbered) =>
    markup`<h2>${title}</h2><table class="ruled"><thead><tr><th width="26">${numbered ? 'No.' : ''}</th>
      <th width="70">Date</th><th>What</th><th width="170">${list.some(({ category }) => category) ? 'Category' : ''}</th>
      <th width="120" class="figure">As paid</th><th width="110" class="figure">In ${charter.currency}</th></tr></thead>
      <tbody>${list.map(rowOf(numbered))}${foot}</tbody></table>`;
  const { later, left: leftNow } = afterSettlement({ rows, since });
  const figures = receipts.flatMap(({ number, line, pictures }) =>
    pictures.map(
      (picture) =>
        markup`<figure><figcaption><b>No. ${number}</b> · ${line.title}</figcaption><img alt="" src="${picture}"></figure>`,
    ),
  );

  return printedPage({
    name: `${vesselName} charter statement, ${charter.guest}`,
    title: `Charter statement: ${charter.guest}`,
    subtitle: [
      vesselName,
      formatDateRange(charter.startDate, charter.endDate),
      charter.settledOn
        ? `settled on ${formatDate(charter.settledOn)}`
        : `as at ${formatDate(today)}, not settled`,
    ].join(' · '),
    facts: [
      ['Received', money(received)],
      ['Spent', money(spent)],
      ...(returned ? [['Returned', money(returned)]] : []),
      describeOutcome(left, charter.currency),
    ],
    body: markup`${listing('Money received', rows.money, total(returned ? 'Received, less returned' : 'In all', money(received - returned)))}
      ${listing('Spending, at cost', rows.lines, total('Spent in all', money(spent)), true)}
      <h2>By category</h2><table class="ruled"><tbody>
      ${byCategory.map(([name, cents]) => markup`<tr><td>${name}</td><td class="figure">${money(cents)}</td></tr>`)}
      </tbody></table>
      ${later.length > 0 ? listing('After settlement', later, total(...describeOutcome(leftNow, charter.currency))) : ''}`,
    signatures: ['Date and signature of the captain', 'Date and signature of the charterer'],
    annex: figures.length > 0 ? markup`<section class="receipts"><h2>Receipts</h2>${figures}</section>` : '',
  });
}
