// What a bill calls its figures, as plain lines have it: lower case, and without accents.

/** Any of these words, also with one letter misread. */
const nearly = (...words) =>
  words
    .flatMap((word) => [...word].map((_, at) => `${word.slice(0, at)}[^\\s.,]${word.slice(at + 1)}`))
    .join('|');

const either = (...patterns) => new RegExp(patterns.map((each) => each.source ?? each).join('|'));

export const GRAND_TOTAL = either(
  /t\.?t\.?c\b|(grand|invoice|order) total|total (amount|due|paid|payable|factura|general)|amount paid|\bin[ck]l|\binc\b|\bto pay/,
  /a payer|a pagar|da pagare|importe total|totale (documento|fattura|complessivo)|te betalen|factuur ?(totaal|bedrag)/,
  /(gesa[mn]t|rechnungs|end|zahl) ?(betra|summe)|brutto|att betala|\ba betale|do zaplaty|k uhrade|za platiti|genel toplam|moketi|fizetendo|πληρωτεο/,
  `u (?:${nearly('zahlen')})`,
);
export const TOTAL = either(
  /[o0]ta{1,2}[l1i\]!|]|\bt[o0]t(\b|[al])|su[mnh]{2}e(?!r)|gesa[mn]t|betra[gy]|bedrag|importe|importo|montant|payable|balance (due|to)/,
  /\bsum{1,2}a?\b|\bi alt\b|razem|yhteensa|kokku|\bviso\b|osszesen|skupaj|jumlah|belo[bp]|συνολο|итого|合\s?[計计]|總|총액|합계/,
  `(?<![a-z])(?:${nearly('total', 'totaal', 'summe', 'gesamt', 'betrag', 'amount', 'ukupno', 'celkem', 'toplam')})(?![a-z])`,
);
export const BALANCE = /balance/;
export const BY_CARD = either(
  /master ?card|visa|amex|maestro|card\b|debit|contactless|charged|\bpaid|payment|eftpos|octopus|paypal/,
  /carte|carta|kart[aei]|kaart|tar ?jet|bancomat|paiement|pagamento|\b(cb|cc|ec|m\/?c|pin|pinnen|kort|credit(?! note))\b/,
);
export const CASH =
  /cash\b(?! ?back)|tender(?!.*card)|gegeben|^\W*(geg\W+)?bar(geld|zahlung)?\b|especes|efectivo|entrega|[ck]ontant|gotov|gotowka|hotovost|nakit|dinheiro/;
export const CHANGE =
  /\bchange|ckgeld|zur[ui]+ck|rendu|cambio|devolucion|\bresto\b|wisselgeld|terug|reszta|vraceno|tillbaka|tilbake|\btroco/;
export const SUBTOTAL = either(
  /su[bh][ -]?t[o0]t|sous[ -]?total|zwischen|ara toplam|小\s?[計计]/,
  nearly('subtota'),
);
export const PART = either(
  SUBTOTAL,
  /\bnet(to\w*)?\b(?! a (payer|pagare)| t\.?t\.?c)|\bh\.?t\b|hors tax|\bex([ck]l\w*)?\b|\b(ohne|bez|without)\b|before tax|taxable|imponib|\bbase\b|grondslag/,
  /discount|sav(ing|ed)|remise|rabatt|sconto|skonto|descuento|korting/,
);
/** What was owed before this bill. */
export const EARLIER =
  /previous|\bprior\b|forward|\b(opening|old|last) (bal|bill|invoice)|past due|precedent|anterior/;
export const BESIDE_THE_BILL = either(
  EARLIER,
  /points?\b|punkte|punt[eio]|loyal|reward|bonus|fidelit|payback|cagnotte|guthaben|earn|accumul|to date|\bytd\b|this year/,
  /(card|account|available|new|closing) bal|capital|\b(win|gift)\b|remaining|\breste a|acompte|\b(per|par|por|pro) (head|pers|guest|couvert|comensal)/,
);
export const TAX =
  /\b(vat|tax|taxes|t\.?v\.?a|i\.?v\.?a|btw|m[wu]st|ust|imposta|impuestos?|[ghpq]st|tps|tvq|moms|mva|alv|pvm|pdv|porez|ptu|dph|kdv|afa)\b|steuer|φπα|消費税/;
export const WITH_TAX = /\bin[ck]l?\b|\bin[ck]lu|compr[ei]s|\b(con|with|after|mit) |brutto|t\.?t\.?c\b/;
export const A_COUNT = /item|arti[ck]|\bqty|quantit|number|\b(no|nr|pcs)\b|stu[ck]|guest|page/;
