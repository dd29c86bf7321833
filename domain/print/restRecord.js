import { describeClock, isSkipped } from '../crew/clocks.js';
import { ranksIn } from '../crew/restMonth.js';
import { describeViolation } from '../crew/violations.js';
import { formatDate, formatMonth, formatTime } from '../dates.js';
import { CELLS } from '../rest.js';
import { markup, printedPage } from './page.js';

const HOURS = Array.from(
  { length: 24 },
  (_, hour) => markup`<th colspan="2">${String(hour).padStart(2, '0')}</th>`,
);

const FIGURES = {
  rest: 'Rest in the day',
  leastInDay: 'Rest in any 24 h',
  leastInWeek: 'Rest in any 7 days',
};

const BLANK = '_'.repeat(48);
const DECLARATION = markup`
  <p><b>I agree that this record is an accurate reflection of the hours of work or rest of the seafarer concerned.</b>
  A copy of this record is to be given to the seafarer.</p>
  <p>Laws or agreements that apply to this ship: ${BLANK} Subject to examination and endorsement by: ${BLANK}</p>`;

function gridOf({ day, clock }) {
  if (!day) return markup`<td colspan="${CELLS}">${isSkipped(clock) ? '' : 'Not recorded'}</td>`;
  return [...day.cells].map((mark, cell) =>
    clock && !clock.order.includes(cell)
      ? markup`<td class="skipped">×</td>`
      : markup`<td class="${mark === '1' ? 'work' : ''}"></td>`,
  );
}

function rowOf(row) {
  const flagged = row.violations.length > 0;
  return markup`<tr class="${flagged ? 'flagged' : ''}">
    <td>${formatDate(row.date, 'ddd D')}</td>${gridOf(row)}
    ${Object.keys(FIGURES).map((figure) => markup`<td>${row[figure]}</td>`)}
    <td>${[flagged && 'Violation', describeClock(row.clock)].filter(Boolean).join('. ')}</td></tr>`;
}

function approvalLine({ approval, recorded }) {
  if (approval !== 'approved') return 'Not yet approved.';
  const [last] = [...recorded].sort((a, b) => b.approvedAt - a.approvedAt);
  return `Approved by ${last.approverName} on ${formatTime(last.approvedAt, 'D MMM YYYY')}.`;
}

// An assignment that does not say leaves the answer to be marked by hand.
function watchkeeperIn(posts) {
  if (posts.some((post) => post.watchkeeper)) return 'Yes';
  return posts.length && posts.every((post) => post.watchkeeper === false) ? 'No' : '☐ Yes ☐ No';
}

/** `record` is one vessel's, from restMonth. */
export function restRecordPage(name, record) {
  const { vessel = {}, posts } = record;
  const violations = record.flagged.map(
    (row) => markup`<p>${formatDate(row.date)}: ${row.violations.map(describeViolation).join('; ')}</p>`,
  );
  return printedPage({
    name: ['Hours of rest', name, record.month, vessel.name].filter(Boolean).join(' '),
    title: 'Record of hours of rest',
    subtitle: `Shaded half-hours are work. Figures are real hours. A day that is not recorded counts as rest. ${approvalLine(record)}`,
    facts: [
      ['Name of ship', vessel.name],
      ['IMO number', vessel.imo],
      ['Flag of ship', vessel.flag],
      ['Seafarer', name],
      ['Position or rank', ranksIn(record)],
      ['Month and year', formatMonth(record.month)],
      ['Watchkeeper', watchkeeperIn(posts)],
    ],
    body: markup`<table class="grid">
      <thead><tr><th width="40">Date</th>${HOURS}
      ${Object.values(FIGURES).map((title) => markup`<th width="58">${title}</th>`)}
      <th width="200">Comments</th></tr></thead>
      <tbody>${record.rows.map(rowOf)}</tbody></table>
      <h2>Violations</h2><div class="notes">${violations.length ? violations : markup`<p>None.</p>`}</div>`,
    declaration: DECLARATION,
    signatures: [
      'Name of master or authorised person',
      'Date and signature of master or authorised person',
      'Date and signature of seafarer',
    ],
  });
}
