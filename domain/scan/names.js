import { fold } from '../search.js';

// The short forms only in capitals: "kg" is a weight, and Sam a waiter.
const LEGAL_FORM =
  /^(.{2,50}?[ ,-](?:G[mM][bB][hH](?: ?& ?C[oO]\.? ?(?:KG|OHG|oHG))?|AG|KG|OHG|UG|e\.K|L[tT][dD]|Limited|LIMITED|LLC|LLP|PLC|[Pp]lc|Inc|INC|Corp|Corporation|S\.?A\.?R\.?L|S[aà]rl|S\.?A\.?[SMU]|S\.A|EURL|[Ss]\.?[Rr]\.?[Ll]|S\.?[Pp]\.A|SpA|S\.?N\.?C|S\.?L\.?U?|B\.?V|N\.V|V\.?O\.?F|A\/S|ApS|Oy|Lda|UAB|d\.[o0]\.[o0]|D\.O\.O|d\.d|s\.r\.[o0]|[Ss]p\. ?z [o0]\. ?[o0]|B[Hh][Dd]|(?<=[a-z]{3} )(?:SE|ASA?|AB)(?=,|$))\.?)(?![\w-])/;
const LEAD_IN =
  /^(?:welcome to|thank(?:s| you) for (?:shopping|visiting|choosing|dining|staying)(?: at| with)?|bienvenue (?:chez|à|au)|benvenuti (?:da|al?)|bienvenidos? a|(?:herzlich )?willkommen (?:bei|im)|.*einkauf bei|welkom bij|.*\b(?:sold|provided|issued|operated) by|.*\b(?:payable|remit|pay) to|(?:from|seller|vendor|supplier|vendeur|fournisseur|fornitore|emisor|proveedor|verk[aä]ufer|lieferant|leverancier)(?=:|$))(?::? +|:?$)/i;
const TRIMMINGS = [
  /^(?:name|nom|company) ?: *|^(?:©|copyright)[ ©\d-]*/i,
  /^[^A-Za-zÀ-ɏ\d]+|[^A-Za-zÀ-ɏ\d.):]+$/g,
  // A row of stars, or part of a logo, that was read as letters.
  /^[kx*]+ | [kx*]+$|^[^AEO\d] (?=\w{4})/g,
  / (?:store )?#.*| store \d+$/i,
  // A street and a town that follow on the same line.
  /, [^,]*\d[^,]*,.*\d{4}.*/,
];

const FORM_WORDS =
  /invoice|factu(?!r(e[rd]|ing))|fattura|rechnung|receipt|ticket|beleg|quittung|gutschrift|scontrino|ricevuta|document|kassa?bon|kvitt|paragon fisk|racun|bank\b|bancaire|sparkasse|nummer|datum|zeiten|\b(original|copy|copie|copia|kopie|duplicat\w*|page|seite|date|fecha|data|tel|(tele)?phone|telefon|fax|total\w*|summary|details|order|table|tisch|mesa|sale|purchase|vente|venta|thanks?|merci|danke?|gra[cz]i[ae]s?|welcome|willkommen|bienvenue|vat|iban|bic|banque|description|survey|feedback|number|payment|paid|amount|account|address|contact(less)?|customer|client|bill(ed|ing| to)|server|cashier|guest(?! house)|open|please|your?|we)\b|www|http|\.com\/|[@:=?]/;
const NO_NAME_ALONE =
  /^(the|euro?|usd|gbp|name|firma|r[ei]st[ao]u?rante?|hotel|bar|cafe|market|germany|deutschland|france|nederland|espana|italia|united \w+)$|( [a-z']+){3}\.$/;
const ADDRESS =
  /^\d+[a-z]?,? |, \d+$|\bc\/|\d{4}|\d[.,]\d\d|\b(street|road|avenue|blvd|suite|rue|calle|avda|via|piazza)\b|(str\w{0,5}\.?|weg|allee|platz|laan|plein|kade),? ?\d/;

export const letters = (text) => fold(text).replace(/[^a-z0-9]/g, '');

/** A name without its legal form. */
export const tradingName = (name) => (LEGAL_FORM.test(name) ? name.replace(/[ ,-]+(GmbH.*|\S+)$/, '') : name);

/** Whether these words introduce the supplier, as "Welcome to" and "Seller:" do. */
export const introduces = (words) => LEAD_IN.test(words);

/** `{ name, company }` if these words could be a business's name; `company` where it has a legal form. */
export function nameIn(printed) {
  const words = [LEAD_IN, ...TRIMMINGS].reduce((text, pattern) => text.replace(pattern, ''), printed);
  const company = LEGAL_FORM.exec(words)?.[1];
  const name = company ?? words.replace(/(?<!&)( [^\s&]\.?)+$/, '');
  const plain = fold(name);
  const count = name.split(' ').length;
  // Specks and logos come out as scraps of one or two letters.
  const isWords = letters(name).length >= Math.max(name.length * 0.6, count * 2.5);
  const readable = /^[A-Z]&[A-Z]$/.test(name) || (/[a-z]{3}/.test(plain) && (company || isWords));
  const isAddress = company ? /^\d+ |\d[.,]\d\d/.test(plain) : ADDRESS.test(plain);
  const fits =
    readable &&
    count <= 7 &&
    !isAddress &&
    !FORM_WORDS.test(plain) &&
    (company || !NO_NAME_ALONE.test(plain));
  return fits ? { name, company: Boolean(company) } : undefined;
}
