import { countries } from 'countries-list';
import { CURRENCIES } from '../currencies.js';
import { fold } from '../search.js';
import { ranked } from './lines.js';

// Croatia's bills are in kuna until 2023, and in euros since.
export const KUNA = { code: 'HRK', until: '2023' };

const currencyOf = (country) =>
  country === 'HR' ? KUNA.code : countries[country]?.currency.find((code) => code in CURRENCIES);

const US_STATES =
  'A[KLRZ]|C[AOT]|DC|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|P[AR]|RI|S[CD]|T[NX]|UT|V[AIT]|W[AIVY]';

// What gives a bill's country away: its words for tax and total, its firms' numbers, or the shape of its address.
const CLUES = {
  EUR: [
    /\b(tva|i\.?v\.?a|btw|mwst|ust|ttc|steuer|summe|totaal|totale|importe|montant)\b|betrag/i,
    /\b(siret|kvk|hrb|p\.? ?iva|alv|pvm|kmkr|kokku|ddv|atu ?\d{8})\b|φπα/i,
  ],
  GBP: [/\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}$/, /\bVAT\D{0,12}\d{3} ?\d{4} ?\d\d\b/i],
  USD: [
    new RegExp(String.raw`\b(${US_STATES})[ ,._]+\d{5}\b|[a-z], (${US_STATES})$`),
    /\bU\.?S\.?A\b|\b[Ss]ales [Tt]ax/,
  ],
  CAD: [
    /\b[ABCEGHJ-NPRSTVXY]\d[A-Z] \d[A-Z]\d\b|\d ?RT ?000\d/,
    /\b([hpq]st|tps|tvq)\b/i,
    /british columbia|quebec|alberta|nova scotia|vancouver|montreal|toronto/i,
  ],
  AED: [/\btrn\W+\d{15}|dubai|abu dhabi|\bu\.?a\.?e\b/i],
  AUD: [/\ba\.?b\.?n\W+\d\d/i, /\b(NSW|QLD|VIC) +\d{4}\b/],
  BRL: [/\bcnpj\b/i],
  CHF: [/\bCHE-? ?\d{3}|\bCH-\d{4}\b/, /zurich|geneve|schweiz|suisse/i],
  CNY: [/beijing|shanghai|shenzhen|发票|合计/i],
  CZK: [/\b(dph|celkem|praha)\b/i],
  DKK: [/\bcvr\b|\bi alt\b|kobenhavn/i],
  HKD: [/hong ?kong|kowloon/i, /\bHK\b|\b(Octopus|OCTOPUS)\W+([Cc]ard|CARD|N[Oo])\b/],
  HRK: [/\b(oib|jir|zki)\b/i, /ukupno|\bpdv\b|\d ?kn\b/i],
  HUF: [/osszesen|adoszam|budapest/i],
  INR: [/\b(gstin|[cs]gst|pvt)\b/i],
  JPY: [/消費税|領収|請求書|tokyo/i],
  MXN: [/\bRFC\W+[A-Z]{3,4}\d{6}/],
  MYR: [/\bsdn\W+bhd\b|kuala lumpur|selangor|johor/i],
  NOK: [/\bmva\b|foretaksreg|\boslo\b/i],
  PLN: [/\b(ptu|paragon fiskalny)\b|\bnip\W+\d|\bsp\. ?z [o0]/i],
  SEK: [/\b(kvitto|att betala|stockholm)\b|rg\W*nr\W+55\d{4}-?\d{4}/i],
  SGD: [/\bpte\W+ltd\b|singapore \d{6}/i],
  TRY: [/\b(kdv|topkdv|toplam)\b/i],
  XCD: [/\babst\b|antigua\b(?!\s+[a-z]{4})|st\.? lucia|st\.? kitts|grenadines/i],
  XPF: [/tahiti|papeete|noumea|\bf ?cfp\b/i],
  ZAR: [/\(pty\) ltd/i],
};
// Canada and much of the Caribbean have the same.
const AMERICAN_TELEPHONE = /(?<![\d+-] ?)(\([2-9]\d\d\) ?|\b[2-9]\d\d-)\d{3}-\d{4}(?![\d-])/;

const codes = Object.keys(countries);
// Where countries share a dialling code, the one that it mostly means.
const BY_DIALLING = {
  ...Object.fromEntries(codes.map((code) => [countries[code].phone[0], code])),
  44: 'GB',
  47: 'NO',
  61: 'AU',
  64: 'NZ',
  212: 'MA',
};
// These are as often a dish, a garment or somebody's name.
const NOT_ONLY_COUNTRIES =
  /^(turkey|chile|china|jersey|georgia|jordan|chad|guinea|cuba|panama|brazil|india|mali|togo|island|reunion)$/;
const BY_NAME = new Map(
  codes
    .flatMap((code) => [countries[code].name, countries[code].native].map((name) => [fold(name), code]))
    .filter(([name]) => /^[a-z ]+$/.test(name) && !NOT_ONLY_COUNTRIES.test(name)),
);

// Signs of any country, each with how its match gives the country's code.
const SIGNS = [
  [/\+ ?\(?([2-9]\d\d?)[ ).-]+\(?\d[\d ().-]{6}/g, (digits) => BY_DIALLING[digits]],
  [
    /\b([A-Z]{2}) ?(?:U?\d{8,12}\b|\d{3} \d{4} \d\d\b|\d\d(?: [A-Z\d]{4}){3})/g,
    (code) => !/^(ID|NO|NR|TR|SN|TC|PO|SO|TH)$/.test(code) && code,
  ],
  [
    /(?:ww\w? ?\.|@)[\w .-]*\w ?\. ?([a-z]{2})(?![\w.]| \w)/gi,
    (domain) => !/^(io|co|me|tv|ai|cm)$/i.test(domain) && domain.toUpperCase().replace('UK', 'GB'),
  ],
  [
    new RegExp(`\\b(${[...BY_NAME.keys()].join('|')})(?=\\W*$| {2}|,| [-|])`, 'gi'),
    (name) => BY_NAME.get(name.toLowerCase()),
  ],
];

const withoutAccents = (line) => line.replace(/[^ -~]/g, fold);

/**
 * The currencies of the countries that a bill seems to come from, the likeliest first, as `[{ value, score }]`.
 * Its customer's address may be among them, so a country's name counts for less than its words.
 */
export function homesOf(printed) {
  const lines = printed.map(withoutAccents);
  const has = (clue) => lines.some((line) => clue.test(line));
  const scores = {};
  const count = (currency, points) => currency && (scores[currency] = (scores[currency] ?? 0) + points);

  for (const [currency, clues] of Object.entries(CLUES)) {
    // Switzerland, Quebec and Latin America share the euro countries' words.
    for (const clue of clues.filter(has)) count(currency, clue === CLUES.EUR[0] ? 1.5 : 2);
  }
  if (has(AMERICAN_TELEPHONE)) count('USD', 1);
  for (const [pattern, countryOf] of SIGNS) {
    const found = lines.flatMap((line) =>
      [...line.matchAll(pattern)].map((match) => currencyOf(countryOf(match[1]))),
    );
    new Set(found).forEach((currency) => count(currency, 1));
  }
  return ranked(Object.entries(scores).map(([value, score]) => ({ value, score })));
}
