import { parse } from 'mrz';
import { addDays } from '../dates.js';

const LINE_LENGTH = 44;
// Recognition miscounts the rows of "<", so only what comes before them is taken from each line.
const FIRST_LINE = /^([A-Z])[A-Z<][A-Z<01]{3}[A-Z<]*<</;
const SECOND_LINE = /[A-Z\d<]{9}[\dBGIOSZ][A-Z<012568]{3}[\dBGIOSZ<]{7}[A-Z<][\dBGIOSZ]{7}/;
const TYPES = { P: 'Passport', V: 'Visa' };

function readSecondLine(line) {
  const lines = ['P', line].map((each) => each.padEnd(LINE_LENGTH, '<'));
  const { fields } = parse(lines, { autocorrect: true });
  const expiry =
    fields.expirationDateCheckDigit && fields.expirationDate?.replace(/(..)(..)(..)/, '20$1-$2-$3');
  return {
    checked: [fields.documentNumberCheckDigit, fields.birthDateCheckDigit, expiry].filter(Boolean).length,
    number: fields.documentNumberCheckDigit && fields.documentNumber,
    expiresOn: expiry && addDays(expiry, 0) === expiry ? expiry : undefined,
  };
}

/** `{ type, number, expiresOn }` from the two lines at the foot of a passport or visa, less what fails its check digit. */
export function readMachineZone(printed) {
  const lines = printed.map((line) =>
    line.toUpperCase().replaceAll(' ', '').replaceAll('«', '<<').replaceAll('‹', '<'),
  );
  const code = lines.map((line) => FIRST_LINE.exec(line)?.[1]).find(Boolean);
  const { number, expiresOn, checked } =
    lines
      .flatMap((line) => SECOND_LINE.exec(line) ?? [])
      .map(readSecondLine)
      // One check digit in ten is right by chance.
      .find((zone) => zone.checked > 1) ?? {};
  return { type: TYPES[code] ?? (checked && TYPES.P), number, expiresOn };
}
