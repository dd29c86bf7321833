import { formatDate, formatMonth, formatTime } from '../dates.js';
import { CELLS, REST_RULES, restHours } from '../rest.js';
import { markup, printedPage } from './page.js';

const HOURS = Array.from(
  { length: 24 },
  (_, hour) => markup`<th colspan="2">${String(hour).padStart(2, '0')}</th>`,
);

function row({ date, day, weekRest, rules }) {
  const cells = day
    ? [...day.cells].map((cell) => markup`<td class="${cell === '1' ? 'work' : ''}"></td>`)
    : markup`<td colspan="${CELLS}">Not recorded</td>`;
  return markup`<tr class="${rules.length ? 'flagged' : ''}">
    <td>${formatDate(date, 'ddd D')}</td>${cells}<td>${day && restHours(day.cells)}</td><td>${day && weekRest}</td>
    <td>${rules.length ? 'Violation' : ''}</td></tr>`;
}

function approvalLine({ approval, recorded }) {
  if (approval !== 'approved') return 'Not yet approved.';
  const [last] = [...recorded].sort((a, b) => b.approvedAt - a.approvedAt);
  return `Approved by ${last.approverName} on ${formatTime(last.approvedAt, 'D MMM YYYY')}.`;
}

/** `record` is a restMonth, and `vessels` those on which its days were worked. */
export function restRecordPage({ name, rank, vessels, record }) {
  const ofVessels = (field) => vessels.flatMap((vessel) => vessel[field] ?? []).join(', ');
  const violations = record.flagged.map(
    ({ date, rules }) =>
      markup`<p>${formatDate(date)}: ${rules.map((rule) => REST_RULES[rule]).join('; ')}</p>`,
  );
  return printedPage({
    name: `Hours of rest ${name} ${record.month}`,
    title: 'Record of hours of rest',
    subtitle: `Shaded half-hours are work. A day that is not recorded counts as rest. ${approvalLine(record)}`,
    facts: [
      ['Name of ship', ofVessels('name')],
      ['IMO number', ofVessels('imo')],
      ['Flag of ship', ofVessels('flag')],
      ['Seafarer', name],
      ['Position or rank', rank],
      ['Month', formatMonth(record.month)],
    ],
    body: markup`<table class="grid">
      <thead><tr><th width="40">Date</th>${HOURS}
      <th width="40">Rest, h</th><th width="60">In 7 days, h</th><th width="52">Remark</th></tr></thead>
      <tbody>${record.rows.map(row)}</tbody></table>
      <h2>Violations</h2><div class="notes">${violations.length ? violations : markup`<p>None.</p>`}</div>`,
    signatures: ['Date and signature of master or authorised person', 'Date and signature of seafarer'],
  });
}
