import escapeHtml from 'escape-html';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function sourceOf(value) {
  if (Array.isArray(value)) return value.map(sourceOf).join('');
  return value instanceof Markup ? value.source : escapeHtml(value ?? '');
}

/** A template tag in which every value is text, unless it was itself made by this tag. */
export const markup = (parts, ...values) =>
  new Markup(parts.map((part, index) => part + sourceOf(values[index])).join(''));

const STYLE = markup`
  @page { size: A4 landscape; margin: 10mm;
    @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 7pt sans-serif; color: #000 } }
  * { -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body { margin: 0; font: 8pt/1.2 sans-serif; color: #000; background: #fff }
  h1 { margin: 0; font-size: 14pt } h2 { margin: 6pt 0 2pt; font-size: 9pt; break-after: avoid } p { margin: 2pt 0 }
  table { width: 100%; margin-top: 4pt; border-collapse: collapse; table-layout: fixed }
  th, td { padding: 3pt; border: 0.5pt solid #000; text-align: left; overflow-wrap: break-word }
  tr, footer { break-inside: avoid } footer { margin-top: 4pt; font-size: 7pt; break-before: avoid }
  small { display: block; font-size: 6.5pt }
  .facts td { font-size: 9pt; vertical-align: top }
  .signatures { display: flex; gap: 30pt; padding-top: 22pt }
  .signatures p { flex: 0 1 50%; border-top: 0.5pt solid #000 }
  .grid { font-size: 7pt; line-height: 1.15 } .grid th, .grid td { padding: 0.5pt 2pt; border-color: #888 }
  .grid .work { background: #555 } .grid .skipped { padding: 0; text-align: center }
  .flagged td:not(:last-child) { font-weight: bold }
  .ruled th, .ruled td { border-width: 0 0 0.5pt; border-color: #999 } .figure { text-align: right }
  .receipts { break-before: page } .receipts img { max-width: 100%; max-height: 165mm }
  .receipts figure { display: inline-block; width: 32%; margin: 0 1% 4pt 0; vertical-align: top; break-inside: avoid }
  .notes { columns: 3; font-size: 6pt } .notes p { margin: 0 0 1pt; break-inside: avoid }`;

/** A landscape A4 document as `{ name, html }`. `facts` are the `[label, value]` boxes under its title. */
export function printedPage({ name, title, subtitle, facts, body, declaration, signatures, annex }) {
  const page = markup`<!doctype html>
    <html lang="en"><head><meta charset="utf-8"><title>${name}</title><style>${STYLE}</style></head><body>
    <h1>${title}</h1><p>${subtitle}</p>
    <table class="facts"><tr>${facts.map(([label, value]) => markup`<td><small>${label}</small> ${value}</td>`)}</tr></table>
    ${body}
    <footer>${declaration}
    <div class="signatures">${signatures.map((words) => markup`<p>${words}</p>`)}</div></footer>${annex}
    </body></html>`;
  return { name, html: page.source };
}
